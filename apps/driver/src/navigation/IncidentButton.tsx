import { text } from "@haulpost/core";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { corner, elevation, gap, size, themedStyles, usePalette } from "../theme";
import { useIsApproved } from "../use-client";
import type { StackNavigation } from "./routes";

const ICON = 26;

/** Floats over each tab. A tab ends with `size.floatingClearance`, so that nothing stays under it. */
export function IncidentButton(): ReactElement | null {
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation<StackNavigation>();
  const isFocused = useIsFocused();
  if (!useIsApproved() || !isFocused) return null;
  return (
    <Pressable
      role="button"
      aria-label={text.common.reportIncident}
      onPress={() => navigation.navigate("IncidentReport")}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      testID="report-incident"
    >
      <TriangleAlert color={palette.page} size={ICON} />
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    position: "absolute",
    right: gap.gutter,
    bottom: gap.lg,
    width: size.floatingButton,
    height: size.floatingButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: palette.text,
    boxShadow: elevation.floating,
  },
  pressed: { backgroundColor: palette.quiet },
}));
