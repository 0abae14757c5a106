/** The work's result, or null once `ms` have passed. The work itself goes on. */
export function waitAtMost<T>(ms: number, work: Promise<T>): Promise<T | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms, null);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
