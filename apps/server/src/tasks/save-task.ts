// The dispatcher creates, edits, reassigns and cancels.
import { type Task, type TaskInput, type TaskPoint, lineLengthM } from "@haulpost/core";
import { findUserRow } from "../accounts/users";
import { toIso } from "../db/columns";
import type { TaskPlan, TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { requireVehicle } from "../fleet/vehicles";
import { refuse } from "../http/refusal";
import { noteDroppedSteps } from "./dropped-steps";
import { readHistory } from "./history";
import { planPoints, requireHistoryKept } from "./route-plan";
import { lockTask, pointsOfRow, requireTask, reviseTask, tellDriver } from "./task-rows";
import { toTask } from "./views";

async function planTask(db: Db, input: TaskInput, points: TaskPoint[], stored?: TaskRow): Promise<TaskPlan> {
  const driver = await findUserRow(db, "id", input.driverId);
  if (!driver) throw refuse.invalid("driverId", "No driver has this id.");
  if (driver.approval !== "approved" && driver.id !== stored?.driverId)
    throw refuse.invalid(
      "driverId",
      `This driver is ${driver.approval}. Only an approved one can be given a task.`,
    );
  if (input.vehicleId) await requireVehicle(db, input.vehicleId);
  return {
    number: input.number,
    driverId: driver.id,
    vehicleId: input.vehicleId ?? driver.vehicleId,
    cargoDescription: input.cargoDescription,
    plannedMassKg: input.plannedMassKg,
    windowStart: Date.parse(input.windowStart),
    windowEnd: Date.parse(input.windowEnd),
    distanceKm: Math.round(lineLengthM(input.route ?? points) / 100) / 10,
    points: JSON.stringify(points),
    route: JSON.stringify(input.route ?? null),
  };
}

function requireOpen({ endedAt, cancelledAt }: TaskRow): void {
  if (endedAt === null) return;
  const ending = cancelledAt === null ? "completed" : "cancelled";
  throw refuse.rule("task_ended", undefined, `This task is ${ending}, so it cannot change.`);
}

async function createTask(tx: Tx, id: string, plan: TaskPlan, now: number): Promise<TaskRow> {
  const task = await tx.db
    .insertInto("tasks")
    .values({ ...plan, id, status: "assigned", version: 1, createdAt: now, updatedAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  tellDriver(tx, task, "assigned");
  return task;
}

/** The old driver keeps the task as it is now, and so sees nothing of the next driver's work. */
async function recordReassignment(tx: Tx, task: TaskRow, nextDriverId: string, now: number): Promise<void> {
  const lastSeen: Task = {
    ...(await toTask(tx.db, task)),
    withdrawn: "reassigned",
    version: task.version + 1,
    updatedAt: toIso(now),
  };
  await tx.db
    .deleteFrom("handovers")
    .where("taskId", "=", task.id)
    .where("driverId", "=", nextDriverId)
    .execute();
  await tx.db
    .insertInto("handovers")
    .values({ taskId: task.id, driverId: task.driverId, at: now, task: JSON.stringify(lastSeen) })
    .execute();
  tellDriver(tx, task, "reassigned");
}

export async function saveTask(tx: Tx, id: string, input: TaskInput, now: number): Promise<TaskRow> {
  const stored = await lockTask(tx, id);
  const storedPoints = stored ? pointsOfRow(stored) : [];
  const points = planPoints(id, input.points, storedPoints);
  const plan = await planTask(tx.db, input, points, stored);
  if (!stored) return createTask(tx, id, plan, now);

  const isUnchanged = (Object.keys(plan) as (keyof TaskPlan)[]).every((key) => plan[key] === stored[key]);
  if (isUnchanged) return stored;
  requireOpen(stored);
  requireHistoryKept(storedPoints, points, await readHistory(tx.db, stored));

  const isReassigned = plan.driverId !== stored.driverId;
  if (isReassigned) await recordReassignment(tx, stored, plan.driverId, now);
  const task = await reviseTask(tx, stored, plan, now);
  await noteDroppedSteps(tx.db, stored, task);
  tellDriver(tx, task, isReassigned ? "assigned" : "updated");
  return task;
}

export async function cancelTask(tx: Tx, id: string, reason: string | null, now: number): Promise<TaskRow> {
  const stored = requireTask(await lockTask(tx, id));
  if (stored.cancelledAt !== null) return stored;
  requireOpen(stored);
  const task = await reviseTask(tx, stored, { cancelledAt: now, endedAt: now, cancelReason: reason }, now);
  tellDriver(tx, task, "cancelled");
  return task;
}
