import type { TaskView } from "@haulpost/client";
import { formatMoment, text, windowFlag } from "@haulpost/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { gap, usePalette } from "../../theme";
import { AppText, StateTag } from "../../ui";
import { PinDisc } from "../PinDisc";
import { type Stop, windowOf } from "./stops";

interface Props {
  task: TaskView;
  stop: Stop;
  now: number;
}

function StopState({ task, stop, now }: Props): ReactElement | null {
  if (stop.progress === "ahead") {
    const flag = task.stage === "ended" ? null : windowFlag(stop, stop.progress, now);
    return (
      flag && (
        <StateTag
          tone={flag.state === "missed" ? "danger" : "warning"}
          label={text.tasks.window[flag.state](flag.minutes)}
        />
      )
    );
  }
  const reports = task.history.filter((entry) => stop.kind === "return" || entry.pointId === stop.id);
  const latest = reports.at(-1);
  return latest ? (
    <AppText variant="detail" ink="quiet">
      {text.tasks.progress[stop.progress](formatMoment(latest.at, now))}
    </AppText>
  ) : null;
}

/** A stop with its time window, and whether the driver is late for it, at it or done with it. */
export function StopLine({ task, stop, now }: Props): ReactElement {
  const { pin } = usePalette();
  const isDone = stop.progress === "done";
  const window = windowOf(stop, now);
  return (
    <View style={styles.stop} testID={`stop-${stop.number}`}>
      <PinDisc fill={pin[stop.kind]} mark={String(stop.number)} isDone={isDone} />
      <View style={styles.words}>
        <View style={styles.top}>
          <AppText variant="capitals" ink="quiet">
            {text.tasks.pointKinds[stop.kind]}
          </AppText>
          <StopState task={task} stop={stop} now={now} />
        </View>
        <AppText variant="strong" ink={isDone ? "quiet" : "text"} selectable>
          {stop.address}
        </AppText>
        {window !== null && (
          <AppText variant="detail" ink="quiet">
            {window}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: "row", gap: gap.md },
  words: { flex: 1 },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: gap.sm,
  },
});
