import { type MembershipChange, text } from "@haulpost/core";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { refuse } from "../http/refusal";
import { type Reader, lockChat, requireMember } from "./access";

/** What was written before a driver joined is there to read, but is not unread. Needs the chat lock. */
export async function setJoined(db: Db, userId: string, channelId: string, isJoined: boolean): Promise<void> {
  const stored = await db
    .selectFrom("memberships")
    .select("joined")
    .where("userId", "=", userId)
    .where("channelId", "=", channelId)
    .executeTakeFirst();
  if (Boolean(stored?.joined) === isJoined) return;

  const { lastSeq } = await db
    .updateTable("channels")
    .set((value) => ({ memberCount: value("memberCount", "+", isJoined ? 1 : -1) }))
    .where("id", "=", channelId)
    .returning("lastSeq")
    .executeTakeFirstOrThrow();
  await saveMembership(db, userId, channelId, { joined: Number(isJoined), readSeq: lastSeq });
}

async function saveMembership(
  db: Db,
  userId: string,
  channelId: string,
  change: { joined: number; readSeq: number } | { muted: number },
): Promise<void> {
  await db
    .insertInto("memberships")
    .values({ userId, channelId, ...change })
    .onConflict((conflict) => conflict.columns(["userId", "channelId"]).doUpdateSet(change))
    .execute();
}

export async function changeMembership(
  tx: Tx,
  reader: Reader,
  channelId: string,
  { joined, muted }: MembershipChange,
): Promise<void> {
  const { db } = tx;
  const { userId, approval } = reader;
  await lockChat(tx);
  const channel = await db
    .selectFrom("channels")
    .select("scope")
    .where("id", "=", channelId)
    .executeTakeFirst();
  if (channel?.scope === "regional" && approval === "approved") {
    if (joined != null) await setJoined(db, userId, channelId, joined);
  } else {
    await requireMember(db, reader, channelId);
    if (joined === false) throw refuse.invalid("joined", text.chatDelivery.cannotLeave);
  }
  if (muted != null) await saveMembership(db, userId, channelId, { muted: Number(muted) });
  tx.publish("channels-changed", { userId });
}
