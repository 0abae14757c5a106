// The read mark moves only over what was on screen, and nothing but the driver moves their place.
import {
  announce,
  announceMany,
  channelOf,
  eventually,
  range,
  seqsOf,
} from "../../../apps/server/__tests__/support";
import { serverForSuite } from "../../../apps/server/__tests__/support/suite";
import { WINDOW } from "../src/chat/history";
import { ChatPhone, phoneInChannel, twoPhones } from "./support/chat-phone";

const suite = serverForSuite();
const inChannel = (unread?: number) => phoneInChannel(suite.server, unread);

/** The driver has read the channel's first messages, and is at its end. */
async function atTheEnd(count = 10) {
  const channel = await inChannel(count);
  await channel.phone.enter(channel.id);
  await channel.phone.scroll(channel.id, "hasOlder");
  await channel.phone.scroll(channel.id, "hasNewer");
  await channel.phone.wait(3000);
  return channel;
}

async function markOnServer(phone: ChatPhone, id: string) {
  await phone.wait(1000);
  return (await channelOf(phone.driver, id)).readSeq;
}

test("with 3,000 unread it opens at the first after one page, and pages both ways in a bounded window", async () => {
  const { id, phone } = await inChannel(3000);
  await phone.enter(id);
  expect(phone.network.sentTo(`GET /channels/${id}/span`)).toHaveLength(1);
  expect([phone.chat.placeOf(id), phone.conversation(id)?.firstUnread]).toEqual([1, { seq: 1, count: 3000 }]);
  expect(await markOnServer(phone, id)).toBe(0);
  await phone.look(id, 1, 9);
  expect([phone.channel(id)?.unread, await markOnServer(phone, id)]).toEqual([2991, 9]);

  let most = 0;
  phone.chat.store.subscribe(() => (most = Math.max(most, phone.messages(id).length)));
  expect(seqsOf(await phone.scroll(id, "hasNewer"))).toEqual(range(1, 3000));
  expect(await markOnServer(phone, id)).toBe(3000);
  expect(seqsOf(await phone.scroll(id, "hasOlder"))).toEqual(range(1, 3000));
  expect(most).toBeLessThanOrEqual(WINDOW.most);
});

test.each(["slow", "offline"])(
  "40 arrive while the app is closed, and it starts %s: the line is above the first",
  async (link) => {
    const { server, id, phone } = await atTheEnd();
    phone.kill();
    await announceMany(server, id, 40);
    if (link === "offline") await phone.loseSignal();
    const release =
      link === "slow" ? phone.holdAnswers("POST /channels/changes") : () => phone.regainSignal();
    await phone.launch();
    await phone.enter(id);
    await phone.look(id, 2, 10);
    await release();
    expect([phone.chat.placeOf(id), phone.conversation(id)?.firstUnread]).toEqual([
      2,
      { seq: 11, count: 40 },
    ]);
    expect(await markOnServer(phone, id)).toBe(10);
  },
);

test.each(["offline", "in the background"])(
  "25 arrive while an open thread is %s: they stay unread, under a new line",
  async (how) => {
    const { server, id, phone } = await atTheEnd();
    if (how === "offline") await phone.loseSignal();
    else phone.client.setForeground(false);
    await announceMany(server, id, 25);
    if (how === "offline") await phone.regainSignal();
    await phone.hears(id, 35);
    if (how !== "offline") await phone.look(id, 27, 35);
    phone.client.setForeground(true);
    expect(phone.conversation(id)?.firstUnread).toEqual({ seq: 11, count: 25 });
    expect([await markOnServer(phone, id), phone.channel(id)?.unread]).toEqual([10, 25]);
  },
);

