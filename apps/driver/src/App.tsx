import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_600SemiBold } from "@expo-google-fonts/manrope/600SemiBold";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { NoticeToasts } from "./components/NoticeToasts";
import { StartupCheck } from "./components/StartupCheck";
import { Navigation } from "./navigation/Navigation";
import { size, themedStyles } from "./theme";
import { SecondTapBlocker } from "./ui";

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement | null {
  const styles = useStyles();
  const [hasFonts, fontError] = useFonts({ Manrope_500Medium, Manrope_600SemiBold, Manrope_700Bold });
  // Without its fonts the app still works, in the system's.
  const canDraw = hasFonts || fontError !== null;

  useEffect(() => {
    if (canDraw) SplashScreen.hide();
  }, [canDraw]);

  if (!canDraw) return null;
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="auto" />
      <View style={styles.column} role="main">
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ErrorBoundary>
              <StartupCheck>
                <SecondTapBlocker style={styles.fill}>
                  <Navigation />
                  <NoticeToasts />
                </SecondTapBlocker>
              </StartupCheck>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: palette.soft },
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: size.column,
    overflow: "hidden",
    backgroundColor: palette.page,
  },
}));
