// What to believe of a position from the phone's receiver: its values, its time and its place.
import { type Coordinates, isStorableTime } from "../wire/values";
import { metresBetween } from "./geo";

export interface TimedPosition extends Coordinates {
  /** Epoch milliseconds. */
  at: number;
}

/** One position from the receiver. The OS stamps it with the receiver's time or the phone's. */
export interface Fix extends TimedPosition {
  accuracyM: number;
  speedKmh: number | null;
}

export const FRESH_FIX_MS = 2 * 60_000;
const BELIEVED_STAMP_MS = 15 * 60_000;
const DELIVERY_JITTER_MS = 10_000;
const JUMP_M = 2000;
const JUMP_KMH = 250;

export const isPossibleFix = ({ lat, lng, accuracyM, at }: Omit<Fix, "speedKmh">): boolean =>
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  (lat !== 0 || lng !== 0) &&
  accuracyM >= 0 &&
  Number.isFinite(accuracyM) &&
  isStorableTime(at);

/** Whether a fix may stand for where a report was made. */
export const isFreshFix = (fix: Fix, now: number): boolean =>
  isPossibleFix(fix) && Math.abs(now - fix.at) <= FRESH_FIX_MS;

/** The stamp on a delivery's newest fix, and when the delivery came, by the phone's uncorrected clock. */
export interface DeliveryTimes {
  stampedAt: number;
  receivedAt: number;
}

export interface DatedDelivery {
  /** The usable fixes, oldest first. */
  fixes: Fix[];
  /** The newest fix was taken just now, whatever its time says. */
  isLive: boolean;
  /** To be passed in with the next delivery. */
  times: DeliveryTimes | null;
}

/** Stamps from a wrong clock advance as the phone's clock does. Those of cached or held-up fixes do not. */
function keepsPace(before: DeliveryTimes, after: DeliveryTimes): boolean {
  const advance = after.stampedAt - before.stampedAt;
  const elapsed = after.receivedAt - before.receivedAt;
  return Math.abs(advance - elapsed) <= Math.min(advance / 2, DELIVERY_JITTER_MS);
}

/**
 * Gives the fixes of one delivery their true times, as far as those can be known.
 * `now` is the phone's clock plus `differenceMs`, the difference learnt from the server.
 */
export function dateDelivery(
  delivered: readonly Fix[],
  previous: DeliveryTimes | null,
  { now, differenceMs }: { now: number; differenceMs: number },
): DatedDelivery {
  const fixes = delivered
    .filter((fix) => isPossibleFix(fix) && fix.at !== previous?.stampedAt)
    .sort((a, b) => a.at - b.at);
  const [oldest, newest] = [fixes[0], fixes.at(-1)];
  if (!oldest || !newest) return { fixes: [], isLive: false, times: previous };

  const times = { stampedAt: newest.at, receivedAt: now - differenceMs };
  // The very first fix may come from the OS's cache, so it has not advanced.
  const hasAdvanced = ({ at }: Fix): boolean => at > (previous?.stampedAt ?? oldest.at);
  const isLive = hasAdvanced(newest) && (previous === null || keepsPace(previous, times));

  const lag = now - newest.at;
  const nearer = Math.abs(lag - differenceMs) < Math.abs(lag) ? differenceMs : 0;
  const isBelieved = Math.abs(lag - nearer) <= BELIEVED_STAMP_MS;
  const shift = isBelieved ? nearer : isLive ? lag : 0;
  const dated = fixes.map((fix) => (hasAdvanced(fix) ? { ...fix, at: fix.at + shift } : fix));
  const latest = Math.max(now + FRESH_FIX_MS, isLive ? newest.at + shift : now);
  return { fixes: dated.filter(({ at }) => at <= latest).sort((a, b) => a.at - b.at), isLive, times };
}

function isReachable(from: TimedPosition, to: TimedPosition): boolean {
  const hours = Math.abs(to.at - from.at) / 3_600_000;
  return metresBetween(from, to) <= Math.max(JUMP_M, hours * JUMP_KMH * 1000);
}

export interface JumpCheck {
  lastBelieved: Fix | null;
  /** A fix that no truck could have reached, held until the next one agrees with it or not. */
  doubted: Fix | null;
}

/** Takes fixes in time order. Gives those that count, and the check to pass in with the next ones. */
export function withoutJumps(fixes: readonly Fix[], check: JumpCheck): { fixes: Fix[]; check: JumpCheck } {
  let { lastBelieved, doubted } = check;
  const believed: Fix[] = [];
  for (const fix of fixes) {
    if (!lastBelieved || isReachable(lastBelieved, fix)) believed.push(fix);
    else if (doubted && fix.at > doubted.at && isReachable(doubted, fix)) believed.push(doubted, fix);
    lastBelieved = believed.at(-1) ?? lastBelieved;
    doubted = lastBelieved === fix ? null : fix;
  }
  return { fixes: believed, check: { lastBelieved, doubted } };
}
