// Picks the fixes that are due as pings, for each task under way.
import { type Fix, isPingDue } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../context";
import type { PingQueue } from "../queue/ping-queue";
import type { TaskView } from "../tasks/task-view";
import type { BelievedFixes } from "./fix-filter";

const LAST_PINGS = "last-pings";
const lastPingsSchema = z.record(z.string(), z.object({ lat: z.number(), lng: z.number(), at: z.number() }));

export interface PingRecorder {
  /** Resolves once the pings are stored, with whether any was due. One call at a time. */
  record(activeTasks: readonly TaskView[], fixes: BelievedFixes): Promise<boolean>;
}

/** The OS opens with a position it already had, which may be from before the task. */
function earliestFixAt({ history }: TaskView, now: number): number {
  const acceptedAt = Date.parse(history.find(({ status }) => status === "accepted")?.at ?? "");
  return acceptedAt <= now ? acceptedAt : -Infinity;
}

export async function openPingRecorder(
  { records, log, time }: DriverContext,
  pings: PingQueue,
): Promise<PingRecorder> {
  const lastPings = new Map(Object.entries((await records.readCached(LAST_PINGS, lastPingsSchema)) ?? {}));

  function takeDue(task: TaskView, { fixes, live }: BelievedFixes): Fix[] {
    const now = time.now();
    const earliest = earliestFixAt(task, now);
    return fixes.filter((fix) => {
      const isDue =
        (fix === live || fix.at >= earliest) && isPingDue(lastPings.get(task.id) ?? null, fix, now);
      if (isDue) lastPings.set(task.id, { lat: fix.lat, lng: fix.lng, at: fix.at });
      return isDue;
    });
  }

  return {
    async record(activeTasks, fixes) {
      const due = activeTasks
        .map((task) => ({ taskId: task.id, taken: takeDue(task, fixes) }))
        .filter(({ taken }) => taken.length > 0);
      if (due.length === 0) return false;
      await Promise.all(due.map(({ taskId, taken }) => pings.add(taskId, taken)));
      for (const taskId of lastPings.keys())
        if (!activeTasks.some(({ id }) => id === taskId)) lastPings.delete(taskId);
      // Stored after the pings, so that a kill in between adds a ping rather than losing one.
      await log.attempt("save the last pings", records.write(LAST_PINGS, Object.fromEntries(lastPings)));
      return true;
    },
  };
}
