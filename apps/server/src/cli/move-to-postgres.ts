// The copy is one transaction, and the embedded file loses its name just before the commit.
// So wherever the move is killed, at most one of the two databases can be served.
import { existsSync } from "node:fs";
import { rename } from "node:fs/promises";
import { join } from "node:path";
import { formatNumber } from "@haulpost/core";
import Sqlite from "better-sqlite3";
import { type CopyProgress, copyToPostgres } from "../db/copy-to-postgres";
import { SQLITE_FILE, openSqlite } from "../db/sqlite";
import { type Db, readStoreIdentity } from "../db/store";
import { MOVED_FILE, MOVING_FILE, holdsRecords, requireEmbeddedStore, withStore } from "./choose-store";
import { prepareRealFolder } from "./data-folder";
import { lockFolder } from "./folder-lock";
import type { Settings } from "./settings";
import { print } from "./terminal";

const PROGRESS_EVERY_MS = 2000;

function progressPrinter(): CopyProgress {
  let printedAt = performance.now();
  return (table, copied, total) => {
    if (copied < total && performance.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = performance.now();
    print(`${table}: ${formatNumber(copied)} of ${formatNumber(total)}`);
  };
}

async function isCopyOf(target: Db, file: string): Promise<boolean> {
  if (!existsSync(file)) return false;
  const source = openSqlite(file);
  const { id } = await readStoreIdentity(source.db).finally(() => source.close());
  return id === (await readStoreIdentity(target)).id;
}

async function copyUnlessDone(dataDir: string, target: Db): Promise<void> {
  const [embedded, moving] = [join(dataDir, SQLITE_FILE), join(dataDir, MOVING_FILE)];
  if (!existsSync(embedded)) {
    if ((await isCopyOf(target, moving)) || (await isCopyOf(target, join(dataDir, MOVED_FILE)))) return;
    if (existsSync(moving)) await rename(moving, embedded);
  }
  requireEmbeddedStore(dataDir);
  if (await holdsRecords(target))
    throw new Error("The database at DATABASE_URL is not empty. Nothing was moved.");

  // Opening it brings it to the target's format.
  await withStore({ dataDir }, async () => {});
  const source = new Sqlite(embedded);
  await copyToPostgres(source, target, progressPrinter()).finally(() => source.close());
  await rename(embedded, moving);
}

export async function moveToPostgres(
  dataDir: string,
  { DATABASE_URL: databaseUrl }: Settings,
): Promise<void> {
  if (databaseUrl === undefined) throw new Error("Set DATABASE_URL to the empty database to move into.");
  await prepareRealFolder(dataDir);
  const unlock = lockFolder(dataDir);

  await withStore({ dataDir, databaseUrl }, ({ longTransaction, lock }) =>
    longTransaction(async (target) => {
      // Waits for a killed move's commit, if one is still on its way.
      await lock(target, "move");
      await copyUnlessDone(dataDir, target);
    }),
  );
  const [moving, moved] = [join(dataDir, MOVING_FILE), join(dataDir, MOVED_FILE)];
  if (existsSync(moving)) await rename(moving, moved);
  unlock();

  print("Moved, and every table's count agrees. Serve with DATABASE_URL and the same data folder.");
  print(`The old database is ${moved}. Delete it once PostgreSQL has a backup.`);
}
