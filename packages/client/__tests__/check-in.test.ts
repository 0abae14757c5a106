// What a check-in carries up and brings down, and when it goes.
import { pointsOf } from "../../../apps/server/__tests__/support";
import { MINUTE_MS, feedAbout, serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { Phone, driveFor, phoneOnTask, refusal, reportNext, reportUntil, signedInPhone } from "./support";

const suite = serverForSuite();
const CHECK_IN = "POST /check-in";
const STATUS = "POST /status-events";
const HOUR_MS = 60 * MINUTE_MS;
const LONG_ROUTE = Array.from({ length: 5000 }, (_, n) => ({
  lat: 52 + n / 2000,
  lng: 21 + Math.sin(n / 50) / 20,
}));

const reportAccident = async (phone: Phone, taskId: string | null, comment = "Rear-ended") =>
  phone.client.outbox.reportIncident({
    type: "accident",
    comment,
    taskId,
    photos: [await phone.takePhoto()],
  });
const rowOf = async (list: "phones" | "positions", driverId: string) =>
  (await suite.server.dispatch.get(`/dispatch/${list}`)).body.find(
    (row: { driverId: string }) => row.driverId === driverId,
  );

describe("ahead of the queue", () => {
  test("after six hours offline, the first request alone gives the accident and the present position", async () => {
    const { phone, user, taskId } = await phoneOnTask(suite.server);
    await reportNext(phone, taskId);
    phone.goOffline();
    await reportUntil(phone, taskId, "loaded");
    await driveFor(phone, 360);
    const id = await reportAccident(phone, taskId, "x".repeat(4000));
    await phone.settle();

    phone.network.requests.length = 0;
    phone.network.fault = () => (phone.network.requests.length > 1 ? "hang" : null);
    phone.client.setConnected(true);
    await phone.settle();

    expect(await feedAbout(suite.server, id)).toMatchObject([
      { type: "incident.announced", data: { type: "accident", comment: "x".repeat(500), lng: 21.654_321 } },
    ]);
    expect(await rowOf("positions", user.id)).toMatchObject({
      at: new Date(phone.clock.now()).toISOString(),
    });
    expect(await rowOf("phones", user.id)).toMatchObject({
      sharing: "on",
      waiting: { reports: 4, photos: 2, pings: 360 },
      statuses: [{ taskId, status: "loaded" }],
    });
    expect(phone.outbox.items.at(-1)).toMatchObject({ id, announced: true });

    await phone.goOnline();
    expect((await feedAbout(suite.server, id)).map(({ type }) => type)).toEqual([
      "incident.announced",
      "incident.reported",
    ]);
    expect((await rowOf("phones", user.id)).waiting).toEqual({ reports: 0, photos: 0, pings: 0 });
  });

  test("an incident is announced at once while a photo hangs, even for a withdrawn task", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    phone.network.fail("POST /photos", "hang");
    await reportUntil(phone, taskId, "loaded");
    await dispatch.cancelTask(taskId);
    const id = await reportAccident(phone, taskId);
    await phone.settle();
    expect(await feedAbout(suite.server, id)).toMatchObject([{ type: "incident.announced" }]);
    expect(phone.task(taskId).withdrawn).toBe("cancelled");
  });

  test.each([
    ["is refused", refusal(500, "internal")],
    ["never gets through", "lost_request" as const],
  ])("a check-in that %s does not hold the queue", async (_, fault) => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    phone.network.fail(CHECK_IN, fault);
    await phone.wait(HOUR_MS);
    await reportUntil(phone, taskId, "loaded");
    await driveFor(phone, 10);
    expect([(await dispatch.task(taskId)).status, (await dispatch.track(taskId)).length]).toEqual([
      "loaded",
      10,
    ]);
  });

  test("fixes that come faster than a check-in can answer still leave the link to the queue", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    await reportNext(phone, taskId);
    const slowly = () => ({ replyAfter: new Promise<void>((resolve) => phone.clock.after(10_000, resolve)) });
    phone.network.fault = ({ route }) => (route === CHECK_IN ? slowly() : null);
    for (let fix = 0; fix < 4; fix++) {
      void phone.client.handleFixes([phone.fix({ lat: 52.2 + fix / 500 })]);
      await phone.wait(8000);
      if (fix === 0) await reportNext(phone, taskId);
    }
    expect((await dispatch.task(taskId)).status).toBe("en_route_to_loading");
  });

  test("a new position goes at once, though the last pings in the queue are a cancelled task's", async () => {
    const { phone, dispatch, taskId, user } = await phoneOnTask(suite.server);
    const other = await dispatch.assignTask(user.id);
    await phone.client.refresh();
    await reportNext(phone, taskId);
    await reportNext(phone, other.id);
    phone.network.fail("POST /photos", "hang");
    await reportAccident(phone, null);
    async function moveTo(lat: number) {
      void phone.client.handleFixes([phone.fix({ lat })]);
      await phone.wait(2000);
    }
    await moveTo(52.2);
    const [first, last] = phone.tasks.map(({ id }) => id);
    await dispatch.cancelTask(last!);
    void phone.client.refresh();
    await phone.wait(2000);
    await moveTo(52.203);
    expect((await dispatch.track(first!)).map(({ lat }) => lat)).toEqual([52.2, 52.203]);
  });

  test("a regained network does not wait for requests that hang on the old one", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    phone.network.failAll("hang");
    await reportNext(phone, taskId);
    void phone.client.refresh();
    await phone.settle();
    await phone.goOnline();
    expect((await dispatch.task(taskId)).status).toBe("accepted");
  });
});

