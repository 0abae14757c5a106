import type { ColumnDefinitionBuilder, Kysely } from "kysely";

export type Engine = "sqlite" | "postgres";

/** A migration meets the tables as they were in its day, so it names those it queries with `withTables`. */
export type MigrationDb = Kysely<object>;

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export const primaryKey = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().primaryKey();

/** A stored time as the wire gives it. */
export const toIso = (ms: number): string => new Date(ms).toISOString();
