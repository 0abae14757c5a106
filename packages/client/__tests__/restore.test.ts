// A server restored from a backup, and the sent reports that a phone keeps for it.
import { TestDriver, announce, eventually, taskBody } from "../../../apps/server/__tests__/support";
import { takeBackup } from "../../../apps/server/__tests__/support/backup";
import { DAY_MS, feedAbout, serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { nextStatusInput, phoneOnTask, reportNext, reportUntil, signedInPhone } from "./support";
import { ChatPhone } from "./support/chat-phone";

const suite = serverForSuite();

test("what the backup lacks goes again, with its ids, times, photos and corrections, and sharing stays off", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const inBackup = await reportNext(phone, taskId);
  const backup = await takeBackup(suite.server);
  const loaded = await reportUntil(phone, taskId, "loaded");
  await dispatch.correct(taskId, loaded, { weightKg: 19_000 });
  const photos = [await phone.takePhoto()];
  const incident = await phone.client.outbox.reportIncident({ type: "delay", comment: "", taskId, photos });
  await reportUntil(phone, taskId, "completed");
  const { events } = await dispatch.task(taskId);
  await phone.wait(DAY_MS);

  await backup.restore();
  const starts = phone.locator.starts;
  await phone.launch();

  expect((await dispatch.task(taskId)).events).toEqual(
    events.map((event) => ({ ...event, corrected: false })),
  );
  for (const id of [...events.flatMap(({ photoIds }) => photoIds), photos[0]?.id])
    expect((await dispatch.get(`/dispatch/photos/${id}`)).status).toBe(200);
  expect(await feedAbout(suite.server, inBackup)).toHaveLength(1);
  expect((await feedAbout(suite.server, incident)).at(-1)?.type).toBe("incident.reported");
  expect([phone.outbox.items, phone.task(taskId).stage, phone.locator.starts]).toEqual([[], "ended", starts]);
});

test("a report that the phone saw undone does not go again", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const backup = await takeBackup(suite.server);
  await dispatch.correct(taskId, await reportUntil(phone, taskId, "en_route_to_loading"), { undo: true });
  await phone.client.refresh();
  await backup.restore();
  await phone.launch();
  expect([(await dispatch.task(taskId)).status, phone.task(taskId).status]).toEqual(["accepted", "accepted"]);
});

test("kept reports go ahead of one made before the phone knew of the restore", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const backup = await takeBackup(suite.server);
  await reportUntil(phone, taskId, "arrived_at_loading");
  await backup.restore();
  await reportNext(phone, taskId);
  await phone.wait(5000);
  expect([(await dispatch.task(taskId)).status, phone.outbox.items]).toEqual(["loaded", []]);
});

test("a report refused as out of order just as the phone learns of the restore goes after the kept ones", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const backup = await takeBackup(suite.server);
  await reportNext(phone, taskId);
  await backup.restore();
  const replyAfter = new Promise<void>((resolve) => phone.clock.after(1000, resolve));
  phone.network.fail("POST /status-events", { replyAfter });
  await reportNext(phone, taskId);
  await phone.client.refresh();
  await phone.wait(5000);
  expect([(await dispatch.task(taskId)).status, phone.outbox.items]).toEqual(["en_route_to_loading", []]);
});

test("an acknowledgement from before the restore, arriving after the news of it, does not count", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const backup = await takeBackup(suite.server);
  let release = () => {};
  phone.network.fail("POST /status-events", {
    replyAfter: new Promise<void>((resolve) => (release = resolve)),
  });
  await phone.client.outbox.reportStatus(await nextStatusInput(phone, taskId));
  await eventually(async () => expect((await dispatch.task(taskId)).status).toBe("accepted"));
  await backup.restore();
  await phone.client.refresh();
  release();
  await phone.settle();
  expect([(await dispatch.task(taskId)).status, phone.outbox.items]).toEqual(["accepted", []]);
});

test("reports of a task newer than the backup show as failed, and go once the task is sent again", async () => {
  const { phone, dispatch, user } = await signedInPhone(suite.server);
  const backup = await takeBackup(suite.server);
  const { id: taskId } = await dispatch.assignTask(user.id);
  await phone.client.refresh();
  await reportUntil(phone, taskId, "loaded");
  await backup.restore();
  await phone.launch();
  expect(phone.outbox.failedCount).toBeGreaterThan(0);

  await dispatch.put(`/dispatch/tasks/${taskId}`, taskBody(user.id));
  await phone.launch();
  expect([(await dispatch.task(taskId)).status, phone.outbox.items]).toEqual(["loaded", []]);
});

