import { type DriverName, chatName, text } from "@haulpost/core";
import { prepared } from "../db/prepared";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { type Refusal, refuse } from "../http/refusal";

const selectPeerWithBlocks = prepared((db, senderId: string, peerId: string) =>
  db
    .selectFrom("users")
    .leftJoin("blocks", (join) =>
      join.on("userId", "in", [senderId, peerId]).on("blockedId", "in", [senderId, peerId]),
    )
    .select(["approval", "userId"])
    .where("id", "=", peerId),
);

/** Why one driver cannot write to another. A block closes their thread in both directions. */
export async function peerRefusal(db: Db, senderId: string, peerId: string): Promise<Refusal | null> {
  const blocks = await selectPeerWithBlocks(db, senderId, peerId);
  if (blocks[0]?.approval !== "approved") return refuse.notFound(text.chatDelivery.driverUnreachable);
  if (blocks[0].userId === null) return null;
  const { blockedByYou, blockedByPeer } = text.chatDelivery;
  const isSendersOwn = blocks.some(({ userId }) => userId === senderId);
  return refuse.forbidden("blocked", isSendersOwn ? blockedByYou : blockedByPeer);
}

const selectBlocked = prepared((db, userId: string) =>
  db
    .selectFrom("blocks")
    .innerJoin("users", "users.id", "blockedId")
    .select(["users.id", "fullName"])
    .where("userId", "=", userId)
    .orderBy("fullName"),
);

export async function listBlocked(db: Db, userId: string): Promise<DriverName[]> {
  const drivers = await selectBlocked(db, userId);
  return drivers.map(({ id, fullName }) => ({ id, fullName: chatName(fullName) }));
}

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
