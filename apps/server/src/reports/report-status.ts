import {
  type StatusReceipt,
  type StatusReport,
  checkStepOrder,
  heldFiguresOf,
  isReportedAtPoint,
  matchStep,
  stepsOf,
  text,
} from "@haulpost/core";
import { toIso } from "../db/columns";
import type { StatusEventRow } from "../db/schema/reports";
import { idsColumn, stopColumn } from "../db/schema/task-json";
import type { TaskRow } from "../db/schema/tasks";
import type { Tx } from "../db/write";
import { noteVehicleChange } from "../feed/driver-changes";
import { appendToFeed } from "../feed/entries";
import { type Refusal, refuse } from "../http/refusal";
import { requirePhotos } from "../photos/photos";
import type { Services } from "../services";
import type { PhotoFiles } from "../services/photo-files";
import { findDroppedStep } from "../tasks/dropped-steps";
import { progressOf, readHistory, toStatusEvent } from "../tasks/history";
import { readOdometerUpdate } from "../tasks/odometer";
import { asLastHeldBy, lockTask, requireTask, reviseTask } from "../tasks/task-rows";
import { hasHadVehicle } from "../tasks/task-vehicle";
import { type ReportKind, acceptOnce, doubtOfTime, keepRefused } from "./accept-once";
import { placeReading } from "./place-reading";
import { inheritPhotos } from "./report-photos";

type SentReport = StatusReport & { driverId: string };

export const STATUS_REPORTS: ReportKind<StatusEventRow, StatusReceipt> = {
  find: (db, id) => db.selectFrom("statusEvents").selectAll().where("id", "=", id).executeTakeFirst(),

  async toReceipt(db, row) {
    const task = await db
      .selectFrom("tasks")
      .select(["id", "driverId", "vehicleId"])
      .where((is) => is.and({ id: row.taskId, driverId: row.driverId, cancelledAt: null }))
      .executeTakeFirst();
    return {
      id: row.id,
      event: toStatusEvent(row),
      version: row.taskVersion,
      receivedAt: toIso(row.receivedAt),
      undone: row.undoneAt !== null || undefined,
      odometer: task && (await readOdometerUpdate(db, task)),
    };
  },
};

function toRow(report: SentReport, task: TaskRow, receivedAt: number): StatusEventRow {
  const isAtPoint = isReportedAtPoint(report.status);
  return {
    id: report.id,
    taskId: task.id,
    taskVersion: task.version + 1,
    driverId: report.driverId,
    vehicleId: report.vehicleId ?? null,
    pointId: (isAtPoint && report.pointId) || null,
    stop: stopColumn.write((isAtPoint && report.stop) || null),
    status: report.status,
    at: Date.parse(report.at),
    timeInDoubt: doubtOfTime(report, receivedAt),
    receivedAt,
    readingAt: Math.min(Date.parse(report.at), receivedAt),
    lat: report.lat ?? null,
    lng: report.lng ?? null,
    ...heldFiguresOf(report),
    photoIds: idsColumn.write(report.photoIds ?? []),
    comment: report.comment || null,
    correctedAt: null,
    undoneAt: null,
  };
}

async function acceptStatus(
  tx: Tx,
  photoFiles: PhotoFiles,
  task: TaskRow,
  sent: SentReport,
  now: number,
): Promise<StatusEventRow | Refusal> {
  const { vehicleId, points, withdrawn } = await asLastHeldBy(tx.db, task, sent.driverId);
  if (sent.vehicleId && !hasHadVehicle(task, sent.vehicleId))
    throw refuse.invalid("vehicleId", text.refusals.foreignVehicle);
  const report = {
    ...sent,
    vehicleId: sent.vehicleId ?? vehicleId,
    stop: sent.stop ?? points.find(({ id }) => id === sent.pointId),
  };

  const history = await readHistory(tx.db, task);
  const step = matchStep(points, history, report);
  if (withdrawn || !step) {
    const dropped = await findDroppedStep(tx.db, task.id, report);
    if (!(withdrawn || dropped || sent.stop || sent.returnStops))
      throw refuse.invalid(isReportedAtPoint(sent.status) ? "pointId" : "status", text.refusals.notInTask);
    const refused = toStatusEvent(toRow({ ...report, stop: report.stop ?? dropped?.stop }, task, now));
    const reason = withdrawn ?? "rerouted";
    await inheritPhotos(tx.db, refused);
    await keepRefused(
      tx,
      photoFiles,
      { ...refused, taskNumber: task.number, kind: "status", reason },
      sent,
      now,
    );
    return withdrawn ? refuse.taskChanged() : refuse.rule("rerouted", "pointId", text.refusals.taskChanged);
  }

  const order = checkStepOrder(stepsOf(points), history, step);
  if (order === "already_reported") throw refuse.rule(order, "status", text.refusals.alreadyReported);
  if (order === "out_of_order") throw refuse.rule(order, "status", text.refusals.outOfOrder);
  const row = toRow({ ...report, ...step }, task, now);
  row.readingAt = await placeReading(tx.db, task, history, row);
  const event = toStatusEvent(row);
  await inheritPhotos(tx.db, event);
  await requirePhotos(tx, photoFiles, event.photoIds, {
    type: "status",
    id: row.id,
    uploaderId: row.driverId,
  });

  await tx.db.insertInto("statusEvents").values(row).execute();
  await reviseTask(tx, task, progressOf(task, [...history, row], now), now);
  if (row.odometerKm !== null) noteVehicleChange(tx, row.vehicleId);
  await appendToFeed(tx, "status.reported", { ...event, taskNumber: task.number }, now);
  return row;
}

export const reportStatus = (
  services: Services,
  driverId: string,
  report: StatusReport,
): Promise<StatusReceipt> =>
  acceptOnce(services, STATUS_REPORTS, { id: report.id, driverId }, async (tx) =>
    acceptStatus(
      tx,
      services.photoFiles,
      requireTask(await lockTask(tx, report.taskId)),
      { ...report, driverId },
      services.now(),
    ),
  );
