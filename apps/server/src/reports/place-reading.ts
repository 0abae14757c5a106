// Where a report's odometer reading falls among those of its vehicle.
import { type TimedReading, odometerProblem, readingTime } from "@haulpost/core";
import type { StatusEventRow } from "../db/schema/reports";
import { changesColumn } from "../db/schema/task-json";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import { refuse } from "../http/refusal";
import { lastReading } from "../tasks/odometer";

/** A reading dated no further back than this says what holds now, and not since when. */
const AS_OF_NOW_MS = 30_000;

/** The reading time of the undone report that this one repeats. */
async function undoneReadingAt(
  db: Db,
  { taskId, status, pointId, vehicleId }: StatusEventRow,
): Promise<number | undefined> {
  const undone = await db
    .selectFrom("statusEvents")
    .select("readingAt")
    .where((is) => is.and({ taskId, status, pointId, vehicleId }))
    .orderBy("taskVersion", "desc")
    .executeTakeFirst();
  return undone?.readingAt;
}

/** A later and lower reading, by which the dispatcher has said that this one no longer holds. */
const findOverruling = (
  db: Db,
  vehicleId: string | null,
  { km, at }: TimedReading,
): Promise<TimedReading | undefined> =>
  db
    .selectFrom("recordedReadings")
    .select(["odometerKm as km", "readingAt as at"])
    .where("vehicleId", "=", vehicleId)
    .where("readingAt", ">", at)
    .where("readingAt", ">=", (is) => is("receivedAt", "-", AS_OF_NOW_MS))
    .where("odometerKm", "<", km)
    .orderBy("readingAt")
    .limit(1)
    .executeTakeFirst();

/** Refuses a reading below the one just before it, and gives the time at which it counts. */
export async function placeReading(
  db: Db,
  task: TaskRow,
  history: readonly StatusEventRow[],
  row: StatusEventRow,
): Promise<number> {
  const { odometerKm: km, vehicleId } = row;
  if (km === null) return row.readingAt;
  const stepBefore = history
    .filter((event) => event.vehicleId === vehicleId)
    .flatMap(({ odometerKm, readingAt }) => (odometerKm === null ? [] : { km: odometerKm, at: readingAt }))
    .at(-1);
  const inStepOrder = (at: number): number =>
    readingTime({ km, at }, stepBefore, changesColumn.read(task.changes));
  const kmBefore = async (at: number): Promise<number> =>
    (await lastReading(db, { ...task, vehicleId }, at)).km ?? 0;

  const at = inStepOrder(row.readingAt);
  const lastKm = await kmBefore(at);
  const problem = odometerProblem(km, lastKm);
  if (problem === null) return at;
  const undoneAt = await undoneReadingAt(db, row);
  if (undoneAt !== undefined && km >= (await kmBefore(inStepOrder(undoneAt)))) return inStepOrder(undoneAt);
  const overruling = await findOverruling(db, vehicleId, { km: lastKm, at });
  if (overruling) return km < overruling.km ? at : overruling.at;
  throw refuse.invalid("odometerKm", problem);
}
