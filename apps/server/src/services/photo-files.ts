// A photo on disk: the image and its thumbnail, both JPEG.
import { randomUUID } from "node:crypto";
import { mkdir, open, readFile, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

/** The photos' folder within the data folder. */
export const PHOTO_FOLDER = "photos";
/** Within that, the files still being written. */
export const INCOMING_FOLDER = "incoming";

const SIZES = ["full", "thumb"] as const;
export type PhotoSize = (typeof SIZES)[number];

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

export class PhotoFiles {
  private readonly root: string;
  private readonly incoming: string;

  constructor(dataDir: string) {
    this.root = join(dataDir, PHOTO_FOLDER);
    this.incoming = join(this.root, INCOMING_FOLDER);
  }

  /** Resolves with the files' key once they are durable. */
  async write(images: Record<PhotoSize, Buffer>): Promise<string> {
    const key = randomUUID();
    await makeFolder(this.incoming);
    await makeFolder(this.folderOf(key));
    await Promise.all(SIZES.map((size) => this.writeWhole(this.pathOf(key, size), images[size])));
    await syncFolder(this.folderOf(key));
    return key;
  }

  read(key: string, size: PhotoSize): Promise<Buffer> {
    return readFile(this.pathOf(key, size));
  }

  async remove(key: string): Promise<void> {
    await Promise.all(SIZES.map((size) => rm(this.pathOf(key, size), { force: true })));
  }

  /** Clears what a killed process left half written. */
  async removeUnfinished(before: number): Promise<void> {
    await makeFolder(this.incoming);
    for (const name of await readdir(this.incoming)) {
      const path = join(this.incoming, name);
      const file = await stat(path).catch(() => null);
      if (file && file.mtimeMs < before) await rm(path, { force: true });
    }
  }

  private async writeWhole(path: string, bytes: Buffer): Promise<void> {
    const unfinished = join(this.incoming, randomUUID());
    try {
      await writeFile(unfinished, bytes, { flush: true });
      await rename(unfinished, path);
    } catch (error) {
      await rm(unfinished, { force: true });
      throw error;
    }
  }

  private folderOf(key: string): string {
    return join(this.root, key.slice(0, 2));
  }

  private pathOf(key: string, size: PhotoSize): string {
    return join(this.folderOf(key), `${key}.${size}.jpg`);
  }
}
