import type { OdometerUpdate } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";

interface OdometerReading {
  km: number | null;
  /** Null for the dispatcher's baseline. */
  at: number | null;
}

interface DatedReading extends OdometerReading {
  at: number;
  receivedAt: number;
}

type TaskOnVehicle = Pick<TaskRow, "id" | "driverId" | "vehicleId">;

const EVER = Number.MAX_SAFE_INTEGER;

const lastReported = (
  db: Db,
  whose: { vehicleId: string } | { taskId: string; driverId: string; vehicleId: null },
  upTo: number,
): Promise<DatedReading | undefined> =>
  db
    .selectFrom("statusEvents")
    .select(["odometerKm as km", "readingAt as at", "receivedAt"])
    .where("odometerKm", "is not", null)
    .where("undoneAt", "is", null)
    .where((is) => is.and(whose))
    .where("readingAt", "<=", upTo)
    .orderBy("readingAt", "desc")
    .orderBy("receivedAt", "desc")
    .orderBy("taskVersion", "desc")
    .limit(1)
    .executeTakeFirst();

/** The latest of the readings that the dispatcher recorded. */
export const lastRecorded = (
  db: Db,
  vehicleId: string,
  upTo = EVER,
): Promise<(DatedReading & { km: number; reason: string }) | undefined> =>
  db
    .selectFrom("recordedReadings")
    .select(["odometerKm as km", "readingAt as at", "receivedAt", "reason"])
    .where("vehicleId", "=", vehicleId)
    .where("readingAt", "<=", upTo)
    .orderBy("readingAt", "desc")
    .limit(1)
    .executeTakeFirst();

/**
 * The latest reading in time, after corrections, and never the highest: one typo must not block every later
 * report. With `upTo`, the latest that is no later than that.
 */
export async function lastVehicleReading(db: Db, vehicleId: string, upTo = EVER): Promise<OdometerReading> {
  const [latest] = [await lastReported(db, { vehicleId }, upTo), await lastRecorded(db, vehicleId, upTo)]
    .filter((reading) => reading !== undefined)
    .sort((a, b) => b.at - a.at || b.receivedAt - a.receivedAt);
  if (latest) return latest;
  const vehicle = await db
    .selectFrom("vehicles")
    .select("odometerKm")
    .where("id", "=", vehicleId)
    .executeTakeFirst();
  return { km: vehicle?.odometerKm ?? null, at: null };
}

/** With no vehicle on record, only this driver's own readings on this task are known to be of one truck. */
export async function lastReading(
  db: Db,
  { id: taskId, driverId, vehicleId }: TaskOnVehicle,
  upTo = EVER,
): Promise<OdometerReading> {
  if (vehicleId !== null) return lastVehicleReading(db, vehicleId, upTo);
  return (await lastReported(db, { taskId, driverId, vehicleId }, upTo)) ?? { km: null, at: null };
}

export const showReading = ({
  km,
  at,
}: OdometerReading): Pick<OdometerUpdate, "lastOdometerKm" | "lastOdometerAt"> => ({
  lastOdometerKm: km,
  lastOdometerAt: at === null ? null : toIso(at),
});

export async function readOdometerUpdate(db: Db, task: TaskOnVehicle): Promise<OdometerUpdate> {
  const { vehicleId } = task;
  const vehicle = await db
    .selectFrom("vehicles")
    .select("plate")
    .where("id", "=", vehicleId)
    .executeTakeFirst();
  return { vehicleId, vehiclePlate: vehicle?.plate ?? null, ...showReading(await lastReading(db, task)) };
}
