import { DISPATCHER_ID } from "@haulpost/core";
import { amendFeed } from "../feed/entries";
import { refuse } from "../http/refusal";
import { deletePhoto } from "../photos/photos";
import type { Services } from "../services";
import { isOpenToDispatcher, lockChat } from "./access";
import { readCounters, saveCounters } from "./counters";

const ERASED = { text: "", photoId: null, photoWidth: null, photoHeight: null };

/**
 * Erases a message's text and photo. The row stays, so the channel's numbers keep running without a hole
 * and a late retry cannot bring the message back. `removerId` is its sender, or `DISPATCHER_ID`.
 */
export async function removeMessage(
  { write, photoFiles }: Services,
  id: string,
  removerId: string,
): Promise<void> {
  const fileKey = await write(async (tx) => {
    const { db } = tx;
    await lockChat(tx);
    const message = await db.selectFrom("messages").selectAll().where("id", "=", id).executeTakeFirst();
    const [channel] = message ? await readCounters(db, [message.channelId]) : [];
    if (!message || !channel) throw refuse.notFound();
    const mayRemove =
      removerId === DISPATCHER_ID ? isOpenToDispatcher(channel.scope) : removerId === message.senderId;
    if (!mayRemove) throw refuse.notFound();
    if (message.removalSeq !== null) return null;

    const removalSeq = channel.lastRemovalSeq + 1;
    await db
      .updateTable("messages")
      .set({ ...ERASED, removalSeq })
      .where("id", "=", id)
      .execute();
    await amendFeed(tx, "message.posted", id, { ...ERASED, removed: true });
    await saveCounters(tx, { ...channel, lastRemovalSeq: removalSeq });
    return message.photoId === null ? null : deletePhoto(tx, message.photoId);
  });
  if (fileKey !== null) await photoFiles.remove(fileKey);
}
