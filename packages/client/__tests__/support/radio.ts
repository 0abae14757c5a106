import { once } from "node:events";
import { WebSocket as RealSocket } from "ws";
import type { Json } from "../../../../apps/server/__tests__/support";

const ANSWERS = ["pong", "message.ack", "message.error"];

/** A real socket to the server, behind the few members that the client uses. */
class RadioSocket {
  onopen = () => {};
  onmessage: (event: { data: string }) => void = () => {};
  onclose: (event: { code: number }) => void = () => {};
  /** Nothing passes either way, not even a close. */
  isSilent = false;
  private unanswered = 0;

  constructor(
    readonly real: RealSocket,
    private readonly radio: Radio,
  ) {
    real.on("error", () => {});
    real.on("open", () => this.isSilent || this.onopen());
    real.on("close", (code) => this.isSilent || this.onclose({ code }));
    real.on("message", (data) => {
      const frame = JSON.parse(String(data));
      if (ANSWERS.includes(frame.type)) this.unanswered--;
      if (radio.goesSilentAt(frame)) this.isSilent = true;
      if (!this.isSilent && !radio.loses(frame)) this.onmessage({ data: String(data) });
    });
  }

  get readyState() {
    return this.real.readyState;
  }

  get isBusy() {
    const { readyState } = this;
    return readyState === RealSocket.OPEN ? this.unanswered > 0 : readyState !== RealSocket.CLOSED;
  }

  send(data: string) {
    if (this.isSilent) return;
    this.radio.sent.push(JSON.parse(data));
    this.unanswered++;
    this.real.send(data);
  }

  close() {
    this.real.terminate();
  }
}

/** One phone's sockets, with whatever faults a test puts on them. */
export class Radio {
  readonly sockets: RadioSocket[] = [];
  readonly sent: Json[] = [];
  /** While false, a new socket fails at once. */
  hasSignal = true;
  loses: (frame: Json) => boolean = () => false;
  goesSilentAt: (frame: Json) => boolean = () => false;

  openSocket = (url: string) => {
    const socket = new RadioSocket(new RealSocket(url), this);
    if (!this.hasSignal) socket.close();
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  };

  get isBusy() {
    return this.sockets.some((socket) => socket.isBusy);
  }

  silence() {
    for (const socket of this.sockets) socket.isSilent = true;
  }

  async drop() {
    const open = this.sockets.filter(({ real }) => real.readyState === RealSocket.OPEN);
    await Promise.all(open.map(({ real }) => (real.terminate(), once(real, "close"))));
  }
}
