import { sql } from "kysely";
import { type Engine, type MigrationDb, required } from "../columns";

export interface PingRow {
  taskId: string;
  /** The time the phone gave. With the task, it is what makes a ping a repeat. */
  datedAt: number;
  /** The time it counts as instead, when the phone's clock ran far ahead. */
  redatedAt: number | null;
  driverId: string;
  lat: number;
  lng: number;
  accuracyM: number;
  speedKmh: number | null;
}

export async function createPingTable({ schema }: MigrationDb, engine: Engine): Promise<void> {
  const table = schema
    .createTable("pings")
    .addColumn("taskId", "text", required)
    .addColumn("datedAt", "bigint", required)
    .addColumn("redatedAt", "bigint")
    .addColumn("driverId", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("accuracyM", "double precision", required)
    .addColumn("speedKmh", "double precision")
    .addPrimaryKeyConstraint("pingsKey", ["taskId", "datedAt"]);
  // Stored in its key's own tree, an ordinary ping writes one page.
  await (engine === "sqlite" ? table.modifyEnd(sql`without rowid`) : table).execute();
  await schema
    .createIndex("redatedPings")
    .on("pings")
    .columns(["taskId", "redatedAt", "datedAt"])
    .where("redatedAt", "is not", null)
    .execute();
}
