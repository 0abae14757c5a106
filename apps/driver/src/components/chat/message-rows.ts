// Turns a conversation into the rows of its list: what each shows, and how it is grouped with its neighbours.
import type { Conversation, UnsentMessage } from "@haulpost/client";
import { type Channel, type Coordinates, type Excerpt, type Message, dayNumber } from "@haulpost/core";

export type Delivery = "sending" | "failed" | "sent" | "read";

/** A message as the screen shows it, whether or not the server has it yet. */
export interface ShownMessage {
  id: string;
  /** Null for an own message that the window has not reached. */
  seq: number | null;
  /** Null for the driver's own. */
  sender: { id: string; name: string } | null;
  text: string;
  photo: { id: string; width: number | null; height: number | null } | null;
  replyTo: Excerpt | null;
  location: Coordinates | null;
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
const FEWEST_TO_SCROLL = 20;

function fromSent(message: Message, delivery: Delivery | null): ShownMessage {
  const { id, seq, senderId, senderName, text, photoId, photoWidth, photoHeight, lat, lng, removed } =
    message;
  return {
    id,
    seq,
    sender: delivery === null ? { id: senderId, name: senderName } : null,
    text,
    photo: photoId === null ? null : { id: photoId, width: photoWidth, height: photoHeight },
    replyTo: message.quote ?? null,
    location: lat == null || lng == null ? null : { lat, lng },
    at: message.sentAt,
    removed,
    delivery,
    uploadProgress: null,
    problem: null,
  };
}

export const fromUnsent = ({ writtenAt, deliveryState, ...content }: UnsentMessage): ShownMessage => ({
  ...content,
  seq: null,
  sender: null,
  at: writtenAt,
  removed: false,
  delivery: deliveryState,
});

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
  const prepared = {
    shown: fromSent(message, delivery),
    ms: Date.parse(message.sentAt),
    day: dayNumber(message.sentAt),
  };
  preparedMessages.set(message, prepared);
  return prepared;
}

export function messageRows(
  {
    messages,
    acknowledged,
    hasOlder,
    firstUnread,
  }: Pick<Conversation, "messages" | "acknowledged" | "hasOlder" | "firstUnread">,
  unsent: readonly UnsentMessage[],
  ownId: string,
  peerReadSeq: Channel["peerReadSeq"],
): MessageRow[] {
  const sent = messages.map((message) => prepare(message, ownId, peerReadSeq ?? 0));
  const rows = sent.map(({ shown, ms, day }, index): MessageRow => {
    const before = sent[index - 1];
    const startsDay = before?.day !== day;
    const unreadFromHere = firstUnread && shown.seq === firstUnread.seq ? firstUnread.count : 0;
    const continuesRun =
      before?.shown.removed === shown.removed &&
      before.shown.sender?.id === shown.sender?.id &&
      ms - before.ms < RUN_GAP_MS;
    return {
      message: shown,
      startsDay,
      unreadFromHere,
      startsRun: startsDay || unreadFromHere > 0 || !continuesRun,
      endsRun: true,
    };
  });
  rows.forEach((row, index) => {
    const next = rows[index + 1];
    if (next) row.endsRun = next.startsRun || next.message.delivery !== row.message.delivery;
  });

  // The oldest loaded message would lose its date and name when the page before it arrives, and the list
  // would jump. So it waits for that page, and only tells the second message how to look.
  if (hasOlder && rows.length > FEWEST_TO_SCROLL && rows[0]?.unreadFromHere === 0) rows.shift();

  const pending = [
    ...acknowledged.map((message) => ({ ...fromSent(message, "sent"), seq: null })),
    ...unsent.map(fromUnsent),
  ];
  return rows.concat(
    pending.map((message, index) => ({
      message,
      startsDay: false,
      unreadFromHere: 0,
      startsRun: index === 0,
      endsRun: true,
    })),
  );
}
