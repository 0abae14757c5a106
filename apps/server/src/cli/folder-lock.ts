import { join } from "node:path";
import Sqlite from "better-sqlite3";

/**
 * Claims an embedded data folder for this process, and gives the way to release it. The claim is an open
 * SQLite transaction, which is a lock held by the operating system: a killed server leaves nothing stale.
 */
export function lockFolder(dataDir: string): () => void {
  const lock = new Sqlite(join(dataDir, "server.lock"), { timeout: 0 });
  try {
    lock.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (error) {
    lock.close();
    const isHeld = error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY";
    if (!isHeld) throw error;
    throw new Error(`Another server is using ${dataDir}. Stop it, or choose another folder with --data.`);
  }
  return () => void lock.close();
}
