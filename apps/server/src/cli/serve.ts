import { join } from "node:path";
import { prepareRealFolder } from "./data-folder";
import { DISPATCH_KEY_FILE } from "./dispatch-key";
import { type ServerFlags, runServer, stopRequested } from "./run-server";
import type { Settings } from "./settings";
import { print } from "./terminal";

export async function serve(flags: ServerFlags, settings: Settings): Promise<void> {
  await prepareRealFolder(flags.data);
  const server = await runServer(flags, settings);
  const stopping = stopRequested();

  server.printAddress();
  const keyPlace = settings.HAULPOST_DISPATCH_KEY
    ? "HAULPOST_DISPATCH_KEY"
    : join(flags.data, DISPATCH_KEY_FILE);
  print(`Dispatch key: in ${keyPlace}`);

  await stopping;
  await server.stop();
}
