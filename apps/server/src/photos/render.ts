// Whatever was uploaded is drawn anew, so what is stored is upright and carries no metadata at all.
import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { LIMITS, text } from "@haulpost/core";
import fastq from "fastq";
import sharp, { type OutputInfo } from "sharp";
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

const shrink = (image: string | Buffer, longEdgePx: number): Promise<{ data: Buffer; info: OutputInfo }> =>
  // Some phones write JPEGs that decode whole, but with a warning.
  sharp(image, { autoOrient: true, failOn: "error" })
    .resize(longEdgePx, longEdgePx, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });

function unreadable(): never {
  throw refuse.invalid("file", text.refusals.photoUnreadable);
}

async function draw(path: string): Promise<RenderedPhoto> {
  const full = await shrink(path, LIMITS.photoLongEdgePx).catch(unreadable);
  const thumb = await shrink(full.data, THUMB_LONG_EDGE_PX);
  return { images: { full: full.data, thumb: thumb.data }, width: full.info.width, height: full.info.height };
}

// Decoding takes memory by the pixel. So large images go one at a time, and the app's never wait for them.
const largeImages = fastq.promise(draw, 1);
const smallImages = fastq.promise(draw, 2);

export async function renderPhoto(path: string): Promise<RenderedPhoto> {
  const start = await buffer(createReadStream(path, { end: 11 }));
  if (!SIGNATURES.test(start.toString("hex"))) unreadable();
  const header = await sharp(path, { limitInputPixels: false, failOn: "error" }).metadata().catch(unreadable);
  const pixels = header.width * header.height;
  if (pixels > LIMITS.photoPixels) throw refuse.tooLarge(text.refusals.photoTooLarge);
  return (pixels > LIMITS.photoLongEdgePx ** 2 ? largeImages : smallImages).push(path);
}
