import { join } from "node:path";
import type { Db } from "../db/store";
import { prepareRealFolder } from "./data-folder";
import { DISPATCH_KEY_FILE } from "./dispatch-key";
import { describeMissingPhotos, findMissingPhotos, stillOnRecord } from "./missing-photos";
import { type ServerFlags, runServer, stopRequested } from "./run-server";
import type { Settings } from "./settings";
import { print, reasonOf, warn } from "./terminal";

async function warnOfMissingPhotos(db: Db, dataDir: string, stop: AbortSignal): Promise<void> {
  try {
    const missing = await stillOnRecord(db, await findMissingPhotos(db, dataDir, stop));
    if (missing.length > 0) warn(describeMissingPhotos(missing.length, dataDir));
  } catch (error) {
    warn(`Cannot check the photos: ${reasonOf(error)}`);
  }
}

export async function serve(flags: ServerFlags, settings: Settings): Promise<void> {
  await prepareRealFolder(flags.data);
  const server = await runServer(flags, settings);
  const stopping = stopRequested();

  server.printAddress();
  const keyPlace = settings.HAULPOST_DISPATCH_KEY
    ? "HAULPOST_DISPATCH_KEY"
    : join(flags.data, DISPATCH_KEY_FILE);
  print(`Dispatch key: in ${keyPlace}`);

  const stopChecking = new AbortController();
  const checking = warnOfMissingPhotos(server.app.services.db, flags.data, stopChecking.signal);
  await stopping;
  stopChecking.abort();
  await checking;
  await server.stop();
}
