// One seed's two drivers, with their phones, trucks and tasks.
import type { PointKind } from "@haulpost/core";
import { iso } from "../../../../apps/server/__tests__/support";
import { ClientError } from "../../src/errors";
import { ManualClock } from "../support";
import { Dice } from "./dice";
import { Ledger } from "./ledger";
import { SimulatedPhone } from "./phone";
import type { Driver, FeedEntry, SimulatedServer } from "./server";

const HOUR_MS = 3_600_000;
const FIRST_ODOMETER_KM = 150_000;

export class World {
  readonly dice: Dice;
  readonly phones: SimulatedPhone[];
  readonly drivers: Driver[] = [];
  readonly ledger = new Ledger();
  readonly log: string[] = [];
  changesToRepeat: SimulatedServer["dispatch"]["changes"] = [];
  private readonly feed: FeedEntry[] = [];
  private stops = 0;

  constructor(
    readonly server: SimulatedServer,
    seed: number,
  ) {
    this.dice = new Dice(seed);
    server.clock = new ManualClock(Date.UTC(2030, 0) + seed * 24 * HOUR_MS);
    const names = this.dice.chance(0.5) ? ["phone 0"] : ["phone 0", "phone 1"];
    this.phones = names.map((name) => new SimulatedPhone(name, server));
    for (const phone of this.phones) {
      phone.onMemoryLost = () => this.ledger.settleFixesInMemory(phone, "maybe_lost");
      phone.hasTrueFixTimes = this.dice.chance(0.5);
      phone.link.onAnswer = (route, { status }, sentAt) => {
        if (route === "POST /check-in" && status === 200) this.noteCheckIn(phone, sentAt);
      };
      phone.link.log = (line) => this.log.push(`    ${iso(this.now).slice(11, 23)} ${phone.name} ${line}`);
    }
  }

  get dispatch() {
    return this.server.dispatch;
  }

  get now() {
    return this.server.clock.now();
  }

  private noteCheckIn(phone: SimulatedPhone, sentAt: number) {
    const isSureToBeStored = !phone.storage.isFull && phone.writesUntilKill === Infinity && phone.isSignedIn;
    const { link, wrongClock } = phone;
    wrongClock.noteCheckIn(sentAt, isSureToBeStored);
    for (const { id, report } of phone.isSignedIn ? phone.outbox.items : []) {
      const tap = this.ledger.tapOf(report);
      const hasMoved = wrongClock.isCorrected && !tap?.knownErrors.includes(wrongClock.errorMs);
      if (tap) tap.mustBeDoubted ??= hasMoved && isSureToBeStored && !link.offeredIds.has(id);
    }
  }

  /** Without what a restore has lost. */
  async readFeed(): Promise<FeedEntry[]> {
    this.feed.push(...(await this.server.readFeed()));
    return this.feed;
  }

  async setUp() {
    this.dispatch.changes.length = 0;
    const { dice, drivers } = this;
    while (drivers.length < 2) drivers.push(await this.server.addDriver(await this.addTruck()));
    for (const driver of [drivers[0]!, dice.pick(drivers)!]) await this.assignTask(driver);
    for (const phone of this.phones) {
      await phone.launch();
      await phone.signIn((phone === this.phones[0] ? drivers[0]! : dice.pick(drivers)!).login);
    }
  }

  /** Each has run less than the last, so a reading filed under the wrong truck blocks one of them. */
  async addTruck(): Promise<string> {
    const odometerKm = FIRST_ODOMETER_KM - 5000 * this.ledger.odometers.size;
    const id = await this.dispatch.addVehicle({ odometerKm });
    this.ledger.odometers.set(id, odometerKm);
    return id;
  }

  newStop = (kind: PointKind) => ({
    kind,
    address: `Gate ${++this.stops}`,
    lat: 52 + this.stops / 50,
    lng: 21,
  });

  async assignTask(driver: Driver) {
    const kinds = this.dice.weighted<PointKind[]>([
      [5, ["load", "unload"]],
      [2, ["load", "unload", "return"]],
      [2, ["load", "load", "unload"]],
      [1, ["load", "unload", "unload"]],
    ]);
    const { id } = await this.dispatch.assignTask(driver.id, {
      points: kinds.map((kind, index) => ({ ...this.newStop(kind), seq: index + 1 })),
      // Distinct starts, so that the order of the list does not depend on ids.
      windowStart: iso(this.now + this.ledger.tasks.length),
      windowEnd: iso(this.now + 8 * HOUR_MS),
    });
    this.ledger.tasks.push({ id, withdrawals: [], droppedSteps: new Set(), isRewritten: false });
  }

  settle = () => this.server.connections.settle();

  async pass(ms: number) {
    await this.settle();
    await this.server.clock.advance(ms, this.settle);
  }

  /** Starts something that a fault may refuse, delay or kill, and goes on once all is quiet. */
  async attempt(action: Promise<unknown>) {
    let crash: unknown;
    action.catch((error) => (crash = error instanceof ClientError ? undefined : error));
    await this.settle();
    if (crash) throw crash;
  }
}
