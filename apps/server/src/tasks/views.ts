// Tasks as drivers and the dispatch system read them.
import { type DispatchTask, LIMITS, type Task, type TaskListQuery } from "@haulpost/core";
import { toIso } from "../db/columns";
import {
  type StoredEdit,
  type TaskSnapshot,
  changesColumn,
  correctionColumn,
  pointsColumn,
  routeColumn,
  snapshotColumn,
} from "../db/schema/task-json";
import type { TaskPlan, TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import { refuse } from "../http/refusal";
import { readHistories, toStatusEvent } from "./history";
import { lastReading, showReading } from "./odometer";
import { findTaskRow } from "./task-rows";

export type ShownPlan = Pick<TaskSnapshot, keyof TaskPlan>;

export const showPlan = (plan: TaskPlan): ShownPlan => ({
  number: plan.number,
  driverId: plan.driverId,
  vehicleId: plan.vehicleId,
  cargoDescription: plan.cargoDescription,
  plannedMassKg: plan.plannedMassKg,
  windowStart: toIso(plan.windowStart),
  windowEnd: toIso(plan.windowEnd),
  distanceKm: plan.distanceKm,
  points: pointsColumn.read(plan.points),
  route: routeColumn.read(plan.route),
});

async function takeSnapshots(db: Db, rows: readonly TaskRow[]): Promise<TaskSnapshot[]> {
  const histories = await readHistories(db, rows);
  const snapshots: TaskSnapshot[] = [];
  for (const row of rows)
    snapshots.push({
      id: row.id,
      ...showPlan(row),
      ...showReading(await lastReading(db, row)),
      status: row.status,
      updatedAt: toIso(row.updatedAt),
      version: row.version,
      seenVersion: row.seenVersion,
      withdrawn: row.cancelledAt === null ? null : "cancelled",
      events: histories.get(row.id)?.map(toStatusEvent) ?? [],
      changes: changesColumn.read(row.changes),
    });
  return snapshots;
}

export const takeSnapshot = async (db: Db, row: TaskRow): Promise<TaskSnapshot> =>
  (await takeSnapshots(db, [row]))[0] as TaskSnapshot;

/** The one place where a stored task becomes the wire's, whether it is the live one or a kept snapshot. */
async function showSnapshots(db: Db, snapshots: readonly TaskSnapshot[]): Promise<Task[]> {
  const idsIn = (edit: StoredEdit): unknown[] => (edit.kind === "vehicle" ? [edit.was, edit.now] : []);
  const vehicleIds = snapshots
    .flatMap(({ vehicleId, changes }) => [vehicleId, ...changes.flatMap(({ edits }) => edits.flatMap(idsIn))])
    .filter((id) => typeof id === "string");
  const vehicles =
    vehicleIds.length === 0
      ? []
      : await db
          .selectFrom("vehicles")
          .select(["id", "plate"])
          .where("id", "in", [...new Set(vehicleIds)])
          .execute();
  const plates = new Map<unknown, string>(vehicles.map(({ id, plate }) => [id, plate]));
  const plateOf = (id: unknown): string | null => plates.get(id) ?? null;
  const withPlates = (edit: StoredEdit): StoredEdit =>
    edit.kind === "vehicle" ? { ...edit, was: plateOf(edit.was), now: plateOf(edit.now) } : edit;
  return snapshots.map((task) => ({
    ...task,
    vehiclePlate: plateOf(task.vehicleId),
    changes: task.changes.map((change) => ({ ...change, edits: change.edits.map(withPlates) })),
  }));
}

export const toTasks = async (db: Db, rows: readonly TaskRow[]): Promise<Task[]> =>
  showSnapshots(db, await takeSnapshots(db, rows));

export async function toDispatchTask(db: Db, row: TaskRow): Promise<DispatchTask> {
  const corrections = await db
    .selectFrom("corrections")
    .select("record")
    .where("taskId", "=", row.id)
    .orderBy("taskVersion")
    .execute();
  const [task] = await toTasks(db, [row]);
  return {
    ...(task as Task),
    cancelReason: row.cancelReason,
    corrections: corrections.map(({ record }) => correctionColumn.read(record)),
  };
}

/** The tasks that went from this driver to another, as they were then. */
export async function listReassignedTasks(
  db: Db,
  driverId: string,
  { since = 0, ids }: { since?: number; ids?: readonly string[] },
): Promise<Task[]> {
  if (ids?.length === 0) return [];
  const theirs = db
    .selectFrom("reassignments")
    .select("task")
    .where("driverId", "=", driverId)
    .where("at", ">=", since);
  const rows = await (ids ? theirs.where("taskId", "in", ids) : theirs).execute();
  return showSnapshots(
    db,
    rows.map(({ task }) => snapshotColumn.read(task)),
  );
}

/** A task as this driver may see it. */
export async function findDriverTask(db: Db, driverId: string, id: string): Promise<Task | undefined> {
  const row = await findTaskRow(db, id);
  const [task] = await (row?.driverId === driverId
    ? toTasks(db, [row])
    : listReassignedTasks(db, driverId, { ids: [id] }));
  return task;
}

/** Open tasks and those lately ended or given to someone else, the soonest to start first. */
export async function listDriverTasks(db: Db, driverId: string, now: number): Promise<Task[]> {
  const since = now - LIMITS.endedTaskShownMs;
  const theirs = db.selectFrom("tasks").selectAll().where("driverId", "=", driverId);
  const rows = await theirs
    .where("endedAt", "is", null)
    .unionAll(theirs.where("endedAt", ">=", since))
    .execute();
  const tasks = [...(await toTasks(db, rows)), ...(await listReassignedTasks(db, driverId, { since }))];
  // A task reassigned between the two reads is in both.
  const distinct = [...new Map(tasks.map((task) => [task.id, task])).values()];
  return distinct.sort((a, b) => a.windowStart.localeCompare(b.windowStart) || a.id.localeCompare(b.id));
}

/** One page of tasks, newest first. */
export async function listTasks(
  db: Db,
  { before, limit, open, number, driverId }: TaskListQuery,
): Promise<Task[]> {
  const newestFirst = db.selectFrom("tasks").orderBy("createdAt", "desc").orderBy("id", "desc");
  // Ids first, since a filter can leave the whole fleet's tasks to sort.
  let page = newestFirst.select("id").limit(limit);
  if (number !== undefined) page = page.where("number", "=", number);
  if (driverId !== undefined) page = page.where("driverId", "=", driverId);
  if (open !== undefined) page = page.where("endedAt", open ? "is" : "is not", null);
  if (before !== undefined) {
    const last = await findTaskRow(db, before);
    if (!last) throw refuse.invalid("before", "No task has this id.");
    page = page.where((is) => is(is.refTuple("createdAt", "id"), "<", is.tuple(last.createdAt, last.id)));
  }
  return toTasks(db, await newestFirst.selectAll().where("id", "in", page).execute());
}
