import { randomUUID } from "node:crypto";
import { packPings } from "@haulpost/core";
import { iso, pingBody } from "../support";
import { atOnce, outcome, serverForSuite } from "../support/suite";
import { ago, positionsOn, send, underWay } from "./support";

const suite = serverForSuite();

test("the track is in time order, and a late backlog does not move the position back", async () => {
  const { dispatch, driver, task, id } = await underWay(suite.server);
  const [first, second, latest] = [30, 20, 1].map((minutes) => pingBody(id, ago(minutes), { lng: minutes }));
  expect(await send(driver, latest)).toEqual({ stored: 1, skipped: 0 });
  expect(await send(driver, [second, first])).toEqual({ stored: 2, skipped: 0 });
  expect(await positionsOn(suite.server, id)).toEqual([
    { ...latest, driverId: driver.id, vehicleId: task.vehicleId, status: "accepted" },
  ]);
  expect(await dispatch.track(id)).toMatchObject([first, second, latest]);
  expect((await dispatch.get(`/dispatch/tasks/${id}/track?format=geojson`)).body).toEqual({
    type: "Feature",
    geometry: {
      type: "LineString",
      coordinates: [
        [30, 52.2],
        [20, 52.2],
        [1, 52.2],
      ],
    },
    properties: { taskId: id, times: [first.at, second.at, latest.at] },
  });
});

test("repeats, impossible values and 0,0 are skipped without refusing the rest", async () => {
  const { dispatch, driver, id } = await underWay(suite.server);
  const good = pingBody(id, Date.parse("2026-05-01T10:00:00Z"), { speedKmh: -1 });
  const sameInstant = { ...good, at: "2026-05-01T12:00:00+02:00" };
  const impossible = [
    { lat: 0, lng: 0 },
    { lat: 91 },
    { lng: -181 },
    { accuracyM: -1 },
    { at: "1960-01-01T00:00:00Z" },
  ];
  const pings = [good, sameInstant, ...impossible.map((change, index) => pingBody(id, ago(index), change))];
  expect(await send(driver, pings)).toEqual({ stored: 1, skipped: 6 });
  expect(await dispatch.track(id)).toMatchObject([{ at: good.at, speedKmh: null }]);
});

test("requests that share a commit each get their own answer, and a ping is stored once", async () => {
  const [trip, other] = await atOnce(2, () => underWay(suite.server));
  const start = ago(2000);
  const pings = Array.from({ length: 1000 }, (_, index) => pingBody(trip.id, start + index * 1000));
  const [copies, single, stranger] = await Promise.all([
    atOnce(4, () => send(trip.driver, pings)),
    send(other.driver, pingBody(other.id, start)),
    outcome(other.driver.post("/pings", pingBody(trip.id, ago(1)))),
  ]);
  expect(copies.map(({ stored }) => stored).sort()).toEqual([0, 0, 0, 1000]);
  expect([single, stranger]).toEqual([{ stored: 1, skipped: 0 }, "404 not_found"]);
  expect(await trip.dispatch.track(trip.id)).toHaveLength(1000);
});

test("after Completed a backlog is still taken, later pings are not, and the task has no position", async () => {
  const { driver, id } = await underWay(suite.server);
  const completedAt = Date.parse((await driver.reportUntil(id, "completed")).at);
  const pings = [pingBody(id, completedAt - 1000), pingBody(id, completedAt + 1000)];
  expect(await send(driver, pings)).toEqual({ stored: 1, skipped: 1 });
  expect(await positionsOn(suite.server, id)).toEqual([]);
});

test.each(["cancelled", "reassigned"])(
  "a %s task answers 409, and keeps pings from before",
  async (change) => {
    const { dispatch, driver, id } = await underWay(suite.server);
    if (change === "cancelled") await dispatch.cancelTask(id);
    else await dispatch.reassignTask(id, (await dispatch.issueDriver()).id);
    const [before, after] = [pingBody(id, ago(1)), pingBody(id, ago(-1))];
    expect(await outcome(driver.post("/pings", [before, after]))).toBe("409 task_changed");
    expect(await dispatch.track(id)).toMatchObject([before]);
    expect(await positionsOn(suite.server, id)).toEqual([]);
  },
);

test("a malformed request is refused with its cause, and stores nothing", async () => {
  const { dispatch, driver, id } = await underWay(suite.server);
  const ping = pingBody(id, ago(1));
  const post = (body: unknown) => outcome(driver.post("/pings", body));
  expect(await post({ ...ping, lat: "52" })).toBe("422 invalid lat");
  expect(await post([ping, { ...ping, at: "noon" }])).toBe("422 invalid 1.at");
  expect(await post([ping, pingBody(randomUUID(), ago(2))])).toBe("422 invalid taskId");
  expect(await post(Array(1001).fill(ping))).toBe("413 too_large");
  expect(await post(pingBody(randomUUID(), ago(1)))).toBe("404 not_found");
  expect(await send(driver, [])).toEqual({ stored: 0, skipped: 0 });
  expect(await dispatch.track(id)).toEqual([]);
});

test("packed pings are stored like any others, and are repeats of their plain twins", async () => {
  const { dispatch, driver, id } = await underWay(suite.server);
  const fix = { lat: 52.123456, lng: -3.5, accuracyM: 7.5, speedKmh: null, at: ago(3) };
  const post = (packed: string) => outcome(driver.post("/pings", { taskId: id, packed }));
  await send(driver, pingBody(id, fix.at - 1000));
  const packed = packPings([{ ...fix, at: fix.at - 1000 }, fix]);
  expect(await send(driver, { taskId: id, packed })).toEqual({ stored: 1, skipped: 1 });
  expect(await post("not packed")).toBe("422 invalid packed");
  expect(await post(packPings(Array(1001).fill(fix)))).toBe("413 too_large");
  expect(await dispatch.track(id)).toMatchObject([{}, { ...fix, at: iso(fix.at) }]);
});

test("a track of no position or one is still valid GeoJSON", async () => {
  const { dispatch, driver, id } = await underWay(suite.server);
  const read = () => dispatch.get(`/dispatch/tasks/${id}/track?format=geojson`);
  expect((await read()).body).toEqual({
    type: "Feature",
    geometry: null,
    properties: { taskId: id, times: [] },
  });
  const ping = pingBody(id, ago(1));
  await send(driver, ping);
  const { body, headers } = await read();
  expect(headers.get("content-type")).toContain("application/geo+json");
  expect(body.geometry).toEqual({ type: "Point", coordinates: [ping.lng, ping.lat] });
  expect(body.properties.times).toEqual([ping.at]);
});
