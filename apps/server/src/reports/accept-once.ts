// What statuses and incidents share: each is taken once per id, and one that comes too late is still kept.
import { type Incident, type StatusEvent, acknowledgementSchema, text } from "@haulpost/core";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { appendToFeed } from "../feed/entries";
import { type Refusal, refuse } from "../http/refusal";
import { claimPhotos } from "../photos/photos";
import type { Services } from "../services";
import { requireApproval } from "../services/guards";
import type { Withdrawal } from "../tasks/task-rows";

const TABLES = { status: "statusEvents", incident: "incidents" } as const;

export interface ReportKey {
  type: keyof typeof TABLES;
  id: string;
  driverId: string;
}

/** An undone report counts too, so that a late retry cannot bring it back. */
async function senderOf(db: Db, type: ReportKey["type"], id: string): Promise<string | undefined> {
  const row = await db.selectFrom(TABLES[type]).select("driverId").where("id", "=", id).executeTakeFirst();
  return row?.driverId;
}

/**
 * A `preValidation` hook that answers a repeat before anything else is checked, approval included.
 * Whatever has changed since, a report that was accepted must not look refused to the phone that sent it.
 */
export function answerRepeats(db: Db, type: ReportKey["type"]) {
  return async ({ body, session }: FastifyRequest, reply: FastifyReply): Promise<unknown> => {
    const sent = acknowledgementSchema.safeParse(body).data;
    if (sent && (await senderOf(db, type, sent.id)) === session.userId) return reply.send(sent);
    return requireApproval(session);
  };
}

/** Runs `accept` unless the same report got in meanwhile. A refusal it returns is thrown after the commit. */
export async function acceptOnce(
  { write }: Services,
  { type, id, driverId }: ReportKey,
  accept: (tx: Tx) => Promise<Refusal | void>,
): Promise<{ id: string }> {
  const refusal = await write(async (tx) => {
    await tx.lock(`report ${id}`);
    const sender = await senderOf(tx.db, type, id);
    if (sender === undefined) return accept(tx);
    if (sender !== driverId) throw refuse.invalid("id", text.refusals.idTaken);
  });
  if (refusal) throw refusal;
  return { id };
}

/** The work was really done, so the dispatcher gets the record, once, with those of its photos that arrived. */
export async function keepRefused(
  tx: Tx,
  { type, id, driverId }: ReportKey,
  record: StatusEvent | Incident,
  reason: Withdrawal["reason"] | "rerouted",
  now: number,
): Promise<void> {
  const isFirst = await tx.db
    .insertInto("refusedReports")
    .values({ id, driverId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (isFirst) {
    const photos = await claimPhotos(tx, record.photoIds, { type, id, uploaderId: driverId });
    const photoIds = record.photoIds.filter((photoId) => photos.some((photo) => photo.id === photoId));
    const kept =
      "status" in record ? { ...record, kind: "status" as const } : { ...record, kind: "incident" as const };
    await appendToFeed(tx, "report.refused", { ...kept, photoIds, reason }, now);
  }
}
