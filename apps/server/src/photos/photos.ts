// Who a photo belongs to.
import { text } from "@haulpost/core";
import type { PhotoOwnerType, PhotoRow } from "../db/schema/photos";
import type { Tx } from "../db/write";
import { type Refusal, refuse } from "../http/refusal";

export interface PhotoOwner {
  type: PhotoOwnerType;
  id: string;
  /** A driver can attach only what they uploaded. */
  uploaderId: string;
}

/** Gives the owner those of the photos that are free, or already its own, and returns them. */
export async function claimPhotos(
  { db }: Tx,
  ids: readonly string[],
  owner: PhotoOwner,
): Promise<PhotoRow[]> {
  if (ids.length === 0) return [];
  return db
    .updateTable("photos")
    .set({ ownerType: owner.type, ownerId: owner.id })
    .where("id", "in", ids)
    .where("uploaderId", "=", owner.uploaderId)
    .where((is) => is.or([is("ownerId", "is", null), is.and({ ownerType: owner.type, ownerId: owner.id })]))
    .returningAll()
    .execute();
}

/** Why `claimPhotos` left a photo out: `photo_missing`, which a new upload cures, or `invalid`. */
export async function claimRefusal({ db }: Tx, id: string, owner: PhotoOwner): Promise<Refusal> {
  const field = owner.type === "message" ? "photoId" : "photoIds";
  const photo = await db.selectFrom("photos").select("uploaderId").where("id", "=", id).executeTakeFirst();
  return photo?.uploaderId === owner.uploaderId
    ? refuse.invalid(field, text.refusals.photoInUse)
    : refuse.rule("photo_missing", field, text.refusals.photoMissing);
}

/** Claims every photo, or throws. */
export async function requirePhotos(tx: Tx, ids: readonly string[], owner: PhotoOwner): Promise<void> {
  const claimed = await claimPhotos(tx, ids, owner);
  const leftOut = ids.find((id) => !claimed.some((photo) => photo.id === id));
  if (leftOut !== undefined) throw await claimRefusal(tx, leftOut, owner);
}

/** Nobody can see the photo from the commit on. After the commit, give the key to `photoFiles.remove`. */
export async function deletePhoto({ db }: Tx, id: string): Promise<string | null> {
  const photo = await db.deleteFrom("photos").where("id", "=", id).returning("fileKey").executeTakeFirst();
  return photo?.fileKey ?? null;
}
