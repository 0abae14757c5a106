import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";
import { sql } from "kysely";
import { type Json, TestDriver, iso, startServer, succeeded } from "../support";
import { atOnce, driverOnTask, feedAbout, serverForSuite } from "../support/suite";
import { batchOf, checkInsOf } from "./phone";

const suite = serverForSuite();

async function phoneUnderWay(server = suite.server) {
  const cast = await driverOnTask(server);
  const accepted = await cast.driver.reportNext(cast.task.id);
  const phone = async () =>
    (await succeeded(cast.dispatch.get("/dispatch/phones"))).find(
      ({ driverId }: Json) => driverId === cast.driver.id,
    );
  return { ...cast, accepted, phone, checkIn: checkInsOf(cast.driver) };
}

const accident = (changes: object = {}) => ({
  ...{
    id: randomUUID(),
    type: "accident",
    comment: "Jackknifed",
    lat: 52.2,
    lng: 21.01,
    at: iso(Date.now()),
  },
  ...changes,
});
const ago = (count: number) =>
  Array.from({ length: count }, (_, index) => Date.now() - (count - index) * 8000);

test("each batch of pings has its own outcome", async () => {
  const { dispatch, driver, task, checkIn } = await phoneUnderWay();
  const cancelled = await dispatch.cancelTask((await dispatch.assignTask(driver.id)).id);
  const { pings } = await checkIn({
    pings: [
      { taskId: task.id, packed: "?" },
      batchOf(cancelled.id, Date.now()),
      batchOf(task.id, ...ago(600)),
      null,
      batchOf(task.id, ...ago(600)),
      batchOf(randomUUID(), Date.now()),
    ],
  });
  expect(pings).toEqual(["invalid", "task_changed", "stored", "invalid", "too_large", "not_found"]);
  expect(await dispatch.track(task.id)).toHaveLength(600);
});

test("the newest ping is the position before its backlog arrives, and is stored once", async () => {
  const { dispatch, task, checkIn } = await phoneUnderWay();
  const times = ago(30);
  await checkIn({ pings: [batchOf(task.id, ...times.slice(0, 5)), batchOf(task.id, times[29])] });
  const positions = await succeeded(dispatch.get("/dispatch/positions"));
  expect(positions.find(({ taskId }: Json) => taskId === task.id).at).toBe(iso(times[29]));
  await atOnce(3, () => checkIn({ pings: [batchOf(task.id, ...times)] }));
  expect(await dispatch.track(task.id)).toHaveLength(30);
});

test("an incident is announced once, and reported later under the same id", async () => {
  const { driver, task, checkIn } = await phoneUnderWay();
  const incident = accident({ taskId: task.id, comment: "🚚".repeat(600) });
  for (const { announced } of await atOnce(3, () => checkIn({ incidents: [incident] })))
    expect(announced).toEqual([incident.id]);
  await succeeded(driver.post("/incidents", incident));
  expect(await feedAbout(suite.server, incident.id)).toMatchObject([
    {
      type: "incident.announced",
      data: { ...incident, comment: "🚚".repeat(500), driverId: driver.id, taskNumber: task.number },
    },
    { type: "incident.reported", data: incident },
  ]);
});

test("one that was reported is not announced after it, and another driver cannot use its id", async () => {
  const { dispatch, driver, checkIn } = await phoneUnderWay();
  const incident = accident();
  await succeeded(driver.post("/incidents", incident));
  expect((await checkIn({ incidents: [incident] })).announced).toEqual([incident.id]);
  expect((await checkInsOf(await dispatch.addDriver())({ incidents: [incident] })).announced).toBeUndefined();
  expect(await feedAbout(suite.server, incident.id)).toMatchObject([{ type: "incident.reported" }]);
});

test("an incident names a task that was withdrawn, but not a stranger's", async () => {
  const { dispatch, task, checkIn } = await phoneUnderWay();
  const stranger = await driverOnTask(suite.server);
  await dispatch.reassignTask(task.id, stranger.driver.id);
  await checkIn({ incidents: [accident({ taskId: task.id }), accident({ taskId: stranger.task.id })] });
  expect((await dispatch.feed("incident.announced")).slice(-2)).toMatchObject([
    { data: { taskId: task.id } },
    { data: { taskId: null, taskNumber: null } },
  ]);
});

test("a driver who lost approval stores and announces nothing", async () => {
  const { dispatch, driver, task, checkIn } = await phoneUnderWay();
  await dispatch.setApproval(driver.id, "rejected", "Licence expired");
  const answer = await checkIn({ pings: [batchOf(task.id, Date.now())], incidents: [accident()] });
  expect([answer.pings, answer.announced, answer.tasks]).toEqual([["not_approved"], undefined, undefined]);
});

