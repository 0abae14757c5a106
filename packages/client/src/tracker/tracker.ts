// Keeps the OS's location updates running exactly while a task is under way or a screen needs the position.
import { type Coordinates, FRESH_FIX_MS, type Fix, isFreshFix } from "@haulpost/core";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import type { LocationAccess } from "../device";
import type { PingQueue } from "../queue/ping-queue";
import { createSerial } from "../serial";
import type { FormRef } from "../storage/stored-queue";
import type { TaskView } from "../tasks/task-view";
import type { Tasks } from "../tasks/tasks";
import { openFixFilter } from "./fix-filter";
import { openPingRecorder } from "./ping-recorder";

/**
 * - `no_task`: no task is under way, so nothing is shared.
 * - `no_access`: one is, but `access` does not allow it. The dispatcher cannot see the position.
 * - `not_started`: the OS refused to start updates. It is asked again at each return to the app.
 * - `searching`: updates are on, but no fix has come in the last two minutes.
 * - `on`: fixes are arriving.
 */
export type Sharing = "no_task" | "no_access" | "not_started" | "searching" | "on";

export interface TrackerState {
  sharing: Sharing;
  /** Null until the OS has answered. */
  access: LocationAccess | null;
  /** The newest believed fix, timed by the phone's own clock. It may be old: core's `isFreshFix` tells. */
  lastFix: Fix | null;
}

/** None of these rejects. */
export interface Tracker {
  store: StoreApi<TrackerState>;
  /** Rereads the permission, and starts or stops the OS's updates to match. Call it after a permission prompt. */
  recheck(): Promise<void>;
  /** Keeps `lastFix` up to date for a screen, until the returned function is called. */
  watch(): () => void;
  /** Stores the pings that are due, and stops updates that nothing needs. */
  record(fixes: readonly Fix[]): Promise<void>;
  /** Where a report is being made, if that is known and may be told. */
  positionFor(kind: FormRef["kind"]): Coordinates | null;
  /** Pings are still queued for a day after the sign-in expired. */
  noteExpiry(at: number): void;
  /** Leaves the OS's updates as they are. */
  close(): void;
}

const TRACKING_AFTER_EXPIRY_MS = 24 * 3_600_000;

/** Whether pings are taken, and statuses carry coordinates. */
export const allowsSharing = (access: LocationAccess | null): boolean =>
  access === "always" || access === "approximate";

/** Enough for the map, road services and incidents. */
export const allowsPosition = (access: LocationAccess | null): boolean =>
  allowsSharing(access) || access === "foreground";

export async function openTracker(context: DriverContext, tasks: Tasks, pings: PingQueue): Promise<Tracker> {
  const { connection, log } = context;
  const { locator, clock } = context.device;
  const filter = await openFixFilter(context);
  const recorder = await openPingRecorder(context, pings);
  const store = createStore<TrackerState>(() => ({ sharing: "no_task", access: null, lastFix: null }));
  const serially = createSerial();
  let wasRefused = false;
  let hadTask: boolean | null = null;
  let cancelSilenceTimer: (() => void) | null = null;
  let watchers = 0;
  let stopWatch: (() => void) | null = null;
  let expiredAt: number | null = null;
  let isClosed = false;

  function activeTasks(): TaskView[] {
    if (expiredAt !== null && Math.abs(clock.now() - expiredAt) >= TRACKING_AFTER_EXPIRY_MS) return [];
    return tasks.store.getState().tasks.filter(({ stage }) => stage === "active");
  }

  function freshFix(): Fix | null {
    const fix = filter.lastFix();
    return fix && isFreshFix(fix, clock.now()) ? fix : null;
  }

  function sharingNow(): Sharing {
    const { access } = store.getState();
    if (activeTasks().length === 0) return "no_task";
    if (access !== null && !allowsSharing(access)) return "no_access";
    if (wasRefused) return "not_started";
    return freshFix() ? "on" : "searching";
  }

  function show(): void {
    const [sharing, lastFix] = [sharingNow(), filter.lastFix()];
    cancelSilenceTimer?.();
    if (sharing === "on" && lastFix && !isClosed)
      cancelSilenceTimer = clock.after(lastFix.at + FRESH_FIX_MS + 1 - clock.now(), show);
    store.setState({ sharing, lastFix });
  }

  async function readAccess(): Promise<void> {
    const access = await log.orNull("read the location permission", locator.access());
    if (access) store.setState({ access });
    show();
  }

  /** Location that is merely switched off can come back with the app closed, when updates could not be restarted. */
  const needsUpdates = (): boolean =>
    sharingNow() !== "no_task" &&
    (sharingNow() !== "no_access" || store.getState().access === "switched_off");

  async function stopUpdates(): Promise<void> {
    await log.attempt("stop location updates", locator.stopSharing(activeTasks().length > 0));
  }

  async function take(delivered: readonly Fix[]): Promise<void> {
    const fixes = filter.take(delivered);
    show();
    const sharedTasks = allowsSharing(store.getState().access) && !isClosed ? activeTasks() : [];
    if (sharedTasks.length === 0) return;
    const hasPinged = await recorder.record(sharedTasks, fixes);
    // A process with no screen may end before the next delivery.
    if (hasPinged || !connection.store.getState().hasScreen) await filter.save();
  }

  function endWatch(): void {
    stopWatch?.();
    stopWatch = null;
  }

  /** Never without the permission, since a browser would prompt for it with no explanation. */
  async function recheckWatch(): Promise<void> {
    await readAccess();
    if (watchers > 0 && !isClosed && allowsPosition(store.getState().access)) {
      const onFix = (fix: Fix): void => void serially(() => take([fix]));
      stopWatch ??= await log.orNull("watch the position", locator.watch(onFix));
    } else endWatch();
  }

  function addWatchers(count: number): void {
    watchers += count;
    void serially(recheckWatch);
  }

  const recheck = (): Promise<void> =>
    serially(async () => {
      // iOS ends a watch for good when location goes off, which may have happened out of sight.
      endWatch();
      await recheckWatch();
      if (isClosed) return;
      if (!needsUpdates()) return stopUpdates();
      // Android throws when updates are started from the background.
      if (allowsSharing(store.getState().access) && connection.store.getState().isForeground)
        wasRefused = !(await log.attempt("start location updates", locator.startSharing()));
      show();
    });

  function followTasks(): void {
    const hasTask = activeTasks().length > 0;
    if (hasTask === hadTask) return;
    hadTask = hasTask;
    show();
    void recheck();
  }
  tasks.store.subscribe(followTasks);
  followTasks();

  return {
    store,
    recheck,

    watch() {
      addWatchers(1);
      return () => addWatchers(-1);
    },

    record: (fixes) =>
      serially(async () => {
        await readAccess();
        if (isClosed) return;
        if (!needsUpdates()) return stopUpdates();
        if (fixes.length > 0) wasRefused = false;
        await take(fixes);
      }),

    noteExpiry: (at) => void (expiredAt = at),

    positionFor(kind) {
      const mayTell = kind === "incident" ? allowsPosition : allowsSharing;
      const fix = mayTell(store.getState().access) ? freshFix() : null;
      return fix && { lat: fix.lat, lng: fix.lng };
    },

    close() {
      isClosed = true;
      cancelSilenceTimer?.();
    },
  };
}
