// The server's tasks as last fetched, kept for working offline.
import { type Task, taskSchema } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../driver-data";
import { succeeds } from "../errors";
import type { ReportQueue } from "../outbox/report-queue";
import { type Refresher, createRefresher } from "../refresher";
import { noticeOfChange } from "./notices";

// One value per task, since a few long routes together could pass what Android can read back.
const TASKS = "task/";
const FETCHED_AT = "tasks-fetched-at";
const POLL_INTERVAL_MS = 5 * 60_000;

export interface TaskList extends Refresher {
  all(): readonly Task[];
  find(taskId: string): Task | undefined;
  hasLoaded(): boolean;
  handlePush(taskId: string): Promise<void>;
  /** Refreshes unless that was tried lately. */
  poll(): Promise<void>;
}

export async function openTaskList(
  { account, device, events }: DriverContext,
  reports: ReportQueue,
): Promise<TaskList> {
  const { records, http } = account;
  const names = await records.names(TASKS);
  const cached = await Promise.all(names.map((name) => records.readCached(name, taskSchema)));
  let tasks = new Map(cached.flatMap((task) => (task ? [[task.id, task] as const] : [])));
  /** What storage holds, so that an unchanged task is not written again. */
  const stored = new Map(names.map((name, index) => [name, JSON.stringify(cached[index])]));
  let triedAt = await records.readCached(FETCHED_AT, z.number());
  let hasLoaded = triedAt !== null;
  /** The first list raises no notices, except for a task whose push raced it. */
  let unannounced = new Set<string>();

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
    device.notify(notice);
  }

  const refresher = createRefresher(
    async () => {
      triedAt = device.clock.now();
      const settleReports = reports.expectList("status");
      const fresh = await http.get("/tasks", z.array(taskSchema));
      const isSaved = await succeeds(save(fresh));

      const before = tasks;
      tasks = new Map(fresh.map((task) => [task.id, task]));
      events.emit("tasks");
      if (hasLoaded) for (const task of fresh) announce(before.get(task.id), task);
      else unannounced = new Set(tasks.keys());
      hasLoaded = true;
      if (isSaved) await settleReports(fresh.flatMap((task) => task.events.map(({ id }) => id)));
    },
    () => events.emit("tasks"),
  );

  return {
    ...refresher,
    all: () => [...tasks.values()],
    find: (taskId) => tasks.get(taskId),
    hasLoaded: () => hasLoaded,

    async handlePush(taskId) {
      await refresher.refresh();
      const task = tasks.get(taskId);
      if (unannounced.has(taskId) && task?.status === "assigned") announce(undefined, task);
    },

    async poll() {
      if (triedAt === null || Math.abs(device.clock.now() - triedAt) >= POLL_INTERVAL_MS)
        await refresher.refresh();
    },
  };
}
