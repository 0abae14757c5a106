import {
  type Fix,
  type NearbyPlace,
  type PlaceCategory,
  isPossibleFix,
  nearbyPlaceSchema,
} from "@haulpost/core";
import { z } from "zod";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "./context";
import { Unreachable, describeError } from "./errors";

/** How a search ended. The location kinds are `LocationAccess` values that allow no position. */
export type PlacesOutcome =
  | { kind: "found"; places: NearbyPlace[]; from: Fix }
  | { kind: "unasked" | "denied" | "switched_off" | "no_position" | "offline" }
  | { kind: "failed"; problem: string };

export interface PlacesState {
  /** Null for all. */
  category: PlaceCategory | null;
  /** Null until the first search of this category has ended. */
  outcome: PlacesOutcome | null;
  isSearching: boolean;
}

/** Neither action rejects. */
export interface Places {
  store: StoreApi<PlacesState>;
  /** Looks around the phone's position. Going offline keeps the places already found. */
  search(): Promise<void>;
  filterBy(category: PlaceCategory | null): Promise<void>;
}

/** A position this new is used again, so that changing the filter does not wait for the receiver. */
const REUSE_FIX_MS = 30_000;

export function createPlaces({ device: { locator, clock }, http }: DriverContext): Places {
  const store = createStore<PlacesState>(() => ({ category: null, outcome: null, isSearching: false }));
  let latestSearch = 0;

  async function find(knownFix: Fix | null): Promise<PlacesOutcome> {
    const { category } = store.getState();
    const access = await locator.access();
    if (access === "unasked" || access === "denied" || access === "switched_off") return { kind: access };
    const from = knownFix ?? (await locator.locate());
    if (from === null || !isPossibleFix(from)) return { kind: "no_position" };
    const query = { lat: from.lat, lng: from.lng, category };
    return { kind: "found", from, places: await http.get("/places", z.array(nearbyPlaceSchema), query) };
  }

  async function search(knownFix: Fix | null): Promise<void> {
    const thisSearch = ++latestSearch;
    store.setState({ isSearching: true });
    const outcome = await find(knownFix).catch((error: unknown): PlacesOutcome => {
      if (!(error instanceof Unreachable)) return { kind: "failed", problem: describeError(error) };
      const shown = store.getState().outcome;
      return shown?.kind === "found" ? shown : { kind: "offline" };
    });
    if (thisSearch === latestSearch) store.setState({ outcome, isSearching: false });
  }

  return {
    store,
    search: () => search(null),
    filterBy(category) {
      const { outcome } = store.getState();
      const isNew = outcome?.kind === "found" && Math.abs(clock.now() - outcome.from.at) <= REUSE_FIX_MS;
      store.setState({ category, outcome: null });
      return search(isNew ? outcome.from : null);
    },
  };
}
