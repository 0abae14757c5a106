// Sends one report, its photos first, and notes what the answer means for it.
import { acknowledgementSchema, fieldsFor, text } from "@haulpost/core";
import type { Account } from "../context";
import { Refusal } from "../errors";
import { PhotoLost } from "../photos/upload";
import type { ReportQueue } from "./report-queue";
import type { Progress, ReportRecord } from "./report-record";
import type { Failure, FailureKind, UploadProgress } from "./types";

export interface Delivery {
  account: Account;
  reports: ReportQueue;
  record: ReportRecord;
  /** As the phone knew it before the request. */
  taskVersion: number;
  onUpload(progress: UploadProgress | null): void;
}

const ROUTES = { status: "/status-events", incident: "/incidents" };

export const isFinalRefusal = (error: unknown): error is Refusal =>
  error instanceof Refusal && !error.isTemporary;

const failed = (kind: FailureKind, message: string, about: Partial<Failure> = {}): Partial<Progress> => ({
  syncState: "failed",
  failure: { kind, message, field: null, photoIds: [], ...about },
});

const canBeCorrected = (record: ReportRecord, field: string | null): boolean =>
  (record.kind === "status" ? fieldsFor(record.report.status) : ["comment", "photoIds"]).some(
    (own) => own === field,
  );

function meaningOf(
  { status, code, message, field }: Refusal,
  { record, taskVersion }: Delivery,
): Partial<Progress> {
  if (status === 409) return failed("task_changed", text.sync.taskChanged);
  if (code === "out_of_order") return { outOfOrderAt: taskVersion };
  if (code === "invalid" && canBeCorrected(record, field)) return failed("invalid", message, { field });
  return failed("refused", message);
}

/** Null once the server has every photo. */
async function uploadPhotos(
  delivery: Delivery,
  alreadyUploaded: string[],
): Promise<Partial<Progress> | null> {
  const { account, reports, record, onUpload } = delivery;
  const itemId = record.report.id;
  let uploadedIds = alreadyUploaded;
  const problems = new Map<string, string>();
  for (const [index, photo] of record.photos.entries()) {
    if (uploadedIds.includes(photo.id)) continue;
    const show = (fraction: number): void =>
      onUpload({ itemId, photoNumber: index + 1, photoCount: record.photos.length, fraction });
    try {
      show(0);
      await account.uploadPhoto(photo, show);
      uploadedIds = [...uploadedIds, photo.id];
      await reports.note(itemId, { uploadedIds });
    } catch (error) {
      if (!(error instanceof PhotoLost || isFinalRefusal(error))) throw error;
      problems.set(photo.id, error.message);
    } finally {
      onUpload(null);
    }
  }
  const [message] = problems.values();
  return message === undefined ? null : failed("photo", message, { photoIds: [...problems.keys()] });
}

async function offer(delivery: Delivery, isRepeat = false): Promise<Partial<Progress>> {
  const { kind, report } = delivery.record;
  const photoFailure = await uploadPhotos(delivery, isRepeat ? [] : delivery.record.uploadedIds);
  try {
    // Offered even with a photo lost: the server may hold it, or the whole report, from an answer that never came.
    const acknowledgement = acknowledgementSchema.refine(({ id }) => id === report.id);
    await delivery.account.http.post(ROUTES[kind], report, acknowledgement);
    return { syncState: "sent" };
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    if (error.code !== "photo_missing") return meaningOf(error, delivery);
    if (photoFailure) return photoFailure;
    // The server has lost or swept an upload. Twice in a row is its own fault, and waits for the next retry.
    if (isRepeat) throw error;
    return offer(delivery, true);
  }
}

/** Rejects when the report should simply be tried again later. */
export async function deliverReport(delivery: Delivery): Promise<void> {
  await delivery.reports.note(delivery.record.report.id, await offer(delivery));
}
