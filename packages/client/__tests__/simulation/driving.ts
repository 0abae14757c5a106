// The truck moves, and the OS hands the app its fixes.
import { checkPositionArrived } from "./check-pings";
import type { LedgerFix } from "./ledger";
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
    fixes.push({
      fix: phone.fix({ lat, lng, at: phone.hasTrueFixTimes ? world.now : phone.clock.now() }),
      trueAt: world.now,
    });
  }
  return fixes;
}

/** After the clock is set, or while the app does not know its error, a fix can be misdated or passed over. */
function isClockSteady({ ledger }: World, phone: SimulatedPhone, driverId: string | undefined): boolean {
  const { hasBeenSet, isCorrected, changedAt } = phone.wrongClock;
  const last = ledger.fixes.findLast((fix) => fix.phone === phone && fix.driverId === driverId);
  return !hasBeenSet || (isCorrected && last?.isRemembered === true && last.trueAt > changedAt);
}

/** Gives the ledger's entries. */
async function deliver(
  world: World,
  phone: SimulatedPhone,
  taken: Awaited<ReturnType<typeof move>>,
  onHandled: () => void,
) {
  const { wrongClock } = phone;
  const driverId = trackedDriverId(phone);
  const tasks = driverId ? phone.tasks.filter(({ stage }) => stage === "active") : [];
  const isSteady = isClockSteady(world, phone, driverId);
  const fixes = taken.map(({ fix: { lat, lng, at }, trueAt }): LedgerFix => {
    const spans = wrongClock.appTimes(trueAt);
    const latest = Math.max(trueAt, ...spans.map(({ to }) => to));
    // The server dates a ping from the future back by its best guess.
    const times = isSteady
      ? { from: Math.min(...spans.map(({ from }) => from)), to: latest }
      : { from: -Infinity, to: Math.max(latest, at) };
    const taskIds = tasks.map(({ id }) => id);
    return {
      phone,
      driverId,
      lat,
      lng,
      trueAt,
      times,
      taskIds,
      isRemembered: wrongClock.isCorrected && tasks.length > 0,
      state: "saved",
    };
  });

  let counted = 0;
  const stopCounting = phone.client.outbox?.store.subscribe(({ pingCount }, before) => {
    if (phone.isRunning) counted += Math.max(0, pingCount - before.pingCount);
  });
  await world.attempt(phone.client.handleFixes(taken.map(({ fix }) => fix)).then(onHandled));
  stopCounting?.();

  // Another phone's wrong clock can have dated the start of a task after these fixes.
  const seemsEarly = tasks.some(({ history }) =>
    history.some(({ status, at }) => status === "accepted" && Date.parse(at) > fixes[0]!.times.from),
  );
  const isUntold = counted < fixes.length * tasks.length && (!phone.isRunning || !isSteady || seemsEarly);
  const ifFull = phone.isRunning ? "in_memory" : "maybe_lost";
  for (const fix of fixes) {
    fix.state = isUntold ? "untold" : phone.storage.isFull ? ifFull : "saved";
    fix.isRemembered &&= fix.state === "saved" && phone.isRunning;
  }
  world.ledger.fixes.push(...fixes);
  return fixes;
}

/** A dead app is started with no screen for the delivery, and mostly ended again a moment later. */
export async function drive(world: World, phone: SimulatedPhone) {
  const taken = await move(world, phone);
  const isShortRun = !phone.isRunning && world.dice.chance(0.7);
  if (!phone.isRunning) await phone.launch({ inForeground: false });
  if (!phone.isRunning) return;
  let isHandled = false;
  const fixes = await deliver(world, phone, taken, () => (isHandled = true));
  world.log.push(
    `  ${fixes.map(({ lat }) => lat)}: ${fixes[0]!.state}${isShortRun ? ", in a short run" : ""}`,
  );
  if (!isShortRun) return;

  while (!isHandled && phone.isRunning) await world.pass(250);
  await world.pass(HEADLESS_GRACE_MS);
  const hadItsChance = phone.isSignedIn && phone.link.conditions.carriesCheckIns;
  phone.kill();
  if (hadItsChance) await checkPositionArrived(world, fixes.at(-1)!);
}
