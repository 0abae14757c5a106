import { type Draft, type FormRef, type TaskView, draftOf } from "@haulpost/client";
import { incidentReportSchema, readWith, text } from "@haulpost/core";
import { useState } from "react";
import { useStore } from "zustand";
import { useDriver } from "../../use-client";
import { haptics } from "../../platform/haptics";
import { useAttempt } from "../use-attempt";

export interface IncidentForm {
  formRef: FormRef;
  draft: Draft;
  edit(change: Partial<Omit<Draft, "photos">>): void;
  /** The tasks under way, and the one already chosen even if it has ended since. */
  linkable: TaskView[];
  taskId: string | null;
  typeProblem: string | null;
  commentProblem: string | null;
  /** Why the last press of Send did not save the incident. */
  sendProblem: string | null;
  isSending: boolean;
  send(): void;
}

interface SendOutcomes {
  onInvalid(): void;
  onSaved(): void;
}

/** The form's values live in the saved draft, so leaving the screen or a restart loses nothing. */
export function useIncidentForm(
  correctsId: string | undefined,
  { onInvalid, onSaved }: SendOutcomes,
): IncidentForm {
  const driver = useDriver();
  const formRef: FormRef = { kind: "incident", correctsId };
  const stored = useStore(driver.drafts.store, (state) => draftOf(state, formRef));
  const tasks = useStore(driver.tasks.store, (state) => state.tasks);
  const attempt = useAttempt();
  const [wasSendPressed, setSendPressed] = useState(false);
  // Saving clears the stored draft, which would empty the form as it slides away.
  const [beingSent, setBeingSent] = useState<Draft | null>(null);
  const draft = beingSent && attempt.problem === null ? beingSent : stored;

  const linkable = tasks.filter(({ id, stage }) => stage === "active" || id === draft.taskId);
  const linked = draft.taskId === undefined ? linkable[0] : linkable.find(({ id }) => id === draft.taskId);
  const taskId = linked?.id ?? null;
  const comment = readWith(incidentReportSchema.shape.comment, draft.comment);
  const isTypeMissing = wasSendPressed && draft.incidentType === null;

  function send(): void {
    const { incidentType: type, photos } = draft;
    setSendPressed(true);
    if (type === null || !comment.ok) {
      haptics.error();
      return onInvalid();
    }
    setBeingSent(draft);
    attempt.run(async () => {
      await driver.outbox.reportIncident({ type, comment: comment.value ?? "", taskId, photos, correctsId });
      haptics.success();
      onSaved();
    });
  }

  return {
    formRef,
    draft,
    edit: (change) => void driver.drafts.edit(formRef, change),
    linkable,
    taskId,
    typeProblem: isTypeMissing ? text.incidents.form.typeMissing : null,
    commentProblem: comment.ok ? null : comment.problem,
    sendProblem: attempt.problem,
    isSending: beingSent !== null && attempt.problem === null,
    send,
  };
}
