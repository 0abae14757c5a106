import { describeError } from "./errors";
import { coalesce } from "./turns";

export interface RefreshState {
  isRefreshing: boolean;
  refreshProblem: string | null;
}

export const NOT_REFRESHING: RefreshState = { isRefreshing: false, refreshProblem: null };

export interface Refresher {
  /** Resolves after a fetch that began after the call. Never rejects. */
  refresh(): Promise<void>;
  refreshState(): RefreshState;
}

/** Fetches one at a time, so that an older answer never lands on a newer one. */
export function createRefresher(fetch: () => Promise<void>, onChange: () => void): Refresher {
  let state = NOT_REFRESHING;
  function show(next: RefreshState): void {
    state = next;
    onChange();
  }
  return {
    refreshState: () => state,
    refresh: coalesce(async () => {
      show({ ...state, isRefreshing: true });
      show({ isRefreshing: false, refreshProblem: await fetch().then(() => null, describeError) });
    }),
  };
}
