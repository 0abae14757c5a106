import { readSettings } from "../../src/cli/settings";
import { erasePings } from "../../src/pings/erase-pings";
import { type TestServer, movableClock, pingBody, startServer } from "../support";
import { eventually } from "../support/eventually";
import { DAY_MS } from "../support/suite";
import { ago, followPings, pingsUpTo, send, underWay } from "./support";

let server: TestServer;
let clock: ReturnType<typeof movableClock>;
beforeEach(async () => {
  clock = movableClock();
  server = await startServer({ now: clock.now });
});
afterEach(() => server.close());

test("erasing a driver's pings takes them from every task they drove, and leaves the next driver's", async () => {
  const { dispatch, driver, id } = await underWay(server);
  const [next, second] = [await dispatch.addDriver(), await dispatch.assignTask(driver.id)];
  await send(driver, [pingBody(id, ago(5)), pingBody(id, Date.now() + DAY_MS)]);
  await dispatch.reassignTask(id, next.id);
  const kept = pingBody(id, ago(0));
  await send(next, kept);
  await send(driver, pingBody(second.id, ago(1)));
  const cursor = (await followPings(server)).next;

  const { db } = server.app.services;
  await erasePings(server.app.services, driver.id);
  expect([await dispatch.track(id), await dispatch.track(second.id)]).toMatchObject([[kept], []]);
  expect((await followPings(server)).pings).toMatchObject([kept]);
  expect(await db.selectFrom("pingsByTask").selectAll().execute()).toHaveLength(1);
  expect(await db.selectFrom("fastClocks").selectAll().execute()).toEqual([]);

  // The erased ping's number is not given out again.
  const later = pingBody(id, ago(-1));
  await send(next, later);
  expect((await followPings(server, cursor)).pings).toMatchObject([later]);
});

test("positions are all kept, until a number of days is set", async () => {
  const { driver, id } = await underWay(server);
  await send(driver, pingsUpTo(id, ago(1), 1000));
  await send(driver, pingsUpTo(id, Date.now() + 3650 * DAY_MS, 3));
  clock.advance(20 * DAY_MS);
  const recent = pingBody(id, clock.now() - 9 * DAY_MS);
  await send(driver, recent);
  await server.restart();
  expect(await server.dispatch.track(id)).toHaveLength(1004);

  server.options.keepPositionsDays = 10;
  await server.restart();
  await eventually(async () => expect(await server.dispatch.track(id)).toHaveLength(1));
  expect((await followPings(server)).pings).toMatchObject([recent]);
});

test.each(["0", "-1", "a month"])("keeping positions for %j days is refused", (days) => {
  expect(() => readSettings({ HAULPOST_KEEP_POSITIONS_DAYS: days })).toThrow(/KEEP_POSITIONS_DAYS must be/);
});
