// Every colour, size and type style of the app. Screens take them from here and hold none of their own.
import {
  Appearance,
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useWindowDimensions,
  type ViewStyle,
} from "react-native";
import { createStore, useStore } from "zustand";

/** The meaning of a tag or banner. `neutral` is grey, and the rest are blue, amber, red and green. */
export type Tone = "neutral" | "info" | "warning" | "danger" | "success";

const light = {
  page: "#FFFFFF",
  /** Sheets and dialogs, which must stand off a dimmed page. */
  raised: "#FFFFFF",
  soft: "#F4F4F4",
  softPressed: "#E5E7EB",
  /** Bubbles and discs, which at night are lighter than `soft` so that they show on a sheet too. */
  bubble: "#F4F4F4",
  line: "#E5E7EB",
  fieldLine: "#8D94A0",
  text: "#111111",
  quiet: "#626976",
  brand: "#D62828",
  brandPressed: "#B01F1F",
  brandText: "#C62222",
  /** Text and icons on a brand fill, a map pin or a photo. */
  onBrand: "#FFFFFF",
  scrim: "rgba(0, 0, 0, 0.6)",
  photoBackdrop: "#000000",
  pin: { load: "#15803D", unload: "#D62828", return: "#111111", own: "#2563EB" },
  tone: {
    neutral: { fill: "#F4F4F4", text: "#4B5563" },
    info: { fill: "#DBEAFE", text: "#1E40AF" },
    warning: { fill: "#FEF3C7", text: "#92400E" },
    danger: { fill: "#FEE2E2", text: "#991B1B" },
    success: { fill: "#DCFCE7", text: "#166534" },
  } satisfies Record<Tone, { fill: string; text: string }>,
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: "#111111",
  raised: "#1C1C1E",
  soft: "#1C1C1E",
  softPressed: "#3A3A3C",
  bubble: "#2C2C2E",
  line: "#2C2C2E",
  fieldLine: "#66666D",
  text: "#FFFFFF",
  quiet: "#A1A1AA",
  brandText: "#FCA5A5",
  pin: { ...light.pin, return: "#52525B" },
  tone: {
    neutral: { fill: "#2C2C2E", text: "#D4D4D8" },
    info: { fill: "#172554", text: "#BFDBFE" },
    warning: { fill: "#422006", text: "#FDE68A" },
    danger: { fill: "#450A0A", text: "#FECACA" },
    success: { fill: "#052E16", text: "#BBF7D0" },
  },
};

export const gap = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const corner = { panel: 12, bubble: 16, large: 20, pill: 999 } as const;

export const size = {
  line: 1,
  outline: 2,
  target: 48,
  field: 56,
  mainButton: 60,
  icon: 22,
  smallIcon: 16,
  largeIcon: 32,
  ring: 80,
  floatingButton: 52,
  /** The app is one column, no wider than this on a tablet or in a desktop browser. */
  column: 480,
} as const;

export const elevation = {
  faint: "0 1px 3px rgba(0, 0, 0, 0.06)",
  floating: "0 4px 14px rgba(0, 0, 0, 0.28)",
} as const;

/** Each weight is a family of its own, because Android cannot pick a weight within a bundled font. */
export const font = {
  regular: "Manrope_500Medium",
  strong: "Manrope_600SemiBold",
  bold: "Manrope_700Bold",
} as const;

export const textStyles = {
  pageTitle: { fontFamily: font.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: font.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: font.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: font.bold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: font.strong, fontSize: 13, lineHeight: 18 },
  capitals: {
    fontFamily: font.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

// One listener for the whole app, in place of `useColorScheme`. That hook asks the browser at every render,
// and Chromium drops its change event when it is asked between the change and the event.
const isNight = createStore(() => Appearance.getColorScheme() === "dark");
Appearance.addChangeListener(({ colorScheme }) => isNight.setState(colorScheme === "dark"));

/** The colours of the system's current theme. */
export const usePalette = (): Palette => (useStore(isNight) ? dark : light);

/**
 * Declares styles once for both themes, and gives the hook that picks the current ones:
 * `const useStyles = themedStyles((palette) => ({ box: { backgroundColor: palette.soft } }))`.
 */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  declare: (palette: Palette) => Styles,
): () => Styles {
  const byDay = StyleSheet.create(declare(light)) as Styles;
  const byNight = StyleSheet.create(declare(dark)) as Styles;
  return function useStyles() {
    return usePalette() === dark ? byNight : byDay;
  };
}

/** How wide the app is drawn. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, size.column);
}
