import type { FastifyInstance } from "fastify";
import { Sessions } from "./accounts/sessions";
import { type StoreLocation, openStore } from "./db/open-store";
import { createWrite } from "./db/write";
import { FEATURES } from "./features";
import { type HttpOptions, createApp } from "./http/create-app";
import { createGuards } from "./http/guards";
import { addOpenApi } from "./openapi";
import { PhotoFiles } from "./photos/files";
import type { Services, StandInSignIn } from "./services";
import { Signals } from "./signals/signals";

declare module "fastify" {
  interface FastifyInstance {
    services: Services;
  }
}

export interface ServerOptions extends StoreLocation, HttpOptions {
  dispatchKey: string;
  now?: () => number;
  standInSignIn?: StandInSignIn;
}

/** Gives a server that is ready to listen. Closing it finishes the requests in flight and closes the store. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { dataDir, dispatchKey, now = Date.now, standInSignIn } = options;
  const app = createApp(options);
  const signals = new Signals((error) => app.log.error({ err: error }, "A signal listener failed"));
  const store = await openStore(options, signals);
  app.addHook("onClose", () => store.close());

  const { db } = store;
  const write = createWrite(store, signals);
  const sessions = new Sessions({ db, write, signals, now });
  const guards = createGuards(sessions, dispatchKey);
  const photoFiles = new PhotoFiles(dataDir);
  const services: Services = { db, write, signals, now, sessions, guards, photoFiles, standInSignIn };
  app.decorate("services", services);

  try {
    await addOpenApi(app);
    for (const feature of FEATURES) await app.register(feature, services);
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
