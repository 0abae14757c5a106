// The OS's prompts. Each resolves at once when the OS will not ask again; then only the settings help.
import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { log } from "./log";

export { askNotifications, canAskNotifications } from "./notifications";

/** Enough for the map, road services and incidents. In a browser it is all there is to ask. */
export async function askForegroundLocation(): Promise<boolean> {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** What sharing needs. Ask for the foreground first; Android 11 and later answer this on a settings page. */
export async function askBackgroundLocation(): Promise<boolean> {
  return (await Location.requestBackgroundPermissionsAsync()).granted;
}

/** A page cannot open the browser's settings, so say where they are instead. */
export const canOpenSettings: boolean = Platform.OS !== "web";

export function openSettings(): void {
  void log.attempt("open the settings", Linking.openSettings());
}

/** Android's switch for location is not on the app's own page. iOS lets an app open nothing else. */
export function openLocationSwitch(): void {
  if (Platform.OS === "android")
    void log.attempt(
      "open the location switch",
      Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS"),
    );
  else openSettings();
}
