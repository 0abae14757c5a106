// Saving reports, and getting them and their photos to the dispatcher.
import { pointsOf } from "../../../apps/server/__tests__/support";
import { feedAbout, serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { NotSaved, describeError, draftOf } from "../src";
import { driveFor, nextStatusInput, phoneOnTask, reportNext, reportUntil } from "./support";

const suite = serverForSuite();
const HOUR_MS = 3_600_000;

test("a lost reply and its retry make one record, shown as sent", async () => {
  const { phone, taskId } = await phoneOnTask(suite.server);
  phone.network.fail("POST /status-events", "lost_reply", 1);
  phone.network.fail("POST /check-in", "lost_request", 2);
  const id = await reportNext(phone, taskId);
  expect(phone.task(taskId).syncState).toBe("pending");
  await phone.wait(5000);
  expect(phone.network.sentTo("POST /status-events")).toHaveLength(2);
  expect(phone.task(taskId).history).toMatchObject([{ id, syncState: "sent" }]);
  expect(await feedAbout(suite.server, id)).toHaveLength(1);
});

test("a report sent two hours late keeps its time", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  phone.goOffline();
  const at = new Date(phone.clock.now()).toISOString();
  await reportNext(phone, taskId);
  await phone.wait(2 * HOUR_MS);
  await phone.goOnline();
  expect((await dispatch.task(taskId)).events).toMatchObject([{ at }]);
});

test("a multi-stop task is worked offline across restarts, and each report keeps its own photos", async () => {
  const points = pointsOf("load", "load", "unload", "unload", "return");
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server, { points });
  phone.goOffline();
  while (phone.task(taskId).nextStep) {
    await reportNext(phone, taskId);
    phone.clock.jump(-HOUR_MS);
    await phone.launch();
  }
  const queued = phone.outbox.items.map(({ id, report }) => ({
    id,
    at: report.at,
    photoIds: report.photoIds,
  }));
  expect(queued).toHaveLength(13);
  expect(phone.photoFiles.files.size).toBe(4);

  await phone.goOnline();
  expect((await dispatch.task(taskId)).events).toMatchObject(queued);
  await phone.client.session.signOut();
  expect(phone.photoFiles.files.size).toBe(0);
  expect(phone.storage.keysWith("unsent/")).toEqual([]);
});

test("on a good link a photo does not wait for the answer to the pings before it, but its report does", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  phone.goOffline();
  await reportUntil(phone, taskId, "arrived_at_loading");
  await driveFor(phone, 100);
  await reportNext(phone, taskId);
  const replyAfter = new Promise<void>((resolve) => phone.clock.after(1000, resolve));
  phone.network.fault = ({ route }) => (route === "POST /pings" ? { replyAfter } : null);
  phone.client.setConnected(true);
  await phone.settle();
  expect(phone.network.routes().slice(-2)).toEqual(["POST /pings", "POST /photos"]);
  await phone.wait(1000);
  expect((await dispatch.task(taskId)).status).toBe("loaded");
  expect(phone.network.sentTo("POST /photos")).toHaveLength(1);
});

test("items go in creation order, a photo before its report, and neighbouring pings together", async () => {
  const { phone, taskId } = await phoneOnTask(suite.server);
  await reportUntil(phone, taskId, "arrived_at_loading");
  phone.goOffline();
  await driveFor(phone, 1300);
  await reportNext(phone, taskId);
  await driveFor(phone, 2);
  await phone.client.outbox.reportIncident({ type: "delay", comment: "", taskId, photos: [] });
  await phone.launch();

  phone.network.requests.length = 0;
  await phone.goOnline();
  expect(phone.network.routes().filter((route) => !/check-in|channels/.test(route))).toEqual([
    "POST /pings",
    "POST /pings",
    "POST /photos",
    "POST /status-events",
    "POST /pings",
    "POST /incidents",
  ]);
  expect(phone.network.sentPings().map((pings) => pings.length)).toEqual([1, 1000, 300, 2]);
});

