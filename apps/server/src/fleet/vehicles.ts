import { type DispatchVehicle, type OdometerInput, type VehicleInput, vehicleSchema } from "@haulpost/core";
import type { VehicleRow } from "../db/schema/fleet";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { noteVehicleChange } from "../feed/driver-changes";
import { pagesOf } from "../http/json-stream";
import { refuse } from "../http/refusal";
import { lastRecorded, lastVehicleReading, showReading } from "../tasks/odometer";
import { announceReading } from "../tasks/task-vehicle";

const findVehicleRow = (db: Db, id: string): Promise<VehicleRow | undefined> =>
  db.selectFrom("vehicles").selectAll().where("id", "=", id).executeTakeFirst();

const toVehicle = async (db: Db, row: VehicleRow): Promise<DispatchVehicle> => ({
  ...row,
  ...showReading(await lastVehicleReading(db, row.id)),
});

export async function readVehicle(db: Db, id: string): Promise<DispatchVehicle> {
  const row = await findVehicleRow(db, id);
  if (!row) throw refuse.notFound();
  return toVehicle(db, row);
}

/** A page at a time. */
export async function* listVehicles(db: Db): AsyncIterable<DispatchVehicle[]> {
  const vehicles = await db.selectFrom("vehicles").selectAll().orderBy("plate").orderBy("id").execute();
  for (const rows of pagesOf(vehicles)) yield Promise.all(rows.map((row) => toVehicle(db, row)));
}

/** An optional figure that is left out keeps its stored value; null clears it. */
export async function saveVehicle(tx: Tx, id: string, input: VehicleInput): Promise<DispatchVehicle> {
  await tx.lock(`vehicle ${id}`);
  const stored = await findVehicleRow(tx.db, id);
  const before = stored && (await toVehicle(tx.db, stored));
  await tx.db
    .insertInto("vehicles")
    .values({ ...input, id })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(input))
    .execute();
  const vehicle = await readVehicle(tx.db, id);
  if (before && before.plate !== vehicle.plate) noteVehicleChange(tx, id);
  if (before && before.lastOdometerKm !== vehicle.lastOdometerKm) await announceReading(tx, id);
  if (before && vehicleSchema.keyof().options.some((field) => before[field] !== vehicle[field])) {
    const drivers = await tx.db.selectFrom("users").select("id").where("vehicleId", "=", id).execute();
    for (const driver of drivers) tx.publish("account-changed", { userId: driver.id });
  }
  return vehicle;
}

/** A second reading for the same moment replaces the first, which is how the dispatcher mends one. */
export async function recordReading(
  tx: Tx,
  vehicleId: string,
  { odometerKm, at, reason }: OdometerInput,
  now: number,
): Promise<DispatchVehicle> {
  await tx.lock(`vehicle ${vehicleId}`);
  const vehicle = await readVehicle(tx.db, vehicleId);
  const readingAt = at ? Math.min(Date.parse(at), now) : now;
  // A retry that names no time is known by still being the vehicle's last reading.
  const firstTryAt = readingAt === now ? Date.parse(vehicle.lastOdometerAt ?? "") : readingAt;
  const earlier = await lastRecorded(tx.db, vehicleId, readingAt);
  if (earlier?.at === firstTryAt && earlier.km === odometerKm && earlier.reason === reason) return vehicle;

  const reading = { odometerKm, reason, receivedAt: now };
  await tx.db
    .insertInto("recordedReadings")
    .values({ ...reading, vehicleId, readingAt })
    .onConflict((conflict) => conflict.columns(["vehicleId", "readingAt"]).doUpdateSet(reading))
    .execute();
  await announceReading(tx, vehicleId);
  return readVehicle(tx.db, vehicleId);
}
