import { figuresSchema } from "@haulpost/core";
import type { ReportRecord } from "../queue/records";
import type { Draft, FormRef } from "../storage/stored-queue";

const EMPTY_DRAFT: Draft = { photos: [], typed: {}, incidentType: null, comment: "" };

export const correctionKey = (reportId: string): string => `correction/${reportId}`;

export function formKey(form: FormRef): string {
  if (form.correctsId !== undefined) return correctionKey(form.correctsId);
  return form.kind === "status" ? `status/${form.taskId}/${form.stepKey}` : "incident";
}

/** Gives the same object until the draft changes, so it can be a store selector. */
export const draftOf = (state: { drafts: Record<string, Draft> }, form: FormRef): Draft =>
  state.drafts[formKey(form)] ?? EMPTY_DRAFT;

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
  const given = figuresSchema.keyof().options.filter((field) => report[field] != null);
  return { ...draft, typed: Object.fromEntries(given.map((field) => [field, String(report[field])])) };
}
