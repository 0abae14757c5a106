import type { LocationAccess, Locator } from "@haulpost/client";
import type { Fix } from "@haulpost/core";
import * as Location from "expo-location";
import { startSharing, stopSharing } from "./location-sharing";
import { readFix } from "./receiver";

const FIX_PATIENCE_MS = 5000;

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

/** Checks first, since a browser would otherwise prompt with no explanation. */
async function locate(): Promise<Fix | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted ? readFix(FIX_PATIENCE_MS) : null;
}

export const locator: Locator = { access, locate, startSharing, stopSharing };
