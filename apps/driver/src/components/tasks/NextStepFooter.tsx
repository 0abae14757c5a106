import type { TaskView } from "@haulpost/client";
import { type Step, stepKey, text } from "@haulpost/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { gap } from "../../theme";
import { AppText, PillButton, StateTag } from "../../ui";
import { SyncMark } from "../SyncMark";

interface Props {
  task: TaskView;
  step: Step;
  onPress: () => void;
}

/** The driver's two answers, always in view: did it all reach the dispatcher, and what do I press next? */
export function NextStepFooter({ task, step, onPress }: Props): ReactElement {
  const number = task.steps.findIndex((other) => stepKey(other) === stepKey(step)) + 1;
  const count = task.history.filter((entry) => entry.isOwn && entry.syncState === task.syncState).length;
  return (
    <>
      <View style={styles.progress} testID="task-progress">
        <AppText variant="detail" ink="quiet">
          {text.tasks.step(number, task.steps.length)}
        </AppText>
        {task.isNextStepUndone && task.syncState === "sent" ? (
          <StateTag tone="warning" label={text.tasks.undone.mark} />
        ) : (
          count > 0 && <SyncMark state={task.syncState} label={text.queue.tally[task.syncState](count)} />
        )}
      </View>
      <PillButton label={text.statuses[step.status]} onPress={onPress} testID="next-status" />
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: gap.lg,
  },
});
