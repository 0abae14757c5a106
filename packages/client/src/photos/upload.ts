// Sends a photo in pieces that the link can carry, from wherever the server's copy ends.
import { text, uploadReceiptSchema } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../context";
import type { LocalPhoto } from "../device";
import { ClientError, Unreachable } from "../errors";
import { HEADER_BYTES } from "../link/http";
import { AT_ONCE_MS } from "../link/meter";
import type { Priority } from "../link/scheduler";

/** The photo's file is gone from the phone, so no retry can help. */
export class PhotoLost extends ClientError {
  readonly code = "photo_lost";
  constructor() {
    super(text.sync.photoLost);
  }
}

/** The form's boundaries and fields. */
const FORM_BYTES = 600;
const LEAST_PIECE_BYTES = 500;
/** A piece has left the phone a round trip before its answer comes. The next starts then, or the link would idle. */
const SENDING_SHARE = 0.8;
/** A cut also breaks the idle connections, of which Android keeps five, and each fails one try at once. */
const TRIES_AFTER_PROGRESS = 6;

// Where the latest uploads stand. They only save a piece: the server corrects a wrong offset.
const OFFSETS = "upload-offsets";
const OFFSETS_KEPT = 4;
const offsetsSchema = z.array(z.tuple([z.string(), z.int().min(0)]));

const readOffsets = async ({ records }: DriverContext): Promise<Map<string, number>> =>
  new Map(await records.readCached(OFFSETS, offsetsSchema));

export async function saveOffset(context: DriverContext, id: string, offset: number | null): Promise<void> {
  const offsets = await readOffsets(context);
  if (!offsets.delete(id) && offset === null) return;
  if (offset !== null) offsets.set(id, offset);
  const { records, log } = context;
  const kept = [...offsets].slice(-OFFSETS_KEPT);
  await log.attempt(
    "save an upload's offset",
    kept.length > 0 ? records.write(OFFSETS, kept) : records.remove(OFFSETS),
  );
}

interface Upload {
  context: DriverContext;
  photo: LocalPhoto;
  size: number;
  priority: Priority;
  signal?: AbortSignal;
  /** As the server last said. */
  received: number;
  /** Why a piece got no receipt. */
  failure?: unknown;
  onProgress(fraction: number): void;
}

/** Never rejects. Resolves with whether the server took the piece. */
async function sendPiece(upload: Upload, start: number, end: number): Promise<boolean> {
  const { context, photo, size, priority, signal } = upload;
  try {
    const data = new FormData();
    data.append("id", photo.id);
    data.append("offset", String(start));
    data.append("size", String(size));
    if (end === size) data.append("takenAt", photo.takenAt);
    const receipt = await context.device.photoFiles.withPiece(data, { id: photo.id, start, end }, () =>
      context.http.at(priority).request(
        { method: "post", url: "/photos", data, signal, uploadBytes: end - start + FORM_BYTES },
        uploadReceiptSchema.refine((it) =>
          "received" in it ? it.received < size : it.remoteKey === photo.id,
        ),
      ),
    );
    const received = "received" in receipt ? receipt.received : size;
    if (upload.received === size) return false;
    upload.received = received;
    upload.onProgress(received / size);
    await saveOffset(context, photo.id, received < size ? received : null);
    return received === end;
  } catch (error) {
    // A refusal says more than the cut beside it.
    if (!(upload.failure && error instanceof Unreachable)) upload.failure = error;
    return false;
  }
}

/** Sends piece after piece, at most two at a time, until the end or one that the server did not take. */
async function sendRun(upload: Upload): Promise<void> {
  const { context, size, priority } = upload;
  const { scheduler, meter, device } = context;
  let start = upload.received;
  let last = Promise.resolve(true);
  let isGoingOn = true;
  while (isGoingOn && start < size) {
    const previous = last;
    // Sized and timed only once nothing more urgent is using the link.
    isGoingOn = await scheduler.run(priority, async () => {
      const room = Math.max(meter.pieceBytes() - HEADER_BYTES - FORM_BYTES, LEAST_PIECE_BYTES);
      // Split evenly, since a short last piece could overtake the one before it.
      const length = Math.ceil((size - start) / Math.ceil((size - start) / room));
      const sendingMs = SENDING_SHARE * meter.expectedMs(HEADER_BYTES + FORM_BYTES + length);
      last = sendPiece(upload, start, start + length);
      start += length;
      const hasLeft = new Promise<boolean>((resolve) => {
        const cancelTimer = device.clock.after(sendingMs, () => resolve(true));
        void last.then(resolve).then(cancelTimer);
      });
      return (await previous) && hasLeft;
    });
  }
  await last;
}

/**
 * Safe to repeat. Progress is the share that the server has acknowledged.
 * Rejects with `PhotoLost`, or like every request, but for a cut only if the attempt had moved nothing.
 */
export async function uploadPhoto(
  context: DriverContext,
  photo: LocalPhoto,
  priority: Priority,
  onProgress: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<void> {
  // Android reports a missing file as a network error, which would be retried for ever.
  const size = await context.device.photoFiles.sizeOf(photo.id);
  if (size === 0) throw new PhotoLost();
  const received = Math.min((await readOffsets(context)).get(photo.id) ?? 0, size - 1);
  const upload: Upload = { context, photo, size, priority, signal, received, onProgress };
  onProgress(received / size);

  let spareTries = 0;
  let wasSentBack = false;
  while (upload.received < size) {
    const before = upload.received;
    const startedAt = context.device.clock.now();
    upload.failure = undefined;
    await sendRun(upload);
    const { failure } = upload;
    if (upload.received > before) [spareTries, wasSentBack] = [TRIES_AFTER_PROGRESS, false];
    else if (!failure) {
      // The server may have lost the earlier pieces once. Twice running, it is keeping none.
      if (wasSentBack) throw new Unreachable();
      wasSentBack = true;
    } else if (context.device.clock.now() - startedAt > AT_ONCE_MS) spareTries = 0;
    if (failure && upload.received < size && !(failure instanceof Unreachable && spareTries-- > 0))
      throw failure;
  }
}
