// Which database a command works on. A wrong choice would look like a server that has lost everything.
import { existsSync } from "node:fs";
import { join } from "node:path";
import { type StoreLocation, openStore } from "../db/open-store";
import { SQLITE_FILE } from "../db/sqlite";
import type { Db, Store } from "../db/store";
import { type Write, createWrite } from "../db/write";
import { EventBus } from "../events/event-bus";
import { isDemoFolder } from "./data-folder";
import type { Settings } from "./settings";
import { orFail } from "./terminal";

/** The embedded database's names while its copy in PostgreSQL is being committed, and afterwards. */
export const MOVING_FILE = `${SQLITE_FILE}.moving`;
export const MOVED_FILE = `${SQLITE_FILE}.moved`;

/** A demo's store is always the embedded one. */
export const storeIn = (dataDir: string, settings: Settings): StoreLocation => ({
  dataDir,
  databaseUrl: isDemoFolder(dataDir) ? undefined : settings.DATABASE_URL,
});

export async function withStore<Result>(
  location: StoreLocation,
  work: (store: Store, write: Write) => Promise<Result>,
): Promise<Result> {
  const eventBus = new EventBus(console.error);
  const store = await orFail("Cannot open the database", () => openStore(location, eventBus));
  return work(store, createWrite(store, eventBus)).finally(() => store.close());
}

/** Every other record needs one of these, but for General, which a new database already has. */
export async function holdsRecords(db: Db): Promise<boolean> {
  const queries = [
    db.selectFrom("users").selectAll().limit(1),
    db.selectFrom("vehicles").selectAll().limit(1),
    db.selectFrom("places").selectAll().limit(1),
    db
      .selectFrom("channels")
      .selectAll()
      .where((is) => is("scope", "=", "regional").or("lastSeq", ">", 0))
      .limit(1),
  ];
  for (const query of queries) if (await query.executeTakeFirst()) return true;
  return false;
}

export function requireEmbeddedStore(dataDir: string): void {
  if (!existsSync(join(dataDir, SQLITE_FILE)))
    throw new Error(`${dataDir} holds no database. Name the server's folder with --data.`);
}

/** Refuses to start an empty database while the folder shows that the data is in another. */
export async function chooseStore(dataDir: string, settings: Settings): Promise<StoreLocation> {
  const location = storeIn(dataDir, settings);
  const has = (name: string): boolean => existsSync(join(dataDir, name));
  const isUsed = (store: StoreLocation): Promise<boolean> => withStore(store, ({ db }) => holdsRecords(db));

  if (has(MOVING_FILE))
    throw new Error(`The move of ${dataDir} was cut short. Run haulpost move-to-postgres again.`);
  if (has(SQLITE_FILE)) {
    if (location.databaseUrl && !(await isUsed(location)) && (await isUsed({ dataDir })))
      throw new Error(
        `DATABASE_URL names an empty database, and ${dataDir} holds a used one. Run haulpost move-to-postgres, or unset DATABASE_URL.`,
      );
  } else if (has(MOVED_FILE)) {
    if (!location.databaseUrl)
      throw new Error(`The database of ${dataDir} was moved to PostgreSQL. Set DATABASE_URL.`);
    if (!(await isUsed(location)))
      throw new Error(
        `DATABASE_URL names an empty database. Name the one that ${dataDir} was moved to, or delete ${MOVED_FILE} to start afresh.`,
      );
  }
  return location;
}
