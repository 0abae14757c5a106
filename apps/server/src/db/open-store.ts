import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import type { EventBus } from "../events/event-bus";
import { migrate } from "./migrate";
import { openPostgres } from "./postgres";
import { SQLITE_FILE, openSqlite } from "./sqlite";
import type { Store } from "./store";

export interface StoreLocation {
  /** Holds the photos, and the embedded database. Made if it is missing. */
  dataDir: string;
  /** Selects PostgreSQL. */
  databaseUrl?: string;
}

/** Opens the database and brings it to this program's format. */
export async function openStore({ dataDir, databaseUrl }: StoreLocation, eventBus: EventBus): Promise<Store> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const store = databaseUrl
    ? await openPostgres(databaseUrl, eventBus)
    : openSqlite(join(dataDir, SQLITE_FILE));
  try {
    await migrate(store);
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
