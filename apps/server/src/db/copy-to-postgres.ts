// Copies every table of the embedded database. Both sides are asked what they hold, so no list is kept here.
import type Sqlite from "better-sqlite3";
import { sql } from "kysely";
import type { Db } from "./store";

const CHARS_PER_INSERT = 2_000_000;

export type CopyProgress = (table: string, copied: number, total: number) => void;

/** Each table comes after those that it refers to. */
async function inReferenceOrder(target: Db, tables: readonly string[]): Promise<string[]> {
  const { rows: references } = await sql<{ child: string; parent: string }>`
    select child.relname as child, parent.relname as parent from pg_constraint
    join pg_class child on child.oid = conrelid
    join pg_class parent on parent.oid = confrelid
    where contype = 'f' and conrelid <> confrelid and pg_table_is_visible(conrelid)`.execute(target);
  const withParents = (table: string): string[] => [
    ...references.filter(({ child }) => child === table).flatMap(({ parent }) => withParents(parent)),
    table,
  ];
  return [...new Set(tables.flatMap(withParents))];
}

/** Rows as JSON, in batches of about one size, since a row can be 100 bytes or a megabyte. */
function* readBatches(source: Sqlite.Database, table: string): Generator<string[]> {
  let batch: string[] = [];
  let chars = 0;
  for (const row of source.prepare(`select * from "${table}"`).iterate()) {
    if (chars >= CHARS_PER_INSERT) {
      yield batch;
      [batch, chars] = [[], 0];
    }
    const json = JSON.stringify(row);
    batch.push(json);
    chars += json.length;
  }
  yield batch;
}

async function copyTable(
  source: Sqlite.Database,
  target: Db,
  table: string,
  onProgress: CopyProgress,
): Promise<void> {
  const name = sql.table(table);
  const total = source.prepare(`select count(*) from "${table}"`).pluck().get() as number;
  let copied = 0;
  for (const batch of readBatches(source, table)) {
    const rows = `[${batch.join()}]`;
    await sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${rows})`.execute(
      target,
    );
    onProgress(table, (copied += batch.length), total);
  }
  const { rows } = await sql<{ count: number }>`select count(*) from ${name}`.execute(target);
  if (rows[0]?.count !== total)
    throw new Error(`${table} has ${total} rows, but its copy has ${rows[0]?.count}.`);
}

/** Replaces all that `target`, a transaction, holds. Both databases must be in the same format. */
export async function copyToPostgres(
  source: Sqlite.Database,
  target: Db,
  onProgress: CopyProgress,
): Promise<void> {
  const tables = source
    .prepare("select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'")
    .pluck()
    .all() as string[];
  const all = sql.join(tables.map(sql.table));
  // Migrations leave a few rows of their own, such as General.
  await sql`truncate ${all}`.execute(target);
  for (const table of await inReferenceOrder(target, tables))
    await copyTable(source, target, table, onProgress);
  await sql`analyze ${all}`.execute(target);
}
