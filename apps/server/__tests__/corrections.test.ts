import { randomUUID } from "node:crypto";
import { driverOnTask, feedAbout, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();

test("a correction changes the figure once, and the original stays on record", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const { id } = await driver.reportUntil(task.id, "loaded");
  const corrected = await dispatch.correct(task.id, id, { weightKg: 19_500 });
  const record = {
    eventId: id,
    weightKg: 19_500,
    reason: "Typing error",
    undo: false,
    original: { weightKg: 20_000 },
  };
  expect(corrected.corrections).toMatchObject([record]);
  expect(await dispatch.correct(task.id, id, { weightKg: 19_500 })).toEqual(corrected);

  const [{ events }] = await driver.tasks();
  expect(events.at(-1)).toMatchObject({ weightKg: 19_500, waybillNo: "AB-12/7", corrected: true });
  expect(await feedAbout(suite.server, id)).toMatchObject([
    { type: "status.reported", data: { weightKg: 20_000 } },
    { type: "status.corrected", data: record },
  ]);
});

test("an undo takes back one status; neither its retry nor the driver's changes anything more", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const report = await driver.reportUntil(task.id, "en_route_to_loading");
  const undone = await dispatch.correct(task.id, report.id, { undo: true });
  expect(undone).toMatchObject({
    status: "accepted",
    events: [{ status: "accepted" }],
    corrections: [{ undo: true }],
  });

  expect(await outcome(driver.post("/status-events", report))).toBe("200");
  expect(await dispatch.correct(task.id, report.id, { undo: true })).toEqual(undone);
  expect((await driver.reportNext(task.id)).status).toBe("en_route_to_loading");
});

test("undoing Completed opens the task again", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const { id } = await driver.reportUntil(task.id, "completed");
  await dispatch.correct(task.id, id, { undo: true });
  expect(await dispatch.editTask(task.id, { number: "T-9" })).toMatchObject({
    status: "unloaded",
    number: "T-9",
  });
});

test("a correction that makes no sense is refused by name, and changes nothing", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const earlier = await driver.reportUntil(task.id, "arrived_at_loading");
  const latest = await driver.reportNext(task.id);
  const before = await dispatch.task(task.id);
  const correct = (change: object) =>
    outcome(
      dispatch.post(`/dispatch/tasks/${task.id}/corrections`, {
        eventId: latest.id,
        reason: "Typo",
        ...change,
      }),
    );

  expect(await correct({ weightKg: 70_000 })).toBe("422 invalid weightKg");
  expect(await correct({ odometerKm: 5 })).toBe("422 invalid odometerKm");
  expect(await correct({ weightKg: 5, reason: " " })).toBe("422 invalid reason");
  expect(await correct({})).toBe("422 invalid undo");
  expect(await correct({ weightKg: 5, undo: true })).toBe("422 invalid undo");
  expect(await correct({ eventId: earlier.id, undo: true })).toBe("422 invalid eventId");
  expect(await correct({ eventId: randomUUID(), undo: true })).toBe("422 invalid eventId");
  expect(await dispatch.task(task.id)).toEqual(before);
});