test("1,080 arrive during an outage while the driver reads back: the same place, and the right count", async () => {
  const { server, id, phone } = await atTheEnd(60);
  await phone.look(id, 21, 29);
  const before = phone.messages(id);
  await phone.loseSignal();
  await announceMany(server, id, 1080);
  await phone.regainSignal();
  expect(phone.messages(id)).toBe(before);
  expect([phone.chat.placeOf(id), phone.channel(id)?.unread, await markOnServer(phone, id)]).toEqual([
    21, 1080, 60,
  ]);
});

test("a flood of live messages does not push a reader's place out of the window", async () => {
  const { server, id, phone } = await atTheEnd(30);
  await phone.look(id, 1, 9);
  await announceMany(server, id, 400);
  await phone.hears(id, 430);
  expect(seqsOf(phone.messages(id))).toEqual(range(1, WINDOW.afterCut));
  expect(seqsOf(await phone.scroll(id, "hasNewer"))).toEqual(range(1, 430));
});

test("going to the end to write leaves the rest unread, and going there on purpose reads it", async () => {
  const { id, phone } = await inChannel(200);
  await phone.enter(id);
  await phone.look(id, 1, 9);
  await phone.say(id, "Replying to the ninth");
  expect(phone.conversation(id)?.acknowledged).toMatchObject([{ seq: 201 }]);
  await phone.chat.jumpTo(id, "end");
  await phone.look(id, 193, 201);
  expect(phone.conversation(id)).toMatchObject({ hasUnreadAbove: true, hasNewer: false, acknowledged: [] });
  expect(await markOnServer(phone, id)).toBe(9);

  await phone.chat.jumpTo(id, "first_unread");
  expect([phone.chat.placeOf(id), phone.messages(id)[9]?.seq]).toEqual([10, 10]);
  await phone.chat.readToEnd(id);
  expect([phone.state.totalUnread, await markOnServer(phone, id)]).toEqual([0, 201]);
});

test("a jump that fails moves nothing, then or later", async () => {
  const { id, phone } = await inChannel(200);
  await phone.enter(id);
  await phone.look(id, 1, 9);
  phone.network.fail(`GET /channels/${id}/span`, "lost_reply", 1);
  await expect(phone.chat.readToEnd(id)).rejects.toThrow();
  await phone.wait(60_000);
  expect([phone.chat.placeOf(id), await markOnServer(phone, id)]).toEqual([1, 9]);
});

test.each(["left and came back", "jumped elsewhere"])(
  "a slow jump neither moves nor reads anything once the driver has %s",
  async (meanwhile) => {
    const { id, phone } = await inChannel(200);
    await phone.enter(id);
    await phone.look(id, 1, 9);
    const release = phone.holdAnswers(`GET /channels/${id}/span`);
    const slowJump = phone.chat.readToEnd(id);
    if (meanwhile === "jumped elsewhere") await phone.chat.jumpTo(id, 10);
    else phone.chat.leave(id);
    await phone.enter(id);
    await release();
    await slowJump;
    expect([phone.chat.placeOf(id), await markOnServer(phone, id)]).toEqual([10, 9]);
  },
);

test("a covered conversation keeps its place and reads nothing, and one that was left opens anew", async () => {
  const { id, phone } = await inChannel(30);
  await phone.enter(id);
  await phone.look(id, 1, 9);
  phone.chat.cover(id);
  await phone.look(id, 9, 18);
  await phone.enter(id);
  expect([phone.chat.placeOf(id), phone.conversation(id)?.firstUnread]).toEqual([1, { seq: 1, count: 30 }]);
  phone.chat.leave(id);
  await phone.enter(id);
  expect([phone.chat.placeOf(id), phone.conversation(id)?.firstUnread]).toEqual([10, { seq: 10, count: 21 }]);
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
  await olga.look(threadId, 1, 1);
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
  await phone.look(id, 1, 3);
  phone.chat.leave(id);
  await phone.settle();
  await phone.launch();
  await phone.regainSignal();
  expect((await channelOf(phone.driver, id)).unread).toBe(0);
  await eventually(() => expect(tablet.state.totalUnread).toBe(0));
});
