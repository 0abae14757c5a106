import { randomUUID } from "node:crypto";
import { taskInputSchema } from "@haulpost/core";
import { TestDriver, pointsOf, taskBody } from "./support";
import { DAY_MS, atOnce, driverOnTask, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();
const putTask = (id: string, body: object) => suite.server.dispatch.put(`/dispatch/tasks/${id}`, body);

function watchChanges(taskId: string) {
  const changes: string[][] = [];
  suite.server.app.services.eventBus.on("task-changed", (change) => {
    if (change.taskId === taskId) changes.push([change.kind, change.driverId]);
  });
  return changes;
}

test("a new task reaches its driver alone, with their vehicle, ordered points and times in UTC", async () => {
  const points = pointsOf("load", "unload", "return").reverse();
  const { dispatch, driver, task } = await driverOnTask(suite.server, {
    points,
    windowStart: "2027-01-06T08:00:00+02:00",
  });
  expect(await driver.tasks()).toMatchObject([
    {
      id: task.id,
      status: "assigned",
      vehicleId: driver.user.vehicleId,
      windowStart: "2027-01-06T06:00:00.000Z",
      points: [{ kind: "load" }, { kind: "unload" }, { kind: "return" }],
      route: null,
      distanceKm: 26.1,
      events: [],
      withdrawn: null,
    },
  ]);
  expect(await (await dispatch.addDriver()).tasks()).toEqual([]);
});

test.each(["08:00+02:00", "06:00Z", "08:00:00+0200", "01:00:00.0000000-05", "11:30+0530"])(
  "a time written as %s is read",
  async (time) => {
    const windowStart = `2020-01-06T${time}`;
    const { task } = await driverOnTask(suite.server, { windowStart });
    expect(task.windowStart).toBe("2020-01-06T06:00:00.000Z");
  },
);

test("a line of junk is read no further than its first mistake", () => {
  const route = [{ lat: 52, lng: 21 }, ...Array(100_000).fill({ lat: 91, lng: 21 })];
  expect(taskInputSchema.safeParse(taskBody(randomUUID(), { route })).error.issues).toMatchObject([
    { path: ["route", 1, "lat"] },
  ]);
});

test("the distance follows the dispatcher's line where there is one", async () => {
  const route = [
    { lat: 52, lng: 21 },
    { lat: 53, lng: 21 },
  ];
  expect((await driverOnTask(suite.server, { route })).task).toMatchObject({ route, distanceKm: 111.2 });
});

test("the same body, even sent at once, changes nothing and pushes nothing more", async () => {
  const driver = await suite.server.dispatch.issueDriver();
  const [id, body] = [randomUUID(), taskBody(driver.id)];
  const changes = watchChanges(id);
  const answers = await atOnce(4, () => putTask(id, body));
  for (const answer of answers) expect(answer.body).toEqual({ ...answers[0].body, version: 1 });

  const edited = await putTask(id, { ...body, cargoDescription: "Timber" });
  expect(edited.body).toMatchObject({ version: 2, points: answers[0].body.points });
  expect(changes).toEqual([
    ["assigned", driver.id],
    ["updated", driver.id],
  ]);
});

test.each([
  ["no unload", { points: pointsOf("load", "return") }, "points"],
  ["a load after an unload", { points: pointsOf("load", "unload", "load") }, "points"],
  ["101 points", { points: pointsOf("load", ...Array(100).fill("unload")) }, "points"],
  [
    "a point off the globe",
    { points: pointsOf("load", "unload").map((p) => ({ ...p, lat: 91 })) },
    "points.0.lat",
  ],
  ["a window that ends first", { windowEnd: "2020-01-01T00:00:00Z" }, "windowEnd"],
  ["a time with no offset", { windowStart: "2027-01-06T08:00:00" }, "windowStart"],
  ["an unknown driver", { driverId: randomUUID() }, "driverId"],
  ["an unknown vehicle", { vehicleId: randomUUID() }, "vehicleId"],
])("a task with %s is refused", async (_name, changes, field) => {
  const driver = await suite.server.dispatch.addDriver();
  expect(await outcome(putTask(randomUUID(), taskBody(driver.id, changes)))).toBe(`422 invalid ${field}`);
  expect(await driver.tasks()).toEqual([]);
});

test("a pending driver cannot be given a task", async () => {
  const { id } = await TestDriver.register(suite.server.url);
  expect(await outcome(putTask(randomUUID(), taskBody(id)))).toBe("422 invalid driverId");
});

test("an edit can change the road ahead, but not what is behind the driver", async () => {
  const { driver, task } = await driverOnTask(suite.server);
  await driver.reportUntil(task.id, "en_route_to_unloading");
  const [load, unload] = task.points;
  const extra = { ...unload, id: null, seq: 2 };
  const edit = (...points: object[]) => outcome(putTask(task.id, { ...task, points }));

  expect(await edit({ ...load, address: "Elsewhere" }, unload)).toBe("422 invalid points");
  expect(await edit({ ...load, id: randomUUID() }, unload)).toBe("422 invalid points");
  expect(await edit(load, { ...extra, kind: "load" }, { ...unload, seq: 3 })).toBe("422 invalid points");
  expect(await edit(load, extra, { ...unload, seq: 3 })).toBe("200");
  const [{ points, status }] = await driver.tasks();
  expect(status).toBe("en_route_to_unloading");
  expect(points.map(({ id }) => id === unload.id)).toEqual([false, false, true]);
});

test("a new driver carries on from the history, and the old one keeps the task as it was", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const next = await dispatch.addDriver();
  await driver.reportUntil(task.id, "arrived_at_loading");
  const [before] = await driver.tasks();
  const changes = watchChanges(task.id);

  await dispatch.reassignTask(task.id, next.id);
  expect(changes).toEqual([
    ["reassigned", driver.id],
    ["assigned", next.id],
  ]);
  expect((await next.reportNext(task.id)).status).toBe("loaded");
  await dispatch.editTask(task.id, { cargoDescription: "Something new" });
  expect(await driver.tasks()).toEqual([
    {
      ...before,
      withdrawn: "reassigned",
      version: before.version + 1,
      updatedAt: expect.any(String),
      changes: [expect.objectContaining({ edits: [{ kind: "reassigned" }] })],
    },
  ]);

  await dispatch.reassignTask(task.id, driver.id);
  expect(await driver.tasks()).toMatchObject([{ withdrawn: null, status: "loaded" }]);
});

