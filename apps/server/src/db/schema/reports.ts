import type { ReportStatus } from "@haulpost/core";
import { type MigrationDb, primaryKey, required } from "../columns";
import type { StoredFigures } from "./task-json";

/** A report with the dispatcher's corrections applied. */
export interface StatusEventRow extends StoredFigures {
  id: string;
  taskId: string;
  /** The task's version once this report was added, which orders its history whatever the phone's clock said. */
  taskVersion: number;
  driverId: string;
  vehicleId: string | null;
  pointId: string | null;
  /** A `stopColumn`: the point as the driver saw it. */
  stop: string;
  status: ReportStatus;
  at: number;
  timeInDoubt: 0 | 1;
  receivedAt: number;
  /** When its odometer reading counts. Never after the arrival, or one dated years ahead would stay the last. */
  readingAt: number;
  lat: number | null;
  lng: number | null;
  /** An `idsColumn`. */
  photoIds: string;
  comment: string | null;
  correctedAt: number | null;
  undoneAt: number | null;
}

export interface CorrectionRow {
  taskId: string;
  taskVersion: number;
  /** A `correctionColumn`. */
  record: string;
}

/** A status or incident that came after its task was withdrawn or rerouted. The record itself is in the feed. */
export interface RefusedReportRow {
  id: string;
  driverId: string;
}

export async function createReportTables({ schema }: MigrationDb): Promise<void> {
  await schema
    .createTable("statusEvents")
    .addColumn("id", "text", primaryKey)
    .addColumn("taskId", "text", (column) => column.notNull().references("tasks.id"))
    .addColumn("taskVersion", "integer", required)
    .addColumn("driverId", "text", required)
    .addColumn("vehicleId", "text")
    .addColumn("pointId", "text")
    .addColumn("status", "text", required)
    .addColumn("at", "bigint", required)
    .addColumn("receivedAt", "bigint", required)
    .addColumn("readingAt", "bigint", required)
    .addColumn("lat", "double precision")
    .addColumn("lng", "double precision")
    .addColumn("odometerKm", "integer")
    .addColumn("fuelLevelPct", "integer")
    .addColumn("weightKg", "double precision")
    .addColumn("waybillNo", "text")
    .addColumn("photoIds", "text", required)
    .addColumn("correctedAt", "bigint")
    .addColumn("undoneAt", "bigint")
    .addUniqueConstraint("statusEventsInOrder", ["taskId", "taskVersion"])
    .execute();
  await schema
    .createIndex("odometerReadings")
    .on("statusEvents")
    .columns(["vehicleId", "readingAt", "receivedAt", "taskVersion", "odometerKm"])
    .where("odometerKm", "is not", null)
    .execute();

  await schema
    .createTable("corrections")
    .addColumn("taskId", "text", (column) => column.notNull().references("tasks.id"))
    .addColumn("taskVersion", "integer", required)
    .addColumn("record", "text", required)
    .addPrimaryKeyConstraint("correctionsKey", ["taskId", "taskVersion"])
    .execute();

  await schema
    .createTable("refusedReports")
    .addColumn("id", "text", required)
    .addColumn("driverId", "text", required)
    .addPrimaryKeyConstraint("refusedReportsKey", ["id", "driverId"])
    .execute();
}
