import type { Kysely } from "kysely";
import type { BusEvent } from "../events/event-bus";
import type { Engine } from "./columns";
import type { StoreIdentityRow } from "./schema/identity";
import type { Tables } from "./tables";

/**
 * Queries run unchanged on SQLite and PostgreSQL. So times are epoch milliseconds in `bigint` columns,
 * flags are 0 or 1, JSON is text, and nothing relies on `LIKE`, `lower()` or the order of NULLs.
 */
export type Db = Kysely<Tables>;

/** A database, and the little that differs between the two engines. */
export interface Store {
  engine: Engine;
  db: Db;
  /** For a migration or a move, whose statements may take minutes. */
  longTransaction<Result>(work: (transaction: Db) => Promise<Result>): Promise<Result>;
  /** Holds a named lock until the transaction ends. */
  lock(transaction: Db, name: string): Promise<void>;
  /** Tells the other nodes, if and when the transaction commits. */
  broadcast(transaction: Db, events: readonly BusEvent[]): Promise<void>;
  /** SQLite's journal keeps the old content of changed pages, which an erasure must not leave behind. */
  emptyJournal(): Promise<void>;
  close(): Promise<void>;
}

/** Never cached, since `mark-restored` changes it from another process. */
export const readStoreIdentity = (db: Db): Promise<StoreIdentityRow> =>
  db.selectFrom("storeIdentity").selectAll().executeTakeFirstOrThrow();
