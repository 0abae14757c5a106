// Positions for what is on screen. Sharing with the dispatcher is in location-sharing.
import type { Fix } from "@haulpost/core";
import * as Location from "expo-location";
import { toFix } from "./fix";
import { waitAtMost } from "./wait-at-most";

// Left at its default, Android opens a settings dialog in the middle of a report.
const OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
};
const WATCH_STEP_M = 20;

/** `getCurrentPositionAsync` has no timeout of its own, and rejects while location is switched off. */
export async function readFix(patienceMs: number): Promise<Fix | null> {
  const current = await waitAtMost(patienceMs, Location.getCurrentPositionAsync(OPTIONS)).catch(() => null);
  const location = current ?? (await Location.getLastKnownPositionAsync().catch(() => null));
  return location && toFix(location);
}

export function watchFixes(onFix: (fix: Fix) => void): () => void {
  const watching = Location.watchPositionAsync({ ...OPTIONS, distanceInterval: WATCH_STEP_M }, (location) =>
    onFix(toFix(location)),
  ).catch(() => null);
  return () => void watching.then((subscription) => subscription?.remove());
}
