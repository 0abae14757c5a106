// `/ws`: admits sockets, answers their frames, and closes them when the server stops.
import type { Duplex } from "node:stream";
import websocket, { type WebSocket } from "@fastify/websocket";
import { LIMITS, SESSION_ENDED_CLOSE_CODE } from "@haulpost/core";
import type { FastifyInstance } from "fastify";
import { SOCKET_PATH } from "../http/upgrade-request";
import { RequestLimit } from "../services/request-limit";
import type { Sessions } from "../services/sessions";
import type { AnswerFrame } from "./answer";
import { Connection } from "./connection";
import { type Connections, TRY_AGAIN_LATER } from "./connections";

const GOING_AWAY = 1001;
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
  now: () => number;
  connections: Connections;
  answer: AnswerFrame;
  onError(error: unknown): void;
}

export async function serveSockets(app: FastifyInstance, parts: SocketParts): Promise<void> {
  const { sessions, now, connections, answer, onError } = parts;
  /** Openings and frames count together, and apart from requests. */
  const limit = new RequestLimit(now);
  const answering = new Set<Promise<void>>();
  let isStopping = false;

  /** A bad token is accepted and then closed, because a phone cannot tell a refused handshake from no signal. */
  async function admit(socket: WebSocket, transport: Duplex, token: string): Promise<Connection | null> {
    const session = await sessions.find(token);
    if (session === null) socket.close(SESSION_ENDED_CLOSE_CODE);
    else if (limit.count(session.userId) > 0) socket.close(TRY_AGAIN_LATER);
    if (session === null || socket.readyState !== socket.OPEN) return null;
    const connection = new Connection(socket, transport, token, session);
    connections.add(connection);
    // The session may have ended while it was being read, when no event could find this connection.
    await connections.recheck([connection]);
    return connection;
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
      const connection = await admission;
      if (connection && limit.count(connection.session.userId) > 0) socket.close(TRY_AGAIN_LATER);
      if (connection && socket.readyState === socket.OPEN)
        connections.broadcast([connection], [await answer(connection.session, data)]);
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
