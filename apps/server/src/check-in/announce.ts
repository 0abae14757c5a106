// Tells the dispatcher of an incident that is still waiting in a phone's queue.
import { type IncidentNotice, toIncidentNotice } from "@haulpost/core";
import { toIso } from "../db/columns";
import type { Tx } from "../db/write";
import { appendToFeed } from "../feed/entries";

/** Whether the dispatcher now knows of it, which fails only for an id that is another driver's. */
export async function announceIncident(
  tx: Tx,
  driverId: string,
  sent: IncidentNotice,
  now: number,
): Promise<boolean> {
  const { db } = tx;
  const {
    id,
    taskId = null,
    vehicleId = null,
    type,
    comment,
    lat = null,
    lng = null,
    at,
  } = toIncidentNotice(sent);
  // The report itself takes this lock too, so an announcement never follows it.
  await tx.lock(`report ${id}`);
  const known = await db
    .selectFrom("announcedIncidents")
    .select("driverId")
    .where("id", "=", id)
    .unionAll(db.selectFrom("incidents").select("driverId").where("id", "=", id))
    .unionAll(db.selectFrom("refusedReports").select("driverId").where("id", "=", id))
    .executeTakeFirst();
  if (known) return known.driverId === driverId;

  // A task that was withdrawn is still named. One that never was the driver's is left out.
  const task = await db
    .selectFrom("taskChanges")
    .innerJoin("tasks", "tasks.id", "taskId")
    .select(["taskId", "number as taskNumber"])
    .where("taskChanges.driverId", "=", driverId)
    .where("taskId", "=", taskId)
    .executeTakeFirst();
  await db.insertInto("announcedIncidents").values({ id, driverId }).execute();
  const incident = {
    id,
    driverId,
    vehicleId,
    type,
    comment: comment ?? "",
    lat,
    lng,
    at: toIso(Date.parse(at)),
  };
  await appendToFeed(tx, "incident.announced", { ...incident, taskId: null, taskNumber: null, ...task }, now);
  return true;
}
