import { text } from "@haulpost/core";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText, ConfirmDialog, ErrorNote, Panel, PillButton, blockSecondTap } from "../../ui";
import { useDriver } from "../../use-client";
import { useAttempt } from "../use-attempt";

const words = text.tasks.refused;

/** Deals at once with all the reports that failed because the dispatcher changed their task. */
export function RefusedReports({ taskId }: { taskId: string }): ReactElement | null {
  const { outbox } = useDriver();
  const items = useStore(outbox.store, (state) => state.items);
  const [isAsking, setAsking] = useState(false);
  const { run, problem } = useAttempt();
  const ofTask = items.filter(({ report }) => report.taskId === taskId);
  const mayGoAgain = ofTask.some(({ remedy }) => remedy === "send_again");
  const refused = ofTask.filter(({ remedy, failure }) =>
    mayGoAgain ? remedy === "send_again" : remedy === null && failure?.kind === "task_changed",
  );
  const ids = refused.map(({ id }) => id);
  const [first] = refused;
  if (!first || (!mayGoAgain && ids.length === 1)) return null;
  const { title, hint } = mayGoAgain ? words.givenBack : words.withdrawn;

  function sendAll(): void {
    blockSecondTap();
    run(() => outbox.sendAgain(ids));
  }

  function removeAll(): void {
    setAsking(false);
    run(() => Promise.all(ids.map((id) => outbox.dismiss(id))));
  }

  return (
    <Panel testID="refused-reports">
      <View>
        <AppText variant="strong">{title(ids.length, first.taskNumber ?? "")}</AppText>
        <AppText variant="detail" ink="quiet">
          {hint}
        </AppText>
      </View>
      {mayGoAgain && <PillButton compact label={words.sendAgain} onPress={sendAll} testID="send-all-again" />}
      <PillButton
        look="plain"
        compact
        label={words.remove}
        onPress={() => setAsking(true)}
        testID="remove-all"
      />
      {problem !== null && <ErrorNote message={problem} />}
      <ConfirmDialog
        visible={isAsking}
        title={words.removeTitle(ids.length)}
        message={words.removeMessage}
        confirmLabel={text.queue.dismiss.confirm}
        onConfirm={removeAll}
        onCancel={() => setAsking(false)}
        testID="dismiss-all"
      />
    </Panel>
  );
}
