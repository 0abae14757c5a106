// Finding drivers by the start of any word of their name, in any script and letter case.
import { type DriverName, chatName, searchWords } from "@haulpost/core";
import type { Db } from "../db/store";

const MOST_RESULTS = 50;
const LAST_CODE_POINT = "\u{10ffff}";

/** With a null name, the driver can no longer be found. */
export async function indexName(db: Db, userId: string, fullName: string | null): Promise<void> {
  await db.deleteFrom("nameWords").where("userId", "=", userId).execute();
  const rows = searchWords(fullName ?? "").map((word) => ({ word, userId }));
  if (rows.length > 0) await db.insertInto("nameWords").values(rows).execute();
}

/** Core's `matchesSearch`, answered from an index. */
export async function searchDrivers(db: Db, query: string): Promise<DriverName[]> {
  const [longest = "", ...others] = searchWords(query).sort((a, b) => b.length - a.length);
  if (longest === "" && query !== "") return [];

  let matches = db
    .selectFrom("nameWords")
    .innerJoin("users", "users.id", "nameWords.userId")
    .select(["users.id", "fullName"])
    .where("nameWords.word", ">=", longest)
    .where("nameWords.word", "<", longest + LAST_CODE_POINT)
    .orderBy("nameWords.word")
    .orderBy("nameWords.userId")
    // A driver appears once for each word that matches.
    .limit(2 * MOST_RESULTS);
  for (const prefix of others) {
    matches = matches.where(({ exists, selectFrom }) =>
      exists(
        selectFrom("nameWords as other")
          .select("other.word")
          .whereRef("other.userId", "=", "nameWords.userId")
          .where("other.word", ">=", prefix)
          .where("other.word", "<", prefix + LAST_CODE_POINT),
      ),
    );
  }
  const names = new Map((await matches.execute()).map(({ id, fullName }) => [id, fullName]));
  return [...names].slice(0, MOST_RESULTS).map(([id, name]) => ({ id, fullName: chatName(name) }));
}
