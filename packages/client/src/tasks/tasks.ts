// The tasks as the screens see them.
import { type StoreApi, createStore } from "zustand/vanilla";
import { stepInTask } from "../queue/order";
import type { ReportQueue } from "../queue/report-queue";
import { odometerBefore } from "./odometer";
import type { ListState, TaskList } from "./task-list";
import { type TaskView, inListOrder, viewTask } from "./task-view";

export interface TasksState extends ListState {
  /** Active, then upcoming by start, then ended with the latest first. */
  tasks: TaskView[];
}

export interface Tasks extends Pick<TaskList, "markSeen"> {
  store: StoreApi<TasksState>;
  /** The reading that a failed report is corrected against: the last one before that report's own time. */
  odometerBefore(reportId: string): number | null;
}

export function createTasks(list: TaskList, reports: ReportQueue): Tasks {
  function view(): TasksState {
    const { byId, ...state } = list.store.getState();
    const tasks = [...byId.values()].map((task) => viewTask(task, reports.all(), list.find));
    return { ...state, tasks: tasks.sort(inListOrder) };
  }
  const store = createStore(view);
  reports.subscribe(() => store.setState(view()));
  // A check-in that brings nothing must not redraw the tasks.
  list.store.subscribe(({ byId, ...state }, before) => store.setState(byId === before.byId ? state : view()));

  return {
    store,
    markSeen: list.markSeen,

    odometerBefore(reportId) {
      const record = reports.find(reportId);
      const task = record?.kind === "status" && list.find(record.report.taskId);
      if (!task) return null;
      const { report } = record;
      const place = {
        ...(stepInTask(task, report) ?? report),
        vehicleId: report.vehicleId ?? task.vehicleId,
        at: Date.parse(report.at),
      };
      return odometerBefore(task, place, reports.all(), list.find);
    },
  };
}
