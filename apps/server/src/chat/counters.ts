import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import type { ChannelCounters } from "../events/event-bus";

const COUNTER_COLUMNS = ["id", "scope", "lastSeq", "lastRemovalSeq"] as const;

/** Of the given channels, or of every channel that has a message. */
export function readCounters(db: Db, ids?: readonly string[]): Promise<ChannelCounters[]> {
  const query = db.selectFrom("channels").select(COUNTER_COLUMNS);
  return (ids ? query.where("id", "in", ids) : query.where("lastSeq", ">", 0)).execute();
}

/** Saves counters that have moved on, and has every node deliver what is new. Needs the chat lock. */
export async function saveCounters(tx: Tx, channel: ChannelCounters): Promise<void> {
  const { id, lastSeq, lastRemovalSeq } = channel;
  await tx.db.updateTable("channels").set({ lastSeq, lastRemovalSeq }).where("id", "=", id).execute();
  tx.publish("channel-advanced", channel);
}
