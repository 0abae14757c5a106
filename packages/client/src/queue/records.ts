// A queued item in memory, and its name in the store. The name carries its place in the queue,
// so the order survives without an index and without the clock.
import { UNSENT } from "../storage/records";
import type { Progress, StoredReport } from "../storage/stored-queue";

export const REPORTS = `${UNSENT}report/`;
export const PINGS = "pings/";

const SEQ_DIGITS = 10;
const padded = (seq: number): string => String(seq).padStart(SEQ_DIGITS, "0");

export const reportName = (seq: number): string => REPORTS + padded(seq);
export const chunkName = (seq: number, taskId: string): string => `${PINGS}${taskId}/${padded(seq)}`;

export const seqOf = (name: string): number => Number(name.slice(-SEQ_DIGITS));
export const taskIdOf = (chunk: string): string => chunk.slice(PINGS.length, -SEQ_DIGITS - 1);

export type ReportRecord = StoredReport & { seq: number };
export type StatusRecord = Extract<ReportRecord, { kind: "status" }>;
export type IncidentRecord = Extract<ReportRecord, { kind: "incident" }>;

/** What an answer changes in an item. */
export type Outcome = Partial<Progress>;

export const UNTRIED: Progress = {
  syncState: "pending",
  failure: null,
  uploadedIds: [],
  outOfOrderAt: null,
  announced: false,
  isKept: false,
  undone: false,
};

export const isStatus = (record: ReportRecord): record is StatusRecord => record.kind === "status";
export const isIncident = (record: ReportRecord): record is IncidentRecord => record.kind === "incident";

export const isCorrectable = ({ failure }: Progress): boolean =>
  failure?.kind === "invalid" || failure?.kind === "photo";

/** The server has it, or will. */
export const countsAsReported = (record: Progress): boolean =>
  record.syncState !== "failed" || isCorrectable(record) || record.failure?.kind === "change_lost";
