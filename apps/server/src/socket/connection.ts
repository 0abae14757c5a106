import type { Duplex } from "node:stream";
import type { WebSocket } from "@fastify/websocket";
import type { ServerFrame } from "@haulpost/core";
import type { Session } from "../services/sessions";

/** A reader this far behind is dropped. It catches up over HTTP when it reconnects. */
const MOST_UNSENT_BYTES = 512 * 1024;

/**
 * A whole, unmasked text frame of RFC 6455, one character to a byte. `ws` would frame it again for each socket.
 * The longest message is far below the 64 KB that this header can state, past which `writeUInt16BE` throws.
 */
export function encodeFrame(frame: ServerFrame): string {
  const payload = Buffer.from(JSON.stringify(frame));
  const header = Buffer.from(payload.length < 126 ? [0x81, payload.length] : [0x81, 126, 0, 0]);
  if (header.length > 2) header.writeUInt16BE(payload.length, 2);
  return header.toString("latin1") + payload.toString("latin1");
}

/** One signed-in phone's socket. */
export class Connection {
  private hasAnswered = true;
  private queued = "";

  constructor(
    readonly socket: WebSocket,
    private readonly transport: Duplex,
    readonly token: string,
    public session: Session,
  ) {
    const noteAnswer = (): void => void (this.hasAnswered = true);
    socket.on("pong", noteAnswer).on("message", noteAnswer);
  }

  /** Takes what `encodeFrame` gives. */
  queue(frames: string): void {
    this.queued += frames;
  }

  /** All that is queued leaves in one write to the network. */
  flush(): void {
    const { socket, transport, queued } = this;
    this.queued = "";
    if (queued === "" || socket.readyState !== socket.OPEN) return;
    if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
    else transport.write(queued, "latin1");
  }

  /** Drops the socket if nothing was heard since the last call, and otherwise asks for a sign of life. */
  pingOrDrop(): void {
    if (!this.hasAnswered) return this.socket.terminate();
    this.hasAnswered = false;
    this.socket.ping();
  }
}
