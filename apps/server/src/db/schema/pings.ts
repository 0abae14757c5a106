import { type RawBuilder, sql } from "kysely";
import { type Engine, type MigrationDb, primaryKey, required } from "../columns";

/** The `clockId` of a ping that is served as it was dated. */
export const RIGHT_CLOCK = 0;

export interface PingRow {
  /** Its place in the order of arrival. */
  seq: number;
  taskId: string;
  /** The time the phone gave. With the task, it is what makes a ping a repeat. */
  datedAt: number;
  /** `RIGHT_CLOCK`, or the fast clock of its task that dated it. */
  clockId: number;
  driverId: string;
  lat: number;
  lng: number;
  accuracyM: number;
  speedKmh: number | null;
}

/** An index of the pings that is filled in bulk, and so lags behind them. */
export type PingByTaskRow = Pick<PingRow, "taskId" | "datedAt" | "seq">;

/** The one row that says how far `pingsByTask` has got. */
export interface PingIndexMarkRow {
  indexedSeq: number;
}

/** A phone's clock that dated some of a task's pings in the future. */
export interface FastClockRow extends Pick<PingRow, "taskId" | "clockId" | "driverId"> {
  aheadMs: number;
  firstDatedAt: number;
  lastDatedAt: number;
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

async function createPingLogTables({ schema }: MigrationDb, engine: Engine): Promise<void> {
  await schema
    .createTable("pings")
    // Only an "integer" key is the order in which SQLite stores the rows.
    .addColumn("seq", engine === "sqlite" ? "integer" : "bigint", primaryKey)
    .addColumn("taskId", "text", required)
    .addColumn("datedAt", "bigint", required)
    .addColumn("clockId", "bigint", required)
    .addColumn("driverId", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("accuracyM", "double precision", required)
    .addColumn("speedKmh", "double precision")
    .execute();

  const byTask = schema
    .createTable("pingsByTask")
    .addColumn("taskId", "text", required)
    .addColumn("datedAt", "bigint", required)
    .addColumn("seq", "bigint", required)
    .addPrimaryKeyConstraint("pingsByTaskKey", ["taskId", "datedAt"]);
  await (engine === "sqlite" ? byTask.modifyEnd(sql`without rowid`) : byTask).execute();
  await schema.createTable("pingIndexMark").addColumn("indexedSeq", "bigint", required).execute();

  await schema
    .createTable("fastClocks")
    .addColumn("taskId", "text", required)
    .addColumn("clockId", "bigint", required)
    .addColumn("driverId", "text", required)
    .addColumn("aheadMs", "bigint", required)
    .addColumn("firstDatedAt", "bigint", required)
    .addColumn("lastDatedAt", "bigint", required)
    .addPrimaryKeyConstraint("fastClocksKey", ["taskId", "clockId"])
    .execute();
}

/**
 * Arrivals were not recorded, so the stored pings are numbered task by task. Those from the future were each
 * dated by their request; the ones that were about equally far ahead become one fast clock, and regain
 * their spacing.
 */
export async function storePingsByArrival(db: MigrationDb, engine: Engine): Promise<void> {
  await db.schema.alterTable("pings").renameTo("unnumberedPings").execute();
  await createPingLogTables(db, engine);
  const weeks = (ms: string): RawBuilder<number> => sql.raw(`(${ms}) / ${7 * 24 * 3_600_000}`);
  const steps = [
    sql`insert into "fastClocks" ("taskId", "clockId", "driverId", "aheadMs", "firstDatedAt", "lastDatedAt")
      select "taskId", min("datedAt"), "driverId", max("datedAt" - "redatedAt"), min("datedAt"), max("datedAt")
      from "unnumberedPings" where "redatedAt" is not null
      group by "taskId", "driverId", ${weeks('"datedAt" - "redatedAt"')}`,
    sql`insert into pings (seq, "taskId", "datedAt", "clockId", "driverId", lat, lng, "accuracyM", "speedKmh")
      select row_number() over (order by p."taskId", "datedAt"),
        p."taskId", "datedAt", coalesce("clockId", 0), p."driverId", lat, lng, "accuracyM", "speedKmh"
      from "unnumberedPings" p left join "fastClocks" c on c."taskId" = p."taskId" and c."driverId" = p."driverId"
        and ${weeks('"aheadMs"')} = ${weeks('"datedAt" - "redatedAt"')}`,
    sql`drop table "unnumberedPings"`,
    sql`insert into "pingsByTask" ("taskId", "datedAt", seq) select "taskId", "datedAt", seq from pings`,
    sql`insert into "pingIndexMark" ("indexedSeq") select count(*) from pings`,
  ];
  for (const step of steps) await step.execute(db);
}
