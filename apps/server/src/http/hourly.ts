import type { FastifyInstance } from "fastify";

const HOUR_MS = 3_600_000;

/** Runs a job beside the requests, at the start and then every hour. A stop signals it, and waits for it. */
export function runHourly(
  app: FastifyInstance,
  name: string,
  job: (stop: AbortSignal) => Promise<void>,
): void {
  const stopping = new AbortController();
  let running: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;

  function run(): void {
    running = job(stopping.signal)
      .catch((error: unknown) => app.log.error({ err: error }, `${name} failed`))
      .finally(() => (timer = setTimeout(run, HOUR_MS).unref()));
  }

  app.addHook("onReady", async () => run());
  app.addHook("preClose", async () => {
    stopping.abort();
    await running;
    clearTimeout(timer);
  });
}
