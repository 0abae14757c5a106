import { LIMITS } from "@haulpost/core";

const WINDOW_MS = 60_000;

/** Bounds what one driver can ask of this node. It is on the path of every request, so it lives in memory. */
export class RequestLimit {
  private readonly windows = new Map<string, { startedAt: number; count: number }>();

  constructor(private readonly now: () => number) {}

  /** Counts one request. Gives how many milliseconds the driver must wait, which is 0 within the limit. */
  count(userId: string): number {
    const now = this.now();
    let window = this.windows.get(userId);
    if (!window || now >= window.startedAt + WINDOW_MS || now < window.startedAt) {
      window = { startedAt: now, count: 0 };
      this.windows.set(userId, window);
    }
    window.count += 1;
    return window.count > LIMITS.requestsPerMinute ? window.startedAt + WINDOW_MS - now : 0;
  }
}
