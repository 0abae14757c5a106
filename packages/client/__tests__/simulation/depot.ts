// The one server that many seeds share, each with drivers of its own.
import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import {
  type Json,
  type TestServer,
  driverDetails,
  startServer,
  succeeded,
} from "../../../../apps/server/__tests__/support";
import { saveUser } from "../../../../apps/server/src/accounts/users";

export interface Driver {
  id: string;
  login: string;
}

export class Depot {
  server!: TestServer;
  /** The true time, which the phones' clocks stray from. */
  now = Date.UTC(2030, 0);
  private feedCursor = 0;

  /** It neither hashes passwords nor syncs its database, which would cost more than the rest of a seed. */
  async open(): Promise<this> {
    this.server = await startServer({
      now: () => this.now,
      standInSignIn: () => randomUUID(),
      databaseUrl: undefined,
    });
    await sql`pragma synchronous = off`.execute(this.server.app.services.db);
    return this;
  }

  async addDriver(): Promise<Driver> {
    const { password, ...details } = driverDetails();
    const driver = { ...details, id: randomUUID(), login: randomUUID().slice(0, 30), passwordHash: password };
    const vehicleId = await this.server.dispatch.addVehicle({ odometerKm: 150_000 });
    await this.server.app.services.write((tx) =>
      saveUser(tx, {
        ...driver,
        vehicleId,
        origin: "issued",
        approval: "approved",
        rejectionReason: null,
        createdAt: this.now,
      }),
    );
    return driver;
  }

  endSessions({ id }: Driver) {
    const { write, sessions } = this.server.app.services;
    return write((tx) => sessions.end(tx, id, null));
  }

  /** The entries since the last call. */
  async readFeed(): Promise<{ type: string; data: Json }[]> {
    const page = await succeeded(
      this.server.dispatch.get(`/dispatch/feed?after=${this.feedCursor}&limit=1000`),
    );
    this.feedCursor = page.next;
    return page.entries;
  }
}
