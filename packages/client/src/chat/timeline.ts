// The part of a channel's history that the phone holds.
import type { Message } from "@haulpost/core";

export interface Timeline {
  /** A run with no holes in `seq`, oldest first. */
  messages: readonly Message[];
  /** Own messages that the server acknowledged, shown after the run until it reaches them. */
  acknowledged: readonly Message[];
  /** Every removal up to this one is applied. */
  removalSeq: number;
}

export const EMPTY_TIMELINE: Timeline = { messages: [], acknowledged: [], removalSeq: 0 };

export const oldestSeq = ({ messages }: Timeline): number => messages[0]?.seq ?? 1;
export const newestSeq = ({ messages }: Timeline): number => messages.at(-1)?.seq ?? 0;

export function withRun(timeline: Timeline, messages: readonly Message[]): Timeline {
  const end = messages.at(-1)?.seq ?? 0;
  return { ...timeline, messages, acknowledged: timeline.acknowledged.filter(({ seq }) => seq > end) };
}

/** Messages that would leave a hole are not taken. */
export function withNewer(timeline: Timeline, page: readonly Message[]): Timeline {
  const next = newestSeq(timeline) + 1;
  const newer = page.filter(({ seq }) => seq >= next);
  return newer[0]?.seq === next ? withRun(timeline, timeline.messages.concat(newer)) : timeline;
}

export function withOlder(timeline: Timeline, page: readonly Message[]): Timeline {
  return page.at(-1)?.seq === oldestSeq(timeline) - 1
    ? withRun(timeline, page.concat(timeline.messages))
    : timeline;
}

export function withAcknowledged(timeline: Timeline, message: Message): Timeline {
  if (message.seq <= newestSeq(timeline)) return timeline;
  const others = timeline.acknowledged.filter(({ id }) => id !== message.id);
  return { ...timeline, acknowledged: [...others, message].sort((a, b) => a.seq - b.seq) };
}

export const latestOf = (timeline: Timeline, count: number): Timeline =>
  timeline.messages.length > count ? withRun(timeline, timeline.messages.slice(-count)) : timeline;

export const asRemoved = (message: Message): Message => ({
  ...message,
  text: "",
  photoId: null,
  photoWidth: null,
  photoHeight: null,
  removed: true,
});

export function withRemoved(timeline: Timeline, removed: readonly { id: string }[]): Timeline {
  const ids = new Set(removed.map(({ id }) => id));
  const strike = (message: Message): Message => (ids.has(message.id) ? asRemoved(message) : message);
  return {
    ...timeline,
    messages: timeline.messages.map(strike),
    acknowledged: timeline.acknowledged.map(strike),
  };
}
