// Who a photo belongs to.
import { text } from "@haulpost/core";
import type { PartialPhotoRow, PhotoOwnerType, PhotoRow } from "../db/schema/photos";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { type Refusal, refuse } from "../http/refusal";
import type { PhotoFiles } from "../services/photo-files";

export interface PhotoOwner {
  type: PhotoOwnerType;
  id: string;
  /** A driver can attach only what they uploaded. */
  uploaderId: string;
}

/** Those of the photos whose rows are there but whose files are gone. */
async function lostAmong(db: Db, files: PhotoFiles, ids: readonly string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const photos = await db.selectFrom("photos").select(["id", "fileKey"]).where("id", "in", ids).execute();
  const areThere = await Promise.all(photos.map(({ fileKey }) => files.has(fileKey)));
  return photos.filter((_photo, index) => !areThere[index]).map(({ id }) => id);
}

/** Gives the owner those of the photos that are on disk and free, or already its own, and returns them. */
export async function claimPhotos(
  { db }: Tx,
  files: PhotoFiles,
  ids: readonly string[],
  owner: PhotoOwner,
): Promise<PhotoRow[]> {
  const lost = await lostAmong(db, files, ids);
  const onDisk = ids.filter((id) => !lost.includes(id));
  if (onDisk.length === 0) return [];
  return db
    .updateTable("photos")
    .set({ ownerType: owner.type, ownerId: owner.id })
    .where("id", "in", onDisk)
    .where("uploaderId", "=", owner.uploaderId)
    .where((is) => is.or([is("ownerId", "is", null), is.and({ ownerType: owner.type, ownerId: owner.id })]))
    .returningAll()
    .execute();
}

/** Why `claimPhotos` left a photo out: `photo_missing`, which a new upload cures, or `invalid`. */
export async function claimRefusal({ db }: Tx, id: string, owner: PhotoOwner): Promise<Refusal> {
  const field = owner.type === "message" ? "photoId" : "photoIds";
  const photo = await db.selectFrom("photos").selectAll().where("id", "=", id).executeTakeFirst();
  const isInUse =
    photo?.uploaderId === owner.uploaderId &&
    photo.ownerId !== null &&
    (photo.ownerId !== owner.id || photo.ownerType !== owner.type);
  return isInUse
    ? refuse.invalid(field, text.refusals.photoInUse)
    : refuse.rule("photo_missing", field, text.refusals.photoMissing);
}

/** Claims every photo, or throws. */
export async function requirePhotos(
  tx: Tx,
  files: PhotoFiles,
  ids: readonly string[],
  owner: PhotoOwner,
): Promise<void> {
  const claimed = await claimPhotos(tx, files, ids, owner);
  const leftOut = ids.find((id) => !claimed.some((photo) => photo.id === id));
  if (leftOut !== undefined) throw await claimRefusal(tx, leftOut, owner);
}

/** For a repeat of an accepted report, whose acknowledgement also lets the phone delete its copies. */
export async function requireStillOnDisk(db: Db, files: PhotoFiles, ids: readonly string[]): Promise<void> {
  if ((await lostAmong(db, files, ids)).length > 0)
    throw refuse.rule("photo_missing", "photoIds", text.refusals.photoMissing);
}

/** Nobody can see the photo from the commit on. After the commit, give the key to `photoFiles.remove`. */
export async function deletePhoto({ db }: Tx, id: string): Promise<string | null> {
  const photo = await db.deleteFrom("photos").where("id", "=", id).returning("fileKey").executeTakeFirst();
  return photo?.fileKey ?? null;
}

export const latestPartial = (
  db: Db,
  uploaderId: string,
): Promise<Pick<PartialPhotoRow, "id" | "received"> | undefined> =>
  db
    .selectFrom("partialPhotos")
    .select(["id", "received"])
    .where("uploaderId", "=", uploaderId)
    .orderBy("uploadedAt", "desc")
    .limit(1)
    .executeTakeFirst();

type UnusedFilter = ["uploaderId", "=", string] | ["uploadedAt", "<", number] | ["fileKey", "in", string[]];

/** Deletes the unused and partial photos that match. After the commit, give the keys to `photoFiles.remove`. */
export async function deleteUnusedPhotos(
  { db }: Tx,
  ...[column, operator, value]: UnusedFilter
): Promise<string[]> {
  const partial = await db
    .deleteFrom("partialPhotos")
    .where(column, operator, value)
    .returning("fileKey")
    .execute();
  const whole = await db
    .deleteFrom("photos")
    .where(column, operator, value)
    .where("ownerId", "is", null)
    .returning("fileKey")
    .execute();
  return [...partial, ...whole].map(({ fileKey }) => fileKey);
}
