// Tells the client what the OS does. It runs as the bundle loads, since Android can start it with no screen.
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { client } from "./client";
import { onBackgroundRun } from "./platform/background-run";
import { onSharedFixes } from "./platform/location-sharing";

onSharedFixes((fixes) => client.tracker.handleFixes(fixes));
onBackgroundRun(() => client.runInBackground());

client.setForeground(AppState.currentState === "active");
AppState.addEventListener("change", (state) => client.setForeground(state === "active"));

// Not `isInternetReachable`: Android says no to that on a depot's Wi-Fi, where the server may well be.
addNetworkStateListener(({ isConnected }) => client.setConnected(isConnected !== false));
