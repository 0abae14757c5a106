import type { FeedType } from "@haulpost/core";
import type { Tx } from "../db/write";

/** Overwrites fields of a record's entry, if it has one. The entry keeps its place, so nobody reads it twice. */
export async function amendFeed({ db }: Tx, type: FeedType, recordId: string, fields: object): Promise<void> {
  const entry = await db
    .selectFrom("feed")
    .select(["seq", "data"])
    .where("recordId", "=", recordId)
    .where("type", "=", type)
    .executeTakeFirst();
  if (!entry) return;
  const data = JSON.stringify({ ...(JSON.parse(entry.data) as object), ...fields });
  await db.updateTable("feed").set({ data }).where("seq", "=", entry.seq).execute();
}
