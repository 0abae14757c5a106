import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import type { ChannelCounters } from "../events/event-bus";

const COUNTER_COLUMNS = ["id", "scope", "lastSeq", "lastRemovalSeq", "lastAlertSeq"] as const;

/** Of the given channels, or of every channel that has a message. */
export function readCounters(db: Db, ids?: readonly string[]): Promise<ChannelCounters[]> {
  const query = db.selectFrom("channels").select(COUNTER_COLUMNS);
  return (ids ? query.where("id", "in", ids) : query.where("lastSeq", ">", 0)).execute();
}

/** Saves counters that have moved on, and has every node deliver what is new. Needs the chat lock. */
export async function saveCounters(tx: Tx, channel: ChannelCounters): Promise<void> {
  const { id, lastSeq, lastRemovalSeq, lastAlertSeq } = channel;
  await tx.db
    .updateTable("channels")
    .set({ lastSeq, lastRemovalSeq, lastAlertSeq })
    .where("id", "=", id)
    .execute();
  tx.publish("channel-advanced", channel);
}

/** For each driver, a number that grows with every direct or dispatcher message in their channels. */
export async function readChatMarks(db: Db, userIds: readonly string[]): Promise<Map<string, number>> {
  if (userIds.length === 0) return new Map();
  // Channels that were left count too, so that leaving one cannot cancel out a new message.
  const rows = await db
    .selectFrom("memberships")
    .innerJoin("channels", "channels.id", "channelId")
    .select(({ fn }) => ["userId", fn.sum<number>("lastAlertSeq").as("mark")])
    .where("userId", "in", userIds)
    .groupBy("userId")
    .execute();
  return new Map(rows.map(({ userId, mark }) => [userId, mark]));
}
