// Pictures of noise that can be told apart after the server has re-encoded them, and damage found in any part.
import { createHash, hash } from "node:crypto";
import sharp from "sharp";

/** The larger takes several pieces on a slow link. */
const SIDES = { small: 16, large: 192 };
/** Re-encoding moves a row of noise by a few levels on average, and other noise is about 85 away. */
const MOST_LEVELS_APART = 20;

export interface Picture {
  jpeg: Buffer;
  side: number;
  pixels: Buffer;
  /** The hashes of the images that were found to show it. */
  copies: Set<string>;
}

const made = new Map<string, Picture>();

export async function pictureOf(number: number, size: keyof typeof SIDES): Promise<Picture> {
  const [name, side] = [`${size} ${number}`, SIDES[size]];
  if (!made.has(name)) {
    const pixels = createHash("shake128", { outputLength: side * side })
      .update(name)
      .digest();
    const image = sharp(pixels, { raw: { width: side, height: side, channels: 1 } });
    made.set(name, { jpeg: await image.jpeg({ quality: 95 }).toBuffer(), side, pixels, copies: new Set() });
  }
  return made.get(name)!;
}

export async function shows(image: Buffer, { side, pixels, copies }: Picture): Promise<boolean> {
  const name = hash("sha1", image);
  if (copies.has(name)) return true;
  const found = await sharp(image).extractChannel(0).raw().toBuffer();
  const rows = new Array<number>(side).fill(0);
  pixels.forEach((level, index) => (rows[Math.floor(index / side)]! += Math.abs(level - found[index]!)));
  const isSame = found.length === pixels.length && rows.every((total) => total / side <= MOST_LEVELS_APART);
  if (isSame) copies.add(name);
  return isSame;
}
