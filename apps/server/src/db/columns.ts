import type { ColumnDefinitionBuilder, Kysely } from "kysely";
import type { z } from "zod";

export type Engine = "sqlite" | "postgres";

/** A migration meets the tables as they were in its day, so it names those it queries with `withTables`. */
export type MigrationDb = Kysely<object>;

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export const primaryKey = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().primaryKey();

/** A stored time as the wire gives it. */
export const toIso = (ms: number): string => new Date(ms).toISOString();

export interface JsonColumn<Value> {
  read(json: string): Value;
  /** Drops any field that the stored shape does not name. */
  write(value: Value): string;
}

export const jsonColumn = <Value>(schema: z.ZodType<Value>): JsonColumn<Value> => ({
  read: (json) => schema.parse(JSON.parse(json)),
  write: (value) => JSON.stringify(schema.parse(value)),
});
