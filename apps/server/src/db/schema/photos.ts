import { type MigrationDb, primaryKey, required } from "../columns";

export type PhotoOwnerType = "status" | "incident" | "message";

export interface PhotoRow {
  id: string;
  uploaderId: string;
  /** Names the files. The server chooses it, so two uploads under one id never touch the same file. */
  fileKey: string;
  width: number;
  height: number;
  takenAt: number | null;
  uploadedAt: number;
  /** Both null until a report or a message claims the photo. */
  ownerType: PhotoOwnerType | null;
  ownerId: string | null;
}

export async function createPhotoTable({ schema }: MigrationDb): Promise<void> {
  await schema
    .createTable("photos")
    .addColumn("id", "text", primaryKey)
    .addColumn("uploaderId", "text", (column) => column.notNull().references("users.id"))
    .addColumn("fileKey", "text", required)
    .addColumn("width", "integer", required)
    .addColumn("height", "integer", required)
    .addColumn("takenAt", "bigint")
    .addColumn("uploadedAt", "bigint", required)
    .addColumn("ownerType", "text")
    .addColumn("ownerId", "text")
    .execute();
  await schema.createIndex("photosByUploader").on("photos").columns(["uploaderId", "uploadedAt"]).execute();
  await schema
    .createIndex("unclaimedPhotos")
    .on("photos")
    .columns(["uploadedAt", "ownerId"])
    .where("ownerId", "is", null)
    .execute();
}
