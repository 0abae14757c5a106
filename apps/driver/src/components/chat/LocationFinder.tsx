import { allowsPosition } from "@haulpost/client";
import { type Coordinates, text } from "@haulpost/core";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { canOpenSettings, openSettings } from "../../platform/permissions";
import { Banner } from "../../ui";
import { useDriver } from "../../use-client";
import { allowForegroundLocation } from "../LocationPermissionDialog";

interface Props {
  onFound: (position: Coordinates) => void;
  onCancel: () => void;
}

const words = text.chat.location;

/** Mount it to look for the driver's position. It says what it is waiting for until it has one. */
export function LocationFinder({ onFound, onCancel }: Props): ReactElement {
  const { tracker } = useDriver();
  const { access, lastFix } = useStore(tracker.store);
  const isAllowed = allowsPosition(access);
  const handOver = useEffectEvent(onFound);

  useEffect(() => void allowForegroundLocation(tracker), [tracker]);
  useEffect(() => (isAllowed ? tracker.watch() : undefined), [tracker, isAllowed]);
  useEffect(() => {
    // Like an incident, it needs a fresh fix and no background permission.
    const position = tracker.positionFor("incident");
    if (position) handOver(position);
  }, [tracker, lastFix, isAllowed]);

  if (isAllowed || access === null || access === "unasked")
    return <Banner tone="info" icon={LocateFixed} message={words.finding} onDismiss={onCancel} />;
  const action = canOpenSettings ? { label: text.common.openSettings, onPress: openSettings } : undefined;
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      message={words.notAllowed}
      action={action}
      onDismiss={onCancel}
      testID="location-refused"
    />
  );
}
