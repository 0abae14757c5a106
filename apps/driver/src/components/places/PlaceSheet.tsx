import { type NearbyPlace, directionsLink, formatDistance, text } from "@haulpost/core";
import Navigation from "lucide-react-native/icons/navigation";
import { type ReactElement, useState } from "react";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { gap } from "../../theme";
import { AppText, ErrorNote, PillButton, Sheet, StateTag } from "../../ui";

const words = text.places;

/** One place's details, and the hand-off to the phone's map app. */
export function PlaceSheet({ place, onClose }: { place: NearbyPlace; onClose: () => void }): ReactElement {
  const [hasNoMapApp, setHasNoMapApp] = useState(false);
  const navigate = (): void =>
    void Linking.openURL(directionsLink(place, Platform.OS)).catch(() => setHasNoMapApp(true));

  return (
    <Sheet visible title={place.name} onClose={onClose} testID="place-details">
      <View style={styles.tags}>
        <StateTag tone="info" label={words.kinds[place.category]} />
        {place.openNow === undefined ? (
          <StateTag tone="neutral" label={words.hoursUnknown} />
        ) : (
          <StateTag
            tone={place.openNow ? "success" : "danger"}
            label={place.openNow ? words.open : words.closed}
          />
        )}
      </View>
      <View>
        <AppText variant="strong">{words.away(formatDistance(place.distanceM))}</AppText>
        <AppText ink="quiet" selectable>
          {text.queue.madeAt(place)}
        </AppText>
      </View>
      {place.source === "sample" && <AppText ink="warning">{words.sampleHint}</AppText>}
      {hasNoMapApp && <ErrorNote message={words.noMapApp} />}
      <PillButton icon={Navigation} label={words.navigate} onPress={navigate} testID="navigate-to-place" />
    </Sheet>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: "row", flexWrap: "wrap", gap: gap.sm } });
