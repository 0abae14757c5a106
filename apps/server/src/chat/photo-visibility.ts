// Who may see a photo. One posted in a message is seen by whoever may read that message.
import type { PhotoRow } from "../db/schema/photos";
import type { Db } from "../db/store";
import { findMember, isOpenToDispatcher } from "./access";

async function channelPostedIn(db: Db, { ownerType, ownerId }: PhotoRow) {
  if (ownerType !== "message") return undefined;
  return db
    .selectFrom("messages")
    .innerJoin("channels", "channels.id", "channelId")
    .select(["channels.id", "scope"])
    .where("messages.id", "=", ownerId)
    .executeTakeFirstOrThrow();
}

export async function isVisibleToDriver(db: Db, photo: PhotoRow, userId: string): Promise<boolean> {
  if (photo.uploaderId === userId) return true;
  const channel = await channelPostedIn(db, photo);
  return channel !== undefined && (await findMember(db, userId, channel.id)) !== undefined;
}

export async function isVisibleToDispatcher(db: Db, photo: PhotoRow): Promise<boolean> {
  const channel = await channelPostedIn(db, photo);
  return channel === undefined || isOpenToDispatcher(channel.scope);
}
