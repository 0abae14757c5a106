// What the dispatcher does to a task. A change that the server refuses, as to an ended task, is no change.
import { type DispatchTask, type PointKind, stepsOf } from "@haulpost/core";
import type { Answer } from "../../../../apps/server/__tests__/support";
import { type LedgerTask, nameStep } from "./ledger";
import type { World } from "./world";

type Change = (world: World, task: DispatchTask, entry: LedgerTask) => Promise<unknown>;
type Stop = ReturnType<World["newStop"]> & { id?: string };

const RAISED_ODOMETER_KM = 170_000;
const KINDS: PointKind[] = ["load", "unload", "return"];

async function isDone(call: Promise<Answer>): Promise<boolean> {
  const { status, body } = await call;
  if (status >= 500) throw new Error(`The dispatcher got ${status} ${JSON.stringify(body)}`);
  return status === 200;
}

const edit = ({ dispatch }: World, task: DispatchTask, changes: object) =>
  isDone(dispatch.put(`/dispatch/tasks/${task.id}`, { ...task, ...changes }));

const correct = ({ dispatch }: World, { id }: DispatchTask, eventId: string, change: object) =>
  isDone(dispatch.post(`/dispatch/tasks/${id}/corrections`, { eventId, reason: "Checked", ...change }));

const stepNames = ({ points }: DispatchTask) => stepsOf(points).map((step) => nameStep(step, points));

const assign: Change = (world) => world.assignTask(world.dice.pick(world.drivers)!);

const cancel: Change = async ({ dispatch, now }, { id, driverId }, { withdrawals }) => {
  if (await isDone(dispatch.post(`/dispatch/tasks/${id}/cancel`, {})))
    withdrawals.push({ driverId, reason: "cancelled", from: now, until: Infinity });
};

const reassign: Change = async (world, task, { withdrawals }) => {
  const driverId = world.drivers.find(({ id }) => id !== task.driverId)!.id;
  if (!(await edit(world, task, { driverId, vehicleId: null }))) return;
  for (const earlier of withdrawals) earlier.until = Math.min(earlier.until, world.now);
  withdrawals.push({ driverId: task.driverId, reason: "reassigned", from: world.now, until: Infinity });
};

const undo: Change = async (world, task, entry) => {
  const event = task.events.at(-1);
  if (!event || !(await correct(world, task, event.id, { undo: true }))) return;
  entry.isRewritten = true;
  world.ledger.undoneIds.add(event.id);
};

const raiseReading: Change = async (world, task) => {
  const { readings } = world.ledger;
  const event = task.events.findLast(({ odometerKm }) => odometerKm);
  if (!event || !(await correct(world, task, event.id, { odometerKm: RAISED_ODOMETER_KM }))) return;
  const reading = readings.find(({ report }) => report === world.ledger.tapOf(event))!;
  readings.push({ ...reading, km: RAISED_ODOMETER_KM, report: null });
};

const changeStops =
  (rearrange: (world: World, stops: Stop[], index: number) => Stop[]): Change =>
  async (world, task, entry) => {
    const points = rearrange(world, task.points, world.dice.between(0, task.points.length - 1))
      .toSorted((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind))
      .map((stop, index) => ({ ...stop, seq: index + 1 }));
    if (!(await edit(world, task, { points }))) return;
    entry.isRewritten = true;
    const kept = stepNames(await world.dispatch.task(task.id));
    for (const name of stepNames(task)) if (!kept.includes(name)) entry.droppedSteps.add(name);
  };

const CHANGES: Record<string, [weight: number, change: Change]> = {
  assign: [1, assign],
  cancel: [1, cancel],
  reassign: [2, reassign],
  undo: [3, undo],
  raiseReading: [2, raiseReading],
  addStop: [
    2,
    changeStops((world, stops, index) => stops.toSpliced(index, 0, world.newStop(world.dice.pick(KINDS)!))),
  ],
  removeStop: [2, changeStops((_, stops, index) => stops.toSpliced(index, 1))],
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
