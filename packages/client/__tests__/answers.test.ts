// What each kind of answer does to a queued item.
import { TestDriver, pointsOf } from "../../../apps/server/__tests__/support";
import { feedAbout, serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { type Fault, driveFor, phoneOnTask, refusal, reportNext, reportUntil } from "./support";

const suite = serverForSuite();
const STATUS = "POST /status-events";

describe("an answer that may change", () => {
  test.each<[string, Fault]>([
    ["no answer", "lost_request"],
    ["a portal's page with 200", "portal"],
    ["a portal's 401", { status: 401, body: "<html>Sign in to the Wi-Fi</html>" }],
    ["a proxy's 404", { status: 404, body: "Not Found" }],
    ["someone else's JSON", { status: 200, body: { ok: true } }],
    [
      "an acknowledgement of another id",
      { status: 200, body: { id: "00000000-0000-4000-8000-000000000000" } },
    ],
    ["403", refusal(403, "not_approved")],
    ["408", refusal(408, "timeout")],
    ["429", refusal(429, "too_many")],
    ["503", refusal(503, "unavailable")],
  ])("%s leaves it pending and the driver signed in", async (_, fault) => {
    const { phone, taskId } = await phoneOnTask(suite.server);
    phone.network.failAll(fault);
    const id = await reportNext(phone, taskId);
    expect(phone.outbox.items).toMatchObject([{ id, syncState: "pending" }]);
    expect(phone.session.phase).toBe("signed_in");

    phone.network.heal();
    await phone.wait(5000);
    expect(phone.task(taskId).history).toMatchObject([{ id, syncState: "sent" }]);
    expect(await feedAbout(suite.server, id)).toHaveLength(1);
  });

  test("retries come after 5 s, 30 s, 2 min and then every 5 min, at two requests each", async () => {
    const { phone, taskId } = await phoneOnTask(suite.server);
    await reportUntil(phone, taskId, "unloaded");
    phone.goOffline();
    await reportUntil(phone, taskId, "completed");
    for (const delay of [5000, 30_000, 120_000, 300_000, 300_000]) {
      expect(phone.outbox.nextRetryAt).toBe(phone.clock.now() + delay);
      phone.network.requests.length = 0;
      await phone.wait(delay - 1);
      expect(phone.network.routes()).toEqual([]);
      await phone.wait(1);
      expect(phone.network.routes()).toEqual(["POST /check-in", STATUS]);
    }
  });

  test("a dead network costs two requests however much waits, and a task under way one a minute", async () => {
    const { phone, taskId } = await phoneOnTask(suite.server);
    phone.goOffline();
    await reportUntil(phone, taskId, "loaded");
    await driveFor(phone, 500);
    await phone.wait(200_000);
    phone.network.requests.length = 0;
    await phone.client.handleFixes([phone.fix()]);
    await driveFor(phone, 1);
    expect(phone.network.routes()).toEqual(["POST /check-in"]);
    await phone.client.outbox.sendNow();
    expect(phone.network.requests).toHaveLength(3);
  });

  test("the next attempt survives a restart in the background, where no timer runs", async () => {
    const { phone, taskId } = await phoneOnTask(suite.server);
    phone.goOffline();
    await reportNext(phone, taskId);
    phone.network.heal();
    await phone.launch({ inForeground: false });
    await phone.client.handleFixes([]);
    expect(phone.outbox.pendingCount).toBe(1);
    phone.clock.sleep(5000);
    await phone.client.handleFixes([]);
    expect(phone.outbox.pendingCount).toBe(0);
  });

  test("a clock set back does not put the retry off", async () => {
    const { phone, taskId } = await phoneOnTask(suite.server);
    phone.goOffline();
    await reportNext(phone, taskId);
    phone.network.heal();
    phone.clock.jump(-24 * 3_600_000);
    await phone.wait(5000);
    expect(phone.outbox.items).toEqual([]);
  });

  test.each(["a regained connection", "a return to the app", "Send now"])(
    "%s tries at once",
    async (trigger) => {
      const { phone, taskId } = await phoneOnTask(suite.server);
      phone.client.setForeground(false);
      phone.network.fail(STATUS, refusal(500, "internal"), 1);
      await reportNext(phone, taskId);
      expect(phone.outbox.pendingCount).toBe(1);

      if (trigger === "a regained connection") phone.client.setConnected(true);
      else if (trigger === "a return to the app") phone.client.setForeground(true);
      else await phone.client.outbox.sendNow();
      await phone.settle();
      expect(phone.outbox).toMatchObject({ items: [], nextRetryAt: null, isSending: false });
    },
  );

  test("pings go in smaller requests over a link too weak for a full one", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    await reportNext(phone, taskId);
    phone.network.fault = ({ body }) => {
      const bytes = body?.packed?.length ?? 0;
      phone.clock.sleep(600 + Math.min(bytes, 5000));
      return bytes > 5000 ? "lost_request" : null;
    };
    await driveFor(phone, 1000);
    await phone.wait(5000);
    expect(await dispatch.track(taskId)).toHaveLength(1000);
  });

  test("a hung upload times out, and holds back only its task's later statuses", async () => {
    const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
    const other = await dispatch.assignTask(user.id);
    await phone.client.refresh();
    await reportUntil(phone, taskId, "arrived_at_loading");
    phone.network.fail("POST /photos", "hang");
    const loaded = await reportNext(phone, taskId);
    expect(phone.outbox.upload).toEqual({ itemId: loaded, photoNumber: 1, photoCount: 1, fraction: 0 });
    const later = await reportNext(phone, taskId);
    await reportNext(phone, other.id);

    await phone.wait(120_000);
    expect(phone.outbox.items.map(({ id }) => id)).toEqual([loaded, later]);
    expect((await dispatch.task(other.id)).status).toBe("accepted");
    expect(phone.client.connection.store.getState().isOnline).toBe(true);
  });
});

