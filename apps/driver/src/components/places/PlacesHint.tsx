import type { DriverSession, PlacesOutcome } from "@haulpost/client";
import { text } from "@haulpost/core";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Locate from "lucide-react-native/icons/locate";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ComponentProps, ReactElement } from "react";
import { useDriver } from "../../use-client";
import { canOpenSettings, openLocationSwitch, openSettings } from "../../platform/permissions";
import { EmptyHint } from "../../ui";
import { allowForegroundLocation } from "../LocationPermissionDialog";

const { hints, deniedInBrowser, failed, allowLocation } = text.places;

function hintFor(
  outcome: PlacesOutcome,
  { places, tracker }: DriverSession,
): ComponentProps<typeof EmptyHint> {
  const retry = { label: text.common.retry, onPress: places.search };
  const askAndSearch = (): Promise<void> => allowForegroundLocation(tracker).then(places.search);
  const settings = (onPress: () => void): { label: string; onPress: () => void } =>
    canOpenSettings ? { label: text.common.openSettings, onPress } : retry;
  switch (outcome.kind) {
    case "found":
      return { icon: MapPinOff, ...hints.none };
    case "offline":
      return { icon: CloudOff, ...hints.offline, action: retry };
    case "failed":
      return { icon: CircleAlert, title: failed, hint: outcome.problem, action: retry };
    case "unasked":
      return { icon: Locate, ...hints.unasked, action: { label: allowLocation, onPress: askAndSearch } };
    case "denied": {
      const hint = canOpenSettings ? hints.denied.hint : deniedInBrowser;
      return { icon: LocateOff, title: hints.denied.title, hint, action: settings(openSettings) };
    }
    case "switched_off":
      return { icon: LocateOff, ...hints.switched_off, action: settings(openLocationSwitch) };
    case "no_position":
      return { icon: LocateOff, ...hints.no_position, action: retry };
  }
}

/** Why a search has no places to show, and what to do about it. */
export function PlacesHint({ outcome }: { outcome: PlacesOutcome }): ReactElement {
  return <EmptyHint {...hintFor(outcome, useDriver())} testID="places-hint" />;
}
