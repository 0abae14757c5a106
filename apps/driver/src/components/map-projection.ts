// Fits places into a rectangle, to one scale in both directions.
import { type Coordinates, EARTH_RADIUS_M } from "@haulpost/core";

export interface Spot {
  x: number;
  y: number;
}

export interface Projection {
  spotOf(place: Coordinates): Spot;
  metresPerPoint: number;
}

const RADIANS = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;
// A lone pin has no extent to fit.
const CLOSEST_METRES_PER_POINT = 4;

function rangeOf(values: readonly number[]): { middle: number; span: number } {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  return { middle: (low + high) / 2, span: high - low };
}

export function fitPlaces(
  places: readonly [Coordinates, ...Coordinates[]],
  frame: { width: number; height: number; margin: number },
): Projection {
  const shrinkAtLatitude = Math.cos(rangeOf(places.map(({ lat }) => lat)).middle * RADIANS);
  const metresNorth = ({ lat }: Coordinates): number => lat * METRES_PER_DEGREE;
  // Measured from the first place the short way round, so that a route may cross the date line.
  const metresEast = ({ lng }: Coordinates): number =>
    (((lng - places[0].lng + 540) % 360) - 180) * METRES_PER_DEGREE * shrinkAtLatitude;

  const east = rangeOf(places.map(metresEast));
  const north = rangeOf(places.map(metresNorth));
  const room = (side: number): number => Math.max(1, side - 2 * frame.margin);
  const metresPerPoint = Math.max(
    east.span / room(frame.width),
    north.span / room(frame.height),
    CLOSEST_METRES_PER_POINT,
  );
  return {
    metresPerPoint,
    spotOf: (place) => ({
      x: frame.width / 2 + (metresEast(place) - east.middle) / metresPerPoint,
      y: frame.height / 2 - (metresNorth(place) - north.middle) / metresPerPoint,
    }),
  };
}

/** The largest of 1, 2 or 5 times a power of ten that is at most `metres`. */
export function roundDistance(metres: number): number {
  const power = 10 ** Math.floor(Math.log10(metres));
  return power * ([5, 2].find((factor) => factor * power <= metres) ?? 1);
}
