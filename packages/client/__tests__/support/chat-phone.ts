import { setTimeout as pause } from "node:timers/promises";
import { type TestDriver, type TestServer, eventually } from "../../../../apps/server/__tests__/support";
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
    await this.chat.send(channelId, { text, photo });
    await this.settle();
  }

  /** Waits until the list shows the channel this far on, and all that this sets off is done. */
  async hears(channelId: string, lastSeq: number) {
    await eventually(() => expect(this.channel(channelId)?.lastSeq).toBe(lastSeq));
    await this.settle();
  }

  async loadAll(channelId: string) {
    while (this.conversation(channelId)?.hasOlder) await this.chat.loadOlder(channelId);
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

/** Two drivers' phones with a thread between them. */
export async function twoPhones({ dispatch }: TestServer) {
  const olga = await ChatPhone.of(await dispatch.addDriver({ fullName: "Olga Petrova" }));
  const marek = await ChatPhone.of(await dispatch.addDriver());
  const threadId = await olga.chat.openThread(marek.driver.id);
  await marek.chat.openThread(olga.driver.id);
  await Promise.all([olga.settle(), marek.settle()]);
  return { olga, marek, threadId };
}
