// Which stop is which: across the dispatcher's edits, and for a report made before one of them.
import type { StatusReport, Stop } from "../wire/reports";
import type { TaskPoint } from "../wire/tasks";
import { metresBetween } from "./geo";
import { isReportedAtPoint } from "./report-fields";
import { type Step, checkStepOrder, stepsOf } from "./steps";

const SAME_PLACE_M = 200;

const spelling = ({ address }: Stop): string => address.normalize("NFC").toUpperCase().replace(/\s/g, "");
const hasSameAddress = (a: Stop, b: Stop): boolean => spelling(a) === spelling(b);
const isSamePlace = (a: Stop, b: Stop): boolean => metresBetween(a, b) <= SAME_PLACE_M;

export const stopOf = ({ address, lat, lng }: Stop): Stop => ({ address, lat, lng });

export const isSameStop = (a: Stop, b: Stop): boolean => isSamePlace(a, b) && hasSameAddress(a, b);

/** A mended spelling or a mended pin alone leaves a stop where it was. */
export const hasMoved = (seen: Stop, now: Stop): boolean =>
  !isSamePlace(seen, now) && !hasSameAddress(seen, now);

/** A step, with the stops that the driver saw for it. */
export type SeenStep = Pick<StatusReport, "status" | "pointId" | "stop" | "returnStops">;

/** The step of the task as it is now that a report belongs to, or null when it has none. */
export function matchStep(
  points: readonly TaskPoint[],
  reported: readonly Step[],
  seen: SeenStep,
): Step | null {
  const steps = stepsOf(points);
  const ofStatus = steps.filter(({ status }) => status === seen.status);
  if (!isReportedAtPoint(seen.status)) return missesReturnPoint(points, seen) ? null : (ofStatus[0] ?? null);

  const { stop } = seen;
  const stepsAt = ({ id }: TaskPoint): Step[] => ofStatus.filter(({ pointId }) => pointId === id);
  const named = points.find(({ id }) => id === seen.pointId);
  if (named) return stop && hasMoved(stop, named) ? null : (stepsAt(named)[0] ?? null);
  const matches = points.filter((point) => stop && isSameStop(stop, point)).flatMap(stepsAt);
  return (
    matches.find((step) => checkStepOrder(steps, reported, step) !== "already_reported") ?? matches[0] ?? null
  );
}

/** Completed closes every return point. A task's first one needs no check here, since it adds a step. */
function missesReturnPoint(points: readonly TaskPoint[], { status, returnStops }: SeenStep): boolean {
  if (status !== "completed" || !returnStops?.length) return false;
  return points.some(
    (point) => point.kind === "return" && returnStops.every((stop) => hasMoved(stop, point)),
  );
}

/** What a report of this step says that the driver saw. */
export function seenStep(points: readonly TaskPoint[], { status, pointId }: Step): SeenStep {
  const point = points.find(({ id }) => id === pointId);
  if (point) return { status, pointId, stop: stopOf(point) };
  const returnStops = points.filter(({ kind }) => kind === "return").map(stopOf);
  return status === "returning" || status === "completed"
    ? { status, pointId, returnStops }
    : { status, pointId };
}
