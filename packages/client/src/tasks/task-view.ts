// A task's shown status is never stored: it is the server's history plus this phone's reports.
import {
  type Figures,
  type ReportStatus,
  type SeenStep,
  type Step,
  type SyncState,
  type Task,
  type TaskChange,
  type TaskEdit,
  type TaskStatus,
  nextStep,
  seenStep,
  statusReached,
  stepKey,
  stepsOf,
} from "@haulpost/core";
import { type QueuedStatus, unsentItems } from "../queue/items";
import { type FindTask, byStepOrder, stepInTask } from "../queue/order";
import { type ReportRecord, type StatusRecord, countsAsReported, isStatus } from "../queue/records";
import { odometerBefore } from "./odometer";
import type { HeldTask } from "./task-list";

/** One line of a task's history, whether the server or only this phone holds it. */
export interface HistoryEntry extends Figures {
  id: string;
  status: ReportStatus;
  pointId: string | null;
  /** Where it was made, which its point may no longer be. */
  address: string | null;
  at: string;
  comment?: string | null;
  /** False for a report of the driver who had the task before. */
  isOwn: boolean;
  photoIds: string[];
  syncState: SyncState;
  /** The dispatcher changed its figures. */
  corrected: boolean;
  /** Set while pending or failed, and then its photos are files on this phone. */
  queued: QueuedStatus | null;
}

/** A step with the stop and the truck that are shown for it. */
export type ShownStep = SeenStep & { vehicleId?: string | null };

/** A task as the driver sees it: the server's history plus this phone's reports. */
export interface TaskView extends Omit<HeldTask, "events" | "status" | "lastOdometerKm" | "lastOdometerAt"> {
  status: TaskStatus;
  /**
   * `active` from Task accepted to Completed, which is when the position is shared. `unfinished` while a
   * Completed waits for a missing step, and `ended` once completed or withdrawn.
   */
  stage: "upcoming" | "active" | "unfinished" | "ended";
  steps: Step[];
  /** The reports that count as made, for core's `pointProgress`. */
  reported: (Step & Figures & { at: string })[];
  /** What the big button offers. Null once the task has ended. */
  nextStep: ShownStep | null;
  /** The dispatcher took back an earlier report of `nextStep`. */
  isNextStepUndone: boolean;
  /** Reports wait for `nextStep`, because the dispatcher undid it or added its point. */
  isStepMissing: boolean;
  /** In the order of the steps, failed reports included. */
  history: HistoryEntry[];
  /** The worst state in the history. */
  syncState: SyncState;
  unseenChanges: TaskChange[];
  /** What the odometer of `nextStep` is compared with, this phone's pending reports included. */
  lastOdometerKm: number | null;
}

const WORST_FIRST: SyncState[] = ["failed", "pending"];

export const undoneReports = ({ changes }: Pick<Task, "changes">): Extract<TaskEdit, { eventId: string }>[] =>
  changes.flatMap(({ edits }) => edits.flatMap((edit) => (edit.kind === "undone" ? [edit] : [])));

function historyOf(task: Task, onPhone: StatusRecord[]): HistoryEntry[] {
  const items = unsentItems(onPhone, () => task).filter((item) => item.kind === "status");
  const addressOf = ({ stop, pointId }: SeenStep): string | null =>
    (stop ?? task.points.find(({ id }) => id === pointId))?.address ?? null;
  return [
    ...task.events.map((event): HistoryEntry => ({
      ...event,
      address: addressOf(event),
      isOwn: event.driverId === task.driverId,
      syncState: "sent",
      queued: null,
    })),
    ...onPhone.map(({ report, syncState }) => ({
      ...report,
      pointId: (stepInTask(task, report) ?? report).pointId ?? null,
      address: addressOf(report),
      isOwn: true,
      photoIds: report.photoIds ?? [],
      syncState,
      corrected: false,
      queued: items.find(({ id }) => id === report.id) ?? null,
    })),
  ];
}

function stageOf(reported: readonly Step[], next: Step | null): TaskView["stage"] {
  if (next === null) return "ended";
  if (reported.some(({ status }) => status === "completed")) return "unfinished";
  return reported.length > 0 ? "active" : "upcoming";
}

export function viewTask(task: HeldTask, records: readonly ReportRecord[], findTask: FindTask): TaskView {
  const listed = new Set(task.events.map(({ id }) => id));
  const onPhone = records
    .filter(isStatus)
    .filter(({ report }) => report.taskId === task.id && !listed.has(report.id));
  const steps = stepsOf(task.points);
  const inStepOrder = byStepOrder(steps);
  const history = historyOf(task, onPhone).sort(inStepOrder);

  const waiting = onPhone.filter(countsAsReported).flatMap(({ report }) => {
    const step = stepInTask(task, report);
    return step ? [{ ...report, ...step }] : [];
  });
  const reported = [...task.events, ...waiting];
  const next = task.withdrawn ? null : nextStep(steps, reported);
  const laterTimes = waiting
    .filter((report) => next && inStepOrder(report, next) > 0)
    .map(({ at }) => Date.parse(at));
  const isNextStepUndone =
    next !== null && undoneReports(task).some((undone) => stepKey(undone) === stepKey(next));
  // An undone step that later ones have passed was really done before them.
  const at = isNextStepUndone ? Math.min(...laterTimes) : Infinity;
  const { vehicleId } = task;
  return {
    ...task,
    status: statusReached(steps, reported),
    stage: stageOf(reported, next),
    steps,
    reported,
    nextStep: next && { ...seenStep(task.points, next), vehicleId },
    isNextStepUndone,
    isStepMissing: laterTimes.length > 0,
    history,
    syncState: WORST_FIRST.find((state) => history.some(({ syncState }) => syncState === state)) ?? "sent",
    unseenChanges: task.changes.filter(({ version }) => version > task.seenVersion),
    lastOdometerKm: odometerBefore(task, { status: "completed", ...next, vehicleId, at }, records, findTask),
  };
}

const STAGES: TaskView["stage"][] = ["unfinished", "active", "upcoming", "ended"];

export function inListOrder(a: TaskView, b: TaskView): number {
  if (a.stage !== b.stage) return STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage);
  return a.stage === "ended"
    ? Date.parse(b.updatedAt) - Date.parse(a.updatedAt)
    : Date.parse(a.windowStart) - Date.parse(b.windowStart);
}
