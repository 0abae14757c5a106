import { sharedCommit } from "../db/shared-commit";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { appendToFeed } from "../feed/entries";
import type { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { type Member, type Reader, findMembers, lockChat, notMemberRefusal } from "./access";

export interface ReadMark extends Reader {
  channelId: string;
  seq: number;
  messageId?: string | null;
}

/** After a restore, a number that a phone has read up to may belong to a message it never saw. */
async function namesStoredMessage(db: Db, { channelId, seq, messageId }: ReadMark): Promise<boolean> {
  if (messageId == null) return true;
  const stored = await db
    .selectFrom("messages")
    .select("id")
    .where((is) => is.and({ channelId, seq }))
    .executeTakeFirst();
  return stored?.id === messageId;
}

async function moveMark(tx: Tx, member: Member, mark: ReadMark, now: number): Promise<void> {
  const { userId, channelId, peerId, scope, readSeq } = member;
  const seq = Math.min(mark.seq, member.lastSeq);
  if (seq <= readSeq || !(await namesStoredMessage(tx.db, mark))) return;
  member.readSeq = seq;
  await tx.db
    .updateTable("memberships")
    .set({ readSeq: seq })
    .where((is) => is.and({ userId, channelId }))
    .execute();
  tx.publish("channel-read", { channelId, userId, peerId, seq });
  // A mark that passes only the driver's own messages tells the dispatcher nothing.
  if (scope === "support" && member.lastAlertSeq > readSeq)
    await appendToFeed(tx, "message.read", { driverId: userId, seq }, now);
}

/** A mark only moves forward, and never past the channel's last message. Marks share commits. */
export const createReadMarking = ({ write, now }: Services): ((mark: ReadMark) => Promise<null>) =>
  sharedCommit<ReadMark, null>(write, async (tx, marks) => {
    await lockChat(tx);
    const memberOf = await findMembers(tx.db, marks);
    const results: (Refusal | null)[] = [];
    for (const mark of marks) {
      const member = memberOf(mark.userId, mark.channelId);
      if (member) await moveMark(tx, member, mark, now());
      results.push(member ? null : notMemberRefusal(mark.approval));
    }
    return results;
  });
