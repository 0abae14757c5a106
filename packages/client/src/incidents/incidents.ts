import { createStore } from "zustand/vanilla";
import type { DriverData, OpenDriver } from "../driver-data";
import { unsentItems } from "../outbox/items";
import { isIncident } from "../outbox/report-record";
import { NOT_REFRESHING } from "../refresher";
import { latestFirst } from "./incident-list";
import type { IncidentView, Incidents, IncidentsState } from "./types";

const EMPTY: IncidentsState = { incidents: [], hasLoaded: false, ...NOT_REFRESHING };

function viewIncidents({ incidents, queue, tasks }: DriverData): IncidentView[] {
  const listed = new Set(incidents.all().map(({ id }) => id));
  const onPhone = queue.reports
    .all()
    .filter(isIncident)
    .filter(({ report }) => !listed.has(report.id));
  const items = unsentItems(onPhone, tasks.find).filter((item) => item.kind === "incident");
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
    ...incidents.all().map((incident): IncidentView => ({ ...incident, syncState: "sent", queued: null })),
  ].sort(latestFirst);
}

export function createIncidents({ events, current }: OpenDriver): Incidents {
  const store = createStore<IncidentsState>(() => EMPTY);

  function show(): void {
    const data = current();
    if (!data) return store.setState(EMPTY);
    store.setState({
      incidents: viewIncidents(data),
      hasLoaded: data.incidents.hasLoaded(),
      ...data.incidents.refreshState(),
    });
  }
  for (const change of ["driver", "reports", "incidents"] as const) events.on(change, show);

  return { store, refresh: async () => current()?.incidents.refresh() };
}
