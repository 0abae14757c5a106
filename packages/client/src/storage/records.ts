import type { z } from "zod";
import type { KeyValueStore } from "../device";
import { NotSaved, SignedOut } from "../errors";
import type { Log } from "../log";
import { createSerial } from "../serial";

/**
 * Begin a record's name with this when it holds photos whose files must stay.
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
  /** The whole names that start so, sorted, once every earlier write has landed. */
  names(start: string): Promise<string[]>;
  /** Every value under these names, unparsed, so that a garbled one counts too. Null for one that has vanished. */
  readTexts(names: readonly string[]): Promise<(string | null)[]>;
  ofUser(userId: string): Records;
  /** Refuses later writes, so that a closed session cannot overwrite what the next one stores. */
  close(): void;
}

export function openRecords(store: KeyValueStore, log: Log): Records {
  const serially = createSerial();

  function recordsUnder(prefix: string): Records {
    let isClosed = false;

    async function change(job: () => Promise<void>): Promise<void> {
      if (isClosed) throw new SignedOut();
      await serially(job).catch((error: unknown) => {
        throw new NotSaved(error);
      });
    }

    async function read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
      const json = await store.getItem(prefix + name);
      return json === null ? null : schema.parse(JSON.parse(json));
    }

    return {
      read,
      readCached: (name, schema) => log.orNull(`read ${name}`, read(name, schema)),
      write(name, value) {
        const json = JSON.stringify(value);
        return change(() => store.setItem(prefix + name, json));
      },
      remove: (name) => change(() => store.removeItem(prefix + name)),
      names: async (start) =>
        (await serially(() => store.getAllKeys()))
          .filter((key) => key.startsWith(prefix + start))
          .map((key) => key.slice(prefix.length))
          .sort(),
      readTexts: (names) => serially(() => Promise.all(names.map((name) => store.getItem(prefix + name)))),
      ofUser: (userId) => recordsUnder(`${prefix}user/${userId}/`),
      close: () => void (isClosed = true),
    };
  }

  return recordsUnder("haulpost/");
}
