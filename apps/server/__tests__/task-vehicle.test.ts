import type { TestDriver } from "./support";
import { atOnce, driverOnTask, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();

async function giveNewTruck({ id, user }: TestDriver): Promise<string> {
  const vehicleId = await suite.server.dispatch.addVehicle({ plate: "GD 900" });
  expect(await outcome(suite.server.dispatch.put(`/dispatch/drivers/${id}`, { ...user, vehicleId }))).toBe(
    "200",
  );
  return vehicleId;
}

const lastKmOf = async (vehicleId: string) =>
  (await suite.server.dispatch.get(`/dispatch/vehicles/${vehicleId}`)).body.lastOdometerKm;

test("a reading that waits while the task's truck is changed stays with the old truck", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  await driver.reportUntil(task.id, "en_route_to_loading");
  const arrival = await driver.draftNext(task.id, { vehicleId: task.vehicleId, odometerKm: 640_000 });
  const newer = await dispatch.addVehicle({ odometerKm: 9000 });
  await dispatch.editTask(task.id, { vehicleId: newer });

  const foreign = { ...arrival, vehicleId: await dispatch.addVehicle() };
  expect(await outcome(driver.post("/status-events", foreign))).toBe("422 invalid vehicleId");
  expect(await outcome(driver.post("/status-events", arrival))).toBe("200");
  expect([await lastKmOf(task.vehicleId), await lastKmOf(newer)]).toEqual([640_000, 9000]);
});

test("open tasks follow their driver to another truck, unless they were given one", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const old = driver.user.vehicleId;
  const given = await dispatch.assignTask(driver.id, { vehicleId: old });
  const givenLater = await dispatch.editTask((await dispatch.assignTask(driver.id)).id, { vehicleId: old });
  const ended = await dispatch.cancelTask((await dispatch.assignTask(driver.id)).id);

  const vehicleId = await giveNewTruck(driver);
  expect(await dispatch.task(task.id)).toMatchObject({
    vehicleId,
    vehiclePlate: "GD 900",
    changes: [{ edits: [{ kind: "vehicle", was: "WX 4821K", now: "GD 900" }] }],
  });
  for (const kept of [given, givenLater, ended]) expect(await dispatch.task(kept.id)).toEqual(kept);
});

test("a task sent again without its vehicle keeps it, until it is reassigned", async () => {
  const vehicleId = await suite.server.dispatch.addVehicle();
  const { dispatch, task } = await driverOnTask(suite.server, { vehicleId });
  for (const absent of [undefined, null])
    expect(await dispatch.editTask(task.id, { vehicleId: absent })).toEqual(task);
  const next = await dispatch.issueDriver();
  expect((await dispatch.reassignTask(task.id, next.id)).vehicleId).toBe(next.vehicleId);
});

test("tasks made while the driver's truck is being changed all end on the new one", async () => {
  const { dispatch, driver } = await driverOnTask(suite.server);
  const [, vehicleId] = await Promise.all([
    atOnce(8, () => dispatch.assignTask(driver.id)),
    giveNewTruck(driver),
  ]);
  expect((await driver.tasks()).map((task) => task.vehicleId)).toEqual(Array(9).fill(vehicleId));
});
