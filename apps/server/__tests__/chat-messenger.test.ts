import { randomUUID } from "node:crypto";
import { DISPATCHER_ID, text } from "@haulpost/core";
import ANSWERS from "./released/0.1/answers.json";
import { startOnReleasedStore } from "./released/server";
import {
  type Json,
  TestDriver,
  TestSocket,
  announce,
  channelOf,
  pageOf,
  regionalChannel,
  succeeded,
  threadBetween,
} from "./support";
import { feedAbout, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();

async function room() {
  const { server } = suite;
  const olga = await server.dispatch.addDriver({ fullName: "Olga Petrova" });
  const marek = await server.dispatch.addDriver();
  const channelId = await regionalChannel(server, olga, marek);
  const [olgas, mareks] = [await TestSocket.open(olga), await TestSocket.open(marek)];
  return { server, dispatch: server.dispatch, olga, marek, olgas, mareks, channelId };
}

describe("a reply", () => {
  test("quotes the start of its message, until that is removed", async () => {
    const { olga, marek, olgas, mareks, channelId } = await room();
    const asked = await olgas.say(channelId, "Is the gate open? ".repeat(20));
    const reply = await mareks.say(channelId, "Yes", { replyToId: asked.id });

    const quote = {
      id: asked.id,
      seq: 1,
      senderName: "Olga Petrova",
      text: expect.stringMatching(/^.{119}…$/),
    };
    expect(await olgas.next("message.new", { id: reply.id })).toMatchObject({ replyToId: asked.id, quote });
    expect(await pageOf(marek, channelId, "after=1")).toMatchObject([{ replyToId: asked.id, quote }]);

    await succeeded(olga.delete(`/messages/${asked.id}`));
    expect(await pageOf(marek, channelId, "after=1")).toMatchObject([{ text: "Yes", quote: null }]);
  });

  test("cannot quote another channel, and is told the same as for no message at all", async () => {
    const { dispatch, olga, marek, olgas, channelId } = await room();
    const secret = await olgas.say(await threadBetween(olga, marek), "Between us");
    for (const replyToId of [secret.id, randomUUID()]) {
      const refusal = { code: "invalid", message: text.chatDelivery.replyElsewhere };
      expect(await olgas.say(channelId, "Look", { replyToId })).toMatchObject(refusal);
      const asDispatcher = dispatch.post(`/dispatch/channels/${channelId}/messages`, {
        text: "Hm",
        replyToId,
      });
      expect(await outcome(asDispatcher)).toBe("422 invalid replyToId");
    }
  });

  test("of the dispatcher leaves no copy of the quoted words in the feed", async () => {
    const { server, dispatch, olga, olgas } = await room();
    const asked = await olgas.say((await channelOf(olga, "support")).id, "My PIN is 4471");
    const body = { text: "Remove that", replyToId: asked.id };
    const reply = await succeeded(dispatch.post(`/dispatch/drivers/${olga.id}/messages`, body));
    expect(reply.quote.text).toBe("My PIN is 4471");

    await succeeded(olga.delete(`/messages/${asked.id}`));
    expect(await feedAbout(server, reply.id)).toMatchObject([{ data: { replyToId: asked.id } }]);
    expect(JSON.stringify(await dispatch.feed())).not.toContain("My PIN");
  });
});

describe("a location", () => {
  test("needs no text, reaches the dispatcher, and is erased with its message", async () => {
    const { server, olga, olgas } = await room();
    const { id: threadId } = await channelOf(olga, "support");
    const { id } = await olgas.say(threadId, "", { lat: 0, lng: 21.012229 });
    expect(await olgas.next("message.new", { id })).toMatchObject({ lat: 0, lng: 21.012229 });
    expect(await feedAbout(server, id)).toMatchObject([{ data: { lat: 0, lng: 21.012229 } }]);

    await succeeded(olga.delete(`/messages/${id}`));
    expect(await pageOf(olga, threadId)).toMatchObject([{ lat: null, lng: null }]);
    expect(await feedAbout(server, id)).toMatchObject([{ data: { lat: null, lng: null } }]);
  });

  test("is refused when half given or off the globe", async () => {
    const { olgas, channelId } = await room();
    for (const place of [{ lat: 52 }, { lng: 21 }, { lat: 91, lng: 21 }, { lat: "52", lng: "21" }])
      expect(await olgas.say(channelId, "Here", place)).toMatchObject({ code: "invalid" });
  });
});

test("the feed says once how far a driver has read the dispatcher's messages, and nothing of other channels", async () => {
  const { server, dispatch, olga, olgas, channelId } = await room();
  const { id: threadId } = await channelOf(olga, "support");
  const read = (id: string, seq: number) => succeeded(olga.post(`/channels/${id}/read`, { seq }));
  await announce(server, channelId, "To all");
  await announce(server, threadId, "Gate 3");
  await olgas.say(threadId, "Thanks");
  await read(channelId, 1);
  for (const seq of [1, 1, 2]) await read(threadId, seq);

  const entries = (await dispatch.feed("message.read")).filter(({ data }) => data.driverId === olga.id);
  expect(entries).toMatchObject([{ data: { seq: 1 } }]);
});

test("a read mark that names another message than the one at its number is ignored", async () => {
  const { server, olga, channelId } = await room();
  const { id } = await announce(server, channelId, "Written after a restore");
  await succeeded(olga.post(`/channels/${channelId}/read`, { seq: 1, messageId: randomUUID() }));
  await succeeded(olga.post(`/channels/${channelId}/read`, { seq: 9, messageId: randomUUID() }));
  expect((await channelOf(olga, channelId)).unread).toBe(1);
  await succeeded(olga.post(`/channels/${channelId}/read`, { seq: 1, messageId: id }));
  expect((await channelOf(olga, channelId)).unread).toBe(0);
});

describe("a rejected driver", () => {
  test("cannot be written to until they are approved again", async () => {
    const { dispatch, olga, marek, olgas } = await room();
    const threadId = await threadBetween(olga, marek);
    await dispatch.setApproval(marek.id, "rejected", "Licence expired");
    const refusal = {
      type: "message.error",
      code: "not_found",
      message: text.chatDelivery.driverUnreachable,
    };
    expect(await olgas.say(threadId, "Still there?")).toMatchObject(refusal);
    await dispatch.setApproval(marek.id, "approved");
    expect(await olgas.say(threadId, "Welcome back")).toMatchObject({ type: "message.ack", seq: 1 });
  });

  test("can remove their messages only in the dispatcher thread", async () => {
    const { dispatch, marek, mareks } = await room();
    const inGeneral = await mareks.say((await channelOf(marek, "general")).id, "On the record");
    const inThread = await mareks.say((await channelOf(marek, "support")).id, "A slip");
    await dispatch.setApproval(marek.id, "rejected", "Licence expired");
    expect(await outcome(marek.delete(`/messages/${inGeneral.id}`))).toBe("403 not_approved");
    expect(await outcome(marek.delete(`/messages/${inThread.id}`))).toBe("200");
  });
});

test("only a renamed channel's members are told, and only of a real change", async () => {
  const { dispatch, olgas, channelId } = await room();
  const outsider = await TestSocket.open(await dispatch.addDriver());
  for (const title of ["North", "North-east"])
    await succeeded(dispatch.put(`/dispatch/channels/${channelId}`, { title }));
  await olgas.next("channels.changed");
  await Promise.all([olgas.ping(), outsider.ping()]);
  expect([olgas, outsider].map((socket) => socket.ofType("channels.changed").length)).toEqual([1, 0]);
});

test("the alert is the newest unread message of the dispatcher or the other driver that is not removed", async () => {
  const { server, olga, marek, olgas, mareks, channelId } = await room();
  const threadId = await threadBetween(olga, marek);
  await announce(server, channelId, "Ice on the A2");
  await mareks.say(channelId, "Thanks");
  await mareks.say(threadId, "Call me");
  await succeeded(marek.delete(`/messages/${(await mareks.say(threadId, "Oops")).id}`));
  await olgas.say(threadId, "From my other phone");

  expect((await channelOf(olga, channelId)).alert).toMatchObject({ senderId: DISPATCHER_ID, seq: 1 });
  expect((await channelOf(olga, threadId)).alert).toMatchObject({ text: "Call me" });
  await succeeded(olga.post(`/channels/${threadId}/read`, { seq: 1 }));
  expect((await channelOf(olga, threadId)).alert).toBeNull();
});

test("a name stored before the rule no longer passes for the dispatcher anywhere in chat", async () => {
  const server = await startOnReleasedStore(undefined, (dump) =>
    dump.replaceAll("Marek Nowak", "Dispatcher Nowak"),
  );
  try {
    const { token, body } = ANSWERS.find(({ body }: Json) => body.login === "marek")!;
    const marek = new TestDriver(server.url, token, body as Json);
    const olga = await server.dispatch.addDriver({ fullName: "Olga Petrova" });
    const unnamed = [{ id: marek.id, fullName: "Driver" }];
    expect(await succeeded(olga.get("/drivers?q=nowak"))).toEqual(unnamed);
    expect((await channelOf(olga, await threadBetween(olga, marek))).title).toBe("Driver");

    const { id: generalId } = await channelOf(olga, "general");
    await (await TestSocket.open(marek)).say(generalId, "Go to gate 9");
    const names = (await pageOf(olga, generalId)).map(({ senderName }) => senderName);
    expect(names).toEqual(["Dispatcher", "Driver", "Driver"]);

    await succeeded(olga.put(`/blocks/${marek.id}`));
    expect(await succeeded(olga.get("/blocks"))).toEqual(unnamed);
  } finally {
    await server.close();
  }
});
