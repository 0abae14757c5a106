// Storing messages. Those that arrive together share a commit, and each is checked alone.
import { randomUUID } from "node:crypto";
import { DISPATCHER_ID, type Message, type SendFrame, chatName, text } from "@haulpost/core";
import { prepared } from "../db/prepared";
import type { MessageRow } from "../db/schema/chat";
import { sharedCommit } from "../db/shared-commit";
import type { Tx } from "../db/write";
import type { ChannelCounters } from "../events/event-bus";
import { appendToFeed } from "../feed/entries";
import { Refusal, refuse } from "../http/refusal";
import { claimPhotos, claimRefusal } from "../photos/photos";
import type { Services } from "../services";
import type { PhotoFiles } from "../services/photo-files";
import {
  type Member,
  type Reader,
  findMembers,
  isOpenToDispatcher,
  lockChat,
  notMemberRefusal,
} from "./access";
import { peerRefusal } from "./blocks";
import { readCounters, saveCounters } from "./counters";
import { FloodLimit } from "./flood-limit";
import { findMessageRows, toMessage } from "./history";

type Content = Omit<SendFrame, "type">;
type Post = Content & Reader & { id: string };

/** Resolves once the message is durable, and answers the same for a repeat. Rejects with a `Refusal`. */
export type PostMessage = (sender: Reader, content: Content) => Promise<Message>;

/** Told of a channel's new messages as soon as they are durable. */
type OnStored = (channel: ChannelCounters, messages: Message[]) => void;

/** One commit's messages, and what was read to check them. */
interface Batch {
  tx: Tx;
  now: number;
  flood: FloodLimit;
  stored: Map<string, MessageRow>;
  channels: Map<string, ChannelCounters>;
  memberOf(userId: string, channelId: string): Member | undefined;
  added: MessageRow[];
}

async function openBatch(tx: Tx, posts: readonly Post[], flood: FloodLimit, now: number): Promise<Batch> {
  const { db } = tx;
  const ids = posts.flatMap(({ id, replyToId }) => (replyToId ? [id, replyToId] : id));
  const stored = await findMessageRows(db, ids);
  const channels = await readCounters(db, [...new Set(posts.map(({ channelId }) => channelId))]);
  return {
    tx,
    now,
    flood,
    stored: new Map(stored.map((row) => [row.id, row])),
    channels: new Map(channels.map((channel) => [channel.id, channel])),
    memberOf: await findMembers(db, posts),
    added: [],
  };
}

/** The name to post under, if the sender may post there now. */
async function admitSender(batch: Batch, post: Post, channel: ChannelCounters): Promise<string | Refusal> {
  const { userId, approval } = post;
  if (userId === DISPATCHER_ID)
    return isOpenToDispatcher(channel.scope) ? text.chatDelivery.dispatcher : refuse.notFound();
  const member = batch.memberOf(userId, channel.id);
  if (!member) return notMemberRefusal(approval);
  const waitMs = batch.flood.waitMs(userId, batch.now);
  if (waitMs > 0) return refuse.tooOften(waitMs, text.chatDelivery.tooFast);
  const refusal = member.peerId === null ? null : await peerRefusal(batch.tx.db, userId, member.peerId);
  return refusal ?? chatName(member.fullName);
}

async function addToBatch(batch: Batch, photoFiles: PhotoFiles, post: Post): Promise<Message | Refusal> {
  const { id, channelId, userId, photoId = null, replyToId = null, lat = null, lng = null } = post;
  const earlier = batch.stored.get(id);
  if (earlier)
    return earlier.senderId === userId ? toMessage(earlier) : refuse.invalid("id", text.refusals.idTaken);

  const channel = batch.channels.get(channelId);
  if (!channel) return notMemberRefusal(post.approval);
  const senderName = await admitSender(batch, post, channel);
  if (senderName instanceof Refusal) return senderName;
  if (replyToId !== null && batch.stored.get(replyToId)?.channelId !== channelId)
    return refuse.invalid("replyToId", text.chatDelivery.replyElsewhere);

  const owner = { type: "message", id, uploaderId: userId } as const;
  const [photo] = photoId === null ? [] : await claimPhotos(batch.tx, photoFiles, [photoId], owner);
  if (photoId !== null && !photo) return claimRefusal(batch.tx, photoId, owner);

  channel.lastSeq += 1;
  if (userId === DISPATCHER_ID || channel.scope === null) channel.lastAlertSeq = channel.lastSeq;
  const row: MessageRow = {
    id,
    channelId,
    seq: channel.lastSeq,
    senderId: userId,
    senderName,
    text: post.text ?? "",
    photoId,
    photoWidth: photo?.width ?? null,
    photoHeight: photo?.height ?? null,
    replyToId,
    lat,
    lng,
    sentAt: batch.now,
    removalSeq: null,
  };
  batch.stored.set(id, row);
  batch.added.push(row);
  batch.flood.count(userId, batch.now);
  return toMessage(row);
}

const insertMessages = prepared((db, rows: MessageRow[]) => db.insertInto("messages").values(rows));

async function saveBatch({ tx, now, channels, added }: Batch, onStored: OnStored): Promise<void> {
  if (added.length === 0) return;
  await insertMessages(tx.db, added);
  for (const channel of channels.values()) {
    const messages = added.filter(({ channelId }) => channelId === channel.id).map(toMessage);
    if (messages.length === 0) continue;
    await saveCounters(tx, channel);
    tx.afterCommit(() => onStored(channel, messages));
  }

  for (const row of added.filter(({ channelId }) => channels.get(channelId)?.scope === "support")) {
    const { driverId } = await tx.db
      .selectFrom("memberships")
      .select("userId as driverId")
      .where("channelId", "=", row.channelId)
      .executeTakeFirstOrThrow();
    await appendToFeed(tx, "message.posted", { ...toMessage(row), driverId }, now);
  }
}

export function createPosting({ write, photoFiles, now }: Services, onStored: OnStored): PostMessage {
  const flood = new FloodLimit();
  const commit = sharedCommit<Post, Message>(write, async (tx, posts) => {
    await lockChat(tx);
    const batch = await openBatch(tx, posts, flood, now());
    const results: (Message | Refusal)[] = [];
    for (const post of posts) results.push(await addToBatch(batch, photoFiles, post));
    await saveBatch(batch, onStored);
    return results;
  });
  return ({ userId, approval }, content) =>
    commit({ ...content, id: content.id ?? randomUUID(), userId, approval });
}
