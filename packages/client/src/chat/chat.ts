// The chat as screens see it: one store and one set of actions, for whoever is signed in.
import { createStore } from "zustand/vanilla";
import type { ClientContext } from "../context";
import { SignedOut } from "../errors";
import type { Socket } from "../socket/socket";
import { type ChatActions, openDriverChat } from "./driver-chat";
import type { Chat, ChatState } from "./types";
import { EMPTY_STATE } from "./view";

export function createChat(context: ClientContext, socket: Socket): Chat {
  const store = createStore<ChatState>(() => EMPTY_STATE);
  let current: ChatActions | null = null;

  context.onSignIn((account) => {
    const { actions, close } = openDriverChat(context, account, socket, store.setState);
    current = actions;
    return () => {
      close();
      current = null;
      store.setState(EMPTY_STATE);
    };
  });

  function signedIn(): ChatActions {
    if (!current) throw new SignedOut();
    return current;
  }

  return {
    store,
    refresh: async () => current?.refresh(),
    enter: (channelId) => current?.enter(channelId),
    leave: (channelId) => current?.leave(channelId),
    loadOlder: async (channelId) => current?.loadOlder(channelId),
    markRead: (channelId, seq) => current?.markRead(channelId, seq),
    setDraft: (channelId, text) => current?.setDraft(channelId, text),
    retry: (messageId) => current?.retry(messageId),
    discard: (messageId) => current?.discard(messageId),
    send: async (channelId, content) => signedIn().send(channelId, content),
    remove: async (messageId) => signedIn().remove(messageId),
    setJoined: async (channelId, joined) => signedIn().setJoined(channelId, joined),
    setMuted: async (channelId, muted) => signedIn().setMuted(channelId, muted),
    searchDrivers: async (query) => signedIn().searchDrivers(query),
    openThread: async (userId) => signedIn().openThread(userId),
    setBlocked: async (userId, blocked) => signedIn().setBlocked(userId, blocked),
  };
}
