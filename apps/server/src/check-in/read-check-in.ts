// A check-in is read part by part, so that a bad battery level cannot keep an accident from the dispatcher.
import { type CheckIn, type Fix, LIMITS, checkInSchema, pingBatchSchema, unpackPings } from "@haulpost/core";
import { z } from "zod";

/** A batch of pings, or why it cannot be stored. */
export type ReadBatch = { taskId: string; pings: Fix[] } | "invalid" | "too_large";

export interface ReadCheckIn extends Omit<CheckIn, "pings"> {
  batches: ReadBatch[];
}

const itemsOf = (list: unknown): unknown[] =>
  Array.isArray(list) ? list.slice(0, LIMITS.checkInListItems) : [];

function readerOf(schema: z.ZodType): (value: unknown) => unknown {
  if (!(schema instanceof z.ZodArray)) return (value) => schema.safeParse(value).data;
  return (list) => itemsOf(list).flatMap((item) => z.safeParse(schema.element, item).data ?? []);
}

const READERS = Object.entries(checkInSchema.omit({ pings: true }).shape).map(
  ([name, schema]) => [name, readerOf(schema.unwrap())] as const,
);

function readBatches(list: unknown): ReadBatch[] {
  let room: number = LIMITS.pingsPerRequest;
  return itemsOf(list).map((item) => {
    const batch = pingBatchSchema.safeParse(item).data;
    const pings = batch && unpackPings(batch.packed, room);
    if (!pings) return "invalid";
    if (pings.length > room) return "too_large";
    room -= pings.length;
    return { taskId: batch.taskId, pings };
  });
}

export function readCheckIn(body: unknown): ReadCheckIn {
  const sent = Object(body) as Record<string, unknown>;
  const parts: Record<string, unknown> = {};
  for (const [name, read] of READERS) if (sent[name] != null) parts[name] = read(sent[name]);
  return { ...parts, batches: readBatches(sent.pings) };
}
