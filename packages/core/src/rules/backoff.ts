const FIRST_DELAYS_MS = [5000, 30_000, 2 * 60_000];

export const LONGEST_RETRY_DELAY_MS = 5 * 60_000;

/** The wait after the given number of failed attempts, counted from 1. */
export const retryDelayMs = (failures: number): number =>
  FIRST_DELAYS_MS[failures - 1] ?? LONGEST_RETRY_DELAY_MS;
