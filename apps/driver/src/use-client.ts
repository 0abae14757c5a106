// The parts of the client's state that many screens read.
import type { ChatState, DriverSession, TaskView } from "@haulpost/client";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { client } from "./client";
import { useNow } from "./ui";

export const CurrentDriver = createContext<DriverSession | null>(null);

/** The signed-in driver's tasks, outbox, drafts, tracker, incidents, chat and places. */
export function useDriver(): DriverSession {
  const driver = use(CurrentDriver);
  if (!driver) throw new Error("This screen needs a signed-in driver.");
  return driver;
}

export function useIsApproved(): boolean {
  return useStore(client.session.store, (session) => session.user?.approval === "approved");
}

export function useChat<Part>(select: (chat: ChatState) => Part): Part {
  const driver = useDriver();
  return useStore(driver.chat.store, select);
}

export const useOwnId = (): string => useStore(useDriver().user, ({ id }) => id);

/** While `held` is given it stands in for the task, whose changes then redraw nothing. */
export const useTask = (taskId: string, held?: TaskView): TaskView | undefined =>
  useStore(useDriver().tasks.store, ({ tasks }) => held ?? tasks.find(({ id }) => id === taskId));

/** The time with the phone's error taken out, so that a wrong clock makes nobody early or late. */
export function useTrueNow(): number {
  const { checkIn, time } = useDriver();
  return useNow() + useStore(checkIn.store, time.differenceMs);
}
