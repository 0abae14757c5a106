// When each failed attempt is next due. It is stored, because timers stop in the background and die with the app.
import { retryDelayMs } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../driver-data";
import { succeeds } from "../errors";

/** Stands for the whole queue while the server cannot be reached. Other keys name a report or a chunk. */
export const NETWORK = "network";

const RETRIES = "retries";
const retriesSchema = z.array(z.tuple([z.string(), z.object({ failures: z.number(), nextAt: z.number() })]));

export interface Retries {
  has(key: string): boolean;
  isDue(key: string): boolean;
  /** When the queue should next try by itself. */
  nextAt(): number | null;
  fail(keys: string[]): Promise<void>;
  clear(isOver: (key: string) => boolean): Promise<void>;
  /** Ends these waits now. The count of failures stays, so the next wait is still longer. */
  hurry(isHurried: (key: string) => boolean): void;
}

export async function openRetries({
  account: { records },
  device: { clock },
}: DriverContext): Promise<Retries> {
  const waits = new Map((await records.readCached(RETRIES, retriesSchema)) ?? []);

  async function save(): Promise<void> {
    await succeeds(waits.size > 0 ? records.write(RETRIES, [...waits]) : records.remove(RETRIES));
  }

  function dueAt(key: string): number {
    const wait = waits.get(key);
    // A wait longer than it was set for means that the clock was set back.
    return wait && wait.nextAt - clock.now() <= retryDelayMs(wait.failures) ? wait.nextAt : 0;
  }

  return {
    has: (key) => waits.has(key),
    isDue: (key) => dueAt(key) <= clock.now(),

    nextAt() {
      if (waits.size === 0) return null;
      const at = waits.has(NETWORK) ? dueAt(NETWORK) : Math.min(...[...waits.keys()].map(dueAt));
      return Math.max(at, clock.now());
    },

    fail(keys) {
      for (const key of keys) {
        const failures = (waits.get(key)?.failures ?? 0) + 1;
        waits.set(key, { failures, nextAt: clock.now() + retryDelayMs(failures) });
      }
      return save();
    },

    async clear(isOver) {
      const over = [...waits.keys()].filter(isOver);
      for (const key of over) waits.delete(key);
      if (over.length > 0) await save();
    },

    hurry(isHurried) {
      for (const [key, wait] of waits) if (isHurried(key)) wait.nextAt = 0;
    },
  };
}
