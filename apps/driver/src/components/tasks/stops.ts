// A task's points as the screens show them: numbered in order, each with how far the driver has got.
import type { TaskView } from "@haulpost/client";
import {
  type PointProgress,
  type TaskPoint,
  formatDay,
  formatDayAndTime,
  formatMoment,
  formatTime,
  pointProgress,
  text,
} from "@haulpost/core";
import type { Palette } from "../../theme";
import type { PinLook } from "../PinDisc";

export interface Stop extends TaskPoint {
  number: number;
  progress: PointProgress;
}

export const stopsOf = (task: TaskView): Stop[] =>
  [...task.points]
    .sort((a, b) => a.seq - b.seq)
    .map((point, index) => ({ ...point, number: index + 1, progress: pointProgress(point, task.reported) }));

/** Where the driver is, or is heading. */
export const currentStop = (task: TaskView): Stop | undefined =>
  task.stage === "ended" ? undefined : stopsOf(task).find((stop) => stop.progress !== "done");

/** Any stop turns green once it is done: a red tick would read as a fault. */
export function pinLookOf({ kind, number, progress }: Stop, { pin }: Palette): PinLook {
  const isDone = progress === "done";
  return { fill: isDone ? pin.load : pin[kind], mark: String(number), isDone };
}

export const addressOf = (task: TaskView, pointId?: string | null): string | undefined =>
  task.points.find((point) => point.id === pointId)?.address;

export function windowOf({ arriveFrom, arriveTo }: TaskPoint, now: number): string | null {
  const { between, from, by } = text.tasks.window;
  if (arriveTo === null) return arriveFrom === null ? null : from(formatMoment(arriveFrom, now));
  if (arriveFrom === null) return by(formatMoment(arriveTo, now));
  const isOneDay = formatDay(arriveFrom, now) === formatDay(arriveTo, now);
  return between(
    formatMoment(arriveFrom, now),
    isOneDay ? formatTime(arriveTo) : formatDayAndTime(arriveTo, now),
  );
}
