import { metresBetween, unpackLine } from "@haulpost/core";
import fc from "fast-check";
import { SHOWN } from "../../../../packages/client/__tests__/released/phone";
import { startOnReleasedStore } from "../released/server";
import { type Json, TestDriver, TestSocket, channelOf, pointsOf, succeeded, threadBetween } from "../support";
import { takeBackup } from "../support/backup";
import { DAY_MS, atOnce, driverOnTask, serverForSuite } from "../support/suite";
import { checkInsOf, longRoute } from "./phone";

const suite = serverForSuite();
const numbers = ({ tasks = [] }: Json) => tasks.map(({ number }: Json) => number);
const NOTHING = { now: expect.any(Number) };

async function phoneOnTask(changes?: object) {
  const cast = await driverOnTask(suite.server, changes);
  const checkIn = checkInsOf(cast.driver);
  return { ...cast, checkIn, first: await checkIn() };
}

test("the first answer has the store, the user and the tasks, and the next only the time", async () => {
  const { driver, checkIn, first } = await phoneOnTask();
  const [task] = await driver.tasks();
  expect(first).toEqual({
    ...NOTHING,
    cursor: expect.any(String),
    storeId: expect.any(String),
    user: driver.user,
    tasks: [{ ...task, route: undefined, routeKey: null, endedAt: null }],
  });
  expect(await checkIn()).toEqual(NOTHING);
});

test("a cancellation comes without the route, and ahead of everything else", async () => {
  const { dispatch, driver, task, checkIn } = await phoneOnTask({ route: longRoute() });
  await dispatch.assignTask(driver.id, { number: "next" });
  await dispatch.cancelTask(task.id);
  const answer = await checkIn({ maxBytes: 0 });
  expect(answer).toMatchObject({
    more: true,
    tasks: [{ id: task.id, withdrawn: "cancelled", endedAt: expect.any(String) }],
  });
  expect(JSON.stringify(answer).length).toBeLessThan(2000);
  expect(numbers(await checkIn())).toEqual(["next"]);
});

test("a new phone gets the open tasks, then those of the last week, newest first", async () => {
  const { dispatch } = suite.server;
  const [driver, other] = [await dispatch.addDriver(), await dispatch.issueDriver()];
  const assign = async (number: string) => (await dispatch.assignTask(driver.id, { number })).id;
  await assign("open 1");
  await dispatch.cancelTask(await assign("long cancelled"));
  await dispatch.reassignTask(await assign("long reassigned"), other.id);
  suite.clock.advance(8 * DAY_MS);
  await dispatch.cancelTask(await assign("past 1"));
  await dispatch.reassignTask(await assign("past 2"), other.id);
  await assign("open 2");
  const checkIn = checkInsOf(driver);
  const pages = [await checkIn({ maxBytes: 1 })];
  while (pages.at(-1).more) pages.push(await checkIn({ maxBytes: 1 }));
  expect(pages.map(numbers)).toEqual([["open 1"], ["open 2"], ["past 2"], ["past 1"]]);
});

test("a large task comes in parts that fit the budget, from its start again once it changes", async () => {
  const { dispatch, driver, checkIn } = await phoneOnTask();
  const points = pointsOf(...Array(30).fill("load"), "unload").map((point) => ({
    ...point,
    notes: "я🚚".repeat(150),
  }));
  const { id } = await dispatch.assignTask(driver.id, { points });
  const after = ({ key, offset, text }: Json) =>
    checkIn({ maxBytes: 6000, part: { key, offset: offset + text.length } });
  const outdated = await after((await checkIn({ maxBytes: 6000 })).part);
  await dispatch.editTask(id, { cargoDescription: "Timber" });
  await dispatch.assignTask(driver.id, { number: "next" });

  const answers = [await after(outdated.part)];
  while (!answers.at(-1).part.isLast) answers.push(await after(answers.at(-1).part));
  const { tasks } = await checkInsOf(driver)({ maxBytes: 200_000 });
  expect(JSON.parse(answers.map(({ part }) => part.text).join(""))).toEqual(tasks[1]);
  expect(answers.every((answer) => answer.more && Buffer.byteLength(JSON.stringify(answer)) < 8000)).toBe(
    true,
  );
  expect(numbers(await checkIn())).toEqual(["next"]);
});

