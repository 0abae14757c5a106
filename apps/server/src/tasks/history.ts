// A task's history: its reports that are not undone, in the order they were accepted.
import { heldFiguresOf, statusReached } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { StatusEventRow } from "../db/schema/reports";
import { type StoredEvent, idsColumn, stopColumn } from "../db/schema/task-json";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import { stepsOfRow } from "./task-rows";

export const toStatusEvent = (row: StatusEventRow): StoredEvent => ({
  id: row.id,
  taskId: row.taskId,
  driverId: row.driverId,
  vehicleId: row.vehicleId,
  pointId: row.pointId,
  stop: stopColumn.read(row.stop),
  status: row.status,
  at: toIso(row.at),
  timeInDoubt: row.timeInDoubt === 1,
  lat: row.lat,
  lng: row.lng,
  ...heldFiguresOf(row),
  photoIds: idsColumn.read(row.photoIds),
  comment: row.comment,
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
    completedAt: completion
      ? Math.max(completion.at, completion.timeInDoubt ? completion.receivedAt : 0)
      : null,
    endedAt: task.cancelledAt ?? (completion ? (task.endedAt ?? now) : null),
  };
}
