import { text } from "@haulpost/core";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { themedStyles } from "../theme";
import { EmptyHint } from "../ui";
import { startObstacle } from "./start-obstacle";

/** Shows its children only where the app can run, and otherwise says why it cannot. */
export function StartGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const obstacle = useStore(startObstacle);
  if (obstacle === null) return <>{children}</>;
  return (
    <View style={styles.page} role="main">
      <EmptyHint icon={TriangleAlert} {...text.device.obstacles[obstacle]} testID="start-obstacle" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({ page: { flex: 1, backgroundColor: palette.page } }));
