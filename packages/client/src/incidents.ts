// The incident history: the server's list as last fetched, plus this phone's reports.
import { type Incident, type SyncState, incidentSchema } from "@haulpost/core";
import { z } from "zod";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "./context";
import { type QueuedIncident, unsentItems } from "./queue/items";
import { type ReportRecord, isIncident } from "./queue/records";
import type { ReportQueue } from "./queue/report-queue";
import { coalesce } from "./serial";
import { storedIncidentSchema } from "./storage/stored-tasks";
import { type ListState, showRefresh } from "./tasks/task-list";

export interface IncidentView extends Omit<Incident, "driverId" | "timeInDoubt"> {
  syncState: SyncState;
  /** Set while pending or failed, and then its photos are files on this phone. */
  queued: QueuedIncident | null;
}

export interface IncidentsState extends ListState {
  /** Latest first. */
  incidents: IncidentView[];
}

/** An incident is sent with `outbox.reportIncident`. */
export interface Incidents {
  store: StoreApi<IncidentsState>;
  /** Call it when the history opens. Never rejects. */
  refresh(): Promise<void>;
}

const INCIDENTS = "incidents";
const KEPT_OFFLINE = 100;

const latestFirst = (a: { at: string }, b: { at: string }): number => Date.parse(b.at) - Date.parse(a.at);

function viewIncidents(listed: readonly Incident[], records: readonly ReportRecord[]): IncidentView[] {
  const listedIds = new Set(listed.map(({ id }) => id));
  const onPhone = records.filter(isIncident).filter(({ report }) => !listedIds.has(report.id));
  const items = unsentItems(onPhone, () => undefined).filter((item) => item.kind === "incident");
  return [
    ...onPhone.map(({ report, syncState, taskNumber }) => ({
      ...report,
      taskId: report.taskId ?? null,
      comment: report.comment ?? "",
      lat: report.lat ?? null,
      lng: report.lng ?? null,
      photoIds: report.photoIds ?? [],
      taskNumber,
      syncState,
      queued: items.find(({ id }) => id === report.id) ?? null,
    })),
    ...listed.map((incident): IncidentView => ({ ...incident, syncState: "sent", queued: null })),
  ].sort(latestFirst);
}

export async function openIncidents(
  { records, http, log }: DriverContext,
  reports: ReportQueue,
): Promise<Incidents> {
  let listed: Incident[] | null = await records.readCached(INCIDENTS, z.array(storedIncidentSchema));
  const view = (): Pick<IncidentsState, "incidents" | "hasLoaded"> => ({
    incidents: viewIncidents(listed ?? [], reports.all()),
    hasLoaded: listed !== null,
  });
  const store = createStore<IncidentsState>(() => ({ ...view(), isRefreshing: false, refreshProblem: null }));
  reports.subscribe(() => store.setState(view()));

  async function fetchIncidents(): Promise<void> {
    const settleReports = reports.expectList("incident");
    listed = (await http.get("/incidents", z.array(incidentSchema))).sort(latestFirst);
    store.setState(view());
    if (await log.attempt("save the incidents", records.write(INCIDENTS, listed.slice(0, KEPT_OFFLINE))))
      await settleReports(listed.map(({ id }) => id));
  }

  return {
    store,
    refresh: coalesce(
      async () => void (await log.attempt("fetch the incidents", showRefresh(store, fetchIncidents))),
    ),
  };
}
