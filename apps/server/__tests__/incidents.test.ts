import { randomUUID } from "node:crypto";
import { iso } from "./support";
import { atOnce, driverOnTask, feedAbout, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();
const incidentBody = (changes: object = {}) => ({
  id: randomUUID(),
  type: "accident",
  at: iso(Date.now()),
  ...changes,
});

test("an incident reaches the feed and the driver's own history once, however often it is sent", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const photoIds = [await driver.uploadPhoto()];
  const incident = incidentBody({ taskId: task.id, comment: "Rear-ended", lat: 52.1, lng: 21.2, photoIds });
  expect(await atOnce(5, () => outcome(driver.post("/incidents", incident)))).toEqual(Array(5).fill("200"));
  await dispatch.cancelTask(task.id);
  expect((await driver.post("/incidents", incident)).body).toMatchObject({ id: incident.id, incident });

  const record = {
    ...incident,
    driverId: driver.id,
    vehicleId: task.vehicleId,
    taskNumber: task.number,
    timeInDoubt: false,
  };
  expect(await feedAbout(suite.server, incident.id)).toMatchObject([
    { type: "incident.reported", data: record },
  ]);
  expect((await driver.get("/incidents")).body).toEqual([record]);
  expect((await (await dispatch.addDriver()).get("/incidents")).body).toEqual([]);
});

test("one with no fix and no task is taken, and the history is newest first", async () => {
  const driver = await suite.server.dispatch.addDriver();
  const [newer, older] = [incidentBody(), incidentBody({ at: "2026-01-01T00:00:00Z" })];
  for (const incident of [newer, older]) await driver.post("/incidents", incident);
  expect((await driver.get("/incidents")).body).toMatchObject([
    { id: newer.id, lat: null, taskId: null, comment: "", photoIds: [] },
    { id: older.id },
  ]);
});

test("one refused with 409 is kept, and can be sent again without its task, photos and all", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  await dispatch.cancelTask(task.id);
  const photoIds = [await driver.uploadPhoto()];
  const incident = incidentBody({ taskId: task.id, photoIds });
  expect(await outcome(driver.post("/incidents", incident))).toBe("409 task_changed");
  expect(await outcome(driver.post("/incidents", { ...incident, taskId: null }))).toBe("200");
  expect(await feedAbout(suite.server, incident.id)).toMatchObject([
    { type: "report.refused", data: { kind: "incident", taskId: task.id, photoIds } },
    { type: "incident.reported", data: { taskId: null, photoIds } },
  ]);
});

test("a bad incident is refused with its cause", async () => {
  const { dispatch, task } = await driverOnTask(suite.server);
  const driver = await dispatch.addDriver();
  const send = (changes: object) => outcome(driver.post("/incidents", incidentBody(changes)));
  expect(await send({ type: "flood" })).toBe("422 invalid type");
  expect(await send({ comment: "x".repeat(4001) })).toBe("422 invalid comment");
  expect(await send({ lat: 52 })).toBe("422 invalid lat");
  expect(await send({ photoIds: [randomUUID()] })).toBe("422 photo_missing photoIds");
  expect(await send({ taskId: task.id })).toBe("404 not_found");
  expect((await driver.get("/incidents")).body).toEqual([]);
});

test("an incident names the truck that its driver saw, or else its task's, or else the driver's", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const [own, spare] = [driver.user.vehicleId, await dispatch.addVehicle()];
  await dispatch.editTask(task.id, { vehicleId: spare });
  async function truckOf(changes: object) {
    const incident = incidentBody(changes);
    await driver.post("/incidents", incident);
    return (await feedAbout(suite.server, incident.id))[0].data.vehicleId;
  }
  expect(await truckOf({ taskId: task.id, vehicleId: own })).toBe(own);
  expect(await truckOf({ taskId: task.id })).toBe(spare);
  expect(await truckOf({})).toBe(own);
  await dispatch.reassignTask(task.id, (await dispatch.issueDriver()).id);
  expect(await truckOf({ taskId: task.id })).toBe(spare);
});
