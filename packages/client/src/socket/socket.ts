// One driver's socket, kept alive: React Native has no keep-alive, and a dead socket stays OPEN.
import { type AppFrame, SESSION_ENDED_CLOSE_CODE, type ServerFrame, serverFrameSchema } from "@haulpost/core";
import mitt, { type Emitter } from "mitt";
import type { DriverContext } from "../context";
import { type AccessToken, jsonBytes } from "../link/http";
import { SLOWEST_BYTES_PER_MS } from "../link/meter";

/** `connecting` is only the first attempt. Later ones stay `offline` until they succeed. */
export type SocketState = "connecting" | "online" | "offline";

type SocketEvents = {
  state: SocketState;
  frame: ServerFrame;
  /** Frames may have been missed, and from now on none will be: fetch what they would have told. */
  resumed: undefined;
};

/** Chat and push share it. */
export interface Socket {
  events: Emitter<SocketEvents>;
  state(): SocketState;
  /** A run with no screen opens no socket. One that is in use stays for as long as the OS lets it. */
  wakeIfInUse(): void;
  /** Connects at once, or checks a socket that seems to be open. */
  wake(): void;
  /** Only the server's answer shows that the frame arrived. */
  send(frame: AppFrame): void;
  close(): void;
}

const OPEN = 1;
const SOCKET = "socket";
const CONNECT_WITHIN_MS = 10_000;
/** Silence is noticed after these two together. */
const PING_AFTER_MS = 20_000;
const PONG_WITHIN_MS = 10_000;
/** For when a driver is waiting: short enough to replace the socket before their message fails. */
const PROMPT_ANSWER_MS = 5000;
/** Connecting takes this many round trips, and each may wait for one request. */
const REQUESTS_AHEAD = 3;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 16_000;

/** Spread at random, so that a fleet does not come back all in one instant. */
const retryDelayMs = (failures: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

export function createSocket(
  { device, log, connection, http, scheduler }: DriverContext,
  serverUrl: string,
  token: AccessToken,
): Socket {
  const events = mitt<SocketEvents>();
  let state: SocketState = "connecting";
  /** The attempt that counts. Any other is stale, whatever it goes on to do. */
  let current: { socket?: WebSocket } | null = null;
  let isAwaitingAnswer = false;
  let isClosed = false;
  let cancelTimer = (): void => {};

  /** There is only ever one thing to wait for. */
  function waitThen(ms: number, run: () => void): void {
    cancelTimer();
    cancelTimer = device.clock.after(ms, run);
  }

  /** On a weak link a frame queues behind the pieces of an upload, and its silence proves nothing until they pass. */
  function failAfter(ms: number): void {
    waitThen(ms, async () => {
      const timer = cancelTimer;
      for (let count = 0; count < REQUESTS_AHEAD; count++) await http.whenRequestsEnd();
      if (timer === cancelTimer && current) fail();
    });
  }

  function setState(next: SocketState): void {
    if (next === state) return;
    state = next;
    events.emit("state", next);
    if (next === "online") events.emit("resumed");
  }

  function abandon(): void {
    const socket = current?.socket;
    current = null;
    cancelTimer();
    socket?.close();
  }

  function fail(): void {
    abandon();
    scheduler.retryLater(SOCKET, retryDelayMs, () => current ?? connect());
    setState("offline");
  }

  function sendExpectingAnswer(frame: AppFrame, withinMs: number): void {
    if (!isAwaitingAnswer) failAfter(Math.max(withinMs, jsonBytes(frame) / SLOWEST_BYTES_PER_MS));
    isAwaitingAnswer = true;
    if (current?.socket?.readyState === OPEN) current.socket.send(JSON.stringify(frame));
  }

  /** A frame that this app does not know is skipped. */
  function readFrame(data: unknown): ServerFrame | null {
    try {
      return serverFrameSchema.parse(JSON.parse(String(data)));
    } catch (error) {
      log.failure("read a frame", error);
      return null;
    }
  }

  /** An open socket proves nothing: the server accepts a bad token too, and then closes. */
  function receive(frame: ServerFrame): void {
    scheduler.forget(SOCKET);
    isAwaitingAnswer = false;
    waitThen(PING_AFTER_MS, () => sendExpectingAnswer({ type: "ping" }, PONG_WITHIN_MS));
    setState("online");
    if (frame.type === "resync") events.emit("resumed");
    else events.emit("frame", frame);
  }

  function open(attempt: NonNullable<typeof current>, accessToken: string): void {
    if (attempt !== current) return;
    const url = `${serverUrl.replace(/^http/i, "ws")}/ws?token=${encodeURIComponent(accessToken)}`;
    const socket = (attempt.socket = device.openSocket(url));
    // On Android, a socket closed while connecting can still open later.
    socket.onopen = () =>
      attempt === current ? sendExpectingAnswer({ type: "ping" }, PONG_WITHIN_MS) : socket.close();
    socket.onmessage = ({ data }) => {
      const frame = readFrame(data);
      if (frame && attempt === current) receive(frame);
    };
    // Every error is followed by a close.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (attempt !== current) return;
      fail();
      if (code === SESSION_ENDED_CLOSE_CODE) token.reportExpired();
    };
  }

  function connect(): void {
    abandon();
    const attempt = (current = {});
    isAwaitingAnswer = false;
    failAfter(CONNECT_WITHIN_MS);
    token
      .read()
      .then((accessToken) => open(attempt, accessToken))
      .catch((error: unknown) => {
        log.failure("open the socket", error);
        if (attempt === current) fail();
      });
  }

  function wake(): void {
    if (isClosed) return;
    scheduler.forget(SOCKET);
    if (state === "online") sendExpectingAnswer({ type: "ping" }, PROMPT_ANSWER_MS);
    else if (state === "offline" || current === null) connect();
  }

  function wakeIfInUse(): void {
    if (connection.store.getState().isForeground || state !== "connecting") wake();
  }

  // A request that starts or stops getting answers says the same of the socket.
  const unsubscribe = connection.store.subscribe(({ isOnline }, before) => {
    if (isOnline !== before.isOnline && isOnline !== (state === "online")) wakeIfInUse();
  });

  return {
    events,
    state: () => state,
    wake,
    wakeIfInUse,
    send(frame) {
      if (state === "online" && !isClosed) sendExpectingAnswer(frame, PROMPT_ANSWER_MS);
    },
    close() {
      isClosed = true;
      unsubscribe();
      abandon();
    },
  };
}
