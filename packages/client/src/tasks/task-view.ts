// A task's shown status is never stored: it is the server's history plus this phone's reports.
import { type SyncState, type Task, isUnderWay, nextStep, statusReached, stepsOf } from "@haulpost/core";
import { unsentItems } from "../outbox/items";
import { type FindTask, byStepOrder } from "../outbox/order";
import { type ReportRecord, type StatusRecord, isStatus, stands } from "../outbox/report-record";
import { lastOdometerKm } from "./odometer";
import type { HistoryEntry, TaskView } from "./types";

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

  const reported = [...task.events, ...onPhone.filter(stands).map(({ report }) => report)];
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
