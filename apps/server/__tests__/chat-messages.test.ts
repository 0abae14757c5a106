import { randomUUID } from "node:crypto";
import { DISPATCHER_ID, LIMITS, serverFrameSchema } from "@haulpost/core";
import {
  TestSocket,
  announce,
  announceMany,
  channelOf,
  makeJpeg,
  pageOf,
  range,
  regionalChannel,
  seqsOf,
  threadBetween,
} from "./support";
import { atOnce, feedAbout, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();

async function room() {
  const { server } = suite;
  const olga = await server.dispatch.addDriver({ fullName: "Olga Petrova" });
  const marek = await server.dispatch.addDriver();
  const channelId = await regionalChannel(server, olga, marek);
  const [olgas, mareks] = [await TestSocket.open(olga), await TestSocket.open(marek)];
  return { server, dispatch: server.dispatch, olga, marek, olgas, mareks, channelId };
}

describe("sending", () => {
  test("a message is acknowledged, stored and delivered to every member, with markup as text", async () => {
    const { olga, marek, olgas, mareks, channelId } = await room();
    const text = "<img src=x onerror=alert(1)> '; drop table messages; -- Привет 🚚";
    const ack = await olgas.say(channelId, text);
    expect(ack).toEqual({
      type: "message.ack",
      id: ack.id,
      channelId,
      seq: 1,
      sentAt: expect.stringMatching(/Z$/),
    });

    const message = {
      id: ack.id,
      seq: 1,
      senderId: olga.id,
      senderName: "Olga Petrova",
      text,
      sentAt: ack.sentAt,
    };
    expect(serverFrameSchema.parse(await mareks.next("message.new"))).toMatchObject(message);
    expect(await olgas.next("message.new")).toMatchObject(message);
    expect(await pageOf(marek, channelId)).toMatchObject([message]);
  });

  test("a message without an id is given one", async () => {
    const { olgas, channelId } = await room();
    expect(await olgas.ask({ type: "message.send", channelId, text: "Hi", photoId: null })).toMatchObject({
      type: "message.ack",
      id: expect.any(String),
    });
  });

  test("repeats get the same answer and store nothing, even after leaving or past the flood limit", async () => {
    const { olga, marek, olgas, mareks, channelId } = await room();
    const id = randomUUID();
    const ack = await olgas.say(channelId, "Once", { id });
    for (let count = 0; count < 40; count++)
      expect(await olgas.say(channelId, "Changed", { id })).toEqual(ack);
    await olga.put(`/channels/${channelId}/membership`, { joined: false });
    expect(await olgas.say(channelId, "Once", { id })).toEqual(ack);

    expect(await mareks.say(channelId, "Mine", { id })).toMatchObject({
      type: "message.error",
      code: "invalid",
    });
    expect(await pageOf(marek, channelId)).toMatchObject([{ text: "Once" }]);
    expect(mareks.ofType("message.new")).toHaveLength(1);
  });

  test("one id sent at once from two phones is one message", async () => {
    const { olga, olgas, channelId } = await room();
    const id = randomUUID();
    const phones = [olgas, await TestSocket.open(olga)];
    expect(seqsOf(await Promise.all(phones.map((phone) => phone.say(channelId, "Once", { id }))))).toEqual([
      1, 1,
    ]);
    expect(await pageOf(olga, channelId)).toHaveLength(1);
  });

  test("writers at once leave everyone with one order, in which each writer's own order holds", async () => {
    const { olga, olgas, mareks, channelId } = await room();
    await Promise.all(
      [olgas, mareks].map((socket) => atOnce(25, (index) => socket.say(channelId, `${index}`))),
    );
    const stored = await pageOf(olga, channelId);
    expect(seqsOf(stored)).toEqual(range(1, 50));
    expect(stored.filter(({ senderId }) => senderId === olga.id).map(({ text }) => Number(text))).toEqual(
      range(0, 24),
    );
    for (const socket of [olgas, mareks]) {
      await socket.next("message.new", { seq: 50 });
      expect(socket.ofType("message.new")).toMatchObject(stored);
    }
  });

  test("a flood is refused past the limit on all of a driver's sockets, and disturbs nobody else", async () => {
    const { olga, olgas, mareks, channelId } = await room();
    const answers = await atOnce(200, () => olgas.say(channelId, "Spam"));
    expect(answers.filter(({ type }) => type === "message.ack")).toHaveLength(LIMITS.messagesPerWindow);
    expect(answers.at(-1)).toMatchObject({ type: "message.error", code: "rate_limited" });
    expect(await (await TestSocket.open(olga)).say(channelId, "More")).toMatchObject({
      code: "rate_limited",
    });
    expect(await mareks.say(channelId, "Calm down")).toMatchObject({ type: "message.ack" });

    suite.clock.advance(LIMITS.messageWindowMs);
    expect(await olgas.say(channelId, "Sorry")).toMatchObject({ type: "message.ack" });
  });

  test("an acknowledged message outlives a restart, and numbering goes on", async () => {
    const { server, olga, olgas, channelId } = await room();
    const ack = await olgas.say(channelId, "Before");
    await server.restart();
    expect(await olgas.closed).toBe(1001);

    const again = await TestSocket.open(olga);
    expect(await again.say(channelId, "Before", { id: ack.id })).toEqual(ack);
    await again.say(channelId, "After");
    expect(await again.next("message.new")).toMatchObject({ seq: 2, text: "After" });
  });
});

test("history is paged from the end, forwards and backwards, oldest first", async () => {
  const { server, olga, channelId } = await room();
  await announceMany(server, channelId, 260);
  const seqs = async (query: string) => seqsOf(await pageOf(olga, channelId, query));
  expect(await seqs("")).toEqual(range(211, 260));
  expect(await seqs("after=0&limit=3")).toEqual([1, 2, 3]);
  expect(await seqs("after=258")).toEqual([259, 260]);
  expect(await seqs("before=10&limit=4")).toEqual([6, 7, 8, 9]);
  expect(await seqs("before=1")).toEqual([]);
  expect(await seqs("limit=1000")).toEqual(range(61, 260));
  for (const query of ["after=-1", "after=x", "before=1e30", "limit=0", "after=1&before=5"])
    expect((await olga.get(`/channels/${channelId}/messages?${query}`)).status).toBe(422);
});

describe("photos", () => {
  test("a thread's photo has its size, and is seen by its two drivers and nobody else", async () => {
    const { dispatch, olga, marek, olgas, mareks } = await room();
    const photoId = await olga.uploadPhoto(await makeJpeg(80, 60));
    expect((await marek.get(`/photos/${photoId}`)).status).toBe(404);
    await olgas.say(await threadBetween(olga, marek), "", { photoId });

    expect(await mareks.next("message.new")).toMatchObject({
      text: "",
      photoId,
      photoWidth: 80,
      photoHeight: 60,
    });
    expect((await marek.get(`/photos/${photoId}?size=thumb`)).status).toBe(200);
    expect((await (await dispatch.addDriver()).get(`/photos/${photoId}`)).status).toBe(404);
    expect((await dispatch.get(`/dispatch/photos/${photoId}`)).status).toBe(404);
  });

  test("a message takes only its sender's own, unused photo", async () => {
    const { dispatch, olga, olgas, mareks, channelId } = await room();
    const photoId = await olga.uploadPhoto();
    expect(await mareks.say(channelId, "", { photoId })).toMatchObject({ code: "photo_missing" });
    expect(await olgas.say(channelId, "", { photoId })).toMatchObject({ type: "message.ack", seq: 1 });
    expect(await olgas.say(channelId, "", { photoId })).toMatchObject({ code: "invalid" });
    expect((await dispatch.get(`/dispatch/photos/${photoId}`)).status).toBe(200);
  });
});

describe("removal", () => {
  test("a sender's removal erases text and photo, is announced once, and is not undone by a retry", async () => {
    const { olga, marek, olgas, mareks, channelId } = await room();
    const photoId = await olga.uploadPhoto();
    const { id } = await olgas.say(channelId, "Oops", { photoId });
    expect(await outcome(marek.delete(`/messages/${id}`))).toBe("404 not_found");
    expect(await outcome(olga.delete(`/messages/${id}`))).toBe("200");
    expect(await outcome(olga.delete(`/messages/${id}`))).toBe("200");
    expect(await olgas.say(channelId, "Oops", { id, photoId })).toMatchObject({
      type: "message.ack",
      seq: 1,
    });

    const removal = { id, channelId, seq: 1, senderId: olga.id, removalSeq: 1 };
    expect(await mareks.next("message.removed")).toMatchObject(removal);
    expect((await marek.get(`/channels/${channelId}/removals`)).body).toEqual([removal]);
    expect((await marek.get(`/channels/${channelId}/removals?after=1`)).body).toEqual([]);
    expect(await pageOf(marek, channelId)).toMatchObject([
      { seq: 1, removed: true, text: "", photoId: null },
    ]);
    expect(await channelOf(marek, channelId)).toMatchObject({ unread: 0, lastMessage: { text: "" } });
    expect((await olga.get(`/photos/${photoId}`)).status).toBe(404);
  });

  test("a message removed from a dispatcher thread is erased from its feed entry too", async () => {
    const { server, olga, olgas } = await room();
    const thread = await channelOf(olga, "support");
    const { id } = await olgas.say(thread.id, "Fuel card PIN 4821", { photoId: await olga.uploadPhoto() });
    const [entry] = await feedAbout(server, id);
    await olga.delete(`/messages/${id}`);
    const erased = { text: "", photoId: null, photoWidth: null, photoHeight: null, removed: true };
    expect(await feedAbout(server, id)).toEqual([{ ...entry, data: { ...entry.data, ...erased } }]);
  });
});

describe("the dispatcher", () => {
  test("writes and removes in a channel, which stays out of the feed", async () => {
    const { server, dispatch, olgas, channelId } = await room();
    const notice = await announce(server, channelId, "A2 is closed");
    expect(await olgas.next("message.new")).toMatchObject({
      senderId: DISPATCHER_ID,
      senderName: "Dispatcher",
    });
    const { id } = await olgas.say(channelId, "Rude");
    expect(await outcome(dispatch.delete(`/dispatch/messages/${id}`))).toBe("200");
    expect((await dispatch.get(`/dispatch/channels/${channelId}/messages`)).body).toMatchObject([
      notice,
      { removed: true },
    ]);
    expect(await feedAbout(server, notice.id)).toEqual([]);
  });

  test("hears a driver's thread through the feed, and answers once however often it retries", async () => {
    const { server, dispatch, olga, olgas } = await room();
    const thread = await channelOf(olga, "support");
    const { id } = await olgas.say(thread.id, "Gate is locked");
    await olgas.say(thread.id, "Gate is locked", { id });
    expect(await feedAbout(server, id)).toMatchObject([
      { type: "message.posted", data: { channelId: thread.id, driverId: olga.id, text: "Gate is locked" } },
    ]);

    const reply = { id: randomUUID(), text: "Use gate 3" };
    const [first, second] = await atOnce(2, () =>
      dispatch.post(`/dispatch/drivers/${olga.id}/messages`, reply),
    );
    expect(second?.body).toEqual(first?.body);
    expect(await olgas.next("message.new", reply)).toMatchObject({ seq: 2 });
    expect((await dispatch.get(`/dispatch/drivers/${olga.id}/messages`)).body).toHaveLength(2);
    expect(await outcome(dispatch.post(`/dispatch/drivers/${randomUUID()}/messages`, reply))).toBe(
      "404 not_found",
    );
    expect(await outcome(dispatch.post(`/dispatch/drivers/${olga.id}/messages`, { text: " " }))).toBe(
      "422 invalid text",
    );
  });

  test("cannot read, write, rename or remove in a thread between drivers", async () => {
    const { server, dispatch, olga, marek, olgas } = await room();
    const threadId = await threadBetween(olga, marek);
    const { id } = await olgas.say(threadId, "Between us");
    const path = `/dispatch/channels/${threadId}`;
    expect(await outcome(dispatch.get(`${path}/messages`))).toBe("404 not_found");
    expect(await outcome(dispatch.post(`${path}/messages`, { text: "Hello" }))).toBe("404 not_found");
    expect(await outcome(dispatch.put(path, { title: "Mine now" }))).toBe("422 invalid id");
    expect(await outcome(dispatch.delete(`/dispatch/messages/${id}`))).toBe("404 not_found");
    expect(await feedAbout(server, id)).toEqual([]);
    expect((await dispatch.get("/dispatch/channels")).body).not.toContainEqual(
      expect.objectContaining({ id: threadId }),
    );
  });
});
