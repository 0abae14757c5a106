import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { corner, gap, size, themedStyles, usePalette } from "../theme";
import { AppText, inkColor } from "./AppText";
import { Glyph } from "./Glyph";

const INK = { filled: "onBrand", outlined: "text", plain: "brandText" } as const;

interface Props {
  label: string;
  onPress: () => void;
  /** `filled` is for the one main action of a screen. */
  look?: keyof typeof INK;
  /** 48 high in place of 60, for a button inside a panel or beside text. */
  compact?: boolean;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function PillButton(props: Props): ReactElement {
  const { label, onPress, look = "filled", compact, icon, busy, disabled, testID } = props;
  const styles = useStyles();
  const palette = usePalette();
  const ink = disabled ? "quiet" : INK[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [
        styles.pill,
        compact && styles.compact,
        styles[look],
        pressed && (look === "filled" ? styles.filledPressed : styles.pressed),
        disabled && styles.disabled,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={inkColor(palette, ink)} />}
      {!busy && icon && <Glyph icon={icon} ink={ink} scale={compact ? "smallIcon" : "icon"} />}
      <AppText variant={compact ? "label" : "heading"} ink={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: size.mainButton,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: gap.sm,
    paddingHorizontal: gap.xl,
    paddingVertical: gap.sm,
    borderRadius: corner.pill,
  },
  compact: { minHeight: size.target, paddingHorizontal: gap.lg },
  filled: { backgroundColor: palette.brand },
  outlined: { borderWidth: size.outline, borderColor: palette.text },
  plain: {},
  filledPressed: { backgroundColor: palette.brandPressed },
  pressed: { backgroundColor: palette.softPressed },
  disabled: { backgroundColor: palette.soft, borderColor: palette.line },
  label: { flexShrink: 1 },
}));
