import type { Fix } from "@haulpost/core";
import { serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { driveFor, phoneOnTask, reportNext, reportUntil } from "./support";

const suite = serverForSuite();
const MINUTE_MS = 60_000;
const DEGREES_PER_100_M = 0.0009;

async function tracking() {
  const setup = await phoneOnTask(suite.server);
  const { phone, dispatch, taskId } = setup;
  await reportNext(phone, taskId);
  async function deliver(afterMs: number, changes: Partial<Fix> = {}) {
    phone.clock.sleep(afterMs);
    await phone.client.handleFixes([phone.fix(changes)]);
    await phone.settle();
  }
  const sharing = () => phone.client.tracker.store.getState().sharing;
  return { ...setup, deliver, sharing, track: () => dispatch.track(taskId) };
}

describe("a ping", () => {
  test("is taken after 200 m or 60 s, also across a restart", async () => {
    const { phone, deliver, track } = await tracking();
    await deliver(0);
    await phone.launch({ inForeground: false });
    await deliver(5000, { lat: 52.2 + DEGREES_PER_100_M });
    expect(await track()).toHaveLength(1);
    await deliver(5000, { lat: 52.2 + 3 * DEGREES_PER_100_M });
    await deliver(59_000, { lat: 52.2 + 3 * DEGREES_PER_100_M });
    expect(await track()).toHaveLength(2);
    await deliver(1000, { lat: 52.2 + 3 * DEGREES_PER_100_M });
    expect(await track()).toHaveLength(3);
  });

  test("is not taken at 0,0, with negative accuracy, or from before the task", async () => {
    const { phone, deliver, track } = await tracking();
    await deliver(0, { at: phone.clock.now() - 40 * MINUTE_MS });
    await deliver(1000, { lat: 0, lng: 0 });
    await deliver(1000, { accuracyM: -1 });
    expect(await track()).toEqual([]);
  });

  test("has no speed when the phone says -1", async () => {
    const { deliver, track } = await tracking();
    await deliver(0, { speedKmh: -1 });
    await deliver(MINUTE_MS, { speedKmh: 0 });
    expect(await track()).toMatchObject([{ speedKmh: null }, { speedKmh: 0 }]);
  });

  test("comes once a minute from a parked truck whose coarse fixes hop a kilometre", async () => {
    const { deliver, track } = await tracking();
    for (let fix = 0; fix < 30; fix++)
      await deliver(10_000, { lat: 52.2 + (fix % 2) * 10 * DEGREES_PER_100_M, accuracyM: 1500 });
    expect(await track()).toHaveLength(5);
  });

  test("dated ten years ahead neither silences tracking nor stays the current position", async () => {
    const { dispatch, phone, taskId, deliver } = await tracking();
    await deliver(0, { lat: 50, at: phone.clock.now() + 10 * 365 * 24 * 60 * MINUTE_MS });
    await deliver(5000, { lat: 51 });
    expect((await dispatch.get("/dispatch/positions")).body).toContainEqual(
      expect.objectContaining({ taskId, lat: 51 }),
    );
  });

  test("goes to each active task, from fixes in any order", async () => {
    const { phone, dispatch, user, track } = await tracking();
    const [second, upcoming] = [await dispatch.assignTask(user.id), await dispatch.assignTask(user.id)];
    await phone.client.refresh();
    await reportNext(phone, second.id);
    phone.clock.sleep(2 * MINUTE_MS);
    await phone.client.handleFixes([phone.fix(), phone.fix({ at: phone.clock.now() - MINUTE_MS })]);
    const tracks = [await track(), await dispatch.track(second.id), await dispatch.track(upcoming.id)];
    expect(tracks.map((pings) => pings.length)).toEqual([2, 2, 0]);
  });
});

describe("sharing", () => {
  test("runs from Task accepted to Completed as the phone knows them, offline too", async () => {
    const { phone, taskId } = await phoneOnTask(suite.server);
    phone.goOffline();
    expect(phone.locator.isSharing).toBe(false);
    await reportNext(phone, taskId);
    expect(phone.locator.isSharing).toBe(true);
    await reportUntil(phone, taskId, "completed");
    expect(phone.locator.isSharing).toBe(false);

    await phone.launch({ inForeground: false });
    phone.locator.isSharing = true;
    await driveFor(phone, 1);
    expect([phone.outbox.pingCount, phone.locator.isSharing]).toEqual([0, false]);
  });

  test("stops at sign-out", async () => {
    const { phone } = await tracking();
    await phone.client.session.signOut();
    await phone.settle();
    expect([phone.session.driver, phone.locator.isSharing]).toEqual([null, false]);
  });

  test("is started again at each return to the app, and never from the background", async () => {
    const { phone, deliver } = await tracking();
    phone.locator.starts = 0;
    await phone.launch({ inForeground: false });
    await deliver(0);
    expect(phone.locator).toMatchObject({ starts: 0, isSharing: true });
    phone.client.setForeground(true);
    await phone.settle();
    expect(phone.locator.starts).toBe(1);
  });

  test("shows its true state", async () => {
    const { phone, deliver, sharing } = await tracking();
    expect(sharing()).toBe("searching");
    await deliver(0);
    expect(sharing()).toBe("on");
    await phone.wait(2 * MINUTE_MS + 1);
    expect(sharing()).toBe("searching");
    phone.locator.refusesToStart = true;
    await phone.client.tracker.recheck();
    expect(sharing()).toBe("not_started");
  });

  test.each(["denied", "foreground"] as const)(
    "with permission %s gives no pings, and statuses no coordinates",
    async (permission) => {
      const { phone, dispatch, taskId, deliver, sharing, track } = await tracking();
      phone.locator.permission = permission;
      phone.locator.fix = phone.fix();
      await deliver(0);
      phone.client.tracker.watch();
      await phone.settle();
      await reportNext(phone, taskId);
      expect([sharing(), phone.locator.isSharing, await track()]).toEqual(["no_access", false, []]);
      expect((await dispatch.task(taskId)).events.at(-1)).toMatchObject({ lat: null, lng: null });
    },
  );

  test("goes on for 24 hours after the session expires, and the pings go at the next sign-in", async () => {
    const { phone, dispatch, user, deliver, track } = await tracking();
    await dispatch.resetPassword(user, "another-pass-7");
    await deliver(0);
    expect(phone.notices.at(-1)?.title).toBe("Sign in to Haulpost again");
    await phone.launch({ inForeground: false });
    await deliver(23 * 60 * MINUTE_MS);
    await deliver(61 * MINUTE_MS);
    expect(phone.locator.isSharing).toBe(false);
    await phone.signIn(user.login, "another-pass-7");
    await phone.client.outbox.sendNow();
    expect(await track()).toHaveLength(2);
  });

  test("for an expired session ends when someone else signs in", async () => {
    const { phone, dispatch, user, deliver } = await tracking();
    await dispatch.resetPassword(user, "another-pass-7");
    await deliver(0);
    await phone.signIn((await dispatch.issueDriver()).login);
    const stored = phone.storage.bytes;
    await deliver(MINUTE_MS);
    expect([phone.locator.isSharing, phone.storage.bytes]).toEqual([false, stored]);
  });
});

describe("a report's position", () => {
  test("is the last fix, unless that is over two minutes old", async () => {
    const { phone, dispatch, taskId, deliver } = await tracking();
    await deliver(0);
    await reportNext(phone, taskId);
    phone.clock.sleep(40 * MINUTE_MS);
    await reportNext(phone, taskId);
    expect((await dispatch.task(taskId)).events.map(({ lat }) => lat)).toEqual([null, 52.2, null]);
  });

  test("needs only foreground permission for an incident", async () => {
    const { phone } = await phoneOnTask(suite.server);
    phone.locator.permission = "foreground";
    phone.locator.fix = phone.fix();
    phone.client.tracker.watch();
    await phone.settle();
    await phone.client.outbox.reportIncident({ type: "accident", comment: "", taskId: null, photos: [] });
    expect(phone.client.incidents.store.getState().incidents).toMatchObject([{ lat: 52.2, lng: 21 }]);
  });
});

test("the location handler stores its ping, and waits only a moment for a slow network", async () => {
  const { phone } = await tracking();
  phone.network.failAll("hang");
  const handled = jest.fn();
  void phone.client.handleFixes([phone.fix()]).then(handled);
  await phone.wait(2000);
  expect(handled).toHaveBeenCalled();
  expect(phone.storage.keysWith("/pings/")).toHaveLength(1);
});

test("screens share one watch, which waits for the permission and ends with the last of them", async () => {
  const { phone } = await phoneOnTask(suite.server);
  const { tracker } = phone.client;
  const watchesAfter = (action: unknown) =>
    Promise.resolve(action)
      .then(phone.settle)
      .then(() => phone.locator.watches.size);
  phone.locator.permission = "unasked";
  const [stopFirst, stopSecond] = [tracker.watch(), tracker.watch()];
  expect(await watchesAfter(tracker.recheck())).toBe(0);
  phone.locator.permission = "foreground";
  expect(await watchesAfter(tracker.recheck())).toBe(1);
  const stored = phone.storage.bytes;
  phone.locator.find(phone.fix());
  expect([await watchesAfter(stopFirst()), await watchesAfter(stopSecond())]).toEqual([1, 0]);
  expect([tracker.store.getState().lastFix, phone.storage.bytes]).toEqual([phone.fix(), stored]);
});
