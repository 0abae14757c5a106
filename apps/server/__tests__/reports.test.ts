import { randomUUID } from "node:crypto";
import { stepsOf } from "@haulpost/core";
import { type TestDriver, iso, pointsOf, reportBody } from "./support";
import { atOnce, driverOnTask, feedAbout, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();
const send = (driver: TestDriver, report: object) => outcome(driver.post("/status-events", report));

test("a task with two loads, two unloads and a return reaches the feed step by step, whole", async () => {
  const points = pointsOf("load", "load", "unload", "unload", "return");
  const { dispatch, driver, task } = await driverOnTask(suite.server, { points });
  const sent = [];
  for (const step of stepsOf(task.points)) {
    const report = await driver.draft(task.id, step, { lat: 52.123456789, lng: 21.5 });
    expect((await driver.post("/status-events", { ...report, syncState: "pending" })).body).toMatchObject({
      id: report.id,
    });
    sent.push({ ...report, driverId: driver.id });
  }
  expect(sent).toHaveLength(13);
  expect((await dispatch.feed("status.reported")).map(({ data }) => data)).toMatchObject(sent);
  expect(await dispatch.task(task.id)).toMatchObject({ status: "completed", events: sent });
});

test("a report made at 10:00 and sent hours later is dated 10:00", async () => {
  const { driver, task } = await driverOnTask(suite.server);
  const { id } = await driver.reportNext(task.id, { at: "2026-03-02T10:00:00+01:00" });
  const [entry] = await feedAbout(suite.server, id);
  expect(entry.data.at).toBe("2026-03-02T09:00:00.000Z");
  expect(entry.receivedAt > entry.data.at).toBe(true);
});

describe("a retry", () => {
  test("makes no second record, even when several arrive at once", async () => {
    const { driver, task } = await driverOnTask(suite.server);
    const report = await driver.draftNext(task.id);
    expect(await atOnce(8, () => send(driver, report))).toEqual(Array(8).fill("200"));
    expect(await feedAbout(suite.server, report.id)).toHaveLength(1);
  });

  test("is a success after a cancellation, a rejection, and with a body that is no longer valid", async () => {
    const { dispatch, driver, task } = await driverOnTask(suite.server);
    const report = await driver.reportNext(task.id);
    await dispatch.cancelTask(task.id);
    await dispatch.setApproval(driver.id, "rejected");
    expect(await send(driver, { ...report, status: "nonsense" })).toBe("200");
    expect(await send(driver, { ...report, id: randomUUID() })).toBe("403 not_approved");
    expect(await feedAbout(suite.server, report.id)).toHaveLength(1);
  });

  test("by someone else is no success", async () => {
    const [first, second] = await atOnce(2, () => driverOnTask(suite.server));
    const { id } = await first.driver.reportNext(first.task.id);
    expect(await send(second.driver, await second.driver.draftNext(second.task.id, { id }))).toBe(
      "422 invalid id",
    );
  });
});

describe("the order", () => {
  test("one step sent from several phones at once is recorded once", async () => {
    const { dispatch, driver, task } = await driverOnTask(suite.server);
    const answers = await atOnce(5, () => send(driver, reportBody(task.id, { status: "accepted" })));
    expect(answers.sort()).toEqual(["200", ...Array(4).fill("422 already_reported status")]);
    expect((await dispatch.task(task.id)).events).toHaveLength(1);
  });

  test("a skipped step, or one the task does not have, is refused", async () => {
    const { driver, task } = await driverOnTask(suite.server);
    expect(await send(driver, reportBody(task.id, { status: "completed" }))).toBe("422 out_of_order status");
    expect(await send(driver, reportBody(task.id, { status: "returning" }))).toBe("422 invalid status");
    const elsewhere = reportBody(task.id, { status: "arrived_at_loading", pointId: randomUUID() });
    expect(await send(driver, elsewhere)).toBe("422 invalid pointId");
  });

  test("another driver's task is not found", async () => {
    const { dispatch, task } = await driverOnTask(suite.server);
    const report = reportBody(task.id, { status: "accepted" });
    expect(await send(await dispatch.addDriver(), report)).toBe("404 not_found");
    expect(await feedAbout(suite.server, report.id)).toEqual([]);
  });
});

describe("the values", () => {
  test.each([
    ["loaded", "weightKg", [0, -5, 60_000.1, 20.55, "20000", null]],
    ["loaded", "waybillNo", ["AB 12", "=1+1", "A".repeat(31), "", null]],
    ["loaded", "photoIds", [[], null, ["x"], Array.from({ length: 11 }, () => randomUUID())]],
    ["arrived_at_loading", "odometerKm", [150_000.4, -1, 1e30, null]],
    ["arrived_at_loading", "fuelLevelPct", [101, -1, null]],
    ["arrived_at_loading", "at", ["yesterday", "1969-12-31T00:00:00Z", null]],
  ] as const)("%s with a bad %s is refused by name, and changes nothing", async (status, field, values) => {
    const { dispatch, driver, task } = await driverOnTask(suite.server);
    await driver.reportUntil(task.id, status === "loaded" ? "arrived_at_loading" : "en_route_to_loading");
    const [before, report] = [await dispatch.task(task.id), await driver.draftNext(task.id)];
    for (const value of values)
      expect(await send(driver, { ...report, [field]: value })).toBe(`422 invalid ${field}`);
    expect(await dispatch.task(task.id)).toEqual(before);
    expect(await send(driver, report)).toBe("200");
  });

  test("a waybill in any script is trimmed and kept", async () => {
    const { dispatch, driver, task } = await driverOnTask(suite.server);
    await driver.reportUntil(task.id, "arrived_at_loading");
    await driver.reportNext(task.id, { waybillNo: " ТТН-0042/7 ", weightKg: 20_000.5 });
    expect((await dispatch.task(task.id)).events.at(-1)).toMatchObject({
      waybillNo: "ТТН-0042/7",
      weightKg: 20_000.5,
    });
  });

  test("a photo must be uploaded, the driver's own, and no other report's", async () => {
    const { dispatch, driver, task } = await driverOnTask(suite.server);
    const loaded = await driver.reportUntil(task.id, "loaded");
    await driver.reportUntil(task.id, "arrived_at_unloading");
    const report = await driver.draftNext(task.id);
    const withPhoto = (id: string) => send(driver, { ...report, photoIds: [...report.photoIds, id] });
    expect(await withPhoto(randomUUID())).toBe("422 photo_missing photoIds");
    expect(await withPhoto(await (await dispatch.addDriver()).uploadPhoto())).toBe(
      "422 photo_missing photoIds",
    );
    expect(await withPhoto(loaded.photoIds[0])).toBe("422 invalid photoIds");
    expect(await send(driver, { ...report, id: randomUUID() })).toBe("200");
  });
});

describe.each(["cancelled", "reassigned"])("after the task is %s", (reason) => {
  test("a report gets 409, and the dispatcher gets it once, with its photos", async () => {
    const { dispatch, driver, task } = await driverOnTask(suite.server);
    await driver.reportUntil(task.id, "arrived_at_loading");
    const report = await driver.draftNext(task.id, { at: iso(Date.now() - 1000) });
    if (reason === "cancelled") await dispatch.cancelTask(task.id);
    else await dispatch.reassignTask(task.id, (await dispatch.issueDriver()).id);

    expect(await atOnce(3, () => send(driver, report))).toEqual(Array(3).fill("409 task_changed"));
    expect(await feedAbout(suite.server, report.id)).toMatchObject([
      { type: "report.refused", data: { ...report, driverId: driver.id, kind: "status", reason } },
    ]);
    expect((await dispatch.get(`/dispatch/photos/${report.photoIds[0]}`)).status).toBe(200);
    expect((await dispatch.task(task.id)).status).toBe("arrived_at_loading");
  });
});

test("a report at a point that the dispatcher has removed is refused, and the dispatcher gets it once", async () => {
  const points = pointsOf("load", "load", "unload");
  const { dispatch, driver, task } = await driverOnTask(suite.server, { points });
  await driver.reportUntil(task.id, "loaded");
  const report = await driver.draft(task.id, { status: "loaded", pointId: task.points[1].id });
  const mistaken = { ...report, id: randomUUID(), pointId: randomUUID() };
  await dispatch.editTask(task.id, { points: [task.points[0], task.points[2]] });

  expect(await send(driver, mistaken)).toBe("422 invalid pointId");
  for (const sent of [report, report]) expect(await send(driver, sent)).toBe("422 rerouted pointId");
  const stop = { address: task.points[1].address };
  expect(await feedAbout(suite.server, report.id)).toMatchObject([
    { type: "report.refused", data: { ...report, stop, kind: "status", reason: "rerouted" } },
  ]);
  expect(await feedAbout(suite.server, mistaken.id)).toEqual([]);
});

test("any status takes a comment, and reaches the feed with its truck and its task's number", async () => {
  const { driver, task } = await driverOnTask(suite.server);
  const { id } = await driver.reportNext(task.id, { comment: " Leaving in ten minutes " });
  expect(await feedAbout(suite.server, id)).toMatchObject([
    {
      data: {
        comment: "Leaving in ten minutes",
        vehicleId: task.vehicleId,
        taskNumber: "T-1001",
        stop: null,
      },
    },
  ]);
});

test.each([
  ["dated a minute ahead", { aheadMs: 60_000 }, false],
  ["dated three minutes ahead", { aheadMs: 180_000 }, true],
  ["doubted by its phone", { aheadMs: 0, timeInDoubt: true }, true],
])("a status or incident %s keeps its time, and is marked to match", async (_name, given, timeInDoubt) => {
  const { driver, task } = await driverOnTask(suite.server);
  const at = iso(Date.now() + given.aheadMs);
  const incident = { id: randomUUID(), type: "delay", at, ...given };
  await driver.post("/incidents", incident);
  for (const { id } of [await driver.reportNext(task.id, { at, ...given }), incident])
    expect(await feedAbout(suite.server, id)).toMatchObject([{ data: { at, timeInDoubt } }]);
});

test("the acknowledgement carries what a phone needs to update its task, also for a repeat", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  await driver.reportUntil(task.id, "en_route_to_loading");
  const report = await driver.draftNext(task.id);
  const { body: receipt } = await driver.post("/status-events", report);
  const { events, version, vehicleId } = await dispatch.task(task.id);
  expect(receipt).toMatchObject({
    event: events.at(-1),
    version,
    odometer: { vehicleId, lastOdometerKm: 150_000 },
  });
  expect((await driver.post("/status-events", report)).body).toEqual(receipt);

  await dispatch.correct(task.id, report.id, { undo: true });
  await dispatch.reassignTask(task.id, (await dispatch.issueDriver()).id);
  expect((await driver.post("/status-events", report)).body).toEqual({
    ...receipt,
    undone: true,
    odometer: undefined,
  });
});

test("the photos of an undone report serve the one made in its place", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const { id, photoIds } = await driver.reportUntil(task.id, "loaded");
  await dispatch.correct(task.id, id, { undo: true });
  await driver.reportNext(task.id, { photoIds });
  expect((await dispatch.task(task.id)).events.at(-1)).toMatchObject({ status: "loaded", photoIds });
});

test("paging through a driver's incidents gives each once, also those of one instant", async () => {
  const driver = await suite.server.dispatch.addDriver();
  const at = iso(Date.now());
  await atOnce(3, () => driver.post("/incidents", { id: randomUUID(), type: "delay", at }));
  const { body: first } = await driver.get("/incidents?limit=2");
  const { body: rest } = await driver.get(`/incidents?before=${first[1].id}`);
  expect(rest).toHaveLength(1);
  expect([...first, ...rest]).toEqual((await driver.get("/incidents")).body);
});
