// What a phone does when the dispatcher changes a task under its waiting reports and open forms.
import { stopOf } from "@haulpost/core";
import { pointsOf, succeeded, taskBody } from "../../../apps/server/__tests__/support";
import { takeBackup } from "../../../apps/server/__tests__/support/backup";
import { feedAbout, serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { draftOf, statusForm } from "../src";
import { type Phone, nextStatusInput, phoneOnTask, reportNext, reportUntil, signedInPhone } from "./support";

const suite = serverForSuite();
const [LOAD, A, B, DEPOT] = pointsOf("load", "unload", "unload", "return");
const ELSEWHERE = { address: "Dock 9, Gdynia", lat: 54.5, lng: 18.5 };
const CHANGED = "Task changed by dispatcher";

const numbered = (...points: object[]) => ({
  points: points.map((point, index) => ({ ...point, seq: index + 1 })),
});
const draftsOf = (phone: Phone) => phone.client.drafts.store.getState();
const nextForm = (phone: Phone, taskId: string) => statusForm(taskId, phone.task(taskId).nextStep!);

async function refresh(phone: Phone) {
  await phone.client.refresh();
  await phone.settle();
}

/** Time passes for the phone and the server alike. */
function anHourLater(phone: Phone) {
  phone.clock.sleep(3_600_000);
  suite.clock.advance(3_600_000);
}

describe("stops", () => {
  test("unloads swapped while A's waybill waits: it stays at A, and B is still to be served", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server, numbered(LOAD, A, B));
    await reportUntil(phone, taskId, "en_route_to_unloading");
    phone.goOffline();
    await reportUntil(phone, taskId, "unloaded", { waybillNo: "FOR-A", odometerKm: 150_100 });
    await dispatch.editTask(taskId, numbered(LOAD, B, A));
    anHourLater(phone);
    await phone.goOnline();
    expect(phone.task(taskId).nextStep).toMatchObject({ status: "arrived_at_unloading", stop: stopOf(B) });

    await reportUntil(phone, taskId, "unloaded", { waybillNo: "FOR-B", odometerKm: 150_200 });
    expect((await dispatch.task(taskId)).events.filter(({ status }) => status === "unloaded")).toMatchObject([
      { waybillNo: "FOR-B", stop: stopOf(B) },
      { waybillNo: "FOR-A", stop: stopOf(A) },
    ]);
  });

  test("a stop moved while its reports wait fails them visibly, and their figures and photos can be reused", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    await reportUntil(phone, taskId, "en_route_to_loading");
    phone.goOffline();
    const loaded = await reportUntil(phone, taskId, "loaded");
    const [load, unload] = phone.task(taskId).points;
    await dispatch.editTask(taskId, { points: [{ ...load, ...ELSEWHERE }, unload] });
    await phone.goOnline();
    expect(phone.outbox.items).toMatchObject(
      Array(2).fill({ failure: { kind: "rerouted", message: CHANGED }, remedy: null }),
    );
    expect(phone.task(taskId).history.at(-1)).toMatchObject({ id: loaded, address: load.address });
    expect(await feedAbout(suite.server, loaded)).toMatchObject([
      { type: "report.refused", data: { stop: stopOf(load) } },
    ]);

    await reportNext(phone, taskId);
    const form = nextForm(phone, taskId);
    expect(draftsOf(phone).spares).toMatchObject([{ status: "loaded" }]);
    await phone.client.drafts.reuse(draftsOf(phone).spares[0], form);
    const { typed, photos } = draftOf(draftsOf(await phone.launch()), form);
    expect(typed).toEqual({ weightKg: "20000", waybillNo: "AB-12/7" });
    await phone.client.outbox.reportStatus({ ...(await nextStatusInput(phone, taskId)), photos });
    await phone.settle();
    expect((await dispatch.task(taskId)).events.at(-1)).toMatchObject({
      stop: ELSEWHERE,
      photoIds: [photos[0].id],
    });
    expect(phone.network.sentTo("POST /photos")).toHaveLength(1);
    expect(draftsOf(phone).spares).toEqual([]);
  });

  test("a stop moved back lets its refused report go again", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server, numbered(LOAD, A));
    await reportUntil(phone, taskId, "en_route_to_loading");
    await dispatch.editTask(taskId, numbered({ ...LOAD, ...ELSEWHERE }, A));
    const id = await reportNext(phone, taskId);
    await dispatch.editTask(taskId, numbered(LOAD, A));
    await refresh(phone);
    expect(phone.outbox.items).toMatchObject([{ remedy: "send_again" }]);
    await phone.client.outbox.sendAgain([id]);
    await phone.settle();
    expect((await dispatch.task(taskId)).events.at(-1)).toMatchObject({ id, stop: stopOf(LOAD) });
  });

  test.each([
    ["moved under its own id", true],
    ["replaced", false],
  ])("a form whose stop was %s cannot be sent, and keeps what was typed apart", async (_name, keepsId) => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server, numbered(LOAD, A));
    await reportUntil(phone, taskId, "en_route_to_loading");
    const input = await nextStatusInput(phone, taskId);
    const typed = { odometerKm: "150000" };
    await phone.client.drafts.edit(nextForm(phone, taskId), { typed });
    await dispatch.editTask(
      taskId,
      numbered({ ...LOAD, ...ELSEWHERE, id: keepsId ? input.step.pointId : null }, A),
    );
    await refresh(phone);
    await expect(phone.client.outbox.reportStatus(input)).rejects.toThrow(CHANGED);

    const newForm = nextForm(phone, taskId);
    expect(draftOf(draftsOf(await phone.launch()), newForm).typed).toEqual({});
    await phone.client.drafts.edit(newForm, { typed: { fuelLevelPct: "40" } });
    expect(draftOf(draftsOf(await phone.launch()), newForm).typed).toEqual({ fuelLevelPct: "40" });
    await reportNext(phone, taskId);
    expect(draftsOf(phone).spares).toMatchObject([{ stop: stopOf(LOAD), draft: { typed } }]);
    expect(draftsOf(phone).unsent).toHaveLength(1);
  });

  test("a return point added while Completed waits asks for Returning", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server, numbered(LOAD, A));
    await reportUntil(phone, taskId, "unloaded");
    await dispatch.editTask(taskId, numbered(LOAD, A, DEPOT));
    const completed = await reportNext(phone, taskId);
    expect(phone.task(taskId)).toMatchObject({ stage: "unfinished", nextStep: { status: "returning" } });
    await reportNext(phone, taskId);
    expect((await dispatch.task(taskId)).events.at(-1)?.id).toBe(completed);
  });

  test("a second return point added while Completed waits keeps the task open", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server, numbered(LOAD, A, DEPOT));
    await reportUntil(phone, taskId, "returning");
    await dispatch.editTask(taskId, numbered(LOAD, A, DEPOT, { ...DEPOT, ...ELSEWHERE }));
    await reportNext(phone, taskId);
    expect(phone.task(taskId)).toMatchObject({ stage: "active", status: "returning", syncState: "failed" });
    await reportNext(phone, taskId);
    expect((await dispatch.task(taskId)).status).toBe("completed");
  });
});

