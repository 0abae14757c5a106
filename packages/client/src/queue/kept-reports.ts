// Acknowledged reports stay a while, with their photos, in case the server is restored or the dispatcher undoes one.
import type { Task } from "@haulpost/core";
import type { DriverContext } from "../context";
import { UNTRIED, isStatus } from "./records";
import type { ReportQueue } from "./report-queue";

const KEPT_MS = 3 * 24 * 3_600_000;
const KEPT_PHOTO_BYTES = 100 * 1024 * 1024;

export async function dropOldKept({ time, log, device }: DriverContext, reports: ReportQueue): Promise<void> {
  let bytes = 0;
  for (const { report, sentAt, photos } of [...reports.kept()].reverse()) {
    for (const { id } of photos)
      bytes += (await log.orNull("measure a photo", device.photoFiles.sizeOf(id))) ?? 0;
    if (time.now() - (sentAt ?? 0) > KEPT_MS || bytes > KEPT_PHOTO_BYTES)
      await log.attempt("remove a sent report", reports.remove(report.id));
  }
}

/** After a restore. Their places in the queue are ahead of all that waits. */
export async function queueKeptAgain(reports: ReportQueue): Promise<void> {
  for (const record of [...reports.kept(), ...reports.all()]) {
    // The server says so if it lacks a photo too.
    const again = { ...UNTRIED, uploadedIds: record.photos.map(({ id }) => id) };
    if (record.syncState === "sent" && !record.undone) await reports.note(record, again);
    else await reports.note(record, { announced: false, outOfOrderAt: null });
  }
}

/**
 * Brings the phone's statuses into line with a task that has just come from the server.
 * `acknowledgedIds` were acknowledged before it was asked for, so one that it lacks was undone.
 */
export async function matchWithTask(
  reports: ReportQueue,
  task: Task,
  { acknowledgedIds, isSaved }: { acknowledgedIds: Set<string>; isSaved: boolean },
): Promise<void> {
  const edits = task.changes.flatMap((change) => change.edits);
  for (const record of [...reports.kept(), ...reports.all()].filter(isStatus)) {
    const { report, syncState } = record;
    if (report.taskId !== task.id || record.undone) continue;
    const event = task.events.find(({ id }) => id === report.id);
    const isUndone =
      (syncState === "sent" && acknowledgedIds.has(report.id)) ||
      edits.some((edit) => edit.kind === "undone" && edit.eventId === report.id);
    const sent = { syncState: "sent", failure: null } as const;

    // The server's copy has the dispatcher's corrections.
    if (event) await reports.note(record, { ...sent, isKept: record.isKept || isSaved }, event);
    else if (isUndone) await reports.note(record, { ...sent, isKept: true, undone: true });
    // A restored server refused it, and the dispatch system may now have repeated the change that it needs.
    else if (syncState === "failed" && record.sentAt != null) await reports.note(record, UNTRIED);
  }
}
