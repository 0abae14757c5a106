import type { Draft, DraftsState, FormRef } from "./types";

export const EMPTY_DRAFT: Draft = { photos: [], typed: {}, incidentType: null, comment: "" };

export const correctionKey = (reportId: string): string => `correction/${reportId}`;

export function formKey(form: FormRef): string {
  if (form.correctsId !== undefined) return correctionKey(form.correctsId);
  return form.kind === "status" ? `status/${form.taskId}/${form.stepKey}` : "incident";
}

/** Gives the same object until the draft changes, so it can be a store selector. */
export const draftOf = (state: Pick<DraftsState, "drafts">, form: FormRef): Draft =>
  state.drafts[formKey(form)] ?? EMPTY_DRAFT;
