import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { gap, usePalette } from "../theme";
import { AppText } from "./AppText";

export function Loading({ label = text.common.loading }: { label?: string }): ReactElement {
  return (
    <View role="status" style={styles.loading} testID="loading">
      <ActivityIndicator aria-hidden size="large" color={usePalette().brand} />
      <AppText ink="quiet" centered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: gap.md, padding: gap.xl },
});
