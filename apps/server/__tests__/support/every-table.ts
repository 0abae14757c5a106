import { sql } from "kysely";
import type { Db } from "../../src/db/store";

/** Every row of every table as JSON, in an order that is the same on both engines. */
export async function readEveryTable(db: Db): Promise<Record<string, string[]>> {
  const tables: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql<object>`select * from ${sql.table(name)}`.execute(db);
    tables[name] = rows.map((row) => JSON.stringify(row, Object.keys(row).sort())).sort();
  }
  return tables;
}
