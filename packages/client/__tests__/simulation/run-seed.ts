// One seed: a day of faults, then a healed network, then the checks.
import assert from "node:assert/strict";
import type { Phone } from "../support";
import { type Leftovers, checkPings, checkReports, checkShownTasks } from "./checks";
import type { Depot, Driver } from "./depot";
import {
  applyRemedy,
  drive,
  fixAFailure,
  reportIncident,
  reportStatus,
  signIn,
  switchDriver,
} from "./driver-actions";
import * as mishaps from "./mishaps";
import { World } from "./world";

type Action = (world: World, phone: Phone) => unknown;

const ACTIONS_PER_SEED = 45;
/** A hung upload's timeout and then the longest retry delay. */
const SELF_HEALING_MS = 8 * 60_000;

const restart: Action = (_, phone) => phone.launch();
const idle: Action = (world) => world.pass(world.dice.between(1000, 6 * 60_000));

const AT_THE_SCREEN: [number, Action][] = [
  [36, reportStatus],
  [5, reportIncident],
  [5, fixAFailure],
  [3, switchDriver],
];
const AT_ANY_TIME: [number, Action][] = [
  [13, drive],
  [6, idle],
  [12, mishaps.changeNetwork],
  [6, mishaps.armKill],
  [3, restart],
  [3, mishaps.fillOrFreeStore],
  [3, mishaps.jumpClock],
  [1, mishaps.changePermission],
  [2, mishaps.losePhoto],
  [2, mishaps.expireSession],
  [7, mishaps.meddle],
];

function chooseAction({ dice }: World, phone: Phone): Action {
  if (!phone.isRunning) return dice.weighted([[80, restart], ...AT_ANY_TIME]);
  return dice.weighted([...(phone.session.user ? AT_THE_SCREEN : [[80, signIn] as const]), ...AT_ANY_TIME]);
}

function assertNothingWaits(phone: Phone) {
  const waiting = phone.outbox.items.filter(
    (item) => item.syncState === "pending" && !(item.kind === "status" && item.waitsFor),
  );
  assert.deepEqual(
    [waiting, phone.outbox.pingCount, phone.outbox.unreadable],
    [[], 0, []],
    "The queue is stuck",
  );
}

/** The driver signs in and does whatever the app asks, until only what cannot be sent is left. */
async function finishQueue(world: World, phone: Phone, driver: Driver) {
  // A session that has ended shows itself only at its next request, which signing in afresh avoids.
  await phone.client.session.signOut();
  await phone.signIn(driver.login);
  for (let round = 0; ; round++) {
    assert.ok(round < 60, "The app keeps asking for something");
    assertNothingWaits(phone);
    const correctable = phone.outbox.items.find(
      ({ remedy }) => remedy === "correct" || remedy === "retake_photo",
    );
    const held = phone.outbox.items.find(
      (item) => item.kind === "status" && item.waitsFor === "missing_step",
    );
    if (correctable) await applyRemedy(world, phone, correctable);
    else if (held) await reportStatus(world, phone, phone.task(held.report.taskId!));
    else break;
  }
  assert.equal(phone.outbox.pendingCount, 0, "A report waits for nothing that the driver can do");
  return phone.outbox.items;
}

async function heal(world: World): Promise<Leftovers> {
  for (const phone of world.phones) {
    phone.network.heal();
    phone.storage.isFull = false;
    phone.writesUntilKill = Infinity;
  }
  await world.pass(SELF_HEALING_MS);
  const leftovers: Leftovers = new Map();
  for (const phone of world.phones) {
    const isInUse =
      phone.isRunning && phone.session.user && phone.client.connection.store.getState().isForeground;
    if (isInUse) assertNothingWaits(phone);
    else await phone.launch();
    for (const driver of world.drivers) {
      if (phone.storage.keysWith(driver.id).length === 0) continue;
      for (const item of await finishQueue(world, phone, driver)) leftovers.set(item.id, item);
    }
  }
  return leftovers;
}

export interface SeedResult {
  /** Null when every promise held. */
  failure: string | null;
  log: string[];
  reports: number;
  failedReports: number;
  pings: number;
}

export async function runSeed(depot: Depot, seed: number): Promise<SeedResult> {
  const world = new World(depot, seed);
  const result = { failure: null, log: world.log, reports: 0, failedReports: 0, pings: 0 };
  try {
    await world.setUp();
    for (let count = 0; count < ACTIONS_PER_SEED; count++) {
      const index = world.dice.chance(0.75) ? 0 : 1;
      const phone = world.phones[index]!;
      const action = chooseAction(world, phone);
      world.log.push(`phone ${index}: ${action.name}`);
      await action(world, phone);
      await world.pass(world.dice.between(1, 3000));
      checkShownTasks(world, phone);
    }
    const leftovers = await heal(world);
    await checkReports(world, leftovers);
    await checkPings(world);
    const pings = world.fixes.filter(({ isOwed }) => isOwed).flatMap(({ taskIds }) => taskIds).length;
    return { ...result, reports: world.reports.size, failedReports: leftovers.size, pings };
  } catch (error) {
    return { ...result, failure: error instanceof Error ? error.message : String(error) };
  } finally {
    for (const phone of world.phones) phone.kill();
  }
}
