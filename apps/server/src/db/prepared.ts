// Building a query and compiling it to SQL costs more than SQLite takes to run most of them.
import { type Compilable, type CompiledQuery, sql } from "kysely";
import { LRUCache } from "lru-cache";
import type { Db } from "./store";

/** Stands in for an argument, or a part of one, while a query is built. */
class Placeholder {
  constructor(private readonly path: readonly (string | number)[]) {}

  valueIn(args: unknown): unknown {
    let value = args;
    for (const key of this.path) value = (value as Record<string | number, unknown>)[key];
    return value;
  }
}

function placeholdersFor(value: unknown, path: readonly (string | number)[] = []): unknown {
  if (Array.isArray(value)) return value.map((item, index) => placeholdersFor(item, [...path, index]));
  if (value === null || typeof value !== "object") return new Placeholder(path);
  return Object.fromEntries(Object.keys(value).map((key) => [key, new Placeholder([...path, key])]));
}

const CACHED_PARAMETERS = 50_000;
/** Each engine spells this its own way, which tells them apart. */
const ONE_PARAMETER = sql`${0}`;

/**
 * For the busiest queries: builds one once for each engine and each length of the lists among its arguments.
 *
 * An argument is a value, a row, or a list of either. `build` is handed placeholders, so it may only pass
 * them to the query, and never branch on them or compute with them. Give a fixed limit as `sql.lit`, since
 * SQLite plans a statement again at every run when its limit is a bare parameter.
 */
export function prepared<Args extends unknown[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  const queries = new LRUCache<string, CompiledQuery<Row>>({
    maxSize: CACHED_PARAMETERS,
    sizeCalculation: ({ parameters }) => parameters.length + 1,
  });
  return async (db, ...args) => {
    let key = ONE_PARAMETER.compile(db).sql;
    for (const arg of args) if (Array.isArray(arg)) key += ` ${arg.length}`;
    let query = queries.get(key);
    if (!query) queries.set(key, (query = build(db, ...(placeholdersFor(args) as Args)).compile()));
    const parameters = query.parameters.map((part) =>
      part instanceof Placeholder ? part.valueIn(args) : part,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
