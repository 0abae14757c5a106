// Turns a form into the record to store, or finds that it is stored already.
import {
  type Coordinates,
  type Figures,
  type IncidentType,
  type User,
  incidentReportSchema,
  matchStep,
  readWith,
  statusReportSchema,
  stepKey,
  text,
} from "@haulpost/core";
import type { z } from "zod";
import type { LocalPhoto } from "../device";
import { ClientError } from "../errors";
import { stepInTask } from "../queue/order";
import { type ReportRecord, UNTRIED, countsAsReported, isCorrectable, isStatus } from "../queue/records";
import type { StoredReport } from "../storage/stored-queue";
import { type ShownStep, viewTask } from "../tasks/task-view";
import type { OutboxData } from "./kinds";

export interface StatusInput {
  taskId: string;
  /** The task's `nextStep`, as the form showed it. */
  step: ShownStep;
  /** As read by core's `readReportForm`. */
  figures?: Figures;
  photos?: LocalPhoto[];
  comment?: string;
  /** The failed report to replace. It keeps its id, time and position. */
  correctsId?: string;
}

export interface IncidentInput {
  type: IncidentType;
  comment: string;
  taskId: string | null;
  photos: LocalPhoto[];
  /** The failed incident to replace. It keeps its id, time and position. */
  correctsId?: string;
}

/** What a new report is stamped with, and a corrected one keeps. */
export type Stamp = { id: string; at: string } & Partial<Record<keyof Coordinates, number | null>>;

export type Composed = StoredReport | { repeatOf: string };

const DOUBLE_TAP_MS = 5000;

const idsOf = (photos: LocalPhoto[]): string[] => photos.map(({ id }) => id);

/** A second tap repeats the content too. The same step with other figures came from another phone. */
const hasContent = (report: Record<string, unknown>, content: Record<string, unknown>): boolean =>
  Object.keys(content).every((field) => String(content[field] ?? "") === String(report[field] ?? ""));

function checked<Report>(schema: z.ZodType<Report>, report: unknown): Report {
  const reading = readWith(schema, report);
  if (!reading.ok) throw new ClientError(reading.problem);
  return reading.value;
}

function corrected(record: ReportRecord | undefined, changes: object, photos: LocalPhoto[]): Composed {
  if (!record) throw new ClientError(text.sync.notCorrectable);
  if (record.syncState !== "failed") return { repeatOf: record.report.id };
  if (!isCorrectable(record)) throw new ClientError(text.sync.notCorrectable);
  const report = { ...record.report, ...changes, photoIds: idsOf(photos) };
  const retried = { ...UNTRIED, uploadedIds: record.uploadedIds, photos };
  return record.kind === "status"
    ? { ...record, ...retried, report: checked(statusReportSchema, report) }
    : { ...record, ...retried, report: checked(incidentReportSchema, report) };
}

export function composeStatus({ queue, tasks }: OutboxData, input: StatusInput, stamp: Stamp): Composed {
  const { taskId, step, figures = {}, photos = [], correctsId } = input;
  const entered =
    input.comment === undefined ? figures : { ...figures, comment: input.comment.trim() || null };
  if (correctsId !== undefined) return corrected(queue.reports.find(correctsId), entered, photos);

  const task = tasks.find(taskId);
  if (!task) throw new ClientError(text.sync.taskChanged);
  const records = queue.reports.all();
  const queued = records.filter(isStatus).filter(countsAsReported);
  const made = [
    ...queued.map(({ report }) => report).filter((report) => stepInTask(task, report)),
    ...task.events,
  ];
  const content = { ...entered, taskId, photoIds: idsOf(photos) };
  const repeat = made.find((other) => stepKey(other) === stepKey(step) && hasContent(other, content));
  if (repeat) return { repeatOf: repeat.id };

  const { nextStep, reported } = viewTask(task, records, tasks.find);
  const shown = matchStep(task.points, reported, step);
  if (task.withdrawn || !shown) throw new ClientError(text.sync.taskChanged);
  if (!nextStep || stepKey(nextStep) !== stepKey(shown)) throw new ClientError(text.sync.stepNotNext);
  const report = checked(statusReportSchema, { ...nextStep, ...step, ...shown, ...content, ...stamp });
  // Photos taken over from an undone or refused report are on the server already.
  const uploadedIds = [...records, ...queue.reports.kept()].flatMap((record) => record.uploadedIds);
  return {
    ...UNTRIED,
    uploadedIds: content.photoIds.filter((id) => uploadedIds.includes(id)),
    kind: "status",
    report,
    photos,
    taskNumber: task.number,
  };
}

export function composeIncident(
  { queue, tasks, incidents }: OutboxData,
  input: IncidentInput,
  stamp: Stamp,
  driver: User,
): Composed {
  const { type, comment, taskId, photos, correctsId } = input;
  const taskNumber = tasks.find(taskId ?? "")?.number ?? null;
  if (correctsId !== undefined) {
    const record = queue.reports.find(correctsId);
    return corrected(record && { ...record, taskNumber }, { type, comment, taskId }, photos);
  }

  const content = { type, comment: comment.trim(), taskId, photoIds: idsOf(photos) };
  const underWay = tasks
    .all()
    .find((task) => viewTask(task, queue.reports.all(), tasks.find).stage === "active");
  const { vehicleId } = tasks.find(taskId ?? "") ?? underWay ?? driver;
  const report = checked(incidentReportSchema, { ...content, ...stamp, vehicleId });
  const made = incidents.store.getState().incidents;
  const isJustNow = (at: string): boolean => Math.abs(Date.parse(at) - Date.parse(stamp.at)) < DOUBLE_TAP_MS;
  const repeat = made.find((other) => isJustNow(other.at) && hasContent({ ...other }, content));
  return repeat ? { repeatOf: repeat.id } : { ...UNTRIED, kind: "incident", report, photos, taskNumber };
}
