// The time that reports and pings are dated by: the phone's clock plus the difference learnt from the server.
import { z } from "zod";
import type { Clock } from "./device";
import type { Log } from "./log";
import type { Records } from "./storage/records";

export interface TrueTime {
  now(): number;
  differenceMs(): number;
  /** Call as the server's time arrives. `sentAt` is when its request left, by the phone's own clock. */
  learn(serverNow: number, sentAt: number): Promise<void>;
}

const DIFFERENCE = "clock-difference";
const IGNORED_MS = 30_000;

/** Takes the phone's own records, since the clock is the same for every driver. */
export async function openTrueTime(clock: Clock, records: Records, log: Log): Promise<TrueTime> {
  let differenceMs = (await records.readCached(DIFFERENCE, z.number())) ?? 0;
  let storedMs = differenceMs;

  return {
    now: () => clock.now() + differenceMs,
    differenceMs: () => differenceMs,

    async learn(serverNow, sentAt) {
      const roundTripMs = clock.now() - sentAt;
      const measured = Math.round(serverNow - sentAt - roundTripMs / 2);
      const tolerance = Math.max(IGNORED_MS, Math.abs(roundTripMs));
      // Kept while it fits, so that the time does not jitter from one check-in to the next.
      if (Math.abs(measured - differenceMs) >= tolerance)
        differenceMs = Math.abs(measured) < tolerance ? 0 : measured;
      if (differenceMs === storedMs) return;
      if (await log.attempt("save the clock's difference", records.write(DIFFERENCE, differenceMs)))
        storedMs = differenceMs;
    },
  };
}
