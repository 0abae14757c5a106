import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { IsScreenArriving, useSecondTapBlock } from "../ui";
import type { StackNavigation } from "./routes";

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

/** A screen of the stack, which takes the place of what the driver tapped. Tabs leave their bar where it was. */
export function StackScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const isPushed = navigation.canGoBack();
  const [isArriving, setArriving] = useState(Platform.OS === "ios" && isPushed);
  useLayoutEffect(() => navigation.addListener("transitionEnd", () => setArriving(false)), [navigation]);
  useSecondTapBlock();
  return (
    <IsScreenArriving value={isArriving}>
      <ScreenLayout onBack={isPushed ? navigation.goBack : undefined}>{children}</ScreenLayout>
    </IsScreenArriving>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
