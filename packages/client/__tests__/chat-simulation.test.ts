// Three drivers, one of them on two phones, chat through random faults.
// A failure names its seed. Run that alone with CHAT_SEED=<seed>, or more of them with CHAT_RUNS=<count>.
import { type Message, excerptOf } from "@haulpost/core";
import fc from "fast-check";
import {
  type TestServer,
  announce,
  channelOf,
  eventually,
  movableClock,
  pageOf,
  range,
  regionalChannel,
  startServer,
  threadBetween,
} from "../../../apps/server/__tests__/support";
import { ChatPhone } from "./support/chat-phone";

const STEPS = 120;
const { CHAT_SEED, CHAT_RUNS = 4 } = process.env;
const SEEDS = CHAT_SEED
  ? [Number(CHAT_SEED)]
  : Array.from({ length: Number(CHAT_RUNS) }, (_, index) => index + 1);

interface Step {
  server: TestServer;
  phone: ChatPhone;
  channelId: string;
  /** Unique to the step. */
  words: string;
  dice: number;
  written: Set<string>;
  /** The messages that a driver had on screen or jumped past on purpose, by `seenKey`. */
  seen: Set<string>;
}

const SCREEN = 8;
const seenKey = ({ driver }: ChatPhone, channelId: string, seq: number) => `${driver.id} ${channelId} ${seq}`;

/** As a screen would: shows the messages at the driver's place, then those some way up or down from there. */
async function read({ phone, channelId, dice, seen }: Step) {
  await phone.enter(channelId);
  const seqs = phone.messages(channelId).map(({ seq }) => seq);
  const within = (index: number) => Math.max(0, Math.min(index, seqs.length - SCREEN));
  const from = within(seqs.filter((seq) => seq < phone.chat.placeOf(channelId)).length);
  const to = within(from + (dice % 40) - 10);
  for (const seq of seqs.slice(Math.min(from, to), Math.max(from, to) + SCREEN))
    seen.add(seenKey(phone, channelId, seq));
  for (const shown of [from, to].map((top) => seqs.slice(top, top + SCREEN)))
    if (shown.length > 0) phone.chat.see(channelId, { first: Math.min(...shown), last: Math.max(...shown) });
}

async function jump({ phone, channelId, dice, seen }: Step) {
  await phone.enter(channelId);
  const { lastSeq = 0 } = phone.channel(channelId) ?? {};
  const target = (["end", "first_unread", 1 + (dice % (lastSeq || 1))] as const)[dice % 4];
  const [{ status }] = await Promise.allSettled([
    target ? phone.chat.jumpTo(channelId, target) : phone.chat.readToEnd(channelId),
  ]);
  if (!target && status === "fulfilled")
    for (const seq of range(1, phone.chat.placeOf(channelId) - 1)) seen.add(seenKey(phone, channelId, seq));
}

const write = async ({ phone, channelId, words, dice, written }: Step) => {
  const quoted = phone.messages(channelId).at(-(dice % 5));
  if (quoted && !quoted.removed) phone.chat.attach(channelId, () => ({ replyTo: excerptOf(quoted) }));
  await phone.write(channelId, words, dice % 6 === 0 ? [await phone.takePhoto()] : []);
  written.add(words);
};

const ACTIONS: [weight: number, action: (step: Step) => unknown][] = [
  [10, write],
  [
    2,
    ({ server, channelId, words }) =>
      server.dispatch.post(`/dispatch/channels/${channelId}/messages`, { text: words }),
  ],
  [
    1,
    async ({ server, channelId, words, dice }) => {
      const post = (number: number) =>
        server.dispatch.post(`/dispatch/channels/${channelId}/messages`, { text: `${words}.${number}` });
      await Promise.all(range(1, dice % 150).map(post));
    },
  ],
  [8, read],
  [2, jump],
  [2, ({ phone, channelId }) => phone.chat.leave(channelId)],
  [
    3,
    async ({ phone, channelId, dice, written }) => {
      const own = phone.messages(channelId).filter(({ senderId }) => senderId === phone.driver.id);
      const message = own[dice % own.length];
      if (!message) return;
      written.delete(message.text);
      await phone.chat.remove(message.id).catch(() => {});
    },
  ],
  [2, ({ phone }) => phone.chat.retry(...phone.state.unsent.map(({ id }) => id))],
  [4, ({ phone, dice }) => phone.wait(dice % 20_000)],
  [2, ({ phone }) => phone.radio.drop()],
  [1, ({ phone }) => phone.radio.silence()],
  [
    2,
    (step) => {
      let lost = 0;
      step.phone.radio.goesSilentAt = ({ type }) => type === "message.ack" && lost++ === 0;
      return write(step);
    },
  ],
  [
    1,
    ({ phone, channelId, dice }) => {
      const routes = [
        "POST /channels/changes",
        `GET /channels/${channelId}/span`,
        `POST /channels/${channelId}/read`,
        "POST /photos",
      ];
      phone.network.fail(String(routes[dice % routes.length]), "lost_reply", 2);
    },
  ],
  [1, ({ phone }) => phone.loseSignal()],
  [3, ({ phone }) => phone.regainSignal()],
  [1, ({ phone }) => phone.launch()],
  [1, ({ server }) => server.restart()],
];

