// Turns a conversation into the rows of its list: what each shows, and how it is grouped with its neighbours.
import type { Conversation, UnsentMessage } from "@haulpost/client";
import { MESSAGE_PAGE, type Channel, type Message } from "@haulpost/core";
import dayjs from "dayjs";

export type Delivery = "sending" | "failed" | "sent" | "read";

/** A message as the screen shows it, whether or not the server has it yet. */
export interface ShownMessage {
  id: string;
  /** Null until the server has acknowledged it. */
  seq: number | null;
  /** Null for the driver's own. */
  sender: { id: string; name: string } | null;
  text: string;
  photo: { id: string; width: number | null; height: number | null } | null;
  at: string;
  removed: boolean;
  /** Own messages only. */
  delivery: Delivery | null;
  uploadProgress: number | null;
  problem: string | null;
}

export interface MessageRow {
  message: ShownMessage;
  startsDay: boolean;
  /** On the first unread message, how many there were. Zero on the others. */
  unreadFromHere: number;
  /** A run is one sender's messages in quick succession. It is named at its start and timed at its end. */
  startsRun: boolean;
  endsRun: boolean;
}

const RUN_GAP_MS = 5 * 60_000;

function fromSent(message: Message, ownId: string, peerReadSeq: number): ShownMessage {
  const { id, seq, senderId, senderName, text, photoId, photoWidth, photoHeight, sentAt, removed } = message;
  const isOwn = senderId === ownId;
  const ownDelivery = seq <= peerReadSeq ? "read" : "sent";
  return {
    id,
    seq,
    sender: isOwn ? null : { id: senderId, name: senderName },
    text,
    photo: photoId === null ? null : { id: photoId, width: photoWidth, height: photoHeight },
    at: sentAt,
    removed,
    delivery: isOwn ? ownDelivery : null,
    uploadProgress: null,
    problem: null,
  };
}

function fromUnsent(message: UnsentMessage): ShownMessage {
  const { id, text, photo, writtenAt, deliveryState, uploadProgress, problem } = message;
  return {
    id,
    seq: null,
    sender: null,
    text,
    photo,
    at: writtenAt,
    removed: false,
    delivery: deliveryState,
    uploadProgress,
    problem,
  };
}

// Parsing dates is most of the cost of a long conversation's rows, and a message's date never changes.
const daysByMessage = new WeakMap<Message, { ms: number; day: number }>();

function timeOf(message: Message): { ms: number; day: number } {
  const known = daysByMessage.get(message);
  if (known) return known;
  const at = dayjs(message.sentAt);
  const time = { ms: at.valueOf(), day: at.startOf("day").valueOf() };
  daysByMessage.set(message, time);
  return time;
}

export function messageRows(
  { messages, hasOlder, firstUnread }: Pick<Conversation, "messages" | "hasOlder" | "firstUnread">,
  unsent: readonly UnsentMessage[],
  ownId: string,
  peerReadSeq: Channel["peerReadSeq"],
): MessageRow[] {
  const unreadIndex = firstUnread ? messages.findIndex(({ seq }) => seq >= firstUnread.seq) : -1;

  const rows = messages.map((message, index): MessageRow => {
    const before = messages[index - 1];
    const startsDay = !before || timeOf(before).day !== timeOf(message).day;
    const continuesRun =
      before?.senderId === message.senderId && timeOf(message).ms - timeOf(before).ms < RUN_GAP_MS;
    return {
      message: fromSent(message, ownId, peerReadSeq ?? 0),
      startsDay,
      unreadFromHere: index === unreadIndex ? (firstUnread?.count ?? 0) : 0,
      startsRun: startsDay || index === unreadIndex || !continuesRun,
      endsRun: true,
    };
  });
  rows.forEach((row, index) => {
    const next = rows[index + 1];
    if (next) row.endsRun = next.startsRun || next.message.delivery !== row.message.delivery;
  });

  // The oldest loaded message would lose its date and name when the page before it arrives, and the list
  // would jump. So it waits for that page, and only tells the second message how to look.
  if (hasOlder && rows.length >= MESSAGE_PAGE.usual && unreadIndex !== 0) rows.shift();

  const unsentRows = unsent.map((message, index): MessageRow => ({
    message: fromUnsent(message),
    startsDay: false,
    unreadFromHere: 0,
    startsRun: index === 0 && rows.at(-1)?.message.sender !== null,
    endsRun: true,
  }));
  return [...rows, ...unsentRows];
}
