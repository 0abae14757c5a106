import type { ReactElement, ReactNode } from "react";
import { Pressable, View, type StyleProp, type ViewStyle } from "react-native";
import { corner, elevation, gap, size, themedStyles } from "../theme";

interface Props {
  children: ReactNode;
  /** Makes the whole panel one button, so it must then hold no other control. */
  onPress?: () => void;
  /** No padding and larger corners, for a map or picture that runs to the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A card with a thin line and a faint shadow. */
export function Panel({ children, onPress, flush, style, testID }: Props): ReactElement {
  const styles = useStyles();
  const look = [styles.panel, flush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [look, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  ) : (
    <View style={look} testID={testID}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    borderWidth: size.line,
    borderColor: palette.line,
    backgroundColor: palette.page,
    boxShadow: elevation.faint,
  },
  padded: { gap: gap.md, padding: gap.lg, borderRadius: corner.panel },
  flush: { overflow: "hidden", borderRadius: corner.large },
  pressed: { backgroundColor: palette.soft },
}));
