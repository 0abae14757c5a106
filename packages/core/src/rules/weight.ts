// Which weights the form asks about before sending. None of them is refused.
import type { Figures } from "../wire/figures";
import type { TaskPoint } from "../wire/tasks";
import type { Step } from "./steps";

export interface WeightPlan {
  plannedKg: number;
  /** The one figure that this step should have, where there is one. */
  expectedKg: number | null;
}

/** The planned mass at a task's only load, and what is still aboard at its last unload. */
export function expectedWeightKg(
  { points, plannedMassKg }: { points: readonly TaskPoint[]; plannedMassKg: number },
  reported: readonly (Step & Figures)[],
  step: Step,
): number | null {
  const ofKind = (kind: TaskPoint["kind"]): TaskPoint[] => points.filter((point) => point.kind === kind);
  if (step.status === "loaded")
    return ofKind("load").length === 1 && plannedMassKg > 0 ? plannedMassKg : null;
  if (step.status !== "unloaded" || step.pointId !== ofKind("unload").at(-1)?.id) return null;
  const aboardKg = reported
    .filter(({ pointId }) => pointId !== step.pointId)
    .reduce((total, { status, weightKg }) => total + (status === "loaded" ? 1 : -1) * (weightKg ?? 0), 0);
  return aboardKg > 0 ? aboardKg : null;
}

export const isWeightUnlikely = (kg: number, { plannedKg, expectedKg }: WeightPlan): boolean =>
  kg < plannedKg / 100 || (expectedKg !== null && (kg < expectedKg / 2 || kg > expectedKg * 2));
