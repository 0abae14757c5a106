import type { TaskView } from "@haulpost/client";
import { formatMoment, text, windowFlag } from "@haulpost/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { gap, size, themedStyles, usePalette } from "../../theme";
import { AppText, StateTag } from "../../ui";
import { PinDisc } from "../PinDisc";
import { SplitLine } from "../SplitLine";
import { type Stop, pinLookOf, windowOf } from "./stops";

interface Props {
  task: TaskView;
  stop: Stop;
  now: number;
  /** Draws the line down to the next stop. */
  leadsOn?: boolean;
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
export function StopLine({ task, stop, now, leadsOn }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isDone = stop.progress === "done";
  const window = windowOf(stop, now);
  return (
    <View style={styles.stop} testID={`stop-${stop.number}`}>
      <View style={styles.rail}>
        <PinDisc {...pinLookOf(stop, palette)} />
        {leadsOn && <View style={styles.link} />}
      </View>
      <View style={[styles.words, leadsOn && styles.wordsBeforeNext]}>
        <SplitLine>
          <AppText variant="capitals" ink="quiet">
            {text.tasks.pointKinds[stop.kind]}
          </AppText>
          <StopState task={task} stop={stop} now={now} />
        </SplitLine>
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

const useStyles = themedStyles((palette) => ({
  stop: { flexDirection: "row", gap: gap.md },
  rail: { alignItems: "center" },
  link: { flex: 1, width: size.outline, backgroundColor: palette.line },
  words: { flex: 1, gap: gap.hair },
  wordsBeforeNext: { paddingBottom: gap.lg },
}));
