// Acknowledged reports stay a while, with their photos, in case the server is restored or the dispatcher undoes one.
import type { Task } from "@haulpost/core";
import type { DriverContext } from "../context";
import { stepInTask } from "./order";
import { type ReportRecord, UNTRIED, isIncident, isStatus } from "./records";
import type { ReportQueue } from "./report-queue";

const KEPT_MS = 3 * 24 * 3_600_000;
const KEPT_PHOTO_BYTES = 100 * 1024 * 1024;

export async function dropOldKept({ time, log, device }: DriverContext, reports: ReportQueue): Promise<void> {
  // A full store had no room for these in the incident history.
  const unlisted = reports.all().filter((record) => isIncident(record) && record.syncState === "sent");
  let bytes = 0;
  for (const { report, sentAt, photos } of [...reports.kept(), ...unlisted].reverse()) {
    for (const { id } of photos)
      bytes += (await log.orNull("measure a photo", device.photoFiles.sizeOf(id))) ?? 0;
    if (time.now() - (sentAt ?? 0) > KEPT_MS || bytes > KEPT_PHOTO_BYTES)
      await log.attempt("remove a sent report", reports.remove(report.id));
  }
}

/** After a restore. Their places in the queue are ahead of all that waits. */
export async function queueKeptAgain(reports: ReportQueue): Promise<void> {
  for (const record of [...reports.kept(), ...reports.all()]) {
    // Every photo is offered again, since the server does not ask for those of a report that it refuses.
    const failure = record.failure && { ...record.failure, isBeforeRestore: true };
    await reports.note(record, failure ? { ...UNTRIED, syncState: "failed", failure } : UNTRIED);
  }
}

/** Until the dispatch system has repeated the change that refused it, a restored server would accept it. */
function isRefusalOwed(record: ReportRecord, task: Task): boolean {
  const { kind, isBeforeRestore } = record.failure ?? {};
  if (!isBeforeRestore || (kind !== "task_changed" && kind !== "rerouted")) return false;
  return task.withdrawn !== null || (isStatus(record) && stepInTask(task, record.report) === null);
}

/**
 * Brings the phone's reports into line with a task that has just come from the server.
 * `acknowledgedIds` were acknowledged before it was asked for, so one that it lacks was undone.
 */
export async function matchWithTask(
  reports: ReportQueue,
  task: Task,
  { acknowledgedIds, isSaved }: { acknowledgedIds: Set<string>; isSaved: boolean },
): Promise<void> {
  const edits = task.changes.flatMap((change) => change.edits);
  for (const record of [...reports.kept(), ...reports.all()]) {
    const { report, syncState } = record;
    if (report.taskId !== task.id || record.undone) continue;
    if (isRefusalOwed(record, task)) await reports.note(record, UNTRIED);
    if (!isStatus(record)) continue;
    const event = task.events.find(({ id }) => id === report.id);
    const isUndone =
      (syncState === "sent" && acknowledgedIds.has(report.id)) ||
      edits.some((edit) => edit.kind === "undone" && edit.eventId === report.id);
    const sent = { syncState: "sent", failure: null } as const;

    // The server's copy has the dispatcher's corrections.
    if (event) await reports.note(record, { ...sent, isKept: record.isKept || isSaved }, event);
    else if (isUndone) await reports.note(record, { ...sent, isKept: true, undone: true });
  }
}
