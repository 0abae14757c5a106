import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { gap, size, themedStyles } from "../theme";
import { AppText } from "./AppText";
import { Glyph } from "./Glyph";

interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface Props<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Each chip gets `<testID>-<value>`. */
  testID?: string;
}

/** One choice out of a few, as pills that wrap. */
export function ChoiceChips<Value extends string>(props: Props<Value>): ReactElement {
  const { label, choices, value, onChange, testID } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group} testID={testID}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const ink = chosen ? "onBrand" : "text";
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            testID={testID && `${testID}-${choice.value.replaceAll("_", "-")}`}
            style={({ pressed }) => [styles.chip, pressed && styles.pressed, chosen && styles.chosen]}
          >
            {choice.icon && <Glyph icon={choice.icon} ink={ink} scale="smallIcon" />}
            <AppText variant="label" ink={ink} style={styles.label}>
              {choice.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: gap.sm },
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: gap.sm,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    // A full pill would cut the corners of a label that runs to several lines.
    borderRadius: size.target / 2,
    backgroundColor: palette.soft,
  },
  pressed: { backgroundColor: palette.softPressed },
  chosen: { backgroundColor: palette.brand },
  label: { flexShrink: 1 },
}));
