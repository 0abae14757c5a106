import { type TestDriver, iso } from "./support";
import { DAY_MS, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();

/** A driver of the vehicle, one step before arriving at the load point. */
async function aboutToArrive(vehicleId: string | null) {
  const driver = await suite.server.dispatch.addDriver({ vehicleId });
  const { id: taskId } = await suite.server.dispatch.assignTask(driver.id);
  await driver.reportUntil(taskId, "en_route_to_loading");
  return { driver, taskId };
}

async function arrive(
  { driver, taskId }: { driver: TestDriver; taskId: string },
  odometerKm: number,
  at = Date.now(),
) {
  return outcome(driver.post("/status-events", await driver.draftNext(taskId, { odometerKm, at: iso(at) })));
}

test("the dispatcher's figure is the baseline: below it is refused, and equal passes", async () => {
  const trip = await aboutToArrive(await suite.server.dispatch.addVehicle({ odometerKm: 150_000 }));
  expect(await trip.driver.tasks()).toMatchObject([{ lastOdometerKm: 150_000, lastOdometerAt: null }]);
  const refused = await trip.driver.post(
    "/status-events",
    await trip.driver.draftNext(trip.taskId, { odometerKm: 149_000 }),
  );
  expect(refused.body).toEqual({
    code: "invalid",
    field: "odometerKm",
    message: expect.stringMatching(/150.000/),
  });
  expect(await arrive(trip, 150_000)).toBe("200");
});

test("1,501,000 km confirmed by mistake blocks the next reading only until it is corrected", async () => {
  const { dispatch } = suite.server;
  const trip = await aboutToArrive(await dispatch.addVehicle({ odometerKm: 150_000 }));
  const typo = await trip.driver.reportNext(trip.taskId, { odometerKm: 1_501_000 });
  await trip.driver.reportUntil(trip.taskId, "en_route_to_unloading");
  expect(await arrive(trip, 150_200)).toBe("422 invalid odometerKm");
  await dispatch.correct(trip.taskId, typo.id, { odometerKm: 150_100 });
  expect(await arrive(trip, 150_200)).toBe("200");
});

test("a late report is compared with the reading just before it in time, and does not become the last", async () => {
  const vehicleId = await suite.server.dispatch.addVehicle();
  const [monday, wednesday, tuesday] = [
    await aboutToArrive(vehicleId),
    await aboutToArrive(vehicleId),
    await aboutToArrive(vehicleId),
  ];
  const now = Date.now();
  await arrive(monday, 1000, now - 2 * DAY_MS);
  await arrive(wednesday, 3000, now);
  expect(await arrive(tuesday, 999, now - DAY_MS)).toBe("422 invalid odometerKm");
  expect(await arrive(tuesday, 20_000, now - DAY_MS)).toBe("200");
  expect(await tuesday.driver.tasks()).toMatchObject([{ lastOdometerKm: 3000, lastOdometerAt: iso(now) }]);
});

test("an undone reading no longer counts", async () => {
  const trip = await aboutToArrive(await suite.server.dispatch.addVehicle({ odometerKm: 100 }));
  const { id } = await trip.driver.reportNext(trip.taskId, { odometerKm: 9000 });
  expect((await suite.server.dispatch.correct(trip.taskId, id, { undo: true })).lastOdometerKm).toBe(100);
});

test("with no vehicle on record, only the task's own readings count", async () => {
  const [trip, unrelated] = [await aboutToArrive(null), await aboutToArrive(null)];
  await arrive(trip, 5000);
  expect(await arrive(unrelated, 10)).toBe("200");
  await trip.driver.reportUntil(trip.taskId, "en_route_to_unloading");
  expect(await arrive(trip, 4999)).toBe("422 invalid odometerKm");
});

test("a reading dated years ahead counts from its arrival, and does not stay the last", async () => {
  const vehicleId = await suite.server.dispatch.addVehicle();
  const [wrongClock, next] = [await aboutToArrive(vehicleId), await aboutToArrive(vehicleId)];
  await arrive(wrongClock, 1000, Date.now() + 3650 * DAY_MS);
  expect(await arrive(next, 999)).toBe("422 invalid odometerKm");
  expect(await arrive(next, 1500)).toBe("200");
  expect(await next.driver.tasks()).toMatchObject([{ lastOdometerKm: 1500 }]);
});

describe("a reading that the dispatcher records", () => {
  const record = async (vehicleId: string, reading: object) =>
    (
      await suite.server.dispatch.post(`/dispatch/vehicles/${vehicleId}/odometer`, {
        reason: "Replaced",
        ...reading,
      })
    ).body;

  test("lets 60 km follow 640,000, also from a phone whose clock is a little slow", async () => {
    const vehicleId = await suite.server.dispatch.addVehicle();
    const trip = await aboutToArrive(vehicleId);
    await arrive(trip, 640_000, Date.now() - DAY_MS);
    await trip.driver.reportUntil(trip.taskId, "en_route_to_unloading");
    expect(await arrive(trip, 60)).toBe("422 invalid odometerKm");

    const vehicle = await record(vehicleId, { odometerKm: 12 });
    expect(vehicle.lastOdometerKm).toBe(12);
    expect(await record(vehicleId, { odometerKm: 12 })).toEqual(vehicle);
    expect(await arrive(trip, 11)).toBe("422 invalid odometerKm");
    expect(await arrive(trip, 60, Date.now() - 20_000)).toBe("200");
    expect(await trip.driver.tasks()).toMatchObject([{ lastOdometerKm: 60 }]);
  });

  test.each([
    ["what the typo should have been", 150_100, 150_200],
    ["what the odometer shows by now", 150_400, 150_400],
  ])(
    "frees a report that a typo had refused an hour before, when it is %s",
    async (_name, recordedKm, lastKm) => {
      const vehicleId = await suite.server.dispatch.addVehicle();
      await arrive(await aboutToArrive(vehicleId), 1_501_000, Date.now() - DAY_MS);
      const [trip, madeAt] = [await aboutToArrive(vehicleId), Date.now() - 3_600_000];
      await record(vehicleId, { odometerKm: 1_501_300 });
      expect(await arrive(trip, 150_200, madeAt)).toBe("422 invalid odometerKm");

      await record(vehicleId, { odometerKm: recordedKm });
      expect(await arrive(trip, 150_200, madeAt)).toBe("200");
      expect(await trip.driver.tasks()).toMatchObject([{ lastOdometerKm: lastKm }]);
    },
  );

  test("counts from its own time, so a late report from before it meets the old instrument", async () => {
    const vehicleId = await suite.server.dispatch.addVehicle({ odometerKm: 639_000 });
    const trip = await aboutToArrive(vehicleId);
    await record(vehicleId, { odometerKm: 12, at: iso(Date.now() - DAY_MS) });
    expect(await arrive(trip, 60, Date.now() - 2 * DAY_MS)).toBe("422 invalid odometerKm");
    expect(await arrive(trip, 639_900, Date.now() - 2 * DAY_MS)).toBe("200");
    expect(await trip.driver.tasks()).toMatchObject([{ lastOdometerKm: 12 }]);
  });
});

test("within a task readings go in step order, also when an undone arrival is dated after a later one", async () => {
  const trip = await aboutToArrive(await suite.server.dispatch.addVehicle());
  const { id } = await trip.driver.reportNext(trip.taskId, {
    odometerKm: 1000,
    at: iso(Date.now() - 2 * DAY_MS),
  });
  await suite.server.dispatch.correct(trip.taskId, id, { undo: true });
  expect(await arrive(trip, 1000)).toBe("200");
  await trip.driver.reportUntil(trip.taskId, "en_route_to_unloading");
  expect(await arrive(trip, 999, Date.now() - DAY_MS)).toBe("422 invalid odometerKm");
  expect(await arrive(trip, 1400, Date.now() - DAY_MS)).toBe("200");
  expect(await trip.driver.tasks()).toMatchObject([{ lastOdometerKm: 1400 }]);
});

test("a stop put ahead of a waiting report, and so visited after it, does not refuse its reading", async () => {
  const { dispatch } = suite.server;
  const trip = await aboutToArrive(await dispatch.addVehicle());
  await arrive(trip, 1000, Date.now() - 2 * DAY_MS);
  await trip.driver.reportUntil(trip.taskId, "en_route_to_unloading");
  const [load, unload] = (await dispatch.task(trip.taskId)).points;
  const inserted = { seq: 2, kind: "unload", address: "Inserted", lat: 53, lng: 20 };
  await dispatch.editTask(trip.taskId, { points: [load, inserted, { ...unload, seq: 3 }] });
  await arrive(trip, 1600);
  await trip.driver.reportNext(trip.taskId);
  expect(await arrive(trip, 1400, Date.now() - DAY_MS)).toBe("200");
  expect(await trip.driver.tasks()).toMatchObject([{ lastOdometerKm: 1600 }]);
});
