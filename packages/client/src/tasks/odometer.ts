// The reading that a report's odometer is compared with, from the server's last one and this phone's own.
import {
  type StatusReport,
  type Step,
  type Task,
  type TimedReading,
  readingTime,
  stepsOf,
} from "@haulpost/core";
import { type FindTask, byStepOrder, stepInTask } from "../queue/order";
import { type ReportRecord, isStatus } from "../queue/records";

interface StepReading extends TimedReading {
  step: Step;
  isOnServer: boolean;
}

/** A report, made or about to be. `at` is infinite for one that comes after all that the phone knows of. */
export type ReadingPlace = Step & { vehicleId: string | null; at: number };

/** One task's readings of a vehicle, in step order, each at the time that it counts. */
function readingsIn(task: Task, vehicleId: string | null, unsent: readonly StatusReport[]): StepReading[] {
  const listed = new Set(task.events.map(({ id }) => id));
  // Once the server lists a report, its figure may have been corrected.
  const reports = [
    ...task.events,
    ...unsent.filter(({ id, taskId }) => taskId === task.id && !listed.has(id)),
  ];
  const inStepOrder = byStepOrder(stepsOf(task.points));
  const readings = reports
    .flatMap((report): StepReading[] => {
      if (report.odometerKm == null || (report.vehicleId ?? task.vehicleId) !== vehicleId) return [];
      const isOnServer = listed.has(report.id);
      const step = isOnServer ? report : stepInTask(task, report);
      return step ? [{ step, isOnServer, km: report.odometerKm, at: Date.parse(report.at) }] : [];
    })
    .sort((a, b) => inStepOrder(a.step, b.step));
  // The server counts none later than its last, whatever a wrong clock dated it.
  const serversLastAt =
    task.vehicleId === vehicleId && task.lastOdometerAt ? Date.parse(task.lastOdometerAt) : Infinity;
  for (const [index, reading] of readings.entries()) {
    const at = readingTime(reading, readings[index - 1], task.changes);
    reading.at = reading.isOnServer ? Math.min(at, serversLastAt) : at;
  }
  return readings;
}

/** The reading just before: in time, and within its own task in step order. Never the highest. */
export function odometerBefore(
  task: Task,
  place: ReadingPlace,
  records: readonly ReportRecord[],
  findTask: FindTask,
): number | null {
  const { vehicleId } = place;
  const unsent = records
    .filter(isStatus)
    .flatMap(({ syncState, report }) => (syncState === "failed" ? [] : [report]));
  const inStepOrder = byStepOrder(stepsOf(task.points));
  const earlierSteps = readingsIn(task, vehicleId, unsent).filter(({ step }) => inStepOrder(step, place) < 0);
  const elsewhere = [...new Set(unsent.map(({ taskId }) => taskId))]
    .flatMap((id) => (vehicleId !== null && id !== task.id && findTask(id)) || [])
    .flatMap((other) => readingsIn(other, vehicleId, unsent));
  const serversLast = {
    km: task.lastOdometerKm,
    at: task.lastOdometerAt ? Date.parse(task.lastOdometerAt) : 0,
  };

  const at = Math.max(place.at, earlierSteps.at(-1)?.at ?? 0);
  const isTasksVehicle = vehicleId === task.vehicleId;
  const known = [...elsewhere, ...earlierSteps].filter((reading) => reading.at <= at);
  // Reports that the server has serve only when its own last reading is too late, or is another vehicle's.
  const readings =
    isTasksVehicle && serversLast.at <= at
      ? [serversLast, ...known.filter(({ isOnServer }) => !isOnServer)]
      : known;
  const km = readings.sort((a, b) => a.at - b.at).at(-1)?.km ?? null;
  // By a later and lower reading the dispatcher may have overruled it, which only the server can tell.
  const mayBeOverruled = isTasksVehicle && serversLast.at > at && (serversLast.km ?? 0) < (km ?? 0);
  return mayBeOverruled ? null : km;
}
