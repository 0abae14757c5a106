import type { Duplex } from "node:stream";
import type { WebSocket } from "@fastify/websocket";
import type { ServerFrame } from "@haulpost/core";
import type { Session } from "../services/sessions";

/** A reader this far behind is dropped. It catches up over HTTP when it reconnects. */
const MOST_UNSENT_BYTES = 512 * 1024;
const AS_TEXT = { binary: false };

export const encodeFrame = (frame: ServerFrame): Buffer => Buffer.from(JSON.stringify(frame));

/** One signed-in phone's socket. */
export class Connection {
  private hasAnswered = true;

  constructor(
    readonly socket: WebSocket,
    private readonly transport: Duplex,
    readonly token: string,
    public session: Session,
  ) {
    const noteAnswer = (): void => void (this.hasAnswered = true);
    socket.on("pong", noteAnswer).on("message", noteAnswer);
  }

  /** The frames leave in one write to the network. */
  write(frames: readonly Buffer[]): void {
    const { socket, transport } = this;
    if (socket.readyState !== socket.OPEN) return;
    if (socket.bufferedAmount > MOST_UNSENT_BYTES) return socket.terminate();
    transport.cork();
    for (const frame of frames) socket.send(frame, AS_TEXT);
    transport.uncork();
  }

  /** Drops the socket if nothing was heard since the last call, and otherwise asks for a sign of life. */
  pingOrDrop(): void {
    if (!this.hasAnswered) return this.socket.terminate();
    this.hasAnswered = false;
    this.socket.ping();
  }
}
