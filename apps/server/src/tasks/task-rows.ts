import { type Step, type Task, stepsOf, text } from "@haulpost/core";
import { type StoredPoint, type TaskSnapshot, pointsColumn, snapshotColumn } from "../db/schema/task-json";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import type { TaskNews } from "../events/event-bus";
import { noteTaskChange } from "../feed/driver-changes";
import { refuse } from "../http/refusal";

export const pointsOfRow = (task: TaskRow): StoredPoint[] => pointsColumn.read(task.points);

export const stepsOfRow = (task: TaskRow): Step[] => stepsOf(pointsOfRow(task));

export const findTaskRow = (db: Db, id: string): Promise<TaskRow | undefined> =>
  db.selectFrom("tasks").selectAll().where("id", "=", id).executeTakeFirst();

export function requireTask<Row>(task: Row | undefined): Row {
  if (task === undefined) throw refuse.notFound(text.refusals.taskNotFound);
  return task;
}

/** Every write to a task or its history starts here, so they happen one at a time on all nodes. */
export async function lockTask(tx: Tx, id: string): Promise<TaskRow | undefined> {
  await tx.lock(`task ${id}`);
  return findTaskRow(tx.db, id);
}

/** Writes the next version of a locked task. */
export async function reviseTask(
  tx: Tx,
  task: TaskRow,
  changes: Partial<TaskRow>,
  now: number,
): Promise<TaskRow> {
  const revision = { ...changes, version: task.version + 1, updatedAt: now };
  await tx.db.updateTable("tasks").set(revision).where("id", "=", task.id).execute();
  const revised = { ...task, ...revision };
  noteTaskChange(tx, revised);
  return revised;
}

export function tellDriver(
  tx: Tx,
  { id, driverId, number }: Pick<TaskRow, "id" | "driverId" | "number">,
  kind: TaskNews,
): void {
  tx.publish("task-changed", { driverId, taskId: id, taskNumber: number, kind });
}

export interface Withdrawal {
  reason: NonNullable<Task["withdrawn"]>;
  at: number;
}

/** How a task was taken from a driver, or null while it is theirs. One that never was theirs is not found. */
export async function withdrawalFrom(
  db: Db,
  task: Pick<TaskRow, "id" | "driverId" | "cancelledAt">,
  driverId: string,
): Promise<Withdrawal | null> {
  if (task.driverId === driverId)
    return task.cancelledAt === null ? null : { reason: "cancelled", at: task.cancelledAt };
  const reassignment = await db
    .selectFrom("reassignments")
    .select("at")
    .where("taskId", "=", task.id)
    .where("driverId", "=", driverId)
    .executeTakeFirst();
  return { reason: "reassigned", at: requireTask(reassignment).at };
}

/** The task as it was when it went from this driver to another. */
export async function findSnapshot(
  db: Db,
  taskId: string,
  driverId: string,
): Promise<TaskSnapshot | undefined> {
  const row = await db
    .selectFrom("reassignments")
    .select("task")
    .where((is) => is.and({ taskId, driverId }))
    .executeTakeFirst();
  return row && snapshotColumn.read(row.task);
}

/** One that never was this driver's is not found. */
export async function asLastHeldBy(
  db: Db,
  task: TaskRow,
  driverId: string,
): Promise<Pick<TaskSnapshot, "vehicleId" | "points" | "withdrawn">> {
  if (task.driverId !== driverId) return requireTask(await findSnapshot(db, task.id, driverId));
  return {
    vehicleId: task.vehicleId,
    points: pointsOfRow(task),
    withdrawn: task.cancelledAt === null ? null : "cancelled",
  };
}
