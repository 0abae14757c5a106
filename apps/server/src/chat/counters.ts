import { prepared } from "../db/prepared";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import type { ChannelCounters } from "../events/event-bus";

const COUNTER_COLUMNS = ["id", "scope", "lastSeq", "lastRemovalSeq", "lastAlertSeq"] as const;

export const readCounters = prepared<[ids: readonly string[]], ChannelCounters>((db, ids) =>
  db.selectFrom("channels").select(COUNTER_COLUMNS).where("id", "in", ids),
);

/** Of every channel that has a message. */
export const readUsedCounters = (db: Db): Promise<ChannelCounters[]> =>
  db.selectFrom("channels").select(COUNTER_COLUMNS).where("lastSeq", ">", 0).execute();

const updateCounters = prepared((db, { id, lastSeq, lastRemovalSeq, lastAlertSeq }: ChannelCounters) =>
  db.updateTable("channels").set({ lastSeq, lastRemovalSeq, lastAlertSeq }).where("id", "=", id),
);

/** Saves counters that have moved on, and has every node deliver what is new. Needs the chat lock. */
export async function saveCounters(tx: Tx, channel: ChannelCounters): Promise<void> {
  await updateCounters(tx.db, channel);
  tx.publish("channel-advanced", channel);
}

// Channels that were left count too, so that leaving one cannot cancel out a new message.
const selectMarks = prepared((db, userIds: readonly string[]) =>
  db
    .selectFrom("memberships")
    .innerJoin("channels", "channels.id", "channelId")
    .select(({ fn, eb, ref }) => [
      "userId",
      fn.sum<number>(eb("lastAlertSeq", "+", ref("lastRemovalSeq"))).as("mark"),
    ])
    .where("userId", "in", userIds)
    .groupBy("userId"),
);

/** For each driver, a number that grows with all that raises a notification or takes one down. */
export async function readChatMarks(db: Db, userIds: readonly string[]): Promise<Map<string, number>> {
  if (userIds.length === 0) return new Map();
  return new Map((await selectMarks(db, userIds)).map(({ userId, mark }) => [userId, mark]));
}
