import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { FastifyInstance } from "fastify";
import { type ServerOptions, buildServer } from "../../src/app";
import { Caller } from "./caller";
import { createDatabase } from "./database";
import { TestDispatcher } from "./dispatcher";
import { DISPATCH_KEY } from "./samples";

/** The real server on a loopback port. Its address stays the same across restarts. */
export class TestServer {
  app!: FastifyInstance;
  url = "";
  dispatch!: TestDispatcher;
  /** Calls with no token. */
  anonymous!: Caller;
  /** Set when its time can be moved on, so that it passes for its phones and itself alike. */
  clock?: ReturnType<typeof movableClock>;

  constructor(
    readonly options: ServerOptions,
    private readonly removeStore: () => Promise<void> = async () => {},
  ) {}

  async start(): Promise<this> {
    this.app = await buildServer(this.options);
    this.url = await this.app.listen({
      host: "127.0.0.1",
      port: this.url ? Number(new URL(this.url).port) : 0,
    });
    this.dispatch = new TestDispatcher(this.url, this.options.dispatchKey);
    this.anonymous = new Caller(this.url);
    return this;
  }

  /** Keeps the data, for a later `start`. */
  async stop(): Promise<void> {
    await this.app.close();
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  /** Another node on the same PostgreSQL database and photo folder. Close it before this one. */
  addNode = () => new TestServer(this.options).start();

  /** Stops for good and deletes the data. */
  async close(): Promise<void> {
    await this.stop();
    await this.removeStore();
  }
}

/** With a fresh temporary folder and SQLite, or a fresh PostgreSQL database when TEST_DATABASE_URL is set. */
export async function startServer(options: Partial<ServerOptions> = {}): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), "haulpost-"));
  const database = await createDatabase();
  const server = new TestServer(
    { dataDir, databaseUrl: database.url, dispatchKey: DISPATCH_KEY, ...options },
    async () => {
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  );
  return server.start();
}

/** Runs with real time, and can be moved on. Give its `now` to `startServer`. */
export function movableClock() {
  let offsetMs = 0;
  return { now: () => Date.now() + offsetMs, advance: (ms: number) => void (offsetMs += ms) };
}
