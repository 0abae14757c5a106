import Sqlite from "better-sqlite3";
import { Kysely, type SqliteDatabase, SqliteDialect, type SqliteStatement, sql } from "kysely";
import { LRUCache } from "lru-cache";
import type { Store } from "./store";
import type { Tables } from "./tables";

/** The embedded database's name within the data folder. */
export const SQLITE_FILE = "haulpost.db";

const CACHED_SQL_CHARS = 2_000_000;

/** better-sqlite3 takes nearly twice as long to give rows as objects, and those are slow to read from. */
function withRowsBuiltHere(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  function toRow(values: unknown): Record<string, unknown> {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.raw().all(parameters).map(toRow),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    run: (parameters) => statement.run(parameters),
  };
}

/** Kysely would prepare every statement anew, which costs more than running most of them. */
function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: CACHED_SQL_CHARS,
    sizeCalculation: (_statement, sql) => sql.length,
    // A plain "begin" fails at its first write if another process, such as an import, wrote meanwhile.
    memoMethod: (sql) => withRowsBuiltHere(sqlite.prepare(sql === "begin" ? "begin immediate" : sql)),
  });
  return {
    prepare(sql) {
      // A cached statement would keep the names of its old columns.
      if (/^(alter|drop) /.test(sql)) statements.clear();
      return statements.memo(sql);
    },
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

export function openSqlite(file: string): Store {
  const sqlite = new Sqlite(file);
  sqlite.pragma("journal_mode = WAL");
  // In WAL mode the default is NORMAL, which can lose an acknowledged commit to a power cut.
  sqlite.pragma("synchronous = FULL");
  // Every request waits for a checkpoint. This many pages keep it both rare and short.
  sqlite.pragma("wal_autocheckpoint = 3000");
  // Otherwise a many-row insert spills its undo pages to a temporary file.
  sqlite.pragma("temp_store = MEMORY");
  // Otherwise erased text stays readable in the file's free space.
  sqlite.pragma("secure_delete = ON");
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: withStatementCache(sqlite) }) });
  return {
    engine: "sqlite",
    db,
    longTransaction: (work) => db.transaction().execute(work),
    // Transactions run one at a time here, and there is no other node.
    lock: async () => {},
    broadcast: async () => {},
    emptyJournal: async () => void (await sql`pragma wal_checkpoint(truncate)`.execute(db)),
    close: async () => {
      await db.destroy();
      sqlite.close();
    },
  };
}
