// Unsent records as the screens see them.
import type { StoredReport } from "../storage/stored-queue";
import { type FindTask, type Hold, holdsOf, stepInTask } from "./order";
import type { ReportRecord } from "./records";

/** `correct` and `retake_photo` both reopen the form with `correctsId`. Any failed item can also be dismissed. */
export type Remedy = "correct" | "retake_photo" | "send_again" | "send_without_task";

/** `failure` is set exactly when failed. `taskNumber` is null when the task is unknown or none is linked. */
export type OutboxItem = StoredReport & {
  id: string;
  syncState: "pending" | "failed";
  remedy: Remedy | null;
  /** What a pending status needs from the driver before it can go. */
  waitsFor: Exclude<Hold, "earlier_status"> | null;
};
export type QueuedStatus = Extract<OutboxItem, { kind: "status" }>;
export type QueuedIncident = Extract<OutboxItem, { kind: "incident" }>;

/** The dispatcher has given back the task, or the stop, that it was refused for. */
function mayGoAgain(record: ReportRecord, findTask: FindTask): boolean {
  const task = findTask(record.report.taskId ?? "");
  if (!task || task.withdrawn || task.version === record.failure?.taskVersion) return false;
  if (record.failure?.kind === "task_changed") return true;
  return (
    record.failure?.kind === "rerouted" &&
    record.kind === "status" &&
    stepInTask(task, record.report) !== null
  );
}

function remedyFor(record: ReportRecord, findTask: FindTask): Remedy | null {
  const { kind, failure, report } = record;
  if (mayGoAgain(record, findTask)) return "send_again";
  if (failure?.kind === "invalid") return "correct";
  if (failure?.kind === "photo") return "retake_photo";
  return failure && kind === "incident" && report.taskId != null ? "send_without_task" : null;
}

export function unsentItems(records: readonly ReportRecord[], findTask: FindTask): OutboxItem[] {
  const holds = holdsOf(records, findTask);
  return records.flatMap((record): OutboxItem[] => {
    const { syncState, report } = record;
    if (syncState === "sent") return [];
    const hold = holds.get(report.id) ?? null;
    const waitsFor = syncState === "failed" || hold === "earlier_status" ? null : hold;
    return [{ ...record, id: report.id, syncState, remedy: remedyFor(record, findTask), waitsFor }];
  });
}
