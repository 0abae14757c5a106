export type Serial = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after another, in the order they were given. A job's failure goes to its own caller alone. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = Promise.allSettled([result]);
    return result;
  };
}

/** Never runs the job twice at once. Calls made during a run share one more run after it. */
export function coalesce<Result>(job: () => Promise<Result>): () => Promise<Result> {
  const serially = createSerial();
  let waiting: Promise<Result> | null = null;
  return () =>
    (waiting ??= serially(() => {
      waiting = null;
      return job();
    }));
}
