// Brings each channel's timeline up to where the list says the channel is, and back into its past.
import {
  type Channel,
  MESSAGE_PAGE,
  type Message,
  type Removal,
  messageSchema,
  removalSchema,
} from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../context";
import { type Serial, coalesce, createSerial } from "../serial";
import type { ChatStore } from "./model";
import {
  type Timeline,
  latestOf,
  newestSeq,
  oldestSeq,
  withAcknowledged,
  withNewer,
  withOlder,
  withRemoved,
  withRun,
} from "./timeline";

/** After missing more than this, a phone starts again from the latest page and loads the rest on demand. */
export const LONGEST_CATCH_UP = 1000;
/** How much of a channel that is not on screen stays in memory, once opened and before. */
const KEPT = { opened: 20_000, unopened: MESSAGE_PAGE.largest };

export interface History {
  isCurrent(channel: Channel): boolean;
  /** Both reject like every request. */
  catchUp(channelId: string): Promise<void>;
  loadOlder(channelId: string, count: number): Promise<void>;
  receive(message: Message): void;
  receiveRemoval(removal: Removal): Promise<void>;
  acknowledge(message: Message): void;
}

export function createHistory(context: DriverContext, model: ChatStore): History {
  const { channelOf, timelineOf } = model;
  /** One fetch at a time for a channel, so that a page read before a removal never lands after it. */
  const fetchers = new Map<string, { serially: Serial; catchUp(): Promise<void> }>();

  function fetcherOf(channelId: string): { serially: Serial; catchUp(): Promise<void> } {
    const known = fetchers.get(channelId);
    if (known) return known;
    const serially = createSerial();
    const fetcher = { serially, catchUp: coalesce(() => serially(() => catchUp(channelId))) };
    fetchers.set(channelId, fetcher);
    return fetcher;
  }

  const keptOf = (channelId: string): number =>
    channelId in model.getState().opened ? KEPT.opened : KEPT.unopened;

  /** An own message that `arrived` stops being unsent in the same update, so it never shows twice or not at all. */
  function change(
    channelId: string,
    edit: (timeline: Timeline) => Timeline,
    arrived: readonly Message[] = [],
  ): void {
    const { timelines, unsent, onScreenId } = model.getState();
    const edited = edit(timelineOf(channelId));
    const timeline = channelId === onScreenId ? edited : latestOf(edited, keptOf(channelId));
    const held = [...timeline.acknowledged, ...arrived.filter(({ seq }) => seq <= newestSeq(timeline))];
    const stillUnsent = unsent.filter(({ id }) => !held.some((message) => message.id === id));
    model.setState({
      timelines: { ...timelines, [channelId]: timeline },
      unsent: stillUnsent.length < unsent.length ? stillUnsent : unsent,
    });
  }

  const fetchPage = (channelId: string, query: object): Promise<Message[]> =>
    context.http.get(`/channels/${channelId}/messages`, z.array(messageSchema), query);

  async function startAgain({ id, lastRemovalSeq }: Channel): Promise<void> {
    const heldBefore = newestSeq(timelineOf(id));
    const page = await fetchPage(id, {});
    const overtaking = timelineOf(id).messages.filter(({ seq }) => seq > heldBefore);
    change(
      id,
      (timeline) => withNewer(withRun({ ...timeline, removalSeq: lastRemovalSeq }, page), overtaking),
      page,
    );
  }

  async function fetchMissedMessages(channel: Channel): Promise<void> {
    const { id, lastSeq } = channel;
    while (newestSeq(timelineOf(id)) < lastSeq) {
      const newest = timelineOf(id).messages.at(-1);
      if (!newest || lastSeq - newest.seq > Math.min(keptOf(id), LONGEST_CATCH_UP))
        return startAgain(channel);
      // The page overlaps by one, which shows whether the server still has the history that the phone has.
      const page = await fetchPage(id, { after: newest.seq - 1, limit: MESSAGE_PAGE.largest });
      if (page[0]?.id !== newest.id || page.length === 1) return startAgain(channel);
      change(id, (timeline) => withNewer(timeline, page), page);
    }
  }

  async function fetchMissedRemovals({ id, lastRemovalSeq }: Channel): Promise<void> {
    while (timelineOf(id).removalSeq < lastRemovalSeq) {
      const after = timelineOf(id).removalSeq;
      const page = await context.http.get(`/channels/${id}/removals`, z.array(removalSchema), { after });
      const removalSeq = Math.min(page.at(-1)?.removalSeq ?? lastRemovalSeq, lastRemovalSeq);
      change(id, (timeline) => ({ ...withRemoved(timeline, page), removalSeq }));
    }
  }

  async function catchUp(channelId: string): Promise<void> {
    const channel = channelOf(channelId);
    if (!channel?.joined) return;
    await fetchMissedMessages(channel);
    await fetchMissedRemovals(channel);
  }

  return {
    isCurrent: ({ id, lastSeq, lastRemovalSeq }) =>
      newestSeq(timelineOf(id)) >= lastSeq && timelineOf(id).removalSeq >= lastRemovalSeq,

    catchUp: (channelId) => fetcherOf(channelId).catchUp(),

    loadOlder: (channelId, count) =>
      fetcherOf(channelId).serially(async () => {
        const before = oldestSeq(timelineOf(channelId));
        if (before === 1) return;
        const page = await fetchPage(channelId, { before, limit: count });
        change(channelId, (timeline) => withOlder(timeline, page), page);
      }),

    receive: (message) => change(message.channelId, (timeline) => withNewer(timeline, [message]), [message]),

    receiveRemoval(removal) {
      const { channelId, seq, removalSeq } = removal;
      change(channelId, (timeline) => withRemoved(timeline, [removal]));
      return fetcherOf(channelId).serially(async () =>
        change(channelId, (timeline) => {
          const isNext = removalSeq === timeline.removalSeq + 1 && seq <= newestSeq(timeline);
          return isNext ? { ...withRemoved(timeline, [removal]), removalSeq } : timeline;
        }),
      );
    },

    acknowledge: (message) =>
      change(message.channelId, (timeline) => withAcknowledged(timeline, message), [message]),
  };
}
