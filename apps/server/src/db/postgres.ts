import { randomUUID } from "node:crypto";
import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import type { EventBus } from "../events/event-bus";
import { EVENT_CHANNEL, type EventEnvelope, listenForEvents } from "./postgres-listener";
import type { Store } from "./store";
import type { Tables } from "./tables";

function connectionSettings(url: string): pg.ClientConfig {
  const types = new pg.TypeOverrides();
  // Times and counts all fit a number, which is what SQLite gives.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return {
    connectionString: url,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    query_timeout: 30_000,
    // A node that vanishes mid-transaction must not keep its locks.
    idle_in_transaction_session_timeout: 30_000,
  };
}

export async function openPostgres(url: string, eventBus: EventBus): Promise<Store> {
  const settings = connectionSettings(url);
  const node = randomUUID();
  const stopListening = await listenForEvents(settings, node, eventBus);

  const pool = new pg.Pool(settings);
  // A lost connection also fails its query, which is where it is handled. Unheard, it would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    engine: "postgres",
    db,
    lock: async (transaction, name) => {
      await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
    },
    broadcast: async (transaction, published) => {
      const payloads = published.map((event) => JSON.stringify({ node, event } satisfies EventEnvelope));
      await sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
        transaction,
      );
    },
    close: async () => {
      await stopListening();
      await db.destroy();
    },
  };
}
