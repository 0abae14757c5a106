import { LIMITS } from "../limits";
import { rules } from "../text/rules";

/** Equal passes. `lastKm` is the vehicle's latest reading in time, never its highest. */
export const odometerProblem = (km: number, lastKm: number | null): string | null =>
  lastKm !== null && km < lastKm ? rules.odometer.belowLast(lastKm) : null;

/** Asked by the form alone: the server cannot tell a typo from a long week. */
export const needsOdometerConfirmation = (km: number, lastKm: number | null): boolean =>
  lastKm !== null && km - lastKm > LIMITS.odometerJumpKm;
