import type { FeedType } from "@haulpost/core";
import { primaryKey, required } from "../db/columns";
import type { Db } from "../db/store";

export interface FeedRow {
  seq: number;
  type: FeedType;
  receivedAt: number;
  recordId: string;
  /** The record, as JSON. */
  data: string;
}

export async function createFeedTable(db: Db): Promise<void> {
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
