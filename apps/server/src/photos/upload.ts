import { randomUUID } from "node:crypto";
import { LIMITS, text } from "@haulpost/core";
import type { Db } from "../db/store";
import { refuse } from "../http/refusal";
import type { Services } from "../services";
import type { Session } from "../services/sessions";
import type { PhotoForm } from "./read-form";
import { renderPhoto } from "./render";

/** Whether the photo is still to be stored: false for a repeat, and a refusal where it may not be. */
async function isWanted(db: Db, id: string, { userId, approval }: Session): Promise<boolean> {
  const stored = await db.selectFrom("photos").select("uploaderId").where("id", "=", id).executeTakeFirst();
  if (stored?.uploaderId === userId) return false;
  if (stored) throw refuse.invalid("id", text.refusals.idTaken);
  if (approval === "approved") return true;

  // Anyone can register, so until approval there is room only for a talk with the dispatcher.
  const quota = LIMITS.photosBeforeApproval;
  const uploads = await db
    .selectFrom("photos")
    .select("id")
    .where("uploaderId", "=", userId)
    .limit(quota)
    .execute();
  if (uploads.length === quota) throw refuse.forbidden("photo_quota", text.refusals.photoQuota);
  return true;
}

/** Resolves with the photo's id once its files, and then its row, are durable. */
export async function uploadPhoto(
  { db, write, photoFiles, now }: Services,
  session: Session,
  form: PhotoForm,
): Promise<string> {
  const id = form.id ?? randomUUID();
  if (!(await isWanted(db, id, session))) return id;
  const { images, width, height } = await renderPhoto(form.file);
  const fileKey = await photoFiles.write(images);
  const takenAt = form.takenAt ? Date.parse(form.takenAt) : null;

  // Once the row is on its way, the files stay: a commit that seems to fail may still have happened.
  let isInserted = false;
  try {
    await write(async (tx) => {
      await tx.lock(`uploads ${session.userId}`);
      await tx.lock(`photo ${id}`);
      if (!(await isWanted(tx.db, id, session))) return;
      await tx.db
        .insertInto("photos")
        .values({ id, uploaderId: session.userId, fileKey, width, height, takenAt, uploadedAt: now() })
        .execute();
      isInserted = true;
    });
  } finally {
    if (!isInserted) await photoFiles.remove(fileKey);
  }
  return id;
}
