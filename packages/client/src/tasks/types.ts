import type { Figures, ReportStatus, Step, SyncState, Task, TaskStatus } from "@haulpost/core";
import type { StoreApi } from "zustand/vanilla";
import type { QueuedStatus } from "../outbox/types";

/** One line of a task's history, whether the server or only this phone holds it. */
export interface HistoryEntry extends Figures {
  id: string;
  status: ReportStatus;
  pointId: string | null;
  at: string;
  photoIds: string[];
  syncState: SyncState;
  /** The dispatcher changed its figures. */
  corrected: boolean;
  /** Set while pending or failed, and then its photos are files on this phone. */
  queued: QueuedStatus | null;
}

/** A task as the driver sees it: the server's history plus this phone's reports. */
export interface TaskView extends Omit<Task, "events" | "status" | "lastOdometerKm" | "lastOdometerAt"> {
  status: TaskStatus;
  /** `active` from Task accepted on; `ended` once completed or withdrawn. */
  stage: "upcoming" | "active" | "ended";
  steps: Step[];
  /** The reports that count as made, for core's `pointProgress`. */
  reported: Step[];
  /** What the big button offers. Null once the task has ended. */
  nextStep: Step | null;
  /** Reports wait for `nextStep`, because the dispatcher undid it or added its point. */
  isStepMissing: boolean;
  /** In the order of the steps, failed reports included. */
  history: HistoryEntry[];
  /** The worst state in the history. */
  syncState: SyncState;
  /** The vehicle's latest reading in time, this phone's pending reports included. */
  lastOdometerKm: number | null;
}

export interface TasksState {
  /** Active, then upcoming by start, then ended with the latest first. */
  tasks: TaskView[];
  /** False until this phone has had the driver's list once. Only then does an empty list mean "No tasks yet". */
  hasLoaded: boolean;
  isRefreshing: boolean;
  /** Why the last refresh failed, in the driver's words. The list is then as last known. */
  refreshProblem: string | null;
}

export interface Tasks {
  store: StoreApi<TasksState>;
  /** Fetches the list and raises one notice per assigned, changed or withdrawn task. Never rejects. */
  refresh(): Promise<void>;
  /** For a push about a task. The notice is raised here, so the caller raises none. */
  handlePush(taskId: string): Promise<void>;
  /** The reading that a failed report is corrected against: the last one before that report's own time. */
  odometerBefore(reportId: string): number | null;
}
