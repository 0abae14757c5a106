// The store that version 0.1 wrote, with a row in every table. The files under 0.1/ never change.
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import Sqlite from "better-sqlite3";
import pg from "pg";
import { DISPATCH_KEY, TestServer, createDatabase } from "../support";
import photoFiles from "./0.1/photos.json";

/** When this store and the phone's were saved. Their sessions and ended tasks are current only near then. */
export const SAVED_AT = Date.parse("2026-12-01T07:20:56.000Z");

async function loadDump(dataDir: string, databaseUrl: string | undefined, edit: (dump: string) => string) {
  const readDump = (engine: string) => readFile(join(__dirname, "0.1", `${engine}.sql`), "utf8").then(edit);
  if (databaseUrl === undefined)
    return void new Sqlite(join(dataDir, "haulpost.db")).exec(await readDump("sqlite")).close();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readDump("postgres")).finally(() => client.end());
}

/** Today's server on a copy of that store, in SQLite or, with TEST_DATABASE_URL, in PostgreSQL. */
export async function startOnReleasedStore(
  now = () => SAVED_AT,
  edit = (dump: string) => dump,
): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), "haulpost-"));
  const database = await createDatabase();
  await loadDump(dataDir, database.url, edit);
  for (const [path, base64] of Object.entries(photoFiles)) {
    await mkdir(dirname(join(dataDir, path)), { recursive: true });
    await writeFile(join(dataDir, path), base64, "base64");
  }
  return new TestServer({ dataDir, databaseUrl: database.url, dispatchKey: DISPATCH_KEY, now }, async () => {
    await database.drop();
    await rm(dataDir, { recursive: true, force: true });
  }).start();
}
