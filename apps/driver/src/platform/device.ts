import type { Device } from "@haulpost/client";
import { randomUUID } from "expo-crypto";
import { locator } from "./locator";
import { notify } from "./notifications";
import { photoFiles } from "./photo-files";
import { storage, tokenVault } from "./storage";

export const device: Device = {
  storage,
  tokenVault,
  photoFiles,
  locator,
  notify,
  log: (line) => console.info(line),
  clock: {
    now: () => Date.now(),
    after(ms, run) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
  },
  openSocket: (url) => new WebSocket(url),
  newId: randomUUID,
};
