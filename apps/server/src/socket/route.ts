// `/ws`: admits sockets, answers their frames, and closes them when the server stops.
import type { Duplex } from "node:stream";
import websocket, { type WebSocket } from "@fastify/websocket";
import { LIMITS, SESSION_ENDED_CLOSE_CODE } from "@haulpost/core";
import type { FastifyInstance } from "fastify";
import type { Sessions } from "../accounts/sessions";
import type { AnswerFrame } from "./answer";
import { Line, encodeFrame } from "./line";
import type { Lines } from "./lines";
import { SOCKET_PATH } from "./request";

const GOING_AWAY = 1001;
const TRY_AGAIN_LATER = 1013;
/** A phone with this many frames unanswered is not read until it has fewer. */
const MOST_UNANSWERED = 64;

const SOCKET_OPTIONS = {
  // A frame over the stated limit is answered with an error. Only one over this closes the socket, with 1009.
  maxPayload: 8 * LIMITS.socketFrameBytes,
  // One frame per socket in each turn of the event loop, so that a flood cannot keep others waiting.
  allowSynchronousEvents: false,
  // A dead phone never answers a close, and must not hold up a stop.
  closeTimeout: 1000,
};

interface SocketParts {
  sessions: Sessions;
  lines: Lines;
  answer: AnswerFrame;
  onError(error: unknown): void;
}

export async function serveSockets(app: FastifyInstance, parts: SocketParts): Promise<void> {
  const { sessions, lines, answer, onError } = parts;
  const answering = new Set<Promise<void>>();
  let isStopping = false;

  /** A bad token is accepted and then closed, because a phone cannot tell a refused handshake from no signal. */
  async function admit(socket: WebSocket, transport: Duplex, token: string): Promise<Line | null> {
    const session = await sessions.find(token);
    if (session === null) socket.close(SESSION_ENDED_CLOSE_CODE);
    if (session === null || socket.readyState !== socket.OPEN) return null;
    const line = new Line(socket, transport, token, session);
    lines.add(line);
    // The session may have ended while it was being read, when no signal could find this line.
    await lines.recheck([line]);
    return line;
  }

  function serve(socket: WebSocket, transport: Duplex, token: string): void {
    const admission = admit(socket, transport, token).catch((error: unknown) => {
      onError(error);
      socket.close(TRY_AGAIN_LATER);
      return null;
    });
    let unanswered = 0;

    async function handle(data: Buffer): Promise<void> {
      if (++unanswered >= MOST_UNANSWERED) socket.pause();
      const line = await admission;
      if (line && socket.readyState === socket.OPEN)
        line.write([encodeFrame(await answer(line.session, data))]);
      if (--unanswered < MOST_UNANSWERED && socket.isPaused) socket.resume();
    }

    socket.on("message", (data: Buffer) => {
      if (isStopping) return;
      const handled = handle(data).finally(() => answering.delete(handled));
      answering.add(handled);
    });
  }

  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    // These are a phone's breaches of the protocol, for which ws has already sent the fitting close code.
    errorHandler: () => {},
    async preClose() {
      isStopping = true;
      await Promise.all(answering);
      for (const socket of app.websocketServer.clients) socket.close(GOING_AWAY);
      await new Promise((resolve) => app.websocketServer.close(resolve));
    },
  });

  app.get<{ Querystring: { token?: string | string[] } }>(
    SOCKET_PATH,
    { websocket: true },
    (socket, request) => serve(socket, request.raw.socket, String(request.query.token ?? "")),
  );
}
