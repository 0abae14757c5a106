// The Road services tab: the nearest fuel, repair, tyres and parking, on a map and in a list.
import { text } from "@haulpost/core";
import { useFocusEffect } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { type ReactElement, useCallback } from "react";
import { useStore } from "zustand";
import { client } from "../client";
import { useDriver } from "../use-client";
import { NearbyPlaces } from "../components/places/NearbyPlaces";
import { PlaceFilter } from "../components/places/PlaceFilter";
import { PlacesHint } from "../components/places/PlacesHint";
import { Banner, Loading, PageFrame, RoundButton, useHasLasted } from "../ui";

const words = text.places;
const USUAL_FIX_MS = 10_000;

export function RoadServices(): ReactElement {
  const driver = useDriver();
  const { category, outcome, isSearching } = useStore(driver.places.store);
  const { isOnline, isForeground } = useStore(client.connection.store);
  useFocusEffect(
    useCallback(() => (isForeground ? driver.places.follow() : undefined), [driver, isForeground]),
  );
  const lacksPosition = outcome?.kind === "no_position";
  const isAwaitingFix = !useHasLasted(lacksPosition, USUAL_FIX_MS) && lacksPosition;

  const found = outcome?.kind === "found" && outcome.places.length > 0 ? outcome : null;
  const offlineNote = (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={`${text.common.offline}.`}
      message={words.staleList}
      testID="places-offline"
    />
  );

  return (
    <PageFrame
      title={words.title}
      banner={found && !isOnline && offlineNote}
      testID="road-services-screen"
      actions={
        <RoundButton
          icon={RefreshCw}
          label={words.refresh}
          disabled={isSearching}
          onPress={driver.places.search}
          testID="search-again"
        />
      }
    >
      <PlaceFilter category={category} onChange={driver.places.filterBy} />
      {found && <NearbyPlaces places={found.places} from={found.from} />}
      {!found &&
        (outcome === null || isAwaitingFix || isSearching ? (
          <Loading label={words.searching} />
        ) : (
          <PlacesHint outcome={outcome} />
        ))}
    </PageFrame>
  );
}
