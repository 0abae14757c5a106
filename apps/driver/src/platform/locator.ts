import type { LocationAccess, Locator } from "@haulpost/client";
import * as Location from "expo-location";
import { startSharing, stopSharing } from "./location-sharing";
import { watchFixes } from "./receiver";

/** A browser has one permission for both foreground and background, so there granted reads as `always`. */
async function access(): Promise<LocationAccess> {
  // First, because iOS reports every permission as denied while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return "switched_off";
  const { status, granted, android, ios } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return "unasked";
  if (!granted) return "denied";
  if (!(await Location.getBackgroundPermissionsAsync()).granted) return "foreground";
  return android?.accuracy === "coarse" || ios?.accuracy === "reduced" ? "approximate" : "always";
}

export const locator: Locator = { access, watch: watchFixes, startSharing, stopSharing };
