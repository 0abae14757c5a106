import { text } from "@haulpost/core";
import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useDriver } from "../../use-client";
import { Banner } from "../../ui";
import { allowForegroundLocation } from "../LocationPermissionDialog";
import { PositionLine } from "../PositionLine";

/** An incident needs only the foreground permission, so one never asked for can be given on the spot. */
export function IncidentPosition(): ReactElement {
  const driver = useDriver();
  const isUnasked = useStore(driver.tracker.store, (tracker) => tracker.access === "unasked");
  if (!isUnasked) return <PositionLine />;
  const action = { label: text.places.allowLocation, onPress: () => allowForegroundLocation(driver.tracker) };
  return (
    <Banner
      tone="neutral"
      icon={LocateOff}
      message={text.report.position.missing}
      action={action}
      testID="position-line"
    />
  );
}
