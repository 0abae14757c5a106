import type { PhoneSharing } from "@haulpost/core";
import { sql } from "kysely";
import { type MigrationDb, primaryKey, required } from "../columns";

/** How many changes there have been to a driver's tasks, and to those tasks' vehicles. */
export interface DriverChangesRow {
  driverId: string;
  taskSeq: number;
  vehicleSeq: number;
}

/** The latest change to a task that is or was the driver's. */
export interface TaskChangeRow {
  driverId: string;
  taskId: string;
  seq: number;
}

/** What a driver's phone said at its last check-in. */
export interface PhoneRow {
  driverId: string;
  sessionId: string;
  heardAt: number;
  sharing: PhoneSharing;
  batteryPct: number | null;
  waitingReports: number;
  waitingPhotos: number;
  waitingPings: number;
  failed: number;
  /** {taskId, status, at}[] for the tasks with unsent reports, as JSON. */
  statuses: string;
}

export interface AnnouncedIncidentRow {
  id: string;
  driverId: string;
}

async function createChangeTables(db: MigrationDb): Promise<void> {
  await db.schema
    .createTable("driverChanges")
    .addColumn("driverId", "text", primaryKey)
    .addColumn("taskSeq", "integer", required)
    .addColumn("vehicleSeq", "integer", required)
    .execute();
  await db.schema
    .createTable("taskChanges")
    .addColumn("driverId", "text", required)
    .addColumn("taskId", "text", required)
    .addColumn("seq", "integer", required)
    .addPrimaryKeyConstraint("taskChangesKey", ["driverId", "taskId"])
    .execute();
  await db.schema.createIndex("taskChangesInOrder").on("taskChanges").columns(["driverId", "seq"]).execute();

  await sql`
    insert into "taskChanges" ("driverId", "taskId", seq)
    select "driverId", id, row_number() over (partition by "driverId" order by "updatedAt", id)
    from (
      select "driverId", id, "updatedAt" from tasks
      union all
      select "driverId", "taskId", at from handovers
    ) as held`.execute(db);
  await sql`
    insert into "driverChanges" ("driverId", "taskSeq", "vehicleSeq")
    select "driverId", max(seq), 0 from "taskChanges" group by "driverId"`.execute(db);
}

export async function createCheckInTables(db: MigrationDb): Promise<void> {
  await createChangeTables(db);
  await db.schema
    .createTable("phones")
    .addColumn("driverId", "text", primaryKey)
    .addColumn("sessionId", "text", required)
    .addColumn("heardAt", "bigint", required)
    .addColumn("sharing", "text", required)
    .addColumn("batteryPct", "integer")
    .addColumn("waitingReports", "integer", required)
    .addColumn("waitingPhotos", "integer", required)
    .addColumn("waitingPings", "integer", required)
    .addColumn("failed", "integer", required)
    .addColumn("statuses", "text", required)
    .execute();
  await db.schema
    .createTable("announcedIncidents")
    .addColumn("id", "text", primaryKey)
    .addColumn("driverId", "text", required)
    .execute();
}
