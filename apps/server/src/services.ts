import type { Credentials } from "@haulpost/core";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { Sessions } from "./accounts/sessions";
import type { Db } from "./db/store";
import type { Write } from "./db/write";
import type { Guards } from "./http/guards";
import type { PhotoFiles } from "./photos/files";
import type { Signals } from "./signals/signals";

/** The demo's way in: the fixed token for credentials that need no password check, or null. */
export type StandInSignIn = (credentials: Credentials) => string | null;

/** What every feature is handed. */
export interface Services {
  /** For reading. */
  db: Db;
  write: Write;
  signals: Signals;
  /** Epoch milliseconds. */
  now: () => number;
  sessions: Sessions;
  guards: Guards;
  photoFiles: PhotoFiles;
  standInSignIn?: StandInSignIn;
}

/** A feature's routes. */
export type Feature = FastifyPluginAsyncZod<Services>;
