// Tells phones and the dispatch system that the store has gone back to a backup.
import { toIso } from "./db/columns";
import { newStoreId } from "./db/schema/identity";
import { type Db, readStoreIdentity } from "./db/store";
import type { Tx } from "./db/write";
import { appendToFeed } from "./feed/entries";
import type { Services } from "./services";
import { indexPings } from "./services/ping-log";

/**
 * The backup cannot know how far the lost history was numbered, but no log gains a million entries a second.
 * So the time in microseconds is above all of them, also when one backup is restored twice.
 */
const NUMBERS_PER_MS = 1000;

async function readBackupMark(db: Db): Promise<number | undefined> {
  const mark = await db.selectFrom("backupMarks").select("takenAt").orderBy("takenAt").executeTakeFirst();
  return mark?.takenAt;
}

/** For a copy with no mark. Erring early is safe, since a change that is sent again alters nothing. */
async function readLastChangeTime(db: Db): Promise<number> {
  const entry = await db
    .selectFrom("feed")
    .select("receivedAt")
    .orderBy("seq", "desc")
    .limit(1)
    .executeTakeFirst();
  const task = await db.selectFrom("tasks").select(db.fn.max("updatedAt").as("at")).executeTakeFirst();
  const user = await db.selectFrom("users").select(db.fn.max("createdAt").as("at")).executeTakeFirst();
  return Math.max(entry?.receivedAt ?? 0, task?.at ?? 0, user?.at ?? 0);
}

/** Gives the time of the backup. */
export async function declareRestore(tx: Tx, now: number): Promise<string> {
  const { db } = tx;
  await tx.lock("restore");
  const backupAt = (await readBackupMark(db)) ?? (await readLastChangeTime(db));
  const before = await readStoreIdentity(db);
  const numberFloor = Math.max(before.numberFloor, Math.max(now, backupAt) * NUMBERS_PER_MS);
  await db.updateTable("storeIdentity").set({ id: newStoreId(), numberFloor }).execute();
  await indexPings(tx, numberFloor);
  await db.deleteFrom("backupMarks").execute();
  await appendToFeed(tx, "server.restored", { backupAt: toIso(backupAt) }, now);
  tx.publish("resync", null);
  return toIso(backupAt);
}

/** The first server to open a backup declares the restore. Gives the backup's time if this one did. */
export async function declareRestoreOfBackup({ db, write, now }: Services): Promise<string | null> {
  if ((await readBackupMark(db)) === undefined) return null;
  return write(async (tx) => {
    await tx.lock("restore");
    return (await readBackupMark(tx.db)) === undefined ? null : declareRestore(tx, now());
  });
}