test("two days of backlog drain in at most 100 requests", async () => {
  const points = pointsOf(...Array(5).fill("load"), ...Array(5).fill("unload"));
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server, { points });
  await reportUntil(phone, taskId, "en_route_to_loading");
  phone.goOffline();
  for (let report = 0; report < 20; report++) {
    await driveFor(phone, 450);
    const input = await nextStatusInput(phone, taskId);
    while (input.photos?.length && input.photos.length < 4) input.photos.push(await phone.takePhoto());
    await phone.client.outbox.reportStatus(input);
  }
  await phone.settle();
  expect(phone.photoFiles.files.size).toBeGreaterThanOrEqual(30);

  phone.network.requests.length = 0;
  await phone.goOnline();
  expect(phone.outbox).toMatchObject({ items: [], pingCount: 0 });
  expect(phone.network.requests.length).toBeLessThanOrEqual(100);
  expect(await dispatch.track(taskId)).toHaveLength(9000);
});

describe("a double tap", () => {
  test("makes one status, whether the second tap comes at once or after the first was sent", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    await reportUntil(phone, taskId, "arrived_at_loading");
    const input = await nextStatusInput(phone, taskId);
    const tap = () => phone.client.outbox.reportStatus(input);
    const ids = await Promise.all([tap(), tap()]);
    await phone.settle();
    expect(new Set([...ids, await tap()]).size).toBe(1);
    expect((await dispatch.task(taskId)).events).toHaveLength(4);
  });

  test("makes one incident, but the same words later are another", async () => {
    const { phone } = await phoneOnTask(suite.server);
    const tap = () =>
      phone.client.outbox.reportIncident({ type: "delay", comment: "Queue ", taskId: null, photos: [] });
    const ids = await Promise.all([tap(), tap()]);
    await phone.settle();
    expect(new Set([...ids, await tap()]).size).toBe(1);
    await phone.wait(60_000);
    expect(await tap()).not.toBe(ids[0]);
  });
});

test("a report that breaks a rule, skips a step or repeats one with other figures is not queued", async () => {
  const { phone, taskId } = await phoneOnTask(suite.server);
  await reportUntil(phone, taskId, "en_route_to_loading");
  const arrival = await nextStatusInput(phone, taskId);
  await reportNext(phone, taskId);
  const { reportStatus } = phone.client.outbox;

  await expect(reportStatus({ ...(await nextStatusInput(phone, taskId)), photos: [] })).rejects.toThrow(
    /photo/,
  );
  await expect(reportStatus({ taskId, step: { status: "completed" } })).rejects.toThrow(/next status/);
  await expect(
    reportStatus({ ...arrival, figures: { ...arrival.figures, fuelLevelPct: 5 } }),
  ).rejects.toThrow(/next status/);
  expect(phone.outbox.items).toEqual([]);
});

test("a write that the storage refuses says so, shows nothing as pending and keeps the draft", async () => {
  const { phone, taskId } = await phoneOnTask(suite.server);
  const form = { kind: "incident" } as const;
  await phone.client.drafts.edit(form, { comment: "Ice" });
  phone.storage.isFull = true;
  const error = await phone.client.outbox
    .reportIncident({ type: "road_hazard", comment: "Ice", taskId, photos: [] })
    .catch((thrown) => thrown);
  expect(error).toBeInstanceOf(NotSaved);
  expect(describeError(error)).toMatch(/couldn’t save/);
  expect(phone.outbox.items).toEqual([]);
  expect(draftOf(phone.client.drafts.store.getState(), form).comment).toBe("Ice");
});

