// Reading a channel's messages and removals. Each query is one range of an index.
import {
  MESSAGE_PAGE,
  type Message,
  type MessagePageQuery,
  type Removal,
  type Span,
  type SpanQuery,
  excerptOf,
} from "@haulpost/core";
import { sql } from "kysely";
import { toIso } from "../db/columns";
import { prepared } from "../db/prepared";
import type { MessageRow } from "../db/schema/chat";
import type { Db } from "../db/store";
import type { Member } from "./access";

/** Field by field, which is many times faster than a rest pattern. */
export const toMessage = (row: MessageRow): Message => ({
  id: row.id,
  channelId: row.channelId,
  seq: row.seq,
  senderId: row.senderId,
  senderName: row.senderName,
  text: row.text,
  photoId: row.photoId,
  photoWidth: row.photoWidth,
  photoHeight: row.photoHeight,
  replyToId: row.replyToId,
  lat: row.lat,
  lng: row.lng,
  sentAt: toIso(row.sentAt),
  removed: row.removalSeq !== null,
});

export const findMessageRows = prepared<[ids: readonly string[]], MessageRow>((db, ids) =>
  db.selectFrom("messages").selectAll().where("id", "in", ids),
);

/** A quote is read from its message each time and never copied, so it goes when that is removed. */
export async function withQuotes(db: Db, messages: Message[]): Promise<Message[]> {
  const ids = messages.flatMap(({ replyToId }) => replyToId ?? []);
  if (ids.length === 0) return messages;
  const rows = await findMessageRows(db, ids);
  const quotes = new Map(rows.map((row) => [row.id, row.removalSeq === null ? excerptOf(row) : null]));
  return messages.map((message) =>
    message.replyToId ? { ...message, quote: quotes.get(message.replyToId) } : message,
  );
}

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
  const earlier = before === undefined ? page : page.where("seq", "<", before);
  const rows =
    after === undefined
      ? (await earlier.orderBy("seq", "desc").execute()).reverse()
      : await page.where("seq", ">", after).orderBy("seq").execute();
  return withQuotes(db, rows.map(toMessage));
}

/** The first records whose JSON fits, and always the very first. */
export function firstWithin<Item>(records: readonly Item[], maxBytes: number): Item[] {
  let bytes = 0;
  const end = records.findIndex((record) => (bytes += Buffer.byteLength(JSON.stringify(record))) > maxBytes);
  return records.slice(0, end === -1 ? undefined : Math.max(end, 1));
}

interface Side extends Pick<Member, "channelId" | "lastSeq"> {
  at: number;
  /** Whose blocks hide messages. Nobody's do in a thread between two. */
  blockerId: string | null;
}

/** One more than wanted is read, to learn where the span ends. */
const shownMessages = (db: Db, { channelId, blockerId }: Side, count: number) =>
  db
    .selectFrom("messages")
    .selectAll()
    .where("channelId", "=", channelId)
    .where("senderId", "not in", db.selectFrom("blocks").select("blockedId").where("userId", "=", blockerId))
    .limit(sql<number>`${count} + 1`);

const selectOlder = prepared((db, side: Side, count: number) =>
  shownMessages(db, side, count).where("seq", "<=", side.at).orderBy("seq", "desc"),
);
const selectNewer = prepared((db, side: Side, count: number) =>
  shownMessages(db, side, count).where("seq", ">", side.at).where("seq", "<=", side.lastSeq).orderBy("seq"),
);

/** The messages on both sides of a place, as this member sees them. */
export async function readSpan(db: Db, member: Member, query: SpanQuery): Promise<Span> {
  const { userId, channelId, scope, lastSeq, lastRemovalSeq } = member;
  const { maxBytes = Infinity } = query;
  const at = Math.min(query.at ?? lastSeq, lastSeq);
  const side: Side = { channelId, lastSeq, at, blockerId: scope === null ? null : userId };

  /** Nearest first. */
  async function readSide(
    select: typeof selectOlder,
    count: number,
  ): Promise<[Message[], number | undefined]> {
    const messages = await withQuotes(db, (await select(db, side, count)).map(toMessage));
    const taken = firstWithin(messages.slice(0, count), (maxBytes * count) / (query.older + query.newer));
    return [taken, messages[taken.length]?.seq];
  }

  const [older, previousSeq = 0] = await readSide(selectOlder, query.older);
  const [newer, nextSeq = lastSeq + 1] = await readSide(selectNewer, query.newer);
  const messages = [...older.reverse(), ...newer];
  return { after: previousSeq, upTo: nextSeq - 1, removalSeq: lastRemovalSeq, messages };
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
