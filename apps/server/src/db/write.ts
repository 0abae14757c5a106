import type { BusEvent, EventBus, EventName, EventPayloads } from "../events/event-bus";
import type { Db, Store } from "./store";

/** One transaction. Inside it, query only through its `db`: on SQLite the outer one would wait for ever. */
export interface Tx {
  db: Db;
  /** Waits for, then holds, a lock across all nodes. Take one before reading what decides a write. */
  lock(name: string): Promise<void>;
  /** Delivered on every node after the commit; on this one, before `write` resolves. */
  publish<Name extends EventName>(name: Name, payload: EventPayloads[Name]): void;
  /** Runs `step` after the rest of the work, and so after every lock that the work takes. */
  beforeCommit(step: () => Promise<void>): void;
  /** Runs `step` on this node once the commit is durable, before the events are delivered. */
  afterCommit(step: () => void): void;
}

/** Runs `work` in a transaction and resolves once it is durable. A throw rolls everything back. */
export type Write = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

export function createWrite(store: Store, eventBus: EventBus): Write {
  return async (work) => {
    const published: BusEvent[] = [];
    const lastSteps: (() => Promise<void>)[] = [];
    const laterSteps: (() => void)[] = [];
    let isAnnouncing = false;
    try {
      const result = await store.db.transaction().execute(async (db) => {
        const outcome = await work({
          db,
          lock: (name) => store.lock(db, name),
          publish: (name, payload) => void published.push({ name, payload }),
          beforeCommit: (step) => void lastSteps.push(step),
          afterCommit: (step) => void laterSteps.push(step),
        });
        for (const step of lastSteps) await step();
        isAnnouncing = published.length > 0;
        if (isAnnouncing) await store.broadcast(db, published);
        return outcome;
      });
      for (const step of laterSteps) step();
      for (const event of published) eventBus.deliver(event);
      return result;
    } catch (error) {
      // A commit whose answer was lost may still have happened.
      if (isAnnouncing) eventBus.deliver({ name: "resync", payload: null });
      throw error;
    }
  };
}
