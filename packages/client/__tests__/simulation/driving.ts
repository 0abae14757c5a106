// The truck moves, and the OS hands the app its fixes.
import type { SimulatedPhone } from "./phone";
import type { World } from "./world";

/** 278 m, which makes each fix due and is no jump even after 5 s. */
const STEP_DEGREES = 0.0025;
/** Android ends a process that it started for a delivery this long after the handler. */
const HEADLESS_GRACE_MS = 2000;

/** The driver whose positions the phone should be recording. */
function trackedDriverId(phone: SimulatedPhone): string | undefined {
  const { user, expired } = phone.session;
  return phone.locator.permission === "always" ? (user ?? expired?.user)?.id : undefined;
}

async function move(world: World, phone: SimulatedPhone) {
  const driven = world.ledger.fixes.filter((fix) => fix.phone === phone).length;
  const lng = 20 + world.phones.indexOf(phone);
  const fixes = [];
  for (let left = world.dice.between(1, 4); left > 0; left--) {
    await world.pass(world.dice.between(5000, 20_000));
    const lat = Number((10 + (driven + fixes.length) * STEP_DEGREES).toFixed(4));
    fixes.push({ fix: phone.fix({ lat, lng }), trueAt: world.now });
  }
  return fixes;
}

/** A dead app is started with no screen for the delivery, and mostly ended again a moment later. */
export async function drive(world: World, phone: SimulatedPhone) {
  const taken = await move(world, phone);
  const isShortRun = !phone.isRunning && world.dice.chance(0.7);
  if (!phone.isRunning) await phone.launch({ inForeground: false });
  if (!phone.isRunning) return;

  const driverId = trackedDriverId(phone);
  const tasks = driverId ? phone.tasks.filter(({ stage }) => stage === "active") : [];
  const taskIds = tasks.map(({ id }) => id);
  const starts = tasks
    .map(({ history }) => Date.parse(history[0]!.at))
    .filter((at) => at <= phone.clock.now());
  let [isHandled, counted] = [false, 0];
  const stopCounting = phone.client.outbox?.store.subscribe(({ pingCount }, before) => {
    if (phone.isRunning) counted += Math.max(0, pingCount - before.pingCount);
  });
  const handling = phone.client.handleFixes(taken.map(({ fix }) => fix));
  await world.attempt(handling.then(() => (isHandled = true)));

  stopCounting?.();

  const isUntold = !phone.isRunning && counted < taken.length * tasks.length;
  const ifFull = phone.isRunning ? "in_memory" : "maybe_lost";
  for (const { fix, trueAt } of taken) {
    // By a wrong clock, a fix can seem to be from before its task.
    const seemsEarly = starts.some((at) => fix.at < at);
    const state = isUntold || seemsEarly ? "untold" : phone.storage.isFull ? ifFull : "saved";
    const wrongTimes = fix.at === trueAt ? [] : [fix.at];
    world.ledger.fixes.push({
      phone,
      driverId,
      lat: fix.lat,
      lng: fix.lng,
      trueAt,
      wrongTimes,
      taskIds,
      state,
    });
  }

  if (!isShortRun) return;
  while (!isHandled && phone.isRunning) await world.pass(500);
  await world.pass(HEADLESS_GRACE_MS);
  phone.kill();
}
