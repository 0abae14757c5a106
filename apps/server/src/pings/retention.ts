// Deletes the pings that are older than the operator wants to keep.
import { setImmediate as nextTurn } from "node:timers/promises";
import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { runHourly } from "../http/hourly";
import { ITEMS_PER_PAGE } from "../http/json-stream";
import type { Services } from "../services";
import { indexPings, lockPings } from "../services/ping-log";
import { type DateRange, readIndexedPage, rightlyDated } from "./track";

const DAY_MS = 24 * 3_600_000;

/** The ranges that hold pings served with a time before `cutoff`. */
async function* rangesBefore(db: Db, cutoff: number): AsyncIterable<DateRange> {
  const clocks = db
    .selectFrom("fastClocks")
    .selectAll()
    .where(sql`"firstDatedAt" - "aheadMs"`, "<", cutoff);
  for (const clock of await clocks.execute()) yield { ...clock, lastDatedAt: cutoff + clock.aheadMs - 1 };

  const oldest = sql<number | null>`(select min("datedAt") from "pingsByTask" where "taskId" = tasks.id)`;
  const tasks = db
    .selectFrom("tasks")
    .select(["id", oldest.as("oldestAt")])
    .orderBy("id")
    .limit(ITEMS_PER_PAGE);
  for (let page = await tasks.execute(), last = page.at(-1); last; last = page.at(-1)) {
    for (const { id, oldestAt } of page)
      if (oldestAt !== null && oldestAt < cutoff) yield { ...rightlyDated(id), lastDatedAt: cutoff - 1 };
    await nextTurn();
    page = await tasks.where("id", ">", last.id).execute();
  }
}

/** Says whether the range may hold more. */
async function deletePage(tx: Tx, range: DateRange): Promise<boolean> {
  const { db } = tx;
  await lockPings(tx);
  const pings = await readIndexedPage(db, range);
  if (pings.length === 0) return false;
  const [seqs, dates] = [pings.map(({ seq }) => seq), pings.map(({ datedAt }) => datedAt)];
  await db.deleteFrom("pings").where("seq", "in", seqs).execute();
  await db
    .deleteFrom("pingsByTask")
    .where("taskId", "=", range.taskId)
    .where("datedAt", "in", dates)
    .execute();
  return pings.length === ITEMS_PER_PAGE;
}

/** A page to a transaction, so that other requests go on. */
async function deletePingsBefore({ db, write }: Services, cutoff: number, stop: AbortSignal): Promise<void> {
  await write((tx) => indexPings(tx));
  for await (const range of rangesBefore(db, cutoff)) {
    do {
      await nextTurn();
      if (stop.aborted) return;
    } while (await write((tx) => deletePage(tx, range)));
  }
}

export function deleteOldPingsHourly(app: FastifyInstance, services: Services): void {
  const { keepPositionsDays, now } = services;
  if (keepPositionsDays === undefined) return;
  runHourly(app, "Deleting old positions", (stop) =>
    deletePingsBefore(services, now() - keepPositionsDays * DAY_MS, stop),
  );
}
