// Decides what uses the link, and when what failed is tried again.
import { retryDelayMs } from "@haulpost/core";
import { z } from "zod";
import type { Clock } from "../device";
import { Refusal, Unreachable } from "../errors";
import type { Log } from "../log";
import { coalesce } from "../serial";
import type { Records } from "../storage/records";

/** Most urgent first. Work starts when nothing above it uses the link. */
const PRIORITIES = ["check_in", "screen", "queue", "catch_up"] as const;
export type Priority = (typeof PRIORITIES)[number];

export interface JobOptions {
  /** As the log words it, such as "fetch the tasks". */
  action: string;
  priority: Priority;
  /** If it rejects, it runs again after the backoff. It must not await work of a lower priority. */
  work(): Promise<void>;
  /** Whether to run unasked, when a wait ends or a check-in has brought news. */
  hasWork?(): boolean;
}

/** Runs one at a time. Each call resolves after an attempt that began after it, if any, and never rejects. */
export interface ScheduledJob {
  /** Unless it is waiting out a failure. */
  runIfDue(): Promise<void>;
  /** For what a driver did or the OS reported. If it fails, the backoff starts afresh. */
  runNow(): Promise<void>;
}

export interface Scheduler {
  run<Result>(priority: Priority, work: () => Promise<Result>): Promise<Result>;
  addJob(options: JobOptions): ScheduledJob;
  /** Counts a failure of something that is no job, such as a queued item. The jobs run when its wait ends. */
  backOff(key: string): void;
  /** The same with a backoff of its own, which a restart forgets. */
  retryLater(key: string, delayMs: (failures: number) => number, retry: () => void): void;
  /** Null unless its last attempt failed. */
  retryAt(key: string): number | null;
  isDue(key: string): boolean;
  /** It worked, or is gone. */
  forget(key: string): void;
  /** Ends every wait. The counts of failures stay, so the next wait is still longer. */
  endWaits(): void;
  /** Call before an attempt. The result says whether waits were ended since, when its failure deserves none. */
  watchWaits(): () => boolean;
  /** Runs the jobs that have work and are due. */
  resume(): void;
  /** The server answered, or there is a sign that it would not. */
  noteReachable(isReachable: boolean): void;
  onWaitsChanged(listener: () => void): void;
  /** A timer that ends with the session. */
  after: Clock["after"];
  /** Resolves once nothing uses the link. */
  idle(): Promise<void>;
  close(): void;
}

/** The wait that holds every job while the server cannot be reached. */
export const NETWORK = "network";

// Waits are stored, because timers stop in the background and die with the app.
const WAITS = "retries";
const waitsSchema = z.array(z.tuple([z.string(), z.object({ failures: z.number(), nextAt: z.number() })]));
const FORGOTTEN_AFTER_MS = 24 * 3_600_000;

interface Wait {
  failures: number;
  nextAt: number;
  lengthMs: number;
  isStored: boolean;
  cancelTimer(): void;
}

