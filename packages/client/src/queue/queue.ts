import type { DriverContext } from "../context";
import { type PingQueue, openPingQueue } from "./ping-queue";
import { PINGS, REPORTS, seqOf } from "./records";
import { type ReportQueue, openReportQueue } from "./report-queue";

/** Reports and pings, numbered by one counter. */
export interface Queue {
  reports: ReportQueue;
  pings: PingQueue;
}

/** Rejects when the keys cannot be listed, since that must never pass for an empty queue. */
export async function openQueue(context: DriverContext): Promise<Queue> {
  const names = await context.records.names("");
  const reportNames = names.filter((name) => name.startsWith(REPORTS));
  const chunkNames = names.filter((name) => name.startsWith(PINGS));

  let lastSeq = [...reportNames, ...chunkNames].reduce((last, name) => Math.max(last, seqOf(name)), 0);
  const nextSeq = (): number => ++lastSeq;

  const reports = await openReportQueue(context, reportNames, nextSeq);
  const lastReportSeq = (): number => reports.all().at(-1)?.seq ?? 0;
  return { reports, pings: openPingQueue(context, chunkNames, { nextSeq, lastReportSeq }) };
}
