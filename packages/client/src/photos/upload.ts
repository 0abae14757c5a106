import { photoReceiptSchema, text } from "@haulpost/core";
import type { DriverContext } from "../context";
import type { LocalPhoto } from "../device";
import { ClientError } from "../errors";
import type { Priority } from "../link/scheduler";

/** The photo's file is gone from the phone, so no retry can help. */
export class PhotoLost extends ClientError {
  readonly code = "photo_lost";
  constructor() {
    super(text.sync.photoLost);
  }
}

const UPLOAD_TIMEOUT_MS = 120_000;

/** Safe to repeat. Progress runs from 0 to 1. Rejects with `PhotoLost`, or like every request. */
export async function uploadPhoto(
  { http, device: { photoFiles } }: DriverContext,
  { id, takenAt }: LocalPhoto,
  priority: Priority,
  onProgress: (fraction: number) => void,
): Promise<void> {
  // Android reports a missing file as a network error, which would be retried for ever.
  if (!(await photoFiles.exists(id))) throw new PhotoLost();
  const form = new FormData();
  form.append("id", id);
  form.append("takenAt", takenAt);
  await photoFiles.appendTo(form, id);
  await http.at(priority).request(
    {
      method: "post",
      url: "/photos",
      data: form,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    },
    photoReceiptSchema.refine(({ remoteKey }) => remoteKey === id),
  );
}
