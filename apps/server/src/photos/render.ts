// Whatever was uploaded is drawn anew, so what is stored is upright and carries no metadata at all.
import { LIMITS, text } from "@haulpost/core";
import sharp from "sharp";
import { refuse } from "../http/refusal";
import type { PhotoSize } from "../services/photo-files";

export interface RenderedPhoto {
  images: Record<PhotoSize, Buffer>;
  width: number;
  height: number;
}

const THUMB_LONG_EDGE_PX = 480;

/** JPEG, PNG and WebP, in hex. Checked first, so that no other decoder, such as SVG's, ever sees an upload. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Each image is decoded once, so sharp's cache would only hold memory.
sharp.cache(false);

const shrink = (bytes: Buffer, longEdgePx: number) =>
  // Some phones write JPEGs that decode whole, but with a warning.
  sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(longEdgePx, longEdgePx, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });

function unreadable(): never {
  throw refuse.invalid("file", text.refusals.photoUnreadable);
}

export async function renderPhoto(upload: Buffer): Promise<RenderedPhoto> {
  if (!SIGNATURES.test(upload.toString("hex", 0, 12))) unreadable();
  const header = await sharp(upload, { limitInputPixels: false, failOn: "error" })
    .metadata()
    .catch(unreadable);
  if (header.width * header.height > LIMITS.photoPixels) throw refuse.tooLarge(text.refusals.photoTooLarge);

  const full = await shrink(upload, LIMITS.photoLongEdgePx).catch(unreadable);
  const thumb = await shrink(full.data, THUMB_LONG_EDGE_PX);
  return { images: { full: full.data, thumb: thumb.data }, width: full.info.width, height: full.info.height };
}
