import { setImmediate as nextTurn } from "node:timers/promises";

/** A turn of the event loop with nothing to do is shorter than this. */
const IDLE_TURN_MS = 0.1;

/** Lets other work run, for `longestMs` at most. Unless told otherwise, it stops as soon as there is none. */
export async function giveWay(
  longestMs: number,
  goesOn = (wasBusy: boolean): boolean => wasBusy,
): Promise<void> {
  const deadline = performance.now() + longestMs;
  for (let start = performance.now(); start < deadline; start = performance.now()) {
    await nextTurn();
    if (!goesOn(performance.now() - start > IDLE_TURN_MS)) return;
  }
}
