// Kysely's own migrator uses no transaction on SQLite, where a kill would leave half a schema.
import type { MigrationDb } from "./columns";
import { MIGRATIONS } from "./migrations";
import type { Store } from "./store";

export class NewerFormatError extends Error {
  constructor(found: number) {
    super(
      `The database has format version ${found}, and this Haulpost knows only up to ${MIGRATIONS.length}. Upgrade Haulpost.`,
    );
  }
}

export function migrate({ engine, lock, longTransaction }: Store): Promise<void> {
  return longTransaction(async (transaction) => {
    await lock(transaction, "migrations");
    await transaction.schema
      .createTable("storeFormat")
      .ifNotExists()
      .addColumn("version", "integer", (column) => column.notNull())
      .execute();
    const { version = 0 } =
      (await transaction.selectFrom("storeFormat").selectAll().executeTakeFirst()) ?? {};
    if (version > MIGRATIONS.length) throw new NewerFormatError(version);
    if (version === MIGRATIONS.length) return;

    for (const migration of MIGRATIONS.slice(version))
      await migration(transaction as unknown as MigrationDb, engine);
    await transaction.deleteFrom("storeFormat").execute();
    await transaction.insertInto("storeFormat").values({ version: MIGRATIONS.length }).execute();
  });
}
