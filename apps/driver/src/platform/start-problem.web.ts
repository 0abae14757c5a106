import type { text } from "@haulpost/core";
import { createStore } from "zustand/vanilla";

const LOCK = "haulpost-queue";

export const startProblem = createStore<keyof typeof text.device.startProblems | null>(() =>
  window.isSecureContext ? null : "insecure_page",
);

/** Resolves once this tab is the only one that may touch the store. The browser frees the lock when the tab closes. */
export const ownsStore = new Promise<void>((resolve) => {
  if (!window.isSecureContext) return;

  const holdUntilClosed = (): Promise<never> => {
    startProblem.setState(null);
    resolve();
    return new Promise(() => undefined);
  };

  void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
    if (lock) return holdUntilClosed();
    startProblem.setState("other_tab");
    return navigator.locks.request(LOCK, holdUntilClosed);
  });
});
