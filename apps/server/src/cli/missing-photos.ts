// Photos whose record is there and whose files are not, as when the photo folder is lost or not mounted.
import { join } from "node:path";
import { countOf } from "@haulpost/core";
import type { Db } from "../db/store";
import { PHOTO_FOLDER, PhotoFiles } from "../services/photo-files";

const PHOTOS_PER_READ = 500;

/** Looks at one file at a time, so that a server's own work on the disk never waits behind it. */
export async function findMissingPhotos(db: Db, dataDir: string, stop?: AbortSignal): Promise<string[]> {
  const files = new PhotoFiles(dataDir);
  const photos = db.selectFrom("photos").select(["id", "fileKey"]).orderBy("id").limit(PHOTOS_PER_READ);
  const missing: string[] = [];
  for (let after: string | undefined = ""; after !== undefined && !stop?.aborted;) {
    const page: { id: string; fileKey: string }[] = await photos.where("id", ">", after).execute();
    for (const { id, fileKey } of page) if (!(await files.has(fileKey))) missing.push(id);
    after = page.at(-1)?.id;
  }
  return missing;
}

/** A photo that was deleted while its files were being looked for is not lost. */
export async function stillOnRecord(db: Db, ids: readonly string[]): Promise<string[]> {
  const kept: string[] = [];
  for (let start = 0; start < ids.length; start += PHOTOS_PER_READ) {
    const some = ids.slice(start, start + PHOTOS_PER_READ);
    const rows = await db.selectFrom("photos").select("id").where("id", "in", some).execute();
    kept.push(...rows.map(({ id }) => id));
  }
  return kept;
}

export const describeMissingPhotos = (count: number, dataDir: string): string =>
  `${join(dataDir, PHOTO_FOLDER)} is missing ${countOf(count, "photo")}. Mount it, or copy the files back from a backup.`;
