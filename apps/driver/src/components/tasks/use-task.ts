import type { TaskView } from "@haulpost/client";
import { useStore } from "zustand";
import { client } from "../../client";

export const useTask = (taskId: string): TaskView | undefined =>
  useStore(client.tasks.store, ({ tasks }) => tasks.find(({ id }) => id === taskId));
