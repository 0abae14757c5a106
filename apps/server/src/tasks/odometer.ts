import type { OdometerUpdate } from "@haulpost/core";
import { sql } from "kysely";
import { toIso } from "../db/columns";
import { prepared } from "../db/prepared";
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

const lastReported = (db: Db, upTo: number) =>
  db
    .selectFrom("statusEvents")
    .select(["odometerKm as km", "readingAt as at", "receivedAt"])
    .where("odometerKm", "is not", null)
    .where("undoneAt", "is", null)
    .where("readingAt", "<=", upTo)
    .orderBy("readingAt", "desc")
    .orderBy("receivedAt", "desc")
    .orderBy("taskVersion", "desc")
    .limit(sql.lit(1));

const selectReportedOnVehicle = prepared((db, vehicleId: string, upTo: number) =>
  lastReported(db, upTo).where("vehicleId", "=", vehicleId),
);

const selectRecorded = prepared((db, vehicleId: string, upTo: number) =>
  db
    .selectFrom("recordedReadings")
    .select(["odometerKm as km", "readingAt as at", "receivedAt", "reason"])
    .where("vehicleId", "=", vehicleId)
    .where("readingAt", "<=", upTo)
    .orderBy("readingAt", "desc")
    .limit(sql.lit(1)),
);

const selectBaseline = prepared((db, id: string) =>
  db.selectFrom("vehicles").select("odometerKm").where("id", "=", id),
);

/** The latest of the readings that the dispatcher recorded. */
export const lastRecorded = async (
  db: Db,
  vehicleId: string,
  upTo = EVER,
): Promise<(DatedReading & { km: number; reason: string }) | undefined> =>
  (await selectRecorded(db, vehicleId, upTo))[0];

/**
 * The latest reading in time, after corrections, and never the highest: one typo must not block every later
 * report. With `upTo`, the latest that is no later than that.
 */
export async function lastVehicleReading(db: Db, vehicleId: string, upTo = EVER): Promise<OdometerReading> {
  const [latest] = [
    ...(await selectReportedOnVehicle(db, vehicleId, upTo)),
    await lastRecorded(db, vehicleId, upTo),
  ]
    .filter((reading) => reading !== undefined)
    .sort((a, b) => b.at - a.at || b.receivedAt - a.receivedAt);
  if (latest) return latest;
  const [vehicle] = await selectBaseline(db, vehicleId);
  return { km: vehicle?.odometerKm ?? null, at: null };
}

/** With no vehicle on record, only this driver's own readings on this task are known to be of one truck. */
export async function lastReading(
  db: Db,
  { id: taskId, driverId, vehicleId }: TaskOnVehicle,
  upTo = EVER,
): Promise<OdometerReading> {
  if (vehicleId !== null) return lastVehicleReading(db, vehicleId, upTo);
  const own = lastReported(db, upTo).where((is) => is.and({ taskId, driverId, vehicleId }));
  return (await own.executeTakeFirst()) ?? { km: null, at: null };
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
