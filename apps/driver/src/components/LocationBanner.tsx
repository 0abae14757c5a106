import type { TrackerState } from "@haulpost/client";
import { text } from "@haulpost/core";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { client } from "../client";
import { canOpenSettings, openLocationSwitch, openSettings } from "../platform/permissions";
import { Banner } from "../ui";
import { LocationPrimer } from "./LocationPrimer";

type Obstacle = keyof typeof text.location.reasons;

function obstacleToSharing({ sharing, access }: TrackerState): Obstacle | null {
  if (sharing === "no_task" || access === null) return null;
  if (sharing === "not_started") return sharing;
  return access === "always" ? null : access;
}

/** Shown while a task is under way and the dispatcher cannot follow it, with the way to put that right. */
export function LocationBanner(): ReactElement | null {
  const obstacle = useStore(client.tracker.store, obstacleToSharing);
  const [isAsking, setAsking] = useState(false);
  const words = text.location;

  function remedyFor(cause: Obstacle): { label: string; onPress: () => void } {
    if (cause === "unasked") return { label: words.allow, onPress: () => setAsking(true) };
    if (cause === "not_started" || !canOpenSettings)
      return { label: words.checkAgain, onPress: () => void client.tracker.recheck() };
    return {
      label: text.common.openSettings,
      onPress: cause === "switched_off" ? openLocationSwitch : openSettings,
    };
  }

  if (obstacle === null) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon={MapPinOff}
        title={obstacle === "approximate" ? words.rough : words.hidden}
        message={obstacle === "denied" && !canOpenSettings ? words.deniedInBrowser : words.reasons[obstacle]}
        action={remedyFor(obstacle)}
        testID="location-banner"
      />
      {isAsking && <LocationPrimer onDone={() => setAsking(false)} />}
    </>
  );
}
