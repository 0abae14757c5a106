import type { Ownership } from "@haulpost/core";
import { type MigrationDb, primaryKey, required } from "../columns";

export interface VehicleRow {
  id: string;
  plate: string;
  type: string;
  ownership: Ownership;
  capacityKg: number | null;
  /** The dispatcher's figure: the baseline until the vehicle's first report. */
  odometerKm: number | null;
}

/** A reading that the dispatcher recorded. */
export interface RecordedReadingRow {
  vehicleId: string;
  odometerKm: number;
  readingAt: number;
  receivedAt: number;
  reason: string;
}

export async function createVehicleTable(db: MigrationDb): Promise<void> {
  await db.schema
    .createTable("vehicles")
    .addColumn("id", "text", primaryKey)
    .addColumn("plate", "text", required)
    .addColumn("type", "text", required)
    .addColumn("ownership", "text", required)
    .addColumn("capacityKg", "integer")
    .addColumn("odometerKm", "integer")
    .execute();
}
