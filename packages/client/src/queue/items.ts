// Unsent records as the screens see them.
import type { StoredReport } from "../storage/stored-queue";
import { type FindTask, type Hold, holdsOf } from "./order";
import type { ReportRecord } from "./records";

/** `correct` and `retake_photo` both reopen the form with `correctsId`. Any failed item can also be dismissed. */
export type Remedy = "correct" | "retake_photo" | "send_without_task";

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

function remedyFor({ kind, failure, report }: ReportRecord): Remedy | null {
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
    return [{ ...record, id: report.id, syncState, remedy: remedyFor(record), waitsFor }];
  });
}