describe("401", () => {
  test("returns to Sign in and keeps the queue for the next sign-in", async () => {
    const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
    await dispatch.resetPassword(user, "another-pass-7");
    const id = await reportNext(phone, taskId);
    expect(phone.session).toMatchObject({
      phase: "signed_out",
      user: null,
      expired: { user: { id: user.id } },
    });
    expect(phone.vault.token).toBeNull();

    await phone.launch();
    expect(phone.outbox.items).toMatchObject([{ id, syncState: "pending" }]);
    await phone.signIn(user.login, "another-pass-7");
    expect(await feedAbout(suite.server, id)).toHaveLength(1);
  });

  test("for an old session signs nobody out", async () => {
    const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
    await dispatch.resetPassword(user, "another-pass-7");
    let release = () => {};
    phone.network.fail(STATUS, { replyAfter: new Promise<void>((resolve) => (release = resolve)) }, 1);
    const id = await reportNext(phone, taskId);
    await phone.client.session.signOut();
    await phone.signIn(user.login, "another-pass-7");

    release();
    await phone.settle();
    expect(phone.session.phase).toBe("signed_in");
    expect(await feedAbout(suite.server, id)).toHaveLength(1);
  });
});

describe("409", () => {
  test("fails each item of the task, and every one is still offered", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    await reportUntil(phone, taskId, "arrived_at_loading");
    phone.goOffline();
    const loaded = await reportNext(phone, taskId);
    await driveFor(phone, 3);
    const later = await reportNext(phone, taskId);
    suite.clock.advance(10 * 60_000);
    await dispatch.cancelTask(taskId);
    await phone.goOnline();

    const failure = { kind: "task_changed", message: "Task changed by dispatcher" };
    expect(phone.outbox).toMatchObject({
      items: [
        { id: loaded, failure },
        { id: later, failure },
      ],
      pingCount: 0,
    });
    expect(await feedAbout(suite.server, later)).toMatchObject([{ type: "report.refused" }]);
    const [kept] = await feedAbout(suite.server, loaded);
    expect(kept?.data.photoIds).toEqual([...phone.photoFiles.files.keys()]);
    expect(await dispatch.track(taskId)).toHaveLength(3);
    expect(phone.task(taskId)).toMatchObject({
      stage: "ended",
      nextStep: null,
      status: "arrived_at_loading",
    });
    expect(phone.locator.isSharing).toBe(false);
  });

  test("an incident can go without the task, under its own id and time", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    await dispatch.cancelTask(taskId);
    const at = new Date(phone.clock.now()).toISOString();
    const photos = [await phone.takePhoto()];
    const id = await phone.client.outbox.reportIncident({
      type: "breakdown",
      comment: "Tyre",
      taskId,
      photos,
    });
    await phone.wait(60_000);
    expect(phone.outbox.items).toMatchObject([{ id, remedy: "send_without_task" }]);

    await phone.client.outbox.sendWithoutTask(id);
    await phone.settle();
    expect(phone.client.incidents.store.getState().incidents).toMatchObject([
      { id, at, taskId: null, syncState: "sent", photoIds: photos.map((photo) => photo.id) },
    ]);
  });
});

