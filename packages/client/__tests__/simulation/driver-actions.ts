// What a driver does. Each action notes in the ledger what the app promised.
import assert from "node:assert/strict";
import { fieldsFor } from "@haulpost/core";
import { type LocalPhoto, type OutboxItem, type TaskView, statusForm } from "../../src";
import { type LedgerReport, nameStep } from "./ledger";
import type { SimulatedPhone } from "./phone";
import { pictureOf } from "./photos";
import type { World } from "./world";

/** Above every reading that the simulation makes otherwise, so the server always takes it. */
const SAFE_ODOMETER_KM = 900_000;

const idsOf = (photos: { id: string }[]) => photos.map(({ id }) => id);

async function takePhotos({ dice, ledger }: World, phone: SimulatedPhone): Promise<LocalPhoto[]> {
  const photos = [];
  do {
    const isLarge = dice.chance(phone.link.conditions.bytesPerSecond < Infinity ? 0.7 : 0.1);
    const picture = await pictureOf(ledger.pictures.size, isLarge ? "large" : "small");
    const photo = await phone.takePhoto(picture.jpeg);
    ledger.pictures.set(photo.id, picture);
    photos.push(photo);
  } while (photos.length < 2 && dice.chance(0.15));
  return photos;
}

const noteKeptErased = ({ ledger, now }: World, phone: SimulatedPhone, driverId: string) =>
  ledger.keptErasures.push({ phone, driverId, at: now });

function noteTap(
  world: World,
  phone: SimulatedPhone,
  content: { taskId: string | null },
  step: string | null,
) {
  const tap: LedgerReport = {
    id: null,
    phone,
    driverId: phone.session.user!.id,
    taskId: content.taskId,
    step,
    trueAt: world.now,
    appTimes: phone.wrongClock.appTimes(),
    knownErrors: phone.wrongClock.knownErrors,
    at: null,
    versions: [content],
    replacedVersions: [],
  };
  world.ledger.reports.push(tap);
  if (phone.storage.isFull) noteKeptErased(world, phone, tap.driverId);
  return tap;
}

async function tapSend(world: World, tap: LedgerReport, send: () => Promise<string>) {
  const ids = new Set<string>();
  const taps = Array.from({ length: world.dice.chance(0.2) ? 2 : 1 }, async () =>
    ids.add((tap.id = await send())),
  );
  await world.attempt(Promise.all(taps));
  assert.ok(ids.size <= 1, "A double tap made two reports");
  const mayRefuse = !tap.phone.isRunning || tap.phone.storage.isFull;
  assert.ok(tap.id || mayRefuse, `The app did not save ${JSON.stringify(tap.versions[0])}`);
}

export async function reportStatus(world: World, phone: SimulatedPhone, chosen?: TaskView) {
  const { dice, ledger } = world;
  const open = phone.tasks.filter(({ nextStep }) => nextStep !== null);
  const task = chosen ?? (dice.chance(0.7) ? open[0] : dice.pick(open));
  if (!task) return;
  const { id: taskId, nextStep: step, vehicleId } = task;
  assert.ok(step && vehicleId, "The app asks for a step that it does not offer");
  const { outbox, drafts } = phone.client;

  const fields: readonly string[] = fieldsFor(step.status);
  const odometerKm = ledger.odometers.get(vehicleId)! + dice.between(0, 90);
  const typed = { odometerKm, fuelLevelPct: 60, weightKg: 20_000, waybillNo: `WB-${ledger.reports.length}` };
  const figures = Object.fromEntries(Object.entries(typed).filter(([field]) => fields.includes(field)));
  const photos = fields.includes("photoIds") ? await takePhotos(world, phone) : [];
  const form = statusForm(taskId, step);
  for (const photo of photos) await world.attempt(drafts.addPhoto(form, photo));
  if (!phone.isRunning) return;

  const point = task.points.find(({ id }) => id === step.pointId);
  const place = point && { stop: { address: point.address, lat: point.lat, lng: point.lng } };
  const content = { taskId, status: step.status, vehicleId, ...place, ...figures, photoIds: idsOf(photos) };
  const tap = noteTap(world, phone, content, nameStep(step, task.points));
  world.log.push(
    `  ${tap.step} on task ${ledger.tasks.indexOf(ledger.task(taskId))} ${JSON.stringify(figures)}`,
  );
  if ("odometerKm" in figures) {
    ledger.odometers.set(vehicleId, odometerKm);
    ledger.readings.push({ vehicleId, km: odometerKm, report: tap });
  }
  await tapSend(world, tap, () => outbox.reportStatus({ taskId, step, figures, photos }));
}

