// Three drivers, one of them on two phones, chat through random faults.
// A failure names its seed. Run that alone with CHAT_SEED=<seed>, or more of them with CHAT_RUNS=<count>.
import type { Message } from "@haulpost/core";
import fc from "fast-check";
import {
  type TestServer,
  announce,
  channelOf,
  eventually,
  movableClock,
  pageOf,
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
}

const write = async ({ phone, channelId, words, dice, written }: Step) => {
  await phone.chat.send(channelId, { text: words, photo: dice % 6 === 0 ? await phone.takePhoto() : null });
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
    4,
    ({ phone, channelId, dice }) => {
      phone.chat.enter(channelId);
      phone.chat.markRead(channelId, (phone.messages(channelId).at(-1)?.seq ?? 0) - (dice % 3));
    },
  ],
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
  [2, ({ phone }) => phone.state.unsent.forEach(({ id }) => phone.chat.retry(id))],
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
        "GET /channels",
        `GET /channels/${channelId}/messages`,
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

const essentials = (messages: readonly Message[]) =>
  messages.map(({ id, seq, text, photoId, removed }) => ({ id, seq, text, photoId, removed }));

async function expectSameAsServer(phone: ChatPhone, channelId: string): Promise<Message[]> {
  const stored = await pageOf(phone.driver, channelId, "after=0&limit=200");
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
  await phone.enter(channelId);
  await phone.loadAll(channelId);
  expect(essentials(phone.messages(channelId))).toEqual(essentials(stored));
  return stored;
}

test.each(SEEDS)(
  "seed %i: everyone ends with the same messages, once each, in order, rightly counted",
  async (seed) => {
    const clock = movableClock();
    const server = await startServer({ now: clock.now });
    try {
      const members = await setUp(server);
      const written = new Set<string>();
      for (const [index, step] of fc.sample(fc.noBias(stepArbitrary), { seed, numRuns: STEPS }).entries()) {
        const { phone, channelIds } = members[step.phone % members.length]!;
        const channelId = channelIds[step.channel % channelIds.length]!;
        clock.advance(1000);
        await step.action({ server, phone, channelId, words: `Step ${index}`, dice: step.dice, written });
      }
      for (const { phone } of members) await calmDown(phone);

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
