// What the browser shows in place of notifications: the latest one. On a phone it stays null.
import type { Notice } from "@haulpost/client";
import { createStore } from "zustand/vanilla";

export const inAppNotice = createStore<Notice | null>(() => null);
