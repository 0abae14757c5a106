import { setImmediate as nextTurn } from "node:timers/promises";
import type { Tx } from "../db/write";
import { ITEMS_PER_PAGE } from "../http/json-stream";
import type { Services } from "../services";
import { indexPings, lockPings } from "../services/ping-log";

/** Gives the date from which the task's track goes on, or null at its end. */
async function erasePage(tx: Tx, driverId: string, taskId: string, from: number): Promise<number | null> {
  const { db } = tx;
  await lockPings(tx);
  const page = await db
    .selectFrom("pingsByTask")
    .select(["seq", "datedAt"])
    .where("taskId", "=", taskId)
    .where("datedAt", ">=", from)
    .orderBy("datedAt")
    .limit(ITEMS_PER_PAGE)
    .execute();
  const last = page.at(-1);
  if (!last) return null;

  const seqs = page.map(({ seq }) => seq);
  const erased = await db
    .deleteFrom("pings")
    .where("seq", "in", seqs)
    .where("driverId", "=", driverId)
    .returning("datedAt")
    .execute();
  const dates = erased.map(({ datedAt }) => datedAt);
  if (dates.length > 0)
    await db.deleteFrom("pingsByTask").where("taskId", "=", taskId).where("datedAt", "in", dates).execute();
  return last.datedAt + 1;
}

/** A year's driving is a million pings, so they go a page to a transaction, and other requests go on. */
export async function erasePings({ db, write }: Services, driverId: string): Promise<void> {
  await write((tx) => indexPings(tx));
  const tasks = await db
    .selectFrom("tasks")
    .select("id")
    .where("driverId", "=", driverId)
    .union(db.selectFrom("reassignments").select("taskId as id").where("driverId", "=", driverId))
    .execute();
  for (const { id } of tasks) {
    const eraseFrom = (from: number): Promise<number | null> =>
      write((tx) => erasePage(tx, driverId, id, from));
    for (let from: number | null = 0; from !== null; from = await eraseFrom(from)) await nextTurn();
  }
  await write((tx) => tx.db.deleteFrom("fastClocks").where("driverId", "=", driverId).execute());
}
