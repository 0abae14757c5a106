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
import { takeBackup } from "../../../apps/server/__tests__/support/backup";
import { serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { ChatPhone, phoneInChannel, twoPhones } from "./support/chat-phone";

const suite = serverForSuite();

const inChannel = (unread?: number) => phoneInChannel(suite.server, unread);

describe("catching up", () => {
  test("120 messages missed, and more arrive during catch-up: all, once, in order", async () => {
    const { server, id, phone } = await inChannel(3);
    await phone.enter(id);
    await phone.loseSignal();
    await announceMany(server, id, 120);
    phone.network.heal();
    const release = phone.holdAnswers(`GET /channels/${id}/span`);
    phone.radio.hasSignal = true;
    phone.client.setConnected(true);
    await phone.settle();

    await announceMany(server, id, 15);
    await phone.hears(id, 138);
    expect(seqsOf(phone.messages(id))).toEqual([1, 2, 3]);
    await release();
    expect(phone.channel(id)?.unread).toBe(138);
    expect(seqsOf(await phone.scroll(id, "hasNewer"))).toEqual(range(1, 138));
    expect(seqsOf(phone.messages(id))).toEqual(range(1, 138));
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
    const release = phone.holdAnswers("POST /channels/changes");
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
    const release = phone.holdAnswers(`GET /channels/${id}/span`);
    void phone.chat.refresh();
    await phone.settle();
    await announce(server, id, "Two");
    await eventually(() => expect(late).toHaveLength(2));
    for (const frame of late) phone.radio.sockets[0]?.onmessage({ data: JSON.stringify(frame) });
    await release();
    expect(phone.texts(id)).toEqual(["One", "Two"]);
  });

  test("after a restore chat starts clean: nothing stale shown, nothing new read, nothing unsent lost", async () => {
    const { server, id, phone } = await inChannel(2);
    const backup = await takeBackup(server);
    await announceMany(server, id, 3, "Lost");
    await phone.wait(20_000);
    await phone.hears(id, 5);
    await phone.loseSignal();
    await phone.enter(id);
    await phone.look(id, 1, 5);
    await phone.say(id, "Unsent");
    phone.chat.setDraft(id, "Draft");
    await phone.wait(15_000);

    await backup.restore();
    await announceMany(server, id, 4, "New");
    await phone.regainSignal();
    await phone.enter(id);
    expect(phone.texts(id)).toEqual(["Notice", "Notice", "New", "New", "New", "New"]);
    expect([phone.channel(id)?.unread, (await channelOf(phone.driver, id)).readSeq]).toEqual([6, 0]);
    expect(phone.state).toMatchObject({ unsent: [{ text: "Unsent" }], drafts: { [id]: "Draft" } });
    expect([...phone.storage.values.values()].join()).not.toContain("Lost");
  });

  test("of 18 channels the open one comes first and alone, then the rest one by one", async () => {
    const { server, phone } = await inChannel();
    const ids = await Promise.all(range(1, 18).map(() => regionalChannel(server, phone.driver)));
    const [openId = ""] = ids;
    await phone.chat.refresh();
    await phone.enter(openId);
    await phone.loseSignal();
    for (const id of ids) await announceMany(server, id, 2);

    phone.network.requests.length = 0;
    const pages = () => phone.network.routes().filter((route) => route.endsWith("/span"));
    phone.network.heal();
    const releaseOpen = phone.holdAnswers(`GET /channels/${openId}/span`);
    const releaseNewest = phone.holdAnswers(`GET /channels/${ids.at(-1)}/span`);
    phone.radio.hasSignal = true;
    phone.client.setConnected(true);
    await phone.settle();
    expect(pages()).toEqual([`GET /channels/${openId}/span`]);
    await releaseOpen();
    expect([phone.messages(openId).length, pages().length]).toEqual([2, 2]);
    await releaseNewest();
    expect(new Set(pages()).size).toBe(18);
  });

  test("a page that was read before a removal and answers after it does not bring the message back", async () => {
    const { server, id, phone } = await inChannel();
    await phone.enter(id);
    phone.radio.loses = ({ type }) => type === "message.new";
    const regretted = await announce(server, id, "Regrettable");
    const release = phone.holdAnswers(`GET /channels/${id}/span`);
    void phone.chat.refresh();
    await phone.settle();
    await server.dispatch.delete(`/dispatch/messages/${regretted.id}`);
    await eventually(() => expect(phone.channel(id)?.lastRemovalSeq).toBe(1));
    await release();
    expect(phone.texts(id)).toEqual([""]);
  });

  test("a catch-up that fails is tried again", async () => {
    const { server, id, phone } = await inChannel();
    await phone.enter(id);
    phone.network.fail("POST /channels/changes", "portal", 1);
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

describe("offline", () => {
  test("what was last read is there after a restart, and older messages load once the signal is back", async () => {
    const { id, phone } = await inChannel(150);
    await phone.enter(id);
    await phone.chat.readToEnd(id);
    await phone.wait(3000);
    await phone.loseSignal();
    await phone.launch();
    await phone.enter(id);
    expect(phone.state).toMatchObject({ connection: "offline", hasChannelList: true });
    const [{ seq: first = 0 } = {}] = phone.messages(id);
    expect(first).toBeLessThan(120);
    expect(seqsOf(phone.messages(id))).toEqual(range(first, 150));
    await phone.look(id, first, first + 8);
    expect(phone.conversation(id)?.hasOlder).toBe(true);

    await phone.regainSignal();
    expect(seqsOf(await phone.scroll(id, "hasOlder"))).toEqual(range(1, 150));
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

  test("blocking whoever wrote the last 50 shows the messages before theirs", async () => {
    const { server } = suite;
    const { olga, marek } = await twoPhones(server);
    const id = await regionalChannel(server, marek.driver);
    await announce(server, id, "Earlier");
    for (let count = 0; count < 55; count++) {
      suite.clock.advance(1000);
      await marek.say(id, "Spam");
    }
    await olga.chat.setJoined(id, true);
    await olga.enter(id);
    await olga.look(id, 48, 56);
    await olga.chat.setBlocked(marek.driver.id, true);
    expect([olga.texts(id), olga.channel(id)?.lastMessage?.text]).toEqual([["Earlier"], "Earlier"]);
  });

  test("a renamed channel shows its new title", async () => {
    const { server, id, phone } = await inChannel();
    await server.dispatch.put(`/dispatch/channels/${id}`, { title: "North-east" });
    await eventually(() => expect(phone.channel(id)?.title).toBe("North-east"));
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
