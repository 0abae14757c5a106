// Who may read and write a channel.
import { type Approval, type ChannelScope, text } from "@haulpost/core";
import type { Session } from "../accounts/sessions";
import type { Db } from "../db/store";
import { type Refusal, refuse } from "../http/refusal";

export type Reader = Pick<Session, "userId" | "approval">;

/** A driver's place in a channel they have joined. */
export interface Seat {
  userId: string;
  channelId: string;
  fullName: string;
  approval: Approval;
  scope: ChannelScope | null;
  peerId: string | null;
  readSeq: number;
  lastSeq: number;
}

/** A driver who is not approved has only the dispatcher thread. */
export const isOpenTo = (approval: Approval, scope: ChannelScope | null): boolean =>
  approval === "approved" || scope === "support";

/** Threads between two drivers are theirs alone. */
export const isOpenToDispatcher = (scope: ChannelScope | null): boolean => scope !== null;

/** Looks up many at once. The lookup gives nothing for a channel that the driver may not use. */
export async function findSeats(
  db: Db,
  wanted: readonly { userId: string; channelId: string }[],
): Promise<(userId: string, channelId: string) => Seat | undefined> {
  const rows = await db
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
      "joined",
    ])
    .where("userId", "in", [...new Set(wanted.map(({ userId }) => userId))])
    .where("channelId", "in", [...new Set(wanted.map(({ channelId }) => channelId))])
    .execute();
  const open = rows.filter(({ joined, approval, scope }) => joined && isOpenTo(approval, scope));
  const seats = new Map(open.map((seat) => [seat.userId + seat.channelId, seat]));
  return (userId, channelId) => seats.get(userId + channelId);
}

export const findSeat = async (db: Db, userId: string, channelId: string): Promise<Seat | undefined> =>
  (await findSeats(db, [{ userId, channelId }]))(userId, channelId);

/** Says the same whether or not the channel exists, so that an id cannot be probed. */
export const noSeat = (approval: Approval): Refusal =>
  approval === "approved" ? refuse.notFound(text.chatDelivery.notMember) : refuse.notApproved();

export async function requireSeat(db: Db, { userId, approval }: Reader, channelId: string): Promise<Seat> {
  const seat = await findSeat(db, userId, channelId);
  if (!seat) throw noSeat(approval);
  return seat;
}

export async function requireDispatcherChannel(db: Db, id: string): Promise<void> {
  const channel = await db.selectFrom("channels").select("scope").where("id", "=", id).executeTakeFirst();
  if (!channel || !isOpenToDispatcher(channel.scope)) throw refuse.notFound();
}
