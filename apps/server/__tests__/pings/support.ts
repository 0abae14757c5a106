import { type Json, type TestDriver, type TestServer, pingBody, succeeded } from "../support";
import { MINUTE_MS, driverOnTask } from "../support/suite";

export const ago = (minutes: number) => Date.now() - minutes * MINUTE_MS;

export const send = async (driver: TestDriver, pings: unknown) => (await driver.post("/pings", pings)).body;

export async function underWay(server: TestServer) {
  const trip = await driverOnTask(server);
  await trip.driver.reportNext(trip.task.id);
  return { ...trip, id: trip.task.id };
}

/** Oldest first, a minute apart unless told, and ending at `lastAt`. */
export const pingsUpTo = (taskId: string, lastAt: number, count: number, stepMs = MINUTE_MS) =>
  Array.from({ length: count }, (_, index) =>
    pingBody(taskId, lastAt - (count - 1 - index) * stepMs, { accuracyM: index }),
  );

export const positionsOn = async ({ dispatch }: TestServer, taskId: string): Promise<Json[]> =>
  (await succeeded(dispatch.get("/dispatch/positions"))).filter((position) => position.taskId === taskId);

/** Follows `/dispatch/pings` to its end. */
export async function followPings({ dispatch }: TestServer, after = 0, limit = 1000) {
  const pings: Json[] = [];
  for (let next = after; ;) {
    const page = await succeeded(dispatch.get(`/dispatch/pings?after=${next}&limit=${limit}`));
    if (page.pings.length === 0) return { pings, next: page.next as number };
    pings.push(...page.pings);
    next = page.next;
  }
}
