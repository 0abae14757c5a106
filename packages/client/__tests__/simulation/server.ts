// The one real server that many seeds share, each with drivers of its own.
import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import {
  type Json,
  TestDispatcher,
  type TestServer,
  driverDetails,
  startServer,
  succeeded,
} from "../../../../apps/server/__tests__/support";
import { takeBackup } from "../../../../apps/server/__tests__/support/backup";
import { saveUser } from "../../../../apps/server/src/accounts/users";
import { ManualClock } from "../support";
import { Connections } from "./connections";

export interface Driver {
  id: string;
  login: string;
}

export interface FeedEntry {
  type: string;
  receivedAt: string;
  data: Json;
}

class InMemoryDispatcher extends TestDispatcher {
  /** Those that the server took, to be repeated after a restore. */
  readonly changes: { method: string; path: string; json: unknown }[] = [];

  constructor(private readonly connections: Connections) {
    super("");
  }

  override async send(method: string, path: string, json?: unknown) {
    const headers = { authorization: `Bearer ${this.token}`, "content-type": "application/json" };
    const body = Buffer.from(JSON.stringify(json) ?? "");
    const answer = await this.connections.send({ method, path, headers, body });
    if (answer.status >= 500) throw new Error(`${method} ${path} was answered ${answer.status}`);
    if (method !== "GET" && answer.status === 200) this.changes.push({ method, path, json });
    return { ...answer, headers: new Headers() };
  }
}

export class SimulatedServer {
  readonly connections = new Connections(() => this.real.app.server);
  readonly dispatch = new InMemoryDispatcher(this.connections);
  /** The true time, which the phones' clocks stray from. */
  clock = new ManualClock();
  private real!: TestServer;
  private feedCursor = 0;

  /** It neither hashes passwords nor syncs its database, which would cost more than the rest of a seed. */
  async open(): Promise<this> {
    this.real = await startServer({
      now: () => this.clock.now(),
      standInSignIn: () => randomUUID(),
      databaseUrl: undefined,
    });
    this.feedCursor = 0;
    await this.stopSyncing();
    return this;
  }

  private stopSyncing = () => sql`pragma synchronous = off`.execute(this.real.app.services.db);

  /** Gives the restore. */
  async takeBackup(): Promise<() => Promise<void>> {
    const backup = await takeBackup(this.real);
    return () =>
      this.connections.inOrder(async () => {
        this.connections.closeAll();
        await backup.restore();
        await this.stopSyncing();
      });
  }

  async close() {
    this.connections.closeAll();
    await this.real.close();
  }

  async addDriver(vehicleId: string): Promise<Driver> {
    const { password, ...details } = driverDetails();
    const driver = { ...details, id: randomUUID(), login: randomUUID().slice(0, 30) };
    await this.real.app.services.write((tx) =>
      saveUser(tx, {
        ...driver,
        passwordHash: password,
        vehicleId,
        origin: "issued",
        approval: "approved",
        rejectionReason: null,
        createdAt: this.clock.now(),
      }),
    );
    return driver;
  }

  endSessions({ id }: Driver) {
    const { write, sessions } = this.real.app.services;
    return write((tx) => sessions.end(tx, id, null));
  }

  /** The entries since the last call. */
  async readFeed(): Promise<FeedEntry[]> {
    const page = await succeeded(this.dispatch.get(`/dispatch/feed?after=${this.feedCursor}&limit=1000`));
    this.feedCursor = page.next;
    return page.entries;
  }
}
