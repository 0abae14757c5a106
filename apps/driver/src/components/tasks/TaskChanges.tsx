import { type TaskChange, formatMoment, text } from "@haulpost/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { corner, gap, themedStyles } from "../../theme";
import { AppText, type Ink, SectionLabel } from "../../ui";

interface Props {
  changes: readonly TaskChange[];
  now: number;
}

const words = text.changes;

/** The latest first. */
function ChangeList({ changes, now, ink }: Props & { ink: Ink }): ReactElement[] {
  const styles = useStyles();
  return [...changes].reverse().map(({ version, at, edits, driverNote }) => (
    <View key={version} style={styles.change}>
      {edits
        .map((edit) => words.describe(edit, now))
        .map(({ what, was }, index) => (
          <View key={index}>
            <AppText variant="label">{what}</AppText>
            {!!was && (
              <AppText variant="detail" ink={ink}>
                {words.was(was)}
              </AppText>
            )}
          </View>
        ))}
      {driverNote !== null && <AppText selectable>{words.note(driverNote)}</AppText>}
      <AppText variant="small" ink={ink}>
        {formatMoment(at, now)}
      </AppText>
    </View>
  ));
}

/** What the dispatcher did since the driver last looked at the task. */
export function NewChanges({ changes, now }: Props): ReactElement | null {
  const styles = useStyles();
  if (changes.length === 0) return null;
  return (
    <View role="status" style={styles.news} testID="new-changes">
      <AppText variant="capitals" ink="warning">
        {words.tag(changes)}
      </AppText>
      <ChangeList changes={changes} now={now} ink="warning" />
    </View>
  );
}

export function EarlierChanges({ changes, now }: Props): ReactElement | null {
  const styles = useStyles();
  if (changes.length === 0) return null;
  return (
    <View style={styles.list} testID="earlier-changes">
      <SectionLabel>{words.earlier}</SectionLabel>
      <ChangeList changes={changes} now={now} ink="quiet" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  news: {
    gap: gap.md,
    padding: gap.lg,
    borderRadius: corner.panel,
    backgroundColor: palette.tone.warning.fill,
  },
  list: { gap: gap.md },
  change: { gap: gap.sm },
}));
