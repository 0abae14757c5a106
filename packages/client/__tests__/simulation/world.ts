// Two drivers, two phones, and a ledger of what the app has told them is saved.
import type { Fix } from "@haulpost/core";
import { pointsOf } from "../../../../apps/server/__tests__/support";
import { ClientError } from "../../src/errors";
import { ManualClock, Phone } from "../support";
import type { Depot, Driver } from "./depot";
import { Dice } from "./dice";

export interface LedgerReport {
  phone: Phone;
  driverId: string;
  at: string;
  /** What it must hold: one version, or more if a kill left a correction in doubt. */
  versions: object[];
}

export interface LedgerFix extends Fix {
  /** The tasks that were under way, as far as its phone knew. */
  taskIds: string[];
  /** False when a kill, a full store or a clock set back may rightly have cost it. */
  isOwed: boolean;
}

export interface LedgerTask {
  id: string;
  /** When each of its statuses was tapped, and on which phone. */
  taps: { status: string; at: number; phone: Phone }[];
  isWithdrawn: boolean;
  /** The dispatcher took a step back or added one. */
  isRewritten: boolean;
}

export class World {
  readonly dice: Dice;
  readonly phones: Phone[];
  readonly drivers: Driver[] = [];
  readonly tasks: LedgerTask[] = [];
  readonly reports = new Map<string, LedgerReport>();
  readonly fixes: LedgerFix[] = [];
  /** The times of every tap on Send, answered or not. */
  readonly tapTimes = new Set<string>();
  readonly lostPhotoIds = new Set<string>();
  /** The most steps that a phone has shown as done, by phone, driver and task. */
  readonly progress = new Map<string, number>();
  readonly log: string[] = [];

  constructor(
    readonly depot: Depot,
    seed: number,
  ) {
    this.dice = new Dice(seed);
    this.phones = [0, 1].map(() => new Phone(depot.server.url, { clock: new ManualClock(depot.now) }));
    for (const phone of this.phones) phone.network.isOneAtATime = true;
  }

  get dispatch() {
    return this.depot.server.dispatch;
  }

  async setUp() {
    this.drivers.push(await this.depot.addDriver(), await this.depot.addDriver());
    for (const driver of [this.drivers[0]!, this.dice.pick(this.drivers)!]) await this.assignTask(driver);
    for (const phone of this.phones) {
      await phone.launch();
      await phone.signIn((phone === this.phones[0] ? this.drivers[0]! : this.dice.pick(this.drivers)!).login);
    }
  }

  async assignTask(driver: Driver) {
    const points = this.dice.chance(0.7) ? pointsOf("load", "unload") : pointsOf("load", "unload", "return");
    // Distinct starts, so that the order of the list does not depend on ids.
    const windowStart = new Date(this.depot.now + this.tasks.length).toISOString();
    const windowEnd = new Date(this.depot.now + 8 * 3_600_000).toISOString();
    const { id } = await this.dispatch.assignTask(driver.id, { points, windowStart, windowEnd });
    this.tasks.push({ id, taps: [], isWithdrawn: false, isRewritten: false });
  }

  task = (taskId: string) => this.tasks.find(({ id }) => id === taskId)!;

  async pass(ms: number) {
    this.depot.now += ms;
    for (const phone of this.phones) await phone.wait(ms);
  }

  /** Starts something that a fault may refuse, delay or kill, and goes on once the phone is quiet. */
  async attempt(phone: Phone, action: Promise<unknown>) {
    let crash: unknown;
    action.catch((error) => (crash = error instanceof ClientError ? undefined : error));
    await phone.settle();
    if (crash) throw crash;
  }
}
