// The promises, checked against the ledger.
import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import type { OutboxItem } from "../../src";
import type { Phone } from "../support";
import type { LedgerReport, LedgerTask, World } from "./world";

/** The failed items that the phones still show once all else is sent, by id. */
export type Leftovers = Map<string, OutboxItem>;

const holds = (record: object, { versions }: LedgerReport) =>
  versions.some((version) =>
    Object.entries(version).every(([field, value]) => isDeepStrictEqual(Reflect.get(record, field), value)),
  );

/** After every action: a phone's view of a task that nobody else touched only moves on, and only by its taps. */
export function checkShownTasks(world: World, phone: Phone) {
  for (const shown of phone.isRunning ? phone.tasks : []) {
    const { taps, isWithdrawn, isRewritten } = world.task(shown.id);
    assert.ok(shown.stage !== "active" || taps.length > 0, "A task is tracked that nobody accepted");
    if (isWithdrawn || isRewritten || taps.some((tap) => tap.phone !== phone)) continue;
    const key = `${world.phones.indexOf(phone)} ${shown.id}`;
    assert.ok(
      shown.reported.length >= (world.progress.get(key) ?? 0),
      `A status went back to ${shown.status}`,
    );
    world.progress.set(key, shown.reported.length);
    const isUnderWay = shown.reported.length > 0 && shown.reported.length < shown.steps.length;
    assert.equal(shown.stage === "active", isUnderWay, `A task at ${shown.status} is ${shown.stage}`);
  }
}

export async function checkReports(world: World, leftovers: Leftovers) {
  const feed = await world.depot.readFeed();
  const received = feed.filter(({ type }) => type === "status.reported" || type === "incident.reported");
  for (const { data } of received)
    assert.ok(world.tapTimes.has(data.at), `A report is dated ${data.at}, when nobody sent one`);
  const entries = feed
    .filter(({ type }) => type !== "status.corrected")
    .map(({ type, data }) => `${type} ${data.id}`);
  assert.equal(new Set(entries).size, entries.length, "A report reached the dispatcher twice");

  for (const [id, promised] of world.reports) {
    const name = `Report ${JSON.stringify(promised.versions[0])}`;
    const onServer = received.find(({ data }) => data.id === id)?.data;
    const failed = leftovers.get(id);
    assert.ok(onServer || failed, `${name} is lost`);
    assert.ok(!(onServer && failed), `${name} reached the dispatcher, but shows as failed`);
    const record = onServer ?? failed?.report;
    assert.equal(record.at, promised.at, `${name} lost its original time`);
    assert.ok(holds(record, promised), `${name} became ${JSON.stringify(record)}`);
    if (onServer) assert.equal(onServer.driverId, promised.driverId, `${name} went as another driver's`);
    for (const photo of failed?.photos ?? [])
      assert.ok(
        promised.phone.photoFiles.files.has(photo.id) || world.lostPhotoIds.has(photo.id),
        `${name} lost a photo`,
      );
  }
}

async function checkTrack(world: World, task: LedgerTask) {
  const track = await world.dispatch.track(task.id);
  const kept = track.map(({ lat }) => world.fixes.find((fix) => Math.abs(fix.lat - lat) < 1e-5));
  assert.ok(
    kept.every((fix) => fix?.taskIds.includes(task.id)),
    "A ping was recorded outside its task",
  );
  assert.equal(new Set(kept).size, kept.length, "A ping was doubled");
  if (task.isWithdrawn) return;

  // The server skips what is dated after Completed, and a second ping with the same time.
  const completedAt = Math.min(
    ...task.taps.filter(({ status }) => status === "completed").map(({ at }) => at),
  );
  for (const fix of world.fixes) {
    if (!fix.isOwed || !fix.taskIds.includes(task.id) || fix.at > completedAt) continue;
    assert.ok(
      kept.some((other) => other?.at === fix.at),
      `Fix ${world.fixes.indexOf(fix)} is lost`,
    );
  }
}

export async function checkPings(world: World) {
  for (const task of world.tasks) await checkTrack(world, task);
}
