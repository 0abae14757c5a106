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

export interface IncidentView extends Omit<Incident, "driverId" | "vehicleId" | "timeInDoubt"> {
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
  /** Takes one that the server has just acknowledged. Resolves with whether the list was stored. */
  add(incident: Incident): Promise<boolean>;
}

const INCIDENTS = "incidents";
const MOST_SHOWN = 100;
/** Of one with a long comment, as it travels. */
const INCIDENT_BYTES = 500;

const latestFirst = (a: { at: string }, b: { at: string }): number => Date.parse(b.at) - Date.parse(a.at);

function viewIncidents(listed: readonly Incident[], records: readonly ReportRecord[]): IncidentView[] {
  const onPhone = records.filter(isIncident);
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
    ...listed
      .filter(({ id }) => !onPhone.some(({ report }) => report.id === id))
      .map((incident): IncidentView => ({ ...incident, syncState: "sent", queued: null })),
  ].sort(latestFirst);
}

export async function openIncidents(
  { records, http, log, meter }: DriverContext,
  reports: ReportQueue,
): Promise<Incidents> {
  let listed: Incident[] | null = await records.readCached(INCIDENTS, z.array(storedIncidentSchema));
  const view = (): Pick<IncidentsState, "incidents" | "hasLoaded"> => ({
    incidents: viewIncidents(listed ?? [], reports.all()),
    hasLoaded: listed !== null,
  });
  const store = createStore<IncidentsState>(() => ({ ...view(), isRefreshing: false, refreshProblem: null }));
  reports.subscribe(() => store.setState(view()));

  function setListed(incidents: Incident[]): Promise<boolean> {
    listed = incidents.sort(latestFirst).slice(0, MOST_SHOWN);
    store.setState(view());
    return log.attempt("save the incidents", records.write(INCIDENTS, listed));
  }

  /** A page at a time, each small enough for the link. */
  async function fetchIncidents(): Promise<void> {
    const keptBefore = new Set(reports.kept());
    const fetched: Incident[] = [];
    for (let isDone = false; !isDone && fetched.length < MOST_SHOWN;) {
      const limit = Math.min(Math.ceil(meter.pieceBytes() / INCIDENT_BYTES), MOST_SHOWN);
      const page = await http.get("/incidents", z.array(incidentSchema), {
        limit,
        before: fetched.at(-1)?.id,
      });
      fetched.push(...page);
      isDone = page.length < limit;
    }
    const isFetched = (id: string): boolean => fetched.some((incident) => incident.id === id);
    const sentSince = reports
      .kept()
      .filter((record) => !keptBefore.has(record) && !isFetched(record.report.id));
    const newer = listed?.filter(({ id }) => sentSince.some(({ report }) => report.id === id)) ?? [];
    const isKept = await setListed([...newer, ...fetched]);
    for (const record of reports.all())
      if (isFetched(record.report.id))
        await reports.note(record, { syncState: "sent", failure: null, isKept });
  }

  return {
    store,
    add: (incident) => setListed([incident, ...(listed ?? []).filter(({ id }) => id !== incident.id)]),
    refresh: coalesce(
      async () => void (await log.attempt("fetch the incidents", showRefresh(store, fetchIncidents))),
    ),
  };
}
