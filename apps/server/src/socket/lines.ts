import { SESSION_ENDED_CLOSE_CODE, type ServerFrame } from "@haulpost/core";
import type { Sessions } from "../accounts/sessions";
import { type Line, encodeFrame } from "./line";

/** Each frame is serialised once, however many lines it goes to. */
export function broadcast(lines: readonly Line[], frames: readonly ServerFrame[]): void {
  if (lines.length === 0) return;
  const encoded = frames.map(encodeFrame);
  for (const line of lines) line.write(encoded);
}

/** The sockets open on this node. */
export class Lines {
  private readonly byUser = new Map<string, readonly Line[]>();

  constructor(private readonly sessions: Sessions) {}

  of(userId: string): readonly Line[] {
    return this.byUser.get(userId) ?? [];
  }

  all(): Line[] {
    return [...this.byUser.values()].flat();
  }

  add(line: Line): void {
    const { userId } = line.session;
    this.byUser.set(userId, [...this.of(userId), line]);
    line.socket.once("close", () => {
      const others = this.of(userId).filter((other) => other !== line);
      if (others.length > 0) this.byUser.set(userId, others);
      else this.byUser.delete(userId);
    });
  }

  /** Reads the lines' sessions again, so that a changed approval applies and an ended session closes. */
  async recheck(lines: readonly Line[]): Promise<void> {
    await Promise.all(
      lines.map(async (line) => {
        const session = await this.sessions.find(line.token);
        if (session === null) line.socket.close(SESSION_ENDED_CLOSE_CODE);
        else line.session = session;
      }),
    );
  }
}
