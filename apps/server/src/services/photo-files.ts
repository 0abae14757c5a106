// A photo on disk: the image and its thumbnail, both JPEG, and before that the bytes being uploaded.
import { randomUUID } from "node:crypto";
import { type Stats, createReadStream, createWriteStream } from "node:fs";
import { mkdir, open, readFile, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";

/** The photos' folder within the data folder. */
export const PHOTO_FOLDER = "photos";
/** Within that, the files of requests under way. */
export const INCOMING_FOLDER = "incoming";
/** And the photos of which only some pieces have arrived. */
export const PARTIAL_FOLDER = "partial";

const SIZES = ["full", "thumb"] as const;
export type PhotoSize = (typeof SIZES)[number];

/** A file that a row names by its key, or should. */
export interface KeyedFile {
  key: string;
  path: string;
}

const KEYED_NAME = /^([\da-f-]{36})(\.(full|thumb)\.jpg)?$/;

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== "ENOENT") throw error;
  return null;
}

const statIfThere = (path: string): Promise<Stats | null> => stat(path).catch(nullIfMissing);

/** A new name in a folder survives a power cut only once the folder itself is synced. */
async function syncFolder(path: string): Promise<void> {
  // Windows cannot sync a folder, and its file system journals names by itself.
  if (process.platform === "win32") return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

async function makeFolder(path: string): Promise<void> {
  const firstMade = await mkdir(path, { recursive: true, mode: 0o700 });
  if (firstMade !== undefined) await syncFolder(dirname(firstMade));
}

export async function removeIfOlder(path: string, before: number): Promise<void> {
  const file = await statIfThere(path);
  if (file && file.mtimeMs < before) await rm(path, { force: true });
}

export class PhotoFiles {
  private readonly root: string;
  private readonly incoming: string;
  private readonly partial: string;

  constructor(dataDir: string) {
    this.root = join(dataDir, PHOTO_FOLDER);
    this.incoming = join(this.root, INCOMING_FOLDER);
    this.partial = join(this.root, PARTIAL_FOLDER);
  }

  /** Resolves with the files' key once they are durable. */
  async write(images: Record<PhotoSize, Buffer>): Promise<string> {
    const key = randomUUID();
    await makeFolder(this.root);
    await makeFolder(this.folderOf(key));
    await Promise.all(SIZES.map((size) => this.writeWhole(this.pathOf(key, size), images[size])));
    await syncFolder(this.folderOf(key));
    return key;
  }

  /** Null when the file is gone. */
  read(key: string, size: PhotoSize): Promise<Buffer | null> {
    return readFile(this.pathOf(key, size)).catch(nullIfMissing);
  }

  async has(key: string): Promise<boolean> {
    const files = await Promise.all(SIZES.map((size) => statIfThere(this.pathOf(key, size))));
    return files.every((file) => file !== null && file.size > 0);
  }

  /** The key is a photo's or a partial upload's. */
  async remove(key: string): Promise<void> {
    const paths = [this.partialPath(key), ...SIZES.map((size) => this.pathOf(key, size))];
    await Promise.all(paths.map((path) => rm(path, { force: true })));
  }

  /** Lends a path for a file that is removed afterwards. */
  async withTemporary<Result>(use: (path: string) => Promise<Result>): Promise<Result> {
    await makeFolder(this.incoming);
    const path = join(this.incoming, randomUUID());
    return use(path).finally(() => rm(path, { force: true }));
  }

  /** Clears the temporary files that a killed process left. */
  async removeTemporary(before: number): Promise<void> {
    for (const name of (await readdir(this.incoming).catch(nullIfMissing)) ?? [])
      await removeIfOlder(join(this.incoming, name), before);
  }

  partialPath(key: string): string {
    return join(this.partial, key);
  }

  async partialLength(key: string): Promise<number> {
    return (await statIfThere(this.partialPath(key)))?.size ?? 0;
  }

  /** Makes a file the start of a partial upload, and resolves with its key once that is durable. */
  async startPartial(piecePath: string): Promise<string> {
    const key = randomUUID();
    const piece = await open(piecePath, "r+");
    await piece.sync().finally(() => piece.close());
    await makeFolder(this.partial);
    await rename(piecePath, this.partialPath(key));
    await syncFolder(this.partial);
    return key;
  }

  /** Durable once it resolves. It does nothing to an upload that has been finished or dropped meanwhile. */
  async extendPartial(key: string, offset: number, piecePath: string): Promise<void> {
    const partial = createWriteStream(this.partialPath(key), { flags: "r+", start: offset, flush: true });
    await pipeline(createReadStream(piecePath), partial).catch(nullIfMissing);
  }

  /** Every photo's and partial upload's file, a folder at a time. */
  async *list(): AsyncGenerator<KeyedFile[]> {
    for (const folder of (await readdir(this.root).catch(nullIfMissing)) ?? []) {
      if (folder !== PARTIAL_FOLDER && !/^[\da-f]{2}$/.test(folder)) continue;
      yield (await readdir(join(this.root, folder))).flatMap((name) => {
        const key = KEYED_NAME.exec(name)?.[1];
        return key === undefined ? [] : { key, path: join(this.root, folder, name) };
      });
    }
  }

  private writeWhole(path: string, bytes: Buffer): Promise<void> {
    return this.withTemporary(async (unfinished) => {
      await writeFile(unfinished, bytes, { flush: true });
      await rename(unfinished, path);
    });
  }

  private folderOf(key: string): string {
    return join(this.root, key.slice(0, 2));
  }

  private pathOf(key: string, size: PhotoSize): string {
    return join(this.folderOf(key), `${key}.${size}.jpg`);
  }
}