test("an invalid part is skipped, and the rest is taken", async () => {
  const { checkIn, phone } = await phoneUnderWay();
  const incident = accident();
  const body = {
    cursor: 7,
    batteryPct: -1,
    sharing: "no_fix",
    seen: "all",
    incidents: [{ id: 1 }, incident],
  };
  expect((await checkIn(body)).announced).toEqual([incident.id]);
  expect(await phone()).toMatchObject({ batteryPct: null, sharing: "no_fix" });
});

test("the dispatcher sees what a phone holds back, and that it signed out", async () => {
  const { driver, task, accepted, checkIn, phone } = await phoneUnderWay();
  expect(await phone()).toMatchObject({ signedIn: true, lastHeardAt: null });
  const state = {
    ...{ sharing: "no_permission", batteryPct: 4, waiting: { reports: 3, photos: 3, pings: 0 }, failed: 1 },
    statuses: [{ taskId: task.id, status: "loaded", at: iso(Date.now()) }],
  };
  await checkIn(state);
  expect(await phone()).toEqual({
    ...state,
    driverId: driver.id,
    signedIn: true,
    lastHeardAt: expect.any(String),
  });

  await checkIn();
  await TestDriver.signIn(driver.url, driver.login);
  await driver.post("/auth/logout");
  expect(await phone()).toMatchObject({
    ...{ signedIn: false, sharing: "not_started", waiting: { reports: 0 } },
    statuses: [{ taskId: task.id, status: "accepted", at: accepted.at }],
  });
  await suite.server.dispatch.cancelTask(task.id);
  expect(await phone()).toBeUndefined();
});

test("a task that the driver looked at is marked seen", async () => {
  const { dispatch, task, checkIn } = await phoneUnderWay();
  const { version } = await dispatch.editTask(task.id, { number: "edited" });
  await checkIn({ seen: [{ taskId: task.id, version }] });
  expect((await dispatch.task(task.id)).seenVersion).toBe(version);
});

test("with a full disk nothing is acknowledged, but the driver still gets the news", async () => {
  const server = await startServer({ databaseUrl: undefined });
  try {
    const { task, checkIn } = await phoneUnderWay(server);
    await sql`pragma max_page_count = 1`.execute(server.app.services.db);
    const answer = await checkIn({ pings: [batchOf(task.id, ...ago(900))] });
    expect(answer).toMatchObject({ pings: ["server_error"], tasks: [{ id: task.id }] });
  } finally {
    await server.close();
  }
});

test("a motorway check-in takes under 350 bytes of body and two headers, however many tasks there are", async () => {
  const { dispatch, driver, task, checkIn } = await phoneUnderWay();
  await atOnce(10, () => dispatch.assignTask(driver.id));
  const { cursor } = await checkIn({ maxBytes: 100_000 });
  const sent = {
    cursor,
    clock: Date.now(),
    sharing: "on",
    batteryPct: 80,
    pings: [batchOf(task.id, ...ago(4))],
  };
  const { body, headers } = await driver.post("/check-in", sent);
  expect(JSON.stringify([sent, body]).length).toBeLessThan(350);
  expect([...headers.keys()]).toEqual(["content-length", "content-type"]);
});

describe("gzip", () => {
  const postGzipped = ({ url, token }: TestDriver, body: Buffer) =>
    fetch(`${url}/check-in`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${token}`,
        "content-type": "application/json",
        "content-encoding": "gzip",
      },
      body,
    });

  test("is read in a request, and used for a long answer", async () => {
    const { driver, phone } = await phoneUnderWay();
    const answer = await postGzipped(driver, gzipSync(JSON.stringify({ batteryPct: 42 })));
    expect(answer.headers.get("content-encoding")).toBe("gzip");
    expect((await answer.json()).tasks).toHaveLength(1);
    expect((await phone()).batteryPct).toBe(42);
  });

  test.each([
    ["over 1 MB once inflated", gzipSync(`{"a":"${"x".repeat(2 ** 21)}"}`), 413, "too_large"],
    ["no gzip", Buffer.from("{}"), 400, "bad_request"],
    ["cut short", gzipSync("{}").subarray(0, 12), 400, "bad_request"],
  ])("that is %s is refused", async (_name, body, status, code) => {
    const answer = await postGzipped(await suite.server.dispatch.addDriver(), body);
    expect([answer.status, (await answer.json()).code]).toEqual([status, code]);
  });
});
