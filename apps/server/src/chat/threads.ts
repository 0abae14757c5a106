// Direct threads: one for each pair of drivers, and one for each driver and the dispatcher.
import { randomUUID } from "node:crypto";
import { text } from "@haulpost/core";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { refuse } from "../http/refusal";
import { lockChat } from "./access";
import { peerRefusal } from "./blocks";

const threadKeyOf = (driverIds: readonly string[]): string => [...driverIds].sort().join(" ");

/** One driver alone names their thread with the dispatcher. */
export async function findThread(db: Db, ...driverIds: string[]): Promise<string | undefined> {
  const thread = await db
    .selectFrom("channels")
    .select("id")
    .where("threadKey", "=", threadKeyOf(driverIds))
    .executeTakeFirst();
  return thread?.id;
}

/** Gives the thread's id, making the thread if there is none. Needs the chat lock. */
export async function ensureThread(db: Db, ...driverIds: string[]): Promise<string> {
  const existing = await findThread(db, ...driverIds);
  if (existing) return existing;

  const channelId = randomUUID();
  const naming =
    driverIds.length === 1
      ? { scope: "support" as const, title: text.chatDelivery.dispatcher }
      : { title: "" };
  await db
    .insertInto("channels")
    .values({ id: channelId, threadKey: threadKeyOf(driverIds), ...naming })
    .execute();
  const members = driverIds.map((userId) => {
    return { userId, channelId, joined: 1, peerId: driverIds.find((id) => id !== userId) ?? null };
  });
  await db.insertInto("memberships").values(members).execute();
  return channelId;
}

export async function openThread(tx: Tx, userId: string, peerId: string): Promise<string> {
  const { db } = tx;
  if (peerId === userId) throw refuse.invalid("userId", text.chatDelivery.notWithSelf);
  await lockChat(tx);
  const refusal = await peerRefusal(db, userId, peerId);
  if (refusal) throw refusal;
  return ensureThread(db, userId, peerId);
}
