// Fills each channel's window around the driver's place, a page at a time.
import {
  MESSAGE_PAGE,
  type Removal,
  type Span,
  type SpanQuery,
  removalSchema,
  spanSchema,
} from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../context";
import { Unreachable } from "../errors";
import type { Priority } from "../link/scheduler";
import { type ChatStore, pageBytes } from "./model";
import { type Timeline, reaches, touches, trimmed, withRemoved, withSpan, withoutSenders } from "./timeline";

/** Cut in large steps, since each cut makes the list shift all its rows. */
export const WINDOW = { most: 300, afterCut: 200 };
/** With fewer messages than this on one side of the screen, the next page on that side is fetched. */
const READ_AHEAD = 20;

export interface History {
  isFilled(channelId: string): boolean;
  /** Fetches one page that the window lacks. Rejects like every request. */
  fetchNext(channelId: string, priority: Priority): Promise<void>;
  /** Moves the driver's place once the window reaches it, and tells whether it did. Rejects like every request. */
  moveTo(channelId: string, seq: number): Promise<boolean>;
  change(channelId: string, edit: (timeline: Timeline) => Timeline): void;
  /** Takes the next removals of a channel, in order. */
  remove(channelId: string, removals: readonly Removal[]): void;
}

/** `onRemoved` hears of every message that turns out to be removed, in the window or not. */
export function createHistory(
  context: DriverContext,
  model: ChatStore,
  onRemoved: (messageIds: ReadonlySet<string>) => void,
): History {
  const { channelOf, timelineOf, placeOf } = model;

  /** An own message stops being unsent in the update that holds it, so it never shows twice or not at all. */
  function change(channelId: string, edit: (timeline: Timeline) => Timeline): void {
    const { timelines, unsent, blocked } = model.getState();
    const edited = withoutSenders(
      edit(timelineOf(channelId)),
      channelOf(channelId)?.kind === "group" ? blocked : [],
    );
    const held = edited.messages.concat(edited.acknowledged);
    const stillUnsent = unsent.filter(({ id }) => !held.some((message) => message.id === id));
    const isTooLong = edited.messages.length > WINDOW.most;
    model.setState({
      timelines: {
        ...timelines,
        [channelId]: isTooLong ? trimmed(edited, placeOf(channelId).first, WINDOW.afterCut) : edited,
      },
      unsent: stillUnsent.length < unsent.length ? stillUnsent : unsent,
    });
  }

  function remove(channelId: string, removals: readonly Removal[]): void {
    const ids = new Set(removals.map(({ id }) => id));
    onRemoved(ids);
    change(channelId, (timeline) => ({
      ...withRemoved(timeline, ids),
      removalSeq: removals.reduce(
        (last, { removalSeq }) => last + Number(removalSeq === last + 1),
        timeline.removalSeq,
      ),
    }));
  }

  function spanAround(channelId: string, seq: number): SpanQuery {
    const isEnd = seq > (channelOf(channelId)?.lastSeq ?? 0);
    const { usual } = MESSAGE_PAGE;
    return { at: seq - 1, older: isEnd ? usual : READ_AHEAD, newer: isEnd ? 0 : usual };
  }

  function missingSpan(channelId: string): SpanQuery | null {
    const timeline = timelineOf(channelId);
    const { after, upTo, messages } = timeline;
    const { first, last } = placeOf(channelId);
    if (!reaches(timeline, first)) return spanAround(channelId, first);
    const below = messages.filter(({ seq }) => seq > last).length;
    const above = messages.filter(({ seq }) => seq < first).length;
    if (upTo < (channelOf(channelId)?.lastSeq ?? 0) && below < READ_AHEAD)
      return { at: upTo, older: 0, newer: MESSAGE_PAGE.usual };
    // A conversation that is not being read needs only something to open with.
    const wantsOlder = model.getState().open[channelId]?.seen ? above < READ_AHEAD : messages.length === 0;
    return after > 0 && wantsOlder ? { at: after, older: MESSAGE_PAGE.usual, newer: 0 } : null;
  }

  const lacksRemovals = (channelId: string): boolean =>
    timelineOf(channelId).messages.length > 0 &&
    timelineOf(channelId).removalSeq < (channelOf(channelId)?.lastRemovalSeq ?? 0);

  /** Null when the history was erased or the channel left meanwhile. */
  async function get<Answer>(channelId: string, request: Promise<Answer>): Promise<Answer | null> {
    const { erasures } = model.getState();
    const answer = await request;
    return erasures === model.getState().erasures && channelOf(channelId)?.joined ? answer : null;
  }

  async function fetchSpan(channelId: string, query: SpanQuery, priority: Priority): Promise<Span | null> {
    const params = { ...query, maxBytes: pageBytes(context) };
    const request = context.http.at(priority).get(`/channels/${channelId}/span`, spanSchema, params);
    const span = await get(channelId, request);
    onRemoved(new Set(span?.messages.flatMap(({ id, removed }) => (removed ? id : []))));
    return span;
  }

  /** A restored server has less than the phone expects. Until the check-in says so, asking again would never end. */
  function requireProgress(hasMovedOn: boolean): void {
    if (!hasMovedOn) throw new Unreachable();
  }

  async function fetchNext(channelId: string, priority: Priority): Promise<void> {
    if (lacksRemovals(channelId)) {
      const params = { after: timelineOf(channelId).removalSeq };
      const url = `/channels/${channelId}/removals`;
      const removals = await get(
        channelId,
        context.http.at(priority).get(url, z.array(removalSchema), params),
      );
      requireProgress(removals?.length !== 0);
      return removals ? remove(channelId, removals) : undefined;
    }
    const query = missingSpan(channelId);
    const span = query && (await fetchSpan(channelId, query, priority));
    if (!span) return;
    requireProgress(span.upTo >= (query.at ?? 0) + Math.sign(query.newer));
    // The driver may have jumped away meanwhile.
    if (touches(timelineOf(channelId), span) || reaches(span, placeOf(channelId).first))
      change(channelId, (timeline) => withSpan(timeline, span));
  }

  return {
    change,
    remove,
    fetchNext,
    isFilled: (channelId) =>
      !channelOf(channelId)?.joined || (!lacksRemovals(channelId) && !missingSpan(channelId)),

    async moveTo(channelId, seq) {
      model.updateOpen(channelId, () => ({ destination: seq }));
      const isHeld = reaches(timelineOf(channelId), seq);
      const span = isHeld ? null : await fetchSpan(channelId, spanAround(channelId, seq), "screen");
      if (model.getState().open[channelId]?.destination !== seq) return false;
      model.updateOpen(channelId, ({ jumps }) => ({
        place: { first: seq, last: seq },
        seen: null,
        jumps: jumps + 1,
      }));
      if (span) change(channelId, (timeline) => withSpan(timeline, span));
      return true;
    },
  };
}
