// How much one uploader may keep on the server that no report or message uses yet.
import { LIMITS, text } from "@haulpost/core";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { refuse } from "../http/refusal";
import { type Session, isErased } from "../services/sessions";
import { deleteUnusedPhotos } from "./photos";

export type Uploader = Pick<Session, "userId" | "approval">;

/** Each photo counts as at least this, which bounds their number too. */
const LEAST_COUNTED_BYTES = 100 * 1024;

/** Anyone can register, so until approval there is room only for a talk with the dispatcher. */
export async function requireAllowance(
  db: Db,
  { userId, approval }: Uploader,
  photoId: string,
): Promise<void> {
  if (await isErased(db, userId)) throw refuse.noSession();
  if (approval === "approved") return;
  const others = await db
    .selectFrom("photos")
    .select("id")
    .where("uploaderId", "=", userId)
    .union(db.selectFrom("partialPhotos").select("id").where("uploaderId", "=", userId))
    .limit(LIMITS.photosBeforeApproval + 1)
    .execute();
  if (others.filter(({ id }) => id !== photoId).length >= LIMITS.photosBeforeApproval)
    throw refuse.forbidden("photo_quota", text.refusals.photoQuota);
}

/** Deletes the oldest unused and partial photos that are over the limit, and gives their files' keys. */
export async function dropOverAllowance(tx: Tx, uploaderId: string): Promise<string[]> {
  const { db } = tx;
  const newestFirst = await db
    .selectFrom("photos")
    .select(["fileKey", "bytes", "uploadedAt"])
    .where("uploaderId", "=", uploaderId)
    .where("ownerId", "is", null)
    .unionAll(
      db
        .selectFrom("partialPhotos")
        .select(["fileKey", "size as bytes", "uploadedAt"])
        .where("uploaderId", "=", uploaderId),
    )
    .orderBy("uploadedAt", "desc")
    .execute();
  let room: number = LIMITS.unusedPhotoBytes;
  const over = newestFirst
    .filter(({ bytes }) => (room -= Math.max(bytes, LEAST_COUNTED_BYTES)) < 0)
    .map(({ fileKey }) => fileKey);
  return over.length === 0 ? [] : deleteUnusedPhotos(tx, "fileKey", "in", over);
}
