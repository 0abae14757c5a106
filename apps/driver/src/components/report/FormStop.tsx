import { type Stop, formatDistance, isFreshFix, metresAwayFrom, text } from "@haulpost/core";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { gap } from "../../theme";
import { AppText, Glyph, useNow } from "../../ui";
import { useDriver } from "../../use-client";

interface Props {
  stop: Stop;
  /** False for a report made earlier, when it does not matter where the phone is now. */
  isNow: boolean;
}

/** The whole address that a report will be filed at, with a warning when the phone is far from it. */
export function FormStop({ stop, isNow }: Props): ReactElement {
  const fix = useStore(useDriver().tracker.store, (state) => state.lastFix);
  const now = useNow();
  const metres = isNow && fix && isFreshFix(fix, now) ? metresAwayFrom(stop, fix) : null;
  return (
    <View style={styles.stop} testID="form-stop">
      <Glyph icon={MapPin} ink="brandText" />
      <View style={styles.words}>
        <AppText>{stop.address}</AppText>
        {metres !== null && (
          <AppText role="status" variant="label" ink="warning">
            {text.report.farFromStop(formatDistance(metres))}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ stop: { flexDirection: "row", gap: gap.sm }, words: { flex: 1 } });
