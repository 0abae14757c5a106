// Who may read and write a channel.
import { type Approval, type ChannelScope, DISPATCHER_ID, text } from "@haulpost/core";
import { prepared } from "../db/prepared";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { type Refusal, refuse } from "../http/refusal";
import type { Session } from "../services/sessions";

export type Reader = Pick<Session, "userId" | "approval">;

export const DISPATCHER: Reader = { userId: DISPATCHER_ID, approval: "approved" };

/** A driver, in a channel they have joined. */
export interface Member {
  userId: string;
  channelId: string;
  fullName: string;
  approval: Approval;
  scope: ChannelScope | null;
  peerId: string | null;
  readSeq: number;
  lastSeq: number;
  lastRemovalSeq: number;
  lastAlertSeq: number;
}

/** A driver who is not approved has only the dispatcher thread. */
export const isOpenTo = (approval: Approval, scope: ChannelScope | null): boolean =>
  approval === "approved" || scope === "support";

/** Threads between two drivers are theirs alone. */
export const isOpenToDispatcher = (scope: ChannelScope | null): boolean => scope !== null;

const selectMemberships = prepared((db, userIds: string[], channelIds: string[]) =>
  db
    .selectFrom("memberships")
    .innerJoin("channels", "channels.id", "channelId")
    .innerJoin("users", "users.id", "userId")
    .select([
      "userId",
      "channelId",
      "fullName",
      "approval",
      "scope",
      "peerId",
      "readSeq",
      "lastSeq",
      "lastRemovalSeq",
      "lastAlertSeq",
      "joined",
    ])
    .where("userId", "in", userIds)
    .where("channelId", "in", channelIds),
);

/** Looks up many at once. The lookup gives nothing for a channel that the driver may not use. */
export async function findMembers(
  db: Db,
  wanted: readonly { userId: string; channelId: string }[],
): Promise<(userId: string, channelId: string) => Member | undefined> {
  const rows = await selectMemberships(
    db,
    [...new Set(wanted.map(({ userId }) => userId))],
    [...new Set(wanted.map(({ channelId }) => channelId))],
  );
  const open = rows.filter(({ joined, approval, scope }) => joined && isOpenTo(approval, scope));
  const members = new Map(open.map((member) => [member.userId + member.channelId, member]));
  return (userId, channelId) => members.get(userId + channelId);
}

export const findMember = async (db: Db, userId: string, channelId: string): Promise<Member | undefined> =>
  (await findMembers(db, [{ userId, channelId }]))(userId, channelId);

/** Says the same whether or not the channel exists, so that an id cannot be probed. */
export const notMemberRefusal = (approval: Approval): Refusal =>
  approval === "approved" ? refuse.notFound(text.chatDelivery.notMember) : refuse.notApproved();

export async function requireMember(
  db: Db,
  { userId, approval }: Reader,
  channelId: string,
): Promise<Member> {
  const member = await findMember(db, userId, channelId);
  if (!member) throw notMemberRefusal(approval);
  return member;
}

export async function requireDispatcherChannel(db: Db, id: string): Promise<void> {
  const channel = await db.selectFrom("channels").select("scope").where("id", "=", id).executeTakeFirst();
  if (!channel || !isOpenToDispatcher(channel.scope)) throw refuse.notFound();
}

/**
 * Every write to the chat takes this one lock, after an account's locks and before the feed's.
 * It gives messages one order on all nodes, and costs little because they share commits.
 */
export const lockChat = (tx: Tx): Promise<void> => tx.lock("chat");
