// "Every 60 s or after 200 m". Neither OS can say that, so the phone samples densely and this decides.
import type { LocationPing } from "../wire/pings";
import { type Coordinates, isStorableTime } from "../wire/values";
import { metresBetween } from "./geo";

/** One position from the phone's receiver. */
export interface Fix extends Coordinates {
  accuracyM: number;
  speedKmh: number | null;
  /** Epoch milliseconds, as stamped by the receiver. */
  at: number;
}

const PING_INTERVAL_MS = 60_000;
const PING_DISTANCE_M = 200;
const MOVEMENT_ACCURACY_M = 100;
const FRESH_FIX_MS = 2 * 60_000;

export const isPossibleFix = ({ lat, lng, accuracyM, at }: Omit<Fix, "speedKmh">): boolean =>
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  (lat !== 0 || lng !== 0) &&
  accuracyM >= 0 &&
  Number.isFinite(accuracyM) &&
  isStorableTime(at);

/** iOS reports an unknown speed as a negative one. */
export const knownSpeed = (speedKmh: LocationPing["speedKmh"]): number | null =>
  speedKmh != null && speedKmh >= 0 ? speedKmh : null;

export function isPingDue(
  lastPing: Omit<Fix, "speedKmh" | "accuracyM"> | null,
  fix: Fix,
  now: number,
): boolean {
  if (!isPossibleFix(fix)) return false;
  // A last ping ahead of the clock is forgotten, or a clock set back would silence tracking.
  if (lastPing === null || lastPing.at > now) return true;
  if (fix.at <= lastPing.at) return false;
  if (fix.at - lastPing.at >= PING_INTERVAL_MS) return true;
  return fix.accuracyM <= MOVEMENT_ACCURACY_M && metresBetween(lastPing, fix) >= PING_DISTANCE_M;
}

/** Whether a fix may stand for where a report was made. */
export const isFreshFix = (fix: Fix, now: number): boolean =>
  isPossibleFix(fix) && Math.abs(now - fix.at) <= FRESH_FIX_MS;
