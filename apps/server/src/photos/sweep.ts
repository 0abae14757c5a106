import type { FastifyInstance } from "fastify";
import type { Db } from "../db/store";
import { runHourly } from "../http/hourly";
import type { Services } from "../services";
import { type KeyedFile, removeIfOlder } from "../services/photo-files";
import { deleteUnusedPhotos } from "./photos";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
/** A phone can upload a photo, or half of one, and lose the signal for weeks before it sends the rest. */
const UNUSED_KEPT_MS = 30 * DAY_MS;
const KEYS_PER_QUERY = 500;

async function withoutRows(db: Db, files: KeyedFile[]): Promise<KeyedFile[]> {
  const keys = files.map(({ key }) => key);
  const rows = await db
    .selectFrom("photos")
    .select("fileKey")
    .where("fileKey", "in", keys)
    .unionAll(db.selectFrom("partialPhotos").select("fileKey").where("fileKey", "in", keys))
    .execute();
  const named = new Set(rows.map(({ fileKey }) => fileKey));
  return files.filter(({ key }) => !named.has(key));
}

/** A crash leaves a file without a row, between writing the one and the other, or between deleting them. */
async function sweepStrayFiles({ db, photoFiles, now }: Services, stop?: AbortSignal): Promise<void> {
  const strays: KeyedFile[] = [];
  let count = 0;
  for await (const files of photoFiles.list()) {
    if (stop?.aborted) return;
    count += files.length;
    while (files.length > 0) strays.push(...(await withoutRows(db, files.splice(0, KEYS_PER_QUERY))));
  }
  // Starting on the wrong database must not cost a carrier its photos. One crash leaves at most two files.
  if (strays.length > Math.max(2, count / 2))
    throw new Error(
      `The database knows only ${count - strays.length} of ${count} photo files, so none are removed.`,
    );
  for (const { path } of strays) await removeIfOlder(path, now() - UNUSED_KEPT_MS);
}

/** Deletes what nothing has used: whole photos, abandoned pieces, and the files that a crash left. */
export async function sweepPhotos(services: Services, stop?: AbortSignal): Promise<void> {
  const { write, photoFiles, now } = services;
  const swept = await write((tx) => deleteUnusedPhotos(tx, "uploadedAt", "<", now() - UNUSED_KEPT_MS));
  for (const fileKey of swept) await photoFiles.remove(fileKey);
  // File times are the machine's own.
  await photoFiles.removeTemporary(Date.now() - HOUR_MS);
  await sweepStrayFiles(services, stop);
}

/** At the start and then only daily, since it reads the whole folder. */
export function scheduleSweeps(app: FastifyInstance, services: Services): void {
  let hours = 0;
  runHourly(app, "Sweeping photos", async (stop) => {
    if (hours++ % 24 === 0) await sweepPhotos(services, stop);
  });
}
