import { TestDriver, announce, eventually, regionalChannel } from "../../../apps/server/__tests__/support";
import { serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { ChatPhone, twoPhones } from "./support/chat-phone";
import { slowDown, takePhotoOf } from "./support/slow-link";

const suite = serverForSuite();
const newPhone = async () => ChatPhone.of(await suite.server.dispatch.addDriver());

describe("the socket", () => {
  test("goes silent without closing: noticed within 35 s and replaced", async () => {
    const phone = await newPhone();
    const threadId = String(phone.state.dispatcherThreadId);
    phone.radio.silence();
    await announce(suite.server, threadId, "Said into the silence");
    await phone.wait(35_000);
    expect(phone.radio.sockets).toHaveLength(2);
    expect(phone.state).toMatchObject({ connection: "online", totalUnread: 1 });
  });

  test("goes silent during a long upload: replaced without waiting for the queue to empty", async () => {
    const phone = await newPhone();
    phone.clock.sleep(30_000);
    slowDown(phone);
    const photos = [await takePhotoOf(phone, 600_000)];
    await phone.client.outbox.reportIncident({ type: "delay", comment: "Queue", taskId: null, photos });
    phone.radio.silence();
    await phone.wait(50_000);
    expect([phone.radio.sockets.length, phone.outbox.pendingCount]).toEqual([2, 1]);
  });

  test("is given time for the longest message to leave on a slow link", async () => {
    const phone = await newPhone();
    phone.radio.silence();
    await phone.say(String(phone.state.dispatcherThreadId), "я".repeat(4000));
    await phone.wait(35_000);
    expect(phone.radio.sockets).toHaveLength(1);
  });

  test("that reconnects does not make the queue wait for the list of channels", async () => {
    const phone = await newPhone();
    await phone.loseSignal();
    await phone.client.outbox.reportIncident({ type: "delay", comment: "Queue", taskId: null, photos: [] });
    phone.radio.hasSignal = true;
    phone.network.fault = ({ route }) => (route === "POST /channels/changes" ? "hang" : null);
    phone.client.setConnected(true);
    await phone.settle();
    expect(phone.outbox.items).toEqual([]);
  });

  test("is kept while it answers", async () => {
    const phone = await newPhone();
    await phone.wait(5 * 60_000);
    expect(phone.radio.sockets).toHaveLength(1);
  });

  test("retries ever more slowly, at times that differ between phones, and at once on a regained network", async () => {
    const phones = [await newPhone(), await newPhone()];
    const timings = [];
    for (const phone of phones) {
      await phone.loseSignal();
      const after = jest.spyOn(phone.clock, "after");
      await phone.wait(120_000);
      timings.push(after.mock.calls.map(([ms]) => ms));
      expect(phone.radio.sockets.length).toBeGreaterThan(8);
      expect(phone.radio.sockets.length).toBeLessThan(22);
      await phone.regainSignal();
      expect(phone.state.connection).toBe("online");
    }
    expect(timings[0]).not.toEqual(timings[1]);
  });

  test("that died in the background is replaced on return, and what was missed shows at once", async () => {
    const phone = await newPhone();
    phone.client.setForeground(false);
    phone.radio.silence();
    await announce(suite.server, String(phone.state.dispatcherThreadId), "While you were away");
    phone.client.setForeground(true);
    await phone.settle();
    expect(phone.state.totalUnread).toBe(1);
    await phone.wait(6000);
    expect([phone.radio.sockets.length, phone.state.connection]).toEqual([2, "online"]);
  });

  test("of an abandoned attempt is closed if it opens later, and its end changes nothing", async () => {
    const phone = await newPhone();
    await phone.radio.drop();
    await phone.wait(1000);
    const [stale] = phone.radio.sockets;
    const close = jest.spyOn(stale!, "close");
    stale?.onopen();
    stale?.onclose({ code: 4401 });
    expect(close).toHaveBeenCalled();
    expect([phone.state.connection, phone.session.phase]).toEqual(["online", "signed_in"]);
  });

  test("of an ended session returns the app to Sign in, and is not opened again", async () => {
    const phone = await newPhone();
    await suite.server.dispatch.resetPassword(phone.driver.user, "another-password-1");
    await eventually(() => expect(phone.session.phase).toBe("signed_out"));
    await phone.wait(60_000);
    expect([phone.radio.sockets.length, phone.state.channels]).toEqual([1, []]);
  });

  test("is not opened by a run with no screen", async () => {
    const phone = await newPhone();
    await phone.launch({ inForeground: false });
    await phone.client.runInBackground();
    expect(phone.radio.sockets).toHaveLength(1);
  });
});

describe("notifications of messages", () => {
  test("come for a direct or dispatcher message that is not in view, and open its thread", async () => {
    const { olga, marek, threadId } = await twoPhones(suite.server);
    const supportId = String(olga.state.dispatcherThreadId);
    await olga.enter(supportId);
    await marek.say(threadId, "", await marek.takePhoto());
    await olga.hears(threadId, 1);
    await announce(suite.server, supportId, "Seen on screen");
    await olga.hears(supportId, 1);
    olga.client.setForeground(false);
    await announce(suite.server, supportId, "Gate 3");
    await olga.hears(supportId, 2);

    expect(olga.notices).toEqual([
      { title: "Marek Nowak", body: "Photo", target: { channelId: threadId } },
      { title: "Dispatcher", body: "Gate 3", target: { channelId: supportId } },
    ]);
    expect(marek.notices).toEqual([]);
  });

  test("do not come for a group or a muted thread", async () => {
    const { olga, marek, threadId } = await twoPhones(suite.server);
    await olga.chat.setMuted(threadId, true);
    for (const id of [threadId, await regionalChannel(suite.server, olga.driver, marek.driver)]) {
      await marek.say(id, "Hello");
      await olga.hears(id, 1);
    }
    expect(olga.notices).toEqual([]);
  });

  test("come once for all that a thread gained while offline, and not again after a restart", async () => {
    const { olga, marek, threadId } = await twoPhones(suite.server);
    await olga.loseSignal();
    for (const words of ["One", "Two"]) await marek.say(threadId, words);
    await olga.regainSignal();
    await olga.wait(3000);
    await olga.launch();
    expect(olga.notices).toMatchObject([{ body: "Two" }]);
  });
});

describe("push", () => {
  test("brings a task with one notification, whatever else looks for it", async () => {
    const phone = await newPhone();
    const pushes = jest.fn();
    phone.client.push.onMessage(pushes);
    const { id: taskId } = await suite.server.dispatch.assignTask(phone.driver.id);
    await eventually(() => expect(phone.task(taskId).status).toBe("assigned"));
    await phone.client.runInBackground();
    await phone.radio.drop();
    await phone.wait(1000);
    expect(pushes.mock.calls).toMatchObject([[{ kind: "task_assigned", taskId }]]);
    expect(phone.notices).toMatchObject([{ target: { taskId } }]);
  });

  test("is registered once a sign-in, under a token that the phone keeps", async () => {
    const phone = await newPhone();
    await phone.radio.drop();
    await phone.wait(1000);
    const registered = phone.network.sentTo("POST /push/register");
    expect(registered).toEqual([{ token: await phone.client.push.register() }]);
  });

  test("that was missed is made up for by the reconnect", async () => {
    const phone = await newPhone();
    await phone.radio.drop();
    const { id: taskId } = await suite.server.dispatch.assignTask(phone.driver.id);
    await phone.wait(1000);
    expect(phone.notices).toMatchObject([{ target: { taskId } }]);
  });

  test("of an approval opens the rest of the chat without a restart", async () => {
    const phone = await ChatPhone.of(await TestDriver.register(suite.server.url));
    expect(phone.state.channels).toMatchObject([{ scope: "support" }]);
    await suite.server.dispatch.setApproval(phone.driver.id, "approved");
    await eventually(() => expect(phone.state.channels[1]).toMatchObject({ scope: "general" }));
    expect(phone.session.user?.approval).toBe("approved");
    expect(phone.notices).toHaveLength(1);
  });
});
