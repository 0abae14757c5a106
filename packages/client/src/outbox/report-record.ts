// A status or an incident as it is stored: one value holds all that must change together.
import { incidentReportSchema, statusReportSchema } from "@haulpost/core";
import { z } from "zod";
import { localPhotoSchema } from "../photos/upload";

const failureSchema = z.object({
  kind: z.enum(["task_changed", "invalid", "photo", "refused"]),
  message: z.string(),
  field: z.string().nullable(),
  photoIds: z.array(z.string()),
});

const progressSchema = z.object({
  /** A sent record stays until the server's own list shows it, so that a status never goes back. */
  syncState: z.enum(["pending", "sent", "failed"]),
  failure: failureSchema.nullable(),
  uploadedIds: z.array(z.string()),
  /** The task's version when the server said "out of order". Any other version is worth another try. */
  outOfOrderAt: z.number().nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

export const UNTRIED: Progress = { syncState: "pending", failure: null, uploadedIds: [], outOfOrderAt: null };

const sharedSchema = progressSchema.extend({
  photos: z.array(localPhotoSchema),
  taskNumber: z.string().nullable(),
});

export const savedReportSchema = z.discriminatedUnion("kind", [
  sharedSchema.extend({ kind: z.literal("status"), report: statusReportSchema }),
  sharedSchema.extend({ kind: z.literal("incident"), report: incidentReportSchema }),
]);
export type SavedReport = z.infer<typeof savedReportSchema>;

/** `seq` is the place in the queue, and comes from the record's name. */
export type ReportRecord = SavedReport & { seq: number };
export type StatusRecord = Extract<ReportRecord, { kind: "status" }>;
export type IncidentRecord = Extract<ReportRecord, { kind: "incident" }>;

export const isStatus = (record: ReportRecord): record is StatusRecord => record.kind === "status";
export const isIncident = (record: ReportRecord): record is IncidentRecord => record.kind === "incident";

export const isCorrectable = ({ failure }: Progress): boolean =>
  failure?.kind === "invalid" || failure?.kind === "photo";

/** Whether it still stands for its step: the server has it, or will. */
export const stands = (record: Progress): boolean => record.syncState !== "failed" || isCorrectable(record);
