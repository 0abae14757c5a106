// Takes a photo whole or in pieces. Bytes are durable before the row that counts them, and the answer is read
// back from the rows, so it is true whatever a repeat of the same piece did meanwhile on another node.
import { randomUUID } from "node:crypto";
import { type UploadReceipt, text } from "@haulpost/core";
import type { PartialPhotoRow } from "../db/schema/photos";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { Refusal, refuse } from "../http/refusal";
import type { Services } from "../services";
import { type Uploader, dropOverAllowance, requireAllowance } from "./allowance";
import type { PhotoPiece } from "./read-form";
import { renderPhoto } from "./render";

class Upload {
  private readonly key: Pick<PartialPhotoRow, "id" | "uploaderId">;

  constructor(
    private readonly services: Services,
    private readonly uploader: Uploader,
    private readonly piece: PhotoPiece,
  ) {
    this.key = { id: piece.id ?? randomUUID(), uploaderId: uploader.userId };
  }

  async receive(): Promise<UploadReceipt> {
    const { db } = this.services;
    const { path, offset, end, size } = this.piece;
    if (await this.isStored(db)) return { remoteKey: this.key.id };
    const partial = await this.findPartial(db);
    const received = partial?.received ?? 0;
    const isWhole = offset === 0 && end === size;
    if (offset !== received && !isWhole) return { received };
    if (end > size) throw refuse.invalid("size", "This piece ends past the photo's size.");
    await requireAllowance(db, this.uploader, this.key.id);

    if (isWhole) await this.store(path);
    else if (!partial) await this.start();
    else if (end < size) await this.extend(partial);
    else await this.finish(partial);
    // In this order, since a partial upload disappears as its photo is stored.
    const kept = await this.findPartial(db);
    return (await this.isStored(db)) ? { remoteKey: this.key.id } : { received: kept?.received ?? 0 };
  }

  /** A photo whose files are gone is not stored, so a repeat brings it back. */
  private async isStored(db: Db): Promise<boolean> {
    const photo = await db
      .selectFrom("photos")
      .select(["uploaderId", "fileKey"])
      .where("id", "=", this.key.id)
      .executeTakeFirst();
    if (photo && photo.uploaderId !== this.key.uploaderId) throw refuse.invalid("id", text.refusals.idTaken);
    return photo !== undefined && this.services.photoFiles.has(photo.fileKey);
  }

  /** The earlier pieces, unless they were of another size or have been lost. */
  private async findPartial(db: Db): Promise<PartialPhotoRow | undefined> {
    const partial = await db
      .selectFrom("partialPhotos")
      .selectAll()
      .where((is) => is.and({ ...this.key, size: this.piece.size }))
      .executeTakeFirst();
    const isOnDisk =
      partial &&
      (await this.services.photoFiles.partialLength(partial.fileKey)) >= Math.max(partial.received, 1);
    return isOnDisk ? partial : undefined;
  }

  private async start(): Promise<void> {
    const { photoFiles, now } = this.services;
    const { path, end, size } = this.piece;
    const fileKey = await photoFiles.startPartial(path);
    await this.record(fileKey, async ({ db }) => {
      if (await this.findPartial(db)) return [fileKey];
      const replaced = await this.deletePartial(db);
      await db
        .insertInto("partialPhotos")
        .values({ ...this.key, fileKey, size, received: end, uploadedAt: now() })
        .execute();
      return replaced;
    });
  }

  private async extend({ fileKey }: PartialPhotoRow): Promise<void> {
    const { write, photoFiles, now } = this.services;
    const { path, offset, end } = this.piece;
    await photoFiles.extendPartial(fileKey, offset, path);
    await write(({ db }) =>
      db
        .updateTable("partialPhotos")
        .set({ received: end, uploadedAt: now() })
        .where("fileKey", "=", fileKey)
        .where("received", "<", end)
        .execute(),
    );
  }

  /** The last piece is counted only by the photo's own row, so after a kill it is simply sent again. */
  private async finish({ fileKey }: PartialPhotoRow): Promise<void> {
    const { write, photoFiles } = this.services;
    await photoFiles.extendPartial(fileKey, this.piece.offset, this.piece.path);
    try {
      await this.store(photoFiles.partialPath(fileKey));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const wasStillPartial = await write(({ db }) =>
        db.deleteFrom("partialPhotos").where("fileKey", "=", fileKey).returning("id").executeTakeFirst(),
      );
      await photoFiles.remove(fileKey);
      // Otherwise the file was unreadable only because a repeat had finished first and removed it.
      if (wasStillPartial) throw error;
    }
  }

  private async store(path: string): Promise<void> {
    const { photoFiles, now } = this.services;
    const { images, width, height } = await renderPhoto(path);
    const files = {
      fileKey: await photoFiles.write(images),
      width,
      height,
      bytes: images.full.length + images.thumb.length,
    };
    const takenAt = this.piece.takenAt ? Date.parse(this.piece.takenAt) : null;
    await this.record(files.fileKey, async ({ db }) => {
      const replaced = await this.deletePartial(db);
      await db
        .insertInto("photos")
        .values({ ...this.key, ...files, takenAt, uploadedAt: now() })
        .onConflict((conflict) => conflict.column("id").doUpdateSet({ ...files, uploadedAt: now() }))
        .execute();
      return replaced;
    });
  }

  private async deletePartial(db: Db): Promise<string[]> {
    const deleted = await db
      .deleteFrom("partialPhotos")
      .where((is) => is.and(this.key))
      .returning("fileKey")
      .execute();
    return deleted.map(({ fileKey }) => fileKey);
  }

  /**
   * Lets `save` write the row for new files, and removes the files whose keys it gives. If the commit fails
   * the new files stay for the sweep, since it may still have happened.
   */
  private async record(fileKey: string, save: (tx: Tx) => Promise<string[]>): Promise<void> {
    const { write, photoFiles } = this.services;
    const { id, uploaderId } = this.key;
    const unwanted = await write(async (tx) => {
      await tx.lock(`uploads ${uploaderId}`);
      await tx.lock(`photo ${id}`);
      if (await this.isStored(tx.db)) return [fileKey];
      await requireAllowance(tx.db, this.uploader, id);
      return [...(await save(tx)), ...(await dropOverAllowance(tx, uploaderId))];
    }).catch(async (error: unknown) => {
      if (error instanceof Refusal) await photoFiles.remove(fileKey);
      throw error;
    });
    for (const key of unwanted) await photoFiles.remove(key);
  }
}

export const uploadPhoto = (
  services: Services,
  uploader: Uploader,
  piece: PhotoPiece,
): Promise<UploadReceipt> => new Upload(services, uploader, piece).receive();
