// The faults end, and each driver does whatever the app asks until only what cannot be sent is left.
import assert from "node:assert/strict";
import { checkAgreement, checkFailures } from "./check-phones";
import type { Leftovers } from "./check-reports";
import { applyRemedy, reportStatus } from "./driver-actions";
import { PERFECT } from "./link";
import type { SimulatedPhone } from "./phone";
import type { Driver } from "./server";
import type { World } from "./world";

/** A hung upload's timeout and then the longest retry delay. */
const SELF_HEALING_MS = 8 * 60_000;
const STEP_MS = 10_000;

function waitingOn(phone: SimulatedPhone): string[] {
  const { items, pingCount, unreadable } = phone.outbox;
  const free = items.filter(
    (item) => item.syncState === "pending" && !(item.kind === "status" && item.waitsFor),
  );
  return [...free, ...unreadable, ...(pingCount > 0 ? [{ pingCount }] : [])].map((item) =>
    JSON.stringify(item),
  );
}

const assertNothingWaits = (phone: SimulatedPhone) =>
  assert.ok(waitingOn(phone).length === 0, `The queue of ${phone.name} is stuck at ${waitingOn(phone)[0]}`);

/** An app that is in use empties its queue with no help from the driver or the OS. */
async function waitForQueues(world: World, limitMs: number) {
  const isSending = (phone: SimulatedPhone) => phone.isInUse && waitingOn(phone).length > 0;
  const isBusy = (phone: SimulatedPhone) => isSending(phone) || !phone.link.isIdle;
  for (let left = limitMs; left > 0 && world.phones.some(isBusy); left -= STEP_MS) await world.pass(STEP_MS);
  for (const phone of world.phones) if (phone.isInUse) assertNothingWaits(phone);
}

async function finishQueue(world: World, phone: SimulatedPhone, driver: Driver) {
  if (phone.session.user?.id !== driver.id) {
    if (phone.session.user) await phone.client.session.signOut();
    phone.onMemoryLost();
    await phone.signIn(driver.login);
  }
  for (let round = 0; ; round++) {
    assert.ok(round < 60, "The app keeps asking for something");
    assertNothingWaits(phone);
    checkFailures(world, phone);
    const { items } = phone.outbox;
    const correctable = items.find(({ remedy }) => remedy === "correct" || remedy === "retake_photo");
    const held = items.find((item) => item.kind === "status" && item.waitsFor === "missing_step");
    if (correctable) await applyRemedy(world, phone, correctable);
    else if (held) await reportStatus(world, phone, phone.task(held.report.taskId!));
    else break;
    await world.pass(1000);
  }
  assert.equal(phone.outbox.pendingCount, 0, "A report waits for nothing that the driver can do");
  await world.attempt(phone.client.refresh());
  for (const { id } of world.ledger.tasks) checkAgreement(phone, await world.dispatch.task(id));
  return phone.outbox.items;
}

export async function recover(world: World): Promise<Leftovers> {
  world.log.push("The faults end");
  for (const phone of world.phones) {
    phone.link.change(PERFECT);
    phone.storage.isFull = false;
    phone.writesUntilKill = Infinity;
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
      if (phone.storage.keysWith(driver.id).length === 0) continue;
      world.log.push(`${phone.name}: driver ${world.drivers.indexOf(driver)} finishes`);
      for (const item of await finishQueue(world, phone, driver)) leftovers.set(item.id, item);
    }
  }
  return leftovers;
}
