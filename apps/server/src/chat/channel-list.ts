// A driver's channels. The cost grows with neither the history nor the number of members.
import { type Channel, DISPATCHER_ID, byListOrder } from "@haulpost/core";
import { sql } from "kysely";
import type { MessageRow } from "../db/schema/chat";
import type { Db } from "../db/store";
import { refuse } from "../http/refusal";
import { type Reader, isOpenTo } from "./access";
import { toMessage } from "./history";

/** Everything after the read mark, less the few messages that do not count. */
const unreadCount = sql<number>`channels."lastSeq" - own."readSeq"
  - (select count(*) from messages m
     where m."channelId" = channels.id and m.seq > own."readSeq" and m."removalSeq" is not null)
  - (select count(*) from messages m
     where m."channelId" = channels.id and m."removalSeq" is null
       and m."senderId" in (select own."userId" union all select "blockedId" from blocks b where b."userId" = own."userId")
       and m.seq > own."readSeq")`;

/** One statement, so that the counts and the last message are of the same moment. */
async function joinedChannels(db: Db, userId: string): Promise<Channel[]> {
  const rows = await db
    .selectFrom("memberships as own")
    .innerJoin("channels", "channels.id", "own.channelId")
    .leftJoin("users as peer", "peer.id", "own.peerId")
    .leftJoin("memberships as peers", (join) =>
      join.onRef("peers.userId", "=", "own.peerId").onRef("peers.channelId", "=", "own.channelId"),
    )
    .leftJoin("messages as last", (join) =>
      join.onRef("last.channelId", "=", "own.channelId").onRef("last.seq", "=", "channels.lastSeq"),
    )
    .selectAll("last")
    .select(["own.channelId as ownId", "own.muted", "own.readSeq", "own.peerId", "peer.fullName"])
    .select(["scope", "title", "memberCount", "lastSeq", "lastRemovalSeq"])
    .select(["peers.readSeq as peerReadSeq", unreadCount.as("unread")])
    .where("own.userId", "=", userId)
    .where("own.joined", "=", 1)
    .execute();

  return rows.map((row) => {
    const { ownId, scope, title, fullName, memberCount, muted, peerId, ...rest } = row;
    const { lastSeq, lastRemovalSeq, readSeq, peerReadSeq, unread, ...last } = rest;
    const isGroup = scope === "general" || scope === "regional";
    return {
      id: ownId,
      scope,
      title: fullName ?? title,
      ...(isGroup
        ? { kind: "group", memberCount }
        : { kind: "direct", memberIds: [userId, peerId ?? DISPATCHER_ID].sort() }),
      joined: true,
      muted: Boolean(muted),
      unread,
      lastMessage: last.id === null ? null : toMessage(last as MessageRow),
      lastSeq,
      lastRemovalSeq,
      readSeq,
      peerId,
      peerReadSeq,
    };
  });
}

/** Regional channels as seen from outside, which is without their messages. */
async function regionalChannels(db: Db, userId: string): Promise<Channel[]> {
  const rows = await db
    .selectFrom("channels")
    .leftJoin("memberships", (join) => join.onRef("channelId", "=", "id").on("userId", "=", userId))
    .select(["id", "scope", "title", "memberCount", "muted"])
    .where("scope", "=", "regional")
    .execute();
  return rows.map((row) => ({
    ...row,
    kind: "group",
    joined: false,
    muted: Boolean(row.muted),
    unread: 0,
    lastMessage: null,
    lastSeq: 0,
    lastRemovalSeq: 0,
    readSeq: 0,
    peerId: null,
    peerReadSeq: null,
  }));
}

export async function listChannels(db: Db, { userId, approval }: Reader): Promise<Channel[]> {
  const joined = await joinedChannels(db, userId);
  const joinedIds = new Set(joined.map(({ id }) => id));
  const others = (await regionalChannels(db, userId)).filter(({ id }) => !joinedIds.has(id));
  return [...joined, ...others].filter(({ scope }) => isOpenTo(approval, scope)).sort(byListOrder);
}

export async function readChannel(db: Db, reader: Reader, channelId: string): Promise<Channel> {
  const channel = (await listChannels(db, reader)).find(({ id }) => id === channelId);
  if (!channel) throw refuse.notFound();
  return channel;
}
