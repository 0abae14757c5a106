// A task's pings in time order, a page at a time, so that a track of any length fits in memory.
import { toIso } from "../db/columns";
import { type FastClockRow, type PingRow, RIGHT_CLOCK } from "../db/schema/pings";
import type { Db } from "../db/store";
import { ITEMS_PER_PAGE, jsonList, pagesOf } from "../http/json-stream";
import type { Services } from "../services";
import { readFastClocks, servedAt } from "./fast-clocks";
import { toPosition } from "./served-pings";

/** The pings of a task that one clock dated, between two of its dates. */
export type DateRange = Pick<FastClockRow, "taskId" | "clockId" | "firstDatedAt" | "lastDatedAt">;

interface TimedPing {
  ping: PingRow;
  at: number;
}

type Track = AsyncIterable<TimedPing[]>;

export const rightlyDated = (taskId: string): DateRange => ({
  taskId,
  clockId: RIGHT_CLOCK,
  firstDatedAt: 0,
  lastDatedAt: Number.MAX_SAFE_INTEGER,
});

/** The first page of a range's indexed pings. */
export const readIndexedPage = (db: Db, range: DateRange): Promise<PingRow[]> =>
  db
    .selectFrom("pingsByTask as byTask")
    .innerJoin("pings", "pings.seq", "byTask.seq")
    .selectAll("pings")
    .where("byTask.taskId", "=", range.taskId)
    .where("byTask.datedAt", ">=", range.firstDatedAt)
    .where("byTask.datedAt", "<=", range.lastDatedAt)
    .where("clockId", "=", range.clockId)
    .orderBy("byTask.datedAt")
    .limit(ITEMS_PER_PAGE)
    .execute();

/** Each clock's pings are stored in order already, so they only need merging. Later arrivals are left out. */
export async function* readTrack({ db, pingLog }: Services, taskId: string): Track {
  const unindexed = await pingLog.unindexed(db);
  const newest = unindexed.of(taskId);
  const clocks = await readFastClocks(db, [taskId]);
  const timed = (ping: PingRow): TimedPing => ({ ping, at: servedAt(ping, clocks) });
  const unread = [{ ...rightlyDated(taskId), aheadMs: 0 }, ...clocks];
  const startOf = (range: (typeof unread)[number]): number => range.firstDatedAt - range.aheadMs;
  let held = newest.map(timed);

  for (let range = unread.shift(); range; range = unread.shift()) {
    const page = await readIndexedPage(db, range);
    const last = page[ITEMS_PER_PAGE - 1];
    if (last) unread.push({ ...range, firstDatedAt: last.datedAt + 1 });
    unread.sort((a, b) => startOf(a) - startOf(b));
    held.push(...page.filter(({ seq }) => seq <= unindexed.indexedSeq).map(timed));
    held.sort((a, b) => a.at - b.at || a.ping.seq - b.ping.seq);

    const completeUntil = unread[0] ? startOf(unread[0]) : Infinity;
    yield* pagesOf(held.filter(({ at }) => at < completeUntil));
    held = held.filter(({ at }) => at >= completeUntil);
  }
}

export const trackAsJson = (track: Track): AsyncIterable<string> =>
  jsonList(track, ({ ping, at }) => toPosition(ping, at));

/** The times follow the line, so they are held until it ends, as 8 bytes each. */
export async function* trackAsGeoJson(taskId: string, track: Track): AsyncIterable<string> {
  const times: number[][] = [];
  let count = 0;
  let unsent: number[][] = [];
  const feature = '{"type":"Feature","geometry":';
  let opening = `${feature}{"type":"LineString","coordinates":[`;
  for await (const page of track) {
    times.push(page.map(({ at }) => at));
    unsent.push(...page.map(({ ping }) => [ping.lng, ping.lat]));
    // GeoJSON has no line of fewer than two positions.
    if ((count += page.length) < 2) continue;
    yield opening + JSON.stringify(unsent).slice(1, -1);
    [opening, unsent] = [",", []];
  }
  yield count >= 2
    ? "]}"
    : feature + JSON.stringify(unsent[0] ? { type: "Point", coordinates: unsent[0] } : null);
  yield `,"properties":{"taskId":${JSON.stringify(taskId)},"times":`;
  yield* jsonList(times, toIso);
  yield "}}";
}
