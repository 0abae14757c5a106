import type { Answer } from "./caller";
import { type TestServer, movableClock, startServer } from "./server";

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** One server with a movable clock for all the tests of a file. Its fields are set once they start. */
export function serverForSuite() {
  const suite = { clock: movableClock() } as { clock: ReturnType<typeof movableClock>; server: TestServer };
  beforeAll(async () => {
    suite.server = await startServer({ now: suite.clock.now });
    suite.server.clock = suite.clock;
  });
  afterAll(() => suite.server.close());
  return suite;
}

/** A new driver with a task just assigned. */
export async function driverOnTask({ dispatch }: TestServer, changes: object = {}) {
  const driver = await dispatch.addDriver();
  return { dispatch, driver, task: await dispatch.assignTask(driver.id, changes) };
}

/** An answer in a few words, such as "422 invalid weightKg". */
export async function outcome(call: Answer | Promise<Answer>): Promise<string> {
  const { status, body } = await call;
  return [status, body.code, body.field].filter(Boolean).join(" ");
}

export const atOnce = <Result>(count: number, run: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => run(index)));

export async function feedAbout({ dispatch }: TestServer, id: string) {
  return (await dispatch.feed()).filter(({ data }) => data.id === id);
}
