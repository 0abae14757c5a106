import type { Credentials } from "@haulpost/core";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { Db, Store } from "../db/store";
import type { Write } from "../db/write";
import type { EventBus } from "../events/event-bus";
import type { Guards } from "./guards";
import type { PhotoFiles } from "./photo-files";
import type { PingLog } from "./ping-log";
import type { Sessions } from "./sessions";

/** The demo's way in: the fixed token for credentials that need no password check, or null. */
export type StandInSignIn = (credentials: Credentials) => string | null;

/** What every feature is handed. */
export interface Services {
  /** For reading. */
  db: Db;
  write: Write;
  emptyJournal: Store["emptyJournal"];
  eventBus: EventBus;
  /** Epoch milliseconds. */
  now: () => number;
  sessions: Sessions;
  guards: Guards;
  photoFiles: PhotoFiles;
  pingLog: PingLog;
  standInSignIn?: StandInSignIn;
  /** Without it, pings are kept for ever. */
  keepPositionsDays?: number;
}

/** A feature's routes. */
export type Feature<Extras = object> = FastifyPluginAsyncZod<Services & Extras>;
