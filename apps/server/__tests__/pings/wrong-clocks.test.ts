import { packPings } from "@haulpost/core";
import { indexPings } from "../../src/services/ping-log";
import { type Json, iso, pingBody } from "../support";
import { DAY_MS, MINUTE_MS, outcome, serverForSuite } from "../support/suite";
import { ago, followPings, pingsUpTo, positionsOn, send as post, underWay } from "./support";

const HOUR_MS = 60 * MINUTE_MS;
const suite = serverForSuite();
const minutesOld = ({ at }: Json) => Math.round((Date.now() - Date.parse(at)) / MINUTE_MS) + 0;
const countdown = (count: number) => Array.from({ length: count }, (_, index) => count - 1 - index);

describe.each(["before", "after"])("%s the pings are indexed", (when) => {
  const send: typeof post = async (driver, pings) => {
    const receipt = await post(driver, pings);
    if (when === "after") await suite.server.app.services.write((tx) => indexPings(tx));
    return receipt;
  };

  test("a ping dated 10 years ahead is shown once, and the next normal one is current", async () => {
    const { dispatch, driver, id } = await underWay(suite.server);
    await send(driver, pingBody(id, ago(1), { lat: 50 }));
    const ahead = pingBody(id, Date.now() + 3650 * DAY_MS, { lat: 51 });
    await send(driver, ahead);
    const [position] = await positionsOn(suite.server, id);
    expect([position.lat, minutesOld(position)]).toEqual([51, 0]);

    expect(await send(driver, ahead)).toEqual({ stored: 0, skipped: 1 });
    await send(driver, pingBody(id, ago(0.25), { lat: 52 }));
    expect(await positionsOn(suite.server, id)).toMatchObject([{ lat: 52 }]);
    expect(await dispatch.track(id)).toHaveLength(3);
  });

  test("a normal ping in one request with a future one keeps its time", async () => {
    const { dispatch, driver, id } = await underWay(suite.server);
    const normal = pingBody(id, ago(1));
    await send(driver, [pingBody(id, Date.now() + 3650 * DAY_MS), normal]);
    expect(await positionsOn(suite.server, id)).toMatchObject([normal]);
    expect((await dispatch.track(id)).map(minutesOld)).toEqual([1, 0]);
  });

  test.each([
    ["in one request", [[0, 800]]],
    [
      "oldest first",
      [
        [0, 1],
        [1, 200],
        [200, 790],
        [790, 800],
      ],
    ],
    [
      "behind their newest",
      [
        [799, 800],
        [0, 300],
        [300, 800],
      ],
    ],
  ])("800 pings of a clock a day fast, sent %s, keep their spacing", async (_order, requests) => {
    const { dispatch, driver, id } = await underWay(suite.server);
    const { next } = await followPings(suite.server);
    const pings = pingsUpTo(id, Date.now() + DAY_MS, 800);
    for (const [from, to] of requests) await send(driver, pings.slice(from, to));

    const track = await dispatch.track(id);
    expect(track.map(minutesOld)).toEqual(countdown(800));
    expect(track.map(({ accuracyM }) => accuracyM)).toEqual(pings.map(({ accuracyM }) => accuracyM));
    expect(await positionsOn(suite.server, id)).toMatchObject([track[799]]);
    const followed = (await followPings(suite.server, next)).pings;
    expect(followed.filter(({ at }) => Date.parse(at) <= Date.now())).toHaveLength(800);
  });

  test("a backlog longer than the clock's error is shifted whole", async () => {
    const { dispatch, driver, id } = await underWay(suite.server);
    await send(driver, pingsUpTo(id, Date.now() + HOUR_MS, 200));
    expect((await dispatch.track(id)).map(minutesOld)).toEqual(countdown(200));
  });

  test("a phone that states its clock has its pings shifted by exactly that error", async () => {
    const { dispatch, driver, id } = await underWay(suite.server);
    const sendAged = (minutes: number, aheadMs: number, lat: number) => {
      const clock = Date.now() + aheadMs;
      const fix = { lat, lng: 20, accuracyM: 5, speedKmh: null, at: clock - minutes * MINUTE_MS };
      return send(driver, { taskId: id, packed: packPings([fix]), clock });
    };
    await sendAged(40, DAY_MS, 50);
    await sendAged(30, DAY_MS, 51);
    // Set back an hour, and still fast.
    await sendAged(0, DAY_MS - HOUR_MS, 52);
    expect((await dispatch.track(id)).map(minutesOld)).toEqual([40, 30, 0]);
    expect(await positionsOn(suite.server, id)).toMatchObject([{ lat: 52 }]);
  });

  test("the marker keeps moving once a fast clock is set back, and its late backlog does not move it", async () => {
    const { driver, id } = await underWay(suite.server);
    const misdated = pingsUpTo(id, Date.now() + HOUR_MS, 10);
    await send(driver, misdated[9]);
    for (const lat of [51, 52]) {
      await send(driver, pingBody(id, Date.now(), { lat }));
      expect(await positionsOn(suite.server, id)).toMatchObject([{ lat }]);
    }
    expect(await send(driver, misdated)).toEqual({ stored: 9, skipped: 1 });
    expect(await positionsOn(suite.server, id)).toMatchObject([{ lat: 52 }]);
  });

  test("a backlog from a clock that has since been put right does not move the marker back", async () => {
    const { dispatch, driver, id } = await underWay(suite.server);
    const present = pingBody(id, ago(1));
    await send(driver, present);
    const misdated = { lat: 50, lng: 20, accuracyM: 5, speedKmh: null, at: Date.now() + DAY_MS };
    await send(driver, { taskId: id, packed: packPings([misdated]), clock: Date.now() });
    expect(await positionsOn(suite.server, id)).toMatchObject([present]);
    expect(await dispatch.track(id)).toMatchObject([{ lat: 50 }, present]);
  });

  test("a fast clock's pings from before a cancellation are kept", async () => {
    const { dispatch, driver, id } = await underWay(suite.server);
    await dispatch.cancelTask(id);
    suite.clock.advance(1000);
    const pings = pingsUpTo(id, Date.now() + DAY_MS, 5);
    expect(await outcome(driver.post("/pings", pings))).toBe("409 task_changed");
    suite.clock.advance(-1000);
    expect((await dispatch.track(id)).map(minutesOld)).toEqual([4, 3, 2, 1]);
  });

  test("pings that are each wrong by another year are all kept, and none is served from the future", async () => {
    const { dispatch, driver, id } = await underWay(suite.server);
    await send(driver, pingsUpTo(id, Date.now() + 100 * 365 * DAY_MS, 100, 365 * DAY_MS));
    expect(
      (await dispatch.track(id)).filter((ping) => minutesOld(ping) >= 0 && ping.at >= "1970"),
    ).toHaveLength(100);
  });
});

