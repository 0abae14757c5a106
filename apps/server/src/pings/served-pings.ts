import type { PingPage, Position } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { PingRow } from "../db/schema/pings";
import type { Db } from "../db/store";
import { refuse } from "../http/refusal";
import { readPingLogEnds } from "../services/ping-log";
import { readFastClocks, servedAt } from "./fast-clocks";

export function toPosition(
  { taskId, driverId, lat, lng, accuracyM, speedKmh }: PingRow,
  at: number,
): Position {
  return { taskId, lat, lng, accuracyM, speedKmh, at: toIso(at), driverId };
}

/** Every task's pings, in order of arrival. */
export async function readPingPage(db: Db, after: number, limit: number): Promise<PingPage> {
  const rows = await db
    .selectFrom("pings")
    .selectAll()
    .where("seq", ">", after)
    .orderBy("seq")
    .limit(limit)
    .execute();
  const last = rows.at(-1);
  if (!last) {
    if (after > (await readPingLogEnds(db)).lastSeq) throw refuse.cursorAhead();
    return { pings: [], next: after };
  }
  const clocks = await readFastClocks(db, [...new Set(rows.map(({ taskId }) => taskId))]);
  return { pings: rows.map((row) => toPosition(row, servedAt(row, clocks))), next: last.seq };
}