const stepArbitrary = fc.record({
  action: fc.oneof(...ACTIONS.map(([weight, action]) => ({ weight, arbitrary: fc.constant(action) }))),
  phone: fc.nat(),
  channel: fc.nat(),
  dice: fc.nat(),
});

async function setUp(server: TestServer) {
  const [olga, marek, jan] = [
    await server.dispatch.addDriver(),
    await server.dispatch.addDriver(),
    await server.dispatch.addDriver(),
  ];
  const groups = [(await channelOf(olga, "general")).id, await regionalChannel(server, olga, marek, jan)];
  const threadId = await threadBetween(olga, marek);
  await announce(server, String(groups[0]), "Welcome");
  return Promise.all(
    [olga, olga, marek, jan].map(async (driver) => ({
      phone: await ChatPhone.of(driver),
      channelIds: driver === jan ? groups : [...groups, threadId],
    })),
  );
}

/** Ends the faults and gives the timers time to notice. Only failed messages are helped along. */
async function calmDown(phone: ChatPhone) {
  phone.radio.goesSilentAt = () => false;
  phone.radio.hasSignal = true;
  phone.network.heal();
  await phone.wait(6 * 60_000);
  for (const { id } of phone.state.unsent) phone.chat.retry(id);
  await phone.settle();
}

function expectStillAt(phone: ChatPhone, channelId: string, place: number) {
  expect(phone.chat.placeOf(channelId)).toBe(place);
  expect(phone.messages(channelId).map(({ seq }) => seq)).toContain(place);
}

const essentials = (messages: readonly Message[]) =>
  messages.map(({ id, seq, text, photoId, removed, quote }) => ({
    id,
    seq,
    text,
    photoId,
    removed,
    quote: quote?.text,
  }));

async function storedIn({ driver }: ChatPhone, channelId: string) {
  const stored: Message[] = [];
  for (let page; page?.length !== 0; stored.push(...page))
    page = await pageOf(driver, channelId, `after=${stored.length}&limit=200`);
  return stored;
}

async function expectRightlyRead(phone: ChatPhone, channelId: string, seen: Set<string>) {
  const stored = await storedIn(phone, channelId);
  await eventually(async () => {
    await phone.wait(1000);
    const { readSeq, unread } = await channelOf(phone.driver, channelId);
    const counted = stored.filter(
      ({ seq, senderId, removed }) => seq > readSeq && !removed && senderId !== phone.driver.id,
    );
    expect(unread).toBe(counted.length);
    if (stored.length > 0)
      expect(phone.channel(channelId)).toMatchObject({ readSeq, unread, lastSeq: stored.length });
  });
  const { readSeq } = await channelOf(phone.driver, channelId);
  const others = stored
    .slice(0, readSeq)
    .filter(({ senderId, removed }) => !removed && senderId !== phone.driver.id);
  expect(others.filter(({ seq }) => !seen.has(seenKey(phone, channelId, seq)))).toEqual([]);
}

async function expectSameAsServer(phone: ChatPhone, channelId: string): Promise<Message[]> {
  const stored = await storedIn(phone, channelId);
  await phone.enter(channelId);
  await phone.scroll(channelId, "hasOlder");
  expect(essentials(await phone.scroll(channelId, "hasNewer"))).toEqual(essentials(stored));
  return stored;
}

test.each(SEEDS)(
  "seed %i: everyone ends with the same messages, once each, in order, and read only if seen",
  async (seed) => {
    const clock = movableClock();
    const server = await startServer({ now: clock.now });
    try {
      const members = await setUp(server);
      const [written, seen] = [new Set<string>(), new Set<string>()];
      /** Where each phone's driver last scrolled to, for as long as they stay there. */
      const places = new Map<ChatPhone, { chat: object; channelId: string; seq: number }>();
      for (const [index, step] of fc.sample(fc.noBias(stepArbitrary), { seed, numRuns: STEPS }).entries()) {
        const { phone, channelIds } = members[step.phone % members.length]!;
        const channelId = channelIds[step.channel % channelIds.length]!;
        clock.advance(1000);
        await step.action({
          server,
          phone,
          channelId,
          words: `Step ${index}`,
          dice: step.dice,
          written,
          seen,
        });

        if (step.action === jump) places.delete(phone);
        if (step.action === read && phone.messages(channelId).length > 0)
          places.set(phone, { chat: phone.chat, channelId, seq: phone.chat.placeOf(channelId) });
        for (const [reader, place] of places) {
          if (reader.chat !== place.chat || !reader.conversation(place.channelId)) places.delete(reader);
          else expectStillAt(reader, place.channelId, place.seq);
        }
      }
      for (const { phone } of members) await calmDown(phone);
      for (const { phone, channelIds } of members)
        for (const channelId of channelIds) await expectRightlyRead(phone, channelId, seen);

      const everything = new Map<string, Message>();
      for (const { phone, channelIds } of members) {
        expect(phone.state.unsent).toEqual([]);
        for (const channelId of channelIds)
          for (const message of await expectSameAsServer(phone, channelId))
            everything.set(message.id, message);
      }
      const texts = [...everything.values()].filter(({ removed }) => !removed).map(({ text }) => text);
      expect(new Set(texts).size).toBe(texts.length);
      expect(texts).toEqual(expect.arrayContaining([...written]));
      for (const { phone } of members) phone.kill();
    } finally {
      await server.close();
    }
  },
);
