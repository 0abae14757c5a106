// One driver's socket, kept alive: React Native has no keep-alive, and a dead socket stays OPEN.
import { type AppFrame, SESSION_ENDED_CLOSE_CODE, type ServerFrame, serverFrameSchema } from "@haulpost/core";
import type { Account, ClientContext } from "../context";
import type { Pass } from "../http";

/** `connecting` is only the first attempt. Later ones stay `offline` until they succeed. */
export type SocketState = "connecting" | "online" | "offline";

export interface SocketListener {
  onState(state: SocketState): void;
  onFrame(frame: ServerFrame): void;
}

export interface LiveSocket {
  /** Connects at once, or checks a socket that seems to be open. */
  wake(): void;
  /** Only the server's answer shows that the frame arrived. */
  send(frame: AppFrame): void;
  close(): void;
}

const OPEN = 1;
const CONNECT_WITHIN_MS = 10_000;
/** Silence is noticed after these two together. */
const PING_AFTER_MS = 20_000;
const PONG_WITHIN_MS = 10_000;
/** For when a driver is waiting: short enough to replace the socket before their message fails. */
const PROMPT_ANSWER_MS = 5000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 16_000;

/** Spread at random, so that a fleet does not come back all in one instant. */
const retryDelayMs = (failures: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

/** A frame that this app does not know is skipped. */
function readFrame(data: unknown): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

export function createLiveSocket(
  { serverUrl, device }: ClientContext,
  account: Account,
  listener: SocketListener,
): LiveSocket {
  let state: SocketState = "connecting";
  /** The attempt that counts. Any other is stale, whatever it goes on to do. */
  let current: { socket?: WebSocket } | null = null;
  let failures = 0;
  let isAwaitingAnswer = false;
  let isClosed = false;
  let cancelTimer = (): void => {};

  /** There is only ever one thing to wait for. */
  function waitThen(ms: number, run: () => void): void {
    cancelTimer();
    cancelTimer = device.clock.after(ms, run);
  }

  function setState(next: SocketState): void {
    if (next === state) return;
    state = next;
    listener.onState(next);
  }

  function abandon(): void {
    const socket = current?.socket;
    current = null;
    cancelTimer();
    socket?.close();
  }

  function fail(): void {
    abandon();
    waitThen(retryDelayMs(failures++), connect);
    setState("offline");
  }

  function sendExpectingAnswer(frame: AppFrame, withinMs: number): void {
    if (!isAwaitingAnswer) waitThen(withinMs, fail);
    isAwaitingAnswer = true;
    if (current?.socket?.readyState === OPEN) current.socket.send(JSON.stringify(frame));
  }

  /** An open socket proves nothing: the server accepts a bad token too, and then closes. */
  function hear(frame: ServerFrame): void {
    failures = 0;
    isAwaitingAnswer = false;
    waitThen(PING_AFTER_MS, () => sendExpectingAnswer({ type: "ping" }, PONG_WITHIN_MS));
    setState("online");
    listener.onFrame(frame);
  }

  function open(attempt: NonNullable<typeof current>, pass: Pass): void {
    if (attempt !== current) return;
    const url = `${serverUrl.replace(/^http/i, "ws")}/ws?token=${encodeURIComponent(pass.token)}`;
    const socket = (attempt.socket = device.openSocket(url));
    // On Android, a socket closed while connecting can still open later.
    socket.onopen = () =>
      attempt === current ? sendExpectingAnswer({ type: "ping" }, PONG_WITHIN_MS) : socket.close();
    socket.onmessage = ({ data }) => {
      const frame = readFrame(data);
      if (frame && attempt === current) hear(frame);
    };
    // Every error is followed by a close.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (attempt !== current) return;
      fail();
      if (code === SESSION_ENDED_CLOSE_CODE) pass.reportExpired();
    };
  }

  function connect(): void {
    abandon();
    const attempt = (current = {});
    isAwaitingAnswer = false;
    waitThen(CONNECT_WITHIN_MS, fail);
    account
      .getPass()
      .then((pass) => open(attempt, pass))
      .catch(() => attempt === current && fail());
  }

  return {
    wake() {
      if (isClosed) return;
      failures = 0;
      if (state === "online") sendExpectingAnswer({ type: "ping" }, PROMPT_ANSWER_MS);
      else if (state === "offline" || current === null) connect();
    },
    send(frame) {
      if (state === "online" && !isClosed) sendExpectingAnswer(frame, PROMPT_ANSWER_MS);
    },
    close() {
      isClosed = true;
      abandon();
    },
  };
}
