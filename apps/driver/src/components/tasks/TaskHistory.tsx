import type { HistoryEntry, TaskView } from "@haulpost/client";
import { formatMoment, stepKey, text } from "@haulpost/core";
import isEqual from "fast-deep-equal";
import { type ReactElement, memo } from "react";
import { View } from "react-native";
import { gap, size, themedStyles } from "../../theme";
import { AppText, SectionLabel } from "../../ui";
import { QueuedState } from "../queue/QueuedState";
import { ReportSummary } from "../ReportSummary";
import { addressOf } from "./stops";

interface LineProps {
  entry: HistoryEntry;
  address: string | undefined;
  now: number;
}

// Compared by content, since each change to a task makes all its entries anew.
const HistoryLine = memo(function HistoryLine({ entry, address, now }: LineProps): ReactElement {
  return (
    <ReportSummary
      title={text.statuses[entry.status]}
      syncState={entry.syncState}
      details={[
        [formatMoment(entry.at, now), address].filter(Boolean).join(" · "),
        text.report.figures(entry),
        entry.corrected ? text.tasks.history.corrected : "",
      ]}
      photoIds={entry.photoIds}
      testID={`report-${stepKey(entry)}`}
    >
      {entry.queued && <QueuedState item={entry.queued} />}
    </ReportSummary>
  );
}, isEqual);

/** Every report of a task, the latest first. */
export function TaskHistory({ task, now }: { task: TaskView; now: number }): ReactElement {
  const styles = useStyles();
  const words = text.tasks.history;
  return (
    <>
      <SectionLabel>{words.title}</SectionLabel>
      {task.history.length === 0 && <AppText ink="quiet">{words.empty}</AppText>}
      {[...task.history].reverse().map((entry, index) => (
        <View key={entry.id} style={index > 0 && styles.later}>
          <HistoryLine entry={entry} address={addressOf(task, entry.pointId)} now={now} />
        </View>
      ))}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  later: { paddingTop: gap.md, borderTopWidth: size.line, borderTopColor: palette.line },
}));
