import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { gap } from "../theme";
import { AppText } from "./AppText";

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="capitals" ink="quiet" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: gap.sm } });
