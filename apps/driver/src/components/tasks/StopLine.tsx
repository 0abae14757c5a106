import type { TaskView } from "@haulpost/client";
import { type WindowFlag, formatMoment, stopFlag, text } from "@haulpost/core";
import isEqual from "fast-deep-equal";
import Phone from "lucide-react-native/icons/phone";
import { type ReactElement, memo, useState } from "react";
import { Linking, View } from "react-native";
import { gap, size, themedStyles, usePalette } from "../../theme";
import { AppText, ErrorNote, PillButton } from "../../ui";
import { PinDisc } from "../PinDisc";
import { SplitLine } from "../SplitLine";
import { type Stop, pinLookOf } from "./stops";
import { WindowTag } from "./TaskTag";

interface Props {
  task: TaskView;
  stop: Stop;
  now: number;
  /** Draws the line down to the next stop. */
  leadsOn?: boolean;
}

/** All that the line shows of its task, so that a report redraws only its own stop. */
interface LineProps extends Omit<Props, "task"> {
  flag: WindowFlag | null;
  reportedAt: string | undefined;
}

function StopState({ stop, now, flag, reportedAt }: LineProps): ReactElement | null {
  if (stop.progress === "ahead") return flag && <WindowTag flag={flag} />;
  return reportedAt ? (
    <AppText variant="detail" ink="quiet">
      {text.tasks.progress[stop.progress](formatMoment(reportedAt, now))}
    </AppText>
  ) : null;
}

function CallButton({ phone }: { phone: string }): ReactElement {
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  const call = (): void => void Linking.openURL(`tel:${phone}`).catch(() => setHasFailed(true));
  return (
    <View style={styles.call}>
      <PillButton
        look="outlined"
        compact
        icon={Phone}
        label={text.tasks.call(phone)}
        onPress={call}
        testID="call-stop"
      />
      {hasFailed && <ErrorNote message={text.tasks.noPhoneApp} />}
    </View>
  );
}

const Line = memo(function Line(props: LineProps): ReactElement {
  const { stop, now, leadsOn } = props;
  const styles = useStyles();
  const palette = usePalette();
  const isDone = stop.progress === "done";
  const window = text.tasks.window.describe({ from: stop.arriveFrom, to: stop.arriveTo }, now, stop.timeZone);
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
        {!isDone && stop.notes !== null && <AppText selectable>{stop.notes}</AppText>}
        {!isDone && stop.contactPhone !== null && <CallButton phone={stop.contactPhone} />}
      </View>
    </View>
  );
}, isEqual);

/** A stop with its time window, and whether the driver is late for it, at it or done with it. */
export function StopLine({ task, ...line }: Props): ReactElement {
  const { kind, id } = line.stop;
  const reports = task.reported.filter(({ status, pointId }) =>
    kind === "return" ? status === "completed" : pointId === id,
  );
  const flag = task.stage === "ended" ? null : stopFlag(task.points, line.stop, task.reported, line.now);
  return <Line {...line} flag={flag} reportedAt={reports.at(-1)?.at} />;
}

const useStyles = themedStyles((palette) => ({
  stop: { flexDirection: "row", gap: gap.md },
  rail: { alignItems: "center" },
  link: { flex: 1, width: size.outline, backgroundColor: palette.line },
  words: { flex: 1, gap: gap.hair },
  wordsBeforeNext: { paddingBottom: gap.lg },
  call: { gap: gap.xs, paddingTop: gap.sm },
}));
