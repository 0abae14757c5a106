// Whatever was uploaded is drawn anew, so what is stored is upright and carries no metadata at all.
import { type ExecFileException, execFile } from "node:child_process";
import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { LIMITS, text } from "@haulpost/core";
import fastq from "fastq";
import sharp from "sharp";
import { refuse } from "../http/refusal";
import type { PhotoSize } from "../services/photo-files";

export interface RenderedPhoto {
  images: Record<PhotoSize, Buffer>;
  width: number;
  height: number;
}

const THUMB_LONG_EDGE_PX = 480;
/** No photo from the app is larger. */
const SMALL = { pixels: LIMITS.photoLongEdgePx ** 2, bytes: 3 * 1024 * 1024 };
const EXIT_UNREADABLE = 65;

/** JPEG, PNG and WebP, in hex. Checked first, so that no other decoder, such as SVG's, ever sees an upload. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Each image is decoded once, so sharp's cache would only hold memory.
sharp.cache(false);

function unreadable(): never {
  throw refuse.invalid("file", text.refusals.photoUnreadable);
}

/** Its source also runs in another process, so it may use nothing but its arguments. */
const shrink = (open: typeof sharp, image: string | Buffer, longEdgePx: number): Promise<Buffer> =>
  // Some phones write JPEGs that decode whole, but with a warning.
  open(image, { autoOrient: true, failOn: "error" })
    .resize(longEdgePx, longEdgePx, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 85 })
    .toBuffer();

const SHRINK_SCRIPT = `(${String(shrink)})(require(process.argv[1]), process.argv[2], ${LIMITS.photoLongEdgePx})
  .then((jpeg) => process.stdout.write(jpeg), () => process.exit(${EXIT_UNREADABLE}))`;

/** glibc keeps for each thread the most memory it ever used, so only a process that ends gives it back. */
function shrinkInOwnProcess(path: string): Promise<Buffer> {
  const args = ["--eval", SHRINK_SCRIPT, "--", require.resolve("sharp"), path];
  return promisify(execFile)(process.execPath, args, {
    encoding: "buffer",
    maxBuffer: LIMITS.photoBytes,
  }).then(
    ({ stdout }) => stdout,
    (error: ExecFileException) => (error.code === EXIT_UNREADABLE ? unreadable() : Promise.reject(error)),
  );
}

// Decoding takes memory by the pixel. So large images go one at a time, and the app's never wait for them.
const largeImages = fastq.promise(shrinkInOwnProcess, 1);
const smallImages = fastq.promise(
  (path: string) => shrink(sharp, path, LIMITS.photoLongEdgePx).catch(unreadable),
  2,
);

export async function renderPhoto(path: string): Promise<RenderedPhoto> {
  const start = await buffer(createReadStream(path, { end: 11 }));
  if (!SIGNATURES.test(start.toString("hex"))) unreadable();
  const header = await sharp(path, { limitInputPixels: false, failOn: "error" }).metadata().catch(unreadable);
  const pixels = header.width * header.height;
  if (pixels > LIMITS.photoPixels) throw refuse.tooLarge(text.refusals.photoTooLarge);

  const isSmall = pixels <= SMALL.pixels && (await stat(path)).size <= SMALL.bytes;
  const full = await (isSmall ? smallImages : largeImages).push(path);
  const { width, height } = await sharp(full).metadata();
  return { images: { full, thumb: await shrink(sharp, full, THUMB_LONG_EDGE_PX) }, width, height };
}
