// Positions for what is on screen. Sharing with the dispatcher is in location-sharing.
import type { Fix } from "@haulpost/core";
import * as Location from "expo-location";
import { toFix } from "./fix";

const OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  // With any distance, a parked truck's position would go stale.
  distanceInterval: 0,
  // Left at its default, Android opens a settings dialog in the middle of a report.
  mayShowUserSettingsDialog: false,
};

/** Opens with the last known position, since indoors no other may come. */
export async function watchFixes(onFix: (fix: Fix) => void): Promise<() => void> {
  const lastKnown = await Location.getLastKnownPositionAsync();
  if (lastKnown) onFix(toFix(lastKnown));
  const subscription = await Location.watchPositionAsync(OPTIONS, (location) => onFix(toFix(location)));
  return () => subscription.remove();
}
