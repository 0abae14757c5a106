import type { AxiosAdapter } from "axios";
import type { Connection } from "./connection";
import type { Device } from "./device";
import type { Drafts } from "./drafts/types";
import type { Incidents } from "./incidents/types";
import type { Outbox } from "./outbox/types";
import type { Session } from "./session/types";
import type { Tasks } from "./tasks/types";
import type { Tracker } from "./tracker/types";

export interface ClientOptions {
  serverUrl: string;
  device: Device;
  /** Replaces axios's transport, so that a test can put faults between the client and the server. */
  adapter?: AxiosAdapter;
}

export interface Client {
  /** Resolves once the session's phase has left `opening`. Never rejects. */
  ready: Promise<void>;
  connection: Connection;
  session: Session;
  tasks: Tasks;
  outbox: Outbox;
  drafts: Drafts;
  tracker: Tracker;
  incidents: Incidents;
  /** Call with the app's state at start and on each change. Location sharing can start only in front. */
  setForeground(isForeground: boolean): void;
  /** Call with the OS's network events. They are only a hint: real requests decide. */
  setConnected(isConnected: boolean): void;
  /** The OS's periodic background run: sends what is left and looks for new tasks. Never rejects. */
  runInBackground(): Promise<void>;
  /** Stops timers and sockets, and leaves the phone's data as it is. */
  close(): void;
}
