import { type TaskView, draftOf } from "@haulpost/client";
import { type Step, fieldsFor, stepKey, text } from "@haulpost/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useDriver } from "../../use-client";
import { AppText, Panel, PillButton } from "../../ui";
import { useWriteToDispatcher } from "../chat/use-write-to-dispatcher";
import { PhotoStrip } from "../PhotoStrip";

const words = text.report.unsentForm;

/** What the driver had put in a step's form when its task was withdrawn. The work may really have been done. */
export function UnsentForm({ task, step }: { task: TaskView; step: Step }): ReactElement | null {
  const driver = useDriver();
  const writeToDispatcher = useWriteToDispatcher();
  const { typed, photos } = useStore(driver.drafts.store, (state) =>
    draftOf(state, { kind: "status", taskId: task.id, stepKey: stepKey(step) }),
  );
  const entries = fieldsFor(step.status).flatMap((field) =>
    field !== "photoIds" && typed[field] ? [`${text.report.fields[field].label}: ${typed[field]}`] : [],
  );
  if (entries.length === 0 && photos.length === 0) return null;

  const status = text.statuses[step.status];
  return (
    <Panel testID="unsent-form">
      <View>
        <AppText variant="strong">{words.title(status)}</AppText>
        <AppText variant="detail" ink="quiet">
          {[words.hint, ...entries].join("\n")}
        </AppText>
      </View>
      <PhotoStrip photoIds={photos.map(({ id }) => id)} />
      <PillButton
        look="outlined"
        compact
        label={text.report.writeToDispatcher}
        onPress={() => writeToDispatcher(words.message(task.number, status, entries))}
      />
    </Panel>
  );
}
