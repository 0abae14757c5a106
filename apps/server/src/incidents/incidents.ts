import type { Incident, IncidentReport } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { IncidentRow } from "../db/schema/incidents";
import type { Db } from "../db/store";
import { appendToFeed } from "../feed/entries";
import { refuse } from "../http/refusal";
import { requirePhotos } from "../photos/photos";
import { type ReportKey, acceptOnce, keepRefused } from "../reports/accept-once";
import type { Services } from "../services";
import { lockTask, requireTask, withdrawalFrom } from "../tasks/task-rows";

const HISTORY_LENGTH = 200;

const toIncident = (row: IncidentRow): Incident => ({
  ...row,
  at: toIso(row.at),
  photoIds: JSON.parse(row.photoIds) as string[],
});

export function reportIncident(
  services: Services,
  driverId: string,
  report: IncidentReport,
): Promise<{ id: string }> {
  const key: ReportKey = { type: "incident", id: report.id, driverId };
  return acceptOnce(services, key, async (tx) => {
    const task = report.taskId ? requireTask(await lockTask(tx, report.taskId)) : null;
    const row: IncidentRow = {
      id: report.id,
      driverId,
      taskId: task?.id ?? null,
      taskNumber: task?.number ?? null,
      type: report.type,
      comment: report.comment ?? "",
      lat: report.lat ?? null,
      lng: report.lng ?? null,
      at: Date.parse(report.at),
      photoIds: JSON.stringify(report.photoIds ?? []),
    };
    const incident = toIncident(row);
    const withdrawal = task && (await withdrawalFrom(tx.db, task, driverId));
    if (withdrawal) {
      await keepRefused(tx, key, incident, withdrawal.reason, services.now());
      return refuse.taskChanged();
    }

    await requirePhotos(tx, incident.photoIds, { type: "incident", id: row.id, uploaderId: driverId });
    await tx.db.insertInto("incidents").values(row).execute();
    await appendToFeed(tx, "incident.reported", incident, services.now());
  });
}

export async function listIncidents(db: Db, driverId: string): Promise<Incident[]> {
  const rows = await db
    .selectFrom("incidents")
    .selectAll()
    .where("driverId", "=", driverId)
    .orderBy("at", "desc")
    .limit(HISTORY_LENGTH)
    .execute();
  return rows.map(toIncident);
}
