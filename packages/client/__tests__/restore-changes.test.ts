// A restore that also loses the dispatcher's changes, which the dispatch system then repeats.
import {
  PASSWORD,
  TestDriver,
  eventually,
  pointsOf,
  succeeded,
  taskBody,
} from "../../../apps/server/__tests__/support";
import { takeBackup } from "../../../apps/server/__tests__/support/backup";
import { feedAbout, serverForSuite } from "../../../apps/server/__tests__/support/suite";
import {
  Phone,
  nextStatusInput,
  phoneOnTask,
  refusal,
  reportNext,
  reportUntil,
  signedInPhone,
} from "./support";

const suite = serverForSuite();

const idsOf = ({ events }: { events: { id: string }[] }) => events.map(({ id }) => id);

async function refresh(phone: Phone) {
  await phone.client.refresh();
  await phone.settle();
}

test("later reports wait while the server has one that was undone, so that it can be undone again", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const wrong = await reportUntil(phone, taskId, "loaded");
  const backup = await takeBackup(suite.server);
  await dispatch.correct(taskId, wrong, { undo: true });
  await refresh(phone);
  await reportUntil(phone, taskId, "completed");
  const { events } = await dispatch.task(taskId);

  for (let round = 0; round < 2; round++) {
    await backup.restore();
    await phone.launch();
    expect([phone.outbox.failedCount, phone.task(taskId).stage]).toEqual([1, "ended"]);
    await dispatch.correct(taskId, wrong, { undo: true });
    await refresh(phone);
    expect([(await dispatch.task(taskId)).events, phone.outbox.items]).toEqual([events, []]);
  }
});

test("if that undo is never repeated, dismissing the failed report lets the rest go", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const wrong = await reportNext(phone, taskId);
  const backup = await takeBackup(suite.server);
  await dispatch.correct(taskId, wrong, { undo: true });
  await refresh(phone);
  const again = await reportNext(phone, taskId);
  await backup.restore();
  const later = await reportNext(await phone.launch(), taskId);
  await phone.client.outbox.dismiss(again);
  await phone.settle();
  expect([idsOf(await dispatch.task(taskId)), phone.outbox.items]).toEqual([[wrong, later], []]);
});

test("Completed waits behind reports at a stop that the backup lacks, so that the stop can be added again", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const backup = await takeBackup(suite.server);
  const [load, unload] = (await dispatch.task(taskId)).points;
  const points = [load, unload, { seq: 3, kind: "unload", address: "Hall 9", lat: 53, lng: 22 }];
  await dispatch.editTask(taskId, { points });
  await refresh(phone);
  await reportUntil(phone, taskId, "completed");
  const before = await dispatch.task(taskId);

  await backup.restore();
  await phone.launch();
  await dispatch.editTask(taskId, { points });
  await refresh(phone);
  expect([idsOf(await dispatch.task(taskId)), phone.outbox.items]).toEqual([idsOf(before), []]);
});

test("a report keeps its photo when the task's cancellation is repeated before the phone is back", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const backup = await takeBackup(suite.server);
  const loaded = await reportUntil(phone, taskId, "loaded");
  const [{ data }] = await feedAbout(suite.server, loaded);
  await dispatch.cancelTask(taskId);
  await backup.restore();
  await dispatch.cancelTask(taskId);
  await phone.launch();
  expect(await feedAbout(suite.server, loaded)).toMatchObject([{ data: { photoIds: data.photoIds } }]);
  expect((await dispatch.get(`/dispatch/photos/${data.photoIds[0]}`)).status).toBe(200);
});

test("a refused report keeps a photo that was uploading when the server was restored", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  await dispatch.cancelTask(taskId);
  const backup = await takeBackup(suite.server);
  let release = () => {};
  phone.network.fail("POST /photos", { replyAfter: new Promise<void>((resolve) => (release = resolve)) });
  const photo = await phone.takePhoto();
  const id = await phone.client.outbox.reportIncident({
    type: "delay",
    comment: "",
    taskId,
    photos: [photo],
  });
  await eventually(() => succeeded(dispatch.get(`/dispatch/photos/${photo.id}`)));
  await backup.restore();
  await phone.client.refresh();
  release();
  await phone.settle();
  expect((await feedAbout(suite.server, id)).at(-1)?.data.photoIds).toEqual([photo.id]);
});

test.each(["status-events", "incidents"])(
  "a report refused by /%s keeps an uploaded photo that a restore took before the phone knew of it",
  async (route) => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    await reportUntil(phone, taskId, "arrived_at_loading");
    const loaded = await nextStatusInput(phone, taskId);
    const photo = await phone.takePhoto();
    await dispatch.cancelTask(taskId);
    const backup = await takeBackup(suite.server);
    phone.network.fail(`POST /${route}`, refusal(503, "unavailable"));
    const { outbox } = phone.client;
    const id = await (route === "incidents"
      ? outbox.reportIncident({ type: "delay", comment: "", taskId, photos: [photo] })
      : outbox.reportStatus({ ...loaded, photos: [photo] }));
    await phone.settle();
    expect(phone.outbox.items).toMatchObject([{ syncState: "pending", uploadedIds: [photo.id] }]);

    await backup.restore();
    phone.network.heal();
    await phone.wait(5000);
    expect((await feedAbout(suite.server, id)).at(-1)).toMatchObject({
      type: "report.refused",
      data: { photoIds: [photo.id] },
    });
    await succeeded(dispatch.get(`/dispatch/photos/${photo.id}`));
  },
);

