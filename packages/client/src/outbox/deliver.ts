// Sends one queued item, its photos first, and notes what the answer means for it.
import type { DriverContext } from "../context";
import type { LocalPhoto } from "../device";
import { Refusal } from "../errors";
import { PhotoLost, uploadPhoto } from "../photos/upload";
import { versionOf } from "../queue/order";
import type { Outcome, ReportRecord } from "../queue/records";
import { type OutboxData, type QueuedItem, failed, kindOf } from "./kinds";

export interface UploadProgress {
  itemId: string;
  /** Counted from 1. */
  photoNumber: number;
  photoCount: number;
  /** Of this photo, from 0 to 1. */
  fraction: number;
}

/** Rejects when the item should simply be tried again later. The photos of `next` go beside it. */
export type Deliver = (item: QueuedItem, next?: ReportRecord) => Promise<Outcome>;

const TWO_PHOTOS_BYTES = 2_000_000;

const isFinalRefusal = (error: unknown): error is Refusal => error instanceof Refusal && !error.isTemporary;

export function createDeliver(
  context: DriverContext,
  data: OutboxData,
  onUpload: (progress: UploadProgress | null) => void,
): Deliver {
  const { queue, tasks, checkIn } = data;

  /** Null once the server has every photo. */
  async function uploadPhotos(
    record: ReportRecord,
    alreadyUploaded: string[],
    wasRestored: () => boolean,
  ): Promise<Outcome | null> {
    let uploadedIds = alreadyUploaded;
    const problems = new Map<string, string>();

    async function upload(photo: LocalPhoto): Promise<void> {
      const place = {
        itemId: record.report.id,
        photoNumber: record.photos.indexOf(photo) + 1,
        photoCount: record.photos.length,
      };
      try {
        await uploadPhoto(context, photo, "queue", (fraction) => onUpload({ ...place, fraction }));
        uploadedIds = [...uploadedIds, photo.id];
        if (!wasRestored()) await queue.reports.note(record, { uploadedIds });
      } catch (error) {
        if (!(error instanceof PhotoLost || isFinalRefusal(error))) throw error;
        problems.set(photo.id, error.message);
      }
    }

    const waiting = record.photos.filter(({ id }) => !uploadedIds.includes(id));
    while (waiting.length > 0) {
      // Once a photo has shown the link to be fast, the rest go in pairs and share their round trips.
      const isFast = uploadedIds !== alreadyUploaded && context.meter.pieceBytes() > TWO_PHOTOS_BYTES;
      const uploads = waiting.splice(0, isFast ? 2 : 1).map(upload);
      await Promise.all(uploads).finally(() => Promise.allSettled(uploads));
    }
    const [message] = problems.values();
    return message === undefined ? null : failed("photo", message, { photoIds: [...problems.keys()] });
  }

  async function offer(item: QueuedItem, wasRestored: () => boolean, isRepeat = false): Promise<Outcome> {
    const isReport = "report" in item;
    const photoFailure = isReport
      ? await uploadPhotos(item, isRepeat ? [] : item.uploadedIds, wasRestored).finally(() => onUpload(null))
      : null;
    const heldVersion = (): number => versionOf(tasks.find((isReport ? item.report : item).taskId ?? ""));
    let taskVersion = heldVersion();
    try {
      // Offered even with a photo lost: the server may hold it, or the whole report, from an answer that never came.
      return await context.scheduler.run("queue", async () => {
        if (wasRestored()) return {};
        // Read only now that no check-in is under way, since one can put a report's time in doubt.
        taskVersion = heldVersion();
        return kindOf(item).send((isReport && queue.reports.find(item.report.id)) || item, context, data);
      });
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      if (error.code !== "photo_missing") return kindOf(item).refused(item, error, taskVersion, data);
      if (photoFailure) return photoFailure;
      if (isReport) await queue.reports.note(item, { uploadedIds: [] });
      // The server has lost or swept an upload. Twice in a row is its own fault, and waits for the next retry.
      if (isRepeat) throw error;
      return offer(item, wasRestored, true);
    }
  }

  return async (item, next) => {
    const restores = checkIn.restoreCount();
    const wasRestored = (): boolean => checkIn.restoreCount() !== restores;
    const offering = offer(item, wasRestored);
    const photos = next && uploadPhotos(next, next.uploadedIds, wasRestored).finally(() => onUpload(null));
    await Promise.allSettled([offering, photos && context.log.attempt("upload photos early", photos)]);
    const outcome = await offering;
    // The answer may be from the history that a restore has just lost, so the item stays in the queue.
    if (wasRestored()) return {};
    await kindOf(item).storedIn(queue).note(item, outcome);
    return outcome;
  };
}