describe("422", () => {
  test("on a value holds the later statuses until it is corrected, under the same id and time", async () => {
    const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
    await dispatch.put(`/dispatch/vehicles/${user.vehicleId}`, { ...user.vehicle, odometerKm: 160_000 });
    const id = await reportUntil(phone, taskId, "arrived_at_loading");
    const at = new Date(phone.clock.now()).toISOString();
    await reportNext(phone, taskId);
    await phone.launch();
    expect(phone.outbox.items).toMatchObject([
      {
        id,
        remedy: "correct",
        failure: { field: "odometerKm", message: expect.stringContaining("160,000") },
      },
      { syncState: "pending", waitsFor: "correction" },
    ]);
    expect(phone.client.tasks.odometerBefore(id)).toBe(160_000);

    await phone.wait(3_600_000);
    const step = { status: "arrived_at_loading" } as const;
    const figures = { odometerKm: 160_050, fuelLevelPct: 60 };
    expect(await phone.client.outbox.reportStatus({ taskId, step, figures, correctsId: id })).toBe(id);
    await phone.settle();
    expect((await dispatch.task(taskId)).events.slice(2)).toMatchObject([
      { id, at, ...figures },
      { status: "loaded" },
    ]);
  });

  test("out_of_order waits for the step that the dispatcher undid, then goes with its own id and time", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    const undone = await reportUntil(phone, taskId, "en_route_to_loading");
    phone.goOffline();
    await reportUntil(phone, taskId, "loaded");
    const waiting = phone.outbox.items.map(({ id, report }) => ({ id, at: report.at }));
    await dispatch.correct(taskId, undone, { undo: true });
    await phone.goOnline();

    expect(phone.outbox.items).toMatchObject([{ waitsFor: "missing_step" }, { waitsFor: "missing_step" }]);
    expect(phone.task(taskId)).toMatchObject({
      isStepMissing: true,
      nextStep: { status: "en_route_to_loading" },
    });
    phone.network.requests.length = 0;
    await phone.wait(3_600_000);
    expect(phone.network.routes()).not.toContain(STATUS);

    const again = await reportNext(phone, taskId);
    expect((await dispatch.task(taskId)).events).toEqual(
      expect.arrayContaining([{ id: again }, ...waiting].map((event) => expect.objectContaining(event))),
    );
    expect(phone.outbox.items).toEqual([]);
  });

  test("out_of_order waits for a point that the dispatcher added", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    await reportUntil(phone, taskId, "loaded");
    await dispatch.editTask(taskId, { points: pointsOf("load", "load", "unload") });
    const enRoute = await reportNext(phone, taskId);
    expect(phone.outbox.items).toMatchObject([{ id: enRoute, waitsFor: "missing_step" }]);

    await reportUntil(phone, taskId, "loaded");
    expect((await dispatch.task(taskId)).status).toBe("en_route_to_unloading");
    expect(await feedAbout(suite.server, enRoute)).toHaveLength(1);
  });

  test("photo_missing uploads the photo again", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    await reportUntil(phone, taskId, "arrived_at_loading");
    phone.network.fail(STATUS, refusal(422, "photo_missing", "photoIds"), 1);
    await reportNext(phone, taskId);
    expect(phone.network.sentTo("POST /photos")).toHaveLength(2);
    expect((await dispatch.task(taskId)).status).toBe("loaded");
  });
});

