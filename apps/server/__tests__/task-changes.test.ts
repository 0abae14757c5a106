import { LIMITS } from "@haulpost/core";
import { markTaskSeen } from "../src/tasks/seen";
import { type TestDriver, pointsOf } from "./support";
import { driverOnTask, serverForSuite } from "./support/suite";

const suite = serverForSuite();
const changesFor = async (driver: TestDriver) => (await driver.tasks())[0].changes;
const see = (driver: TestDriver, taskId: string, version: number) =>
  suite.server.app.services.write((tx) => markTaskSeen(tx, driver.id, taskId, version, Date.now()));

test("an edit tells the driver what changed, with the old values and the dispatcher's note", async () => {
  const points = pointsOf("load", "unload", "unload", "unload");
  const { dispatch, driver, task } = await driverOnTask(suite.server, { points });
  const [load, first, second, third] = task.points;
  const arriveTo = "2031-01-01T08:00:00.000Z";
  await dispatch.editTask(task.id, {
    driverNote: "The customer rang",
    plannedMassKg: 18_000,
    points: [
      { ...load, address: "Gate 9", arriveTo },
      { ...second, seq: 2 },
      { ...first, seq: 3 },
      { seq: 4, kind: "return", address: "Depot", lat: 50, lng: 20 },
    ],
  });
  expect(await changesFor(driver)).toMatchObject([
    {
      version: 2,
      driverNote: "The customer rang",
      edits: [
        { kind: "mass", was: 20_000, now: 18_000 },
        { kind: "stop", was: third.address, now: null },
        { kind: "stop", was: load.address, now: "Gate 9" },
        {
          kind: "window",
          address: "Gate 9",
          timeZone: "Europe/Warsaw",
          was: { to: null },
          now: { to: arriveTo },
        },
        { kind: "stop_order", address: second.address, was: 3, now: 2 },
        { kind: "stop_order", address: first.address, was: 2, now: 3 },
        { kind: "stop", was: null, now: "Depot" },
      ],
    },
  ]);
});

test("a correction, an undo and a cancellation carry their notes, and never their reasons", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const { id } = await driver.reportUntil(task.id, "loaded");
  await dispatch.correct(task.id, id, { weightKg: 19_000, reason: "Private", driverNote: "By the scales" });
  await dispatch.correct(task.id, id, { undo: true, reason: "Private", driverNote: "Two more pallets" });
  await dispatch.post(`/dispatch/tasks/${task.id}/cancel`, { reason: "Private", driverNote: "Go home" });
  expect(await changesFor(driver)).toMatchObject([
    {
      driverNote: "By the scales",
      edits: [{ kind: "corrected", was: { weightKg: 20_000 }, now: { weightKg: 19_000 } }],
    },
    { driverNote: "Two more pallets", edits: [{ kind: "undone", eventId: id, was: { weightKg: 19_000 } }] },
    { driverNote: "Go home", edits: [{ kind: "cancelled" }] },
  ]);
  expect(JSON.stringify(await driver.tasks())).not.toContain("Private");
});

test("a driver who takes a task over is told so, and sees its photos only while it is theirs", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const next = await dispatch.addDriver();
  const { photoIds } = await driver.reportUntil(task.id, "loaded");
  const photoStatus = async () => (await next.get(`/photos/${photoIds[0]}`)).status;
  await dispatch.editTask(task.id, { number: "T-2", driverNote: "For the first driver" });
  expect(await photoStatus()).toBe(404);

  await dispatch.editTask(task.id, { driverId: next.id, driverNote: "The keys are at the gate" });
  expect(await changesFor(next)).toMatchObject([
    { driverNote: "The keys are at the gate", edits: [{ kind: "handover" }] },
  ]);
  expect((await changesFor(driver)).at(-1)).toMatchObject({
    driverNote: null,
    edits: [{ kind: "reassigned" }],
  });
  expect(await photoStatus()).toBe(200);

  await dispatch.editTask(task.id, { number: "T-3" });
  await dispatch.editTask(task.id, { driverId: driver.id });
  expect(await changesFor(driver)).toMatchObject([
    { edits: [{ kind: "given_back" }, { kind: "number", was: "T-2", now: "T-3" }] },
  ]);
  expect(await photoStatus()).toBe(404);
});

test("the list of changes is bounded, however much is edited", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  for (let count = 0; count < LIMITS.changesPerTask; count++)
    await dispatch.editTask(task.id, { number: `N-${count}` });
  await dispatch.editTask(task.id, {
    cargoDescription: "x".repeat(4000),
    points: pointsOf("load", ...Array(99).fill("unload")),
  });
  const changes = await changesFor(driver);
  expect(changes).toHaveLength(LIMITS.changesPerTask);
  expect(changes.at(-1).edits.slice(LIMITS.editsPerChange - 1)).toEqual([{ kind: "more" }]);
  expect(JSON.stringify(changes.at(-1)).length).toBeLessThan(2000);
});

test("each version that a driver sees reaches the dispatch system once", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const next = await dispatch.addDriver();
  expect(task.seenVersion).toBe(0);
  await dispatch.editTask(task.id, { number: "T-2" });
  await see(next, task.id, 2);
  for (const version of [2, 2, 1, 99]) await see(driver, task.id, version);
  expect((await dispatch.task(task.id)).seenVersion).toBe(2);

  await dispatch.reassignTask(task.id, next.id);
  await see(driver, task.id, 3);
  expect((await dispatch.task(task.id)).seenVersion).toBe(0);
  expect(await driver.tasks()).toMatchObject([{ seenVersion: 3 }]);
  expect((await dispatch.feed("task.seen")).map(({ data }) => data)).toEqual(
    [2, 3].map((version) => ({ taskId: task.id, taskNumber: "T-2", driverId: driver.id, version })),
  );
});

test("a note with no edit reaches the driver, once", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server, { driverNote: "Bring straps" });
  for (const driverNote of ["Bring straps", "And a tarp", "And a tarp"])
    await dispatch.editTask(task.id, { driverNote });
  expect(await changesFor(driver)).toMatchObject([
    { driverNote: "Bring straps" },
    { driverNote: "And a tarp", edits: [] },
  ]);
});

test("a stream of edits pushes out no note, undo or moved stop that the driver has yet to see", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  await see(driver, task.id, (await dispatch.editTask(task.id, { driverNote: "Seen already" })).version);
  await dispatch.editTask(task.id, { driverNote: "Use gate 4" });
  await dispatch.correct(task.id, (await driver.reportNext(task.id)).id, { undo: true });
  await dispatch.editTask(task.id, { points: [task.points[0], { ...task.points[1], address: "Gate 9" }] });
  for (let count = 1; count <= 2 * LIMITS.changesPerTask; count++)
    await dispatch.editTask(task.id, { plannedMassKg: count, driverNote: "Weighed again" });

  const changes = await changesFor(driver);
  expect(changes).toHaveLength(LIMITS.changesPerTask);
  expect(new Set(changes.map(({ driverNote }) => driverNote))).toEqual(
    new Set(["Use gate 4", "Weighed again"]),
  );
  expect(new Set(changes.flatMap(({ edits }) => edits.map(({ kind }) => kind)))).toEqual(
    new Set(["undone", "stop", "mass", "more"]),
  );
});
