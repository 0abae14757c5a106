// One phone's way to the server, for requests and its socket. Bytes take time on the seed's clock.
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios";
import { WebSocket as RealSocket } from "ws";
import type { ManualClock } from "../support";
import { encodeRequest } from "../support/encode-request";
import type { Connections, RawAnswer, RawRequest } from "./connections";

/**
 * - `lost_request` never reaches the server, and `lost_reply` does.
 * - `cut` breaks the connection halfway through the body.
 * - `hang` reaches nothing and ends when the phone gives up.
 * - `portal` and `unavailable` are answered in the server's place.
 */
export type RequestFault =
  "lost_request" | "lost_reply" | "cut" | "hang" | "portal" | "unavailable" | { replyDelayMs: number };

export interface Conditions {
  bytesPerSecond: number;
  roundTripMs: number;
  /** A silent socket passes nothing either way, not even a close. */
  sockets: "open" | "refused" | "silent";
  fault(route: string): RequestFault | null;
  /** No fault ever falls on one. */
  carriesCheckIns: boolean;
}

export const PERFECT: Conditions = {
  bytesPerSecond: Infinity,
  roundTripMs: 0,
  sockets: "open",
  fault: () => null,
  carriesCheckIns: true,
};

const HEADER_BYTES = 250;
const REPORT_ROUTES = ["POST /status-events", "POST /incidents"];
const ANSWER_FRAMES = ["pong", "message.ack", "message.error"];
const STAND_IN_ANSWERS = {
  portal: { status: 200, body: "<html><body>Welcome to Hotel Wi-Fi</body></html>" },
  unavailable: { status: 503, body: { code: "unavailable", message: "Try again later." } },
};

/** One request on its way. It can be broken off at any moment. */
class Transfer {
  isBroken = false;
  private wake = () => {};

  constructor(private readonly clock: ManualClock) {}

  breakOff = () => {
    this.isBroken = true;
    this.wake();
  };

  /** Gives the fraction of the time that passed before a break. */
  async take(ms: number): Promise<number> {
    if (ms === 0 || this.isBroken) return this.isBroken ? 0 : 1;
    const start = this.clock.now();
    let cancel = () => {};
    await new Promise<void>((resolve) => (cancel = this.clock.after(ms, (this.wake = resolve))));
    cancel();
    return (this.clock.now() - start) / ms;
  }
}

export class SimulatedLink {
  conditions = PERFECT;
  pushes = 0;
  log: (line: string) => void = () => {};
  /** Called with each answer of the server that reaches the phone. */
  onAnswer: (route: string, answer: RawAnswer, sentAt: number) => void = () => {};
  /** The ids of the reports that have been on their way to the server. */
  readonly offeredIds = new Set<string>();
  private framesOnTheirWay = 0;
  private readonly transfers = new Set<Transfer>();
  private readonly sockets = new Map<RealSocket, { isSilent: boolean }>();

  constructor(
    private readonly connections: Connections,
    private readonly clock: ManualClock,
  ) {}

  get isIdle() {
    return this.transfers.size === 0 && this.framesOnTheirWay === 0;
  }

  /** A push would reach the phone now, and what it then asks would be answered at once. */
  get isPrompt() {
    const hasSocket = [...this.sockets.values()].some(({ isSilent }) => !isSilent);
    return this.conditions === PERFECT && this.isIdle && hasSocket;
  }

  change(conditions: Conditions) {
    this.conditions = conditions;
    if (conditions.sockets === "refused") this.cutAll();
    if (conditions.sockets === "silent") for (const state of this.sockets.values()) state.isSilent = true;
  }

  cutAll() {
    for (const transfer of this.transfers) transfer.breakOff();
    for (const socket of this.sockets.keys()) socket.terminate();
  }

  private timeFor(bytes: number): number {
    const { bytesPerSecond, roundTripMs } = this.conditions;
    const share = bytesPerSecond / Math.max(1, this.transfers.size);
    return Math.ceil(roundTripMs / 2 + (1000 * bytes) / share);
  }

