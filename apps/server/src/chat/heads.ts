import type { ChannelScope } from "@haulpost/core";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";

/** How far a channel has got. */
export interface ChannelHead {
  id: string;
  scope: ChannelScope | null;
  lastSeq: number;
  lastRemovalSeq: number;
}

const HEAD_COLUMNS = ["id", "scope", "lastSeq", "lastRemovalSeq"] as const;

/** Of the given channels, or of every channel that has a message. */
export function readHeads(db: Db, ids?: readonly string[]): Promise<ChannelHead[]> {
  const heads = db.selectFrom("channels").select(HEAD_COLUMNS);
  return (ids ? heads.where("id", "in", ids) : heads.where("lastSeq", ">", 0)).execute();
}

/** Saves a head that has moved on, and has every node deliver what is new. Needs the chat lock. */
export async function advanceHead(tx: Tx, head: ChannelHead): Promise<void> {
  const { id, lastSeq, lastRemovalSeq } = head;
  await tx.db.updateTable("channels").set({ lastSeq, lastRemovalSeq }).where("id", "=", id).execute();
  tx.publish("channel-advanced", head);
}
