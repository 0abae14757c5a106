// What the migration adds to the tasks and reports of version 0.1.
import { stopOf } from "@haulpost/core";
import { startOnReleasedStore } from "./released/server";
import { type Json, type TestServer, succeeded } from "./support";

let server: TestServer;
let tasks: Json[];
beforeAll(async () => {
  server = await startOnReleasedStore();
  tasks = await succeeded(server.dispatch.get("/dispatch/tasks"));
});
afterAll(() => server.close());

test("old reports gain their stop and truck, alike in their task and in the feed", async () => {
  const feed = await server.dispatch.feed("status.reported");
  const reports = tasks.flatMap((task) => task.events.map((event: Json) => ({ task, event })));
  expect(reports.length).toBeGreaterThan(20);
  for (const { task, event } of reports) {
    const point = task.points.find(({ id }: Json) => id === event.pointId);
    expect(event).toMatchObject({ stop: point ? stopOf(point) : null, vehicleId: expect.any(String) });
    expect(feed.find(({ data }) => data.id === event.id)!.data).toMatchObject({
      stop: event.stop,
      vehicleId: event.vehicleId,
      taskNumber: task.number,
    });
  }
});

test("an old task that is sent again as it was first sent does not change", async () => {
  for (const task of tasks) {
    const points = task.points.map((point: Json) => ({ ...point, id: null, timeZone: null }));
    expect(await server.dispatch.editTask(task.id, { points, vehicleId: null })).toMatchObject(task);
  }
});

test("an old open task follows its driver's truck if the two matched", async () => {
  const driver = await succeeded(
    server.dispatch.get(`/dispatch/drivers/${tasks.find(({ number }) => number === "under-way").driverId}`),
  );
  const open = tasks.filter(
    (task) => task.driverId === driver.id && !task.withdrawn && task.status !== "completed",
  );
  const vehicleId = await server.dispatch.addVehicle();
  await succeeded(server.dispatch.put(`/dispatch/drivers/${driver.id}`, { ...driver, vehicleId }));
  const moved = await Promise.all(open.map(async ({ id }) => (await server.dispatch.task(id)).vehicleId));
  expect(moved).toContain(vehicleId);
  expect(moved).toEqual(
    open.map((task) => (task.vehicleId === driver.vehicleId ? vehicleId : task.vehicleId)),
  );
});
