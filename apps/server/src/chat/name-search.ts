// Finding drivers by the start of any word of their name, in any script and letter case.
import type { DriverName } from "@haulpost/core";
import type { Db } from "../db/store";

const MOST_RESULTS = 50;
const LAST_CODE_POINT = "\u{10ffff}";
/** Unicode does not split these into a letter and an accent. */
const STROKED_LETTERS: Record<string, string> = { Ł: "L", Ø: "O", Đ: "D" };

/** Upper case, because it also unites ß with ss and ς with σ. Accents go, since many keyboards lack them. */
function wordsOf(name: string): string[] {
  const folded = name
    .normalize("NFKD")
    .toLowerCase()
    .toUpperCase()
    .replace(/[\u0300-\u036f\p{Cf}]/gu, "")
    .replace(/[ŁØĐ]/g, (letter) => STROKED_LETTERS[letter] ?? letter);
  return [...new Set(folded.match(/[\p{L}\p{M}\p{N}]+/gu))];
}

/** With a null name, the driver can no longer be found. */
export async function indexName(db: Db, userId: string, fullName: string | null): Promise<void> {
  await db.deleteFrom("nameWords").where("userId", "=", userId).execute();
  const rows = wordsOf(fullName ?? "").map((word) => ({ word, userId }));
  if (rows.length > 0) await db.insertInto("nameWords").values(rows).execute();
}

/** Every word of the query must start a word of the name. An empty query matches everyone. */
export async function searchDrivers(db: Db, query: string): Promise<DriverName[]> {
  const [longest = "", ...others] = wordsOf(query).sort((a, b) => b.length - a.length);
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
  const drivers = new Map((await matches.execute()).map((driver) => [driver.id, driver]));
  return [...drivers.values()].slice(0, MOST_RESULTS);
}
