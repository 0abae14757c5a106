import { giveWay } from "../events/give-way";
import type { Tx, Write } from "./write";

const ITEMS_PER_COMMIT = 256;
const LONGEST_WAIT_MS = 20;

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
  function letOthersJoin(): Promise<void> {
    let seen = waiting.length;
    return giveWay(LONGEST_WAIT_MS, (wasBusy) => {
      const hasGrown = waiting.length > seen;
      seen = waiting.length;
      return (hasGrown || wasBusy) && seen < ITEMS_PER_COMMIT;
    });
  }

  async function drain(): Promise<void> {
    isDraining = true;
    while (waiting.length > 0) {
      if (waiting.length < ITEMS_PER_COMMIT) await letOthersJoin();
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
