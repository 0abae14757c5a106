// How far a driver has got with each point, and whether its time window needs attention.
import dayjs from "dayjs";
import type { TaskPoint } from "../wire/tasks";
import type { Coordinates } from "../wire/values";
import { metresBetween } from "./geo";
import type { Step } from "./steps";

export type PointProgress = "ahead" | "arrived" | "done";

const has = (reported: readonly Step[], wanted: Step["status"]): boolean =>
  reported.some(({ status }) => status === wanted);

export function pointProgress(
  point: Pick<TaskPoint, "id" | "kind">,
  reported: readonly Step[],
): PointProgress {
  // A return point has no report of its own: Completed closes it, unless it was added after that.
  if (point.kind === "return")
    return has(reported, "returning") && has(reported, "completed") ? "done" : "ahead";
  const here = reported.filter(({ pointId }) => pointId === point.id);
  if (here.some(({ status }) => status === "loaded" || status === "unloaded")) return "done";
  return here.length > 0 ? "arrived" : "ahead";
}

const WARNING_MINUTES = 30;

export interface WindowFlag {
  /** Amber when `closing`, red when `missed`. */
  state: "closing" | "missed";
  /** Minutes left, or minutes late. */
  minutes: number;
}

/** Display only, and only for a point not yet reached. */
export function windowFlag(
  point: Pick<TaskPoint, "arriveTo">,
  progress: PointProgress,
  now: number,
): WindowFlag | null {
  if (progress !== "ahead" || point.arriveTo === null) return null;
  const minutesLeft = dayjs(point.arriveTo).diff(now, "minute", true);
  if (minutesLeft < 0) return { state: "missed", minutes: Math.ceil(-minutesLeft) };
  return minutesLeft <= WARNING_MINUTES ? { state: "closing", minutes: Math.ceil(minutesLeft) } : null;
}

/** No report says when a return point is passed, so on the way back only the last one can be called late. */
export function stopFlag(
  points: readonly TaskPoint[],
  point: TaskPoint,
  reported: readonly Step[],
  now: number,
): WindowFlag | null {
  const mayBePassed = point.kind === "return" && point.id !== points.at(-1)?.id && has(reported, "returning");
  return mayBePassed ? null : windowFlag(point, pointProgress(point, reported), now);
}

/** Where the driver is or is heading: one point, or on the way back every return point. */
export function currentPoints<Point extends TaskPoint>(
  points: readonly Point[],
  reported: readonly Step[],
): Point[] {
  const left = points.filter((point) => pointProgress(point, reported) !== "done");
  return left[0]?.kind === "return" ? left : left.slice(0, 1);
}

const AT_STOP_M = 2000;

/** How far a fix is from a stop, when that is surely too far to be at it. */
export function metresAwayFrom(stop: Coordinates, fix: Coordinates & { accuracyM: number }): number | null {
  const metres = metresBetween(stop, fix);
  return metres - fix.accuracyM > AT_STOP_M ? metres : null;
}
