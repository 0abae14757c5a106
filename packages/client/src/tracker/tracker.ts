// Keeps the OS's location updates running exactly while a task is under way.
import { type Coordinates, type Fix, isFreshFix, isPossibleFix } from "@haulpost/core";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import type { LocationAccess } from "../device";
import type { PingQueue } from "../queue/ping-queue";
import { createSerial } from "../serial";
import type { FormRef } from "../storage/stored-queue";
import type { TaskView } from "../tasks/task-view";
import type { Tasks } from "../tasks/tasks";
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
  /** The newest fix seen, which may be old: core's `isFreshFix` tells. */
  lastFix: Fix | null;
}

/** None of these rejects. */
export interface Tracker {
  store: StoreApi<TrackerState>;
  /** Rereads the permission, and starts or stops the OS's updates to match. Call it after a permission prompt. */
  recheck(): Promise<void>;
  /** Asks for one fix. A form calls this as it opens, so that sending finds a position without waiting. */
  locate(): Promise<Fix | null>;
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
const SILENCE_MS = 2 * 60_000;

/** Whether pings are taken, and statuses carry coordinates. */
export const allowsSharing = (access: LocationAccess | null): boolean =>
  access === "always" || access === "approximate";

export async function openTracker(context: DriverContext, tasks: Tasks, pings: PingQueue): Promise<Tracker> {
  const { connection, log } = context;
  const { locator, clock } = context.device;
  const recorder = await openPingRecorder(context, pings);
  const store = createStore<TrackerState>(() => ({ sharing: "no_task", access: null, lastFix: null }));
  const serially = createSerial();
  let wasRefused = false;
  let hadTask: boolean | null = null;
  let cancelSilenceTimer: (() => void) | null = null;
  let expiredAt: number | null = null;
  let isClosed = false;

  function activeTasks(): TaskView[] {
    if (expiredAt !== null && Math.abs(clock.now() - expiredAt) >= TRACKING_AFTER_EXPIRY_MS) return [];
    return tasks.store.getState().tasks.filter(({ stage }) => stage === "active");
  }

  function sharingNow(): Sharing {
    const { access } = store.getState();
    if (activeTasks().length === 0) return "no_task";
    if (access !== null && !allowsSharing(access)) return "no_access";
    if (cancelSilenceTimer) return "on";
    return wasRefused ? "not_started" : "searching";
  }
  const show = (): void => store.setState({ sharing: sharingNow() });

  function setReceivingFixes(isReceiving: boolean): void {
    cancelSilenceTimer?.();
    cancelSilenceTimer = isReceiving ? clock.after(SILENCE_MS, () => setReceivingFixes(false)) : null;
    show();
  }

  function remember(fix: Fix | null | undefined): void {
    const { lastFix } = store.getState();
    const isNewest = fix && (!lastFix || fix.at >= lastFix.at || lastFix.at > clock.now());
    if (isNewest && isPossibleFix(fix)) store.setState({ lastFix: fix });
  }

  async function readAccess(): Promise<void> {
    store.setState({
      access: (await log.orNull("read the location permission", locator.access())) ?? store.getState().access,
    });
    show();
  }

  /** Location that is merely switched off can come back with the app closed, when updates could not be restarted. */
  const needsUpdates = (): boolean =>
    sharingNow() !== "no_task" &&
    (sharingNow() !== "no_access" || store.getState().access === "switched_off");

  async function stopUpdates(): Promise<void> {
    await log.attempt("stop location updates", locator.stopSharing());
    setReceivingFixes(false);
  }

  const recheck = (): Promise<void> =>
    serially(async () => {
      await readAccess();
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

  async function record(fixes: readonly Fix[]): Promise<void> {
    await readAccess();
    if (isClosed) return;
    if (!needsUpdates()) return stopUpdates();
    if (sharingNow() === "no_access") return;
    const possible = fixes.filter(isPossibleFix).sort((a, b) => a.at - b.at);
    if (possible.length > 0) setReceivingFixes(true);
    remember(possible.at(-1));
    await recorder.record(activeTasks(), possible);
  }

  return {
    store,
    recheck,

    async locate() {
      const [fix] = await Promise.all([log.orNull("get a position", locator.locate()), readAccess()]);
      remember(fix);
      return fix && isPossibleFix(fix) ? fix : null;
    },

    record: (fixes) => serially(() => record(fixes)),
    noteExpiry: (at) => void (expiredAt = at),

    positionFor(kind) {
      const { access, lastFix } = store.getState();
      const mayTell = allowsSharing(access) || (kind === "incident" && access === "foreground");
      return mayTell && lastFix && isFreshFix(lastFix, clock.now())
        ? { lat: lastFix.lat, lng: lastFix.lng }
        : null;
    },

    close() {
      isClosed = true;
      setReceivingFixes(false);
    },
  };
}
