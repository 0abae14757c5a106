// The dispatcher creates, edits, reassigns and cancels.
import { isDeepStrictEqual } from "node:util";
import { type Cancellation, type TaskInput, lineLengthM } from "@haulpost/core";
import { lockUser } from "../accounts/users";
import type { UserRow } from "../db/schema/accounts";
import {
  type StoredEdit,
  changesColumn,
  idsColumn,
  pointsColumn,
  routeColumn,
  snapshotColumn,
} from "../db/schema/task-json";
import type { TaskPlan, TaskRow } from "../db/schema/tasks";
import type { Tx } from "../db/write";
import { noteTaskChange } from "../feed/driver-changes";
import { refuse } from "../http/refusal";
import { editsBetween, withChange } from "./changes";
import { noteDroppedSteps } from "./dropped-steps";
import { readHistory } from "./history";
import { planPoints, requireHistoryKept } from "./route-plan";
import { findSnapshot, lockTask, pointsOfRow, requireTask, reviseTask, tellDriver } from "./task-rows";
import { onVehicle, requireVehicle } from "./task-vehicle";
import { showPlan, takeSnapshot } from "./views";

type Plan = TaskPlan & Pick<TaskRow, "followsDriver">;

const NO_CHANGES = changesColumn.write([]);

function requireDriver(driver: UserRow | undefined, stored: TaskRow | undefined): UserRow {
  if (!driver) throw refuse.invalid("driverId", "No driver has this id.");
  if (driver.approval !== "approved" && driver.id !== stored?.driverId)
    throw refuse.invalid(
      "driverId",
      `This driver is ${driver.approval}. Only an approved one can be given a task.`,
    );
  return driver;
}

function planTask(id: string, input: TaskInput, driver: UserRow, stored: TaskRow | undefined): Plan {
  const points = planPoints(id, input.points, stored ? pointsOfRow(stored) : []);
  const kept =
    stored?.driverId === driver.id ? stored : { vehicleId: driver.vehicleId, followsDriver: 1 as const };
  return {
    number: input.number,
    driverId: driver.id,
    vehicleId: input.vehicleId ?? kept.vehicleId,
    followsDriver: input.vehicleId ? 0 : kept.followsDriver,
    cargoDescription: input.cargoDescription,
    plannedMassKg: input.plannedMassKg,
    windowStart: Date.parse(input.windowStart),
    windowEnd: Date.parse(input.windowEnd),
    distanceKm: Math.round(lineLengthM(input.route ?? points) / 100) / 10,
    points: pointsColumn.write(points),
    route: routeColumn.write(input.route ?? null),
  };
}

function requireOpen({ endedAt, cancelledAt }: TaskRow): void {
  if (endedAt === null) return;
  const ending = cancelledAt === null ? "completed" : "cancelled";
  throw refuse.rule("task_ended", undefined, `This task is ${ending}, so it cannot change.`);
}

const hasNewNote = ({ endedAt, changes }: TaskRow, { driverNote }: TaskInput): boolean =>
  endedAt === null &&
  !!driverNote &&
  !changesColumn.read(changes).some((change) => change.driverNote === driverNote);

async function createTask(
  tx: Tx,
  id: string,
  plan: Plan,
  { driverNote }: TaskInput,
  now: number,
): Promise<TaskRow> {
  const task = await tx.db
    .insertInto("tasks")
    .values({
      ...plan,
      id,
      status: "assigned",
      version: 1,
      seenVersion: 0,
      pastVehicleIds: idsColumn.write([]),
      changes: withChange({ version: 0, seenVersion: 0, changes: NO_CHANGES }, [], driverNote, now),
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  noteTaskChange(tx, task);
  tellDriver(tx, task, "assigned");
  return task;
}

/** The old driver keeps the task as it is now, and so sees nothing of the next driver's work. */
async function takeFromDriver(tx: Tx, task: TaskRow, now: number): Promise<void> {
  const changes = withChange(task, [{ kind: "reassigned" }], null, now);
  const snapshot = await takeSnapshot(tx.db, { ...task, changes, version: task.version + 1, updatedAt: now });
  await tx.db
    .insertInto("reassignments")
    .values({
      taskId: task.id,
      driverId: task.driverId,
      at: now,
      task: snapshotColumn.write({ ...snapshot, withdrawn: "reassigned" }),
    })
    .execute();
  noteTaskChange(tx, task);
  tellDriver(tx, task, "reassigned");
}

/** Gives what the next driver must be told. One who had the task before hears what has changed since. */
async function giveToDriver({ db }: Tx, task: TaskRow, plan: Plan): Promise<StoredEdit[]> {
  const key = { taskId: task.id, driverId: plan.driverId };
  const asTheyLeftIt = await findSnapshot(db, key.taskId, key.driverId);
  if (!asTheyLeftIt) return task.status === "assigned" ? [] : [{ kind: "handover" }];
  await db
    .deleteFrom("reassignments")
    .where((is) => is.and(key))
    .execute();
  return [{ kind: "given_back" }, ...editsBetween(asTheyLeftIt, showPlan(plan))];
}

export async function saveTask(tx: Tx, id: string, input: TaskInput, now: number): Promise<TaskRow> {
  // The driver first, as when they are given another vehicle, so that the task cannot miss that change.
  const driver = await lockUser(tx, input.driverId);
  const stored = await lockTask(tx, id);
  const plan = planTask(id, input, requireDriver(driver, stored), stored);
  if (input.vehicleId) await requireVehicle(tx.db, input.vehicleId);
  if (!stored) return createTask(tx, id, plan, input, now);

  const [before, after] = [showPlan(stored), showPlan(plan)];
  if (isDeepStrictEqual(before, after) && !hasNewNote(stored, input)) {
    // Naming the vehicle that it already has shows the driver nothing new.
    if (plan.followsDriver !== stored.followsDriver)
      await tx.db.updateTable("tasks").set({ followsDriver: 0 }).where("id", "=", id).execute();
    return stored;
  }
  requireOpen(stored);
  requireHistoryKept(before.points, after.points, await readHistory(tx.db, stored));

  const revision: Partial<TaskRow> = { ...plan, ...onVehicle(stored, plan.vehicleId) };
  const isReassigned = plan.driverId !== stored.driverId;
  if (isReassigned) {
    await takeFromDriver(tx, stored, now);
    const edits = await giveToDriver(tx, stored, plan);
    revision.changes = withChange({ ...stored, changes: NO_CHANGES }, edits, input.driverNote, now);
    revision.seenVersion = 0;
  } else revision.changes = withChange(stored, editsBetween(before, after), input.driverNote, now);

  const task = await reviseTask(tx, stored, revision, now);
  await noteDroppedSteps(tx.db, stored, task);
  tellDriver(tx, task, isReassigned ? "assigned" : "updated");
  return task;
}

export async function cancelTask(
  tx: Tx,
  id: string,
  { reason, driverNote }: Cancellation,
  now: number,
): Promise<TaskRow> {
  const stored = requireTask(await lockTask(tx, id));
  if (stored.cancelledAt !== null) return stored;
  requireOpen(stored);
  const changes = withChange(stored, [{ kind: "cancelled" }], driverNote, now);
  const task = await reviseTask(
    tx,
    stored,
    { cancelledAt: now, endedAt: now, cancelReason: reason || null, changes },
    now,
  );
  tellDriver(tx, task, "cancelled");
  return task;
}
