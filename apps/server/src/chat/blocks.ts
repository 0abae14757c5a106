import { type DriverName, text } from "@haulpost/core";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { type Refusal, refuse } from "../http/refusal";

/** A block closes the thread of two drivers in both directions. */
export async function blockRefusal(db: Db, senderId: string, peerId: string): Promise<Refusal | null> {
  const blocks = await db
    .selectFrom("blocks")
    .select("userId")
    .where("userId", "in", [senderId, peerId])
    .where("blockedId", "in", [senderId, peerId])
    .execute();
  if (blocks.length === 0) return null;
  const { blockedByYou, blockedByPeer } = text.chatDelivery;
  const isSendersOwn = blocks.some(({ userId }) => userId === senderId);
  return refuse.forbidden("blocked", isSendersOwn ? blockedByYou : blockedByPeer);
}

export const listBlocked = (db: Db, userId: string): Promise<DriverName[]> =>
  db
    .selectFrom("blocks")
    .innerJoin("users", "users.id", "blockedId")
    .select(["users.id", "fullName"])
    .where("userId", "=", userId)
    .orderBy("fullName")
    .execute();

export async function block({ db, publish }: Tx, userId: string, blockedId: string): Promise<void> {
  if (blockedId === userId) throw refuse.invalid("userId", text.chatDelivery.notWithSelf);
  const driver = await db.selectFrom("users").select("id").where("id", "=", blockedId).executeTakeFirst();
  if (!driver) throw refuse.notFound(text.chatDelivery.driverNotFound);
  await db
    .insertInto("blocks")
    .values({ userId, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  publish("channels-changed", { userId });
}

export async function unblock({ db, publish }: Tx, userId: string, blockedId: string): Promise<void> {
  await db.deleteFrom("blocks").where("userId", "=", userId).where("blockedId", "=", blockedId).execute();
  publish("channels-changed", { userId });
}
