// What a driver does. Each action notes in the ledger what the app promised.
import assert from "node:assert/strict";
import { stepKey } from "@haulpost/core";
import type { OutboxItem, TaskView } from "../../src";
import { type Phone, nextStatusInput } from "../support";
import type { World } from "./world";

/** Above every reading that the simulation makes otherwise, so the server always takes it. */
const SAFE_ODOMETER_KM = 900_000;

const idsOf = (photos: { id: string }[] = []) => photos.map(({ id }) => id);

async function tapSend(world: World, phone: Phone, content: object, send: () => Promise<string>) {
  const entry = {
    phone,
    driverId: phone.session.user!.id,
    at: new Date(phone.clock.now()).toISOString(),
    versions: [content],
  };
  world.tapTimes.add(entry.at);
  const ids = new Set<string>();
  const taps = Array.from({ length: world.dice.chance(0.2) ? 2 : 1 }, async () => {
    const id = await send();
    ids.add(id);
    world.reports.set(id, entry);
  });
  await world.attempt(phone, Promise.all(taps));
  assert.ok(ids.size <= 1, "A double tap made two reports");
}

export async function reportStatus(world: World, phone: Phone, chosen?: TaskView) {
  const open = phone.tasks.filter(({ nextStep }) => nextStep !== null);
  const task = chosen ?? (world.dice.chance(0.7) ? open[0] : world.dice.pick(open));
  if (!task) return;
  const odometerKm = Math.min((task.lastOdometerKm ?? 0) + world.dice.between(0, 90), SAFE_ODOMETER_KM);
  const input = await nextStatusInput(phone, task.id, { odometerKm });
  const { step, figures, photos = [] } = input;
  const form = { kind: "status", taskId: task.id, stepKey: stepKey(step) } as const;
  for (const photo of photos) await world.attempt(phone, phone.client.drafts.addPhoto(form, photo));
  if (!phone.isRunning) return;

  world.task(task.id).taps.push({ status: step.status, at: phone.clock.now(), phone });
  const content = { taskId: task.id, ...step, ...figures, photoIds: idsOf(photos) };
  await tapSend(world, phone, content, () => phone.client.outbox.reportStatus(input));
}

export async function reportIncident(world: World, phone: Phone) {
  const photos = world.dice.chance(0.3) ? [await phone.takePhoto()] : [];
  const taskId = world.dice.pick(phone.tasks)?.id ?? null;
  const input = { type: "delay", comment: `Incident ${world.log.length}`, taskId } as const;
  await tapSend(world, phone, { ...input, photoIds: idsOf(photos) }, () =>
    phone.client.outbox.reportIncident({ ...input, photos }),
  );
}

export async function applyRemedy(world: World, phone: Phone, item: OutboxItem) {
  const { outbox } = phone.client;
  const photos = item.remedy === "retake_photo" ? [await phone.takePhoto()] : item.photos;
  const entry = world.reports.get(item.id);

  async function resend(changes: object, send: () => Promise<unknown>) {
    const versions =
      entry?.versions.map((version) => ({ ...version, ...changes, photoIds: idsOf(photos) })) ?? [];
    entry?.versions.push(...versions);
    await world.attempt(
      phone,
      send().then(() => entry && (entry.versions = versions)),
    );
  }

  if (item.remedy === "send_without_task")
    return resend({ taskId: null }, () => outbox.sendWithoutTask(item.id));
  if (item.kind === "incident") {
    const { type, comment, taskId = null } = item.report;
    return resend({}, () =>
      outbox.reportIncident({ type, comment: comment ?? "", taskId, photos, correctsId: item.id }),
    );
  }
  const figures = item.remedy === "correct" ? { odometerKm: SAFE_ODOMETER_KM } : {};
  const { taskId } = item.report;
  return resend(figures, () =>
    outbox.reportStatus({ taskId, step: item.report, figures, photos, correctsId: item.id }),
  );
}

export async function fixAFailure(world: World, phone: Phone) {
  const item = world.dice.pick(phone.outbox.items.filter(({ remedy }) => remedy !== null));
  if (item) await applyRemedy(world, phone, item);
}

export async function switchDriver(world: World, phone: Phone) {
  if (phone.session.user) await world.attempt(phone, phone.client.session.signOut());
  if (world.dice.chance(0.85)) await signIn(world, phone);
}

export async function signIn(world: World, phone: Phone) {
  if (!phone.isRunning || phone.session.user) return;
  const { login } = world.dice.pick(world.drivers)!;
  await world.attempt(phone, phone.client.session.signIn({ login, password: "unchecked" }));
}

function trackedTaskIds(phone: Phone): string[] {
  const { user, expired } = phone.session;
  const hasOwner =
    user !== null || (expired !== null && Math.abs(phone.clock.now() - expired.at) < 24 * 3_600_000);
  if (!hasOwner || phone.locator.permission !== "always") return [];
  return phone.tasks.filter(({ stage }) => stage === "active").map(({ id }) => id);
}

/** The OS hands over fixes that are each far enough on to be due, and starts a dead app with no screen to do it. */
export async function drive(world: World, phone: Phone) {
  const fixes = [];
  for (let left = world.dice.between(1, 3); left > 0; left--) {
    await world.pass(world.dice.between(5000, 90_000));
    fixes.push(phone.fix({ lat: 10 + (world.fixes.length + fixes.length) / 100 }));
  }
  if (!phone.isRunning) await phone.launch({ inForeground: false });
  if (!phone.isRunning) return;

  const taskIds = trackedTaskIds(phone);
  const taps = taskIds.flatMap((id) => world.task(id).taps.filter(({ status }) => status === "accepted"));
  const earlier = [...world.fixes, ...taps].map(({ at }) => at).filter((at) => at <= phone.clock.now());
  const wasFull = phone.storage.isFull;
  await world.attempt(phone, phone.client.tracker.handleFixes(fixes));
  for (const fix of fixes)
    world.fixes.push({
      ...fix,
      taskIds,
      isOwed: phone.isRunning && !wasFull && earlier.every((at) => at < fix.at),
    });
}
