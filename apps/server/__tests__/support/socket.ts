import { randomUUID } from "node:crypto";
import { once } from "node:events";
import type { Channel } from "@haulpost/core";
import { WebSocket } from "ws";
import { type Json, succeeded } from "./caller";
import type { TestDriver } from "./driver";

/** A bare socket to `/ws`, which keeps every frame it gets. */
export class TestSocket {
  readonly frames: Json[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  readonly raw: WebSocket;

  constructor(url: string, token: string) {
    this.raw = new WebSocket(`${url.replace("http", "ws")}/ws?token=${token}`);
    this.raw.on("message", (data) => this.frames.push(JSON.parse(String(data))));
    this.raw.on("error", () => {}).setMaxListeners(0);
    this.closed = new Promise((resolve) => this.raw.on("close", resolve));
  }

  /** Resolves once the server has admitted the socket. */
  static async open({ url, token }: TestDriver): Promise<TestSocket> {
    const socket = new TestSocket(url, token);
    await once(socket.raw, "open");
    await socket.ping();
    return socket;
  }

  ofType = (type: string): Json[] => this.frames.filter((frame) => frame.type === type);

  /** The first frame that fits, whether it has come or is yet to. Rejects if the socket closes first. */
  async waitFor(fits: (frame: Json) => boolean, from = 0): Promise<Json> {
    for (;;) {
      const frame = this.frames.slice(from).find(fits);
      if (frame) return frame;
      const code = await Promise.race([
        this.closed,
        new Promise<null>((resolve) => this.raw.once("message", () => resolve(null))),
      ]);
      if (code !== null) throw new Error(`The socket closed with ${code}.`);
    }
  }

  next = (type: string, fields: object = {}): Promise<Json> =>
    this.waitFor((frame) =>
      Object.entries({ type, ...fields }).every(([name, value]) => frame[name] === value),
    );

  /** Sends a frame, or text as it is, and gives the first answer after it. */
  ask(frame: object | string): Promise<Json> {
    this.raw.send(typeof frame === "string" ? frame : JSON.stringify(frame));
    const isAnswer = ({ type }: Json) => ["pong", "message.ack", "message.error"].includes(type);
    return this.waitFor(isAnswer, this.frames.length);
  }

  ping = () => this.ask({ type: "ping" });

  /** Gives the message's ack or error. */
  say(channelId: string, text: string, changes: object = {}): Promise<Json> {
    const frame = { type: "message.send", id: randomUUID(), channelId, text, ...changes };
    this.raw.send(JSON.stringify(frame));
    const isAnswer = ({ type, id }: Json) =>
      id === frame.id && ["message.ack", "message.error"].includes(type);
    return this.waitFor(isAnswer, this.frames.length);
  }
}

/** A driver's channel, by its id or its scope. */
export async function channelOf(driver: TestDriver, idOrScope: string): Promise<Channel> {
  const channels: Channel[] = await succeeded(driver.get("/channels"));
  const channel = channels.find(({ id, scope }) => id === idOrScope || scope === idOrScope);
  if (!channel) throw new Error(`The driver has no channel ${idOrScope}.`);
  return channel;
}

export const threadBetween = async (driver: TestDriver, peer: TestDriver): Promise<string> =>
  (await succeeded(driver.post("/channels/direct", { userId: peer.id }))).id;
