import { LIMITS, excerptOf, text } from "@haulpost/core";
import {
  announce,
  announceMany,
  eventually,
  pageOf,
  regionalChannel,
  succeeded,
} from "../../../apps/server/__tests__/support";
import { serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { phoneInChannel, twoPhones } from "./support/chat-phone";
import { slowDown, takePhotoOf } from "./support/slow-link";

const suite = serverForSuite();

async function inThread() {
  const phones = await twoPhones(suite.server);
  await Promise.all([phones.olga.enter(phones.threadId), phones.marek.enter(phones.threadId)]);
  return { ...phones, stored: () => pageOf(phones.marek.driver, phones.threadId) };
}

test("a message is on the sender's screen exactly once at every moment, and reaches the other", async () => {
  const { olga, marek, threadId } = await inThread();
  const shown = new Set<string>();
  olga.chat.store.subscribe(({ unsent }) =>
    shown.add(`${unsent.length} unsent, ${olga.messages(threadId).length} sent`),
  );

  await olga.say(threadId, " Hello ");
  await marek.hears(threadId, 1);
  expect([...shown]).toEqual(["0 unsent, 0 sent", "1 unsent, 0 sent", "0 unsent, 1 sent"]);
  expect(marek.messages(threadId)).toMatchObject([{ text: "Hello", senderName: "Olga Petrova" }]);
  expect(olga.state.drafts).toEqual({});
  expect(olga.storage.keysWith("unsent/")).toEqual([]);
});

test("the ack is lost and the driver retries: one message, shown as sent", async () => {
  const { olga, threadId, stored } = await inThread();
  olga.radio.goesSilentAt = ({ type }) => type === "message.ack";
  await olga.say(threadId, "Once");
  olga.radio.goesSilentAt = () => false;
  await olga.loseSignal();
  await olga.wait(15_000);
  const [failed] = olga.state.unsent;
  expect(failed).toMatchObject({ deliveryState: "failed" });

  olga.radio.hasSignal = true;
  olga.chat.retry(String(failed?.id));
  await olga.settle();
  expect(olga.radio.sent.filter(({ type }) => type === "message.send")).toHaveLength(2);
  expect(olga.state.unsent).toEqual([]);
  expect(olga.conversation(threadId)).toMatchObject({ messages: [], acknowledged: [{ text: "Once" }] });
  expect(await stored()).toHaveLength(1);
});

test("a failed message that the server has after all turns to sent without a retry", async () => {
  const { olga, threadId } = await inThread();
  olga.radio.goesSilentAt = ({ type }) => type === "message.ack";
  await olga.say(threadId, "Got through");
  await olga.launch();
  await olga.enter(threadId);
  expect(olga.state.unsent).toEqual([]);
  expect(olga.texts(threadId)).toEqual(["Got through"]);
});

test("messages go by themselves, in order, if the socket returns within 15 s", async () => {
  const { olga, threadId, stored } = await inThread();
  await olga.loseSignal();
  for (const words of ["One", "Two"]) await olga.say(threadId, words);
  await olga.wait(14_000);
  expect(olga.state).toMatchObject({ connection: "offline", unsent: [{ deliveryState: "sending" }, {}] });
  await olga.regainSignal();
  expect(await stored()).toMatchObject([{ text: "One" }, { text: "Two" }]);
});

test("a message written into a silent socket goes on the next one before it can fail", async () => {
  const { olga, threadId } = await inThread();
  olga.radio.silence();
  await olga.say(threadId, "Anyone?");
  await olga.wait(14_000);
  expect(olga.state.unsent).toEqual([]);
  expect(olga.texts(threadId)).toEqual(["Anyone?"]);
});

test.each(["wait", "sleep"])(
  "after 15 s (%s) it has failed, and is never sent later unasked",
  async (how) => {
    const { olga, threadId, stored } = await inThread();
    await olga.loseSignal();
    await olga.say(threadId, "Too late");
    if (how === "wait") await olga.wait(15_000);
    else olga.clock.sleep(60_000);
    await olga.regainSignal();
    expect(olga.state.unsent).toMatchObject([
      { deliveryState: "failed", problem: text.chatDelivery.noConnection },
    ]);
    expect(await stored()).toEqual([]);
  },
);

test("unsent messages, their photos and drafts survive restarts, and wait to be retried or discarded", async () => {
  const { olga, threadId, stored } = await inThread();
  await olga.loseSignal();
  const photo = await olga.takePhoto();
  await olga.say(threadId, "First");
  olga.clock.jump(-60_000);
  await olga.say(threadId, "Second", photo);
  olga.chat.setDraft(threadId, "Half a thou");
  await olga.settle();
  for (let launches = 0; launches < 3; launches++) await olga.launch();
  await olga.regainSignal();

  const { unsent, drafts } = olga.state;
  expect(drafts).toEqual({ [threadId]: "Half a thou" });
  expect(unsent).toMatchObject([
    { text: "First", deliveryState: "failed" },
    { text: "Second", photo },
  ]);
  expect(await olga.photoFiles.listIds()).toEqual([photo.id]);
  expect(await stored()).toEqual([]);

  olga.chat.retry(String(unsent[0]?.id));
  olga.chat.discard(String(unsent[1]?.id));
  await olga.settle();
  expect(await stored()).toMatchObject([{ text: "First" }]);
  expect(await olga.photoFiles.listIds()).toEqual([]);
  expect((await olga.launch()).state.unsent).toEqual([]);
});

test("another driver on the same phone sees none of it, and the first gets their unsent messages back", async () => {
  const { olga, marek, threadId } = await inThread();
  await olga.loseSignal();
  await olga.say(threadId, "Private");
  olga.chat.setDraft(threadId, "Also private");
  await olga.client.session.signOut();
  await olga.regainSignal();
  expect(olga.storage.keysWith("chat/cache")).toEqual([]);

  await olga.signIn(marek.driver.login);
  expect(olga.state).toMatchObject({ unsent: [], drafts: {}, conversations: {} });
  await olga.signIn(olga.driver.login);
  expect(olga.state.unsent).toMatchObject([{ text: "Private", deliveryState: "failed" }]);
});

test("one retry sends all that failed in the order they were written, after one reminder", async () => {
  const { olga, threadId, stored } = await inThread();
  await olga.loseSignal();
  for (const words of ["One", "Two", "Three"]) await olga.say(threadId, words);
  olga.chat.leave(threadId);
  await olga.wait(15_000);
  for (let returns = 0; returns < 2; returns++) {
    await olga.loseSignal();
    await olga.regainSignal();
  }
  expect(olga.notices).toMatchObject([{ title: "3 messages not sent", target: { channelId: threadId } }]);

  olga.chat.retry(...olga.state.unsent.map(({ id }) => id).reverse());
  await olga.settle();
  expect(await stored()).toMatchObject([{ text: "One" }, { text: "Two" }, { text: "Three" }]);
});

test("an unsent message that cannot be read is listed as failed, and is whole once it can be", async () => {
  const { olga, threadId } = await inThread();
  await olga.loseSignal();
  await olga.say(threadId, "Fragile");
  const [key = ""] = olga.storage.keysWith("unsent/chat/");
  const record = String(olga.storage.values.get(key));
  olga.storage.values.set(key, record.slice(0, 20));
  await olga.launch();
  expect(olga.state.unsent).toMatchObject([
    { deliveryState: "failed", problem: text.chatDelivery.unreadable },
  ]);
  olga.storage.values.set(key, record);
  expect((await olga.launch()).state.unsent).toMatchObject([{ text: "Fragile" }]);
});

test("a quote goes with its message: from a sent reply, a failed one, and one being written", async () => {
  const { olga, marek, threadId } = await inThread();
  await marek.say(threadId, "Which gate?");
  await olga.hears(threadId, 1);
  const replyTo = excerptOf(olga.messages(threadId)[0]!);
  const startReply = () => olga.chat.attach(threadId, () => ({ replyTo }));
  startReply();
  await olga.chat.sendLocation(threadId, { lat: 52.2, lng: 21.01 });
  await marek.hears(threadId, 2);
  expect(marek.messages(threadId)[1]).toMatchObject({
    lat: 52.2,
    lng: 21.01,
    quote: { text: "Which gate?" },
  });

  startReply();
  await olga.say(threadId, "This one", { ...(await olga.takePhoto()), id: replyTo.id });
  startReply();
  expect(olga.state.unsent).toMatchObject([{ deliveryState: "failed", replyTo }]);
  await marek.chat.remove(replyTo.id);
  await eventually(() => expect(JSON.stringify(olga.state)).not.toContain("Which gate?"));
  expect(olga.state.unsent).toMatchObject([{ text: "This one" }]);
});

test("an unsent quote goes for good, also when its message is far from the driver's place", async () => {
  const { server, id, phone } = await phoneInChannel(suite.server);
  const replyTo = excerptOf(await announce(server, id, "The gate code is 4471"));
  await phone.loseSignal();
  await announceMany(server, id, 150);
  phone.chat.attach(id, () => ({ replyTo }));
  await phone.say(id, "Thanks");
  phone.chat.attach(id, () => ({ replyTo }));
  await phone.wait(15_000);
  await phone.regainSignal();
  await phone.enter(id);
  await phone.chat.readToEnd(id);

  await succeeded(server.dispatch.delete(`/dispatch/messages/${replyTo.id}`));
  await eventually(() => expect(JSON.stringify(phone.state)).not.toContain("gate code"));
  await phone.wait(3000);
  expect([...phone.storage.values.values()].join()).not.toContain("gate code");
  expect((await phone.launch()).state.unsent).toMatchObject([{ text: "Thanks", replyTo: null }]);
});

describe("photos", () => {
  test("attached photos survive another thread and restarts, and go in order with the caption on the first", async () => {
    const { olga, threadId, stored } = await inThread();
    const photos = [await olga.takePhoto(), await olga.takePhoto(), await olga.takePhoto()];
    olga.chat.attach(threadId, () => ({ photos }));
    olga.chat.setDraft(threadId, "The damage");
    olga.chat.leave(threadId);
    await olga.enter(String(olga.state.dispatcherThreadId));
    for (let launches = 0; launches < 3; launches++) await olga.launch();

    await olga.chat.send(threadId);
    await olga.settle();
    expect(await stored()).toMatchObject(
      photos.map(({ id }, at) => ({ photoId: id, text: at ? "" : "The damage" })),
    );
    expect([olga.state.attachments, olga.storage.keysWith("unsent/")]).toEqual([{}, []]);
  });

  test("a small photo waits for a large one before it, text waits for neither, and nothing times out", async () => {
    const { olga, threadId, stored } = await inThread();
    await olga.wait(30_000);
    slowDown(olga);
    await olga.say(threadId, "Large", await takePhotoOf(olga, 150_000));
    await olga.say(threadId, "Small", await olga.takePhoto());
    await olga.say(threadId, "Text");
    await olga.wait(25_000);
    expect(await stored()).toMatchObject([{ text: "Text" }]);
    expect(olga.state).toMatchObject({
      connection: "online",
      unsent: [{ deliveryState: "sending" }, { deliveryState: "sending" }],
    });
    await olga.wait(25_000);
    expect(await stored()).toMatchObject([{ text: "Text" }, { text: "Large" }, { text: "Small" }]);
    expect(olga.network.sentTo("POST /photos").length).toBeGreaterThan(5);
  });

  test("a frame stuck behind an upload costs neither the socket nor its message", async () => {
    const { olga, threadId } = await inThread();
    const release = olga.holdAnswers("POST /photos");
    await olga.say(threadId, "Photo", await olga.takePhoto());
    const delayed: object[] = [];
    olga.radio.loses = (frame) => delayed.push(frame) > 0;
    await olga.say(threadId, "Text");
    await olga.wait(14_000);
    expect(olga.state).toMatchObject({ connection: "online", unsent: [{}, { deliveryState: "sending" }] });

    olga.radio.loses = () => false;
    for (const frame of delayed) olga.radio.sockets[0]?.onmessage({ data: JSON.stringify(frame) });
    await release();
    await olga.hears(threadId, 2);
    expect([olga.texts(threadId), olga.radio.sockets.length]).toEqual([["Text", "Photo"], 1]);
  });

  test("a photo can be cancelled while it uploads or waits, and the next one goes", async () => {
    const { olga, threadId, stored } = await inThread();
    const release = olga.holdAnswers("POST /photos");
    const photos = [await olga.takePhoto(), await olga.takePhoto(), await olga.takePhoto()];
    await olga.write(threadId, "", photos);
    await olga.settle();
    for (const { id } of olga.state.unsent.slice(0, 2).reverse()) olga.chat.discard(id);
    await release();
    expect(await stored()).toMatchObject([{ photoId: photos[2]?.id }]);
    expect([olga.state.connection, await olga.photoFiles.listIds()]).toEqual(["online", []]);
  });

  test("cancelling a photo puts its caption back into the draft", async () => {
    const { olga, threadId } = await inThread();
    const release = olga.holdAnswers("POST /photos");
    await olga.write(threadId, "Two pallets are crushed", [await olga.takePhoto(), await olga.takePhoto()]);
    olga.chat.setDraft(threadId, "And the seal");
    for (const { id } of olga.state.unsent) olga.chat.discard(id);
    await release();
    expect(olga.state).toMatchObject({
      unsent: [],
      drafts: { [threadId]: "Two pallets are crushed\nAnd the seal" },
    });
  });

  test("a photo that is retried while a later one uploads goes first, and the later one does not fail", async () => {
    const { olga, threadId, stored } = await inThread();
    await olga.loseSignal();
    await olga.say(threadId, "Large", await takePhotoOf(olga, 150_000));
    await olga.wait(15_000);
    await olga.regainSignal();
    await olga.wait(30_000);
    slowDown(olga);
    await olga.say(threadId, "Small", await takePhotoOf(olga, 10_000));
    olga.chat.retry(String(olga.state.unsent[0]?.id));
    await olga.wait(90_000);
    expect(await stored()).toMatchObject([{ text: "Large" }, { text: "Small" }]);
  });

  test("with no connection, photos fail together after 15 s, so that none overtakes another", async () => {
    const { olga, threadId } = await inThread();
    await olga.loseSignal();
    await olga.write(threadId, "", [await olga.takePhoto(), await olga.takePhoto()]);
    await olga.wait(15_000);
    expect(olga.state.unsent).toMatchObject([{ deliveryState: "failed" }, { deliveryState: "failed" }]);
  });

  test("a photo crosses with its size and caption, shows progress, and then leaves the phone", async () => {
    const { olga, marek, threadId } = await inThread();
    const photo = await olga.takePhoto();
    const progress: unknown[] = [];
    olga.chat.store.subscribe(({ unsent }) => progress.push(unsent[0]?.uploadProgress));
    await olga.say(threadId, "The gate", photo);
    await marek.hears(threadId, 1);

    expect(progress).toEqual(expect.arrayContaining([0, 1]));
    expect(marek.messages(threadId)).toMatchObject([
      { text: "The gate", photoId: photo.id, photoWidth: 16, photoHeight: 12 },
    ]);
    expect((await marek.driver.get(`/photos/${photo.id}`)).status).toBe(200);
    expect(await olga.photoFiles.listIds()).toEqual([]);
  });

  test("an upload that times out twice carries on by itself, and a lost file says so", async () => {
    const { olga, threadId, stored } = await inThread();
    olga.network.fail("POST /photos", "hang", 2);
    await olga.say(threadId, "", await olga.takePhoto());
    await olga.wait(60_000);
    expect(await stored()).toHaveLength(1);

    const lost = await olga.takePhoto();
    await olga.photoFiles.remove(lost.id);
    await olga.say(threadId, "", lost);
    expect(olga.state.unsent).toMatchObject([{ deliveryState: "failed", problem: text.sync.photoLost }]);
  });
});

describe("bad input", () => {
  test("an empty or overlong message, or a full phone, is refused with the draft kept", async () => {
    const { olga, threadId } = await inThread();
    await expect(olga.say(threadId, "  ")).rejects.toThrow(text.chatDelivery.emptyMessage);
    await expect(olga.say(threadId, "x".repeat(LIMITS.messageChars + 1))).rejects.toThrow("at most 4,000");
    olga.storage.isFull = true;
    await expect(olga.say(threadId, "Keep me")).rejects.toThrow(text.sync.notSaved);
    expect(olga.state).toMatchObject({ unsent: [], drafts: { [threadId]: "Keep me" } });
  });

  test("the server's refusal shows on the message: a channel not joined, a block, a flood", async () => {
    const { olga, marek, threadId } = await inThread();
    await olga.say(await regionalChannel(suite.server), "Let me in");
    await marek.chat.setBlocked(olga.driver.id, true);
    await olga.say(threadId, "Hello?");
    await marek.chat.setBlocked(olga.driver.id, false);
    await Promise.all(Array.from({ length: LIMITS.messagesPerWindow + 1 }, () => olga.say(threadId, "Spam")));

    const { notMember, blockedByPeer, tooFast } = text.chatDelivery;
    expect(olga.state.unsent.map(({ problem }) => problem)).toEqual([notMember, blockedByPeer, tooFast]);
    expect(olga.state.connection).toBe("online");
  });
});
