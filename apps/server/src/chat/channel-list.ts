// A driver's channels. The cost grows with neither the history nor the number of members.
import { hash } from "node:crypto";
import {
  type Channel,
  type ChannelChanges,
  type ChannelChangesRequest,
  DISPATCHER_ID,
  type Excerpt,
  byListOrder,
  chatName,
  excerptOf,
  withShortLastMessage,
} from "@haulpost/core";
import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { MessageRow } from "../db/schema/chat";
import type { Db } from "../db/store";
import { refuse } from "../http/refusal";
import { type Reader, isOpenTo } from "./access";
import { listBlocked } from "./blocks";
import { findMessageRows, firstWithin, toMessage } from "./history";

/** Everything after the read mark, less the few messages that do not count. */
const unreadCount = sql<number>`channels."lastSeq" - own."readSeq"
  - (select count(*) from messages m
     where m."channelId" = channels.id and m.seq > own."readSeq" and m."removalSeq" is not null)
  - (select count(*) from messages m
     where m."channelId" = channels.id and m."removalSeq" is null
       and m."senderId" in (select own."userId" union all select "blockedId" from blocks b where b."userId" = own."userId")
       and m.seq > own."readSeq")`;

const lastShownSeq = sql<number>`(select m.seq from messages m
  where m."channelId" = channels.id and (channels.scope is null
    or m."senderId" not in (select "blockedId" from blocks b where b."userId" = own."userId"))
  order by m.seq desc limit 1)`;

const newestAlertId = sql<
  string | null
>`case when channels."lastAlertSeq" > own."readSeq" then (select m.id from messages m
  where m."channelId" = channels.id and m."senderId" = coalesce(own."peerId", ${DISPATCHER_ID})
    and m.seq > own."readSeq" and m."removalSeq" is null
  order by m.seq desc limit 1) end`;

async function readExcerpts(db: Db, ids: readonly string[]): Promise<Map<string | null, Excerpt>> {
  if (ids.length === 0) return new Map();
  const rows = await findMessageRows(db, ids);
  return new Map(rows.filter((row) => row.removalSeq === null).map((row) => [row.id, excerptOf(row)]));
}

/** One statement, so that the counts and the last message are of the same moment. */
const selectJoined = prepared((db, userId: string) =>
  db
    .selectFrom("memberships as own")
    .innerJoin("channels", "channels.id", "own.channelId")
    .leftJoin("users as peer", "peer.id", "own.peerId")
    .leftJoin("memberships as peers", (join) =>
      join.onRef("peers.userId", "=", "own.peerId").onRef("peers.channelId", "=", "own.channelId"),
    )
    .leftJoin("messages as last", (join) =>
      join.onRef("last.channelId", "=", "own.channelId").on("last.seq", "=", lastShownSeq),
    )
    .selectAll("last")
    .select(["own.channelId as ownId", "own.muted", "own.readSeq", "own.peerId", "peer.fullName"])
    .select(["scope", "title", "memberCount", "lastSeq", "lastRemovalSeq"])
    .select(["peers.readSeq as peerReadSeq", unreadCount.as("unread"), newestAlertId.as("alertId")])
    .where("own.userId", "=", userId)
    .where("own.joined", "=", 1),
);

async function joinedChannels(db: Db, userId: string): Promise<Channel[]> {
  const rows = await selectJoined(db, userId);
  const alerts = await readExcerpts(
    db,
    rows.flatMap((row) => row.alertId ?? []),
  );

  return rows.map((row) => {
    const { ownId, scope, title, fullName, memberCount, muted, peerId } = row;
    const { lastSeq, lastRemovalSeq, readSeq, peerReadSeq, unread, alertId } = row;
    const isGroup = scope === "general" || scope === "regional";
    return {
      id: ownId,
      scope,
      title: fullName === null ? title : chatName(fullName),
      kind: isGroup ? "group" : "direct",
      memberCount: isGroup ? memberCount : undefined,
      memberIds: isGroup ? undefined : [userId, peerId ?? DISPATCHER_ID].sort(),
      joined: true,
      muted: Boolean(muted),
      unread,
      lastMessage: row.id === null ? null : toMessage(row as MessageRow),
      alert: alerts.get(alertId) ?? null,
      lastSeq,
      lastRemovalSeq,
      readSeq,
      peerId,
      peerReadSeq,
    };
  });
}

const selectRegional = prepared((db, userId: string) =>
  db
    .selectFrom("channels")
    .leftJoin("memberships", (join) => join.onRef("channelId", "=", "id").on("userId", "=", userId))
    .select(["id", "scope", "title", "memberCount", "muted"])
    .where("scope", "=", "regional"),
);

/** Regional channels as seen from outside, which is without their messages. */
async function regionalChannels(db: Db, userId: string): Promise<Channel[]> {
  const rows = await selectRegional(db, userId);
  return rows.map((row) => ({
    ...row,
    kind: "group",
    joined: false,
    muted: Boolean(row.muted),
    unread: 0,
    lastMessage: null,
    alert: null,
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

const digestOf = (channel: Channel): string =>
  hash("sha256", JSON.stringify(channel), "base64url").slice(0, 8);

/** The channels that differ from a phone's, so that a list with nothing new costs a weak link next to nothing. */
export async function listChannelChanges(
  db: Db,
  reader: Reader,
  { known, maxBytes }: ChannelChangesRequest,
): Promise<ChannelChanges> {
  const listed = (await listChannels(db, reader)).map(withShortLastMessage);
  const unmatched = new Set(known);
  const differing = listed
    .map((channel) => ({ ...channel, digest: digestOf(channel) }))
    .filter(({ digest }) => !unmatched.delete(digest));
  const changed = firstWithin(differing, maxBytes ?? Infinity);
  return {
    changed,
    outdated: changed.length < differing.length ? null : [...unmatched],
    blocked: reader.approval === "approved" ? await listBlocked(db, reader.userId) : [],
  };
}
