import {
  type StatusReport,
  type StepOrder,
  isReportedAtPoint,
  checkStepOrder,
  odometerProblem,
  text,
} from "@haulpost/core";
import type { StatusEventRow } from "../db/schema/reports";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import { appendToFeed } from "../feed/entries";
import { type Refusal, refuse } from "../http/refusal";
import { requirePhotos } from "../photos/photos";
import type { Services } from "../services";
import { wasDropped } from "../tasks/dropped-steps";
import { progressOf, readHistory, toStatusEvent } from "../tasks/history";
import { lastReading } from "../tasks/odometer";
import { lockTask, requireTask, reviseTask, stepsOfRow, withdrawalFrom } from "../tasks/task-rows";
import { type ReportKey, acceptOnce, keepRefused } from "./accept-once";

const toRow = (
  report: StatusReport,
  task: TaskRow,
  driverId: string,
  receivedAt: number,
): StatusEventRow => ({
  id: report.id,
  taskId: task.id,
  taskVersion: task.version + 1,
  driverId,
  vehicleId: task.vehicleId,
  pointId: isReportedAtPoint(report.status) ? (report.pointId ?? null) : null,
  status: report.status,
  at: Date.parse(report.at),
  receivedAt,
  readingAt: Math.min(Date.parse(report.at), receivedAt),
  lat: report.lat ?? null,
  lng: report.lng ?? null,
  odometerKm: report.odometerKm ?? null,
  fuelLevelPct: report.fuelLevelPct ?? null,
  weightKg: report.weightKg ?? null,
  waybillNo: report.waybillNo ?? null,
  photoIds: JSON.stringify(report.photoIds ?? []),
  correctedAt: null,
  undoneAt: null,
});

function stepRefusal(order: Exclude<StepOrder, "next">, { pointId }: StatusEventRow): Refusal {
  if (order === "already_reported") return refuse.rule(order, "status", text.refusals.alreadyReported);
  if (order === "out_of_order") return refuse.rule(order, "status", text.refusals.outOfOrder);
  return refuse.invalid(pointId ? "pointId" : "status", text.refusals.notInTask);
}

async function requireSoundOdometer(
  db: Db,
  task: TaskRow,
  { odometerKm, readingAt }: StatusEventRow,
): Promise<void> {
  if (odometerKm === null) return;
  const problem = odometerProblem(odometerKm, (await lastReading(db, task, readingAt)).km);
  if (problem !== null) throw refuse.invalid("odometerKm", problem);
}

export function reportStatus(
  services: Services,
  driverId: string,
  report: StatusReport,
): Promise<{ id: string }> {
  const key: ReportKey = { type: "status", id: report.id, driverId };
  return acceptOnce(services, key, async (tx) => {
    const task = requireTask(await lockTask(tx, report.taskId));
    const now = services.now();
    const row = toRow(report, task, driverId, now);
    const event = toStatusEvent(row);
    const withdrawal = await withdrawalFrom(tx.db, task, driverId);
    if (withdrawal) {
      await keepRefused(tx, key, event, withdrawal.reason, now);
      return refuse.taskChanged();
    }

    const history = await readHistory(tx.db, task);
    const order = checkStepOrder(stepsOfRow(task), history, row);
    if (order === "not_in_task" && (await wasDropped(tx.db, task.id, row)))
      await keepRefused(tx, key, event, "rerouted", now);
    if (order !== "next") return stepRefusal(order, row);
    await requireSoundOdometer(tx.db, task, row);
    await requirePhotos(tx, event.photoIds, { type: "status", id: row.id, uploaderId: driverId });

    await tx.db.insertInto("statusEvents").values(row).execute();
    await reviseTask(tx, task, progressOf(task, [...history, row], now), now);
    await appendToFeed(tx, "status.reported", event, now);
  });
}
