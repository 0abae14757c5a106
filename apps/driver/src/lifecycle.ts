// Tells the client what the OS does. It runs as the bundle loads, since Android can start it with no screen.
import { setPhoneTimeZone } from "@haulpost/core";
import { getCalendars } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import { AppState, Platform } from "react-native";
import { client } from "./client";
import { onBackgroundRun } from "./platform/background-run";
import { onSharedFixes } from "./platform/location-sharing";

const ZONE_CHECK_MS = 60_000;

/** Android repeats the same state at each change of signal or bandwidth, which is no reason to sync again. */
function onNetworkChange(hear: (isConnected: boolean) => void): void {
  let lastState = "";
  addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const state = [type, isConnected, isInternetReachable].join();
    if (state === lastState) return;
    lastState = state;
    // Not `isInternetReachable`: Android says no to that on a depot's Wi-Fi, where the server may well be.
    hear(isConnected !== false);
  });
}

onSharedFixes((fixes) => client.handleFixes(fixes));
onBackgroundRun(() => client.runInBackground());

// Android has no event for a new time zone.
const readTimeZone = (): void => setPhoneTimeZone(getCalendars()[0].timeZone);
readTimeZone();
AppState.addEventListener("change", readTimeZone);
setInterval(readTimeZone, ZONE_CHECK_MS);

// Android's shade, where location is switched on and off, leaves the app's state as it is.
if (Platform.OS === "android")
  AppState.addEventListener("focus", () => void client.session.store.getState().driver?.tracker.recheck());

client.setForeground(AppState.currentState === "active");
AppState.addEventListener("change", (state) => client.setForeground(state === "active"));
onNetworkChange((isConnected) => client.setConnected(isConnected));
