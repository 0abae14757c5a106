import type { Device } from "@haulpost/client";
import { randomUUID } from "expo-crypto";
import { batteryPct } from "./battery";
import { locator } from "./locator";
import { appendToLog } from "./log";
import { notices } from "./notifications";
import { photoFiles } from "./photo-files";
import { signOutVault, storage, tokenVault } from "./storage";

export const device: Device = {
  storage,
  tokenVault,
  signOutVault,
  photoFiles,
  locator,
  notices,
  batteryPct,
  log: appendToLog,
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
