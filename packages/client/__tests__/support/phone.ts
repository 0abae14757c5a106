import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import type { Fix } from "@haulpost/core";
import { PASSWORD, makeJpeg } from "../../../../apps/server/__tests__/support";
import {
  type Client,
  type Device,
  type DriverSession,
  type LocalPhoto,
  type Notice,
  createClient,
  noticeKey,
} from "../../src";
import { ManualClock } from "./clock";
import { FakeLocator } from "./locator";
import { FaultyNetwork } from "./network";
import { CappedStorage, FakePhotoFiles, FakeVault } from "./storage";

export interface PhoneOptions {
  /** By default a socket never connects, so that no push disturbs a test. */
  openSocket?: Device["openSocket"];
  clock?: ManualClock;
}

const NEVER = new Promise<never>(() => {});
const WRITES = ["setItem", "removeItem", "write", "clear", "remove"];
const silentSocket = () =>
  Object.assign(new EventTarget(), { send() {}, close() {} }) as unknown as WebSocket;

let sampleJpeg: Promise<Buffer> | undefined;

/** A fake phone running the real client. Its storage, files and clock outlive the app on it. */
export class Phone {
  readonly storage = new CappedStorage();
  readonly vault = new FakeVault();
  readonly signOutVault = new FakeVault();
  readonly photoFiles = new FakePhotoFiles();
  readonly locator = new FakeLocator();
  /** Every notice ever shown, and by key those that still are. */
  readonly notices: Notice[] = [];
  readonly shownNotices = new Map<string, Notice>();
  batteryPct: number | null = 80;
  readonly clock: ManualClock;
  readonly network: FaultyNetwork;
  readonly logged: string[] = [];
  private app!: Client;
  isRunning = false;
  /** The app is killed in place of a write, once this many more have gone through. */
  writesUntilKill = Infinity;
  private process = { isDead: true };

  constructor(
    readonly serverUrl: string,
    private readonly options: PhoneOptions = {},
  ) {
    this.clock = options.clock ?? new ManualClock();
    this.network = new FaultyNetwork(this.clock);
  }

  /** The same part, but once the process is dead no call does anything or ever returns. */
  private mortal<Part extends object>(part: Part, process: { isDead: boolean }): Part {
    return new Proxy(part, {
      get:
        (_, name: string) =>
        async (...args: unknown[]) => {
          if (!process.isDead && WRITES.includes(name) && this.writesUntilKill-- <= 0) this.kill();
          if (process.isDead) return NEVER;
          return Reflect.get(part, name)
            .apply(part, args)
            .finally(() => process.isDead && NEVER);
        },
    });
  }

  /** Starts the app, killing it first if it runs, and waits until it is quiet. */
  async launch({ inForeground = true } = {}): Promise<this> {
    this.kill();
    const process = (this.process = { isDead: false });
    this.isRunning = true;
    const device: Device = {
      storage: this.mortal(this.storage, process),
      tokenVault: this.mortal(this.vault, process),
      signOutVault: this.mortal(this.signOutVault, process),
      photoFiles: this.mortal(this.photoFiles, process),
      locator: this.mortal(this.locator, process),
      clock: { now: this.clock.now, after: (ms, run) => this.clock.after(ms, () => process.isDead || run()) },
      notices: {
        show: (notice) => {
          if (process.isDead) return;
          this.notices.push(notice);
          this.shownNotices.set(noticeKey(notice.target), notice);
        },
        showLater() {},
        clear: (target) => void (process.isDead || this.shownNotices.delete(noticeKey(target))),
        clearAll: () => void (process.isDead || this.shownNotices.clear()),
      },
      batteryPct: async () => this.batteryPct,
      log: (line) => void this.logged.push(line),
      openSocket: this.options.openSocket ?? silentSocket,
      newId: randomUUID,
    };
    const network = this.mortal(this.network, process);
    this.app = createClient({
      serverUrl: this.serverUrl,
      device,
      adapter: (config) => network.adapter(config),
    });
    this.client.setForeground(inForeground);
    await this.settle();
    return this;
  }

  /** Ends the process with no chance to finish anything. A request already sent still reaches the server. */
  kill() {
    if (!this.isRunning) return;
    this.isRunning = false;
    this.process.isDead = true;
    this.writesUntilKill = Infinity;
    this.client.close();
  }

  /** Resolves once nothing more can happen without the clock moving. */
  settle = async () => {
    for (await setImmediate(); this.network.inFlight.size > 0; await setImmediate())
      await Promise.allSettled(this.network.inFlight);
  };

  /** Lets time pass, and everything that it sets off finish. */
  async wait(ms: number) {
    await this.settle();
    await this.clock.advance(ms, this.settle);
  }

  async signIn(login: string, password = PASSWORD): Promise<this> {
    await this.client.session.signIn({ login, password });
    await this.settle();
    return this;
  }

  goOffline() {
    this.network.failAll("lost_request");
    this.client.setConnected(false);
  }

  async goOnline() {
    this.network.heal();
    this.client.setConnected(true);
    await this.settle();
  }

  async takePhoto(bytes?: Uint8Array): Promise<LocalPhoto> {
    const id = randomUUID();
    this.photoFiles.files.set(id, bytes ?? (await (sampleJpeg ??= makeJpeg(16, 12))));
    return { id, takenAt: new Date(this.clock.now()).toISOString(), width: 16, height: 12 };
  }

  /** An accurate fix in Warsaw, taken now. */
  fix = (changes: Partial<Fix> = {}): Fix => ({
    lat: 52.2,
    lng: 21,
    accuracyM: 8,
    speedKmh: 70,
    at: this.clock.now(),
    ...changes,
  });

  /** The client, with the parts of whichever driver's session is open. */
  get client() {
    return { ...this.app.session.store.getState().driver, ...this.app } as DriverSession & Client;
  }

  get outbox() {
    return this.client.outbox.store.getState();
  }

  get session() {
    return this.client.session.store.getState();
  }

  get tasks() {
    return this.client.tasks?.store.getState().tasks ?? [];
  }

  task(taskId: string) {
    const task = this.tasks.find(({ id }) => id === taskId);
    if (!task) throw new Error(`The phone does not show task ${taskId}`);
    return task;
  }
}
