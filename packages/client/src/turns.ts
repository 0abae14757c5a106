import { succeeds } from "./errors";

export type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after another, in the order they were given. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = succeeds(result);
    return result;
  };
}

/** Never runs the job twice at once. Calls made during a run share one more run after it. */
export function coalesce<Result>(job: () => Promise<Result>): () => Promise<Result> {
  const inTurn = createTurns();
  let waiting: Promise<Result> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return job();
    }));
}
