import type { TaskView } from "@haulpost/client";
import { directionsLink, text } from "@haulpost/core";
import { useIsFocused } from "@react-navigation/native";
import Navigation from "lucide-react-native/icons/navigation";
import { type ReactElement, useState } from "react";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useDriver } from "../../use-client";
import { MapCanvas } from "../../platform/MapCanvas";
import { useOwnPosition } from "../use-own-position";
import { gap, usePalette } from "../../theme";
import { AppText, ErrorNote, Panel, PillButton } from "../../ui";
import { SplitLine } from "../SplitLine";
import { type Stop, currentStops, pinLookOf, stopsOf } from "./stops";
import { TaskTag } from "./TaskTag";

const MAP_HEIGHT = 176;
const NARROWEST_ADDRESS = 160;

function headingOf(stop: Stop, current: readonly Stop[]): string {
  if (!current.some(({ id }) => id === stop.id)) return text.tasks.map.stop(stop.number);
  if (current.length > 1) return text.tasks.map.returnStop(stop.number);
  return stop.progress === "arrived" ? text.tasks.map.currentStop : text.tasks.map.nextStop;
}

/** The map, over the stop to drive to. A tap on another pin offers that stop instead. */
export function RouteCard({ task }: { task: TaskView }): ReactElement {
  const driver = useDriver();
  const palette = usePalette();
  const mayLocate = useStore(
    driver.tracker.store,
    ({ access }) => access === "always" || access === "approximate" || access === "foreground",
  );
  const showsPosition = mayLocate && task.stage !== "ended";
  const ownPosition = useOwnPosition(useIsFocused() && showsPosition);
  // A choice lasts until the next report, so that Navigate never lags behind the task.
  const [choice, setChoice] = useState<{ stopId: string; atReport: number } | null>(null);
  const chosenId = choice?.atReport === task.reported.length ? choice.stopId : null;
  const [hasNoMapApp, setHasNoMapApp] = useState(false);
  const words = text.tasks.map;

  const stops = stopsOf(task);
  const current = currentStops(task);
  const chosen = stops.find(({ id }) => id === chosenId && !current.some((stop) => stop.id === id));
  // A depot is often both the first and the last stop, and then the one still ahead must lie on top.
  const pins = [...stops]
    .sort((a, b) => Number(a.progress === "done") - Number(b.progress === "done"))
    .map((stop) => ({
      ...stop,
      ...pinLookOf(stop, palette),
      title: `${words.stop(stop.number)}, ${stop.address}`,
    }));

  function navigateTo(stop: Stop): void {
    Linking.openURL(directionsLink(stop, Platform.OS)).catch(() => setHasNoMapApp(true));
  }

  return (
    <Panel flush testID="route-card">
      <SplitLine style={styles.caption}>
        <TaskTag task={task} />
        <AppText variant="small" ink="quiet">
          {task.routeKey || task.route ? words.route(task.distanceKm) : words.straightLines(task.distanceKm)}
        </AppText>
      </SplitLine>
      <View style={styles.map}>
        <MapCanvas
          label={words.label(task.number)}
          pins={pins}
          line={task.route ?? stops}
          ownPosition={showsPosition ? ownPosition : null}
          selectedPinId={chosenId}
          onPinPress={(stopId) => setChoice({ stopId, atReport: task.reported.length })}
        />
      </View>
      {(chosen ? [chosen] : current).map((shown) => (
        <View key={shown.id} style={styles.stop}>
          <View style={styles.address}>
            <AppText variant="capitals" ink="quiet">
              {headingOf(shown, current)}
            </AppText>
            <AppText variant="strong" numberOfLines={3}>
              {shown.address}
            </AppText>
            {hasNoMapApp && <ErrorNote message={words.noMapApp} />}
          </View>
          <View style={styles.navigate}>
            <PillButton
              look="outlined"
              compact
              icon={Navigation}
              label={words.navigate}
              onPress={() => navigateTo(shown)}
              testID="navigate"
            />
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  caption: { paddingHorizontal: gap.md, paddingVertical: gap.sm },
  stop: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: gap.sm,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.md,
  },
  // The address takes the spare room, until a narrow phone wraps the button onto a full line of its own.
  address: { flexGrow: 100, flexShrink: 1, flexBasis: NARROWEST_ADDRESS },
  navigate: { flexGrow: 1 },
});
