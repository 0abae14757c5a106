import { type Fix, text } from "@haulpost/core";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState, Platform } from "react-native";
import { toFix } from "./fix";
import {
  cancelSharingWarning,
  postponeSharingWarning,
  showSharingWarning,
  startSharingWarning,
} from "./sharing-warning";

// The OS remembers this name across updates, and drops a task whose name is no longer defined.
const TASK = "haulpost-location";

// Android wants both its time and its distance met, and iOS ignores time. So sample densely; core picks the pings.
const OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5000,
  ...Platform.select({ android: { distanceInterval: 0 } }),
  deferredUpdatesInterval: 30_000,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: text.device.sharingTitle,
    notificationBody: text.device.sharingBody,
    killServiceOnDestroy: false,
  },
};

/** Call while the bundle loads: the OS may deliver fixes with no screen mounted. */
export function onSharedFixes(handle: (fixes: Fix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] } | null>(TASK, ({ data }) => {
    const fixes = data?.locations?.map(toFix) ?? [];
    postponeSharingWarning(fixes);
    return handle(fixes);
  });
}

/** Android refuses to start the service behind a paused activity. The next return to the app starts it. */
export async function startSharing(): Promise<void> {
  if (AppState.currentState !== "active") return;
  await Location.startLocationUpdatesAsync(TASK, OPTIONS);
  startSharingWarning();
}

export async function stopSharing(isDuringTask = false): Promise<void> {
  const needsWarning = isDuringTask && AppState.currentState !== "active";
  if (!needsWarning) cancelSharingWarning();
  if (!(await TaskManager.isTaskRegisteredAsync(TASK))) return;
  if (needsWarning) showSharingWarning();
  await Location.stopLocationUpdatesAsync(TASK);
}
