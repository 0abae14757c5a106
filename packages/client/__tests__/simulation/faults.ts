// What the network and the phone do to a driver.
import type { Dice } from "./dice";
import { type Conditions, PERFECT, type RequestFault } from "./link";
import type { SimulatedPhone } from "./phone";
import type { World } from "./world";

const anyFault = (dice: Dice) =>
  dice.weighted<RequestFault | null>([
    [10, null],
    [3, "lost_reply"],
    [2, { replyDelayMs: dice.between(1000, 14_000) }],
    [1, "lost_request"],
    [1, "cut"],
    [1, "hang"],
    [1, "portal"],
    [1, "unavailable"],
  ]);

/** From 15 to 100 kbit/s. */
export const slowLink = (dice: Dice): Conditions => ({
  ...PERFECT,
  bytesPerSecond: dice.between(1900, 12_500),
  roundTripMs: dice.between(300, 900),
});

const FAULTY = { ...PERFECT, carriesCheckIns: false };

const NETWORKS = {
  perfect: () => PERFECT,
  flaky: (dice) => ({
    ...FAULTY,
    sockets: dice.chance(0.3) ? "silent" : "open",
    fault: () => anyFault(dice),
  }),
  slow: slowLink,
  slowWithCuts: (dice) => ({
    ...slowLink(dice),
    carriesCheckIns: false,
    fault: () => (dice.chance(0.2) ? "cut" : null),
  }),
  dead: () => ({ ...FAULTY, sockets: "refused", fault: () => "lost_request" }),
  portal: () => ({ ...FAULTY, sockets: "refused", fault: () => "portal" }),
  photosHang: () => ({ ...PERFECT, fault: (route) => (route === "POST /photos" ? "hang" : null) }),
} satisfies Record<string, (dice: Dice) => Conditions>;

export function changeNetwork({ dice, log }: World, phone: SimulatedPhone) {
  const name = dice.weighted<keyof typeof NETWORKS>([
    [2, "perfect"],
    [5, "flaky"],
    [2, "slow"],
    [2, "slowWithCuts"],
    [4, "dead"],
    [1, "portal"],
    [1, "photosHang"],
  ]);
  log.push(`  ${name}`);
  phone.link.change(NETWORKS[name](dice));
  if (phone.isRunning && dice.chance(0.4)) phone.client.setConnected(true);
}

export function armKill({ dice }: World, phone: SimulatedPhone) {
  phone.writesUntilKill = dice.between(0, 8);
}

export function swipeAway(_: World, phone: SimulatedPhone) {
  phone.kill();
}

export function fillOrFreeStore({ dice }: World, phone: SimulatedPhone) {
  phone.storage.isFull = !phone.storage.isFull && dice.chance(0.6);
}

export function jumpClock({ dice, log }: World, phone: SimulatedPhone) {
  const minutes = dice.pick([-600, -60, -5, 0, 0, 5, 60, 600])!;
  phone.wrongClock.set(minutes * 60_000);
  log.push(`  ${minutes} minutes ahead`);
}

export function changePermission({ dice }: World, phone: SimulatedPhone) {
  phone.locator.permission = dice.pick(["always", "always", "foreground", "denied"] as const)!;
}

export function losePhoto({ dice, ledger }: World, phone: SimulatedPhone) {
  const id = dice.pick([...phone.photoFiles.files.keys()].slice(-2));
  if (id === undefined) return;
  phone.photoFiles.files.delete(id);
  ledger.lostPhotoIds.add(id);
}

export const expireSession = ({ server, dice, drivers }: World) => server.endSessions(dice.pick(drivers)!);
