// What `serve` and `demo` share: the lock, the key, the web app, listening and stopping.
import { existsSync } from "node:fs";
import { type AddressInfo, isIPv6 } from "node:net";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import type { FastifyInstance } from "fastify";
import { buildServer } from "../app";
import type { StandInSignIn } from "../services";
import { webApp } from "../web-app";
import { chooseStore } from "./choose-store";
import { storedDispatchKey } from "./dispatch-key";
import { lockFolder } from "./folder-lock";
import type { Settings } from "./settings";
import { orFail, print } from "./terminal";

export interface ServerFlags {
  host: string;
  port: number;
  data: string;
}

export interface RunningServer {
  app: FastifyInstance;
  /** Where this computer reaches it. */
  url: string;
  dispatchKey: string;
  printAddress(): void;
  stop(): Promise<void>;
}

/** How long a stop waits for requests in flight. Phones send again whatever was cut off. */
const STOP_GRACE_MS = 20_000;
/** A whole fleet reconnects at once after an outage. The system lowers this to the most that it allows. */
const LISTEN_BACKLOG = 65_535;
const LOOPBACK_OF_WILDCARD: Record<string, string> = { "0.0.0.0": "127.0.0.1", "::": "::1" };

/** The build lies beside the bundle. Run from source, there is none unless the setting names one. */
function findWebBuild({ HAULPOST_WEB_DIR: chosen }: Settings): string | null {
  const webDir = chosen ?? fileURLToPath(new URL("web", import.meta.url));
  if (existsSync(join(webDir, "index.html"))) return webDir;
  if (chosen !== undefined) throw new Error(`HAULPOST_WEB_DIR names ${chosen}, which holds no index.html.`);
  return null;
}

function localUrl({ address, port }: AddressInfo): string {
  const host = LOOPBACK_OF_WILDCARD[address] ?? address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

export async function runServer(
  { host, port, data }: ServerFlags,
  settings: Settings,
  standInSignIn?: StandInSignIn,
): Promise<RunningServer> {
  const webDir = findWebBuild(settings);
  const store = await chooseStore(data, settings);
  const unlock = store.databaseUrl === undefined ? lockFolder(data) : undefined;
  const dispatchKey = settings.HAULPOST_DISPATCH_KEY ?? storedDispatchKey(data);

  const app = await orFail("Cannot open the database", () =>
    buildServer({
      ...store,
      dispatchKey,
      standInSignIn,
      keepPositionsDays: settings.HAULPOST_KEEP_POSITIONS_DAYS,
      trustProxy: settings.HAULPOST_TRUST_PROXY,
      logger: { level: settings.HAULPOST_LOG_LEVEL, stream: process.stdout },
    }),
  );
  if (webDir !== null) await app.register(webApp, { webDir });
  await orFail(`Cannot listen on ${host}, port ${port}`, () =>
    app.listen({ host, port, backlog: LISTEN_BACKLOG }),
  );
  const bound = app.server.address() as AddressInfo;
  const url = localUrl(bound);

  return {
    app,
    url,
    dispatchKey,
    printAddress() {
      print(`Listening on ${url}`);
      if (bound.address in LOOPBACK_OF_WILDCARD) print("  and on every other address of this computer");
      print(`Web app: ${webDir === null ? "not built (npm run build)" : `${url}/app/`}`);
      print(`Data folder: ${data}`);
    },
    async stop() {
      setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref();
      await app.close();
      unlock?.();
    },
  };
}

/** Later signals are ignored, since under npm one Ctrl+C arrives twice. */
export const stopRequested = (): Promise<void> =>
  new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => resolve());
  });