describe("a link that returns with no word from the OS, while the queue's retry is minutes away,", () => {
  async function afterDeadSpell() {
    const setup = await phoneOnTask(suite.server);
    await reportNext(setup.phone, setup.taskId);
    setup.phone.goOffline();
    await reportNext(setup.phone, setup.taskId);
    await setup.phone.wait(160_000);
    setup.phone.network.heal();
    return setup;
  }

  test("is found within a minute", async () => {
    const { phone } = await afterDeadSpell();
    await phone.wait(MINUTE_MS);
    expect(phone.outbox.items).toEqual([]);
  });

  test("is found by the next run with no screen", async () => {
    const { phone, dispatch, taskId } = await afterDeadSpell();
    await phone.launch({ inForeground: false });
    await phone.client.handleFixes([phone.fix()]);
    expect([phone.outbox.items, (await dispatch.track(taskId)).length]).toEqual([[], 1]);
  });
});

describe("the dispatcher can tell why a driver is silent", () => {
  test.each([
    ["denied", "no_permission"],
    ["switched_off", "switched_off"],
    ["always", "no_fix"],
  ] as const)("location %s", async (permission, sharing) => {
    const { phone, user, taskId } = await phoneOnTask(suite.server);
    phone.locator.permission = permission;
    phone.batteryPct = 4;
    await reportNext(phone, taskId);
    await phone.wait(MINUTE_MS);
    expect(await rowOf("phones", user.id)).toMatchObject({ sharing, batteryPct: 4, signedIn: true });
  });

  test("but learns nothing of the battery or location between tasks", async () => {
    const { phone } = await phoneOnTask(suite.server);
    expect(Object.keys(phone.network.sentTo(CHECK_IN).at(-1)).sort()).toEqual(["cursor", "maxBytes"]);
  });
});

describe("only changes travel", () => {
  test("a task under way costs one request a minute, which carries its pings, and an idle app none", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    phone.network.requests.length = 0;
    await phone.wait(HOUR_MS);
    expect(phone.network.routes()).toEqual([]);

    await reportNext(phone, taskId);
    phone.network.requests.length = 0;
    await phone.wait(3 * MINUTE_MS);
    await driveFor(phone, 1);
    expect(phone.network.routes()).toEqual(Array(4).fill(CHECK_IN));
    expect([(await dispatch.track(taskId)).length, phone.outbox.pingCount]).toEqual([1, 0]);
  });

  test("a status is one request, and a route is fetched once until it changes", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server, { route: LONG_ROUTE });
    const fetches = () => phone.network.sentTo(`GET /tasks/${taskId}/route`).length;
    const drawn = phone.task(taskId).route!;
    expect([drawn.length < 1000, drawn[0], fetches()]).toEqual([true, LONG_ROUTE[0], 1]);

    phone.network.requests.length = 0;
    await reportNext(phone, taskId);
    expect(phone.network.routes()).toEqual([STATUS]);
    await dispatch.editTask(taskId, { cargoDescription: "Timber" });
    await phone.launch();
    expect([phone.task(taskId).cargoDescription, phone.task(taskId).route, fetches()]).toEqual([
      "Timber",
      drawn,
      0,
    ]);

    await dispatch.editTask(taskId, { route: [LONG_ROUTE[0], { lat: 50, lng: 20 }] });
    await phone.launch();
    expect(phone.task(taskId).route).toHaveLength(2);
  });

  test("a first sign-in shows the open tasks before the past ones and the routes, and announces none", async () => {
    const { dispatch, url } = suite.server;
    const user = await dispatch.issueDriver();
    const points = pointsOf(...Array(10).fill("load"), "unload");
    for (let past = 0; past < 20; past++)
      await dispatch.cancelTask((await dispatch.assignTask(user.id, { points })).id);
    const open = await dispatch.assignTask(user.id, { route: LONG_ROUTE });
    const phone = await new Phone(url).launch();
    phone.network.fault = () => (phone.network.requests.length > 2 ? "hang" : null);
    await phone.signIn(user.login);
    expect([phone.tasks[0]?.id, phone.tasks.length < 21]).toEqual([open.id, true]);

    await phone.goOnline();
    expect([phone.tasks.length, phone.task(open.id).route !== null, phone.notices]).toEqual([21, true, []]);
  });

  test("a task that could not be stored, or read back, comes again", async () => {
    const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
    phone.storage.isFull = true;
    await dispatch.assignTask(user.id);
    await phone.client.refresh();
    phone.storage.isFull = false;
    expect((await phone.launch()).tasks).toHaveLength(2);
    await phone.storage.setItem(phone.storage.keysWith(`task/${taskId}`)[0]!, "{");
    expect((await phone.launch()).tasks).toHaveLength(2);
  });

  test("an ended task leaves the phone after a week", async () => {
    const { phone, taskId } = await phoneOnTask(suite.server);
    await reportUntil(phone, taskId, "completed");
    await phone.wait(8 * 24 * HOUR_MS);
    await phone.launch();
    expect([phone.tasks, phone.storage.keysWith(taskId), phone.photoFiles.files.size]).toEqual([[], [], 0]);
  });
});

