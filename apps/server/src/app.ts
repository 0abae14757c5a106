import type { FastifyInstance } from "fastify";
import { type StoreLocation, openStore } from "./db/open-store";
import { createWrite } from "./db/write";
import { EventBus } from "./events/event-bus";
import { FEATURES } from "./features";
import { addCompression } from "./http/compression";
import { type HttpOptions, createApp } from "./http/create-app";
import { addOpenApi } from "./openapi/document";
import { declareRestoreOfBackup } from "./restore";
import type { Services, StandInSignIn } from "./services";
import { createGuards } from "./services/guards";
import { PhotoFiles } from "./services/photo-files";
import { PingLog } from "./services/ping-log";
import { Sessions } from "./services/sessions";

declare module "fastify" {
  interface FastifyInstance {
    services: Services;
  }
}

export interface ServerOptions extends StoreLocation, HttpOptions {
  dispatchKey: string;
  now?: () => number;
  standInSignIn?: StandInSignIn;
  keepPositionsDays?: number;
}

/** Gives a server that is ready to listen. Closing it finishes the requests in flight and closes the store. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { dataDir, dispatchKey, now = Date.now, standInSignIn, keepPositionsDays } = options;
  const app = createApp(options);
  const eventBus = new EventBus((error) => app.log.error({ err: error }, "An event listener failed"));
  const store = await openStore(options, eventBus);
  app.addHook("onClose", () => store.close());

  const { db, emptyJournal } = store;
  const write = createWrite(store, eventBus);
  const sessions = new Sessions({ db, write, eventBus, now });
  const guards = createGuards(sessions, dispatchKey, now);
  const photoFiles = new PhotoFiles(dataDir);
  const services: Services = {
    db,
    write,
    emptyJournal,
    eventBus,
    now,
    sessions,
    guards,
    photoFiles,
    pingLog: new PingLog(eventBus),
    standInSignIn,
    keepPositionsDays,
  };
  app.decorate("services", services);

  try {
    const backupAt = await declareRestoreOfBackup(services);
    if (backupAt !== null) app.log.warn(`Restored from the backup of ${backupAt}`);
    await addCompression(app);
    await addOpenApi(app);
    for (const feature of FEATURES) await app.register(feature, services);
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
