import { LIMITS } from "../limits";
import { rules } from "../text/rules";
import type { TaskChange } from "../wire/task-changes";

/** Equal passes. `lastKm` is the vehicle's latest reading in time, never its highest. */
export const odometerProblem = (km: number, lastKm: number | null): string | null =>
  lastKm !== null && km < lastKm ? rules.odometer.belowLast(lastKm) : null;

/** Asked by the form alone: the server cannot tell a typo from a long week. */
export const needsOdometerConfirmation = (km: number, lastKm: number | null): boolean =>
  lastKm !== null && km - lastKm > LIMITS.odometerJumpKm;

export interface TimedReading {
  km: number;
  at: number;
}

const areStopsOutOfTurn = (changes: readonly TaskChange[]): boolean =>
  changes.some(({ edits }) => edits.some(({ kind }) => kind === "stop" || kind === "stop_order"));

/**
 * The time at which a reading counts. Within a task readings go in step order, so it is never before that of
 * the step before, which an undo or a wrong clock can have dated later. But a stop that the dispatcher put
 * ahead of a report already made was really visited after it, and then the lower reading keeps its own time.
 */
export function readingTime(
  { km, at }: TimedReading,
  stepBefore: TimedReading | undefined,
  changes: readonly TaskChange[],
): number {
  if (!stepBefore || (km < stepBefore.km && areStopsOutOfTurn(changes))) return at;
  return Math.max(at, stepBefore.at);
}
