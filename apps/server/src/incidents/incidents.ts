import type { Incident, IncidentListQuery, IncidentReceipt, IncidentReport } from "@haulpost/core";
import { findUserRow } from "../accounts/users";
import { toIso } from "../db/columns";
import type { IncidentRow } from "../db/schema/incidents";
import { idsColumn } from "../db/schema/task-json";
import type { Db } from "../db/store";
import { appendToFeed } from "../feed/entries";
import { refuse } from "../http/refusal";
import { requirePhotos } from "../photos/photos";
import { type ReportKind, acceptOnce, doubtOfTime, keepRefused } from "../reports/accept-once";
import type { Services } from "../services";
import { asLastHeldBy, lockTask, requireTask } from "../tasks/task-rows";

const toIncident = (row: IncidentRow): Incident => ({
  ...row,
  at: toIso(row.at),
  timeInDoubt: row.timeInDoubt === 1,
  photoIds: idsColumn.read(row.photoIds),
});

export const INCIDENT_REPORTS: ReportKind<IncidentRow, IncidentReceipt> = {
  find: (db, id) => db.selectFrom("incidents").selectAll().where("id", "=", id).executeTakeFirst(),
  toReceipt: async (_db, row) => ({ id: row.id, incident: toIncident(row) }),
};

export function reportIncident(
  services: Services,
  driverId: string,
  report: IncidentReport,
): Promise<IncidentReceipt> {
  return acceptOnce(services, INCIDENT_REPORTS, { id: report.id, driverId }, async (tx) => {
    const task = report.taskId ? requireTask(await lockTask(tx, report.taskId)) : null;
    const held = task && (await asLastHeldBy(tx.db, task, driverId));
    const now = services.now();
    const row: IncidentRow = {
      id: report.id,
      driverId,
      vehicleId: report.vehicleId ?? (held ?? (await findUserRow(tx.db, "id", driverId)))?.vehicleId ?? null,
      taskId: task?.id ?? null,
      taskNumber: task?.number ?? null,
      type: report.type,
      comment: report.comment ?? "",
      lat: report.lat ?? null,
      lng: report.lng ?? null,
      at: Date.parse(report.at),
      timeInDoubt: doubtOfTime(report, now),
      photoIds: idsColumn.write(report.photoIds ?? []),
    };
    const incident = toIncident(row);
    if (held?.withdrawn) {
      await keepRefused(
        tx,
        services.photoFiles,
        { ...incident, kind: "incident", reason: held.withdrawn },
        report,
        now,
      );
      return refuse.taskChanged();
    }

    await requirePhotos(tx, services.photoFiles, incident.photoIds, {
      type: "incident",
      id: row.id,
      uploaderId: driverId,
    });
    await tx.db.insertInto("incidents").values(row).execute();
    await appendToFeed(tx, "incident.reported", incident, now);
    return row;
  });
}

/** One page of a driver's incidents, newest first. */
export async function listIncidents(
  db: Db,
  driverId: string,
  { before, limit }: IncidentListQuery,
): Promise<Incident[]> {
  let page = db
    .selectFrom("incidents")
    .selectAll()
    .where("driverId", "=", driverId)
    .orderBy("at", "desc")
    .orderBy("id", "desc")
    .limit(limit);
  if (before !== undefined) {
    const last = await INCIDENT_REPORTS.find(db, before);
    if (last?.driverId !== driverId) throw refuse.invalid("before", "You have no incident with this id.");
    page = page.where((is) => is(is.refTuple("at", "id"), "<", is.tuple(last.at, last.id)));
  }
  return (await page.execute()).map(toIncident);
}
