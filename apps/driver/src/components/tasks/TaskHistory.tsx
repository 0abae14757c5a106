import type { HistoryEntry, TaskView } from "@haulpost/client";
import { formatMoment, stepKey, text } from "@haulpost/core";
import isEqual from "fast-deep-equal";
import { type ReactElement, memo } from "react";
import { View } from "react-native";
import { gap, size, themedStyles } from "../../theme";
import { AppText, PillButton, SectionLabel } from "../../ui";
import { useWriteToDispatcher } from "../chat/use-write-to-dispatcher";
import { QueuedState } from "../queue/QueuedState";
import { ReportSummary } from "../ReportSummary";

interface LineProps {
  entry: HistoryEntry;
  taskNumber: string;
  now: number;
}

const words = text.tasks.history;

// Compared by content, since each change to a task makes all its entries anew.
const HistoryLine = memo(function HistoryLine({ entry, taskNumber, now }: LineProps): ReactElement {
  const styles = useStyles();
  const writeToDispatcher = useWriteToDispatcher();
  const status = text.statuses[entry.status];
  const figures = text.report.figures(entry);
  const joined = (...parts: (string | null)[]): string => parts.filter(Boolean).join(" · ");
  const whenAndWhere = joined(formatMoment(entry.at, now), entry.address);
  return (
    <ReportSummary
      title={status}
      syncState={entry.syncState}
      details={[
        entry.isOwn ? "" : words.byOtherDriver,
        whenAndWhere,
        figures,
        entry.comment ?? "",
        entry.corrected ? words.corrected : "",
      ]}
      photoIds={entry.photoIds}
      testID={`report-${stepKey(entry)}`}
    >
      {entry.queued && <QueuedState item={entry.queued} />}
      {entry.isOwn && entry.syncState === "sent" && (
        <View style={styles.ask}>
          <PillButton
            look="plain"
            compact
            label={words.askToCorrect}
            onPress={() =>
              writeToDispatcher(words.correctionMessage(taskNumber, status, joined(whenAndWhere, figures)))
            }
            testID="ask-to-correct"
          />
        </View>
      )}
    </ReportSummary>
  );
}, isEqual);

/** Every report of a task, the latest first. */
export function TaskHistory({ task, now }: { task: TaskView; now: number }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SectionLabel>{words.title}</SectionLabel>
      {task.history.length === 0 && <AppText ink="quiet">{words.empty}</AppText>}
      {[...task.history].reverse().map((entry, index) => (
        <View key={entry.id} style={index > 0 && styles.later}>
          <HistoryLine entry={entry} taskNumber={task.number} now={now} />
        </View>
      ))}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  // The label lines up with the text above it.
  ask: { alignSelf: "flex-start", marginLeft: -gap.lg, marginVertical: -gap.sm },
  later: { paddingTop: gap.md, borderTopWidth: size.line, borderTopColor: palette.line },
}));
