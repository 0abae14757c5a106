import type { LocalPhoto } from "@haulpost/client";
import { LIMITS, type text } from "@haulpost/core";
import { reloadAppAsync } from "expo";
import { randomUUID } from "expo-crypto";
import { ImageManipulator, type ImageRef, type ImageResult, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { client } from "../client";
import { log } from "./log";
import { discardTemporary, keepPhoto } from "./photo-files";

/** Neither a photo nor a problem means that the driver backed out. */
export interface PhotoOutcome {
  photos: LocalPhoto[];
  problem: keyof typeof text.photos.problems | null;
}

// A third fewer bytes than this JPEG, and print stays as sharp.
const WEBP = { format: SaveFormat.WEBP, compress: 0.62 };
const JPEG = { format: SaveFormat.JPEG, compress: 0.7 };
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"] };
// Bounds only ever shrink and keep the ratio, where `resize` would also enlarge.
const BOUNDS = { maxWidth: LIMITS.photoLongEdgePx, maxHeight: LIMITS.photoLongEdgePx };

/** Safari cannot write WebP. */
const encode = async (image: ImageRef): Promise<ImageResult> =>
  (await log.orNull("save a photo as WebP", image.saveAsync(WEBP))) ?? image.saveAsync(JPEG);

async function keep(id: string, image: ImageRef): Promise<ImageResult> {
  const saved = await encode(image);
  await keepPhoto(id, saved.uri);
  return saved;
}

/** A picture that could be read fails to save when the phone is full, so what is already sent makes way. */
async function keepMakingRoom(id: string, image: ImageRef): Promise<ImageResult> {
  try {
    return await keep(id, image);
  } catch (error) {
    if (!(await client.session.store.getState().driver?.outbox.freeSpace())) throw error;
    return keep(id, image);
  }
}

/** Re-encoding also turns the picture upright, converts HEIC and drops EXIF. */
async function shrinkAndKeep(originalUri: string): Promise<LocalPhoto> {
  const id = randomUUID();
  const takenAt = new Date().toISOString();
  const context = ImageManipulator.manipulate(originalUri, BOUNDS);
  try {
    const image = await context.renderAsync();
    const { width, height } = await keepMakingRoom(id, image).finally(() => image.release());
    return { id, takenAt, width, height };
  } finally {
    context.release();
    discardTemporary(originalUri);
  }
}

/** One at a time, since each original takes tens of megabytes to decode. A bad one costs only itself. */
async function keepAll({ assets }: ImagePicker.ImagePickerResult, most = Infinity): Promise<PhotoOutcome> {
  const outcome: PhotoOutcome = { photos: [], problem: null };
  for (const { uri } of assets?.slice(0, most) ?? []) {
    const photo = await log.orNull("keep a photo", shrinkAndKeep(uri));
    if (photo) outcome.photos.push(photo);
    else outcome.problem = "failed";
  }
  return outcome;
}

let openLaunches = 0;

async function launch(work: () => Promise<PhotoOutcome>): Promise<PhotoOutcome> {
  openLaunches++;
  try {
    return await work();
  } catch (error) {
    log.failure("get a photo", error);
    // With the camera granted, this is the storage permission that Android 7 to 9 ask for as it opens.
    const isRefused = (error as { code?: string }).code === "ERR_USER_REJECTED_PERMISSIONS";
    return { photos: [], problem: isRefused ? "storage_refused" : "failed" };
  } finally {
    openLaunches--;
  }
}

/** Opens the camera. Save the form first: Android may destroy the activity meanwhile. */
export const takePhoto = (): Promise<PhotoOutcome> =>
  launch(async () =>
    (await ImagePicker.requestCameraPermissionsAsync()).granted
      ? keepAll(await ImagePicker.launchCameraAsync(PICKER_OPTIONS))
      : { photos: [], problem: "camera_refused" },
  );

/** Opens the system's photo picker, which needs no permission. Browsers and older pickers ignore its limit. */
export function pickPhotos(most: number): Promise<PhotoOutcome> {
  const options = { allowsMultipleSelection: most > 1, selectionLimit: most, orderedSelection: true };
  return launch(async () =>
    keepAll(await ImagePicker.launchImageLibraryAsync({ ...PICKER_OPTIONS, ...options }), most),
  );
}

/**
 * Call as the screens mount, for the shot that Android held while the app was dead.
 * A launch that is still open then belongs to a destroyed activity. It never ends, and until the picker's
 * module is made anew every other launch answers "cancelled". So the app reloads, and this gives null.
 */
export async function recoverPhotos(): Promise<PhotoOutcome | null> {
  if (openLaunches > 0 && (await log.attempt("reload the app", reloadAppAsync()))) return null;
  const pending = await log.orNull("recover a photo", ImagePicker.getPendingResultAsync());
  return pending && "assets" in pending ? keepAll(pending) : { photos: [], problem: "lost" };
}