test("a phone that was off for weeks still hears that its task ended", async () => {
  const { dispatch, task, checkIn } = await phoneOnTask();
  await dispatch.cancelTask(task.id);
  suite.clock.advance(20 * DAY_MS);
  expect((await checkIn()).tasks).toMatchObject([{ withdrawn: "cancelled" }]);
});

test("a version that an acknowledgement gave is not sent again, but a later one is", async () => {
  const { dispatch, driver, task, checkIn } = await phoneOnTask();
  const report = async () => {
    const { version } = await succeeded(driver.post("/status-events", await driver.draftNext(task.id)));
    return { versions: [{ taskId: task.id, version }] };
  };
  expect(numbers(await checkIn(await report()))).toEqual([]);
  const held = await report();
  await dispatch.editTask(task.id, { number: "edited" });
  expect(numbers(await checkIn(held))).toEqual(["edited"]);
});

test("another driver's reading of the same truck arrives without the tasks", async () => {
  const { dispatch, driver, checkIn } = await phoneOnTask();
  const { vehicleId } = driver.user;
  const mate = await dispatch.addDriver({ vehicleId });
  await mate.reportUntil((await dispatch.assignTask(mate.id)).id, "arrived_at_loading");
  const answer = await checkIn();
  expect([answer.tasks, answer.odometers]).toMatchObject([
    undefined,
    [{ vehicleId, lastOdometerKm: 150_000 }],
  ]);
  expect(await checkIn()).toEqual(NOTHING);
});

test("a pending driver checks in, and hears of a message and of their approval", async () => {
  const { dispatch, url } = suite.server;
  const driver = await TestDriver.register(url);
  const checkIn = checkInsOf(driver);
  expect((await checkIn()).user.approval).toBe("pending");
  await succeeded(dispatch.post(`/dispatch/drivers/${driver.id}/messages`, { text: "Send your licence" }));
  expect(await checkIn()).toEqual({ ...NOTHING, chatMark: 1 });
  await dispatch.setApproval(driver.id, "approved");
  await dispatch.assignTask(driver.id);
  expect(await checkIn()).toMatchObject({ user: { approval: "approved" }, tasks: [{ status: "assigned" }] });
});

test("the chat mark moves for a direct message, and not for talk in General", async () => {
  const { dispatch, driver, checkIn } = await phoneOnTask();
  const mate = await dispatch.addDriver();
  const socket = await TestSocket.open(mate);
  await socket.say((await channelOf(mate, "general")).id, "Fog on the A2");
  expect(await checkIn()).toEqual(NOTHING);
  await socket.say(await threadBetween(mate, driver), "Coffee?");
  expect(await checkIn()).toEqual({ ...NOTHING, chatMark: 1 });
  socket.raw.close();
});

test("a cursor from before a restore starts again, whatever versions the phone holds", async () => {
  const { task, checkIn, first } = await phoneOnTask();
  await (await takeBackup(suite.server)).restore();
  const answer = await checkIn({ versions: [{ taskId: task.id, version: task.version }] });
  expect(answer).toMatchObject({ storeId: expect.any(String), tasks: [{ id: task.id }] });
  expect(answer.storeId).not.toBe(first.storeId);
});

test("a cursor that is ahead, or no cursor at all, starts again", async () => {
  const { checkIn, first } = await phoneOnTask();
  for (const cursor of [first.cursor.replace(/\d+\.0$/, "99.0"), "nonsense"])
    expect(await checkIn({ cursor })).toEqual({ ...first, ...NOTHING });
});

