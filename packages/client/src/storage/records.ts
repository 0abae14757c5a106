import type { z } from "zod";
import type { KeyValueStore } from "../device";
import { NotSaved } from "../errors";
import { createTurns } from "../turns";

/**
 * Begin a record's name with this when it holds photos that the server lacks.
 * The sweep spares every photo whose id appears in such a record, whoever is signed in.
 */
export const UNSENT = "unsent/";

/** JSON values under one key prefix. Writes land in the order they were made. */
export interface Records {
  /** Null when absent. Rejects when the storage fails or the value does not fit the schema. */
  read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null>;
  /** For what can be fetched or worked out again: an unreadable value counts as absent. */
  readCached<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null>;
  /** Rejects with `NotSaved`. */
  write(name: string, value: unknown): Promise<void>;
  /** Rejects with `NotSaved`. */
  remove(name: string): Promise<void>;
  /** The whole names that start so, sorted. */
  names(start: string): Promise<string[]>;
}

const ROOT = "haulpost/";

function recordsUnder(store: KeyValueStore, prefix: string): Records {
  const inTurn = createTurns();
  const change = (job: () => Promise<void>): Promise<void> =>
    inTurn(job).catch((error: unknown) => {
      throw new NotSaved(error);
    });

  async function read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const json = await store.getItem(prefix + name);
    return json === null ? null : schema.parse(JSON.parse(json));
  }

  return {
    read,
    readCached: (name, schema) => read(name, schema).catch(() => null),
    write(name, value) {
      const json = JSON.stringify(value);
      return change(() => store.setItem(prefix + name, json));
    },
    remove: (name) => change(() => store.removeItem(prefix + name)),
    names: async (start) =>
      (await store.getAllKeys())
        .filter((key) => key.startsWith(prefix + start))
        .map((key) => key.slice(prefix.length))
        .sort(),
  };
}

export const phoneRecords = (store: KeyValueStore): Records => recordsUnder(store, ROOT);

export const userRecords = (store: KeyValueStore, userId: string): Records =>
  recordsUnder(store, `${ROOT}user/${userId}/`);
