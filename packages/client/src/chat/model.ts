// All that the phone knows of one driver's chat. The screens' store is derived from it.
import type { Channel, DriverName } from "@haulpost/core";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { Account, ClientContext } from "../context";
import type { Socket } from "../socket/socket";
import { EMPTY_TIMELINE, type Timeline } from "./timeline";
import type { Conversation, UnsentMessage } from "./types";

type ByChannel<Value> = Readonly<Record<string, Value>>;

/** What the screen of a channel is doing. */
export type Visit = Pick<Conversation, "loading" | "firstUnread">;

export interface ChatModel {
  /** Null until a list has been read or fetched. */
  channels: ByChannel<Channel> | null;
  blocked: readonly DriverName[];
  timelines: ByChannel<Timeline>;
  /** The channels opened since the app started. */
  visits: ByChannel<Visit>;
  onScreenId: string | null;
  unsent: readonly UnsentMessage[];
  drafts: ByChannel<string>;
}

export const EMPTY_MODEL: ChatModel = {
  channels: null,
  blocked: [],
  timelines: {},
  visits: {},
  onScreenId: null,
  unsent: [],
  drafts: {},
};

/** What the parts of one driver's chat share. After sign-out, late answers land here and are never shown. */
export interface ChatScope extends ClientContext {
  account: Account;
  socket: Socket;
  model: StoreApi<ChatModel>;
  isActive(): boolean;
  channelOf(channelId: string): Channel | undefined;
  timelineOf(channelId: string): Timeline;
  /** Whether a message of this sender can be unread: neither the driver's own nor a blocked driver's is. */
  isHeard(senderId: string): boolean;
}

export function createScope(
  context: ClientContext,
  account: Account,
  socket: Socket,
  isActive: () => boolean,
): ChatScope {
  const model = createStore<ChatModel>(() => EMPTY_MODEL);
  return {
    ...context,
    account,
    socket,
    model,
    isActive,
    channelOf: (channelId) => model.getState().channels?.[channelId],
    timelineOf: (channelId) => model.getState().timelines[channelId] ?? EMPTY_TIMELINE,
    isHeard: (senderId) =>
      senderId !== account.userId && !model.getState().blocked.some(({ id }) => id === senderId),
  };
}
