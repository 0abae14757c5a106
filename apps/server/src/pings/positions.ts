// Where each truck is now: its ping that is latest in time, so that a late backlog never moves it back.
import { type CurrentPosition, LIMITS } from "@haulpost/core";
import { type RawBuilder, sql } from "kysely";
import { type FastClockRow, type PingRow, RIGHT_CLOCK } from "../db/schema/pings";
import type { Db } from "../db/store";
import { pagesOf } from "../http/json-stream";
import type { Services } from "../services";
import { readFastClocks, servedAt } from "./fast-clocks";
import { toPosition } from "./served-pings";

/** The latest indexed ping that a clock dated, of the outer query's task and its present driver. */
const latestSeq = (clockId: RawBuilder<unknown>): RawBuilder<number> => sql`(
  select own.seq from "pingsByTask" "byTask" join pings own on own.seq = "byTask".seq
  where "byTask"."taskId" = tasks.id and own."driverId" = tasks."driverId" and own."clockId" = ${clockId}
  order by "byTask"."datedAt" desc limit 1)`;

async function latestIndexed(db: Db, taskIds: string[], clocks: readonly FastClockRow[]): Promise<PingRow[]> {
  const latest = await db
    .selectFrom("tasks")
    .innerJoin("pings", (join) => join.on("pings.seq", "=", latestSeq(sql.lit(RIGHT_CLOCK))))
    .selectAll("pings")
    .where("tasks.id", "in", taskIds)
    .execute();
  if (clocks.length === 0) return latest;
  const misdated = await db
    .selectFrom("tasks")
    .innerJoin("fastClocks as clock", "clock.taskId", "tasks.id")
    .innerJoin("pings", (join) => join.on("pings.seq", "=", latestSeq(sql.ref("clock.clockId"))))
    .selectAll("pings")
    .where("tasks.id", "in", [...new Set(clocks.map(({ taskId }) => taskId))])
    .execute();
  return [...latest, ...misdated];
}

function currentOf(pings: readonly PingRow[], clocks: readonly FastClockRow[]): PingRow | undefined {
  const latestByClock = new Map<number, PingRow>();
  for (const ping of pings)
    if (ping.datedAt > (latestByClock.get(ping.clockId)?.datedAt ?? -1))
      latestByClock.set(ping.clockId, ping);
  const candidates = [...latestByClock.values()];
  const latestAt = Math.max(...candidates.map((ping) => servedAt(ping, clocks)));
  // A clock's error is an estimate, so between two clocks a close call goes to the later arrival.
  return candidates
    .sort((a, b) => b.seq - a.seq)
    .find((ping) => servedAt(ping, clocks) >= latestAt - LIMITS.clockAheadMs);
}

/** Of the open tasks whose present driver has sent a ping, a page at a time. */
export async function* readPositions({ db, pingLog }: Services): AsyncIterable<CurrentPosition[]> {
  const unindexed = await pingLog.unindexed(db);
  const open = await db
    .selectFrom("tasks")
    .select(["id", "driverId", "vehicleId", "status"])
    .where("endedAt", "is", null)
    .execute();

  for (const tasks of pagesOf(open)) {
    const pingsOf = new Map(tasks.map(({ id }) => [id, unindexed.of(id)]));
    const taskIds = [...pingsOf.keys()];
    const clocks = await readFastClocks(db, taskIds);
    for (const ping of await latestIndexed(db, taskIds, clocks)) pingsOf.get(ping.taskId)?.push(ping);
    yield tasks.flatMap(({ id, driverId, vehicleId, status }) => {
      const ping = currentOf(pingsOf.get(id)?.filter((own) => own.driverId === driverId) ?? [], clocks);
      return ping ? [{ ...toPosition(ping, servedAt(ping, clocks)), vehicleId, status }] : [];
    });
  }
}