test("a kill at any write while a report with a photo is saved and sent loses nothing", async () => {
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    await reportUntil(phone, taskId, "arrived_at_loading");
    const input = await nextStatusInput(phone, taskId);
    phone.writesUntilKill = writes;
    void phone.client.outbox.reportStatus(input);
    await phone.settle();
    wasKilled = !phone.isRunning;
    await phone.launch();

    const loaded = (await dispatch.task(taskId)).events.filter(({ status }) => status === "loaded");
    expect(loaded.map(({ photoIds }) => photoIds)).toEqual(writes === 0 ? [] : [[input.photos?.[0]?.id]]);
    expect(phone.outbox.items).toEqual([]);
  }
});

test("a photo lost from the phone needs no retake when the server already has it", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  await reportUntil(phone, taskId, "arrived_at_loading");
  phone.network.fail("POST /photos", "lost_reply", 1);
  const id = await reportNext(phone, taskId);
  const photoIds = [...phone.photoFiles.files.keys()];
  phone.photoFiles.files.clear();

  await phone.wait(HOUR_MS);

  expect(phone.outbox.items).toEqual([]);
  expect((await dispatch.task(taskId)).events.at(-1)).toMatchObject({ id, photoIds });
});

test.each([
  ["lost from the phone", null],
  ["that the server cannot read", Buffer.from("not an image")],
])("a photo %s is retaken, and the report keeps its id, time and other photos", async (_, bytes) => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  await reportUntil(phone, taskId, "arrived_at_loading");
  const [bad, good] = [await phone.takePhoto(bytes ?? undefined), await phone.takePhoto()];
  if (!bytes) phone.photoFiles.files.delete(bad.id);
  const input = await nextStatusInput(phone, taskId);
  const at = new Date(phone.clock.now()).toISOString();
  const id = await phone.client.outbox.reportStatus({ ...input, photos: [bad, good] });
  await phone.wait(HOUR_MS);
  expect(phone.outbox.items).toMatchObject([{ remedy: "retake_photo", failure: { photoIds: [bad.id] } }]);

  const form = { kind: "status", taskId, stepKey: "loaded", correctsId: id } as const;
  const retaken = await phone.takePhoto();
  await phone.client.drafts.addPhoto(form, retaken);
  const draft = draftOf(phone.client.drafts.store.getState(), form);
  expect(draft).toMatchObject({
    typed: { weightKg: "20000", waybillNo: "AB-12/7" },
    photos: [good, retaken],
  });
  await phone.client.outbox.reportStatus({ ...input, photos: draft.photos, correctsId: id });
  await phone.settle();
  expect((await dispatch.task(taskId)).events.at(-1)).toMatchObject({
    id,
    at,
    photoIds: [good.id, retaken.id],
  });
  expect(phone.photoFiles.files.has(bad.id)).toBe(false);
  expect(phone.client.drafts.store.getState().drafts).toEqual({});
});

test("an incident shows in the history at once, then as sent with its task, and offline afterwards", async () => {
  const { phone, taskId } = await phoneOnTask(suite.server);
  const history = () => phone.client.incidents.store.getState().incidents;
  phone.goOffline();
  const id = await phone.client.outbox.reportIncident({ type: "accident", comment: "", taskId, photos: [] });
  expect(history()).toMatchObject([{ id, syncState: "pending", taskNumber: "T-1001", lat: null }]);
  await phone.goOnline();
  phone.goOffline();
  await phone.launch();
  expect(history()).toMatchObject([{ id, syncState: "sent", taskId, queued: null }]);
});

test("the background run sends what is left, with no screen", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  phone.goOffline();
  await reportUntil(phone, taskId, "completed");
  phone.network.heal();
  await phone.launch({ inForeground: false });
  await phone.client.runInBackground();
  expect((await dispatch.task(taskId)).status).toBe("completed");
});

test("reports are made and sent with no global crypto", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const crypto = Object.getOwnPropertyDescriptor(globalThis, "crypto")!;
  Reflect.deleteProperty(globalThis, "crypto");
  await reportNext(phone, taskId).finally(() => Object.defineProperty(globalThis, "crypto", crypto));
  expect((await dispatch.task(taskId)).status).toBe("accepted");
});
