import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { corner, size, themedStyles } from "../theme";
import { Glyph } from "./Glyph";

interface Props {
  icon: LucideIcon;
  /** What a screen reader says in place of the icon. */
  label: string;
  onPress: () => void;
  look?: "soft" | "brand" | "plain";
  disabled?: boolean;
  testID?: string;
}

export function RoundButton({ icon, label, onPress, look = "soft", disabled, testID }: Props): ReactElement {
  const styles = useStyles();
  const branded = look === "brand" && !disabled;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [
        styles.circle,
        look === "plain" && styles.plain,
        branded && styles.brand,
        pressed && (branded ? styles.brandPressed : styles.pressed),
      ]}
    >
      <Glyph icon={icon} ink={branded ? "onBrand" : disabled ? "quiet" : "text"} />
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  circle: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: palette.bubble,
  },
  plain: { backgroundColor: "transparent" },
  pressed: { backgroundColor: palette.softPressed },
  brand: { backgroundColor: palette.brand },
  brandPressed: { backgroundColor: palette.brandPressed },
}));
