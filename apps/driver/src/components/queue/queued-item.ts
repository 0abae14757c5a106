import type { OutboxItem } from "@haulpost/client";
import { formatDayAndTime, text } from "@haulpost/core";

/** All that a queued report says, in words: for its panel, and for a message to the dispatcher. */
export function describeItem(item: OutboxItem, now: number): { title: string; details: string[] } {
  const { at, lat, lng } = item.report;
  return {
    title:
      item.kind === "status" ? text.statuses[item.report.status] : text.incidents.types[item.report.type],
    details: [
      [item.taskNumber, formatDayAndTime(at, now)].filter(Boolean).join(" · "),
      ...(item.kind === "status" ? [item.report.stop?.address ?? "", text.report.figures(item.report)] : []),
      item.report.comment ?? "",
      lat != null && lng != null ? text.queue.madeAt({ lat, lng }) : "",
    ].filter(Boolean),
  };
}

/** Whether only the network holds a report back, and nothing that the driver must do first. */
export const canGo = (item: OutboxItem): boolean => item.syncState === "pending" && item.waitsFor === null;
