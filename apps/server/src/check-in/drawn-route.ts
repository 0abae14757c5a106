// A task's route as a phone draws it: a few kilobytes, however many points the dispatcher gave.
import { hash } from "node:crypto";
import { type Coordinates, type Task, type TaskRoute, packLine } from "@haulpost/core";
import simplify from "simplify-js";

const MAX_POINTS = 1000;
/** About 10 m. */
const FINEST_TOLERANCE_DEGREES = 0.0001;
/** Simplifying can take the square of a line's length, so a long one is taken a stretch at a time. */
const STRETCH_POINTS = 500;

function simplified(route: readonly Coordinates[]): Coordinates[] {
  let line = route.map(({ lat, lng }) => ({ x: lng, y: lat }));
  let tolerance = FINEST_TOLERANCE_DEGREES;
  do {
    const kept = line.slice(0, 1);
    for (let start = 0; start < line.length - 1; start += STRETCH_POINTS)
      kept.push(...simplify(line.slice(start, start + STRETCH_POINTS + 1), tolerance).slice(1));
    line = kept;
    tolerance *= 2;
  } while (line.length > MAX_POINTS);
  return line.map(({ x, y }) => ({ lat: y, lng: x }));
}

export const routeKeyOf = (route: Task["route"]): string | null =>
  route && hash("sha256", JSON.stringify(route), "base64url").slice(0, 11);

export const toDrawnRoute = (route: Task["route"]): TaskRoute => ({
  routeKey: routeKeyOf(route),
  packed: packLine(simplified(route ?? [])),
});
