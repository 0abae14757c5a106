// One seed: a spell of faults, then a healed network, then the checks.
import { checkAgreement, checkFailures, checkShownTasks } from "./check-phones";
import { checkPings } from "./check-pings";
import { checkReports } from "./check-reports";
import { Dice } from "./dice";
import { approveDrivers, changeTask } from "./dispatcher-actions";
import { fixAFailure, reportIncident, reportStatus, signIn, switchDriver } from "./driver-actions";
import { drive } from "./driving";
import * as faults from "./faults";
import type { SimulatedPhone } from "./phone";
import { recover } from "./recovery";
import { backUp, repeatChanges } from "./restore";
import type { SimulatedServer } from "./server";
import { World } from "./world";

type Action = (world: World, phone: SimulatedPhone) => unknown;
type Weighted = [weight: number, action: Action];

const RESTORED_SHARE = 0.08;

const restart: Action = (_, phone) => phone.launch();

/** A phone with a live socket shows the change without being asked. */
async function dispatcherActs(world: World) {
  if (world.changesToRepeat.length > 0) return repeatChanges(world);
  if (world.ledger.rejectedIds.size > 0) return approveDrivers(world);
  const listening = world.phones.filter((phone) => phone.isInUse && phone.link.isPrompt);
  const before = await changeTask(world);
  await world.settle();
  if (listening.length === 0) return;
  const task = await world.dispatch.task(before.id);
  // A report that the change released is not pushed to its driver's other phone.
  if (task.version === before.version + 1 && task.events.length <= before.events.length)
    for (const phone of listening) if (phone.isInUse) checkAgreement(phone, task);
}

const AT_THE_SCREEN: Weighted[] = [
  [36, reportStatus],
  [5, reportIncident],
  [5, fixAFailure],
  [3, switchDriver],
];
const AT_ANY_TIME: Weighted[] = [
  [13, drive],
  [
    5,
    function idle(world) {
      return world.pass(world.dice.between(1000, world.dice.chance(0.2) ? 360_000 : 40_000));
    },
  ],
  [12, faults.changeNetwork],
  [9, dispatcherActs],
];
/** A seed has only some of these, so that one kind of fault cannot hide or excuse another in every seed. */
const IN_SOME_SEEDS: [share: number, ...Weighted][] = [
  [0.7, 7, faults.armKill],
  [0.7, 3, restart],
  [0.5, 3, faults.swipeAway],
  [0.4, 5, faults.fillOrFreeStore],
  [0.3, 4, faults.jumpClock],
  [0.3, 2, faults.changePermission],
  [0.4, 4, faults.losePhoto],
  [0.5, 3, faults.expireSession],
];

async function actAtRandom(world: World, chosen: Weighted[], actions: number) {
  const { dice, ledger } = world;
  for (let count = 0; count < actions; count++) {
    const phone = world.phones.at(dice.chance(0.65) ? 0 : -1)!;
    const own: Weighted[] = !phone.isRunning
      ? [[50, restart]]
      : phone.session.user
        ? AT_THE_SCREEN
        : [[80, signIn]];
    const action = dice.weighted([...own, ...AT_ANY_TIME, ...chosen]);
    // The bundler numbers names that clash.
    world.log.push(`${phone.name}: ${action.name.replace(/\d+$/, "")}`);
    await action(world, phone);
    await world.pass(dice.between(1, 3000));
    for (const each of world.phones) {
      checkShownTasks(world, each);
      checkFailures(world, each);
      if (each.isInUse && each.outbox.pingCount === 0) ledger.settleFixesInMemory(each, "saved");
    }
  }
}

async function runFaults(world: World) {
  const { dice, log, server } = world;
  const chosen = IN_SOME_SEEDS.filter(([share]) => dice.chance(share)).map(([, ...weighted]) => weighted);
  if (!dice.chance(RESTORED_SHARE)) {
    await world.setUp();
    return actAtRandom(world, chosen, dice.between(15, 45));
  }
  // An empty store, so that the backup does not copy the earlier seeds.
  await server.close();
  await server.open();
  await world.setUp();
  await actAtRandom(world, chosen, dice.between(0, 15));
  log.push("A backup is taken");
  const restore = await backUp(world);
  await actAtRandom(world, chosen, dice.between(5, 25));
  log.push("The backup is restored");
  await restore();
  if (dice.chance(0.5)) await repeatChanges(world);
  await actAtRandom(world, chosen, dice.between(0, 20));
}

export interface SeedResult {
  /** Null when every promise held. */
  failure: string | null;
  log: string[];
  counts: Record<string, number>;
}

export async function runSeed(server: SimulatedServer, seed: number): Promise<SeedResult> {
  // The client spreads its reconnections at random.
  Math.random = new Dice(-seed).fraction;
  const world = new World(server, seed);
  const { ledger, log, phones } = world;
  try {
    await runFaults(world);
    const leftovers = await recover(world);
    const feed = await world.readFeed();
    const counts = {
      photos: await checkReports(world, feed, leftovers),
      ...(await checkPings(world, feed)),
      reports: ledger.reports.filter(({ id }) => id !== null).length,
      restores: Number(ledger.restoredAt !== null),
      failedReports: leftovers.size,
      pushes: phones.reduce((total, { link }) => total + link.pushes, 0),
    };
    return { failure: null, log, counts };
  } catch (error) {
    const isFinding = error instanceof Error && error.name === "AssertionError";
    return { failure: isFinding ? error.message : String((error as Error).stack ?? error), log, counts: {} };
  } finally {
    for (const phone of phones) phone.kill();
    await world.settle();
  }
}
