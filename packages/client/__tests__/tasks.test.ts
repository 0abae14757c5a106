import { TestDriver, eventually } from "../../../apps/server/__tests__/support";
import { serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { driveFor, phoneOnTask, refusal, reportNext, reportUntil, signedInPhone } from "./support";
import { ChatPhone } from "./support/chat-phone";

const suite = serverForSuite();

test("a refresh that began before an acknowledgement and answers after it does not take the status back", async () => {
  const { phone, taskId } = await phoneOnTask(suite.server);
  let release = () => {};
  phone.network.fail("POST /check-in", "lost_request");
  phone.network.fail(
    "POST /check-in",
    { replyAfter: new Promise<void>((resolve) => (release = resolve)) },
    1,
  );
  void phone.client.refresh();
  await phone.settle();
  await reportNext(phone, taskId);

  const shown = new Set<string>();
  phone.client.tasks.store.subscribe(() => shown.add(phone.task(taskId).status));
  release();
  await phone.settle();
  expect([...shown]).toEqual(["accepted"]);
  expect((await phone.launch()).task(taskId)).toMatchObject({ status: "accepted", syncState: "sent" });
});

test("a status that the dispatcher undoes does go back", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  phone.network.fail("POST /check-in", "lost_request");
  await dispatch.correct(taskId, await reportNext(phone, taskId), { undo: true });
  await phone.goOnline();
  expect(phone.task(taskId)).toMatchObject({ status: "assigned", stage: "upcoming", history: [] });
});

test("a failed refresh keeps the list, says why, and is tried again", async () => {
  const { phone, dispatch, user } = await phoneOnTask(suite.server);
  await dispatch.assignTask(user.id);
  phone.network.fail("POST /check-in", "portal", 1);
  await phone.client.refresh();
  expect(phone.client.tasks.store.getState()).toMatchObject({
    tasks: [{}],
    refreshProblem: expect.stringMatching(/reached/),
  });
  await phone.wait(5000);
  expect(phone.client.tasks.store.getState()).toMatchObject({ tasks: [{}, {}], refreshProblem: null });
});

test("an idle app finds out by itself that it is back online", async () => {
  const { phone } = await signedInPhone(suite.server);
  phone.goOffline();
  await phone.wait(5000);
  expect(phone.client.connection.store.getState().isOnline).toBe(false);
  phone.network.heal();
  await phone.wait(30_000);
  expect(phone.client.connection.store.getState().isOnline).toBe(true);
});

test("active tasks come first, then upcoming, then ended", async () => {
  const { phone, dispatch, user, taskId: ended } = await phoneOnTask(suite.server);
  const [upcoming, active] = [await dispatch.assignTask(user.id), await dispatch.assignTask(user.id)];
  await phone.client.refresh();
  await reportUntil(phone, ended, "completed");
  await reportNext(phone, active.id);
  expect(phone.tasks.map(({ id }) => id)).toEqual([active.id, upcoming.id, ended]);
});

describe("the last odometer reading", () => {
  test("includes a pending report on another task of the vehicle", async () => {
    const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
    const other = await dispatch.assignTask(user.id);
    await phone.client.refresh();
    phone.goOffline();
    await reportUntil(phone, taskId, "arrived_at_loading", { odometerKm: 150_400 });
    expect(phone.task(other.id).lastOdometerKm).toBe(150_400);
  });

  test("follows the dispatcher's correction of a typo", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    const typo = await reportUntil(phone, taskId, "arrived_at_loading", { odometerKm: 1_501_000 });
    await dispatch.correct(taskId, typo, { odometerKm: 150_100 });
    await phone.client.refresh();
    expect(phone.task(taskId).lastOdometerKm).toBe(150_100);
    await reportUntil(phone, taskId, "arrived_at_unloading", { odometerKm: 150_200 });
    expect((await dispatch.task(taskId)).events.at(-1)?.odometerKm).toBe(150_200);
  });
});

describe("notices", () => {
  test("come once each for an assigned, a changed and a withdrawn task, and never for the driver's own report", async () => {
    const { phone, dispatch, user } = await signedInPhone(suite.server);
    const { id } = await dispatch.assignTask(user.id);
    async function learnInEveryWay() {
      await Promise.all([phone.client.refresh(), phone.client.runInBackground()]);
      await phone.launch();
    }
    await learnInEveryWay();
    await reportNext(phone, id);
    await dispatch.editTask(id, { cargoDescription: "Timber" });
    await learnInEveryWay();
    await dispatch.cancelTask(id);
    await learnInEveryWay();
    expect(phone.notices).toMatchObject(
      ["New task T-1001", "Task T-1001 changed", "Task T-1001 cancelled"].map((title) => ({
        title,
        target: { taskId: id },
      })),
    );
  });

  test("are not raised by the first list, except for a task whose push raced it", async () => {
    const { dispatch, url } = suite.server;
    const user = await dispatch.issueDriver();
    await dispatch.assignTask(user.id);
    const phone = await new ChatPhone(await TestDriver.signIn(url, user.login)).launch();
    phone.network.fail("POST /check-in", refusal(500, "internal"));
    await phone.signIn(user.login);
    phone.network.heal();
    const pushed = await dispatch.assignTask(user.id);
    await eventually(() => expect(phone.tasks).toHaveLength(2));
    await phone.settle();
    expect(phone.notices).toMatchObject([{ target: { taskId: pushed.id } }]);
  });

  test("come from the location handler too", async () => {
    const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
    await (await TestDriver.signIn(suite.server.url, user.login)).reportNext(taskId);
    await phone.client.refresh();
    await dispatch.assignTask(user.id, { number: "T-2" });
    await driveFor(await phone.launch({ inForeground: false }), 1);
    expect(phone.notices.at(-1)?.title).toBe("New task T-2");
  });
});
