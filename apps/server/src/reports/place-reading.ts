// Where a report's odometer reading falls among those of its vehicle.
import { RECORDED_READING_GRACE_MS, odometerProblem, readingTime } from "@haulpost/core";
import type { StatusEventRow } from "../db/schema/reports";
import { changesColumn } from "../db/schema/task-json";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import { refuse } from "../http/refusal";
import { lastReading, lastRecorded } from "../tasks/odometer";

/** When else it may have been taken: just after the dispatcher's reading, or with the undone report it repeats. */
async function otherTimes(db: Db, row: StatusEventRow, at: number): Promise<number[]> {
  const { taskId, status, pointId, vehicleId } = row;
  const recorded =
    vehicleId === null ? undefined : await lastRecorded(db, vehicleId, at + RECORDED_READING_GRACE_MS);
  const undone = await db
    .selectFrom("statusEvents")
    .select("readingAt")
    .where((is) => is.and({ taskId, status, pointId, vehicleId }))
    .orderBy("taskVersion", "desc")
    .limit(1)
    .execute();
  return [
    ...(recorded && recorded.at > at ? [recorded.at] : []),
    ...undone.map(({ readingAt }) => readingAt),
  ];
}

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
  const problemAt = async (at: number): Promise<string | null> =>
    odometerProblem(km, (await lastReading(db, { ...task, vehicleId }, at)).km);

  const at = inStepOrder(row.readingAt);
  const problem = await problemAt(at);
  if (problem === null) return at;
  for (const other of (await otherTimes(db, row, at)).map(inStepOrder))
    if ((await problemAt(other)) === null) return other;
  throw refuse.invalid("odometerKm", problem);
}