test("refused reports go again with their photos, once the change that refused them is repeated", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  await reportUntil(phone, taskId, "arrived_at_loading");
  const backup = await takeBackup(suite.server);
  phone.goOffline();
  const photos = [await phone.takePhoto()];
  const ids = [
    await reportNext(phone, taskId),
    await phone.client.outbox.reportIncident({ type: "delay", comment: "", taskId, photos }),
  ];
  await dispatch.cancelTask(taskId);
  await phone.goOnline();
  const refused = async () =>
    (await dispatch.feed("report.refused")).map(({ data }) => data).filter(({ id }) => ids.includes(id));
  const before = await refused();
  expect(before.map(({ photoIds }) => photoIds.length)).toEqual([1, 1]);

  await backup.restore();
  await phone.launch();
  expect((await dispatch.cancelTask(taskId)).status).toBe("arrived_at_loading");
  await phone.launch();
  expect([await refused(), phone.outbox.failedCount]).toEqual([before, 2]);
});

test("a reading from a replaced odometer goes by itself once the replacement is recorded again", async () => {
  const { phone, dispatch, taskId, user } = await phoneOnTask(suite.server);
  await reportUntil(phone, taskId, "en_route_to_unloading");
  const backup = await takeBackup(suite.server);
  await phone.wait(30_000);
  const reading = { odometerKm: 12, reason: "New instrument", at: new Date(phone.clock.now()).toISOString() };
  async function record() {
    await succeeded(dispatch.post(`/dispatch/vehicles/${user.vehicleId}/odometer`, reading));
    await refresh(phone);
  }
  await record();
  await phone.wait(30_000);
  await reportNext(phone, taskId, { odometerKm: 60 });

  await backup.restore();
  await phone.launch();
  expect(phone.outbox.failedCount).toBe(1);
  await record();
  expect([(await dispatch.task(taskId)).lastOdometerKm, phone.outbox.items]).toEqual([60, []]);
});

test("a task that changed hands gets both drivers' reports back", async () => {
  const { phone: first, dispatch, taskId } = await phoneOnTask(suite.server);
  const { phone: second, user } = await signedInPhone(suite.server);
  const backup = await takeBackup(suite.server);
  await reportUntil(first, taskId, "loaded");
  await dispatch.reassignTask(taskId, user.id);
  await Promise.all([first, second].map(refresh));
  await reportUntil(second, taskId, "completed");
  const { events } = await dispatch.task(taskId);

  await backup.restore();
  await second.launch();
  await first.launch();
  await dispatch.reassignTask(taskId, user.id);
  await Promise.all([first, second].map(refresh));
  expect((await dispatch.task(taskId)).events).toEqual(events);
  expect([first.outbox.items, second.outbox.items]).toEqual([[], []]);
});

test("a driver who registered after the backup loses no report if issued again under the same id", async () => {
  const { dispatch, url } = suite.server;
  const backup = await takeBackup(suite.server);
  const { user } = await TestDriver.register(url);
  await dispatch.setApproval(user.id, "approved");
  const { id: taskId } = await dispatch.assignTask(user.id);
  const phone = await (await new Phone(url).launch()).signIn(user.login);
  const accepted = await reportNext(phone, taskId);

  await backup.restore();
  expect((await phone.launch()).session.phase).toBe("signed_out");
  await succeeded(dispatch.put(`/dispatch/vehicles/${user.vehicleId}`, user.vehicle));
  await dispatch.resetPassword(user, PASSWORD);
  await succeeded(dispatch.put(`/dispatch/tasks/${taskId}`, taskBody(user.id)));
  await phone.signIn(user.login);
  expect(idsOf(await dispatch.task(taskId))).toEqual([accepted]);
});

test("a step that another phone reported is not taken for one whose undo was lost", async () => {
  const { phone, dispatch, taskId, user } = await phoneOnTask(suite.server);
  const accepted = await reportNext(phone, taskId);
  const backup = await takeBackup(suite.server);
  await dispatch.correct(taskId, accepted, { undo: true });
  await refresh(phone);
  await backup.restore();
  await phone.launch();
  await (await TestDriver.signIn(suite.server.url, user.login)).reportNext(taskId);
  await reportUntil(phone, taskId, "arrived_at_loading");
  expect(phone.outbox.items.map(({ failure }) => failure?.kind)).toEqual(["refused"]);
  expect((await dispatch.task(taskId)).status).toBe("arrived_at_loading");
});

test("Returning to a point that the backup lacks is kept for the dispatcher, and can go again", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  await reportUntil(phone, taskId, "unloaded");
  const backup = await takeBackup(suite.server);
  const addReturn = () => dispatch.editTask(taskId, { points: pointsOf("load", "unload", "return") });
  await addReturn();
  await refresh(phone);
  await backup.restore();
  const id = await reportNext(phone, taskId);
  await phone.wait(5000);
  expect(await feedAbout(suite.server, id)).toMatchObject([{ data: { reason: "rerouted" } }]);
  await addReturn();
  await refresh(phone);
  expect(phone.outbox.items).toMatchObject([{ id, remedy: "send_again" }]);
});