describe("the odometer", () => {
  test("a waiting reading stays with the old truck, and does not block the new one", async () => {
    const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
    await reportUntil(phone, taskId, "en_route_to_loading");
    phone.network.fail("POST /status-events", "lost_request");
    const id = await reportNext(phone, taskId, { odometerKm: 640_000 });
    await dispatch.editTask(taskId, { vehicleId: await dispatch.addVehicle({ odometerKm: 9000 }) });
    await refresh(phone);
    expect(phone.task(taskId).lastOdometerKm).toBe(9000);

    await phone.goOnline();
    expect(await feedAbout(suite.server, id)).toMatchObject([{ data: { vehicleId: user.vehicleId } }]);
    expect(phone.task(taskId).lastOdometerKm).toBe(9000);
  });

  test("an undone arrival is accepted again behind later readings, of any task, and sharing stays off", async () => {
    const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
    const { id: nextTaskId } = await dispatch.assignTask(user.id);
    await refresh(phone);
    const arrival = await reportUntil(phone, taskId, "arrived_at_loading", { odometerKm: 150_100 });
    phone.goOffline();
    anHourLater(phone);
    await reportUntil(phone, taskId, "completed", { odometerKm: 150_400 });
    anHourLater(phone);
    await reportUntil(phone, nextTaskId, "completed", { odometerKm: 150_500 });
    await dispatch.correct(taskId, arrival, { undo: true });
    anHourLater(phone);
    await phone.goOnline();
    expect(phone.task(taskId)).toMatchObject({
      stage: "unfinished",
      isNextStepUndone: true,
      lastOdometerKm: null,
    });
    expect(phone.locator.isSharing).toBe(false);

    await reportNext(phone, taskId, { odometerKm: 150_100 });
    expect(await dispatch.task(taskId)).toMatchObject({ status: "completed", lastOdometerKm: 150_500 });
    expect(phone.outbox.items).toEqual([]);
  });

  test.each(["corrects the typo", "records a reading"])(
    "a refused reading is unblocked when the dispatcher %s",
    async (mend) => {
      const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
      await reportUntil(phone, taskId, "en_route_to_loading");
      const other = await dispatch.addDriver({ vehicleId: user.vehicleId });
      const { id: otherTaskId } = await dispatch.assignTask(other.id);
      await other.reportUntil(otherTaskId, "en_route_to_loading");
      const typo = await other.reportNext(otherTaskId, { odometerKm: 1_501_000, at: "2026-01-01T00:00:00Z" });
      const id = await reportNext(phone, taskId, { odometerKm: 150_200 });
      expect(phone.client.tasks.odometerBefore(id)).toBe(1_501_000);

      anHourLater(phone);
      const reading = { odometerKm: 150_100, reason: "Typo" };
      if (mend === "corrects the typo") await dispatch.correct(otherTaskId, typo.id, reading);
      else await succeeded(dispatch.post(`/dispatch/vehicles/${user.vehicleId}/odometer`, reading));
      await phone.wait(60_000);
      expect(phone.client.tasks.odometerBefore(id) ?? 0).toBeLessThanOrEqual(150_100);
      await phone.client.outbox.reportStatus({
        taskId,
        step: { status: "arrived_at_loading" },
        correctsId: id,
      });
      await phone.settle();
      expect((await dispatch.task(taskId)).lastOdometerKm).toBe(150_200);
    },
  );
});

