// What a check-in tells the server of this phone. Whatever is empty or zero is left out.
import {
  type CheckIn,
  type IncidentNotice,
  LIMITS,
  type PhoneSharing,
  toIncidentNotice,
} from "@haulpost/core";
import { jsonBytes } from "../link/http";
import type { PingBatch } from "../queue/ping-queue";
import type { Queue } from "../queue/queue";
import { type ReportRecord, isIncident } from "../queue/records";
import type { TaskView } from "../tasks/task-view";
import type { TrackerState } from "../tracker/tracker";

/** More than this is a backlog, which would hold up what is urgent. */
const MOST_PINGS_CARRIED = 50;
const MOST_INCIDENT_BYTES = 2000;

export const unlessEmpty = <Item>(items: Item[]): Item[] | undefined =>
  items.length > 0 ? items.slice(0, LIMITS.checkInListItems) : undefined;

/** The whole queue when that is a few pings, and otherwise only the newest ping of each task under way. */
export async function pingsToCarry({ reports, pings }: Queue, underWay: TaskView[]): Promise<PingBatch[]> {
  const firstReport = reports.all().find(({ syncState }) => syncState === "pending");
  return Promise.all(
    underWay.map(async ({ id }) => {
      const chunks = pings.chunks().filter(({ taskId }) => taskId === id);
      const last = await pings.gather(id, chunks.slice(-1), Infinity);
      const isHead = chunks.length === 1 && chunks.every(({ seq }) => seq < (firstReport?.seq ?? Infinity));
      // Without its chunk, the newest ping stays in the queue, and goes again in its turn.
      return isHead && last.pings.length * underWay.length <= MOST_PINGS_CARRIED
        ? last
        : { ...last, chunks: [], pings: last.pings.slice(-1) };
    }),
  ).then((batches) => batches.filter((batch) => batch.pings.length > 0));
}

/** The newest, and those before it that would not hold it up. */
export function incidentsToAnnounce(records: readonly ReportRecord[]): IncidentNotice[] {
  let room = MOST_INCIDENT_BYTES;
  return records
    .filter(isIncident)
    .filter(({ syncState, announced }) => syncState !== "sent" && !announced)
    .slice(-LIMITS.checkInIncidents)
    .reverse()
    .map(({ report }) => toIncidentNotice(report))
    .filter((notice, index) => (room -= jsonBytes(notice)) >= 0 || index === 0);
}

/** Where the phone's reports stand, apart from its pings. */
export function describeReports(
  records: readonly ReportRecord[],
  tasks: readonly TaskView[],
): Pick<CheckIn, "waiting" | "failed" | "statuses"> {
  const pending = records.filter(({ syncState }) => syncState === "pending");
  const photos = pending.flatMap(({ photos, uploadedIds }) =>
    photos.filter(({ id }) => !uploadedIds.includes(id)),
  );
  const statuses = tasks.flatMap(({ id: taskId, status, history }) => {
    const latest = history.findLast((entry) => entry.status === status);
    return latest?.queued ? [{ taskId, status, at: latest.at }] : [];
  });
  return {
    waiting: pending.length > 0 ? { reports: pending.length, photos: photos.length } : undefined,
    failed: records.filter(({ syncState }) => syncState === "failed").length || undefined,
    statuses: unlessEmpty(statuses),
  };
}

export function describeSharing({ sharing, access }: TrackerState): PhoneSharing | undefined {
  switch (sharing) {
    case "no_task":
      return undefined;
    case "no_access":
      return access === "switched_off" ? "switched_off" : "no_permission";
    case "searching":
      return "no_fix";
    case "not_started":
    case "on":
      return sharing;
  }
}