test("whatever changes between the pages, the phone ends with the server's tasks", async () => {
  const { dispatch } = suite.server;
  const other = await dispatch.issueDriver();
  const actions = ["assign", "edit", "cancel", "take", "give back", "page"] as const;
  const script = fc.array(fc.tuple(fc.constantFrom(...actions), fc.nat()), { minLength: 20, maxLength: 25 });
  const property = fc.asyncProperty(script, async (steps) => {
    const driver = await dispatch.addDriver();
    const [checkIn, held, open] = [checkInsOf(driver), {}, []];
    const page = async () => {
      const { tasks = [], more } = await checkIn({ maxBytes: 0 });
      for (const { id, version } of tasks) held[id] = version;
      return more;
    };
    for (const [action, pick] of steps) {
      const id = open[pick % open.length];
      if (action === "page") await page();
      else if (action === "assign" || !id) open.push((await dispatch.assignTask(driver.id)).id);
      else if (action === "edit") await dispatch.editTask(id, { number: `T-${pick}` });
      else if (action === "cancel") await dispatch.cancelTask(open.splice(open.indexOf(id), 1)[0]);
      else await dispatch.reassignTask(id, action === "take" ? other.id : driver.id);
    }
    while (await page());
    expect(held).toEqual(Object.fromEntries((await driver.tasks()).map(({ id, version }) => [id, version])));
  });
  await fc.assert(property, { seed: 12, numRuns: 6 });
}, 60_000);

test("tasks swapped between two drivers at once all reach both phones", async () => {
  const { dispatch } = suite.server;
  const drivers = await atOnce(2, () => dispatch.addDriver());
  const tasks = await atOnce(8, (index) => dispatch.assignTask(drivers[index % 2].id));
  const checkIns = drivers.map(checkInsOf);
  for (const checkIn of checkIns) await checkIn();
  await atOnce(8, (index) => dispatch.reassignTask(tasks[index].id, drivers[(index + 1) % 2].id));
  for (const checkIn of checkIns) expect((await checkIn()).tasks).toHaveLength(8);
});

test("a route comes by itself, in a few kilobytes that keep its shape", async () => {
  const route = longRoute();
  const { driver, task, first } = await phoneOnTask({ route });
  const { routeKey, packed } = await succeeded(driver.get(`/tasks/${task.id}/route`));
  const line = unpackLine(packed);
  expect(routeKey).toBe(first.tasks[0].routeKey);
  expect(packed.length).toBeLessThan(6000);
  expect([line[0], line.at(-1)]).toEqual([route[0], route.at(-1)]);
  const lengthOf = (points) =>
    points.slice(1).reduce((sum, to, index) => sum + metresBetween(points[index], to), 0);
  expect(lengthOf(line) / lengthOf(route)).toBeGreaterThan(0.99);
});

test("a route's key changes only with the route, and a former driver keeps the old one", async () => {
  const { dispatch, driver, task, checkIn, first } = await phoneOnTask({ route: longRoute(10) });
  const keyAfter = async (changes: object) => {
    await dispatch.editTask(task.id, changes);
    return (await checkIn()).tasks[0].routeKey;
  };
  expect(await keyAfter({ number: "edited" })).toBe(first.tasks[0].routeKey);
  const key = await keyAfter({ route: longRoute(11) });
  expect(key).not.toBe(first.tasks[0].routeKey);
  await dispatch.editTask(task.id, { driverId: (await dispatch.issueDriver()).id, route: longRoute(12) });
  expect((await driver.get(`/tasks/${task.id}/route`)).body.routeKey).toBe(key);
});

test("the tasks of a store of version 0.1 come too", async () => {
  const server = await startOnReleasedStore();
  try {
    const driver = new TestDriver(server.url, SHOWN.token, SHOWN.user);
    const expected = numbers({ tasks: await driver.tasks() }).sort();
    expect(expected).toContain("reassigned");
    expect(numbers(await checkInsOf(driver)({ maxBytes: 200_000 })).sort()).toEqual(expected);
  } finally {
    await server.close();
  }
});
