import { type Incident, incidentSchema } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../driver-data";
import { succeeds } from "../errors";
import type { ReportQueue } from "../outbox/report-queue";
import { type Refresher, createRefresher } from "../refresher";

const INCIDENTS = "incidents";
const KEPT_OFFLINE = 100;
const listSchema = z.array(incidentSchema);

/** The server's incidents as last fetched. */
export interface IncidentList extends Refresher {
  all(): readonly Incident[];
  hasLoaded(): boolean;
}

export const latestFirst = (a: { at: string }, b: { at: string }): number =>
  Date.parse(b.at) - Date.parse(a.at);

export async function openIncidentList(
  { account: { records, http }, events }: DriverContext,
  reports: ReportQueue,
): Promise<IncidentList> {
  let incidents = await records.readCached(INCIDENTS, listSchema);

  const refresher = createRefresher(
    async () => {
      const settleReports = reports.expectList("incident");
      incidents = (await http.get("/incidents", listSchema)).sort(latestFirst);
      const isSaved = await succeeds(records.write(INCIDENTS, incidents.slice(0, KEPT_OFFLINE)));
      if (isSaved) await settleReports(incidents.map(({ id }) => id));
    },
    () => events.emit("incidents"),
  );

  return { ...refresher, all: () => incidents ?? [], hasLoaded: () => incidents !== null };
}
