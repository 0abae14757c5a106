import type { z } from "zod";

/** What typed text turned out to mean, or why it means nothing. */
export type Parsed<Value> = { ok: true; value: Value } | { ok: false; problem: string };

export function readWith<Value>(schema: z.ZodType<Value>, input: unknown): Parsed<Value> {
  const result = schema.safeParse(input);
  return result.success
    ? { ok: true, value: result.data }
    : { ok: false, problem: result.error.issues[0]?.message ?? result.error.message };
}