test("cancelling is told once, and an ended task takes no edit", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server);
  const changes = watchChanges(task.id);
  const cancelled = await dispatch.cancelTask(task.id, "Order withdrawn");
  expect(cancelled).toMatchObject({ withdrawn: "cancelled", cancelReason: "Order withdrawn", version: 2 });
  expect((await dispatch.post(`/dispatch/tasks/${task.id}/cancel`)).body).toEqual(cancelled);
  expect(changes).toEqual([["cancelled", driver.id]]);
  expect(await outcome(putTask(task.id, { ...task, number: "T-2" }))).toBe("422 task_ended");

  const done = await dispatch.assignTask(driver.id);
  await driver.reportUntil(done.id, "completed");
  expect(await outcome(dispatch.post(`/dispatch/tasks/${done.id}/cancel`))).toBe("422 task_ended");
});

test("a driver sees an ended task for 7 days, and an open one for as long as it is open", async () => {
  const { dispatch, driver, task: open } = await driverOnTask(suite.server);
  const [completed, cancelled, reassigned] = await atOnce(3, () => dispatch.assignTask(driver.id));
  await driver.reportUntil(completed.id, "completed");
  await dispatch.cancelTask(cancelled.id);
  await dispatch.reassignTask(reassigned.id, (await dispatch.issueDriver()).id);
  suite.clock.advance(6 * DAY_MS);
  expect(await driver.tasks()).toHaveLength(4);
  suite.clock.advance(2 * DAY_MS);
  expect(await driver.tasks()).toMatchObject([{ id: open.id }]);
});

test("paging through the list gives every task once", async () => {
  const { dispatch, driver } = await driverOnTask(suite.server);
  await atOnce(9, () => dispatch.assignTask(driver.id));
  const idsAt = async (query: string): Promise<string[]> =>
    (await dispatch.get(`/dispatch/tasks?${query}`)).body.map(({ id }) => id);
  const paged: string[] = [];
  for (
    let page = await idsAt("limit=4");
    page.length > 0;
    page = await idsAt(`limit=4&before=${page.at(-1)}`)
  )
    paged.push(...page);
  expect(paged.length).toBeGreaterThanOrEqual(10);
  expect(paged).toEqual(await idsAt("limit=200"));
});

test.each([randomUUID(), "not-an-id"])("a task that does not exist is not found (%#)", async (id) => {
  expect(await outcome(suite.server.dispatch.get(`/dispatch/tasks/${id}`))).toBe("404 not_found");
});

test("the list is filtered by number, driver and whether a task is open", async () => {
  const { dispatch, driver, task } = await driverOnTask(suite.server, { number: "F-1" });
  const ended = await dispatch.cancelTask((await dispatch.assignTask(driver.id, { number: "F-2" })).id);
  const idsAt = async (query: string) =>
    (await dispatch.get(`/dispatch/tasks?${query}`)).body.map(({ id }) => id);
  expect(await idsAt("number=F-2")).toEqual([ended.id]);
  expect((await idsAt(`driverId=${driver.id}`)).sort()).toEqual([ended.id, task.id].sort());
  expect(await idsAt(`driverId=${driver.id}&open=true`)).toEqual([task.id]);
  expect(await idsAt(`driverId=${driver.id}&open=false`)).toEqual([ended.id]);
  expect(await outcome(dispatch.get("/dispatch/tasks?open=perhaps"))).toBe("422 invalid open");
});
