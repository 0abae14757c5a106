import type { TaskView } from "@haulpost/client";
import { useStore } from "zustand";
import { client } from "../../client";

/** While `held` is given it stands in for the task, whose changes then redraw nothing. */
export const useTask = (taskId: string, held?: TaskView): TaskView | undefined =>
  useStore(client.tasks.store, ({ tasks }) => held ?? tasks.find(({ id }) => id === taskId));
