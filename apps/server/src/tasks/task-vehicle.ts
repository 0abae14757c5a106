// Which vehicle a task is on, and what a change of vehicle does to open tasks.
import { idsColumn } from "../db/schema/task-json";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { noteVehicleChange } from "../feed/driver-changes";
import { refuse } from "../http/refusal";
import { valueEdits, withChange } from "./changes";
import { lockTask, requireTask, reviseTask, tellDriver } from "./task-rows";

export async function requireVehicle(db: Db, id: string): Promise<void> {
  const vehicle = await db.selectFrom("vehicles").select("id").where("id", "=", id).executeTakeFirst();
  if (!vehicle) throw refuse.invalid("vehicleId", "No vehicle has this id.");
}

export const hasHadVehicle = (task: TaskRow, vehicleId: string): boolean =>
  task.vehicleId === vehicleId || idsColumn.read(task.pastVehicleIds).includes(vehicleId);

/** A report made on the old vehicle may still be on a phone, so the task remembers it. */
export function onVehicle(
  task: TaskRow,
  vehicleId: string | null,
): Pick<TaskRow, "vehicleId" | "pastVehicleIds"> {
  const past = new Set(idsColumn.read(task.pastVehicleIds));
  if (task.vehicleId !== null && task.vehicleId !== vehicleId) past.add(task.vehicleId);
  return { vehicleId, pastVehicleIds: idsColumn.write([...past]) };
}

/** Moves the open tasks that follow a locked driver to that driver's new vehicle. */
export async function followDriver(
  tx: Tx,
  driverId: string,
  vehicleId: string | null,
  now: number,
): Promise<void> {
  const open = await tx.db
    .selectFrom("tasks")
    .select("id")
    .where((is) => is.and({ driverId, endedAt: null, followsDriver: 1 }))
    .orderBy("id")
    .execute();
  for (const { id } of open) {
    const task = requireTask(await lockTask(tx, id));
    // It may have ended or gone to someone else before the lock was had.
    if (task.driverId !== driverId || task.endedAt !== null || task.vehicleId === vehicleId) continue;
    const changes = withChange(task, valueEdits("vehicle", task.vehicleId, vehicleId), null, now);
    tellDriver(tx, await reviseTask(tx, task, { ...onVehicle(task, vehicleId), changes }, now), "updated");
  }
}

/** The old reading may be blocking a form that a driver has open, so phones learn of the new one at once. */
export async function announceReading(tx: Tx, vehicleId: string, exceptTaskId = ""): Promise<void> {
  noteVehicleChange(tx, vehicleId);
  const tasks = await tx.db
    .selectFrom("tasks")
    .select(["id", "driverId", "number"])
    .where((is) => is.and({ vehicleId, endedAt: null }))
    .where("id", "!=", exceptTaskId)
    .execute();
  for (const task of tasks) tellDriver(tx, task, "odometer");
}
