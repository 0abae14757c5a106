import { createStore } from "zustand/vanilla";
import type { StartObstacle } from "./start-obstacle";

const LOCK = "haulpost-queue";

export const startObstacle = createStore<StartObstacle | null>(() =>
  window.isSecureContext ? null : "insecure_page",
);

/** Resolves once this tab is the only one that may touch the store. The browser frees the lock when the tab closes. */
export const ownsStore = new Promise<void>((resolve) => {
  if (!window.isSecureContext) return;

  const holdUntilClosed = (): Promise<never> => {
    startObstacle.setState(null);
    resolve();
    return new Promise(() => undefined);
  };

  void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
    if (lock) return holdUntilClosed();
    startObstacle.setState("other_tab");
    return navigator.locks.request(LOCK, holdUntilClosed);
  });
});
