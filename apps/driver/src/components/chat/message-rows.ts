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

function fromSent(message: Message, delivery: Delivery | null): ShownMessage {
  const { id, seq, senderId, senderName, text, photoId, photoWidth, photoHeight, sentAt, removed } = message;
  return {
    id,
    seq,
    sender: delivery === null ? { id: senderId, name: senderName } : null,
    text,
    photo: photoId === null ? null : { id: photoId, width: photoWidth, height: photoHeight },
    at: sentAt,
    removed,
    delivery,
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

interface Prepared {
  shown: ShownMessage;
  ms: number;
  day: number;
}

// Each message is prepared once, so that a new one in a long conversation redraws only itself and its neighbour.
const preparedMessages = new WeakMap<Message, Prepared>();

function prepare(message: Message, ownId: string, peerReadSeq: number): Prepared {
  const ownDelivery = message.seq <= peerReadSeq ? "read" : "sent";
  const delivery = message.senderId === ownId ? ownDelivery : null;
  const known = preparedMessages.get(message);
  if (known?.shown.delivery === delivery) return known;
  const at = dayjs(message.sentAt);
  const prepared = { shown: fromSent(message, delivery), ms: at.valueOf(), day: at.startOf("day").valueOf() };
  preparedMessages.set(message, prepared);
  return prepared;
}

export function messageRows(
  { messages, hasOlder, firstUnread }: Pick<Conversation, "messages" | "hasOlder" | "firstUnread">,
  unsent: readonly UnsentMessage[],
  ownId: string,
  peerReadSeq: Channel["peerReadSeq"],
): MessageRow[] {
  const unreadIndex = firstUnread ? messages.findIndex(({ seq }) => seq >= firstUnread.seq) : -1;

  const sent = messages.map((message) => prepare(message, ownId, peerReadSeq ?? 0));
  const rows = sent.map(({ shown, ms, day }, index): MessageRow => {
    const before = sent[index - 1];
    const startsDay = before?.day !== day;
    const continuesRun =
      before && before.shown.sender?.id === shown.sender?.id && ms - before.ms < RUN_GAP_MS;
    return {
      message: shown,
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
