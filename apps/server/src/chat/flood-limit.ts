import { LIMITS } from "@haulpost/core";

/** Counts each driver's stored messages on this node. It holds one short list per driver. */
export class FloodLimit {
  private readonly sentTimes = new Map<string, number[]>();

  /** How long the driver has to wait before the next message, or 0. */
  waitMs(userId: string, now: number): number {
    const oldest = this.sentTimes.get(userId)?.at(-LIMITS.messagesPerWindow);
    // A time ahead of the clock is ignored, or a clock set back would silence the driver.
    return oldest === undefined || oldest > now ? 0 : Math.max(0, oldest + LIMITS.messageWindowMs - now);
  }

  count(userId: string, now: number): void {
    const earlier = this.sentTimes.get(userId) ?? [];
    this.sentTimes.set(userId, [...earlier, now].slice(-LIMITS.messagesPerWindow));
  }
}
