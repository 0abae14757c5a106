import { existsSync } from "node:fs";
import { mkdir, readFile, readdir, rename, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import Sqlite from "better-sqlite3";
import { createBackupMarkTable } from "../db/schema/identity";
import { SQLITE_FILE, openSqlite } from "../db/sqlite";
import type { Db } from "../db/store";
import { declareRestore } from "../restore";
import { PHOTO_FOLDER } from "../services/photo-files";
import { chooseStore, requireEmbeddedStore, storeIn, withStore } from "./choose-store";
import { DEMO_MARK_FILE, UNFINISHED_BACKUP_FILE, makeWritableFolder } from "./data-folder";
import { DISPATCH_KEY_FILE } from "./dispatch-key";
import { describeMissingPhotos, findMissingPhotos, stillOnRecord } from "./missing-photos";
import type { Settings } from "./settings";
import { fail, print } from "./terminal";

/** Migrates nothing, so that a backup taken before an upgrade still opens with the older version. */
function withDatabase<Result>(file: string, work: (db: Db) => Promise<Result>): Promise<Result> {
  const store = openSqlite(file);
  return work(store.db).finally(() => store.close());
}

/** One read transaction, so the copy is of one moment and no writer waits for it. */
export async function copyDatabase(from: string, to: string, takenAt: number): Promise<void> {
  const database = new Sqlite(from, { readonly: true });
  try {
    database.pragma("synchronous = FULL");
    database.prepare("vacuum into ?").run(to);
  } finally {
    database.close();
  }
  // The mark is inside the copy, so that the file opens as a restore wherever it is put.
  await withDatabase(to, async (copy) => {
    await createBackupMarkTable(copy);
    await copy.insertInto("backupMarks").values({ takenAt }).execute();
  });
}

/** Files still being written have no extension, and no record yet. */
async function listPhotoFiles(dataDir: string): Promise<string[]> {
  const folder = join(dataDir, PHOTO_FOLDER);
  const names = existsSync(folder) ? await readdir(folder, { recursive: true }) : [];
  return names.filter((name) => name.endsWith(".jpg")).map((name) => join(PHOTO_FOLDER, name));
}

/** A photo can be removed with its message while the backup runs. */
async function copyIfThere(from: string, to: string): Promise<void> {
  try {
    const bytes = await readFile(from);
    await mkdir(dirname(to), { recursive: true });
    await writeFile(to, bytes, { flush: true });
  } catch (error) {
    if (existsSync(from)) throw error;
  }
}

export async function backUp(destination: string, dataDir: string, settings: Settings): Promise<void> {
  if (storeIn(dataDir, settings).databaseUrl !== undefined)
    throw new Error(
      `DATABASE_URL is set. Back PostgreSQL up with pg_dump, then copy ${join(dataDir, PHOTO_FOLDER)}.`,
    );
  requireEmbeddedStore(dataDir);
  await makeWritableFolder(destination);
  if ((await readdir(destination)).length > 0)
    throw new Error(`${destination} is not empty. A backup goes into a new folder.`);

  // A photo is on disk before its record, so copying the database first misses no photo it names.
  // The database gets its real name last, so a backup that was cut short cannot pass for a whole one.
  const unfinished = join(destination, UNFINISHED_BACKUP_FILE);
  await copyDatabase(join(dataDir, SQLITE_FILE), unfinished, Date.now());
  for (const name of [DEMO_MARK_FILE, DISPATCH_KEY_FILE, ...(await listPhotoFiles(dataDir))])
    await copyIfThere(join(dataDir, name), join(destination, name));
  await rename(unfinished, join(destination, SQLITE_FILE));
  print(`Backed up to ${destination}`);

  const notCopied = await withDatabase(join(destination, SQLITE_FILE), (db) =>
    findMissingPhotos(db, destination),
  );
  const missing = await withDatabase(join(dataDir, SQLITE_FILE), (db) => stillOnRecord(db, notCopied));
  for (const id of missing) print(`Missing photo: ${id}`);
  if (missing.length > 0) fail(describeMissingPhotos(missing.length, dataDir));
}

export async function markRestored(dataDir: string, settings: Settings): Promise<void> {
  const location = await chooseStore(dataDir, settings);
  if (location.databaseUrl === undefined) requireEmbeddedStore(dataDir);
  const backupAt = await withStore(location, (_store, write) =>
    write((tx) => declareRestore(tx, Date.now())),
  );
  print(`Marked as restored. The dispatch system must repeat its changes since ${backupAt}.`);
}
