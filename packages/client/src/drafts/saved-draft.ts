import { type FigureField, figuresSchema, incidentTypeSchema } from "@haulpost/core";
import { z } from "zod";
import type { ReportRecord } from "../outbox/report-record";
import { localPhotoSchema } from "../photos/upload";
import { EMPTY_DRAFT } from "./form";
import type { Draft, FormRef } from "./types";

const correctsId = z.string().optional();

export const formSchema: z.ZodType<FormRef> = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("status"), taskId: z.string(), stepKey: z.string(), correctsId }),
  z.object({ kind: z.literal("incident"), correctsId }),
]);

export interface SavedDraft {
  form: FormRef;
  draft: Draft;
}

export const savedDraftSchema: z.ZodType<SavedDraft> = z.object({
  form: formSchema,
  draft: z.object({
    photos: z.array(localPhotoSchema),
    typed: z.partialRecord(figuresSchema.keyof(), z.string()),
    incidentType: incidentTypeSchema.nullable(),
    comment: z.string(),
    taskId: z.string().nullable().optional(),
  }),
});

const FIGURE_FIELDS: FigureField[] = figuresSchema.keyof().options;

/** A failed report back in its form, less the photos that must be taken again. */
export function correctionDraft({ kind, report, photos, failure }: ReportRecord): Draft {
  const draft = { ...EMPTY_DRAFT, photos: photos.filter(({ id }) => !failure?.photoIds.includes(id)) };
  if (kind === "incident")
    return {
      ...draft,
      incidentType: report.type,
      comment: report.comment ?? "",
      taskId: report.taskId ?? null,
    };
  const given = FIGURE_FIELDS.filter((field) => report[field] != null);
  return { ...draft, typed: Object.fromEntries(given.map((field) => [field, String(report[field])])) };
}
