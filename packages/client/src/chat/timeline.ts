// The bounded window of a channel's history that the phone holds around the driver's place.
import { type Message, REMOVED_CONTENT, type Span } from "@haulpost/core";

export interface Timeline extends Omit<Span, "messages"> {
  /** Every message to show with `after < seq <= upTo`, oldest first. */
  messages: readonly Message[];
  /** Own messages beyond `upTo` that the server has acknowledged. */
  acknowledged: readonly Message[];
  /** The latest frames from beyond `upTo`. Without them, pages would never catch up with a busy channel. */
  early: readonly Message[];
}

export const EMPTY_TIMELINE: Timeline = {
  after: 0,
  upTo: 0,
  removalSeq: 0,
  messages: [],
  acknowledged: [],
  early: [],
};

const MOST_EARLY = 50;

/** Whether it holds the message with this number, or ends just before it. */
export const reaches = ({ after, upTo }: Pick<Span, "after" | "upTo">, seq: number): boolean =>
  after < seq && seq <= upTo + 1;

export const touches = (timeline: Timeline, { after, upTo }: Span): boolean =>
  after <= timeline.upTo && timeline.after <= upTo;

/** Takes in the early messages that now follow on. */
function joinedUp(timeline: Timeline): Timeline {
  const beyond = timeline.early.filter(({ seq }) => seq > timeline.upTo);
  const following = beyond.filter(({ seq }, index) => seq === timeline.upTo + index + 1);
  const upTo = timeline.upTo + following.length;
  return {
    ...timeline,
    upTo,
    messages: following.length > 0 ? timeline.messages.concat(following) : timeline.messages,
    acknowledged: timeline.acknowledged.filter(({ seq }) => seq > upTo),
    early: beyond.slice(following.length),
  };
}

const withInOrder = (messages: readonly Message[], added: Message): Message[] =>
  [...messages.filter(({ seq }) => seq !== added.seq), added]
    .sort((a, b) => a.seq - b.seq)
    .slice(-MOST_EARLY);

export const withNew = (timeline: Timeline, message: Message): Timeline =>
  joinedUp({ ...timeline, early: withInOrder(timeline.early, message) });

export const withAcknowledged = (timeline: Timeline, message: Message): Timeline =>
  joinedUp({ ...timeline, acknowledged: withInOrder(timeline.acknowledged, message) });

/** A span that touches the window widens it, and any other takes its place. */
export function withSpan(timeline: Timeline, span: Span): Timeline {
  const held = touches(timeline, span) ? timeline : { after: span.after, upTo: span.after, messages: [] };
  const keepsAny = held.messages.length + timeline.acknowledged.length + timeline.early.length > 0;
  const fetched = span.messages.map((message) => (message.removed ? asRemoved(message) : message));
  return joinedUp({
    ...timeline,
    after: Math.min(held.after, span.after),
    upTo: Math.max(held.upTo, span.upTo),
    // The lower one, so that a removal that overtook the span is fetched again.
    removalSeq: keepsAny ? Math.min(timeline.removalSeq, span.removalSeq) : span.removalSeq,
    messages: [
      ...fetched.filter(({ seq }) => seq <= held.after),
      ...held.messages,
      ...fetched.filter(({ seq }) => seq > held.upTo),
    ],
  });
}

/** At most `count` messages, with the place as near their middle as it can be. */
export function trimmed(timeline: Timeline, place: number, count: number): Timeline {
  const { messages } = timeline;
  const above = messages.filter(({ seq }) => seq < place).length;
  const start = Math.max(0, Math.min(above - Math.floor(count / 2), messages.length - count));
  const next = messages[start + count];
  return {
    ...timeline,
    after: messages[start - 1]?.seq ?? timeline.after,
    upTo: next ? next.seq - 1 : timeline.upTo,
    messages: messages.slice(start, start + count),
  };
}

/** The name goes too, since no further removal would come if its sender were erased. */
export const asRemoved = (message: Message): Message => ({
  ...message,
  ...REMOVED_CONTENT,
  senderName: "",
  quote: null,
  removed: true,
});

export function withRemoved(timeline: Timeline, ids: ReadonlySet<string>): Timeline {
  function strike(message: Message): Message {
    if (ids.has(message.id)) return asRemoved(message);
    return message.quote && ids.has(message.quote.id) ? { ...message, quote: null } : message;
  }
  const { messages, acknowledged, early } = timeline;
  return {
    ...timeline,
    messages: messages.map(strike),
    acknowledged: acknowledged.map(strike),
    early: early.map(strike),
  };
}

/** Without these drivers' messages, or quotes of them. */
export function withoutSenders(timeline: Timeline, senders: readonly { id: string }[]): Timeline {
  const isTheirs = (said?: { senderId: string } | null): boolean =>
    senders.some(({ id }) => id === said?.senderId);
  if (!timeline.messages.some((message) => isTheirs(message) || isTheirs(message.quote))) return timeline;
  const messages = timeline.messages
    .filter((message) => !isTheirs(message))
    .map((message) => (isTheirs(message.quote) ? { ...message, quote: null } : message));
  return { ...timeline, messages };
}
