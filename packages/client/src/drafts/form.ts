import {
  type Figures,
  type ReportStatus,
  type Stop,
  type Task,
  fieldsFor,
  figuresSchema,
  hasMoved,
  seenStep,
  statusOfStepKey,
  stepKey,
  stepsOf,
} from "@haulpost/core";
import { type FindTask, stepInTask } from "../queue/order";
import { type ReportRecord, type StatusRecord, isStatus } from "../queue/records";
import type { Draft, FormRef, StoredDraft } from "../storage/stored-queue";
import { type ShownStep, undoneReports } from "../tasks/task-view";

export const EMPTY_DRAFT: Draft = { photos: [], typed: {}, incidentType: null, comment: "" };

export const correctionKey = (reportId: string): string => `correction/${reportId}`;

export function formKey(form: FormRef): string {
  if (form.correctsId !== undefined) return correctionKey(form.correctsId);
  return form.kind === "status" ? `status/${form.taskId}/${form.stepKey}` : "incident";
}

export function statusForm(taskId: string, step: ShownStep, correctsId?: string): FormRef {
  const form = { kind: "status", taskId, stepKey: stepKey(step) } as const;
  if (correctsId !== undefined) return { ...form, correctsId };
  const vehicleId = fieldsFor(step.status).includes("odometerKm") ? step.vehicleId : undefined;
  return { ...form, stop: step.stop, vehicleId };
}

/** One step has another form once its stop has moved or its truck has changed. */
export function isSameForm(a: FormRef, b: FormRef): boolean {
  if (formKey(a) !== formKey(b)) return false;
  if (a.kind === "incident" || b.kind === "incident") return true;
  const isOtherTruck = a.vehicleId && b.vehicleId && a.vehicleId !== b.vehicleId;
  return !isOtherTruck && !(a.stop && b.stop && hasMoved(a.stop, b.stop));
}

/** Differs between any two forms, so that the draft for a stop's new address leaves the old one whole. */
export function storedName(form: FormRef): string {
  const shown = form.kind === "status" ? [form.stop?.lat, form.stop?.lng, form.vehicleId] : [];
  return [formKey(form), ...shown.filter((part) => part != null)].join("/");
}

export const hasForm = (
  { id, points, vehicleId }: Pick<Task, "id" | "points" | "vehicleId">,
  form: FormRef,
): boolean =>
  stepsOf(points).some((step) => isSameForm(form, statusForm(id, { ...seenStep(points, step), vehicleId })));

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

/** What the forms of a task's undone steps open with, by form. One whose stop or truck has changed opens empty. */
export function undoneDrafts(
  task: Task,
  findReport: (id: string) => ReportRecord | undefined,
): [string, Draft][] {
  return undoneReports(task).flatMap((undone): [string, Draft][] => {
    const form = statusForm(task.id, undone);
    const address = task.points.find(({ id }) => id === undone.pointId)?.address ?? null;
    if (undone.address !== address || !hasForm(task, form)) return [];
    const record = findReport(undone.eventId);
    return [
      [formKey(form), { ...(record ? draftFromReport(record) : EMPTY_DRAFT), typed: typedFrom(undone.was) }],
    ];
  });
}

export const hasEntries = ({ photos, typed, comment }: Draft): boolean =>
  photos.length > 0 || [comment, ...Object.values(typed)].some(Boolean);

/** What was entered for a stop or a truck that the dispatcher then changed. It may serve the one in its place. */
export interface SpareDraft {
  taskId: string;
  status: ReportStatus;
  stop?: Stop | null;
  vehicleId?: string | null;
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
    const { taskId, status, stop } = record.report;
    const task = record.failure?.kind === "rerouted" && findTask(taskId);
    const isSpare = task && !stepInTask(task, record.report) && !wasReused(record);
    return isSpare ? [{ taskId, status, stop, draft: draftFromReport(record), form: null }] : [];
  });
  const unsent = saved.flatMap(({ form, draft }): SpareDraft[] => {
    const task = form.kind === "status" && findTask(form.taskId);
    if (!task || hasForm(task, form)) return [];
    const { taskId, stop, vehicleId } = form;
    return [{ taskId, status: statusOfStepKey(form.stepKey), stop, vehicleId, draft, form }];
  });
  return [...unsent, ...refused].filter(({ draft }) => hasEntries(draft));
}
