// What the browser shows in place of notifications. On a phone the list stays empty.
import type { Notice } from "@haulpost/client";
import { createStore } from "zustand/vanilla";

export interface InAppNotice extends Notice {
  id: string;
  /** Opens the notice's target and dismisses it. */
  open(): void;
  dismiss(): void;
}

/** Oldest first. */
export const inAppNotices = createStore<{ notices: InAppNotice[] }>(() => ({ notices: [] }));
