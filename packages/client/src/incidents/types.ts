import type { Incident, SyncState } from "@haulpost/core";
import type { StoreApi } from "zustand/vanilla";
import type { QueuedIncident } from "../outbox/types";

export interface IncidentView extends Omit<Incident, "driverId" | "timeInDoubt"> {
  syncState: SyncState;
  /** Set while pending or failed, and then its photos are files on this phone. */
  queued: QueuedIncident | null;
}

export interface IncidentsState {
  /** The server's and this phone's, latest first. */
  incidents: IncidentView[];
  /** False until this phone has had the server's list once. */
  hasLoaded: boolean;
  isRefreshing: boolean;
  /** Why the last refresh failed, in the driver's words. */
  refreshProblem: string | null;
}

/** The history. An incident is sent with `outbox.reportIncident`. */
export interface Incidents {
  store: StoreApi<IncidentsState>;
  /** Call it when the history opens. Never rejects. */
  refresh(): Promise<void>;
}
