// What statuses and incidents share: each is taken once per id, and one that comes too late is still kept.
import { type FeedData, LIMITS, acknowledgementSchema, text } from "@haulpost/core";
import type { FastifyReply, FastifyRequest } from "fastify";
import { idsColumn } from "../db/schema/task-json";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { appendToFeed } from "../feed/entries";
import { Refusal, refuse } from "../http/refusal";
import { claimPhotos, claimRefusal, requireStillOnDisk } from "../photos/photos";
import type { Services } from "../services";
import { requireApproval } from "../services/guards";
import type { PhotoFiles } from "../services/photo-files";

interface ReportKey {
  id: string;
  driverId: string;
}

/** Where one kind of report is stored, and how it is acknowledged. */
export interface ReportKind<Row extends ReportKey, Receipt> {
  /** An undone report counts too, so that a late retry cannot bring it back. */
  find(db: Db, id: string): Promise<Row | undefined>;
  toReceipt(db: Db, row: Row): Promise<Receipt>;
}

/** The `timeInDoubt` flag of a report's row. */
export const doubtOfTime = (
  report: { at: string; timeInDoubt?: boolean | null },
  receivedAt: number,
): 0 | 1 => (report.timeInDoubt || Date.parse(report.at) > receivedAt + LIMITS.clockAheadMs ? 1 : 0);

/**
 * A `preValidation` hook that answers a repeat before anything else is checked, approval included.
 * Whatever has changed since, a report that was accepted must not look refused to the phone that sent it.
 */
export function answerRepeats<Row extends ReportKey & { photoIds: string }>(
  { db, photoFiles }: Services,
  kind: ReportKind<Row, unknown>,
) {
  return async ({ body, session }: FastifyRequest, reply: FastifyReply): Promise<unknown> => {
    const sent = acknowledgementSchema.safeParse(body).data;
    const row = sent && (await kind.find(db, sent.id));
    if (row?.driverId !== session.userId) return requireApproval(session);
    await requireStillOnDisk(db, photoFiles, idsColumn.read(row.photoIds));
    return reply.send(await kind.toReceipt(db, row));
  };
}

/** Runs `accept` unless the same report got in meanwhile. A refusal it returns is thrown after the commit. */
export async function acceptOnce<Row extends ReportKey, Receipt>(
  { db, write }: Services,
  kind: ReportKind<Row, Receipt>,
  { id, driverId }: ReportKey,
  accept: (tx: Tx) => Promise<Row | Refusal>,
): Promise<Receipt> {
  const outcome = await write(async (tx) => {
    await tx.lock(`report ${id}`);
    return (await kind.find(tx.db, id)) ?? accept(tx);
  });
  if (outcome instanceof Refusal) throw outcome;
  if (outcome.driverId !== driverId) throw refuse.invalid("id", text.refusals.idTaken);
  return kind.toReceipt(db, outcome);
}

/**
 * The work was really done, so the dispatcher gets the record, once, with those of its photos that arrived.
 * Throws `photo_missing` for one that arrived and is gone, as after a restore, since it cannot be added later.
 */
export async function keepRefused(
  tx: Tx,
  photoFiles: PhotoFiles,
  record: FeedData<"report.refused">,
  { uploadedPhotoIds }: { uploadedPhotoIds?: string[] | null },
  now: number,
): Promise<void> {
  const { kind, id, driverId } = record;
  const isFirst = await tx.db
    .insertInto("refusedReports")
    .values({ id, driverId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (isFirst) {
    const owner = { type: kind, id, uploaderId: driverId };
    const photos = await claimPhotos(tx, photoFiles, record.photoIds, owner);
    const photoIds = record.photoIds.filter((photoId) => photos.some((photo) => photo.id === photoId));
    for (const photoId of record.photoIds) {
      if (photoIds.includes(photoId) || !uploadedPhotoIds?.includes(photoId)) continue;
      const refusal = await claimRefusal(tx, photoId, owner);
      if (refusal.body.code === "photo_missing") throw refusal;
    }
    await appendToFeed(tx, "report.refused", { ...record, photoIds }, now);
  }
}
