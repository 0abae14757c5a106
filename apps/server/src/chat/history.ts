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
import { toIso } from "../db/columns";
import type { MessageRow } from "../db/schema/chat";
import type { Db } from "../db/store";
import type { Member } from "./access";

export const toMessage = ({ removalSeq, sentAt, ...message }: MessageRow): Message => ({
  ...message,
  sentAt: toIso(sentAt),
  removed: removalSeq !== null,
});

/** A quote is read from its message each time and never copied, so it goes when that is removed. */
export async function withQuotes(db: Db, messages: Message[]): Promise<Message[]> {
  const ids = messages.flatMap(({ replyToId }) => replyToId ?? []);
  if (ids.length === 0) return messages;
  const rows = await db.selectFrom("messages").selectAll().where("id", "in", ids).execute();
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

/** The messages on both sides of a place, as this member sees them. */
export async function readSpan(db: Db, member: Member, query: SpanQuery): Promise<Span> {
  const { userId, channelId, scope, lastSeq, lastRemovalSeq } = member;
  const { maxBytes = Infinity } = query;
  const at = Math.min(query.at ?? lastSeq, lastSeq);
  const blocked = db.selectFrom("blocks").select("blockedId").where("userId", "=", userId);
  const all = db.selectFrom("messages").selectAll().where("channelId", "=", channelId);
  const shown = scope === null ? all : all.where("senderId", "not in", blocked);

  /** Nearest first. One more than wanted is read, to learn where the span ends. */
  async function readSide(side: typeof shown, count: number): Promise<[Message[], number | undefined]> {
    const messages = await withQuotes(db, (await side.limit(count + 1).execute()).map(toMessage));
    const taken = firstWithin(messages.slice(0, count), (maxBytes * count) / (query.older + query.newer));
    return [taken, messages[taken.length]?.seq];
  }

  const [older, previousSeq = 0] = await readSide(
    shown.where("seq", "<=", at).orderBy("seq", "desc"),
    query.older,
  );
  const [newer, nextSeq = lastSeq + 1] = await readSide(
    shown.where("seq", ">", at).where("seq", "<=", lastSeq).orderBy("seq"),
    query.newer,
  );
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
