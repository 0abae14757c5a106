// Pings are stored in order of arrival, so a commit writes a page or two however many trucks it is for.
// The index by task would cost a page for each truck, so it is filled in bulk, and until then each node
// finds the newest pings in its own copy of them.
import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { PingRow } from "../db/schema/pings";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import type { EventBus } from "../events/event-bus";

/** Indexing holds up other requests, for a time that grows with both of these. */
const MOST_UNINDEXED = { pings: 12_000, tasks: 1500 };
const ROWS_PER_INSERT = 100;

/** The committed pings that `pingsByTask` lacks. */
export class UnindexedPings {
  lastSeq: number;
  private readonly byTask = new Map<string, Map<number, PingRow>>();

  constructor(readonly indexedSeq: number) {
    this.lastSeq = indexedSeq;
  }

  get isFull(): boolean {
    return this.lastSeq - this.indexedSeq >= MOST_UNINDEXED.pings || this.byTask.size >= MOST_UNINDEXED.tasks;
  }

  has(taskId: string, datedAt: number): boolean {
    return this.byTask.get(taskId)?.has(datedAt) ?? false;
  }

  of(taskId: string): PingRow[] {
    return [...(this.byTask.get(taskId)?.values() ?? [])];
  }

  add(ping: PingRow): void {
    const ofTask = this.byTask.get(ping.taskId);
    if (ofTask) ofTask.set(ping.datedAt, ping);
    else this.byTask.set(ping.taskId, new Map<number, PingRow>().set(ping.datedAt, ping));
    this.lastSeq = Math.max(this.lastSeq, ping.seq);
  }
}

const selectEnds = prepared((db) =>
  db
    .selectFrom("pingIndexMark")
    .select(["indexedSeq", sql<number | null>`(select max(seq) from pings)`.as("maxSeq")]),
);

/** Only indexed pings are ever deleted, so `lastSeq` never goes back. */
export async function readPingLogEnds(db: Db): Promise<{ indexedSeq: number; lastSeq: number }> {
  const [ends] = await selectEnds(db);
  if (!ends) throw new Error("The table pingIndexMark has lost its row.");
  return { indexedSeq: ends.indexedSeq, lastSeq: Math.max(ends.indexedSeq, ends.maxSeq ?? 0) };
}

/** Held to the commit, so pings become visible in the order of their numbers, and a reader passes none. */
export const lockPings = (tx: Tx): Promise<void> => tx.lock("pings");

/** Given only one end, PostgreSQL may expect a third of the table, and read all of it. */
const pingsBetween = (db: Db, after: number, upTo: number) =>
  db.selectFrom("pings").where("seq", ">", after).where("seq", "<=", upTo);

/** Brings `pingsByTask` up to date. With `floor`, as after a restore, later pings are numbered above it. */
export async function indexPings(tx: Tx, floor = 0): Promise<void> {
  const { db } = tx;
  await lockPings(tx);
  const { indexedSeq, lastSeq } = await readPingLogEnds(db);
  const columns = ["taskId", "datedAt", "seq"] as const;
  await db
    .insertInto("pingsByTask")
    .columns(columns)
    .expression(pingsBetween(db, indexedSeq, lastSeq).select(columns))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .updateTable("pingIndexMark")
    .set({ indexedSeq: Math.max(lastSeq, floor) })
    .execute();
}

const insertPings = prepared((db, pings: PingRow[]) => db.insertInto("pings").values(pings));
const selectBetween = prepared((db, after: number, upTo: number) =>
  pingsBetween(db, after, upTo).selectAll(),
);

export class PingLog {
  private copy = new UnindexedPings(0);

  constructor(eventBus: EventBus) {
    // A database that failed over may have lost its last commits.
    eventBus.on("resync", () => (this.copy = new UnindexedPings(0)));
  }

  /** Checked against the database at every call, so it holds what other nodes stored too. */
  async unindexed(db: Db): Promise<UnindexedPings> {
    const knownSeq = this.copy.lastSeq;
    const { indexedSeq, lastSeq } = await readPingLogEnds(db);
    if (indexedSeq !== this.copy.indexedSeq || lastSeq < knownSeq) this.copy = new UnindexedPings(indexedSeq);
    const { copy } = this;
    if (copy.lastSeq < lastSeq)
      for (const ping of await selectBetween(db, copy.lastSeq, lastSeq)) copy.add(ping);
    return copy;
  }
}

/** `unindexed` must have been read under `lockPings`, and the pings numbered on from its last. */
export async function appendPings(tx: Tx, unindexed: UnindexedPings, pings: PingRow[]): Promise<void> {
  for (let start = 0; start < pings.length; start += ROWS_PER_INSERT)
    await insertPings(tx.db, pings.slice(start, start + ROWS_PER_INSERT));
  if (unindexed.isFull) await indexPings(tx);
  else tx.afterCommit(() => pings.forEach((ping) => unindexed.add(ping)));
}
