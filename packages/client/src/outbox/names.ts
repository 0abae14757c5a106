// A record's name carries its place in the queue, so the order survives without an index and without the clock.
import { UNSENT } from "../storage/records";

export const REPORTS = `${UNSENT}report/`;
export const PINGS = "pings/";

const SEQ_DIGITS = 10;
const padded = (seq: number): string => String(seq).padStart(SEQ_DIGITS, "0");

export const reportName = (seq: number): string => REPORTS + padded(seq);
export const chunkName = (seq: number, taskId: string): string => `${PINGS}${taskId}/${padded(seq)}`;

export const seqOf = (name: string): number => Number(name.slice(-SEQ_DIGITS));
export const taskIdOf = (chunk: string): string => chunk.slice(PINGS.length, -SEQ_DIGITS - 1);
