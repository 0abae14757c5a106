import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFileSync, readdirSync, statSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import {
  type Json,
  PASSWORD,
  TestDriver,
  type TestServer,
  TestSocket,
  channelOf,
  eventually,
  iso,
  makeJpeg,
  pageOf,
  photoForm,
  pingBody,
  regionalChannel,
  startServer,
  succeeded,
  taskBody,
  threadBetween,
} from "./support";
import { readEveryTable } from "./support/every-table";
import { driverOnTask, outcome } from "./support/suite";

let server: TestServer;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.close());

const erase = (id: string) => server.dispatch.post(`/dispatch/drivers/${id}/erase`);

const DETAILS = {
  fullName: "Zygfryd Quaszczyk",
  login: "quiet.heron",
  phone: "+48699887766",
  licenceNo: "LIC-ZQ-7731",
  licenceCategory: "CATEGORY-ZQ",
  plate: "PLATE-ZQ-19",
};
const [WORDS, REASON, LAT] = ["my private words", "a private reason", 47.7654321];
const TRACES = [...Object.values(DETAILS), ...DETAILS.fullName.split(" "), WORDS, REASON, String(LAT)];
const holdsTrace = (content: string) =>
  TRACES.some((trace) => content.toLowerCase().includes(trace.toLowerCase()));

function storedFiles() {
  const { dataDir } = server.options;
  const paths = readdirSync(dataDir, { recursive: true }).map((name) => join(dataDir, String(name)));
  return paths.filter((path) => statSync(path).isFile());
}

async function tablesWithTraces() {
  const tables = await readEveryTable(server.app.services.db);
  return Object.keys(tables)
    .filter((name) => tables[name].some(holdsTrace))
    .sort();
}

/** A driver who registered, and then used everything that stores something. */
async function driverWithAPast() {
  const { dispatch } = server;
  const [driver, peer] = [await TestDriver.register(server.url, DETAILS), await dispatch.addDriver()];
  await dispatch.setApproval(driver.id, "approved");

  const handedOver = await dispatch.assignTask(driver.id);
  const loaded = await driver.reportUntil(handedOver.id, "loaded");
  await dispatch.correct(handedOver.id, loaded.id, { weightKg: 900 });
  const cancelled = await dispatch.assignTask(driver.id);
  await driver.reportNext(cancelled.id);
  for (const { id } of [handedOver, cancelled])
    await succeeded(driver.post("/pings", pingBody(id, Date.now(), { lat: LAT })));
  await succeeded(driver.post("/check-in", { sharing: "on", batteryPct: 40 }));
  const incident = {
    id: randomUUID(),
    type: "delay",
    at: iso(Date.now()),
    photoIds: [await driver.uploadPhoto()],
  };
  await succeeded(driver.post("/incidents", incident));
  await succeeded(
    dispatch.put(`/dispatch/drivers/${driver.id}`, { ...DETAILS, vehicleId: await dispatch.addVehicle() }),
  );
  await dispatch.reassignTask(handedOver.id, peer.id);
  await succeeded(peer.post("/pings", pingBody(handedOver.id, Date.now())));
  await dispatch.cancelTask(cancelled.id);

  const [socket, peerSocket] = [await TestSocket.open(driver), await TestSocket.open(peer)];
  const thread = await threadBetween(driver, peer);
  for (const channelId of [
    thread,
    (await channelOf(driver, "general")).id,
    await regionalChannel(server, driver, peer),
  ]) {
    await succeeded(driver.delete(`/messages/${(await socket.say(channelId, WORDS)).id}`));
    await socket.say(channelId, WORDS, { photoId: await driver.uploadPhoto() });
    const { id } = await socket.say(channelId, WORDS, { lat: LAT, lng: 20 });
    await peerSocket.say(channelId, "An answer", { replyToId: id });
  }
  const asked = await socket.say((await channelOf(driver, "support")).id, WORDS);
  await succeeded(
    dispatch.post(`/dispatch/drivers/${driver.id}/messages`, { text: "Noted", replyToId: asked.id }),
  );

  await driver.uploadPhoto();
  const piece = { id: randomUUID(), offset: "0", size: "100000" };
  await succeeded(driver.post("/photos", photoForm(await makeJpeg(), piece)));
  await server.anonymous.post("/auth/login", { login: DETAILS.login, password: "mistyped-1" });
  await dispatch.setApproval(driver.id, "rejected", REASON);
  const keptPhotoIds = [...loaded.photoIds, ...incident.photoIds];
  return { driver, peer, socket, peerSocket, thread, handedOver, keptPhotoIds };
}

