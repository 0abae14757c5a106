import type { Fix } from "@haulpost/core";
import type { StoreApi } from "zustand/vanilla";
import type { LocationAccess } from "../device";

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
  /**
   * The background location handler, which needs no screen. It stores the pings that are due,
   * gives sending a moment, looks for new tasks now and then, and stops updates that nothing needs.
   */
  handleFixes(fixes: readonly Fix[]): Promise<void>;
}
