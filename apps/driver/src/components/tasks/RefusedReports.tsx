import { text } from "@haulpost/core";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText, ConfirmDialog, ErrorNote, Panel, PillButton } from "../../ui";
import { useDriver } from "../../use-client";
import { useAttempt } from "../use-attempt";

const words = text.tasks.refused;

/** Deals at once with all the reports that failed while a task was withdrawn, now that it is back. */
export function RefusedReports({ taskId }: { taskId: string }): ReactElement | null {
  const { outbox } = useDriver();
  const items = useStore(outbox.store, (state) => state.items);
  const [isAsking, setAsking] = useState(false);
  const { run, problem } = useAttempt();
  const refused = items.filter(({ report, remedy }) => report.taskId === taskId && remedy === "send_again");
  const ids = refused.map(({ id }) => id);
  const [first] = refused;
  if (!first) return null;

  function removeAll(): void {
    setAsking(false);
    run(() => Promise.all(ids.map((id) => outbox.dismiss(id))));
  }

  return (
    <Panel testID="refused-reports">
      <View>
        <AppText variant="strong">{words.title(ids.length, first.taskNumber ?? "")}</AppText>
        <AppText variant="detail" ink="quiet">
          {words.givenBack}
        </AppText>
      </View>
      <PillButton
        compact
        label={words.sendAgain}
        onPress={() => run(() => outbox.sendAgain(ids))}
        testID="send-all-again"
      />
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
