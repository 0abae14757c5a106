import { DISPATCHER_ID, REMOVED_CONTENT } from "@haulpost/core";
import { amendFeed } from "../feed/entries";
import { refuse } from "../http/refusal";
import { deletePhoto } from "../photos/photos";
import type { Services } from "../services";
import { type Reader, isOpenTo, isOpenToDispatcher, lockChat } from "./access";
import { readCounters, saveCounters } from "./counters";

/**
 * Erases a message's content. The row stays, so the channel's numbers keep running without a hole
 * and a late retry cannot bring the message back. Its sender may remove it, and so may the dispatcher.
 */
export async function removeMessage(
  { write, photoFiles }: Services,
  id: string,
  { userId, approval }: Reader,
): Promise<void> {
  const fileKey = await write(async (tx) => {
    const { db } = tx;
    await lockChat(tx);
    const message = await db.selectFrom("messages").selectAll().where("id", "=", id).executeTakeFirst();
    const [channel] = message ? await readCounters(db, [message.channelId]) : [];
    if (!message || !channel) throw refuse.notFound();
    const mayRemove =
      userId === DISPATCHER_ID ? isOpenToDispatcher(channel.scope) : userId === message.senderId;
    if (!mayRemove) throw refuse.notFound();
    if (!isOpenTo(approval, channel.scope)) throw refuse.notApproved();
    if (message.removalSeq !== null) return null;

    const removalSeq = channel.lastRemovalSeq + 1;
    await db
      .updateTable("messages")
      .set({ ...REMOVED_CONTENT, removalSeq })
      .where("id", "=", id)
      .execute();
    await amendFeed(tx, "message.posted", id, { ...REMOVED_CONTENT, removed: true });
    await saveCounters(tx, { ...channel, lastRemovalSeq: removalSeq });
    return message.photoId === null ? null : deletePhoto(tx, message.photoId);
  });
  if (fileKey !== null) await photoFiles.remove(fileKey);
}
