import { LIMITS, SESSION_ENDED_CLOSE_CODE, type ServerFrame } from "@haulpost/core";
import type { Sessions } from "../services/sessions";
import { type Connection, encodeFrame } from "./connection";

export const TRY_AGAIN_LATER = 1013;

/** Each frame is serialised once, however many connections it goes to. */
export function broadcast(connections: readonly Connection[], frames: readonly ServerFrame[]): void {
  if (connections.length === 0) return;
  const encoded = frames.map(encodeFrame);
  for (const connection of connections) connection.write(encoded);
}

/** The sockets open on this node. */
export class Connections {
  private readonly byUser = new Map<string, readonly Connection[]>();

  constructor(private readonly sessions: Sessions) {}

  of(userId: string): readonly Connection[] {
    return this.byUser.get(userId) ?? [];
  }

  all(): Connection[] {
    return [...this.byUser.values()].flat();
  }

  /** At the limit the oldest socket gives way, since it is the likeliest to be dead. */
  add(connection: Connection): void {
    const { userId } = connection.session;
    const theirs = [...this.of(userId), connection];
    if (theirs.length > LIMITS.socketsPerDriver) theirs.shift()?.socket.close(TRY_AGAIN_LATER);
    this.byUser.set(userId, theirs);
    connection.socket.once("close", () => {
      const others = this.of(userId).filter((other) => other !== connection);
      if (others.length > 0) this.byUser.set(userId, others);
      else this.byUser.delete(userId);
    });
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
