import { text } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { corner, elevation, gap, size, themedStyles, usePalette } from "../theme";
import { useIsApproved } from "../use-client";
import type { StackNavigation } from "./routes";

const ICON = 26;

/** Floats over the end of the tab bar, where it covers none of the page. */
export function IncidentButton(): ReactElement | null {
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation<StackNavigation>();
  if (!useIsApproved()) return null;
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
    marginHorizontal: gap.xs,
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
