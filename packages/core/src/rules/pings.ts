// "Every 60 s or after 200 m". Neither OS can say that, so the phone samples densely and this decides.
import type { LocationPing } from "../wire/pings";
import { type Fix, type TimedPosition, isPossibleFix } from "./fixes";
import { metresBetween } from "./geo";

const PING_INTERVAL_MS = 60_000;
const PING_DISTANCE_M = 200;
const MOVEMENT_ACCURACY_M = 100;

/** iOS reports an unknown speed as a negative one. */
export const knownSpeed = (speedKmh: LocationPing["speedKmh"]): number | null =>
  speedKmh != null && speedKmh >= 0 ? speedKmh : null;

export function isPingDue(lastPing: TimedPosition | null, fix: Fix, now: number): boolean {
  if (!isPossibleFix(fix)) return false;
  // A last ping ahead of both the clock and the fixes is forgotten, or a clock set back would silence tracking.
  if (lastPing === null || lastPing.at > Math.max(now, fix.at)) return true;
  if (fix.at <= lastPing.at) return false;
  if (fix.at - lastPing.at >= PING_INTERVAL_MS) return true;
  return fix.accuracyM <= MOVEMENT_ACCURACY_M && metresBetween(lastPing, fix) >= PING_DISTANCE_M;
}
