// All that the phone knows of one driver's chat. The screens' store is derived from it.
import type { Channel, DriverName, Message } from "@haulpost/core";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import { EMPTY_TIMELINE, type Timeline } from "./timeline";
import type { Attachments, ByChannel, SeqRange, UnsentMessage } from "./types";

export interface HeldChannel extends Channel {
  /** The server's digest of it. Null once the phone has changed it. */
  digest: string | null;
}

export interface ReadMark {
  seq: number;
  messageId?: string;
}

/** A conversation between `enter` and `leave`. */
export interface OpenChannel {
  /** Null until the screen has shown something, while the place is still the start. */
  place: SeqRange | null;
  /** What has passed over the screen since the last jump. */
  seen: SeqRange | null;
  jumps: number;
  /** Where the driver last asked to go. A jump that arrives after another, or after leaving, is dropped. */
  destination?: number;
  /** The "new messages" line. */
  line: { afterSeq: number; count: number } | null;
  hasFailed: boolean;
}

export interface ChatModel {
  channels: ByChannel<HeldChannel>;
  /** Until a whole list has arrived, nothing in it is news. */
  isFirstList: boolean;
  /** The check-in's mark that the list is known to cover. */
  chatMark: number;
  /** How often the history was erased. An answer to a request from before that is dropped. */
  erasures: number;
  blocked: readonly DriverName[];
  timelines: ByChannel<Timeline>;
  /** Read marks that the server has yet to acknowledge. */
  unsentMarks: ByChannel<ReadMark>;
  open: ByChannel<OpenChannel>;
  onScreenId: string | null;
  /** The thread that the driver last asked for, which is listed even while it is empty. */
  newThreadId: string | null;
  unsent: readonly UnsentMessage[];
  drafts: ByChannel<string>;
  attachments: ByChannel<Attachments>;
}

export const NO_HISTORY = {
  channels: {},
  chatMark: 0,
  blocked: [],
  timelines: {},
  unsentMarks: {},
  open: {},
} satisfies Partial<ChatModel>;

export interface ChatStore extends StoreApi<ChatModel> {
  channelOf(channelId: string): HeldChannel | undefined;
  timelineOf(channelId: string): Timeline;
  /** Whether a message of this sender can be unread: neither the driver's own nor a blocked driver's is. */
  countsAsUnread(senderId: string): boolean;
  /** The held messages that are unread to a driver who has read up to `readSeq`. */
  unreadAfter(channelId: string, readSeq: number): Message[];
  /** Where a conversation opens: at its first unread message, or else past its last. */
  startOf(channelId: string): number;
  /** The driver's place in an open conversation, and in any other its start. */
  placeOf(channelId: string): SeqRange;
  /** Whether the driver is looking at it. */
  isInView(channelId: string): boolean;
  /** Does nothing to a conversation that is not open. */
  updateOpen(channelId: string, change: (open: OpenChannel) => Partial<OpenChannel>): void;
}

/** As JSON, which gzip shrinks about fourfold: a page takes the link half as long as a piece of a photo. */
export const pageBytes = ({ meter }: DriverContext): number => 2 * meter.pieceBytes();

export const without = <Value>(values: ByChannel<Value>, channelId: string): ByChannel<Value> =>
  Object.fromEntries(Object.entries(values).filter(([id]) => id !== channelId));

export function createChatStore({ userId, connection }: DriverContext): ChatStore {
  const store = createStore<ChatModel>(() => ({
    ...NO_HISTORY,
    isFirstList: true,
    erasures: 0,
    onScreenId: null,
    newThreadId: null,
    unsent: [],
    drafts: {},
    attachments: {},
  }));
  const { getState } = store;

  const model: ChatStore = {
    ...store,
    channelOf: (channelId) => getState().channels[channelId],
    timelineOf: (channelId) => getState().timelines[channelId] ?? EMPTY_TIMELINE,
    countsAsUnread: (senderId) =>
      senderId !== userId && !getState().blocked.some(({ id }) => id === senderId),
    unreadAfter: (channelId, readSeq) =>
      model
        .timelineOf(channelId)
        .messages.filter(
          ({ seq, removed, senderId }) => seq > readSeq && !removed && model.countsAsUnread(senderId),
        ),

    startOf(channelId) {
      const { unread = 0, readSeq = 0, lastSeq = 0 } = model.channelOf(channelId) ?? {};
      if (unread === 0) return lastSeq + 1;
      const { after, upTo } = model.timelineOf(channelId);
      if (readSeq < after || upTo < readSeq) return readSeq + 1;
      return model.unreadAfter(channelId, readSeq)[0]?.seq ?? upTo + 1;
    },

    placeOf(channelId) {
      const place = getState().open[channelId]?.place;
      if (place) return place;
      const start = model.startOf(channelId);
      return { first: start, last: start };
    },

    isInView: (channelId) => getState().onScreenId === channelId && connection.store.getState().isForeground,

    updateOpen(channelId, change) {
      const { open } = getState();
      const opened = open[channelId];
      if (opened) store.setState({ open: { ...open, [channelId]: { ...opened, ...change(opened) } } });
    },
  };
  return model;
}
