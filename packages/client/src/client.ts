import type { Fix } from "@haulpost/core";
import type { AxiosAdapter } from "axios";
import type { Device } from "./device";
import type { Phone } from "./driver-session";
import { type Connection, createConnection } from "./link/connection";
import { createHttp } from "./link/http";
import { createLog } from "./log";
import { sweepPhotos } from "./photos/remove";
import { createRegistration } from "./registration/registration";
import type { RegistrationAssistant } from "./registration/types";
import { type Session, type SessionState, createSession } from "./sign-in";
import { openRecords } from "./storage/records";
import { announceUnsent } from "./unsent-notice";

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
  /** Its store holds the `DriverSession`, through which all else is reached. */
  session: Session;
  registration: RegistrationAssistant;
  /** Call with the app's state at start and on each change. Location sharing can start only in front. */
  setForeground(isForeground: boolean): void;
  /** Call with the OS's network events. They are only a hint: real requests decide. */
  setConnected(isConnected: boolean): void;
  /** The background location handler, which needs no screen. Never rejects. */
  handleFixes(fixes: readonly Fix[]): Promise<void>;
  /** The OS's periodic background run: sends what is left and looks for new tasks. Never rejects. */
  runInBackground(): Promise<void>;
  /** Stops timers and sockets, and leaves the phone's data as it is. */
  close(): void;
}

const isStoreOpen = ({ phase }: SessionState): boolean => phase === "signed_in" || phase === "signed_out";

/** Starts opening the phone's store at once. Make one per process, for screens and background tasks alike. */
export function createClient({ device, adapter, serverUrl }: ClientOptions): Client {
  const log = createLog(device);
  const connection = createConnection();
  const server = { url: serverUrl.replace(/\/+$/, ""), connection, clock: device.clock, adapter };
  const phone: Phone = { device, log, server, records: openRecords(device.storage, log) };
  const session = createSession(phone);

  /** Until the store is open nothing is known of the tasks, so updates must be left as they are. */
  async function stopUnusedUpdates(): Promise<void> {
    const state = session.store.getState();
    if (isStoreOpen(state) && !state.driver)
      await log.attempt("stop location updates", device.locator.stopSharing());
  }

  let stopAnnouncing: (() => void) | null = null;
  session.store.subscribe((state, before) => {
    if (isStoreOpen(state) && !isStoreOpen(before)) void log.attempt("sweep the photos", sweepPhotos(phone));
    void stopUnusedUpdates();
    if (state.driver === before.driver) return;
    stopAnnouncing?.();
    // One driver's notices are not for the next.
    if (before.driver) device.notices.clearAll();
    stopAnnouncing = state.driver && announceUnsent(state.driver, connection, device.notices);
  });

  /** A session that opens in front wakes by itself. */
  const wake = (): void => void (session.store.getState().driver?.wake() ?? session.open());

  return {
    connection,
    session,
    registration: createRegistration({ ...phone, http: createHttp(server) }, session.signIn),
    ready: session.open(),

    setForeground(isForeground) {
      if (isForeground === connection.store.getState().isForeground) return;
      connection.store.setState(({ hasScreen }) => ({ isForeground, hasScreen: hasScreen || isForeground }));
      if (isForeground) wake();
    },

    setConnected(isConnected) {
      // The check-in takes the link before anything else hears that it is back.
      if (isConnected) {
        session.store.getState().driver?.abandonRequests();
        wake();
      }
      connection.setOnline(isConnected);
    },

    async handleFixes(fixes) {
      await session.open();
      await (session.store.getState().driver?.handleFixes(fixes) ?? stopUnusedUpdates());
    },

    async runInBackground() {
      await session.open();
      await session.store.getState().driver?.wake();
    },

    close: () => session.store.getState().driver?.close(),
  };
}
