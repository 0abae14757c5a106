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
  /** The tasks under way, and the chosen one even if it was completed since. */
  linkable: TaskView[];
  taskId: string | null;
  chooseTask(taskId: string | null): void;
  wasTaskWithdrawn: boolean;
  hasDraft: boolean;
  discard(): void;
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

/** A draft's task gives way to the present one once it has ended. A correction keeps the task it was made on. */
function taskAtOpening(
  { taskId }: Pick<Draft, "taskId">,
  tasks: readonly TaskView[],
  isCorrection: boolean,
): string | null {
  if (isCorrection || taskId === null) return taskId ?? null;
  const active = tasks.filter(({ stage }) => stage === "active");
  return (active.find(({ id }) => id === taskId) ?? active[0])?.id ?? null;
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

  // Settled once, so that the link never moves to another task while the driver is not looking.
  const [chosenId, setChosenId] = useState(() => taskAtOpening(draft, tasks, correctsId !== undefined));
  const linkable = tasks.filter(
    ({ id, stage, withdrawn }) => stage === "active" || (id === chosenId && !withdrawn),
  );
  const taskId = linkable.find(({ id }) => id === chosenId)?.id ?? null;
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
    chooseTask(id) {
      setChosenId(id);
      void driver.drafts.edit(formRef, { taskId: id });
    },
    wasTaskWithdrawn: chosenId !== taskId,
    hasDraft: correctsId === undefined && Boolean(draft.incidentType || draft.comment || draft.photos.length),
    discard() {
      setSendPressed(false);
      setChosenId(taskAtOpening({}, tasks, false));
      void driver.drafts.discard(formRef);
    },
    typeProblem: isTypeMissing ? text.incidents.form.typeMissing : null,
    commentProblem: comment.ok ? null : comment.problem,
    sendProblem: attempt.problem,
    isSending: beingSent !== null && attempt.problem === null,
    send,
  };
}
