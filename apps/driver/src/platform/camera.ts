import type { LocalPhoto } from "@haulpost/client";
import { LIMITS } from "@haulpost/core";
import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { discardTemporary, keepPhoto } from "./photo-files";

/** `refused`: no camera permission, so offer the settings. `failed`: not an image, no camera, or no room. */
export type PhotoOutcome =
  { kind: "taken"; photo: LocalPhoto } | { kind: "cancelled" } | { kind: "refused" } | { kind: "failed" };

const JPEG_QUALITY = 0.7;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"] };
// Bounds only ever shrink and keep the ratio, where `resize` would also enlarge.
const BOUNDS = { maxWidth: LIMITS.photoLongEdgePx, maxHeight: LIMITS.photoLongEdgePx };

/** Re-encoding also turns the picture upright, converts HEIC and drops EXIF. */
async function shrinkAndKeep(originalUri: string): Promise<LocalPhoto> {
  const id = randomUUID();
  const takenAt = new Date().toISOString();
  const context = ImageManipulator.manipulate(originalUri, BOUNDS);
  try {
    const image = await context.renderAsync();
    const { uri, width, height } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    await keepPhoto(id, uri);
    return { id, takenAt, width, height };
  } finally {
    context.release();
    discardTemporary(originalUri);
  }
}

async function outcomeOf(picking: Promise<ImagePicker.ImagePickerResult>): Promise<PhotoOutcome> {
  try {
    const original = (await picking).assets?.[0];
    return original ? { kind: "taken", photo: await shrinkAndKeep(original.uri) } : { kind: "cancelled" };
  } catch {
    return { kind: "failed" };
  }
}

/** Opens the camera. Save the form first: Android may destroy the activity meanwhile. */
export async function takePhoto(): Promise<PhotoOutcome> {
  const permission = await ImagePicker.requestCameraPermissionsAsync().catch(() => null);
  if (!permission) return { kind: "failed" };
  return permission.granted ? outcomeOf(ImagePicker.launchCameraAsync(PICKER_OPTIONS)) : { kind: "refused" };
}

/** Opens the system's photo picker, which needs no permission. */
export function pickPhoto(): Promise<PhotoOutcome> {
  return outcomeOf(ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
}

/** The shot taken while Android had destroyed the activity, handed over once. Null everywhere else. */
export async function recoverPhoto(): Promise<LocalPhoto | null> {
  const pending = await ImagePicker.getPendingResultAsync().catch(() => null);
  if (!pending || !("assets" in pending)) return null;
  const outcome = await outcomeOf(Promise.resolve(pending));
  return outcome.kind === "taken" ? outcome.photo : null;
}
