// A task's shown status is never stored: it is the server's history plus this phone's reports.
import {
  type Figures,
  type ReportStatus,
  type Step,
  type SyncState,
  type Task,
  type TaskStatus,
  isUnderWay,
  nextStep,
  statusReached,
  stepsOf,
} from "@haulpost/core";
import { type QueuedStatus, unsentItems } from "../queue/items";
import { type FindTask, byStepOrder } from "../queue/order";
import { type ReportRecord, type StatusRecord, countsAsReported, isStatus } from "../queue/records";
import { lastOdometerKm } from "./odometer";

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

const WORST_FIRST: SyncState[] = ["failed", "pending"];

function historyOf(task: Task, onPhone: StatusRecord[]): HistoryEntry[] {
  const items = unsentItems(onPhone, () => task).filter((item) => item.kind === "status");
  return [
    ...task.events.map((event): HistoryEntry => ({ ...event, syncState: "sent", queued: null })),
    ...onPhone.map(({ report, syncState }) => ({
      ...report,
      pointId: report.pointId ?? null,
      photoIds: report.photoIds ?? [],
      syncState,
      corrected: false,
      queued: items.find(({ id }) => id === report.id) ?? null,
    })),
  ];
}

export function viewTask(task: Task, records: readonly ReportRecord[], findTask: FindTask): TaskView {
  const listed = new Set(task.events.map(({ id }) => id));
  const onPhone = records
    .filter(isStatus)
    .filter(({ report }) => report.taskId === task.id && !listed.has(report.id));
  const steps = stepsOf(task.points);
  const inStepOrder = byStepOrder(steps);
  const history = historyOf(task, onPhone).sort(inStepOrder);

  const reported = [...task.events, ...onPhone.filter(countsAsReported).map(({ report }) => report)];
  const status = statusReached(steps, reported);
  const next = task.withdrawn ? null : nextStep(steps, reported);
  const isStepMissing = next !== null && reported.some((report) => inStepOrder(report, next) > 0);
  return {
    ...task,
    status,
    stage: next === null ? "ended" : isUnderWay(status) || isStepMissing ? "active" : "upcoming",
    steps,
    reported,
    nextStep: next,
    isStepMissing,
    history,
    syncState: WORST_FIRST.find((state) => history.some(({ syncState }) => syncState === state)) ?? "sent",
    lastOdometerKm: lastOdometerKm(task, records, findTask),
  };
}

const STAGES: TaskView["stage"][] = ["active", "upcoming", "ended"];

export function inListOrder(a: TaskView, b: TaskView): number {
  if (a.stage !== b.stage) return STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage);
  return a.stage === "ended"
    ? Date.parse(b.updatedAt) - Date.parse(a.updatedAt)
    : Date.parse(a.windowStart) - Date.parse(b.windowStart);
}
