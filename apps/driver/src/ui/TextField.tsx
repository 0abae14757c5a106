import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { corner, font, gap, size, textStyles, themedStyles } from "../theme";
import { AppText } from "./AppText";
import { BareInput, type BareInputProps } from "./BareInput";
import { ErrorNote } from "./ErrorNote";

interface Props extends Omit<BareInputProps, "style"> {
  label: string;
  /** Shown opposite the label: the plate beside an odometer. */
  labelNote?: string | null;
  /** Shown inside the box, on the right: "kg". */
  unit?: string;
  /** A control inside the box, on the right. */
  accessory?: ReactNode;
  hint?: string | null;
  /** Takes the hint's place, and is announced. */
  error?: string | null;
}

const MULTILINE_HEIGHT = 112;

/** A labelled input. Its hint and error have the test ids `<testID>-hint` and `<testID>-error`. */
export function TextField({ label, labelNote, unit, accessory, hint, error, ...input }: Props): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const { testID } = input;
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        {!!labelNote && (
          <AppText variant="label" ink="quiet">
            {labelNote}
          </AppText>
        )}
      </View>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <BareInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint ?? undefined}
          {...input}
          style={[styles.input, input.multiline ? styles.paragraph : styles.line]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {!!unit && (
          <AppText ink="quiet" style={styles.unit}>
            {unit}
          </AppText>
        )}
        {accessory}
      </View>
      {!!error && <ErrorNote message={error} testID={testID && `${testID}-error`} />}
      {!error && !!hint && (
        <AppText variant="detail" ink="quiet" testID={testID && `${testID}-hint`}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: gap.sm },
  labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: gap.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: gap.xs,
    borderWidth: size.line,
    borderColor: palette.fieldLine,
    borderRadius: corner.panel,
  },
  // A shadow thickens the line without moving the text inside.
  focused: { borderColor: palette.text, boxShadow: `0 0 0 1px ${palette.text}` },
  invalid: { borderColor: palette.brandText, boxShadow: `0 0 0 1px ${palette.brandText}` },
  input: { paddingHorizontal: gap.lg, paddingVertical: gap.md },
  line: { minHeight: size.field, fontFamily: font.strong, fontSize: textStyles.title.fontSize },
  paragraph: { minHeight: MULTILINE_HEIGHT, textAlignVertical: "top" },
  unit: { paddingRight: gap.md },
}));
