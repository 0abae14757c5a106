// A dead app cannot say that it has stopped sharing. So the OS holds that warning, and a live app keeps putting it off.
import { type Fix, text } from "@haulpost/core";
import { Platform } from "react-native";
import { notices } from "./notifications";

const WARNING = { ...text.device.sharingStopped, target: { topic: "sharing" } } as const;
const RENEW_MS = 60_000;
const USUAL_DELAY_MS = 20 * 60_000;
// Android stops timers in the background, and Doze can hold a still phone's fixes and jobs for six hours.
const PARKED_DELAY_MS = Platform.OS === "android" ? 8 * 3_600_000 : USUAL_DELAY_MS;
// Faster than a truck rolls into a hall or a ferry, where its fixes end.
const DRIVING_KMH = 30;

let isStopped = false;
let isDriving = false;
let renewed: { at: number; delayMs: number } | null = null;
let timer: ReturnType<typeof setInterval> | undefined;

/** Call at each sign that the app lives, with the fixes that came with it. */
export function postponeSharingWarning(fixes: readonly Fix[] = []): void {
  const fix = fixes.at(-1);
  // Without a fix, only the run that started sharing knows that it is on.
  if (isStopped || (!fix && timer === undefined)) return;
  if (fix) isDriving = (fix.speedKmh ?? 0) >= DRIVING_KMH;
  const delayMs = isDriving ? USUAL_DELAY_MS : PARKED_DELAY_MS;
  if (renewed?.delayMs === delayMs && Math.abs(Date.now() - renewed.at) < RENEW_MS) return;
  renewed = { at: Date.now(), delayMs };
  notices.showLater(WARNING, delayMs);
}

export function startSharingWarning(): void {
  cancelSharingWarning();
  isStopped = false;
  timer = setInterval(() => postponeSharingWarning(), RENEW_MS);
  postponeSharingWarning();
}

export function cancelSharingWarning(): void {
  isStopped = true;
  renewed = null;
  clearInterval(timer);
  notices.clear(WARNING.target);
}

export function showSharingWarning(): void {
  cancelSharingWarning();
  notices.show(WARNING);
}
