import type { FeedType } from "@haulpost/core";
import { type MigrationDb, primaryKey, required } from "../columns";

export interface FeedRow {
  seq: number;
  type: FeedType;
  receivedAt: number;
  recordId: string;
  /** The record, as JSON. */
  data: string;
}

export async function createFeedTable(db: MigrationDb): Promise<void> {
  await db.schema
    .createTable("feed")
    .addColumn("seq", "bigint", primaryKey)
    .addColumn("type", "text", required)
    .addColumn("receivedAt", "bigint", required)
    .addColumn("recordId", "text", required)
    .addColumn("data", "text", required)
    .execute();
  await db.schema.createIndex("feedByRecord").on("feed").column("recordId").execute();
}