describe("a refusal for good", () => {
  test("already_reported stays readable while the rest still send, until the driver dismisses it", async () => {
    const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
    phone.goOffline();
    const twice = await reportNext(phone, taskId);
    const pending = await reportNext(phone, taskId);
    await phone.client.outbox.dismiss(pending);
    await (await TestDriver.signIn(suite.server.url, user.login)).reportNext(taskId);
    await phone.goOnline();

    expect((await dispatch.task(taskId)).status).toBe("en_route_to_loading");
    phone.clock.sleep(29 * 24 * 3_600_000);
    await phone.launch();
    expect(phone.outbox.items).toMatchObject([{ id: twice, failure: { kind: "refused" }, remedy: null }]);
    await phone.client.outbox.dismiss(twice);
    expect((await phone.launch()).outbox.items).toEqual([]);
  });

  test("any other 4xx frees its step to be reported again", async () => {
    const { phone, taskId } = await phoneOnTask(suite.server);
    phone.network.fail(STATUS, refusal(400, "bad_request"), 1);
    await reportNext(phone, taskId);
    expect(phone.outbox.items).toMatchObject([{ failure: { message: "Refused: bad_request" } }]);
    await reportNext(phone, taskId);
    expect(phone.task(taskId).history.map(({ syncState }) => syncState)).toEqual(["sent", "failed"]);
  });

  test("refused pings are set aside and shown, and Send now offers them again", async () => {
    const { phone, dispatch, taskId } = await phoneOnTask(suite.server);
    await reportNext(phone, taskId);
    phone.network.fail("POST /check-in", refusal(500, "internal"), 2);
    phone.network.fail("POST /pings", refusal(404, "not_found"), 1);
    await driveFor(phone, 2);
    expect(phone.outbox.unreadable).toMatchObject([{ kind: "pings", refusal: "Refused: not_found" }]);
    await phone.client.outbox.sendNow();
    expect(await dispatch.track(taskId)).toHaveLength(2);
  });
});

test("a status that is out of order in a task given back unknown to the phone is not offered without pause", async () => {
  const { phone, dispatch, user, taskId } = await phoneOnTask(suite.server);
  const offers = () => phone.network.sentTo(STATUS).length;
  phone.goOffline();
  await reportUntil(phone, taskId, "en_route_to_loading");
  await dispatch.reassignTask(taskId, (await dispatch.issueDriver()).id);
  phone.network.requests.length = 0;
  phone.network.fault = ({ route }) =>
    route === STATUS && [2, 20].includes(offers()) ? refusal(500, "internal") : null;
  phone.client.setConnected(true);
  await phone.settle();
  await dispatch.reassignTask(taskId, user.id);
  await phone.wait(60_000);
  expect(offers()).toBe(5);
  expect(phone.outbox.items).toMatchObject([{ remedy: "send_again" }, { syncState: "pending" }]);
});

test("an incident that was sent while the store was full still leaves the phone after three days", async () => {
  const { phone } = await phoneOnTask(suite.server);
  phone.goOffline();
  const photos = [await phone.takePhoto()];
  await phone.client.outbox.reportIncident({ type: "delay", comment: "Queue", taskId: null, photos });
  phone.storage.isFull = true;
  await phone.goOnline();
  phone.clock.sleep(4 * 24 * 3_600_000);
  await phone.client.refresh();
  expect([phone.storage.keysWith("unsent/"), phone.photoFiles.files.size]).toEqual([[], 0]);
});
