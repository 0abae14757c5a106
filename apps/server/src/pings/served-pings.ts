import type { PingPage, Position } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { PingRow } from "../db/schema/pings";
import type { Db } from "../db/store";
import { refuse } from "../http/refusal";
import { readPingLogEnds } from "../services/ping-log";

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
    .leftJoin("fastClocks as clock", (join) =>
      join.onRef("clock.taskId", "=", "pings.taskId").onRef("clock.clockId", "=", "pings.clockId"),
    )
    .selectAll("pings")
    .select("aheadMs")
    .where("seq", ">", after)
    .orderBy("seq")
    .limit(limit)
    .execute();
  if (rows.length === 0 && after > (await readPingLogEnds(db)).lastSeq) throw refuse.cursorAhead();
  return {
    pings: rows.map((row) => toPosition(row, row.datedAt - (row.aheadMs ?? 0))),
    next: rows.at(-1)?.seq ?? after,
  };
}
