// The faults end, and each driver does whatever the app asks until only what cannot be sent is left.
import assert from "node:assert/strict";
import type { OutboxItem } from "../../src";
import { taskIdOf } from "../../src/queue/records";
import { checkAgreement, checkFailures } from "./check-phones";
import type { Leftovers } from "./check-reports";
import { approveDrivers } from "./dispatcher-actions";
import { applyRemedy, reportStatus } from "./driver-actions";
import { slowLink } from "./faults";
import { PERFECT } from "./link";
import type { SimulatedPhone } from "./phone";
import { repeatChanges } from "./restore";
import type { Driver } from "./server";
import type { World } from "./world";

/** A hung upload's timeout and then the longest retry delay. */
const SELF_HEALING_MS = 8 * 60_000;
/** Twice what the most photos of a seed take on the slowest link. */
const SLOWEST_DRAIN_MS = 8 * 60_000;

/** Those for a task that a restore took from this driver for good. They stay on the phone, shown as refused. */
function refusedPings({ ledger }: World, phone: SimulatedPhone) {
  const driverId = phone.session.user!.id;
  return ledger.tasks.flatMap(({ id: taskId, lostDriverIds }) => {
    const isGone = lostDriverIds?.includes(driverId) && !phone.tasks.some(({ id }) => id === taskId);
    const isShown = phone.outbox.unreadable.some(({ id, refusal }) => refusal && taskIdOf(id) === taskId);
    return (isGone && isShown ? ledger.fixes : [])
      .filter((fix) => fix.phone === phone && fix.driverId === driverId && fix.taskIds.includes(taskId))
      .map((fix) => ({ fix, taskId }));
  });
}

function waitingOn(world: World, phone: SimulatedPhone): string[] {
  const { items, pingCount, unreadable } = phone.outbox;
  const free = items.filter(
    (item) => item.syncState === "pending" && !(item.kind === "status" && item.waitsFor),
  );
  const refused = refusedPings(world, phone);
  const setAside = unreadable.filter(
    ({ id, refusal }) => !refusal || !refused.some(({ taskId }) => taskId === taskIdOf(id)),
  );
  return [...free, ...setAside, ...(pingCount > refused.length ? [{ pingCount }] : [])].map((item) =>
    JSON.stringify(item),
  );
}

const assertNothingWaits = (world: World, phone: SimulatedPhone) =>
  assert.ok(
    waitingOn(world, phone).length === 0,
    `The queue of ${phone.name} is stuck at ${waitingOn(world, phone)[0]}`,
  );

/** An app that is in use empties its queue with no help from the driver or the OS. */
async function waitForQueues(world: World, limitMs: number, disturb?: (phone: SimulatedPhone) => void) {
  const isSending = (phone: SimulatedPhone) => phone.isInUse && waitingOn(world, phone).length > 0;
  const isBusy = (phone: SimulatedPhone) => isSending(phone) || (!disturb && !phone.link.isIdle);
  for (const end = world.now + limitMs; world.now < end && world.phones.some(isBusy);) {
    if (disturb) world.phones.forEach(disturb);
    await world.pass(world.dice.between(8000, 20_000));
  }
  for (const phone of world.phones) if (phone.isInUse) assertNothingWaits(world, phone);
}

async function finishQueue(world: World, phone: SimulatedPhone, driver: Driver) {
  if (phone.session.user?.id !== driver.id) {
    if (phone.session.user) await phone.client.session.signOut();
    phone.onMemoryLost();
    await phone.signIn(driver.login);
  }
  const dismissed: OutboxItem[] = [];
  for (let round = 0; ; round++) {
    assert.ok(round < 60, "The app keeps asking for something");
    assertNothingWaits(world, phone);
    checkFailures(world, phone);
    const { items } = phone.outbox;
    const correctable = items.find(({ remedy }) => remedy === "correct" || remedy === "retake_photo");
    const held = items.find((item) => item.kind === "status" && item.waitsFor === "missing_step");
    // Every change has been repeated by now, so one that is still lost will never come.
    const hopeless = items.find(({ failure }) => failure?.kind === "change_lost");
    if (hopeless) {
      // Its photos go with it, and are checked in the feed.
      dismissed.push({ ...hopeless, photos: [] });
      await phone.client.outbox.dismiss(hopeless.id);
    } else if (correctable) await applyRemedy(world, phone, correctable);
    else if (held) {
      const task = phone.task(held.report.taskId!);
      assert.ok(task.isStepMissing, `A report of ${phone.name} is stuck behind a step that is not missing`);
      await reportStatus(world, phone, task);
    } else break;
    await world.pass(1000);
    // A status that this released may still be waiting out its own earlier failures.
    if (phone.outbox.nextRetryAt !== null) await waitForQueues(world, SELF_HEALING_MS);
  }
  assert.equal(phone.outbox.pendingCount, 0, "A report waits for nothing that the driver can do");
  await world.attempt(phone.client.refresh());
  for (const { id } of world.ledger.tasks) checkAgreement(phone, await world.dispatch.task(id));
  world.ledger.refusedPings.push(...refusedPings(world, phone));
  return [...dismissed, ...phone.outbox.items];
}

export async function recover(world: World): Promise<Leftovers> {
  world.log.push("The faults end");
  const staysWeak = world.dice.chance(0.25);
  for (const phone of world.phones) {
    phone.link.change(staysWeak ? slowLink(world.dice) : PERFECT);
    phone.storage.isFull = false;
    phone.writesUntilKill = Infinity;
  }
  await repeatChanges(world);
  await approveDrivers(world);
  if (staysWeak) {
    world.log.push("  but the link stays slow, and keeps dropping");
    await waitForQueues(world, SELF_HEALING_MS + SLOWEST_DRAIN_MS, ({ link }) => link.cutAll());
    for (const { link } of world.phones) link.change(PERFECT);
  }
  await waitForQueues(world, SELF_HEALING_MS);

  const leftovers: Leftovers = new Map();
  for (const phone of world.phones) {
    // A session that has ended shows itself only at its next request.
    if (phone.isInUse) await world.attempt(phone.client.refresh());
    else await phone.launch();
    const { user, expired } = phone.session;
    const isLast = ({ id }: Driver) => Number(id === (user ?? expired?.user)?.id);
    for (const driver of world.drivers.toSorted((a, b) => isLast(b) - isLast(a))) {
      const made = [
        ...world.ledger.reports,
        ...world.ledger.fixes.filter(({ taskIds }) => taskIds.length > 0),
      ];
      if (!made.some((one) => one.phone === phone && one.driverId === driver.id)) continue;
      world.log.push(`${phone.name}: driver ${world.drivers.indexOf(driver)} finishes`);
      for (const item of await finishQueue(world, phone, driver)) leftovers.set(item.id, item);
    }
  }
  return leftovers;
}
