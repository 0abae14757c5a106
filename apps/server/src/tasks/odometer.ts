import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";

export interface OdometerReading {
  km: number | null;
  /** Null for the dispatcher's baseline. */
  at: number | null;
}

/**
 * The latest reading in time of the task's vehicle, after corrections, and never its highest: one typo must
 * not block every later report. With `upTo`, the latest that is no later than that.
 */
export async function lastReading(db: Db, task: TaskRow, upTo?: number): Promise<OdometerReading> {
  const { vehicleId } = task;
  let readings = db
    .selectFrom("statusEvents")
    .select(["odometerKm as km", "readingAt as at"])
    .where("odometerKm", "is not", null)
    .where("undoneAt", "is", null)
    // With no vehicle on record, only this driver's own readings on this task are known to be of one truck.
    .where((is) => is.and(vehicleId ? { vehicleId } : { taskId: task.id, driverId: task.driverId }));
  if (upTo !== undefined) readings = readings.where("readingAt", "<=", upTo);
  const reported = await readings
    .orderBy("readingAt", "desc")
    .orderBy("receivedAt", "desc")
    .orderBy("taskVersion", "desc")
    .limit(1)
    .executeTakeFirst();
  if (reported) return reported;

  const vehicle = await db
    .selectFrom("vehicles")
    .select("odometerKm")
    .where("id", "=", vehicleId)
    .executeTakeFirst();
  return { km: vehicle?.odometerKm ?? null, at: null };
}
