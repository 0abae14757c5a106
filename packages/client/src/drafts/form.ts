import {
  type Figures,
  type ReportStatus,
  type Task,
  figuresSchema,
  statusOfStepKey,
  stepKey,
  stepsOf,
} from "@haulpost/core";
import { type FindTask, stepInTask } from "../queue/order";
import { type ReportRecord, type StatusRecord, isStatus } from "../queue/records";
import type { Draft, FormRef, StoredDraft } from "../storage/stored-queue";
import { undoneReports } from "../tasks/task-view";

const EMPTY_DRAFT: Draft = { photos: [], typed: {}, incidentType: null, comment: "" };

export const correctionKey = (reportId: string): string => `correction/${reportId}`;

export function formKey(form: FormRef): string {
  if (form.correctsId !== undefined) return correctionKey(form.correctsId);
  return form.kind === "status" ? `status/${form.taskId}/${form.stepKey}` : "incident";
}

/** Gives the same object until the draft changes, so it can be a store selector. */
export const draftOf = (state: { drafts: Record<string, Draft> }, form: FormRef): Draft =>
  state.drafts[formKey(form)] ?? EMPTY_DRAFT;

function typedFrom(figures: Figures): Draft["typed"] {
  const given = figuresSchema.keyof().options.filter((field) => figures[field] != null);
  return Object.fromEntries(given.map((field) => [field, String(figures[field])]));
}

/** A report back in its form, less the photos that must be taken again. */
export function draftFromReport({ kind, report, photos, failure }: ReportRecord): Draft {
  const draft = {
    ...EMPTY_DRAFT,
    photos: photos.filter(({ id }) => !failure?.photoIds.includes(id)),
    comment: report.comment ?? "",
  };
  return kind === "incident"
    ? { ...draft, incidentType: report.type, taskId: report.taskId ?? null }
    : { ...draft, typed: typedFrom(report) };
}

/** What the forms of a task's undone steps open with, by form. A step whose stop has changed since opens empty. */
export function undoneDrafts(
  task: Task,
  findReport: (id: string) => ReportRecord | undefined,
): [string, Draft][] {
  return undoneReports(task)
    .filter(
      ({ pointId, address }) => address === (task.points.find(({ id }) => id === pointId)?.address ?? null),
    )
    .map((undone) => {
      const record = findReport(undone.eventId);
      const key = formKey({ kind: "status", taskId: task.id, stepKey: stepKey(undone) });
      return [key, { ...(record ? draftFromReport(record) : EMPTY_DRAFT), typed: typedFrom(undone.was) }];
    });
}

export const hasEntries = ({ photos, typed, comment }: Draft): boolean =>
  photos.length > 0 || [comment, ...Object.values(typed)].some(Boolean);

/** What was entered for a stop that the dispatcher then moved or removed. It may serve the one in its place. */
export interface SpareDraft {
  taskId: string;
  status: ReportStatus;
  draft: Draft;
  /** Null when it was sent, and refused. */
  form: FormRef | null;
}

export function spareDrafts(
  saved: readonly StoredDraft[],
  records: readonly ReportRecord[],
  findTask: FindTask,
): SpareDraft[] {
  const statuses = records.filter(isStatus);
  const wasReused = ({ seq, report }: StatusRecord): boolean =>
    statuses.some(
      (later) =>
        later.seq > seq &&
        later.report.taskId === report.taskId &&
        (report.odometerKm != null
          ? later.report.odometerKm === report.odometerKm
          : later.photos.some(({ id }) => report.photoIds?.includes(id))),
    );
  const refused = statuses.flatMap((record): SpareDraft[] => {
    const { taskId, status } = record.report;
    const task = record.failure?.kind === "rerouted" && findTask(taskId);
    const isSpare = task && !stepInTask(task, record.report) && !wasReused(record);
    return isSpare ? [{ taskId, status, draft: draftFromReport(record), form: null }] : [];
  });
  const unsent = saved.flatMap(({ form, draft }): SpareDraft[] => {
    const task = form.kind === "status" && findTask(form.taskId);
    if (!task || stepsOf(task.points).some((step) => stepKey(step) === form.stepKey)) return [];
    return [{ taskId: task.id, status: statusOfStepKey(form.stepKey), draft, form }];
  });
  return [...unsent, ...refused].filter(({ draft }) => hasEntries(draft));
}
