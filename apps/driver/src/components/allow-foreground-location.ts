import { client } from "../client";
import { askForegroundLocation } from "../platform/permissions";

/** Shows the OS's prompt for location while the app is in use, and has the client take note of the answer. */
export async function allowForegroundLocation(): Promise<void> {
  await askForegroundLocation();
  await client.tracker.recheck();
}
