import { photoReceiptSchema, text } from "@haulpost/core";
import { z } from "zod";
import type { LocalPhoto, PhotoFiles } from "../device";
import { ClientError } from "../errors";
import type { Http } from "../http";

export const localPhotoSchema: z.ZodType<LocalPhoto> = z.object({
  id: z.string(),
  takenAt: z.string(),
  width: z.number(),
  height: z.number(),
});

/** The photo's file is gone from the phone, so no retry can help. */
export class PhotoLost extends ClientError {
  constructor() {
    super(text.sync.photoLost);
  }
}

/** Safe to repeat. Progress runs from 0 to 1. Rejects with `PhotoLost`, or like every request. */
export type UploadPhoto = (photo: LocalPhoto, onProgress?: (fraction: number) => void) => Promise<void>;

const UPLOAD_TIMEOUT_MS = 120_000;

export const createPhotoUpload =
  (http: Http, files: PhotoFiles): UploadPhoto =>
  async ({ id, takenAt }, onProgress) => {
    // Android reports a missing file as a network error, which would be retried for ever.
    if (!(await files.exists(id))) throw new PhotoLost();
    const form = new FormData();
    form.append("id", id);
    form.append("takenAt", takenAt);
    await files.appendTo(form, id);
    await http.request(
      {
        method: "post",
        url: "/photos",
        data: form,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      },
      photoReceiptSchema.refine(({ remoteKey }) => remoteKey === id),
    );
  };
