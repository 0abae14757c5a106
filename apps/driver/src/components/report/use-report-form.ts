// The state of a status form. Core reads what is typed; this decides when to show what core found.
import {
  type Draft,
  type FormRef,
  type QueuedStatus,
  type ShownStep,
  type TaskView,
  draftOf,
  statusForm,
} from "@haulpost/client";
import {
  type FigureField,
  type ReportField,
  type ParsedReportForm,
  type WeightPlan,
  expectedWeightKg,
  fieldsFor,
  readReportForm,
  readWith,
  statusReportSchema,
} from "@haulpost/core";
import { useState } from "react";
import { useStore } from "zustand";
import { useDriver } from "../../use-client";

export interface ReportSubject {
  task: TaskView;
  step: ShownStep;
  /** The failed report that this form replaces. */
  corrects: QueuedStatus | null;
}

export interface ReportForm extends ParsedReportForm {
  formRef: FormRef;
  draft: Draft;
  lastOdometerKm: number | null;
  weightPlan: WeightPlan;
  commentProblem: string | null;
  /** A field's problem, once it is fair to show it. */
  shownProblem(field: ReportField): string | undefined;
  type(field: FigureField, typed: string): void;
  /** The driver has gone on to this field, or with none has closed the keyboard. */
  moveTo(field?: FigureField): void;
  showAllProblems(): void;
}

const digitsIn = (km: number | null | undefined): number => String(km ?? "").length;

export function useReportForm({ task, step, corrects }: ReportSubject, isSending: boolean): ReportForm {
  const driver = useDriver();
  const formRef = statusForm(task.id, step, corrects?.id);
  const stored = useStore(driver.drafts.store, (state) => draftOf(state, formRef));
  // Sending clears the stored draft, which would empty the form as it slides away.
  const [draft, setDraft] = useState(stored);
  if (!isSending && draft !== stored) setDraft(stored);
  // "20," is on its way to "20,000", so a field is judged only once the driver moves on.
  // Not on blur: the message would shift the photo tile from under the very tap that caused it.
  const [judged, setJudged] = useState<readonly ReportField[]>(corrects ? fieldsFor(step.status) : []);

  const lastOdometerKm = useStore(driver.tasks.store, () =>
    corrects ? driver.tasks.odometerBefore(corrects.id) : task.lastOdometerKm,
  );
  const weightPlan = {
    plannedKg: task.plannedMassKg,
    expectedKg: expectedWeightKg(task, task.reported, step),
  };
  const comment = readWith(statusReportSchema.shape.comment, draft.comment);
  const reading = readReportForm({
    status: step.status,
    typed: draft.typed,
    photoCount: draft.photos.length,
    lastOdometerKm,
    weightPlan,
  });
  const isOdometerTypedOut =
    reading.isOdometerBehind && digitsIn(reading.figures.odometerKm) === digitsIn(lastOdometerKm);

  return {
    ...reading,
    formRef,
    draft,
    lastOdometerKm,
    weightPlan,
    commentProblem: comment.ok ? null : comment.problem,
    shownProblem: (field) =>
      judged.includes(field) || (field === "odometerKm" && isOdometerTypedOut)
        ? reading.problems[field]
        : undefined,
    type(field, typed) {
      setJudged((fields) => fields.filter((other) => other !== field));
      void driver.drafts.edit(formRef, { typed: { [field]: typed } });
    },
    moveTo(field) {
      const finished = fieldsFor(step.status).filter(
        (other) => other !== field && other !== "photoIds" && draft.typed[other],
      );
      setJudged((fields) => [...new Set([...fields, ...finished])]);
    },
    showAllProblems: () => setJudged(fieldsFor(step.status)),
  };
}
