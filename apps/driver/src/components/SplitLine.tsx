import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { gap } from "../theme";

/** A name on the left and its state on the right. With large text the state drops under the name. */
export function SplitLine({ style, children }: Pick<ViewProps, "style" | "children">): ReactElement {
  return <View style={[styles.line, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: gap.sm,
    rowGap: gap.xs,
  },
});
