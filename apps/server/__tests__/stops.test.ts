import { randomUUID } from "node:crypto";
import { seenStep, stopOf } from "@haulpost/core";
import { type TestDriver, pointsOf, taskBody } from "./support";
import { driverOnTask, feedAbout, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();
const send = (driver: TestDriver, report: object) => outcome(driver.post("/status-events", report));
const numbered = (...points: object[]) => ({
  points: points.map((point, index) => ({ ...point, seq: index + 1 })),
});

const [LOAD, A, B, DEPOT] = pointsOf("load", "unload", "unload", "return");
const ELSEWHERE = { address: "Dock 9, Gdynia", lat: 54.5, lng: 18.5 };

/** The driver has arrived at the first unload with no signal. */
async function arrivalWaiting(...points: object[]) {
  const trip = await driverOnTask(suite.server, numbered(...points));
  await trip.driver.reportUntil(trip.task.id, "en_route_to_unloading");
  return { ...trip, arrival: await trip.driver.draftNext(trip.task.id, { stop: stopOf(A) }) };
}

describe("points without ids", () => {
  test("swapped, keep their ids, so a waiting report stays at its own address", async () => {
    const { dispatch, driver, task, arrival } = await arrivalWaiting(LOAD, A, B);
    const { points } = await dispatch.editTask(task.id, numbered(LOAD, B, A));
    expect(points.map(({ id }) => id)).toEqual([0, 2, 1].map((index) => task.points[index].id));

    expect(await send(driver, arrival)).toBe("422 out_of_order status");
    await driver.reportUntil(task.id, "unloaded");
    expect(await send(driver, arrival)).toBe("200");
    expect((await dispatch.task(task.id)).events.at(-1)).toMatchObject({
      pointId: points[2].id,
      stop: stopOf(A),
    });
  });

  test.each([
    ["other case and spacing", { address: " DEPOT 2,magazynowa   11" }, true],
    ["a pin 190 m off", { lat: A.lat + 0.0017 }, true],
    ["a pin 210 m off", { lat: A.lat + 0.0019 }, false],
    ["another address", { address: "Next door" }, false],
    ["another kind", { kind: "load" }, false],
  ])("with %s, are the same stop or not", async (_name, change, isSame) => {
    const { dispatch, task } = await driverOnTask(suite.server, numbered(LOAD, A, B));
    const { points } = await dispatch.editTask(task.id, numbered(LOAD, { ...A, ...change }, B));
    expect(points[1].id === task.points[1].id).toBe(isSame);
  });

  test("at one address match one to one in order, after the ids that are given", async () => {
    const { dispatch, task } = await driverOnTask(suite.server, numbered(LOAD, A, A));
    const [, first, second] = task.points.map(({ id }) => id);
    const { points } = await dispatch.editTask(task.id, numbered(LOAD, A, A, { ...A, id: first }));
    expect(points.map(({ id }) => [first, second].indexOf(id))).toEqual([-1, 1, -1, 0]);
  });
});

describe("a waiting report", () => {
  test("is not filed at a stop inserted before its own", async () => {
    const { dispatch, driver, task, arrival } = await arrivalWaiting(LOAD, A);
    await dispatch.editTask(task.id, numbered(LOAD, B, A));
    expect(await send(driver, arrival)).toBe("422 out_of_order status");
  });

  test.each([
    ["moved under its own id", (id: string) => ({ ...A, ...ELSEWHERE, id })],
    ["replaced", () => ({ ...A, ...ELSEWHERE })],
  ])("whose stop was %s is refused, and kept with the address it was made at", async (_name, edited) => {
    const { dispatch, driver, task, arrival } = await arrivalWaiting(LOAD, A);
    await dispatch.editTask(task.id, numbered(LOAD, edited(arrival.pointId)));
    expect(await send(driver, arrival)).toBe("422 rerouted pointId");
    expect(await feedAbout(suite.server, arrival.id)).toMatchObject([
      { type: "report.refused", data: { reason: "rerouted", stop: stopOf(A), taskNumber: task.number } },
    ]);
  });

  test.each([
    ["renamed", (id: string) => ({ ...A, id, address: "Gate 7" })],
    ["pinned anew", (id: string) => ({ ...A, id, lat: 53 })],
    ["given another id", () => ({ ...A, id: randomUUID() })],
  ])("whose stop was only %s is accepted there", async (_name, edited) => {
    const { dispatch, driver, task, arrival } = await arrivalWaiting(LOAD, A);
    const { points } = await dispatch.editTask(task.id, numbered(LOAD, edited(arrival.pointId)));
    expect((await driver.post("/status-events", arrival)).body.event.pointId).toBe(points[1].id);
  });

  test.each([
    ["a first return point asks for Returning", [], "unloaded", "422 out_of_order status"],
    ["a second one keeps the task open", [DEPOT], "returning", "422 rerouted pointId"],
  ] as const)("of Completed: %s", async (_name, returns, reached, answer) => {
    const { dispatch, driver, task } = await driverOnTask(suite.server, numbered(LOAD, A, ...returns));
    await driver.reportUntil(task.id, reached);
    const completed = await driver.draft(task.id, seenStep(task.points, { status: "completed" }));
    await dispatch.editTask(task.id, numbered(LOAD, A, ...returns, { ...DEPOT, ...ELSEWHERE }));
    expect(await send(driver, completed)).toBe(answer);
    expect((await dispatch.task(task.id)).status).toBe(reached);
  });
});

describe("a stop's details", () => {
  test("reach the driver, with the zone of its coordinates unless one is given", async () => {
    const vilnius = { ...A, lat: 54.687, lng: 25.28, notes: "Ring twice", contactPhone: "+370 5 212 3456" };
    const { driver } = await driverOnTask(
      suite.server,
      numbered(LOAD, vilnius, { ...B, timeZone: "Europe/Kyiv" }),
    );
    expect((await driver.tasks())[0].points).toMatchObject([
      { timeZone: "Europe/Warsaw", notes: null, contactPhone: null },
      { timeZone: "Europe/Vilnius", notes: "Ring twice", contactPhone: "+37052123456" },
      { timeZone: "Europe/Kyiv" },
    ]);
  });

  test("can be added once the driver is there", async () => {
    const { dispatch, driver, task } = await driverOnTask(suite.server, numbered(LOAD, A));
    await driver.reportUntil(task.id, "arrived_at_loading");
    const { points } = await dispatch.editTask(task.id, numbered({ ...LOAD, notes: "Dock 4" }, A));
    expect(points[0]).toEqual({ ...task.points[0], notes: "Dock 4" });
  });

  test.each([
    ["timeZone", "Mars/Olympus"],
    ["timeZone", "+02:00"],
    ["contactPhone", "*#06#"],
    ["notes", "x".repeat(1001)],
  ])("are refused by name: %s", async (field, value) => {
    const { id } = await suite.server.dispatch.issueDriver();
    const body = taskBody(id, numbered(LOAD, { ...A, [field]: value }));
    expect(await outcome(suite.server.dispatch.put(`/dispatch/tasks/${randomUUID()}`, body))).toBe(
      `422 invalid points.1.${field}`,
    );
  });
});