test("a breakdown that waits names the truck that broke down, not its replacement", async () => {
  const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
  await reportNext(phone, taskId);
  phone.goOffline();
  const id = await phone.client.outbox.reportIncident({ type: "breakdown", comment: "", taskId, photos: [] });
  await dispatch.editTask(taskId, { vehicleId: await dispatch.addVehicle() });
  await phone.launch();
  await phone.goOnline();
  expect(await feedAbout(suite.server, id)).toMatchObject([
    { type: "incident.announced", data: { vehicleId: user.vehicleId } },
    { type: "incident.reported", data: { vehicleId: user.vehicleId } },
  ]);
});

test("after an undo the form opens with the earlier figures, comment and photos, and can be sent as it is", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  await reportUntil(phone, taskId, "arrived_at_loading");
  const input = { ...(await nextStatusInput(phone, taskId)), comment: "One pallet is torn" };
  const id = await phone.client.outbox.reportStatus(input);
  await phone.settle();
  await dispatch.correct(taskId, id, { undo: true, driverNote: "Two more pallets" });
  await refresh(phone);
  expect(phone.notices.at(-1)?.body).toMatch(/“Loaded” at .* was undone\nTwo more pallets/);
  expect(draftOf(draftsOf(await phone.launch()), nextForm(phone, taskId))).toMatchObject({
    typed: { weightKg: "20000", waybillNo: "AB-12/7" },
    comment: input.comment,
    photos: input.photos,
  });

  const again = await phone.client.outbox.reportStatus(input);
  await phone.settle();
  expect(again).not.toBe(id);
  expect((await dispatch.task(taskId)).events.at(-1)).toMatchObject({ id: again, comment: input.comment });
});

