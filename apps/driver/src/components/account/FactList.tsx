import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { gap } from "../../theme";
import { AppText, Panel } from "../../ui";

/** Labelled values. A long one drops under its label, and a missing one is left out. */
export function FactList({ facts }: { facts: Record<string, string | null> }): ReactElement {
  return (
    <Panel>
      {Object.entries(facts)
        .filter(([, value]) => value !== null)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <AppText ink="quiet">{label}</AppText>
            <AppText variant="strong" selectable style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: gap.lg },
  value: { maxWidth: "100%" },
});
