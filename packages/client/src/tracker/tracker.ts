// Keeps the OS's location updates running exactly while a task is under way.
import { type Coordinates, type Fix, isFreshFix, isPossibleFix } from "@haulpost/core";
import { createStore } from "zustand/vanilla";
import type { ClientContext } from "../context";
import type { LocationAccess } from "../device";
import type { OpenDriver } from "../driver-data";
import { succeeds } from "../errors";
import { isStoreOpen } from "../session/phase";
import type { TaskView, Tasks } from "../tasks/types";
import { createTurns } from "../turns";
import type { Sharing, Tracker, TrackerState } from "./types";

const TRACKING_AFTER_EXPIRY_MS = 24 * 3_600_000;
const SILENCE_MS = 2 * 60_000;
// A handler that waits longer on the network uses up Android's job quota, and fixes are then dropped.
const SEND_WAIT_MS = 1500;

/** Whether pings are taken, and statuses carry coordinates. */
export const allowsSharing = (access: LocationAccess | null): boolean =>
  access === "always" || access === "approximate";

export interface TrackerPart {
  tracker: Tracker;
  /** Where a report is being made, if that is known and may be told. */
  positionFor(kind: "status" | "incident"): Coordinates | null;
  close(): void;
}

export function createTracker(
  { device, connection, session, onWake }: ClientContext,
  { current }: OpenDriver,
  tasks: Tasks,
): TrackerPart {
  const { locator, clock } = device;
  const store = createStore<TrackerState>(() => ({ sharing: "no_task", access: null, lastFix: null }));
  const inTurn = createTurns();
  let wasRefused = false;
  let hadTask: boolean | null = null;
  let cancelSilenceTimer: (() => void) | null = null;

  /** Until the store is open nothing is known of the tasks, so updates must be left as they are. */
  const isOpen = (): boolean => isStoreOpen(session.store.getState());

  function activeTasks(): TaskView[] {
    const { user, expired } = session.store.getState();
    const owner =
      expired && Math.abs(clock.now() - expired.at) < TRACKING_AFTER_EXPIRY_MS ? expired.user : user;
    if (!owner || owner.id !== current()?.userId) return [];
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

  function setHearingFixes(isHearing: boolean): void {
    cancelSilenceTimer?.();
    cancelSilenceTimer = isHearing ? clock.after(SILENCE_MS, () => setHearingFixes(false)) : null;
    show();
  }

  function remember(fix: Fix | null | undefined): void {
    const { lastFix } = store.getState();
    const isNewest = fix && (!lastFix || fix.at >= lastFix.at || lastFix.at > clock.now());
    if (isNewest && isPossibleFix(fix)) store.setState({ lastFix: fix });
  }

  async function readAccess(): Promise<void> {
    store.setState({ access: await locator.access().catch(() => store.getState().access) });
    show();
  }

  /** Location that is merely switched off can come back with the app closed, when updates could not be restarted. */
  const needsUpdates = (): boolean =>
    sharingNow() !== "no_task" &&
    (sharingNow() !== "no_access" || store.getState().access === "switched_off");

  async function stopUpdates(): Promise<void> {
    await succeeds(locator.stopSharing());
    setHearingFixes(false);
  }

  const recheck = (): Promise<void> =>
    inTurn(async () => {
      if (!isOpen()) return;
      await readAccess();
      if (!needsUpdates()) return stopUpdates();
      // Android throws when updates are started from the background.
      if (allowsSharing(store.getState().access) && connection.store.getState().isForeground)
        wasRefused = !(await succeeds(locator.startSharing()));
      show();
    });

  function followTasks(): void {
    const hasTask = activeTasks().length > 0;
    if (!isOpen() || hasTask === hadTask) return;
    hadTask = hasTask;
    show();
    void recheck();
  }
  tasks.store.subscribe(followTasks);
  session.store.subscribe(followTasks);
  onWake(() => void recheck());

  async function record(fixes: readonly Fix[]): Promise<void> {
    await readAccess();
    if (!needsUpdates()) return stopUpdates();
    if (sharingNow() === "no_access") return;
    const possible = fixes.filter(isPossibleFix).sort((a, b) => a.at - b.at);
    if (possible.length > 0) setHearingFixes(true);
    remember(possible.at(-1));
    await current()?.recorder.record(activeTasks(), possible);
  }

  async function sendAndPoll(): Promise<void> {
    const data = current();
    await data?.sender.sendDue();
    if (session.store.getState().user && !data?.sender.isWaitingForNetwork()) await data?.tasks.poll();
  }

  const tracker: Tracker = {
    store,
    recheck,

    async locate() {
      const [fix] = await Promise.all([locator.locate().catch(() => null), readAccess()]);
      remember(fix);
      return fix && isPossibleFix(fix) ? fix : null;
    },

    async handleFixes(fixes) {
      await session.open();
      if (!isOpen()) return;
      await inTurn(() => record(fixes));
      await new Promise<void>((resolve) => {
        const cancel = clock.after(SEND_WAIT_MS, resolve);
        void sendAndPoll().then(cancel).then(resolve);
      });
    },
  };

  return {
    tracker,
    positionFor(kind) {
      const { access, lastFix } = store.getState();
      const mayTell = allowsSharing(access) || (kind === "incident" && access === "foreground");
      return mayTell && lastFix && isFreshFix(lastFix, clock.now())
        ? { lat: lastFix.lat, lng: lastFix.lng }
        : null;
    },
    close: () => setHearingFixes(false),
  };
}
