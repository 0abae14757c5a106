import { randomUUID } from "node:crypto";
import { Socket } from "node:net";
import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import type { EventBus } from "../events/event-bus";
import { EVENT_CHANNEL, type EventEnvelope, listenForEvents } from "./postgres-listener";
import type { Db, Store } from "./store";
import type { Tables } from "./tables";

/** The listener only asks `select 1`, so it can tell a dead connection from a slow query much sooner. */
const SILENCE_MS = { listener: 5000, pool: 20_000 };
/** A node that vanishes mid-transaction must give up its locks before those who wait for them give up. */
const IDLE_TRANSACTION_MS = { usual: 15_000, long: 120_000 };

/**
 * After a failover, connections stay open and say nothing. pg's `query_timeout` would fail the query but put
 * such a connection back in the pool, so the socket itself is closed.
 */
function socketThatEndsAfterSilence(ms: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(ms, () => endAsSilent(socket));
}

const endAsSilent = (socket: Socket): void => void socket.destroy(new Error("PostgreSQL does not answer"));

function connectionSettings(url: string): pg.ClientConfig {
  const types = new pg.TypeOverrides();
  // Times and counts all fit a number, which is what SQLite gives.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return { connectionString: url, types, keepAlive: true, connectionTimeoutMillis: 10_000 };
}

function openPool(settings: pg.PoolConfig): Db {
  const pool = new pg.Pool(settings);
  // A lost connection also fails its query, which is where it is handled. Unheard, it would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export async function openPostgres(url: string, eventBus: EventBus): Promise<Store> {
  const settings = connectionSettings(url);
  const node = randomUUID();
  const poolSockets = new Set<Socket>();

  const listenerSocket = (): Socket =>
    socketThatEndsAfterSilence(SILENCE_MS.listener).once("timeout", () => poolSockets.forEach(endAsSilent));

  function poolSocket(): Socket {
    const socket = socketThatEndsAfterSilence(SILENCE_MS.pool);
    poolSockets.add(socket);
    return socket.once("close", () => poolSockets.delete(socket));
  }

  const stopListening = await listenForEvents({ ...settings, stream: listenerSocket }, node, eventBus);
  const db = openPool({
    ...settings,
    stream: poolSocket,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS.usual,
  });

  return {
    engine: "postgres",
    db,
    longTransaction: (work) => {
      const own = openPool({ ...settings, idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS.long });
      return own
        .transaction()
        .execute(work)
        .finally(() => own.destroy());
    },
    lock: async (transaction, name) => {
      await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
    },
    broadcast: async (transaction, published) => {
      const payloads = published.map((event) => JSON.stringify({ node, event } satisfies EventEnvelope));
      await sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
        transaction,
      );
    },
    emptyJournal: async () => {},
    close: async () => {
      await stopListening();
      await db.destroy();
    },
  };
}
