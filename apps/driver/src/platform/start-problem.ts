import type { text } from "@haulpost/core";
import { createStore } from "zustand/vanilla";
import { serverUrl } from "./server-url";

/** Why the app cannot run here, or null when it can. */
export const startProblem = createStore<keyof typeof text.device.startProblems | null>(() =>
  /^https?:\/\/./i.test(serverUrl) ? null : "no_server",
);
