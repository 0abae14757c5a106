import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../ui";

/** A value under its name. */
export function Fact({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <AppText variant="detail" ink="quiet">
        {name}
      </AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexShrink: 1 } });
