// Tasks as drivers and the dispatch system read them.
import type { Correction, DispatchTask, Task } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import { refuse } from "../http/refusal";
import { readHistories, toStatusEvent } from "./history";
import { lastReading } from "./odometer";
import { findTaskRow, pointsOfRow } from "./task-rows";

const ENDED_TASKS_SHOWN_MS = 7 * 24 * 3_600_000;

async function toTasks(db: Db, rows: readonly TaskRow[]): Promise<Task[]> {
  const histories = await readHistories(db, rows);
  const tasks: Task[] = [];
  for (const row of rows) {
    const reading = await lastReading(db, row);
    tasks.push({
      id: row.id,
      number: row.number,
      driverId: row.driverId,
      vehicleId: row.vehicleId,
      cargoDescription: row.cargoDescription,
      plannedMassKg: row.plannedMassKg,
      windowStart: toIso(row.windowStart),
      windowEnd: toIso(row.windowEnd),
      status: row.status,
      updatedAt: toIso(row.updatedAt),
      version: row.version,
      withdrawn: row.cancelledAt === null ? null : "cancelled",
      lastOdometerKm: reading.km,
      lastOdometerAt: reading.at === null ? null : toIso(reading.at),
      route: JSON.parse(row.route) as Task["route"],
      distanceKm: row.distanceKm,
      points: pointsOfRow(row),
      events: histories.get(row.id)?.map(toStatusEvent) ?? [],
    });
  }
  return tasks;
}

export async function toTask(db: Db, row: TaskRow): Promise<Task> {
  const [task] = await toTasks(db, [row]);
  return task as Task;
}

export async function toDispatchTask(db: Db, row: TaskRow): Promise<DispatchTask> {
  const corrections = await db
    .selectFrom("corrections")
    .select("record")
    .where("taskId", "=", row.id)
    .orderBy("taskVersion")
    .execute();
  return {
    ...(await toTask(db, row)),
    cancelReason: row.cancelReason,
    corrections: corrections.map(({ record }) => JSON.parse(record) as Correction),
  };
}

/** Open tasks and those lately ended or handed to someone else, the soonest to start first. */
export async function listDriverTasks(db: Db, driverId: string, now: number): Promise<Task[]> {
  const since = now - ENDED_TASKS_SHOWN_MS;
  const theirs = db.selectFrom("tasks").selectAll().where("driverId", "=", driverId);
  const rows = await theirs
    .where("endedAt", "is", null)
    .unionAll(theirs.where("endedAt", ">=", since))
    .execute();
  const reassigned = await db
    .selectFrom("handovers")
    .select("task")
    .where("driverId", "=", driverId)
    .where("at", ">=", since)
    .execute();
  const tasks = [...(await toTasks(db, rows)), ...reassigned.map(({ task }) => JSON.parse(task) as Task)];
  // A task reassigned between the two reads is in both.
  const distinct = [...new Map(tasks.map((task) => [task.id, task])).values()];
  return distinct.sort((a, b) => a.windowStart.localeCompare(b.windowStart) || a.id.localeCompare(b.id));
}

/** One page of all tasks, newest first. */
export async function listTasks(
  db: Db,
  { before, limit }: { before?: string; limit: number },
): Promise<Task[]> {
  let page = db
    .selectFrom("tasks")
    .selectAll()
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(limit);
  if (before !== undefined) {
    const last = await findTaskRow(db, before);
    if (!last) throw refuse.invalid("before", "No task has this id.");
    page = page.where((is) => is(is.refTuple("createdAt", "id"), "<", is.tuple(last.createdAt, last.id)));
  }
  return toTasks(db, await page.execute());
}
