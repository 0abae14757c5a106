// The parts of the client's state that many screens read.
import { type ChatState, type TaskView } from "@haulpost/client";
import { useStore } from "zustand";
import { client } from "./client";

export function useIsApproved(): boolean {
  return useStore(client.session.store, (session) => session.user?.approval === "approved");
}

export function useChat<Part>(select: (chat: ChatState) => Part): Part {
  return useStore(client.chat.store, select);
}

/** Empty only in the moment between a session's end and the return to Sign in. */
export function useOwnId(): string {
  return useStore(client.session.store, (session) => session.user?.id ?? "");
}

/** While `held` is given it stands in for the task, whose changes then redraw nothing. */
export const useTask = (taskId: string, held?: TaskView): TaskView | undefined =>
  useStore(client.tasks.store, ({ tasks }) => held ?? tasks.find(({ id }) => id === taskId));
