import { createStore } from "zustand/vanilla";
import type { OpenDriver } from "../driver-data";
import { NOT_REFRESHING } from "../refresher";
import { lastOdometerKm } from "./odometer";
import { inListOrder, viewTask } from "./task-view";
import type { Tasks, TasksState } from "./types";

const EMPTY: TasksState = { tasks: [], hasLoaded: false, ...NOT_REFRESHING };

export function createTasks({ events, current }: OpenDriver): Tasks {
  const store = createStore<TasksState>(() => EMPTY);

  function show(): void {
    const data = current();
    if (!data) return store.setState(EMPTY);
    const { tasks, queue } = data;
    const views = tasks.all().map((task) => viewTask(task, queue.reports.all(), tasks.find));
    store.setState({ tasks: views.sort(inListOrder), hasLoaded: tasks.hasLoaded(), ...tasks.refreshState() });
  }
  for (const change of ["driver", "reports", "tasks"] as const) events.on(change, show);

  return {
    store,
    refresh: async () => current()?.tasks.refresh(),
    handlePush: async (taskId) => current()?.tasks.handlePush(taskId),

    odometerBefore(reportId) {
      const data = current();
      const report = data?.queue.reports.find(reportId)?.report;
      const task = data?.tasks.find(report?.taskId ?? "");
      if (!data || !report || !task) return null;
      return lastOdometerKm(task, data.queue.reports.all(), data.tasks.find, Date.parse(report.at));
    },
  };
}
