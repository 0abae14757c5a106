import type { ComponentRef, ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { font, textStyles, themedStyles, usePalette } from "../theme";

export type InputHandle = ComponentRef<typeof TextInput>;

export interface BareInputProps extends TextInputProps {
  ref?: Ref<InputHandle>;
}

/** A text input in the app's type and colours. Its box, and the sign of focus, are the caller's to draw. */
export function BareInput({ style, ...rest }: BareInputProps): ReactElement {
  const styles = useStyles();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={usePalette().quiet}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: font.regular,
    fontSize: textStyles.strong.fontSize,
    color: palette.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
