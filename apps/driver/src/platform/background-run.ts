import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { log } from "./log";
import { postponeSharingWarning } from "./sharing-warning";

// The OS remembers this name across updates, and drops a task whose name is no longer defined.
const TASK = "haulpost-sync";
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call while the bundle loads. The OS picks the moment, and iOS often waits for the night. */
export function onBackgroundRun(run: () => Promise<unknown>): void {
  TaskManager.defineTask(TASK, async () => {
    postponeSharingWarning();
    await run();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  void log.attempt(
    "ask for background runs",
    BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }),
  );
}