test("a kill at any write while the phone takes in a restore loses nothing", async () => {
  for (let writes = 0, wasKilled = true; wasKilled; writes += 2) {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    const backup = await takeBackup(suite.server);
    await reportUntil(phone, taskId, "en_route_to_loading");
    await backup.restore();
    phone.kill();
    phone.writesUntilKill = writes;
    wasKilled = !(await phone.launch()).isRunning;
    await phone.launch();
    expect([(await dispatch.task(taskId)).status, phone.outbox.items]).toEqual(["en_route_to_loading", []]);
    phone.kill();
  }
});

test("a phone that is full when it learns of a restore, and is then killed, still sends again", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  const backup = await takeBackup(suite.server);
  await reportNext(phone, taskId);
  await phone.client.refresh();
  await backup.restore();
  phone.storage.isFull = true;
  phone.network.fail("POST /status-events", "lost_request");
  await phone.launch();
  expect((await dispatch.task(taskId)).status).toBe("assigned");

  phone.kill();
  phone.storage.isFull = false;
  phone.network.heal();
  await phone.launch();
  expect((await dispatch.task(taskId)).status).toBe("accepted");
});

test("chat starts clean, and keeps its drafts", async () => {
  const phone = await ChatPhone.of(await suite.server.dispatch.addDriver());
  const threadId = String(phone.state.dispatcherThreadId);
  const backup = await takeBackup(suite.server);
  await announce(suite.server, threadId, "Lost with the restore");
  await phone.hears(threadId, 1);
  await phone.enter(threadId);
  await phone.look(threadId, 1, 1);
  phone.chat.setDraft(threadId, "On my way");
  await phone.wait(5000);
  phone.kill();
  await backup.restore();
  await announce(suite.server, threadId, "Said after it");

  await (await phone.launch()).enter(threadId);
  expect([phone.texts(threadId), phone.state.totalUnread]).toEqual([["Said after it"], 1]);
  expect(phone.state.drafts[threadId]).toBe("On my way");
  phone.kill();
});

describe("a sent report and its photo", () => {
  async function afterLoaded() {
    const setup = await phoneOnTask(suite.server);
    await reportUntil(setup.phone, setup.taskId, "loaded");
    const kept = () => [setup.phone.storage.keysWith("/report/").length, setup.phone.photoFiles.files.size];
    return { ...setup, kept };
  }

  test("stay for three days", async () => {
    const { phone, kept } = await afterLoaded();
    phone.clock.sleep(2.9 * DAY_MS);
    await phone.launch();
    expect(kept()).toEqual([4, 1]);
    phone.clock.sleep(0.2 * DAY_MS);
    await phone.launch();
    expect(kept()).toEqual([0, 0]);
  });

  test("are erased at sign-out", async () => {
    const { phone, kept } = await afterLoaded();
    await phone.client.session.signOut();
    expect(kept()).toEqual([0, 0]);
  });

  test("make room for a new report on a full phone", async () => {
    const { phone, taskId, kept } = await afterLoaded();
    phone.goOffline();
    await phone.storage.setItem("a", "x".repeat(6 * 1024 * 1024 - phone.storage.bytes - 1));
    await reportNext(phone, taskId);
    expect([kept(), phone.outbox.pendingCount]).toEqual([[1, 0], 1]);
  });
});

test("pings of a task newer than the backup go by themselves once the task is sent again", async () => {
  const { phone, dispatch, user } = await signedInPhone(suite.server);
  const backup = await takeBackup(suite.server);
  const { id: taskId, ...body } = await dispatch.assignTask(user.id);
  await (await TestDriver.signIn(suite.server.url, user.login)).reportNext(taskId);
  await phone.client.refresh();
  phone.clock.sleep(60_000);
  phone.goOffline();
  await phone.client.handleFixes([phone.fix()]);
  await backup.restore();
  await phone.goOnline();
  expect(phone.outbox.unreadable).toMatchObject([{ kind: "pings" }]);

  await dispatch.put(`/dispatch/tasks/${taskId}`, body);
  await phone.client.refresh();
  await phone.settle();
  expect([phone.outbox.unreadable, (await dispatch.track(taskId)).length]).toEqual([[], 1]);
});
