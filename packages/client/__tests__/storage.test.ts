// The phone's store: its caps, its faults, and the photo files beside it.
import { LIMITS } from "@haulpost/core";
import { serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { type Phone, driveFor, phoneOnTask, reportNext, reportUntil } from "./support";

const suite = serverForSuite();

async function offlineOnTask() {
  const setup = await phoneOnTask(suite.server);
  await reportNext(setup.phone, setup.taskId);
  setup.phone.goOffline();
  return setup;
}

const keyWith = (phone: Phone, part: string) => phone.storage.keysWith(part)[0]!;

describe("a long backlog of pings", () => {
  test("of 25,000 takes under 2 MB, is all there after a restart, and leaves room for a report", async () => {
    const { phone, dispatch, taskId } = await offlineOnTask();
    await driveFor(phone, 25_000);
    expect(phone.storage.bytes).toBeLessThan(2_000_000);
    await phone.launch();
    await reportNext(phone, taskId);
    expect(phone.outbox).toMatchObject({ pingCount: 25_000, pendingCount: 1 });
    await phone.goOnline();
    expect(await dispatch.track(taskId)).toHaveLength(25_000);
  });

  test("makes one more ping no dearer to store, and is not read before Tasks can show", async () => {
    const { phone } = await offlineOnTask();
    const writes = jest.spyOn(phone.storage, "setItem");
    async function bytesWrittenByOnePing() {
      writes.mockClear();
      await driveFor(phone, 1);
      return writes.mock.calls
        .filter(([key]) => key.includes("pings"))
        .flat()
        .join("").length;
    }
    const withNone = await bytesWrittenByOnePing();
    await driveFor(phone, 24_999);
    expect(await bytesWrittenByOnePing()).toBe(withNone);

    const reads = jest.spyOn(phone.storage, "getItem");
    const launching = phone.launch();
    await phone.client.ready;
    expect(phone.tasks).toHaveLength(1);
    expect(reads.mock.calls.length).toBeLessThan(30);
    await launching;
  });

  test("is thinned at the cap, oldest first, and still spans the whole drive", async () => {
    const { phone } = await offlineOnTask();
    const start = phone.clock.now();
    await driveFor(phone, LIMITS.pingsOnPhone + 1000);
    await phone.launch();
    expect(phone.outbox.pingCount).toBe(LIMITS.pingsOnPhone);

    phone.network.fail("POST /pings", { status: 200, body: { stored: 0, skipped: 0 } });
    phone.network.requests.length = 0;
    await phone.client.outbox.sendNow();
    const minutes = phone.network
      .sentPings()
      .filter((pings) => pings.length > 1)
      .flat()
      .map(({ at }) => (at - start) / 60_000);
    expect([minutes.slice(0, 3), minutes.slice(-3)]).toEqual([
      [2, 4, 6],
      [50_998, 50_999, 51_000],
    ]);
  });

  test("stays in few chunks when Android starts a new process for every fix", async () => {
    const { phone } = await offlineOnTask();
    for (let delivery = 0; delivery < 20; delivery++)
      await driveFor(await phone.launch({ inForeground: false }), 1);
    expect(phone.storage.keysWith("/pings/")).toHaveLength(1);
    expect(phone.outbox.pingCount).toBe(20);
  });
});

test("a ping added while its chunk is on the way is not removed with it", async () => {
  const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
  await reportNext(phone, taskId);
  phone.network.fail(
    "POST /check-in",
    { replyAfter: new Promise<void>((resolve) => phone.clock.after(10_000, resolve)) },
    1,
  );
  for (let count = 0; count < 2; count++) {
    void phone.client.handleFixes([phone.fix({ lat: 52.2 + count / 400 })]);
    await phone.wait(8000);
  }
  expect(phone.network.sentPings().map((pings) => pings.length)).toEqual([1, 1]);
  expect(await dispatch.track(taskId)).toHaveLength(2);
});

test("with a full store, pings still go from memory and the queue still drains", async () => {
  const { phone, dispatch, taskId } = await offlineOnTask();
  await reportUntil(phone, taskId, "loaded");
  phone.storage.isFull = true;
  await driveFor(phone, 3);
  await phone.goOnline();
  expect(await dispatch.track(taskId)).toHaveLength(3);
  expect((await dispatch.task(taskId)).status).toBe("loaded");
  expect(phone.task(taskId)).toMatchObject({ status: "loaded", syncState: "sent" });
});

describe("an unreadable record", () => {
  test("is set aside and shown, with its photo, while the rest send", async () => {
    const { phone, dispatch, taskId } = await offlineOnTask();
    const photo = await phone.takePhoto();
    await phone.client.outbox.reportIncident({ type: "delay", comment: "", taskId, photos: [photo] });
    await driveFor(phone, 2);
    await reportNext(phone, taskId);
    const garbled = [keyWith(phone, "/report/"), keyWith(phone, "/pings/")];
    for (const key of garbled) await phone.storage.setItem(key, phone.storage.values.get(key)!.slice(0, -1));

    phone.network.heal();
    for (let launches = 0; launches < 3; launches++) await phone.launch();
    expect(phone.outbox.unreadable).toMatchObject([{ kind: "report" }, { kind: "pings" }]);
    expect((await dispatch.task(taskId)).status).toBe("en_route_to_loading");
    expect(phone.photoFiles.files.has(photo.id)).toBe(true);
    expect(garbled.every((key) => phone.storage.values.has(key))).toBe(true);

    for (const { id } of phone.outbox.unreadable) await phone.client.outbox.dismiss(id);
    expect((await phone.launch()).outbox.unreadable).toEqual([]);
  });

  test("is sent once it can be read again", async () => {
    const { phone, dispatch, taskId } = await offlineOnTask();
    await reportNext(phone, taskId);
    phone.storage.failsToRead = (key) => key === phone.storage.keysWith("/report/").at(-1);
    expect((await phone.launch()).outbox.unreadable).toHaveLength(1);
    phone.storage.failsToRead = () => false;
    await phone.goOnline();
    expect(phone.outbox.unreadable).toEqual([]);
    expect((await dispatch.task(taskId)).status).toBe("en_route_to_loading");
  });
});

test("a store that cannot be listed is not taken for an empty one", async () => {
  const { phone, taskId } = await offlineOnTask();
  await reportNext(phone, taskId);
  phone.storage.failsToRead = (key) => key === "*";
  expect((await phone.launch()).session.phase).toBe("store_unreadable");
  await phone.client.handleFixes([phone.fix()]);
  expect(phone.locator.isSharing).toBe(true);

  phone.storage.failsToRead = () => false;
  await phone.client.session.open();
  expect(phone.outbox.pendingCount).toBe(1);
});

test("a store from a newer app is refused untouched", async () => {
  const { phone, user, taskId } = await offlineOnTask();
  await reportNext(phone, taskId);
  await phone.takePhoto();
  await phone.storage.setItem("haulpost/format", "99");
  const contents = () =>
    JSON.stringify([[...phone.storage.values], phone.vault.token, phone.photoFiles.files.size]);
  const before = contents();

  phone.network.heal();
  await phone.launch();
  await phone.launch();
  await phone.client.handleFixes([phone.fix()]);
  await phone.client.runInBackground();
  await expect(phone.signIn(user.login)).rejects.toThrow(/newer Haulpost/);
  expect(phone.session.phase).toBe("store_too_new");
  expect(contents()).toBe(before);
});

test("the sweep takes only a photo that nothing unsent has named at two launches in a row", async () => {
  const { phone, dispatch, taskId } = await offlineOnTask();
  const [queued, drafted, inChat, orphan] = [
    await phone.takePhoto(),
    await phone.takePhoto(),
    await phone.takePhoto(),
    await phone.takePhoto(),
  ];
  await phone.client.outbox.reportIncident({ type: "delay", comment: "", taskId, photos: [queued] });
  await phone.client.drafts.addPhoto({ kind: "incident" }, drafted);
  phone.client.chat.attach(taskId, () => ({ photos: [inChat] }));
  await phone.client.chat.send(taskId);
  await phone.client.session.signOut();
  phone.network.heal();
  await phone.signIn((await dispatch.issueDriver()).login);

  await phone.launch();
  expect(phone.photoFiles.files.has(orphan.id)).toBe(true);
  const justTaken = await phone.takePhoto();
  await phone.launch();
  expect(await phone.photoFiles.listIds()).toEqual([queued, drafted, inChat, justTaken].map(({ id }) => id));
});
