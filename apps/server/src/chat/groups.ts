// The groups, as the dispatcher manages them.
import type { Group } from "@haulpost/core";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { refuse } from "../http/refusal";

const GROUP_COLUMNS = ["id", "scope", "title", "memberCount", "lastSeq"] as const;

export const listGroups = (db: Db): Promise<Group[]> =>
  db
    .selectFrom("channels")
    .select(GROUP_COLUMNS)
    .where("scope", "in", ["general", "regional"])
    .orderBy("scope")
    .orderBy("title")
    .execute();

export async function saveRegionalChannel({ db, publish }: Tx, id: string, title: string): Promise<Group> {
  const before = await db.selectFrom("channels").select("title").where("id", "=", id).executeTakeFirst();
  const saved = await db
    .insertInto("channels")
    .values({ id, scope: "regional", title })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet({ title }).where("channels.scope", "=", "regional"),
    )
    .returning(GROUP_COLUMNS)
    .executeTakeFirst();
  if (!saved) throw refuse.invalid("id", "This id belongs to a channel that is not regional.");
  if (before && before.title !== title) publish("channel-renamed", { id, scope: saved.scope });
  return saved;
}
