// expo-location and the task modules, with the refusals that their Kotlin and Swift make.
import { Platform } from "react-native";
import type { Phone } from "../phone";
import { subscribe } from "./system";

export function locationModules(phone: Phone) {
  const isAndroid = Platform.OS === "android";

  function permission(granted: boolean) {
    const status = granted ? "granted" : phone.location === "unasked" ? "undetermined" : "denied";
    const detail = isAndroid
      ? { android: { accuracy: phone.isLocationPrecise ? "fine" : "coarse" } }
      : { ios: { accuracy: phone.isLocationPrecise ? "full" : "reduced" } };
    return { status, granted, canAskAgain: status !== "denied", ...detail };
  }
  const foreground = () => permission(phone.location === "foreground" || phone.location === "always");
  const background = () => permission(phone.location === "always");

  function readLocation() {
    if (!foreground().granted || !phone.isLocationOn) throw new Error("Location is unavailable");
    return phone.currentLocation;
  }

  return {
    "expo-location": {
      Accuracy: { High: 4 },
      ActivityType: { AutomotiveNavigation: 2 },
      PermissionStatus: { UNDETERMINED: "undetermined" },
      hasServicesEnabledAsync: async () => phone.isLocationOn,
      getForegroundPermissionsAsync: async () => foreground(),
      getBackgroundPermissionsAsync: async () => background(),
      async requestForegroundPermissionsAsync() {
        if (phone.location === "unasked") phone.location = "foreground";
        return foreground();
      },
      async requestBackgroundPermissionsAsync() {
        if (phone.location === "foreground") phone.location = "always";
        return background();
      },
      getLastKnownPositionAsync: async () => null,
      async watchPositionAsync(_options, onLocation) {
        onLocation(readLocation());
        const watch = subscribe(phone, "fix", onLocation);
        // iOS ends the stream at its first error, and never starts it again.
        if (!isAndroid) phone.events.once("locationOff", watch.remove);
        return watch;
      },
      async startLocationUpdatesAsync(name, options) {
        if (!foreground().granted) throw new Error("Not authorized to use location services");
        if (isAndroid && phone.appState !== "active")
          throw new Error("Couldn't start the foreground service");
        if (!isAndroid && !phone.isLocationOn) throw new Error("Location services are disabled");
        // With location off, Android registers the task and asks for no fixes.
        phone.osTasks.set(name, { kind: phone.isLocationOn ? "location" : "idle", options });
      },
      async stopLocationUpdatesAsync(name) {
        if (!phone.osTasks.delete(name) && isAndroid) throw new Error(`Task '${name}' not found`);
      },
    },
    "expo-task-manager": {
      defineTask: (name, run) => phone.runners.set(name, run),
      isTaskRegisteredAsync: async (name) => phone.osTasks.has(name),
    },
    "expo-background-task": {
      BackgroundTaskResult: { Success: 1 },
      async registerTaskAsync(name, options) {
        if (!phone.runners.has(name)) throw new Error(`Task '${name}' is not defined`);
        phone.osTasks.set(name, { kind: "periodic", options });
      },
    },
  };
}
