import type { PushGateway } from "@haulpost/core";
import type { AxiosAdapter } from "axios";
import { createChat } from "./chat/chat";
import type { Chat } from "./chat/types";
import { type Connection, createConnection } from "./connection";
import type { ClientContext } from "./context";
import type { Device } from "./device";
import { createDrafts } from "./drafts/drafts";
import type { Drafts } from "./drafts/types";
import { createDriverSwitch } from "./driver-switch";
import { createHttp } from "./http";
import { createIncidents } from "./incidents/incidents";
import type { Incidents } from "./incidents/types";
import { keepInSync, runInBackground } from "./keep-in-sync";
import { createLifecycle } from "./lifecycle";
import { createOutbox } from "./outbox/outbox";
import type { Outbox } from "./outbox/types";
import { sweepOncePerLaunch } from "./photos/sweep";
import { type Places, createPlaces } from "./places/places";
import { createPushGateway, followPushes } from "./push/push";
import { createRegistration } from "./registration/registration";
import type { RegistrationAssistant } from "./registration/types";
import { createSession } from "./session/session";
import type { Session } from "./session/types";
import { createSocket } from "./socket/socket";
import { phoneRecords } from "./storage/records";
import { createTasks } from "./tasks/tasks";
import type { Tasks } from "./tasks/types";
import { createTracker } from "./tracker/tracker";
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
  chat: Chat;
  push: PushGateway;
  places: Places;
  registration: RegistrationAssistant;
  /** Call with the app's state at start and on each change. Location sharing can start only in front. */
  setForeground(isForeground: boolean): void;
  /** Call with the OS's network events. They are only a hint: real requests decide. */
  setConnected(isConnected: boolean): void;
  /** The OS's periodic background run: sends what is left and looks for new tasks. Never rejects. */
  runInBackground(): Promise<void>;
  /** Stops timers and sockets, and leaves the phone's data as it is. */
  close(): void;
}

/** Starts opening the phone's store at once. Make one per process, for screens and background tasks alike. */
export function createClient({ device, adapter, ...options }: ClientOptions): Client {
  const serverUrl = options.serverUrl.replace(/\/+$/, "");
  const connection = createConnection();
  const httpOptions = { serverUrl, connection, adapter };
  const records = phoneRecords(device.storage);
  const driver = createDriverSwitch(device);
  const { session, accountOf } = createSession({ device, records, httpOptions, driver });
  const { onSignIn, onWake, ...lifecycle } = createLifecycle(session, connection, accountOf);
  const http = createHttp(httpOptions);
  const context: ClientContext = { serverUrl, device, connection, session, http, records, onSignIn, onWake };

  const tasks = createTasks(driver);
  const tracking = createTracker(context, driver, tasks);
  keepInSync(context, driver);
  sweepOncePerLaunch(context);
  const socket = createSocket(context);
  const push = createPushGateway(context, socket);
  followPushes(context, socket, push, tasks);

  return {
    connection,
    session,
    tasks,
    outbox: createOutbox(device, driver, tracking.positionFor),
    drafts: createDrafts(driver),
    tracker: tracking.tracker,
    incidents: createIncidents(driver),
    chat: createChat(context, socket),
    push,
    places: createPlaces(context),
    registration: createRegistration(context),
    ready: session.open(),
    setForeground: lifecycle.setForeground,
    setConnected: lifecycle.setConnected,
    runInBackground: () => runInBackground(context, driver),
    close() {
      lifecycle.close();
      tracking.close();
    },
  };
}
