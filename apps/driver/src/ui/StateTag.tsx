import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { corner, gap, usePalette, type Tone } from "../theme";
import { AppText } from "./AppText";

interface Props {
  label: string;
  tone: Tone;
  testID?: string;
}

const DOT = 6;

/** A state as a pill with a dot. In a column it stretches, so put it in a row. */
export function StateTag({ label, tone, testID }: Props): ReactElement {
  const { fill, text } = usePalette().tone[tone];
  return (
    <View style={[styles.tag, { backgroundColor: fill }]} testID={testID}>
      <View style={[styles.dot, { backgroundColor: text }]} />
      <AppText variant="small" ink={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: DOT,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    borderRadius: corner.pill,
  },
  dot: { width: DOT, height: DOT, borderRadius: corner.pill },
  label: { flexShrink: 1 },
});
