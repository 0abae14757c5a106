import type { Fix } from "@haulpost/core";
import type { LocationObject } from "expo-location";

const KMH_PER_METRE_PER_SECOND = 3.6;
const UNKNOWN_ACCURACY = -1;

/** Values pass through as the OS gave them. Core decides which fixes are usable. */
export const toFix = ({ coords, timestamp }: LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY,
  speedKmh: coords.speed === null ? null : coords.speed * KMH_PER_METRE_PER_SECOND,
  at: Math.round(timestamp),
});
