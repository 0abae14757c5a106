// Reading a channel's messages and removals. Each query is one range of an index.
import { MESSAGE_PAGE, type Message, type MessagePageQuery, type Removal } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { MessageRow } from "../db/schema/chat";
import type { Db } from "../db/store";

export const toMessage = ({ removalSeq, sentAt, ...message }: MessageRow): Message => ({
  ...message,
  sentAt: toIso(sentAt),
  removed: removalSeq !== null,
});

/** Oldest first. With neither `after` nor `before`, the latest page. */
export async function readMessages(
  db: Db,
  channelId: string,
  { after, before, limit }: MessagePageQuery,
): Promise<Message[]> {
  const page = db
    .selectFrom("messages")
    .selectAll()
    .where("channelId", "=", channelId)
    .limit(Math.min(limit, MESSAGE_PAGE.largest));
  if (after !== undefined)
    return (await page.where("seq", ">", after).orderBy("seq").execute()).map(toMessage);
  const earlier = before === undefined ? page : page.where("seq", "<", before);
  return (await earlier.orderBy("seq", "desc").execute()).reverse().map(toMessage);
}

export const readRemovals = (
  db: Db,
  channelId: string,
  after: number,
  limit: number = MESSAGE_PAGE.largest,
): Promise<Removal[]> =>
  db
    .selectFrom("messages")
    .select(["id", "channelId", "seq", "senderId", "removalSeq"])
    .where("channelId", "=", channelId)
    .where("removalSeq", ">", after)
    .orderBy("removalSeq")
    .limit(Math.min(limit, MESSAGE_PAGE.largest))
    .$narrowType<{ removalSeq: number }>()
    .execute();
