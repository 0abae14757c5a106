// Pings from the future keep the time they were given, and are served earlier by their clock's error.
// The error is stored once for all of them, so a better estimate moves them together.
import { LIMITS } from "@haulpost/core";
import { type FastClockRow, type PingRow, RIGHT_CLOCK } from "../db/schema/pings";
import type { Db } from "../db/store";

/** What a request tells of its phone's clock. */
export interface ClockEvidence {
  taskId: string;
  driverId: string;
  arrivedAt: number;
  /** The phone's own clock when it sent the request, if it said. */
  clock?: number;
}

/** Pings further apart than this were not dated by one clock. */
const LONGEST_BACKLOG_MS = 3 * 24 * 3_600_000;
/** A longer gap between two requests' pings may be a clock that was set further ahead. */
const LONGEST_PAUSE_MS = 15 * 60_000;
/** Pings from before a clock was set back count as this old, so that those made since are current. */
const SET_BACK_AGE_MS = 2 * LIMITS.clockAheadMs;
/** Reading a track takes a query for each clock. */
const MOST_CLOCKS = 20;

/** Pings that are neighbours in time, and the first and last of their dates. */
interface Run {
  pings: PingRow[];
  first: number;
  last: number;
}

export const isFromFuture = (datedAt: number, now: number): boolean => datedAt > now + LIMITS.clockAheadMs;

/** The pings from the future, with those that lead up to them without a break. Newest run first. */
function misdatedRuns(pings: readonly PingRow[], arrivedAt: number): Run[] {
  const runs: Run[] = [];
  for (const ping of [...pings].sort((a, b) => b.datedAt - a.datedAt)) {
    const { datedAt } = ping;
    const run = runs.at(-1);
    const isAhead = isFromFuture(datedAt, arrivedAt);
    if (run && run.first - datedAt <= (isAhead ? LONGEST_BACKLOG_MS : LIMITS.clockAheadMs)) {
      run.pings.push(ping);
      run.first = datedAt;
    } else if (isAhead) runs.push({ pings: [ping], first: datedAt, last: datedAt });
    else break;
  }
  return runs;
}

/** The task's clock that dated a run, changed to cover it, or else a new one. */
function clockOf(run: Run, known: readonly FastClockRow[], evidence: ClockEvidence): FastClockRow {
  const { taskId, driverId, arrivedAt, clock } = evidence;
  const wasSetBack = clock !== undefined && isFromFuture(run.last, clock);
  const isStated = clock !== undefined && !wasSetBack && clock - run.last <= LONGEST_BACKLOG_MS;
  // Otherwise all that is known is that the last ping was made no later than it arrived.
  const aheadMs = (isStated ? clock : run.last) - arrivedAt + (wasSetBack ? SET_BACK_AGE_MS : 0);

  const gapTo = (other: FastClockRow): number =>
    Math.max(0, run.first - other.lastDatedAt, other.firstDatedAt - run.last);
  const isTooSmall = (other: FastClockRow): boolean => aheadMs - other.aheadMs > LIMITS.clockAheadMs;
  const fits = (other: FastClockRow): boolean =>
    isStated
      ? Math.abs(aheadMs - other.aheadMs) <= LIMITS.clockAheadMs
      : gapTo(other) <= (isTooSmall(other) ? LONGEST_PAUSE_MS : LONGEST_BACKLOG_MS);
  const own = known.filter((other) => other.driverId === driverId).sort((a, b) => gapTo(a) - gapTo(b));
  const same = own.find(fits) ?? (own.length >= MOST_CLOCKS ? own[0] : undefined);

  return {
    taskId,
    driverId,
    clockId: same?.clockId ?? Math.max(RIGHT_CLOCK, ...known.map(({ clockId }) => clockId)) + 1,
    aheadMs: same ? Math.max(same.aheadMs, run.last - arrivedAt) : aheadMs,
    firstDatedAt: Math.min(run.first, same?.firstDatedAt ?? Infinity),
    lastDatedAt: Math.max(run.last, same?.lastDatedAt ?? 0),
  };
}

export const readFastClocks = (db: Db, taskIds: readonly string[]): Promise<FastClockRow[]> =>
  db.selectFrom("fastClocks").selectAll().where("taskId", "in", taskIds).execute();

/** The time that a ping is served with. */
export function servedAt({ taskId, clockId, datedAt }: PingRow, clocks: readonly FastClockRow[]): number {
  if (clockId === RIGHT_CLOCK) return datedAt;
  const clock = clocks.find((one) => one.clockId === clockId && one.taskId === taskId);
  return Math.max(0, datedAt - (clock?.aheadMs ?? 0));
}

/** Sets the `clockId` of a request's misdated pings, and gives all their task's fast clocks. */
export async function assignFastClocks(
  db: Db,
  pings: readonly PingRow[],
  evidence: ClockEvidence,
): Promise<FastClockRow[]> {
  let clocks = await readFastClocks(db, [evidence.taskId]);
  for (const run of misdatedRuns(pings, evidence.arrivedAt)) {
    const clock = clockOf(run, clocks, evidence);
    clocks = [...clocks.filter(({ clockId }) => clockId !== clock.clockId), clock];
    for (const ping of run.pings) ping.clockId = clock.clockId;
  }
  await db.deleteFrom("fastClocks").where("taskId", "=", evidence.taskId).execute();
  await db.insertInto("fastClocks").values(clocks).execute();
  return clocks;
}