  private async carry(
    request: RawRequest,
    { url, data: json }: InternalAxiosRequestConfig,
    transfer: Transfer,
  ): Promise<RawAnswer | null> {
    const route = `${request.method} ${url}`;
    const sentAt = this.clock.now();
    const fault = this.conditions.fault(route);
    if (fault === "portal" || fault === "unavailable")
      return { ...STAND_IN_ANSWERS[fault], headers: {}, bytes: 0 };
    if (fault === "hang") await transfer.take(Infinity);
    if (fault === "hang" || fault === "lost_request") return null;

    if (REPORT_ROUTES.includes(route)) this.offeredIds.add(JSON.parse(json).id);
    const { length } = request.body;
    const sent = (await transfer.take(this.timeFor(HEADER_BYTES + length))) * (fault === "cut" ? 0.5 : 1);
    if (sent < 1) {
      if (length > 0) await this.connections.sendPart(request, Math.floor(length * sent));
      return null;
    }
    const answer = await this.connections.send(request);
    const delayMs = typeof fault === "object" ? (fault?.replyDelayMs ?? 0) : 0;
    await transfer.take(this.timeFor(HEADER_BYTES + answer.bytes) + delayMs);
    if (transfer.isBroken || fault === "lost_reply") return null;
    this.onAnswer(route, answer, sentAt);
    return answer;
  }

  adapter: AxiosAdapter = async (config: InternalAxiosRequestConfig) => {
    const transfer = new Transfer(this.clock);
    const cancelTimeout = this.clock.after(config.timeout || Infinity, transfer.breakOff);
    config.signal?.addEventListener?.("abort", transfer.breakOff);
    this.transfers.add(transfer);
    const request = await this.connections.inOrder(() => encodeRequest(config));
    const answer = await this.carry(request, config, transfer);
    this.transfers.delete(transfer);
    const outcome = answer
      ? `${answer.status} ${answer.body.code ?? (answer.bytes ? "" : "from a portal")}`
      : "no answer";
    this.log(`${request.method} ${config.url} (${request.body.length} bytes): ${outcome}`);
    config.signal?.removeEventListener?.("abort", transfer.breakOff);
    cancelTimeout();
    if (!answer) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    return {
      status: answer.status,
      statusText: "",
      headers: { ...answer.headers },
      data: answer.body,
      config,
    };
  };

  openSocket = (url: string) => {
    const real = new RealSocket(url, {
      createConnection: () => this.connections.connect(),
      perMessageDeflate: false,
    });
    const state = { isSilent: this.conditions.sockets === "silent" };
    let unanswered = 0;
    const expect = (answers: number) =>
      (unanswered += answers) > 0
        ? this.connections.waiting.add(real)
        : this.connections.waiting.delete(real);

    /** Each direction keeps its order, whatever the link does meanwhile. */
    const direction = () => {
      let last = { dueAt: 0, isDone: true };
      return (bytes: number, arrive: () => void) => {
        const now = this.clock.now();
        const frame = { dueAt: Math.max(last.dueAt, now + this.timeFor(bytes)), isDone: false };
        const run = () => {
          frame.isDone = true;
          this.framesOnTheirWay--;
          if (!state.isSilent) arrive();
        };
        this.framesOnTheirWay++;
        const isInstant = frame.dueAt === now && last.isDone;
        last = frame;
        if (isInstant) run();
        else this.clock.after(frame.dueAt - now, run);
      };
    };
    const [up, down] = [direction(), direction()];

    const socket = {
      readyState: 0,
      onopen() {},
      onmessage: (event: { data: string }) => void event,
      onclose: (event: { code: number }) => void event,
      close: () => real.terminate(),
      send: (data: string) =>
        up(data.length, () => real.readyState === real.OPEN && (expect(1), real.send(data))),
    };
    // Every error is followed by a close.
    real.on("error", () => {});
    real.on("open", () => {
      expect(-1);
      down(2 * HEADER_BYTES, () => ((socket.readyState = real.OPEN), socket.onopen()));
    });
    real.on("message", (bytes) => {
      const data = String(bytes);
      const { type } = JSON.parse(data);
      if (ANSWER_FRAMES.includes(type)) expect(-1);
      down(data.length, () => ((this.pushes += Number(type === "push")), socket.onmessage({ data })));
    });
    real.on("close", (code) => {
      expect(-Infinity);
      this.sockets.delete(real);
      down(0, () => ((socket.readyState = real.CLOSED), socket.onclose({ code })));
    });

    expect(1);
    this.sockets.set(real, state);
    if (this.conditions.sockets === "refused") real.terminate();
    return socket as unknown as WebSocket;
  };
}
