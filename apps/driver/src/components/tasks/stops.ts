// A task's points as the screens show them: numbered in order, each with how far the driver has got.
import type { TaskView } from "@haulpost/client";
import { type PointProgress, type TaskPoint, currentPoints, pointProgress } from "@haulpost/core";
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

export const currentStops = (task: TaskView): Stop[] =>
  task.stage === "ended" ? [] : currentPoints(stopsOf(task), task.reported);

/** Any stop turns green once it is done: a red tick would read as a fault. */
export function pinLookOf({ kind, number, progress }: Stop, { pin }: Palette): PinLook {
  const isDone = progress === "done";
  return { fill: isDone ? pin.load : pin[kind], mark: String(number), isDone };
}
