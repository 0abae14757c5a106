import type { SyncState } from "@haulpost/core";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { gap } from "../theme";
import { AppText } from "../ui";
import { PhotoStrip } from "./PhotoStrip";
import { SplitLine } from "./SplitLine";
import { SyncMark } from "./SyncMark";

interface Props {
  title: string;
  syncState: SyncState;
  /** One line each. Empty ones are left out. */
  details: readonly string[];
  photoIds?: readonly string[];
  children?: ReactNode;
  testID?: string;
}

/** A report that has been made: what it says, its photos, and whether the dispatcher has it. */
export function ReportSummary({
  title,
  syncState,
  details,
  photoIds = [],
  children,
  testID,
}: Props): ReactElement {
  return (
    <View style={styles.report} testID={testID}>
      <View>
        <SplitLine>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          <SyncMark state={syncState} />
        </SplitLine>
        <AppText variant="detail" ink="quiet">
          {details.filter(Boolean).join("\n")}
        </AppText>
      </View>
      <PhotoStrip photoIds={photoIds} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  report: { gap: gap.sm },
  title: { flexShrink: 1 },
});
