import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { ErrorBoundary } from "../components/ErrorBoundary";

// A browser keeps covered screens in the page. Hidden this way they take no focus, and their lists stay put.
const COVERED = Platform.select<object>({ web: { visibility: "hidden" } });

/** What the navigators put around each screen. */
export function ScreenLayout({
  children,
  onBack,
}: {
  children: ReactNode;
  onBack?: () => void;
}): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.fill, !isFocused && COVERED]}>
      <ErrorBoundary onBack={onBack}>{children}</ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
