// What the network, the phone and the dispatcher do to a driver.
import { pointsOf } from "../../../../apps/server/__tests__/support";
import { type Fault, type Phone, refusal } from "../support";
import type { World } from "./world";

export async function changeNetwork({ dice }: World, phone: Phone) {
  const slowReply = (): Fault => ({
    replyAfter: new Promise<void>((resolve) => phone.clock.after(dice.between(1000, 14_000), resolve)),
  });
  const flaky = (): Fault | null =>
    dice.weighted<() => Fault | null>([
      [9, () => null],
      [3, () => "lost_reply"],
      [2, slowReply],
      [1, () => "lost_request"],
      [1, () => "hang"],
      [1, () => "portal"],
      [1, () => refusal(503, "unavailable")],
    ])();
  phone.network.fault = dice.weighted<Phone["network"]["fault"]>([
    [2, () => null],
    [5, flaky],
    [2, () => "lost_request"],
    [1, () => "portal"],
    [1, ({ route }) => (route === "POST /photos" ? "hang" : null)],
  ]);
  if (phone.isRunning && dice.chance(0.4)) phone.client.setConnected(true);
  await phone.settle();
}

export function armKill({ dice }: World, phone: Phone) {
  phone.writesUntilKill = dice.between(0, 8);
}

export function fillOrFreeStore({ dice }: World, phone: Phone) {
  phone.storage.isFull = !phone.storage.isFull && dice.chance(0.6);
}

export function jumpClock({ dice }: World, phone: Phone) {
  phone.clock.jump(dice.between(-3 * 3_600_000, 3 * 3_600_000));
}

export async function changePermission({ dice }: World, phone: Phone) {
  phone.locator.permission = dice.pick(["always", "always", "foreground", "denied"] as const)!;
}

export function losePhoto(world: World, phone: Phone) {
  const id = world.dice.pick([...phone.photoFiles.files.keys()]);
  if (id === undefined) return;
  phone.photoFiles.files.delete(id);
  world.lostPhotoIds.add(id);
}

export const expireSession = ({ depot, dice, drivers }: World) => depot.endSessions(dice.pick(drivers)!);

/** A change that the server refuses, such as to a task that has ended, is simply no change. */
export async function meddle(world: World) {
  const { dice, dispatch, drivers } = world;
  const entry = dice.pick(world.tasks)!;
  const task = await dispatch.task(entry.id);
  const path = `/dispatch/tasks/${task.id}`;
  const isDone = async (call: Promise<{ status: number }>) => (await call).status === 200;
  const correct = (eventId: string | undefined, change: object) =>
    isDone(dispatch.post(`${path}/corrections`, { eventId, reason: "Checked", ...change }));

  const kind = dice.weighted([
    [1, "cancel"],
    [2, "reassign"],
    [3, "undo"],
    [2, "figure"],
    [2, "point"],
    [1, "assign"],
  ] as const);
  world.log.push(`  ${kind} on task ${world.tasks.indexOf(entry)}, at ${task.status}`);
  if (kind === "assign") await world.assignTask(dice.pick(drivers)!);
  if (kind === "cancel" && (await isDone(dispatch.post(`${path}/cancel`, {})))) entry.isWithdrawn = true;
  if (kind === "reassign") {
    const driverId = drivers.find(({ id }) => id !== task.driverId)!.id;
    if (await isDone(dispatch.put(path, { ...task, driverId, vehicleId: null }))) entry.isWithdrawn = true;
  }
  if (kind === "undo" && (await correct(task.events.at(-1)?.id, { undo: true }))) entry.isRewritten = true;
  if (
    kind === "point" &&
    (await isDone(dispatch.put(path, { ...task, points: pointsOf("load", "load", "unload") })))
  )
    entry.isRewritten = true;
  if (kind === "figure")
    await correct(task.events.findLast(({ odometerKm }) => odometerKm)?.id, { odometerKm: 170_000 });
}