test("no table or file keeps a trace of an erased driver, and the freight record stays whole", async () => {
  const { dispatch } = server;
  const { driver, peer, handedOver, keptPhotoIds } = await driverWithAPast();
  const [feed, { events }] = [await dispatch.feed(), await dispatch.task(handedOver.id)];
  expect(await tablesWithTraces()).toEqual(["attempts", "feed", "messages", "pings", "users", "vehicles"]);

  await succeeded(erase(driver.id));
  expect(await tablesWithTraces()).toEqual([]);
  expect(storedFiles().filter((path) => holdsTrace(readFileSync(path, "latin1")))).toEqual([]);
  expect(storedFiles().filter((path) => path.includes("photos"))).toHaveLength(2 * keptPhotoIds.length);
  expect(await readEveryTable(server.app.services.db)).toMatchObject({ phones: [], partialPhotos: [] });

  for (const id of keptPhotoIds) expect((await dispatch.get(`/dispatch/photos/${id}`)).status).toBe(200);
  expect((await dispatch.task(handedOver.id)).events).toEqual(events);
  expect(await dispatch.track(handedOver.id)).toMatchObject([{ driverId: peer.id }]);
  const outline = ({ data, ...entry }: Json) => ({
    ...entry,
    data: ["driver.registered", "message.posted"].includes(entry.type) ? Object.keys(data) : data,
  });
  expect((await dispatch.feed()).map(outline)).toEqual(feed.map(outline));
});

test("what was still arriving over a slow link is not stored after the erasure", async () => {
  const { driver, task } = await driverOnTask(server);
  const ping = pingBody(task.id, Date.now());
  await driver.reportUntil(task.id, "completed");
  const before = await readEveryTable(server.app.services.db);
  const lookUps = jest.spyOn(server.app.services.sessions, "find");
  const calls = Object.entries({
    "/pings": Response.json(ping),
    "/check-in": Response.json({ batteryPct: 40 }),
    "/photos": new Response(photoForm(await makeJpeg())),
  }).map(([path, body]) => {
    const headers = { ...Object.fromEntries(body.headers), authorization: `Bearer ${driver.token}` };
    const call = request(server.url + path, { method: "POST", headers });
    call.flushHeaders();
    return async () => (await once(call.end(Buffer.from(await body.arrayBuffer())), "response"))[0].resume();
  });
  await eventually(() => expect(lookUps).toHaveBeenCalledTimes(calls.length));

  await succeeded(erase(driver.id));
  for (const finish of calls) await finish();
  const { pings, phones, photos } = await readEveryTable(server.app.services.db);
  expect({ pings, phones, photos }).toEqual({ pings: [], phones: [], photos: before.photos });
});

test("other drivers' phones are told to drop the messages, and keep their own", async () => {
  const { driver, peer, peerSocket, thread } = await driverWithAPast();
  await succeeded(erase(driver.id));
  await peerSocket.next("message.removed", { channelId: thread, seq: 3, removalSeq: 3 });
  expect((await pageOf(peer, thread)).map(({ text }) => text)).toEqual(["", "", "", "An answer"]);
  expect(await channelOf(peer, thread)).toMatchObject({ title: "Former driver", lastRemovalSeq: 3 });
});

test("the account ends for good, its login is free, and erasing again changes nothing", async () => {
  const { dispatch } = server;
  const driver = await dispatch.addDriver();
  const socket = await TestSocket.open(driver);
  const erased = await succeeded(erase(driver.id));

  expect(await socket.closed).toBe(4401);
  expect(await outcome(driver.get("/me"))).toBe("401 unauthorized");
  for (const { login } of [driver, erased])
    expect(await outcome(server.anonymous.post("/auth/login", { login, password: PASSWORD }))).toBe(
      "401 unauthorized",
    );
  const path = `/dispatch/drivers/${driver.id}`;
  expect(await outcome(dispatch.put(path, { ...driver.user, password: PASSWORD }))).toBe("422 driver_erased");
  expect(await outcome(dispatch.post(`${path}/approval`, { approval: "approved" }))).toBe(
    "422 driver_erased",
  );
  expect(await outcome(dispatch.put(`/dispatch/tasks/${randomUUID()}`, taskBody(driver.id)))).toBe(
    "422 invalid driverId",
  );

  expect(await succeeded(erase(driver.id))).toEqual(erased);
  expect(await dispatch.issueDriver({ login: driver.login })).toMatchObject({ login: driver.login });
});

test("a fleet's vehicle keeps its plate, and so does a registered one that another driver now has", async () => {
  const { dispatch } = server;
  const drivers = [await dispatch.addDriver(), await TestDriver.register(server.url)];
  await dispatch.issueDriver({ vehicleId: drivers[1].user.vehicleId });
  for (const { id, user } of drivers) {
    await succeeded(erase(id));
    expect((await dispatch.get(`/dispatch/vehicles/${user.vehicleId}`)).body.plate).toBe("WX 4821K");
  }
});

test("a driver with an open task, or an unknown one, is not erased", async () => {
  const { driver } = await driverOnTask(server);
  expect(await outcome(erase(driver.id))).toBe("422 task_open");
  expect((await driver.get("/me")).body).toEqual(driver.user);
  expect(await outcome(erase(randomUUID()))).toBe("404 not_found");
});
