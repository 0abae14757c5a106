import { setImmediate as nextTurn } from "node:timers/promises";
import type { Tx, Write } from "./write";

const ITEMS_PER_COMMIT = 256;
const LONGEST_WAIT_MS = 20;
/** A turn of the event loop with nothing to do is shorter than this. */
const IDLE_TURN_MS = 0.1;

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Lets items that arrive together share one transaction, and so one sync to disk.
 *
 * `store` gets the items in order of arrival and gives one result for each. An `Error` as a result rejects
 * that item alone, once the rest is committed; a throw rolls back and rejects them all. One commit runs at a
 * time, and an item's promise settles only after its commit.
 */
export function sharedCommit<Item, Result>(
  write: Write,
  store: (tx: Tx, items: Item[]) => Promise<(Result | Error)[]>,
): (item: Item) => Promise<Result> {
  const waiting: Waiter<Item, Result>[] = [];
  let isDraining = false;

  async function commit(batch: Waiter<Item, Result>[]): Promise<void> {
    const items = batch.map(({ item }) => item);
    try {
      const results = await write((tx) => store(tx, items));
      results.forEach((result, index) =>
        result instanceof Error ? batch[index]?.reject(result) : batch[index]?.resolve(result),
      );
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }

  /** Waits only while items keep arriving or the server has other work, so on a quiet one nothing is lost. */
  async function letOthersJoin(): Promise<void> {
    const deadline = performance.now() + LONGEST_WAIT_MS;
    for (let isBusy = true; isBusy && waiting.length < ITEMS_PER_COMMIT;) {
      const [seen, turnStart] = [waiting.length, performance.now()];
      if (turnStart > deadline) return;
      await nextTurn();
      isBusy = waiting.length > seen || performance.now() - turnStart > IDLE_TURN_MS;
    }
  }

  async function drain(): Promise<void> {
    isDraining = true;
    while (waiting.length > 0) {
      await letOthersJoin();
      await commit(waiting.splice(0, ITEMS_PER_COMMIT));
    }
    isDraining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!isDraining) void drain();
    });
}
