// Dates each delivery of fixes and leaves out the jumps, by what came before it.
import { type Fix, dateDelivery, withoutJumps } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../context";

// Stored, because on Android each delivery can start a new process.
const RECENT_FIXES = "recent-fixes";
const fixSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    at: z.number(),
    accuracyM: z.number(),
    speedKmh: z.number().nullable(),
  })
  .nullable();
const recentSchema = z.object({
  times: z.object({ stampedAt: z.number(), receivedAt: z.number() }).nullable(),
  check: z.object({ lastBelieved: fixSchema, doubted: fixSchema }),
  lastFix: fixSchema,
});

export interface BelievedFixes {
  /** At their true times, oldest first. */
  fixes: Fix[];
  /** The one of them that was taken just now, whatever its time says. */
  live: Fix | null;
}

export interface FixFilter {
  take(delivered: readonly Fix[]): BelievedFixes;
  /** The newest believed fix, timed by the phone's own clock. */
  lastFix(): Fix | null;
  save(): Promise<unknown>;
}

export async function openFixFilter({ records, log, time }: DriverContext): Promise<FixFilter> {
  const recent = (await records.readCached(RECENT_FIXES, recentSchema)) ?? {
    times: null,
    check: { lastBelieved: null, doubted: null },
    lastFix: null,
  };

  function remember(fix: Fix, phoneNow: number): void {
    const { lastFix } = recent;
    if (!lastFix || fix.at >= lastFix.at || lastFix.at > phoneNow) recent.lastFix = fix;
  }

  return {
    take(delivered) {
      const [now, differenceMs] = [time.now(), time.differenceMs()];
      const dated = dateDelivery(delivered, recent.times, { now, differenceMs });
      const { fixes, check } = withoutJumps(dated.fixes, recent.check);
      recent.times = dated.times;
      recent.check = check;
      const newest = fixes.at(-1) ?? null;
      const live = dated.isLive && !check.doubted ? newest : null;
      if (newest) remember({ ...newest, at: (live ? now : newest.at) - differenceMs }, now - differenceMs);
      return { fixes, live };
    },
    lastFix: () => recent.lastFix,
    save: () => log.attempt("save the recent fixes", records.write(RECENT_FIXES, recent)),
  };
}
