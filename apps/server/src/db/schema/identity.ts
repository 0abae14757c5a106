// Which history a store holds. A restore starts another, and nothing from the lost one may be mistaken for it.
import { randomBytes } from "node:crypto";
import { type MigrationDb, required } from "../columns";

/** One row. */
export interface StoreIdentityRow {
  /** New after each restore. Short, since every check-in carries it. */
  id: string;
  /** Above every number given out before the last restore. Numbered logs go on from here. */
  numberFloor: number;
}

/** A backup has a row of these until it is first served. */
export interface BackupMarkRow {
  takenAt: number;
}

export const newStoreId = (): string => randomBytes(6).toString("base64url");

/** `backup` calls this too, since it leaves its copy in the format that it found. */
export async function createBackupMarkTable({ schema }: Pick<MigrationDb, "schema">): Promise<void> {
  await schema.createTable("backupMarks").ifNotExists().addColumn("takenAt", "bigint", required).execute();
}

export async function createIdentityTables(db: MigrationDb): Promise<void> {
  await db.schema
    .createTable("storeIdentity")
    .addColumn("id", "text", required)
    .addColumn("numberFloor", "bigint", required)
    .execute();
  await db
    .withTables<{ storeIdentity: StoreIdentityRow }>()
    .insertInto("storeIdentity")
    .values({ id: newStoreId(), numberFloor: 0 })
    .execute();
  await createBackupMarkTable(db);
}
