import type { UserRow } from "../db/schema/accounts";
import type { Db } from "../db/store";
import { setJoined } from "./membership";
import { indexName } from "./name-search";
import { ensureThread } from "./threads";

/**
 * Brings a driver's chat in line with their account. Everyone has a dispatcher thread;
 * only the approved are in General or any other group, and can be found by name. Needs the chat lock.
 */
export async function enrolInChat(
  db: Db,
  user: Pick<UserRow, "id" | "fullName" | "approval">,
): Promise<void> {
  const isApproved = user.approval === "approved";
  await ensureThread(db, user.id);
  await indexName(db, user.id, isApproved ? user.fullName : null);
  const groups = await db
    .selectFrom("channels")
    .select("id")
    .where("scope", "in", isApproved ? ["general"] : ["general", "regional"])
    .execute();
  for (const { id } of groups) await setJoined(db, user.id, id, isApproved);
}
