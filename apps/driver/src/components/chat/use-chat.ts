import type { ChatState } from "@haulpost/client";
import { useStore } from "zustand";
import { client } from "../../client";

export function useChat<Part>(select: (chat: ChatState) => Part): Part {
  return useStore(client.chat.store, select);
}

/** Empty only in the moment between a session's end and the return to Sign in. */
export function useOwnId(): string {
  return useStore(client.session.store, (session) => session.user?.id ?? "");
}