export async function openScheduler(clock: Clock, records: Records, log: Log): Promise<Scheduler> {
  const waits = new Map<string, Wait>();
  const jobs: (() => void)[] = [];
  const listeners: (() => void)[] = [];
  const running = new Map<Promise<unknown>, Priority>();
  const timers = new Set<() => void>();
  let timesEnded = 0;
  let isClosed = false;

  function after(ms: number, then: () => void): () => void {
    if (isClosed) return () => {};
    const cancel = clock.after(ms, () => timers.delete(cancel) && then());
    timers.add(cancel);
    return () => timers.delete(cancel) && cancel();
  }

  async function run<Result>(priority: Priority, work: () => Promise<Result>): Promise<Result> {
    const above = PRIORITIES.slice(0, PRIORITIES.indexOf(priority));
    const ahead = (): Promise<unknown>[] =>
      [...running].filter(([, other]) => above.includes(other)).map(([result]) => result);
    while (ahead().length > 0) await Promise.allSettled(ahead());
    const result: Promise<Result> = work().finally(() => running.delete(result));
    running.set(result, priority);
    return result;
  }

  const save = coalesce(() => {
    const stored = [...waits].flatMap(([key, { isStored, failures, nextAt }]) =>
      isStored ? [[key, { failures, nextAt }]] : [],
    );
    return log.attempt(
      "save the waits",
      stored.length ? records.write(WAITS, stored) : records.remove(WAITS),
    );
  });

  function setWait(key: string, wait: Wait | null): void {
    const before = waits.get(key);
    if (!before && !wait) return;
    before?.cancelTimer();
    if (wait) waits.set(key, wait);
    else waits.delete(key);
    if (before?.isStored || wait?.isStored) void save();
    for (const listener of listeners) listener();
  }

  const resume = (): void => jobs.forEach((runIfWanted) => runIfWanted());

  function startWait(key: string, failures: number, lengthMs: number, retry?: () => void): void {
    if (isClosed) return;
    const cancelTimer = after(lengthMs, () => {
      wait.nextAt = 0;
      (retry ?? resume)();
    });
    const isStored = !retry && failures > 0;
    const wait: Wait = { failures, lengthMs, nextAt: clock.now() + lengthMs, isStored, cancelTimer };
    setWait(key, wait);
  }

  function retryAt(key: string): number | null {
    const wait = waits.get(key);
    if (!wait) return null;
    const now = clock.now();
    // A wait longer than it was set for means that the clock was set back.
    return wait.nextAt - now > wait.lengthMs ? now : Math.max(wait.nextAt, now);
  }
  const isDue = (key: string): boolean => (retryAt(key) ?? 0) <= clock.now();
  const failuresOf = (key: string): number => waits.get(key)?.failures ?? 0;

  function backOff(key: string, failuresBefore = Infinity): void {
    const failures = Math.min(failuresBefore, failuresOf(key)) + 1;
    startWait(key, failures, retryDelayMs(failures));
  }

  function endWaits(): void {
    timesEnded += 1;
    for (const wait of waits.values()) wait.nextAt = 0;
  }

  function watchWaits(): () => boolean {
    const before = timesEnded;
    return () => timesEnded !== before;
  }

  function addJob({ action, priority, work, hasWork }: JobOptions): ScheduledJob {
    let isWanted = false;
    let isHurried = false;
    const mayRun = (): boolean => !isClosed && (isHurried || (isDue(NETWORK) && isDue(action)));

    const attemptOnce = coalesce(async () => {
      // An attempt that was waiting for the link has served the calls made meanwhile.
      if (!isWanted || !mayRun()) return;
      // Counted now, so that jobs that fail in the same retry lengthen the wait once.
      const [ownFailures, networkFailures] = isHurried ? [0, 0] : [failuresOf(action), failuresOf(NETWORK)];
      await run(priority, async () => {
        // Catching up does not try a network that has just been found dead.
        if (isClosed || (priority === "catch_up" && !mayRun())) return;
        isWanted = isHurried = false;
        const wereWaitsEnded = watchWaits();
        try {
          await work();
          setWait(action, null);
        } catch (error) {
          log.failure(action, error);
          isWanted = true;
          if (error instanceof Refusal && error.retryAfterMs !== null)
            return startWait(action, failuresOf(action), error.retryAfterMs);
          if (wereWaitsEnded()) return void runIfDue();
          const isCut = error instanceof Unreachable;
          // A job's own wait outlasts other requests' answers, or one failing route would be tried without pause.
          if (!isCut || priority !== "queue") backOff(action, ownFailures);
          if (isCut && (priority === "check_in" || priority === "queue")) backOff(NETWORK, networkFailures);
        }
      });
    });

    function runIfDue(): Promise<void> {
      isWanted = true;
      const done: Promise<void> = attemptOnce().finally(() => running.delete(done));
      running.set(done, priority);
      return done;
    }

    jobs.push(() => void ((isWanted || hasWork?.()) && runIfDue()));
    return {
      runIfDue,
      runNow() {
        isHurried = true;
        return runIfDue();
      },
    };
  }

  for (const [key, { failures, nextAt }] of (await records.readCached(WAITS, waitsSchema)) ?? []) {
    const leftMs = nextAt - clock.now();
    if (leftMs > -FORGOTTEN_AFTER_MS && leftMs <= retryDelayMs(failures))
      startWait(key, failures, Math.max(0, leftMs));
  }

  return {
    run,
    addJob,
    retryAt,
    isDue,
    endWaits,
    watchWaits,
    resume,
    after,
    async idle() {
      while (running.size > 0) await Promise.allSettled(running.keys());
    },
    backOff: (key) => backOff(key),
    retryLater: (key, delayMs, retry) =>
      startWait(key, failuresOf(key) + 1, delayMs(failuresOf(key) + 1), retry),
    forget: (key) => setWait(key, null),
    noteReachable(isReachable) {
      if (isReachable !== waits.has(NETWORK)) return;
      if (!isReachable) return startWait(NETWORK, 0, retryDelayMs(1));
      setWait(NETWORK, null);
      resume();
    },
    onWaitsChanged: (listener) => void listeners.push(listener),
    close() {
      isClosed = true;
      timers.forEach((cancel) => cancel());
    },
  };
}
