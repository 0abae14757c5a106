// All that the phone knows of one driver's chat. The screens' store is derived from it.
import type { Channel, DriverName } from "@haulpost/core";
import { type StoreApi, createStore } from "zustand/vanilla";
import { EMPTY_TIMELINE, type Timeline } from "./timeline";
import type { Conversation, UnsentMessage } from "./types";

type ByChannel<Value> = Readonly<Record<string, Value>>;

/** What the screen of a channel is doing. */
export type OpenedChannel = Pick<Conversation, "loading" | "firstUnread">;

export interface ChatModel {
  /** Null until a list has been read or fetched. */
  channels: ByChannel<Channel> | null;
  blocked: readonly DriverName[];
  timelines: ByChannel<Timeline>;
  /** The channels opened since the app started. */
  opened: ByChannel<OpenedChannel>;
  onScreenId: string | null;
  unsent: readonly UnsentMessage[];
  drafts: ByChannel<string>;
}

const EMPTY_MODEL: ChatModel = {
  channels: null,
  blocked: [],
  timelines: {},
  opened: {},
  onScreenId: null,
  unsent: [],
  drafts: {},
};

export interface ChatStore extends StoreApi<ChatModel> {
  channelOf(channelId: string): Channel | undefined;
  timelineOf(channelId: string): Timeline;
  /** Whether a message of this sender can be unread: neither the driver's own nor a blocked driver's is. */
  countsAsUnread(senderId: string): boolean;
}

export function createChatStore(userId: string): ChatStore {
  const model = createStore<ChatModel>(() => EMPTY_MODEL);
  return {
    ...model,
    channelOf: (channelId) => model.getState().channels?.[channelId],
    timelineOf: (channelId) => model.getState().timelines[channelId] ?? EMPTY_TIMELINE,
    countsAsUnread: (senderId) =>
      senderId !== userId && !model.getState().blocked.some(({ id }) => id === senderId),
  };
}
