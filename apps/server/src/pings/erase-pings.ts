import { sql } from "kysely";
import type { Tx } from "../db/write";
import { indexPings } from "../services/ping-log";

/** Call it while the tasks that were taken from the driver are still on record. */
export async function erasePings(tx: Tx, driverId: string): Promise<void> {
  const { db } = tx;
  await indexPings(tx);
  const taskIds = db
    .selectFrom("tasks")
    .select("id")
    .where("driverId", "=", driverId)
    .union(db.selectFrom("reassignments").select("taskId as id").where("driverId", "=", driverId));
  await db
    .deleteFrom("pings")
    .where("seq", "in", db.selectFrom("pingsByTask").select("seq").where("taskId", "in", taskIds))
    .where("driverId", "=", driverId)
    .execute();
  await db
    .deleteFrom("pingsByTask")
    .where("taskId", "in", taskIds)
    .where(sql<boolean>`not exists (select 1 from pings where pings.seq = "pingsByTask".seq)`)
    .execute();
  await db.deleteFrom("fastClocks").where("driverId", "=", driverId).execute();
}
