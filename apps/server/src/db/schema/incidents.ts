import type { IncidentType } from "@haulpost/core";
import { type MigrationDb, primaryKey, required } from "../columns";

export interface IncidentRow {
  id: string;
  driverId: string;
  /** As the phone gave it, and so not a reference: a restored server must not refuse an accident over it. */
  vehicleId: string | null;
  taskId: string | null;
  taskNumber: string | null;
  type: IncidentType;
  comment: string;
  lat: number | null;
  lng: number | null;
  at: number;
  timeInDoubt: 0 | 1;
  /** An `idsColumn`. */
  photoIds: string;
}

export async function createIncidentTable({ schema }: MigrationDb): Promise<void> {
  await schema
    .createTable("incidents")
    .addColumn("id", "text", primaryKey)
    .addColumn("driverId", "text", (column) => column.notNull().references("users.id"))
    .addColumn("taskId", "text", (column) => column.references("tasks.id"))
    .addColumn("taskNumber", "text")
    .addColumn("type", "text", required)
    .addColumn("comment", "text", required)
    .addColumn("lat", "double precision")
    .addColumn("lng", "double precision")
    .addColumn("at", "bigint", required)
    .addColumn("photoIds", "text", required)
    .execute();
  await schema.createIndex("incidentsByDriver").on("incidents").columns(["driverId", "at"]).execute();
}
