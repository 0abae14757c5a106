import { type ReactElement, memo } from "react";
import { Text, type TextProps } from "react-native";
import { textStyles, usePalette, type Palette, type Tone } from "../theme";

/** The colour of text or of an icon. */
export type Ink = "text" | "quiet" | "brandText" | "onBrand" | Tone;

export function inkColor(palette: Palette, ink: Ink): string {
  return ink === "text" || ink === "quiet" || ink === "brandText" || ink === "onBrand"
    ? palette[ink]
    : palette.tone[ink].text;
}

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  ink?: Ink;
  centered?: boolean;
}

/** All text in the app. It follows the system's text size up to double, past which no layout holds. */
export const AppText = memo(function AppText(props: Props): ReactElement {
  const { variant = "body", ink = "text", centered, style, ...rest } = props;
  const color = inkColor(usePalette(), ink);
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[textStyles[variant], { color }, centered && { textAlign: "center" }, style]}
      {...rest}
    />
  );
});
