// Unsent records as the screens see them.
import { type FindTask, holdsOf } from "./order";
import type { ReportRecord } from "./report-record";
import type { OutboxItem, Remedy } from "./types";

function remedyFor({ kind, failure, report }: ReportRecord): Remedy | null {
  if (failure?.kind === "invalid") return "correct";
  if (failure?.kind === "photo") return "retake_photo";
  return failure && kind === "incident" && report.taskId != null ? "send_without_task" : null;
}

export function unsentItems(records: readonly ReportRecord[], findTask: FindTask): OutboxItem[] {
  const holds = holdsOf(records, findTask);
  return records.flatMap((record): OutboxItem[] => {
    const { syncState, photos, taskNumber, failure } = record;
    if (syncState === "sent") return [];
    const item = { id: record.report.id, syncState, photos, taskNumber, failure, remedy: remedyFor(record) };
    if (record.kind === "incident") return [{ ...item, kind: "incident", report: record.report }];
    const hold = holds.get(item.id) ?? null;
    const waitsFor = syncState === "failed" || hold === "earlier_status" ? null : hold;
    return [{ ...item, kind: "status", report: record.report, waitsFor }];
  });
}
