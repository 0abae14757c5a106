import type { Tx } from "../db/write";

/**
 * Every write to the chat takes this one lock, after an account's locks and before the feed's.
 * It gives messages one order on all nodes, and costs little because they share commits.
 */
export const lockChat = (tx: Tx): Promise<void> => tx.lock("chat");
