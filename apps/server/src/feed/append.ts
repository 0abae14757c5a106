import type { FeedType } from "@haulpost/core";
import { sql } from "kysely";
import type { Tx } from "../db/write";

/**
 * Adds an entry for the dispatch system. Call it last, after the transaction's other locks.
 *
 * The lock is held to the commit, so entries become visible in the order of their numbers. With a database
 * sequence, a reader could pass a number whose transaction has yet to commit, and never see that entry.
 */
export async function appendToFeed<Data extends { id: string }>(
  tx: Tx,
  type: FeedType,
  data: Data,
  receivedAt: number,
): Promise<void> {
  await tx.lock("feed");
  const seq = sql<number>`(select coalesce(max(seq), 0) + 1 from feed)`;
  await tx.db
    .insertInto("feed")
    .values({ seq, type, receivedAt, recordId: data.id, data: JSON.stringify(data) })
    .execute();
  tx.publish("feed-appended", null);
}
