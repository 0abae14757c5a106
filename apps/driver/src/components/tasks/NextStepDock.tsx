import type { TaskView } from "@haulpost/client";
import { type Step, stepKey, text } from "@haulpost/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { gap } from "../../theme";
import { AppText, PillButton } from "../../ui";
import { SyncMark } from "../SyncMark";

interface Props {
  task: TaskView;
  step: Step;
  onPress: () => void;
}

/** The driver's two answers, always in view: did it all reach the dispatcher, and what do I press next? */
export function NextStepDock({ task, step, onPress }: Props): ReactElement {
  const number = task.steps.findIndex((other) => stepKey(other) === stepKey(step)) + 1;
  const latest = task.history.findLast((entry) => entry.syncState === task.syncState);
  return (
    <>
      <View style={styles.progress} testID="task-progress">
        {latest && (
          <View style={styles.latest}>
            <AppText variant="detail" ink="quiet" numberOfLines={1} style={styles.status}>
              {text.statuses[latest.status]}
            </AppText>
            <SyncMark state={latest.syncState} />
          </View>
        )}
        <AppText variant="detail" ink="quiet">
          {text.tasks.step(number, task.steps.length)}
        </AppText>
      </View>
      <PillButton label={text.statuses[step.status]} onPress={onPress} testID="next-status" />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", justifyContent: "center", gap: gap.md, paddingHorizontal: gap.xs },
  latest: { flex: 1, flexDirection: "row", gap: gap.sm },
  status: { flexShrink: 1 },
});
