// When the phone checks in. That one small request goes outside the queue, and nothing else polls.
import type { DriverContext } from "../context";
import { Refusal } from "../errors";
import { type ScheduledJob, NETWORK } from "../link/scheduler";
import { coalesce } from "../serial";
import { showRefresh } from "../tasks/task-list";
import {
  type CheckInParts,
  DOUBTFUL_MOVE_MS,
  type Exchange,
  type Remainder,
  openExchange,
  underWay,
} from "./exchange";

export interface CheckIn extends ScheduledJob, Pick<Exchange, "store" | "restoreCount" | "notePingsStored"> {
  /** Goes if there is a new position, or a minute has passed. */
  runIfNews(): Promise<void>;
  /** Goes if what the server was last told of the reports no longer holds. */
  runIfOutdated(): void;
  /** Checks in, and resolves with whether the server answered at all. */
  reachesServer(): Promise<boolean>;
  /** The same, going by a recent check-in if there was one. */
  reachedServerLately(): Promise<boolean>;
}

const ACTION = "check in";
const INTERVAL_MS = 60_000;
const JUST_NOW_MS = 1000;

export async function openCheckIn(context: DriverContext, parts: CheckInParts): Promise<CheckIn> {
  const { connection, device, log, scheduler } = context;
  const { queue, taskList, tasks } = parts;
  const exchange = await openExchange(context, parts);
  const { store, restoreCount, notePingsStored } = exchange;
  let remainder: Remainder = null;
  let unansweredAt: number | null = null;
  let lastTookMs = 0;
  let cancelTimer = (): void => {};

  /** A clock that was set, either way, counts as time gone by. */
  const isWithin = (ms: number, at: number | null): boolean =>
    at !== null && Math.abs(device.clock.now() - at) < ms;

  /** A run with no screen may be too short for a large task, and must still move the queue on. */
  const mustGoOn = (): boolean =>
    remainder === "urgent" || (remainder === "large_task" && connection.store.getState().hasScreen);
  const hasTasksToCatchUp = (): boolean =>
    remainder === "large_task" || (remainder === "past_tasks" && connection.store.getState().isForeground);

  const checkIn = coalesce(() =>
    showRefresh(taskList.store, async () => {
      try {
        do {
          const startedAt = device.clock.now();
          remainder = await exchange.run();
          lastTookMs = device.clock.now() - startedAt;
          // An answer after a dead network is a regained connection.
          if (unansweredAt !== null) scheduler.endWaits();
          unansweredAt = null;
        } while (mustGoOn());
        scheduler.forget(ACTION);
        // The news may have released a status, or named a route.
        scheduler.resume();
      } catch (error) {
        unansweredAt = error instanceof Refusal ? null : device.clock.now();
        throw error;
      } finally {
        restartTimer();
      }
    }),
  );

  const job = scheduler.addJob({
    action: ACTION,
    priority: "check_in",
    work: checkIn,
    // This is how an idle app finds out that it is back online.
    hasWork: () => !connection.store.getState().isOnline,
  });

  scheduler.addJob({
    action: "fetch the other tasks",
    priority: "catch_up",
    work: async () => (hasTasksToCatchUp() ? checkIn() : undefined),
    hasWork: hasTasksToCatchUp,
  });

  function restartTimer(): void {
    cancelTimer();
    cancelTimer = scheduler.after(INTERVAL_MS, () => {
      restartTimer();
      if (underWay(tasks).length > 0) void runDespiteBackoff();
    });
  }

  async function reachesServer(): Promise<boolean> {
    await log.attempt(ACTION, checkIn());
    return unansweredAt === null;
  }

  /** A link can return with no word from the OS. A failure leaves the queue's backoff as it is. */
  const runDespiteBackoff = (): Promise<boolean> => scheduler.run("check_in", reachesServer);

  return {
    ...job,
    store,
    restoreCount,
    notePingsStored,
    reachesServer,
    runIfOutdated: () => void (exchange.isOutdated() && job.runIfDue()),

    async reachedServerLately() {
      if (unansweredAt !== null) return !isWithin(JUST_NOW_MS, unansweredAt) && reachesServer();
      return isWithin(DOUBTFUL_MOVE_MS, store.getState().answeredAt) || reachesServer();
    },

    async runIfNews() {
      const { answeredAt, positionAckedAt } = store.getState();
      const lastTimes = underWay(tasks).flatMap(
        ({ id }) =>
          queue.pings
            .chunks()
            .findLast(({ taskId }) => taskId === id)
            ?.pings?.at(-1)?.[0] ?? [],
      );
      const newestAt = lastTimes.length > 0 ? Math.max(...lastTimes) : positionAckedAt;
      // On the slowest links, check-ins back to back would leave nothing for the queue.
      const pauseMs = newestAt === positionAckedAt ? INTERVAL_MS : Math.min(3 * lastTookMs, INTERVAL_MS);
      if (taskList.store.getState().isRefreshing || isWithin(pauseMs, answeredAt)) return;
      const isOverdue = !scheduler.isDue(NETWORK) && !isWithin(INTERVAL_MS, unansweredAt);
      await (isOverdue ? runDespiteBackoff() : job.runIfDue());
    },
  };
}
