import { setTimeout as sleep } from "node:timers/promises";

const GIVE_UP_AFTER_MS = 45_000;

/** Runs `check` until it stops throwing, and gives its result. */
export async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  const deadline = Date.now() + GIVE_UP_AFTER_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(25);
    }
  }
}
