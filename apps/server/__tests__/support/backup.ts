// Backs a test server up and restores it in place, so that it keeps its address.
import { cpSync, existsSync, mkdtempSync, rmSync } from "node:fs";
import { join } from "node:path";
import { copyDatabase } from "../../src/cli/backup";
import { openStore } from "../../src/db/open-store";
import { SQLITE_FILE } from "../../src/db/sqlite";
import { createWrite } from "../../src/db/write";
import { EventBus } from "../../src/events/event-bus";
import { declareRestore } from "../../src/restore";
import { PHOTO_FOLDER } from "../../src/services/photo-files";
import { administer } from "./database";
import type { TestServer } from "./server";

export interface TestBackup {
  /** Stops the server, puts the database and the photos back, and starts it. It can be called again. */
  restore(): Promise<void>;
}

function replace(from: string, to: string) {
  rmSync(to, { recursive: true, force: true });
  if (existsSync(from)) cpSync(from, to, { recursive: true });
}

/** As `haulpost backup` does. */
async function backUpSqlite({ options: { dataDir, now = Date.now } }: TestServer, folder: string) {
  const [live, copy] = [join(dataDir, SQLITE_FILE), join(folder, SQLITE_FILE)];
  await copyDatabase(live, copy, now());
  return async () => {
    for (const ending of ["", "-wal", "-shm"]) replace(copy + ending, live + ending);
  };
}

/** As `pg_dump`, `pg_restore` and `haulpost mark-restored` do. The copy goes with the tests' cluster. */
async function backUpPostgres(server: TestServer, folder: string) {
  const { databaseUrl = "", now = Date.now } = server.options;
  const live = new URL(databaseUrl).pathname.slice(1);
  const copy = `${live}_${folder.slice(-6)}`;
  await server.stop();
  await administer(`create database ${copy} template ${live}`);
  await server.start();
  return async () => {
    await administer(`drop database ${live} with (force)`);
    await administer(`create database ${live} template ${copy}`);
    const eventBus = new EventBus(console.error);
    const store = await openStore(server.options, eventBus);
    await createWrite(store, eventBus)((tx) => declareRestore(tx, now())).finally(store.close);
  };
}

/** The backup lies within the data folder, and is deleted with it. On PostgreSQL it restarts the server. */
export async function takeBackup(server: TestServer): Promise<TestBackup> {
  const { dataDir, databaseUrl } = server.options;
  const folder = mkdtempSync(join(dataDir, "backup-"));
  const restoreDatabase = await (databaseUrl ? backUpPostgres : backUpSqlite)(server, folder);
  replace(join(dataDir, PHOTO_FOLDER), join(folder, PHOTO_FOLDER));
  return {
    async restore() {
      await server.stop();
      await restoreDatabase();
      replace(join(folder, PHOTO_FOLDER), join(dataDir, PHOTO_FOLDER));
      await server.start();
    },
  };
}