test("a 429 pauses the queue for as long as it asks, and the backoff does not grow", async () => {
  const { phone, taskId } = await phoneOnTask(suite.server);
  const body = { code: "too_many", message: "Slow down" };
  phone.network.fail(STATUS, { status: 429, body, headers: { "retry-after": "20" } }, 3);
  await reportNext(phone, taskId);
  await phone.wait(59_000);
  expect([phone.network.sentTo(STATUS).length, phone.outbox.pendingCount]).toEqual([3, 1]);
  await phone.wait(1000);
  expect(phone.outbox.items).toEqual([]);
});

describe("a wrong clock", () => {
  test("that is an hour slow dates reports truly after one check-in, also offline and after a restart", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    phone.clock.jump(-HOUR_MS);
    await phone.client.refresh();
    phone.goOffline();
    await reportNext(await phone.launch(), taskId);
    await phone.goOnline();
    const [event] = (await dispatch.task(taskId)).events;
    expect(Math.abs(Date.parse(event!.at) - suite.clock.now())).toBeLessThan(30_000);
    expect(event?.timeInDoubt).toBe(false);
  });

  test("that moves between check-ins puts the reports made in between in doubt, and leaves their times", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    phone.network.fail(STATUS, refusal(500, "internal"));
    await reportNext(phone, taskId);
    await phone.client.refresh();
    phone.goOffline();
    phone.clock.jump(-HOUR_MS);
    await reportNext(phone, taskId);
    const at = new Date(phone.clock.now()).toISOString();
    await (await phone.launch()).goOnline();
    await reportNext(phone, taskId);
    expect((await dispatch.task(taskId)).events).toMatchObject([
      { timeInDoubt: false },
      { timeInDoubt: true, at },
      { timeInDoubt: false },
    ]);
  });

  test("that a check-in finds wrong just as a report's photo arrives still puts the report in doubt", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    await reportUntil(phone, taskId, "arrived_at_loading");
    const after = (ms: number) => new Promise<void>((resolve) => phone.clock.after(ms, resolve));
    phone.network.fail("POST /photos", { replyAfter: after(1000) });
    phone.network.fail("POST /check-in", { replyAfter: after(2000) });
    phone.network.fail("POST /check-in", "lost_request", 1);
    phone.clock.jump(-HOUR_MS);
    await reportNext(phone, taskId);
    void phone.client.refresh();
    await phone.wait(2000);
    expect((await dispatch.task(taskId)).events.at(-1)).toMatchObject({
      status: "loaded",
      timeInDoubt: true,
    });
  });

  test("that was measured while the phone was full is remembered once there is room", async () => {
    const { phone, taskId } = await phoneOnTask(suite.server);
    phone.clock.jump(-HOUR_MS);
    for (const isFull of [true, false]) {
      phone.storage.isFull = isFull;
      await phone.client.refresh();
    }
    phone.goOffline();
    await reportNext(await phone.launch(), taskId);
    expect(Math.abs(Date.parse(phone.outbox.items[0]!.report.at) - suite.clock.now())).toBeLessThan(30_000);
  });

  test("that is set back while online is noticed before the next report goes", async () => {
    const { phone } = await signedInPhone(suite.server);
    const { id: taskId } = await suite.server.dispatch.assignTask(phone.session.user!.id);
    await phone.client.refresh();
    phone.clock.jump(-HOUR_MS);
    const id = await reportNext(phone, taskId);
    expect(await feedAbout(suite.server, id)).toMatchObject([{ data: { timeInDoubt: true } }]);
  });
});