describe("pings that arrive after Completed", () => {
  async function completed(report: object) {
    const trip = await underWay(suite.server);
    await trip.driver.reportUntil(trip.id, "unloaded");
    await trip.driver.reportNext(trip.id, report);
    return trip;
  }

  test("are kept up to its arrival, when a clock that was set back dated it", async () => {
    const { driver, id } = await completed({ at: iso(Date.now() - DAY_MS), timeInDoubt: true });
    expect(await post(driver, pingsUpTo(id, ago(1), 30))).toEqual({ stored: 30, skipped: 0 });
    expect(await post(driver, pingBody(id, ago(-1)))).toEqual({ stored: 0, skipped: 1 });
  });

  test("are kept from the fast clock that dated it, but not from a phone that goes on sharing", async () => {
    const { driver, id } = await completed({ at: iso(Date.now() + DAY_MS) });
    expect(await post(driver, pingsUpTo(id, ago(1) + DAY_MS, 30))).toEqual({ stored: 30, skipped: 0 });
    expect(await post(driver, pingBody(id, ago(-1)))).toEqual({ stored: 0, skipped: 1 });
  });

  test("count at their true time, when the phone learnt of its fast clock only after making them", async () => {
    const { driver, id } = await completed({ at: iso(ago(5)) });
    const clock = Date.now() + DAY_MS;
    const fixes = [20, 10, 1].map((minutes) => ({
      lat: 50,
      lng: 20,
      accuracyM: 5,
      speedKmh: null,
      at: clock - minutes * MINUTE_MS,
    }));
    await post(driver, { taskId: id, packed: packPings(fixes), clock });
    expect((await suite.server.dispatch.track(id)).map(minutesOld)).toEqual([20, 10]);
  });
});
