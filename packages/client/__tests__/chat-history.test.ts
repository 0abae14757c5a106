import { LIMITS } from "@haulpost/core";
import {
  announce,
  announceMany,
  channelOf,
  eventually,
  range,
  regionalChannel,
  seqsOf,
} from "../../../apps/server/__tests__/support";
import { serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { ChatPhone, twoPhones } from "./support/chat-phone";

const suite = serverForSuite();

async function inChannel(earlier = 0) {
  const { server } = suite;
  const driver = await server.dispatch.addDriver();
  const id = await regionalChannel(server, driver);
  await announceMany(server, id, earlier);
  return { server, id, phone: await ChatPhone.of(driver) };
}

/** Holds back the server's answers on a route until released. */
function holdAnswers(phone: ChatPhone, route: string) {
  let release = () => {};
  phone.network.fail(route, { replyAfter: new Promise<void>((resolve) => (release = resolve)) });
  return async () => {
    release();
    await phone.settle();
  };
}

describe("catching up", () => {
  test("120 messages missed, and more arrive during catch-up: all, once, in order", async () => {
    const { server, id, phone } = await inChannel(3);
    await phone.enter(id);
    await phone.loseSignal();
    await announceMany(server, id, 120);
    phone.network.heal();
    const release = holdAnswers(phone, `GET /channels/${id}/messages`);
    phone.radio.hasSignal = true;
    phone.client.setConnected(true);
    await phone.settle();

    await announceMany(server, id, 15);
    await phone.hears(id, 138);
    expect(seqsOf(phone.messages(id))).toEqual([1, 2, 3]);
    await release();
    expect(seqsOf(phone.messages(id))).toEqual(range(1, 138));
    expect(phone.channel(id)?.unread).toBe(138);
  });

  test("a frame that never came is fetched when the next one shows the hole", async () => {
    const { server, id, phone } = await inChannel(1);
    await phone.enter(id);
    phone.radio.loses = ({ seq }) => seq === 2;
    await announceMany(server, id, 2);
    await phone.hears(id, 3);
    expect(seqsOf(phone.messages(id))).toEqual([1, 2, 3]);
  });

  test("a list that was read before a message and answers after it does not lose the message", async () => {
    const { server, id, phone } = await inChannel();
    const release = holdAnswers(phone, "GET /channels");
    void phone.chat.refresh();
    await phone.settle();
    await announce(server, id, "Overtook the list");
    await phone.hears(id, 1);
    await release();
    expect(phone.channel(id)).toMatchObject({ unread: 1, lastMessage: { text: "Overtook the list" } });
  });

  test("a first page that answers after newer frames does not lose them", async () => {
    const { server, id, phone } = await inChannel();
    await phone.enter(id);
    const late: object[] = [];
    phone.radio.loses = (frame) => frame.type === "message.new" && late.push(frame) > 0;
    await announce(server, id, "One");
    const release = holdAnswers(phone, `GET /channels/${id}/messages`);
    void phone.chat.refresh();
    await phone.settle();
    await announce(server, id, "Two");
    await eventually(() => expect(late).toHaveLength(2));
    for (const frame of late) phone.radio.sockets[0]?.onmessage({ data: JSON.stringify(frame) });
    await release();
    expect(phone.texts(id)).toEqual(["One", "Two"]);
  });

  test("after the server is restored from a backup, the phone shows the server's history", async () => {
    const { server, id, phone } = await inChannel(5);
    await phone.enter(id);
    phone.chat.markRead(id, 5);
    await phone.settle();
    const { db } = server.app.services;
    await db.deleteFrom("messages").where("channelId", "=", id).where("seq", ">", 2).execute();
    await db.updateTable("channels").set({ lastSeq: 2 }).where("id", "=", id).execute();
    await db.updateTable("memberships").set({ readSeq: 2 }).where("channelId", "=", id).execute();
    await server.restart();
    await announce(server, id, "After the restore");
    await phone.wait(20_000);
    expect([phone.texts(id), phone.channel(id)?.unread]).toEqual([
      ["Notice", "Notice", "After the restore"],
      1,
    ]);
  });

  test("a catch-up that fails is tried again", async () => {
    const { server, id, phone } = await inChannel();
    await phone.enter(id);
    phone.network.fail("GET /channels", "portal", 1);
    await phone.radio.drop();
    await announce(server, id, "Missed");
    await phone.wait(10_000);
    expect(phone.texts(id)).toEqual(["Missed"]);
    expect(phone.state.connection).toBe("online");
  });

  test("one phone's clock is 30 s slow: the same order on both", async () => {
    const { olga, marek, threadId } = await twoPhones(suite.server);
    marek.clock.jump(-30_000);
    for (const [index, phone] of [olga, marek, olga, marek].entries()) await phone.say(threadId, `${index}`);
    for (const phone of [olga, marek]) {
      await phone.hears(threadId, 4);
      await phone.enter(threadId);
      expect(phone.texts(threadId)).toEqual(["0", "1", "2", "3"]);
    }
  });
});

describe("reading", () => {
  test("a conversation opens at its first unread message, and loads older ones until the start", async () => {
    const { id, phone } = await inChannel(420);
    await phone.driver.post(`/channels/${id}/read`, { seq: 200 });
    await eventually(() => expect(phone.channel(id)?.unread).toBe(220));
    phone.chat.enter(id);
    expect(phone.conversation(id)?.loading).toBe("opening");
    await phone.settle();
    expect(phone.conversation(id)).toMatchObject({
      loading: "idle",
      hasOlder: true,
      firstUnread: { seq: 201, count: 220 },
    });

    phone.chat.markRead(id, 420);
    const newest = phone.messages(id).at(-1);
    await phone.loadAll(id);
    expect(seqsOf(phone.messages(id))).toEqual(range(1, 420));
    expect(phone.messages(id).at(-1)).toBe(newest);
    expect(phone.conversation(id)?.firstUnread?.seq).toBe(201);
  });

  test("typing, or a message in another channel, leaves a conversation the same object", async () => {
    const { server, id, phone } = await inChannel(5);
    await phone.enter(id);
    const before = phone.conversation(id);
    phone.chat.setDraft(id, "Typing");
    const threadId = String(phone.state.dispatcherThreadId);
    await announce(server, threadId, "Elsewhere");
    await phone.hears(threadId, 1);
    expect(phone.conversation(id)).toBe(before);
  });

  test.each(["online", "offline"])("read, reply, restart %s: no unread badge", async (restart) => {
    const { olga, marek, threadId } = await twoPhones(suite.server);
    await marek.say(threadId, "Are you there?");
    await olga.hears(threadId, 1);
    expect(olga.state.totalUnread).toBe(1);
    await olga.enter(threadId);
    olga.chat.markRead(threadId, 1);
    await olga.say(threadId, "Yes");

    if (restart === "offline") await olga.loseSignal();
    await olga.launch();
    expect(olga.state).toMatchObject({ totalUnread: 0, connection: restart });
    await eventually(() => expect(marek.channel(threadId)?.peerReadSeq).toBe(1));
  });

  test("what was read offline reaches the server, and the driver's other phone, after a restart", async () => {
    const { id, phone } = await inChannel(3);
    const tablet = await ChatPhone.of(phone.driver);
    await phone.loseSignal();
    await phone.enter(id);
    phone.chat.markRead(id, 3);
    phone.chat.leave(id);
    await phone.settle();
    await phone.launch();
    await phone.regainSignal();
    expect((await channelOf(phone.driver, id)).unread).toBe(0);
    await eventually(() => expect(tablet.state.totalUnread).toBe(0));
  });
});

describe("offline", () => {
  test("recent history is there after a restart, and older messages load once the signal is back", async () => {
    const { id, phone } = await inChannel(80);
    await phone.wait(3000);
    await phone.loseSignal();
    await phone.launch();
    await phone.enter(id);
    expect(phone.state).toMatchObject({ connection: "offline", hasChannelList: true });
    expect(seqsOf(phone.messages(id))).toEqual(range(31, 80));
    await phone.chat.loadOlder(id);
    expect(phone.conversation(id)?.loading).toBe("failed");

    await phone.regainSignal();
    await phone.loadAll(id);
    expect(seqsOf(phone.messages(id))).toEqual(range(1, 80));
  });

  test("the history on the phone stays small however much is written", async () => {
    const { server, phone } = await inChannel();
    for (let count = 0; count < 10; count++)
      await announceMany(
        server,
        await regionalChannel(server, phone.driver),
        20,
        "漢".repeat(LIMITS.messageChars),
      );
    await phone.chat.refresh();
    await phone.wait(3000);
    expect(phone.storage.bytes).toBeGreaterThan(100_000);
    expect(phone.storage.bytes).toBeLessThan(500_000);
  });

  test("a removal reaches a phone that was offline, and its store", async () => {
    const { olga, marek, threadId } = await twoPhones(suite.server);
    await marek.say(threadId, "Regrettable", await marek.takePhoto());
    await marek.say(threadId, "Fine");
    await olga.hears(threadId, 2);
    await olga.wait(3000);
    await olga.loseSignal();
    await marek.enter(threadId);
    await marek.chat.remove(String(marek.messages(threadId)[0]?.id));
    expect(marek.texts(threadId)).toEqual(["", "Fine"]);

    await olga.launch();
    await olga.enter(threadId);
    expect(olga.texts(threadId)).toEqual(["Regrettable", "Fine"]);
    await olga.regainSignal();
    await olga.wait(3000);
    expect(olga.messages(threadId)).toMatchObject([
      { removed: true, text: "", photoId: null },
      { text: "Fine" },
    ]);
    expect(olga.state.totalUnread).toBe(1);
    expect([...olga.storage.values.values()].join()).not.toContain("Regrettable");
  });
});

describe("membership", () => {
  test("joining loads a channel, muting takes it off the badge, and leaving forgets it, on both phones", async () => {
    const { server, phone } = await inChannel();
    const tablet = await ChatPhone.of(phone.driver);
    const id = await regionalChannel(server);
    await announce(server, id, "Earlier");
    await phone.chat.setJoined(id, true);
    await announce(server, id, "Later");
    await phone.hears(id, 2);
    await phone.enter(id);
    expect([phone.texts(id), phone.state.totalUnread]).toEqual([["Earlier", "Later"], 1]);

    await phone.chat.setMuted(id, true);
    expect([phone.channel(id)?.unread, phone.state.totalUnread]).toEqual([1, 0]);
    await eventually(() => expect(tablet.channel(id)).toMatchObject({ joined: true, muted: true }));
    await phone.chat.setJoined(id, false);
    expect([phone.channel(id)?.joined, phone.texts(id)]).toEqual([false, []]);
  });

  test("a blocked driver's messages leave a group, its preview and its count, until unblocked", async () => {
    const { olga, marek } = await twoPhones(suite.server);
    const id = await regionalChannel(suite.server, olga.driver, marek.driver);
    await olga.chat.setBlocked(marek.driver.id, true);
    await marek.say(id, "Noise");
    await olga.hears(id, 1);
    await olga.enter(id);
    expect(olga.texts(id)).toEqual([]);
    expect(olga.channel(id)).toMatchObject({ unread: 0, lastMessage: null });
    await olga.chat.setBlocked(marek.driver.id, false);
    expect([olga.texts(id), olga.channel(id)?.unread]).toEqual([["Noise"], 1]);
  });

  test("a search leaves out the driver, and a thread shows to the other only once it has a message", async () => {
    const { dispatch } = suite.server;
    const irina = await ChatPhone.of(await dispatch.addDriver({ fullName: "Ирина Юсова" }));
    const yuri = await ChatPhone.of(await dispatch.addDriver({ fullName: "Юрий Белов" }));
    expect(await irina.chat.searchDrivers("ю")).toEqual([{ id: yuri.driver.id, fullName: "Юрий Белов" }]);
    const id = await irina.chat.openThread(yuri.driver.id);
    await yuri.chat.refresh();
    expect([irina.channel(id)?.title, yuri.channel(id)]).toEqual(["Юрий Белов", undefined]);
    await irina.say(id, "Привет");
    await yuri.hears(id, 1);
  });
});
