import type { Clock } from "../device";

export interface Throttle {
  /** Runs the job now, or at the end of the pause that follows its last run. */
  request(): void;
  /** Runs a waiting job now, and leaves no timer behind. */
  flush(): void;
}

export function createThrottle(clock: Clock, pauseMs: number, job: () => void): Throttle {
  let cancelPause: (() => void) | null = null;
  let isWaiting = false;

  function request(): void {
    isWaiting = cancelPause !== null;
    if (isWaiting) return;
    cancelPause = clock.after(pauseMs, () => {
      cancelPause = null;
      if (isWaiting) request();
    });
    job();
  }

  function flush(): void {
    cancelPause?.();
    cancelPause = null;
    if (!isWaiting) return;
    isWaiting = false;
    job();
  }

  return { request, flush };
}
