import {
  type Fix,
  type NearbyPlace,
  type PlaceCategory,
  metresBetween,
  nearbyPlaceSchema,
} from "@haulpost/core";
import { z } from "zod";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "./context";
import { Unreachable, describeError } from "./errors";
import type { Tracker } from "./tracker/tracker";

/** How a search ended. The location kinds are `LocationAccess` values that allow no position. */
export type PlacesOutcome =
  | { kind: "found"; places: NearbyPlace[]; from: Fix }
  | { kind: "unasked" | "denied" | "switched_off" | "no_position" | "offline" }
  | { kind: "failed"; problem: string };

export interface PlacesState {
  /** Null for all. */
  category: PlaceCategory | null;
  /** Null before the first search. During a search, what it would end in without a connection. */
  outcome: PlacesOutcome | null;
  isSearching: boolean;
}

/** None of these rejects. */
export interface Places {
  store: StoreApi<PlacesState>;
  /** For as long as the screen is in view: searches, and again once the present position or a connection comes. */
  follow(): () => void;
  /** Looks around the phone's position. Offline, it looks among the places already found. */
  search(): Promise<void>;
  filterBy(category: PlaceCategory | null): Promise<void>;
}

const MOVED_M = 200;

export function createPlaces({ device, connection, http }: DriverContext, tracker: Tracker): Places {
  const store = createStore<PlacesState>(() => ({ category: null, outcome: null, isSearching: false }));
  const lastAnswers = new Map<PlaceCategory | null, NearbyPlace[]>();
  let latestSearch: { from: Fix | null } = { from: null };

  function findOffline(from: Fix, category: PlaceCategory | null): PlacesOutcome {
    const known = new Map([...lastAnswers.values()].flat().map((place) => [place.placeId, place]));
    const places = [...known.values()]
      .filter((place) => category === null || place.category === category)
      .map((place) => ({ ...place, distanceM: Math.round(metresBetween(from, place)) }))
      .sort((a, b) => a.distanceM - b.distanceM);
    return places.length > 0 ? { kind: "found", from, places } : { kind: "offline" };
  }

  async function find(from: Fix | null): Promise<PlacesOutcome> {
    const { category } = store.getState();
    const { access } = tracker.store.getState();
    if (access === "unasked" || access === "denied" || access === "switched_off") return { kind: access };
    if (from === null) return { kind: "no_position" };
    // In a dead spot the request can take its whole timeout to fail.
    store.setState({ outcome: findOffline(from, category) });
    try {
      const query = { lat: from.lat, lng: from.lng, category };
      const places = await http.get("/places", z.array(nearbyPlaceSchema), query);
      lastAnswers.set(category, places);
      return { kind: "found", from, places };
    } catch (error) {
      if (error instanceof Unreachable) return findOffline(from, category);
      return { kind: "failed", problem: describeError(error) };
    }
  }

  async function search(): Promise<void> {
    const thisSearch = (latestSearch = { from: tracker.store.getState().lastFix });
    store.setState({ isSearching: true });
    const outcome = await find(thisSearch.from);
    if (thisSearch === latestSearch) store.setState({ outcome, isSearching: false });
  }

  return {
    store,
    search: () => tracker.recheck().then(search),

    filterBy(category) {
      store.setState({ category });
      return search();
    },

    follow() {
      const openedAt = device.clock.now();
      // Once measured from a position of this visit, the list holds still under the driver's finger.
      function isBetter(fix: Fix): boolean {
        const { from } = latestSearch;
        return from === null || (from.at < openedAt && metresBetween(from, fix) >= MOVED_M);
      }
      const stops = [
        tracker.watch(),
        tracker.store.subscribe(({ access, lastFix }, before) => {
          if (access !== before.access || (lastFix && isBetter(lastFix))) void search();
        }),
        connection.store.subscribe(({ isOnline }, before) => isOnline && !before.isOnline && void search()),
      ];
      void search();
      return () => stops.forEach((stop) => stop());
    },
  };
}
