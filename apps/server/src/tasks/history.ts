// A task's history: its reports that stand, in the order they were accepted.
import { type StatusEvent, statusReached } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { StatusEventRow } from "../db/schema/reports";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import { stepsOfRow } from "./task-rows";

export const toStatusEvent = (row: StatusEventRow): StatusEvent => ({
  id: row.id,
  taskId: row.taskId,
  driverId: row.driverId,
  pointId: row.pointId,
  status: row.status,
  at: toIso(row.at),
  lat: row.lat,
  lng: row.lng,
  odometerKm: row.odometerKm,
  fuelLevelPct: row.fuelLevelPct,
  weightKg: row.weightKg,
  waybillNo: row.waybillNo,
  photoIds: JSON.parse(row.photoIds) as string[],
  corrected: row.correctedAt !== null,
});

/** By task id. A report newer than the task row given is left out, so that the two agree. */
export async function readHistories(
  db: Db,
  tasks: readonly TaskRow[],
): Promise<Map<string, StatusEventRow[]>> {
  if (tasks.length === 0) return new Map();
  const events = await db
    .selectFrom("statusEvents")
    .selectAll()
    .where(
      "taskId",
      "in",
      tasks.map(({ id }) => id),
    )
    .where("undoneAt", "is", null)
    .orderBy("taskId")
    .orderBy("taskVersion")
    .execute();
  const versions = new Map(tasks.map(({ id, version }) => [id, version]));
  const histories = new Map(tasks.map(({ id }) => [id, [] as StatusEventRow[]]));
  for (const event of events) {
    if (event.taskVersion <= (versions.get(event.taskId) ?? 0)) histories.get(event.taskId)?.push(event);
  }
  return histories;
}

export const readHistory = async (db: Db, task: TaskRow): Promise<StatusEventRow[]> =>
  (await readHistories(db, [task])).get(task.id) ?? [];

/** What a task's row says once this is its history. */
export function progressOf(task: TaskRow, history: readonly StatusEventRow[], now: number): Partial<TaskRow> {
  const completion = history.find(({ status }) => status === "completed");
  return {
    status: statusReached(stepsOfRow(task), history),
    completedAt: completion?.at ?? null,
    endedAt: task.cancelledAt ?? (completion ? (task.endedAt ?? now) : null),
  };
}
