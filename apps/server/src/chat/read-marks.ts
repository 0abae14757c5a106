import { sharedCommit } from "../db/shared-commit";
import type { Write } from "../db/write";
import type { Refusal } from "../http/refusal";
import { type Reader, findMembers, lockChat, notMemberRefusal } from "./access";

export interface ReadMark extends Reader {
  channelId: string;
  seq: number;
}

/** A mark only moves forward, and never past the channel's last message. Marks share commits. */
export const createReadMarking = (write: Write): ((mark: ReadMark) => Promise<null>) =>
  sharedCommit<ReadMark, null>(write, async (tx, marks) => {
    await lockChat(tx);
    const memberOf = await findMembers(tx.db, marks);

    async function move({ userId, approval, channelId, seq: wanted }: ReadMark): Promise<Refusal | null> {
      const member = memberOf(userId, channelId);
      if (!member) return notMemberRefusal(approval);
      const seq = Math.min(wanted, member.lastSeq);
      if (seq <= member.readSeq) return null;
      member.readSeq = seq;
      await tx.db
        .updateTable("memberships")
        .set({ readSeq: seq })
        .where("userId", "=", userId)
        .where("channelId", "=", channelId)
        .execute();
      tx.publish("channel-read", { channelId, userId, peerId: member.peerId, seq });
      return null;
    }

    const results: (Refusal | null)[] = [];
    for (const mark of marks) results.push(await move(mark));
    return results;
  });
