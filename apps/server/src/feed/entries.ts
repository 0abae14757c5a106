import type { FeedData, FeedType } from "@haulpost/core";
import { sql } from "kysely";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";

/**
 * Adds an entry for the dispatch system. Call it last, after the transaction's other locks.
 *
 * The lock is held to the commit, so entries become visible in the order of their numbers. With a database
 * sequence, a reader could pass a number whose transaction has yet to commit, and never see that entry.
 */
export async function appendToFeed<Type extends FeedType>(
  tx: Tx,
  type: Type,
  data: FeedData<Type>,
  receivedAt: number,
): Promise<void> {
  await tx.lock("feed");
  const seq = sql<number>`(select max(seq) + 1 from (
    select max(seq) as seq from feed union all select "numberFloor" from "storeIdentity") as highest)`;
  const { id: recordId = "" } = data as { id?: string };
  await tx.db
    .insertInto("feed")
    .values({ seq, type, receivedAt, recordId, data: JSON.stringify(data) })
    .execute();
  tx.publish("feed-appended", null);
}

export async function findFeedEntry<Type extends FeedType>(
  db: Db,
  type: Type,
  recordId: string,
): Promise<{ seq: number; data: FeedData<Type> } | undefined> {
  const entry = await db
    .selectFrom("feed")
    .select(["seq", "data"])
    .where((is) => is.and({ recordId, type }))
    .executeTakeFirst();
  return entry && { seq: entry.seq, data: JSON.parse(entry.data) as FeedData<Type> };
}

/** Overwrites fields of a record's entry, if it has one. The entry keeps its place, so nobody reads it twice. */
export async function amendFeed({ db }: Tx, type: FeedType, recordId: string, fields: object): Promise<void> {
  const entry = await findFeedEntry(db, type, recordId);
  if (!entry) return;
  const data = JSON.stringify({ ...entry.data, ...fields });
  await db.updateTable("feed").set({ data }).where("seq", "=", entry.seq).execute();
}
