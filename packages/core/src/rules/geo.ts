import type { Coordinates } from "../wire/values";

export const EARTH_RADIUS_M = 6_371_000;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance, by the haversine formula. */
export function metresBetween(a: Coordinates, b: Coordinates): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export const lineLengthM = (line: readonly Coordinates[]): number =>
  line.reduce((total, point, index) => total + metresBetween(line[index - 1] ?? point, point), 0);
