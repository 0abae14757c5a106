import type { TrackerState } from "@haulpost/client";
import { text } from "@haulpost/core";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { useDriver } from "../use-client";
import { canOpenSettings, openLocationSwitch, openSettings } from "../platform/permissions";
import { Banner } from "../ui";
import { BatteryBanner } from "./BatteryBanner";
import { LocationPermissionDialog } from "./LocationPermissionDialog";

type SharingProblem = keyof typeof text.location.reasons;

function sharingProblem({ sharing, access }: TrackerState): SharingProblem | null {
  if (sharing === "no_task" || access === null) return null;
  if (sharing === "not_started") return sharing;
  return access === "always" ? null : access;
}

/** Shown while a task is under way and the dispatcher cannot follow it, with the way to put that right. */
export function LocationBanner(): ReactElement | null {
  const driver = useDriver();
  const problem = useStore(driver.tracker.store, sharingProblem);
  const hasTask = useStore(driver.tracker.store, ({ sharing }) => sharing !== "no_task");
  const [isAsking, setAsking] = useState(false);
  const words = text.location;

  function actionFor(cause: SharingProblem): { label: string; onPress: () => void } {
    if (cause === "unasked") return { label: words.allow, onPress: () => setAsking(true) };
    if (cause === "not_started" || !canOpenSettings)
      return { label: words.checkAgain, onPress: () => void driver.tracker.recheck() };
    return {
      label: text.common.openSettings,
      onPress: cause === "switched_off" ? openLocationSwitch : openSettings,
    };
  }

  if (problem === null) return hasTask ? <BatteryBanner /> : null;
  return (
    <>
      <Banner
        tone="warning"
        icon={MapPinOff}
        title={problem === "approximate" ? words.rough : words.hidden}
        message={problem === "denied" && !canOpenSettings ? words.deniedInBrowser : words.reasons[problem]}
        action={actionFor(problem)}
        testID="location-banner"
      />
      {isAsking && <LocationPermissionDialog onDone={() => setAsking(false)} />}
    </>
  );
}
