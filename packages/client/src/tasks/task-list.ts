// The server's tasks as last fetched, kept for working offline.
import { type Task, taskSchema } from "@haulpost/core";
import { z } from "zod";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import { describeError } from "../errors";
import type { ReportQueue } from "../queue/report-queue";
import { storedTaskSchema } from "../storage/stored-tasks";
import { noticeOfChange } from "./notices";

// One value per task, since a few long routes together could pass what Android can read back.
const TASKS = "task/";
const FETCHED_AT = "tasks-fetched-at";
const POLL_INTERVAL_MS = 5 * 60_000;

export interface ListState {
  /** False until this phone has had the server's list once. Only then does an empty list mean that there is nothing. */
  hasLoaded: boolean;
  isRefreshing: boolean;
  /** Why the last refresh failed, in the driver's words. The list is then as last known. */
  refreshProblem: string | null;
}

interface TaskListState extends ListState {
  byId: ReadonlyMap<string, Task>;
}

export interface TaskList {
  store: StoreApi<TaskListState>;
  find(taskId: string): Task | undefined;
  /** Raises one notice per assigned, changed or withdrawn task. Never rejects. */
  refresh(): Promise<void>;
  /** For a push about a task. The notice is raised here, so the caller raises none. */
  handlePush(taskId: string): Promise<void>;
  /** Refreshes unless that was tried lately. */
  poll(): Promise<void>;
}

export async function openTaskList(
  { records, http, device, log, scheduler }: DriverContext,
  reports: ReportQueue,
  shouldProbe: () => boolean,
): Promise<TaskList> {
  const names = await records.names(TASKS);
  const cached = await Promise.all(names.map((name) => records.readCached(name, storedTaskSchema)));
  /** What storage holds, so that an unchanged task is not written again. */
  const stored = new Map(names.map((name, index) => [name, JSON.stringify(cached[index])]));
  let triedAt = await records.readCached(FETCHED_AT, z.number());
  const store = createStore<TaskListState>(() => ({
    byId: new Map(cached.flatMap((task) => (task ? [[task.id, task] as const] : []))),
    hasLoaded: triedAt !== null,
    isRefreshing: false,
    refreshProblem: null,
  }));
  /** The first list raises no notices, except for a task whose push raced it. */
  let unannounced = new Set<string>();
  const find: TaskList["find"] = (taskId) => store.getState().byId.get(taskId);

  async function save(fresh: Task[]): Promise<void> {
    const byName = new Map(fresh.map((task) => [TASKS + task.id, task]));
    for (const name of stored.keys()) {
      if (byName.has(name)) continue;
      await records.remove(name);
      stored.delete(name);
    }
    for (const [name, task] of byName) {
      const json = JSON.stringify(task);
      if (stored.get(name) !== json) await records.write(name, task);
      stored.set(name, json);
    }
    await records.write(FETCHED_AT, triedAt);
  }

  function announce(before: Task | undefined, after: Task): void {
    const notice = noticeOfChange(before, after);
    if (!notice) return;
    unannounced.delete(after.id);
    device.notices.show(notice);
  }

  async function fetchTasks(): Promise<void> {
    triedAt = device.clock.now();
    const settleReports = reports.expectList("status");
    const fresh = await http.at("check_in").get("/tasks", z.array(taskSchema));
    const isSaved = await log.attempt("save the tasks", save(fresh));

    const before = store.getState();
    const byId = new Map(fresh.map((task) => [task.id, task]));
    store.setState({ byId, hasLoaded: true });
    if (before.hasLoaded) for (const task of fresh) announce(before.byId.get(task.id), task);
    else unannounced = new Set(byId.keys());
    if (isSaved) await settleReports(fresh.flatMap((task) => task.events.map(({ id }) => id)));
  }

  const { runNow: refresh } = scheduler.addJob({
    action: "fetch the tasks",
    priority: "check_in",
    hasWork: shouldProbe,
    work: () => showRefresh(store, fetchTasks),
  });

  return {
    store,
    find,
    refresh,

    async handlePush(taskId) {
      await refresh();
      const task = find(taskId);
      if (unannounced.has(taskId) && task?.status === "assigned") announce(undefined, task);
    },

    async poll() {
      if (triedAt === null || Math.abs(device.clock.now() - triedAt) >= POLL_INTERVAL_MS) await refresh();
    },
  };
}

/** Runs a list's fetch, and shows how it went. */
export async function showRefresh(
  store: { setState(change: Partial<ListState>): void },
  fetch: () => Promise<void>,
): Promise<void> {
  store.setState({ isRefreshing: true });
  try {
    await fetch();
    store.setState({ isRefreshing: false, refreshProblem: null });
  } catch (error) {
    store.setState({ isRefreshing: false, refreshProblem: describeError(error) });
    throw error;
  }
}
