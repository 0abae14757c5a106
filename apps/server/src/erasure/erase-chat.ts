import { REMOVED_CONTENT, text } from "@haulpost/core";
import { sql } from "kysely";
import { lockChat } from "../chat/access";
import { readCounters, saveCounters } from "../chat/counters";
import type { Tx } from "../db/write";
import type { ChannelCounters } from "../events/event-bus";
import { amendFeed } from "../feed/entries";

const senderName = text.common.erasedDriver;

/** Each message is numbered as a removal, so that the phones that hold it drop it too. */
async function eraseMessages(tx: Tx, channel: ChannelCounters, senderId: string): Promise<void> {
  const { db } = tx;
  const theirs = { channelId: channel.id, senderId };
  const numbered = db
    .selectFrom("messages")
    .select(["id", sql<number>`${channel.lastRemovalSeq} + row_number() over (order by seq)`.as("number")])
    .where((is) => is.and(theirs))
    .where("removalSeq", "is", null);
  const { numUpdatedRows } = await db
    .updateTable("messages")
    .from(numbered.as("numbered"))
    .set(({ ref }) => ({ ...REMOVED_CONTENT, removalSeq: ref("numbered.number") }))
    .whereRef("messages.id", "=", "numbered.id")
    .executeTakeFirst();
  if (numUpdatedRows > 0)
    await saveCounters(tx, { ...channel, lastRemovalSeq: channel.lastRemovalSeq + Number(numUpdatedRows) });

  const all = await db
    .updateTable("messages")
    .set({ senderName })
    .where((is) => is.and(theirs))
    .where("removalSeq", "is not", null)
    .returning("id")
    .execute();
  if (channel.scope !== "support") return;
  for (const { id } of all)
    await amendFeed(tx, "message.posted", id, { ...REMOVED_CONTENT, removed: true, senderName });
}

/** After the commit, give the keys to `photoFiles.remove`. */
export async function eraseChat(tx: Tx, userId: string): Promise<string[]> {
  const { db } = tx;
  await lockChat(tx);
  // Leaving every thread also refuses a message that is still on its way.
  const memberships = await db
    .updateTable("memberships")
    .set({ joined: 0 })
    .where("userId", "=", userId)
    .returning(["channelId", "peerId"])
    .execute();
  const channelIds = memberships.map(({ channelId }) => channelId);
  for (const channel of await readCounters(db, channelIds)) await eraseMessages(tx, channel, userId);
  for (const { peerId } of memberships) if (peerId) tx.publish("channels-changed", { userId: peerId });

  await db
    .deleteFrom("blocks")
    .where((is) => is.or({ userId, blockedId: userId }))
    .execute();
  const photos = await db
    .deleteFrom("photos")
    .where((is) => is.and({ uploaderId: userId, ownerType: "message" }))
    .returning("fileKey")
    .execute();
  return photos.map(({ fileKey }) => fileKey);
}
