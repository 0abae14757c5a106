// How far a driver has got with each point, and whether its time window needs attention.
import dayjs from "dayjs";
import type { TaskPoint } from "../wire/tasks";
import type { Step } from "./steps";

export type PointProgress = "ahead" | "arrived" | "done";

export function pointProgress(
  point: Pick<TaskPoint, "id" | "kind">,
  reported: readonly Step[],
): PointProgress {
  // A return point has no report of its own: Completed closes it.
  if (point.kind === "return")
    return reported.some(({ status }) => status === "completed") ? "done" : "ahead";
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