test("an undone arrival does not put one truck's reading into the form of another", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const id = await reportUntil(phone, taskId, "arrived_at_loading", { odometerKm: 640_000 });
  await dispatch.correct(taskId, id, { undo: true });
  await refresh(phone);
  expect(draftOf(draftsOf(phone), nextForm(phone, taskId)).typed.odometerKm).toBe("640000");

  await dispatch.editTask(taskId, { vehicleId: await dispatch.addVehicle() });
  await refresh(phone);
  expect(draftOf(draftsOf(phone), nextForm(phone, taskId)).typed).toEqual({});
});

test("a change stays unseen across a restart, and one seen offline reaches the dispatch system later", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const { version } = await dispatch.editTask(taskId, { cargoDescription: "Timber" });
  await refresh(phone);
  expect((await phone.launch()).task(taskId).unseenChanges).toMatchObject([
    { edits: [{ was: "Steel coils" }] },
  ]);

  phone.goOffline();
  phone.client.tasks.markSeen(taskId);
  await phone.settle();
  expect((await phone.launch()).task(taskId).unseenChanges).toEqual([]);
  await phone.goOnline();
  expect((await dispatch.task(taskId)).seenVersion).toBe(version);
});

test("a rejected driver keeps reports, an accident and a draft without retrying, and they go if approval returns", async () => {
  const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
  await reportUntil(phone, taskId, "en_route_to_loading");
  await dispatch.setApproval(user.id, "rejected");
  await reportNext(phone, taskId);
  const [form, photo] = [nextForm(phone, taskId), await phone.takePhoto()];
  await phone.client.drafts.addPhoto(form, photo);
  await phone.client.outbox.reportIncident({ type: "accident", comment: "Ditch", taskId, photos: [] });
  await phone.launch();
  phone.network.requests.length = 0;
  await phone.wait(20 * 60_000);
  expect(phone.network.routes().filter((route) => /status-events|incidents/.test(route))).toEqual([]);

  await phone.launch();
  expect(phone.outbox.items).toMatchObject([
    { kind: "status", syncState: "pending" },
    { kind: "incident", syncState: "pending" },
  ]);
  expect(draftOf(draftsOf(phone), form).photos).toEqual([photo]);
  expect(await phone.photoFiles.listIds()).toEqual([photo.id]);

  await dispatch.setApproval(user.id, "approved");
  await refresh(phone);
  expect(phone.outbox.items).toEqual([]);
});

test("a task given back sends all its failed reports again, under their own ids and times", async () => {
  const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
  phone.goOffline();
  await reportUntil(phone, taskId, "loaded");
  const made = phone.outbox.items.map(({ id, report }) => ({ id, at: report.at }));
  await dispatch.reassignTask(taskId, (await dispatch.issueDriver()).id);
  await phone.goOnline();
  expect(phone.outbox.items).toMatchObject(Array(4).fill({ syncState: "failed", remedy: null }));

  await dispatch.reassignTask(taskId, user.id);
  await refresh(phone);
  expect(phone.outbox.items).toMatchObject(Array(4).fill({ remedy: "send_again" }));
  await phone.client.outbox.sendAgain(made.map(({ id }) => id));
  await phone.settle();
  expect((await dispatch.task(taskId)).events).toMatchObject(made);
});

test("a report for a task that a restored server lacks fails visibly, and goes by itself when the task is back", async () => {
  const { phone, dispatch, user } = await signedInPhone(suite.server);
  const backup = await takeBackup(suite.server);
  const { id: taskId } = await dispatch.assignTask(user.id);
  await refresh(phone);
  phone.goOffline();
  const id = await reportUntil(phone, taskId, "arrived_at_loading");
  await backup.restore();
  await phone.goOnline();
  expect(phone.outbox.items).toMatchObject(Array(3).fill({ failure: { kind: "task_missing" } }));

  await phone.launch();
  await succeeded(dispatch.put(`/dispatch/tasks/${taskId}`, taskBody(user.id)));
  await refresh(phone);
  expect((await dispatch.task(taskId)).events.at(-1)?.id).toBe(id);
});
