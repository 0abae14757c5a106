import type { text } from "@haulpost/core";
import { createStore } from "zustand/vanilla";
import { serverUrl } from "./server-url";

export type StartObstacle = keyof typeof text.device.obstacles;

/** Why the app cannot run here, or null when it can. */
export const startObstacle = createStore<StartObstacle | null>(() =>
  /^https?:\/\/./i.test(serverUrl) ? null : "no_server",
);
