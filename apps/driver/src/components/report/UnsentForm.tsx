import { type Draft, type DraftsState, type TaskView, hasForm } from "@haulpost/client";
import { figuresSchema, statusOfStepKey, text } from "@haulpost/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText, Panel, PillButton } from "../../ui";
import { useDriver } from "../../use-client";
import { useWriteToDispatcher } from "../chat/use-write-to-dispatcher";
import { DiscardDraftButton } from "../DiscardDraftButton";
import { PhotoStrip } from "../PhotoStrip";

type Props = DraftsState["unsent"][number] & { taskNumber?: string };

const words = text.report.unsentForm;

export const describeDraft = ({ typed, comment }: Draft): string[] =>
  figuresSchema
    .keyof()
    .options.flatMap((field) => (typed[field] ? [`${text.report.fields[field].label}: ${typed[field]}`] : []))
    .concat(comment || []);

/** What the driver had put in a form that can no longer be sent. The work may really have been done. */
export function UnsentForm({ form, draft, taskNumber }: Props): ReactElement {
  const writeToDispatcher = useWriteToDispatcher();
  const { drafts } = useDriver();
  const stop = form.kind === "status" && form.stop;
  const entries = [...(stop ? [stop.address] : []), ...describeDraft(draft)];
  const name =
    form.kind === "status"
      ? text.statuses[statusOfStepKey(form.stepKey)]
      : draft.incidentType
        ? text.incidents.types[draft.incidentType]
        : words.incident;
  return (
    <Panel testID="unsent-form">
      <View>
        <AppText variant="strong">{words.title(name)}</AppText>
        <AppText variant="detail" ink="quiet">
          {[words.hint, ...entries].join("\n")}
        </AppText>
      </View>
      <PhotoStrip photoIds={draft.photos.map(({ id }) => id)} />
      <PillButton
        look="outlined"
        compact
        label={text.report.writeToDispatcher}
        onPress={() => writeToDispatcher(words.message(taskNumber, name, entries))}
      />
      <DiscardDraftButton hasDraft onDiscard={() => void drafts.discard(form)} />
    </Panel>
  );
}

/** The half-filled forms of a withdrawn task, of stops and trucks taken out of it, and of one that has just closed. */
export function UnsentForms({
  task,
  closedStepKey,
}: {
  task: TaskView;
  closedStepKey?: string;
}): ReactElement[] {
  const unsent = useStore(useDriver().drafts.store, (state) => state.unsent);
  return unsent.flatMap(({ form, draft }) => {
    if (form.kind !== "status" || form.taskId !== task.id) return [];
    const isInTask = !task.withdrawn && hasForm(task, form);
    if (isInTask && form.stepKey !== closedStepKey) return [];
    return <UnsentForm key={JSON.stringify(form)} form={form} draft={draft} taskNumber={task.number} />;
  });
}
