import type { FastifyInstance } from "fastify";
import type { Services } from "../services";

const HOUR_MS = 3_600_000;
/** A phone can upload a photo and lose the signal for weeks before it sends the report. */
const UNCLAIMED_KEPT_MS = 30 * 24 * HOUR_MS;

/** Deletes the photos that no report, incident or message ever claimed. */
export async function sweepPhotos({ write, photoFiles, now }: Services): Promise<void> {
  const swept = await write(({ db }) =>
    db
      .deleteFrom("photos")
      .where("ownerId", "is", null)
      .where("uploadedAt", "<", now() - UNCLAIMED_KEPT_MS)
      .returning("fileKey")
      .execute(),
  );
  for (const { fileKey } of swept) await photoFiles.remove(fileKey);
  // File times are the machine's own.
  await photoFiles.removeUnfinished(Date.now() - HOUR_MS);
}

/** At the start, and then every hour. */
export function scheduleSweeps(app: FastifyInstance, services: Services): void {
  const sweep = (): Promise<void> =>
    sweepPhotos(services).catch((error: unknown) => app.log.error({ err: error }, "Sweeping photos failed"));
  const timer = setInterval(() => void sweep(), HOUR_MS).unref();
  app.addHook("onReady", sweep);
  app.addHook("onClose", async () => clearInterval(timer));
}
