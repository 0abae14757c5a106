// What the dispatcher does to a task. A change that the server refuses, as to an ended task, is no change.
import type { DispatchTask, PointKind } from "@haulpost/core";
import { type Answer, succeeded } from "../../../../apps/server/__tests__/support";
import { type LedgerTask, stepNames } from "./ledger";
import type { World } from "./world";

type Change = (world: World, task: DispatchTask, entry: LedgerTask) => Promise<unknown>;
type Stop = ReturnType<World["newStop"]> & { id?: string };

const RAISED_ODOMETER_KM = 170_000;
const KINDS: PointKind[] = ["load", "unload", "return"];

const isDone = async (call: Promise<Answer>) => (await call).status === 200;

/** Names no truck, so that a task that follows its driver's goes on doing so. */
const edit = ({ dispatch }: World, task: DispatchTask, changes: object) =>
  isDone(dispatch.put(`/dispatch/tasks/${task.id}`, { ...task, vehicleId: undefined, ...changes }));

const correct = ({ dispatch }: World, { id }: DispatchTask, eventId: string, change: object) =>
  isDone(dispatch.post(`/dispatch/tasks/${id}/corrections`, { eventId, reason: "Checked", ...change }));

const assign: Change = (world) => world.assignTask(world.dice.pick(world.drivers)!);

const cancel: Change = async ({ dispatch, now }, { id, driverId }, { withdrawals }) => {
  if (await isDone(dispatch.post(`/dispatch/tasks/${id}/cancel`, {})))
    withdrawals.push({ driverId, reason: "cancelled", from: now, until: Infinity });
};

const reassign: Change = async (world, task, { withdrawals }) => {
  const driverId = world.drivers.find(({ id }) => id !== task.driverId)!.id;
  if (!(await edit(world, task, { driverId }))) return;
  for (const earlier of withdrawals) earlier.until = Math.min(earlier.until, world.now);
  withdrawals.push({ driverId: task.driverId, reason: "reassigned", from: world.now, until: Infinity });
};

const undo: Change = async (world, task, entry) => {
  const event = task.events.at(-1);
  if (!event || !(await correct(world, task, event.id, { undo: true }))) return;
  entry.isRewritten = true;
  world.ledger.undoneInVersion.set(event.id, task.version + 1);
};

const raiseReading: Change = async (world, task) => {
  const { readings } = world.ledger;
  const event = task.events.findLast(({ odometerKm }) => odometerKm);
  if (!event || !(await correct(world, task, event.id, { odometerKm: RAISED_ODOMETER_KM }))) return;
  const tap = Object.assign(world.ledger.tapOf(event)!, { correction: { odometerKm: RAISED_ODOMETER_KM } });
  const reading = readings.find(({ report }) => report === tap)!;
  readings.push({ ...reading, km: RAISED_ODOMETER_KM, report: null });
};

/** Half of the dispatch systems send no ids with their stops. */
const changeStops =
  (rearrange: (world: World, stops: Stop[], index: number) => Stop[]): Change =>
  async (world, task, entry) => {
    const sendsIds = world.dice.chance(0.5);
    const points = rearrange(world, task.points, world.dice.between(0, task.points.length - 1))
      .toSorted((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind))
      .map((stop, index) => ({ ...stop, id: sendsIds ? stop.id : undefined, seq: index + 1 }));
    if (!(await edit(world, task, { points }))) return;
    entry.isRewritten = true;
    const kept = stepNames(await world.dispatch.task(task.id));
    for (const name of stepNames(task)) if (!kept.includes(name)) entry.droppedSteps.add(name);
    // Completed must not close a return point that its driver never saw.
    const isNew = ({ address }: Stop) => task.points.every((old) => old.address !== address);
    if (points.some((stop) => stop.kind === "return" && isNew(stop))) entry.droppedSteps.add("completed");
  };

const addStop = changeStops((world, stops, index) =>
  stops.toSpliced(index, 0, world.newStop(world.dice.pick(KINDS)!)),
);
const removeStop = changeStops((_, stops, index) => stops.toSpliced(index, 1));
const swapStops = changeStops((_, stops) => stops.toReversed());
const moveStop = changeStops((world, stops, index) =>
  stops.with(index, { ...world.newStop(stops[index]!.kind), id: stops[index]!.id }),
);

const swapTaskTruck: Change = async (world, task) => edit(world, task, { vehicleId: await world.addTruck() });

const swapDriverTruck: Change = async (world, { driverId }) => {
  const driver = world.drivers.find(({ id }) => id === driverId);
  const vehicleId = await world.addTruck();
  await succeeded(world.dispatch.put(`/dispatch/drivers/${driverId}`, { ...driver, vehicleId }));
};

const rejectDriver: Change = async ({ dispatch, ledger }, { driverId }) => {
  ledger.rejectedIds.add(driverId);
  await dispatch.setApproval(driverId, "rejected", "The licence has run out");
};

export async function approveDrivers(world: World) {
  for (const id of world.ledger.rejectedIds) {
    world.log.push("  the driver is approved again");
    await world.dispatch.setApproval(id, "approved");
    await world.settle();
  }
  world.ledger.rejectedIds.clear();
}

const CHANGES: Record<string, [weight: number, change: Change]> = {
  assign: [2, assign],
  cancel: [2, cancel],
  reassign: [4, reassign],
  undo: [5, undo],
  raiseReading: [3, raiseReading],
  addStop: [3, addStop],
  removeStop: [2, removeStop],
  swapStops: [2, swapStops],
  moveStop: [2, moveStop],
  swapTaskTruck: [2, swapTaskTruck],
  swapDriverTruck: [2, swapDriverTruck],
  rejectDriver: [1, rejectDriver],
};

export async function changeTask(world: World) {
  const { dice, ledger } = world;
  const entry = (dice.chance(0.4) ? ledger.tasks[0] : dice.pick(ledger.tasks))!;
  const task = await world.dispatch.task(entry.id);
  const name = dice.weighted(Object.entries(CHANGES).map(([name, [weight]]) => [weight, name]));
  world.log.push(`  ${name} on task ${ledger.tasks.indexOf(entry)}, at ${task.status}`);
  await CHANGES[name]![1](world, task, entry);
  return task;
}
