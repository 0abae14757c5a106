// Tells the client what the OS does. It runs as the bundle loads, since Android can start it with no screen.
import { AppState } from "react-native";
import { client } from "./client";
import { onBackgroundRun } from "./platform/background-run";
import { onSharedFixes } from "./platform/location-sharing";
import { onNetworkChange } from "./platform/network";

onSharedFixes((fixes) => client.tracker.handleFixes(fixes));
onBackgroundRun(() => client.runInBackground());

client.setForeground(AppState.currentState === "active");
AppState.addEventListener("change", (state) => client.setForeground(state === "active"));
onNetworkChange((isConnected) => client.setConnected(isConnected));
