// A gloved finger often taps twice. When the first tap changes what is on screen, an invisible cover lies
// for a moment where it fell. The rest of the screen answers at once.
import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { type GestureResponderEvent, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { createStore, useStore } from "zustand";
import { size } from "../theme";

const COVERED_MS = 800;
// Two taps anywhere on one main button are within this of each other.
const REACH = size.mainButton;

const coveredY = createStore<number | null>(() => null);
let lastTapY: number | null = null;
let uncovering: ReturnType<typeof setTimeout> | undefined;

function noteTap({ nativeEvent }: GestureResponderEvent): false {
  lastTapY = nativeEvent.pageY;
  return false;
}

/** For a tap that puts another control under the finger. Screens and sheets do this by themselves. */
export function blockSecondTap(): void {
  if (lastTapY === null) return;
  coveredY.setState(lastTapY);
  clearTimeout(uncovering);
  uncovering = setTimeout(() => coveredY.setState(null), COVERED_MS);
}

/** Blocks a second tap when the component appears, when `shown` changes, and when it goes. */
export function useSecondTapBlock(shown?: unknown): void {
  useLayoutEffect(() => {
    blockSecondTap();
    return blockSecondTap;
  }, [shown]);
}

/** Goes around each window: the app, and a modal. It must start at the window's top. */
export function SecondTapBlocker(props: { style: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const y = useStore(coveredY);
  return (
    <View style={props.style} onStartShouldSetResponderCapture={noteTap}>
      {props.children}
      {y !== null && (
        <View collapsable={false} style={[styles.cover, { top: y - REACH }]} testID="tap-cover" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { position: "absolute", left: 0, right: 0, height: 2 * REACH } });
