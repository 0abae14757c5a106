import { sql } from "kysely";
import { type MigrationDb, primaryKey, required } from "../columns";

export type PhotoOwnerType = "status" | "incident" | "message";

export interface PhotoRow {
  id: string;
  /** A driver's id, or `DISPATCHER_ID`. */
  uploaderId: string;
  /** Names the files. The server chooses it, so two uploads under one id never touch the same file. */
  fileKey: string;
  width: number;
  height: number;
  /** What it counts as, while unused, towards its uploader's limit. */
  bytes: number;
  takenAt: number | null;
  uploadedAt: number;
  /** Both null until a report or a message claims the photo. */
  ownerType: PhotoOwnerType | null;
  ownerId: string | null;
}

/** A photo of which only the first `received` bytes have arrived. */
export interface PartialPhotoRow {
  uploaderId: string;
  id: string;
  fileKey: string;
  size: number;
  received: number;
  uploadedAt: number;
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

/** An uploader need no longer be a user. SQLite cannot drop a constraint, so the table is made anew. */
async function rebuildPhotoTable(db: MigrationDb): Promise<void> {
  const { schema } = db;
  await schema
    .createTable("rebuiltPhotos")
    .addColumn("id", "text", primaryKey)
    .addColumn("uploaderId", "text", required)
    .addColumn("fileKey", "text", required)
    .addColumn("width", "integer", required)
    .addColumn("height", "integer", required)
    .addColumn("takenAt", "bigint")
    .addColumn("uploadedAt", "bigint", required)
    .addColumn("ownerType", "text")
    .addColumn("ownerId", "text")
    .addColumn("bytes", "integer", required)
    .execute();
  await sql`insert into "rebuiltPhotos" select *, 0 from photos`.execute(db);
  await schema.dropTable("photos").execute();
  await schema.alterTable("rebuiltPhotos").renameTo("photos").execute();
  await schema.createIndex("photosByUploader").on("photos").columns(["uploaderId", "ownerId"]).execute();
  await schema.createIndex("photosByFile").on("photos").column("fileKey").execute();
  await schema
    .createIndex("unclaimedPhotos")
    .on("photos")
    .columns(["uploadedAt", "ownerId"])
    .where("ownerId", "is", null)
    .execute();
}

export async function addPhotoPieces(db: MigrationDb): Promise<void> {
  await rebuildPhotoTable(db);
  await db.schema
    .createTable("partialPhotos")
    .addColumn("uploaderId", "text", required)
    .addColumn("id", "text", required)
    .addColumn("fileKey", "text", (column) => column.notNull().unique())
    .addColumn("size", "integer", required)
    .addColumn("received", "integer", required)
    .addColumn("uploadedAt", "bigint", required)
    .addPrimaryKeyConstraint("partialPhotosKey", ["uploaderId", "id"])
    .execute();
}
