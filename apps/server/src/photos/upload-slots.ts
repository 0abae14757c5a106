import type { IncomingMessage } from "node:http";
import { LIMITS, text } from "@haulpost/core";
import { refuse } from "../http/refusal";

interface Slot {
  request: IncomingMessage;
  takenAt: number;
}

/** Well over what a piece takes. */
const SLOT_HELD_MS = 15_000;
const RETRY_AFTER_MS = 2000;

/** Bounds the uploads that one driver has under way on this node. */
export class UploadSlots {
  private readonly byDriver = new Map<string, Set<Slot>>();

  constructor(private readonly now: () => number) {}

  async hold<Result>(
    driverId: string,
    request: IncomingMessage,
    upload: () => Promise<Result>,
  ): Promise<Result> {
    const slots = this.byDriver.get(driverId) ?? new Set<Slot>();
    if (slots.size >= LIMITS.uploadsAtOnce) this.freeOne(slots);
    const slot = { request, takenAt: this.now() };
    this.byDriver.set(driverId, slots.add(slot));
    try {
      return await upload();
    } finally {
      if (slots.delete(slot) && slots.size === 0) this.byDriver.delete(driverId);
    }
  }

  /** A connection that lost its signal stays open at this end for minutes, and must not lock the driver out. */
  private freeOne(slots: Set<Slot>): void {
    const stalled = [...slots].find(
      ({ request, takenAt }) => !request.complete && this.now() - takenAt > SLOT_HELD_MS,
    );
    if (!stalled) throw refuse.tooOften(RETRY_AFTER_MS, text.refusals.tooManyRequests);
    stalled.request.destroy();
    slots.delete(stalled);
  }
}
