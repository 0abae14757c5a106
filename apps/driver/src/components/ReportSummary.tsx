import type { SyncState } from "@haulpost/core";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { gap } from "../theme";
import { AppText } from "../ui";
import { PhotoStrip } from "./PhotoStrip";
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
        <View style={styles.top}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          <SyncMark state={syncState} />
        </View>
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
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: gap.sm,
  },
  title: { flexShrink: 1 },
});
