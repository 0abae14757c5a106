import type { Task } from "@haulpost/core";
import type { FindTask } from "../queue/order";
import { type ReportRecord, isStatus } from "../queue/records";

interface OdometerReading {
  odometerKm?: number | null;
  /** Null for the dispatcher's baseline, which comes before every report. */
  at: string | null;
}

const timeOf = ({ at }: OdometerReading): number => (at === null ? -Infinity : Date.parse(at));
const vehicleOf = (task: Task | undefined): string | undefined => task?.vehicleId ?? task?.id;

/** The vehicle's latest reading in time up to `until`, never its highest. */
export function lastOdometerKm(
  task: Task,
  records: readonly ReportRecord[],
  findTask: FindTask,
  until = Infinity,
): number | null {
  const onPhone = records.filter(isStatus).filter(({ syncState, report }) => {
    const own = findTask(report.taskId);
    // Once the server lists a report, its figure may have been corrected.
    return (
      syncState !== "failed" &&
      vehicleOf(own) === vehicleOf(task) &&
      !own?.events.some(({ id }) => id === report.id)
    );
  });
  const latestOnServer: OdometerReading = { odometerKm: task.lastOdometerKm, at: task.lastOdometerAt };
  // The task's own history may be of another vehicle, so it serves only when the server's reading is too late.
  const onServer = timeOf(latestOnServer) <= until ? [latestOnServer] : task.events;
  const readings: OdometerReading[] = [...onServer, ...onPhone.map(({ report }) => report)];
  return (
    readings
      .filter((reading) => reading.odometerKm != null && timeOf(reading) <= until)
      .sort((a, b) => timeOf(a) - timeOf(b))
      .at(-1)?.odometerKm ?? null
  );
}
