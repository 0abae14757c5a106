import { type Fix, type NearbyPlace, formatDistance, formatMoment, text } from "@haulpost/core";
import { type ReactElement, useState } from "react";
import { View, useWindowDimensions } from "react-native";
import { MapCanvas } from "../../platform/MapCanvas";
import { usePalette } from "../../theme";
import { AppText, ListRow, Panel, useNow } from "../../ui";
import { PinDisc } from "../PinDisc";
import { PlaceSheet } from "./PlaceSheet";

const words = text.places;
const MAP_SHARE_OF_HEIGHT = 0.28;

const MOST_PINS = 10;
const MAP_REACH_M = 100_000;
/** How many times as far as the third nearest place a pin may be. */
const REACH_PAST_THIRD = 3;

/** The map frames all of its pins, so many or far ones would heap up the near ones that matter. */
function nearestOf<Place extends NearbyPlace>(places: readonly Place[]): Place[] {
  const [first, , third] = places;
  const reachM = Math.min(
    (first?.distanceM ?? 0) + MAP_REACH_M,
    (third?.distanceM ?? Infinity) * REACH_PAST_THIRD,
  );
  return places.slice(0, MOST_PINS).filter(({ distanceM }) => distanceM <= reachM);
}

function summaryOf({ name, category, openNow, source }: NearbyPlace): string {
  const hours = openNow !== undefined && (openNow ? words.open : words.closed);
  const kind = words.kinds[category];
  return [kind !== name && kind, hours, source === "sample" && words.sample].filter(Boolean).join(" · ");
}

/** The map and the list, which share their numbers. A tap on either opens the place's details. */
export function NearbyPlaces({ places, from }: { places: readonly NearbyPlace[]; from: Fix }): ReactElement {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const now = useNow();
  const [chosen, setChosen] = useState<NearbyPlace | null>(null);
  const pins = places.map((place, index) => ({
    ...place,
    id: place.placeId,
    title: place.name,
    fill: palette.brand,
    mark: String(index + 1),
  }));

  return (
    <>
      <Panel flush style={{ height: height * MAP_SHARE_OF_HEIGHT }}>
        <MapCanvas
          label={words.map}
          pins={nearestOf(pins)}
          ownPosition={from}
          selectedPinId={chosen?.placeId}
          onPinPress={(pinId) => setChosen(pins.find(({ id }) => id === pinId) ?? null)}
        />
      </Panel>
      <AppText variant="small" ink="quiet">
        {words.measuredFrom(formatMoment(from.at, now))}
        {places.some(({ source }) => source === "openstreetmap") && `\n${words.credit}`}
      </AppText>
      <View>
        {pins.map((pin) => (
          <ListRow
            key={pin.id}
            title={pin.name}
            subtitle={summaryOf(pin)}
            lines={2}
            leading={<PinDisc fill={pin.fill} mark={pin.mark} />}
            trailing={<AppText variant="label">{formatDistance(pin.distanceM)}</AppText>}
            onPress={() => setChosen(pin)}
            testID="place-row"
          />
        ))}
      </View>
      {chosen && <PlaceSheet place={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
