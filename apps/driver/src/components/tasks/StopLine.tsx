import type { TaskView } from "@haulpost/client";
import { formatMoment, text, windowFlag } from "@haulpost/core";
import isEqual from "fast-deep-equal";
import { type ReactElement, memo } from "react";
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

/** All that the line shows of its task, so that a report redraws only its own stop. */
interface LineProps extends Omit<Props, "task"> {
  hasTaskEnded: boolean;
  reportedAt: string | undefined;
}

function StopState({ stop, now, hasTaskEnded, reportedAt }: LineProps): ReactElement | null {
  if (stop.progress === "ahead") {
    const flag = hasTaskEnded ? null : windowFlag(stop, stop.progress, now);
    return (
      flag && (
        <StateTag
          tone={flag.state === "missed" ? "danger" : "warning"}
          label={text.tasks.window[flag.state](flag.minutes)}
        />
      )
    );
  }
  return reportedAt ? (
    <AppText variant="detail" ink="quiet">
      {text.tasks.progress[stop.progress](formatMoment(reportedAt, now))}
    </AppText>
  ) : null;
}

const Line = memo(function Line(props: LineProps): ReactElement {
  const { stop, now, leadsOn } = props;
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
          <StopState {...props} />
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
}, isEqual);

/** A stop with its time window, and whether the driver is late for it, at it or done with it. */
export function StopLine({ task, ...line }: Props): ReactElement {
  const { kind, id } = line.stop;
  const reports = task.history.filter((entry) => kind === "return" || entry.pointId === id);
  return <Line {...line} hasTaskEnded={task.stage === "ended"} reportedAt={reports.at(-1)?.at} />;
}

const useStyles = themedStyles((palette) => ({
  stop: { flexDirection: "row", gap: gap.md },
  rail: { alignItems: "center" },
  link: { flex: 1, width: size.outline, backgroundColor: palette.line },
  words: { flex: 1, gap: gap.hair },
  wordsBeforeNext: { paddingBottom: gap.lg },
}));
