import { setImmediate as nextTurn } from "node:timers/promises";
import { LIMITS, SESSION_ENDED_CLOSE_CODE, type ServerFrame } from "@haulpost/core";
import type { Sessions } from "../services/sessions";
import { type Connection, encodeFrame } from "./connection";

export const TRY_AGAIN_LATER = 1013;
const HEARTBEAT_MS = 30_000;
/** Node accepts one new connection in a turn of its event loop, so turns must stay short. */
const WRITES_PER_TURN = 25;

/** The sockets open on this node. */
export class Connections {
  private readonly open = new Set<Connection>();
  private readonly byUser = new Map<string, readonly Connection[]>();
  private readonly unflushed = new Set<Connection>();
  private isFlushing = false;

  constructor(
    private readonly sessions: Sessions,
    private readonly onError: (error: unknown) => void,
  ) {}

  of(userId: string): readonly Connection[] {
    return this.byUser.get(userId) ?? [];
  }

  all(): Connection[] {
    return [...this.open];
  }

  /** At the limit the oldest socket gives way, since it is the likeliest to be dead. */
  add(connection: Connection): void {
    const { userId } = connection.session;
    const theirs = [...this.of(userId), connection];
    if (theirs.length > LIMITS.socketsPerDriver) theirs.shift()?.socket.close(TRY_AGAIN_LATER);
    this.byUser.set(userId, theirs);
    this.open.add(connection);
    // A timer each, so that a fleet is not checked all in one go.
    const heartbeat = setInterval(() => {
      connection.pingOrDrop();
      this.recheck([connection]).catch(this.onError);
    }, HEARTBEAT_MS).unref();

    connection.socket.once("close", () => {
      clearInterval(heartbeat);
      this.open.delete(connection);
      const others = this.of(userId).filter((other) => other !== connection);
      if (others.length > 0) this.byUser.set(userId, others);
      else this.byUser.delete(userId);
    });
  }

  /**
   * The first few sockets are written to at once, and the rest in turn, between other work. Frames that come
   * while a socket waits join its write, so each waits for one round of the fleet at most.
   */
  broadcast(audience: readonly Connection[], frames: readonly ServerFrame[]): void {
    if (audience.length === 0) return;
    const encoded = frames.map(encodeFrame).join("");
    audience.forEach((connection, index) => {
      connection.queue(encoded);
      if (index < WRITES_PER_TURN) connection.flush();
      else this.unflushed.add(connection);
    });
    if (!this.isFlushing) void this.flushInTurns();
  }

  private async flushInTurns(): Promise<void> {
    this.isFlushing = true;
    let written = 0;
    for (const connection of this.unflushed) {
      if (written++ % WRITES_PER_TURN === 0) await nextTurn();
      this.unflushed.delete(connection);
      connection.flush();
    }
    this.isFlushing = false;
  }

  /** Reads the connections' sessions again, so that a changed approval applies and an ended session closes. */
  async recheck(connections: readonly Connection[]): Promise<void> {
    await Promise.all(
      connections.map(async (connection) => {
        const session = await this.sessions.find(connection.token);
        if (session === null) connection.socket.close(SESSION_ENDED_CLOSE_CODE);
        else connection.session = session;
      }),
    );
  }
}