export async function reportIncident(world: World, phone: SimulatedPhone) {
  const photos = world.dice.chance(0.3) ? await takePhotos(world, phone) : [];
  const task = world.dice.pick(phone.tasks);
  const taskId = task?.id ?? null;
  const input = { type: "delay", comment: `Incident ${world.ledger.reports.length}`, taskId } as const;
  const content = { ...input, ...(task && { vehicleId: task.vehicleId }), photoIds: idsOf(photos) };
  const { outbox } = phone.client;
  await tapSend(world, noteTap(world, phone, content, null), () =>
    outbox.reportIncident({ ...input, photos }),
  );
}

export async function applyRemedy(world: World, phone: SimulatedPhone, item: OutboxItem) {
  const { outbox } = phone.client;
  const photos = item.remedy === "retake_photo" ? await takePhotos(world, phone) : item.photos;
  const tap = world.ledger.tapOf(item.report)!;
  world.log.push(`  ${item.remedy}: ${tap.step ?? "incident"}`);

  if (phone.storage.isFull) noteKeptErased(world, phone, tap.driverId);

  async function resend(changes: object, send: () => Promise<unknown>) {
    const versions = tap.versions.map((version) => ({ ...version, ...changes, photoIds: idsOf(photos) }));
    tap.replacedVersions.push(...tap.versions);
    tap.versions.push(...versions);
    await world.attempt(send().then(() => (tap.versions = versions)));
  }

  if (item.remedy === "send_again") {
    const alike = phone.outbox.items.filter(
      ({ remedy, report }) => remedy === item.remedy && report.taskId === tap.taskId,
    );
    return world.attempt(outbox.sendAgain(idsOf(alike)));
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
  const reading = world.ledger.readings.find(({ report }) => report === tap);
  if (reading) world.ledger.readings.push({ ...reading, km: SAFE_ODOMETER_KM, report: null });
  const { taskId } = item.report;
  return resend(figures, () =>
    outbox.reportStatus({ taskId, step: item.report, figures, photos, correctsId: item.id }),
  );
}

export async function fixAFailure(world: World, phone: SimulatedPhone) {
  const item = world.dice.pick(phone.outbox.items.filter(({ remedy }) => remedy !== null));
  if (item) await applyRemedy(world, phone, item);
}

export async function signOut(world: World, phone: SimulatedPhone) {
  phone.onMemoryLost();
  noteKeptErased(world, phone, phone.session.user!.id);
  await world.attempt(phone.client.session.signOut());
}

export async function switchDriver(world: World, phone: SimulatedPhone) {
  await signOut(world, phone);
  if (world.dice.chance(0.85)) await signIn(world, phone);
}

/** The form stays busy until there is an answer. */
export async function signIn(world: World, phone: SimulatedPhone) {
  if (!phone.isRunning || phone.session.user) return;
  const { id, login } = world.dice.pick(world.drivers)!;
  const lastId = phone.session.expired?.user.id;
  if (lastId && lastId !== id) noteKeptErased(world, phone, lastId);
  phone.onMemoryLost();
  let isAnswered = false;
  const signingIn = phone.client.session.signIn({ login, password: "unchecked" });
  await world.attempt(signingIn.finally(() => (isAnswered = true)));
  while (!isAnswered && phone.isRunning) await world.pass(1000);
}
