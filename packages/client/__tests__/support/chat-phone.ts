import { setTimeout as pause } from "node:timers/promises";
import type { Message } from "@haulpost/core";
import {
  type TestDriver,
  type TestServer,
  announceMany,
  eventually,
  regionalChannel,
} from "../../../../apps/server/__tests__/support";
import type { LocalPhoto } from "../../src";
import type { ManualClock } from "./clock";
import { Phone } from "./phone";
import { Radio } from "./radio";

/** A phone whose socket is real too. */
export class ChatPhone extends Phone {
  constructor(
    readonly driver: TestDriver,
    clock?: ManualClock,
    readonly radio = new Radio(),
  ) {
    super(driver.url, { openSocket: radio.openSocket, clock });
    const settleRequests = this.settle;
    this.settle = async () => {
      for (await settleRequests(); radio.isBusy; await settleRequests()) await pause(1);
    };
  }

  /** Launched, signed in and caught up. */
  static async of(driver: TestDriver, clock?: ManualClock): Promise<ChatPhone> {
    return (await new ChatPhone(driver, clock).launch()).signIn(driver.login);
  }

  get chat() {
    return this.client.chat;
  }

  get state() {
    return this.chat.store.getState();
  }

  channel = (id: string) => this.state.channels.find((channel) => channel.id === id);
  conversation = (id: string) => this.state.conversations[id];
  messages = (id: string) => this.conversation(id)?.messages ?? [];
  texts = (id: string) => this.messages(id).map(({ text }) => text);

  async enter(channelId: string) {
    this.chat.enter(channelId);
    await this.settle();
  }

  async say(channelId: string, text: string, photo?: LocalPhoto) {
    await this.write(channelId, text, photo ? [photo] : []);
    await this.settle();
  }

  write(channelId: string, text: string, photos: LocalPhoto[] = []) {
    this.chat.setDraft(channelId, text);
    this.chat.attach(channelId, () => ({ photos }));
    return this.chat.send(channelId);
  }

  /** The screen shows these messages. */
  async look(channelId: string, first: number, last: number) {
    this.chat.see(channelId, { first, last });
    await this.settle();
  }

  /** Waits until the list shows the channel this far on, and all that this sets off is done. */
  async hears(channelId: string, lastSeq: number) {
    await eventually(() => expect(this.channel(channelId)?.lastSeq).toBe(lastSeq));
    await this.settle();
  }

  /** Scrolls as far as the conversation goes one way, and gives every message that it held meanwhile. */
  async scroll(channelId: string, way: "hasOlder" | "hasNewer") {
    const passed = new Map<number, Message>();
    for (let pages = 0; pages < 200; pages++) {
      const messages = this.messages(channelId);
      for (const message of messages) passed.set(message.seq, message);
      const hasMore = this.conversation(channelId)?.[way];
      const { seq = 0 } = messages.at(way === "hasOlder" ? 0 : -1) ?? {};
      if (seq > 0) await this.look(channelId, seq, seq);
      if (!hasMore) break;
    }
    return [...passed.values()].sort((a, b) => a.seq - b.seq);
  }

  /** Holds back the server's answers on a route until released. */
  holdAnswers(route: string) {
    let release = () => {};
    this.network.fail(route, { replyAfter: new Promise<void>((resolve) => (release = resolve)) });
    return async () => {
      release();
      await this.settle();
    };
  }

  async loseSignal() {
    this.radio.hasSignal = false;
    this.goOffline();
    await this.radio.drop();
    await this.settle();
  }

  async regainSignal() {
    this.radio.hasSignal = true;
    await this.goOnline();
  }
}

/** A new driver's phone, in a channel where the dispatcher has written this many unread messages. */
export async function phoneInChannel(server: TestServer, unread = 0) {
  const driver = await server.dispatch.addDriver();
  const id = await regionalChannel(server, driver);
  await announceMany(server, id, unread);
  return { server, id, phone: await ChatPhone.of(driver) };
}

/** Two drivers' phones with a thread between them. */
export async function twoPhones({ dispatch }: TestServer) {
  const olga = await ChatPhone.of(await dispatch.addDriver({ fullName: "Olga Petrova" }));
  const marek = await ChatPhone.of(await dispatch.addDriver());
  const threadId = await olga.chat.openThread(marek.driver.id);
  await marek.chat.openThread(olga.driver.id);
  await Promise.all([olga.settle(), marek.settle()]);
  return { olga, marek, threadId };
}
