// The kinds of queued item: where each is stored, how it is sent, and what a refusal means for it.
import {
  fieldsFor,
  incidentReceiptSchema,
  pingReceiptSchema,
  statusReceiptSchema,
  stepKey,
  text,
} from "@haulpost/core";
import type { z } from "zod";
import type { CheckIn } from "../check-in/check-in";
import type { DriverContext } from "../context";
import type { Refusal } from "../errors";
import type { Incidents } from "../incidents";
import { type PingBatch, toPacked } from "../queue/ping-queue";
import type { Queue } from "../queue/queue";
import type { Outcome, ReportRecord } from "../queue/records";
import type { Failure } from "../storage/stored-queue";
import type { TaskList } from "../tasks/task-list";

export type QueuedItem = ReportRecord | PingBatch;

/** What reports are made from, and what their answers change. */
export interface OutboxData {
  queue: Queue;
  tasks: TaskList;
  incidents: Incidents;
  checkIn: CheckIn;
}

interface QueuedKind<Item> {
  storedIn(queue: Queue): { note(item: Item, outcome: Outcome): Promise<void> };
  /** Resolves once the server has acknowledged it, and the receipt has been taken in. */
  send(item: Item, context: DriverContext, data: OutboxData): Promise<Outcome>;
  /** For a refusal that no retry would change. `taskVersion` is as the phone knew it before the request. */
  refused(item: Item, refusal: Refusal, taskVersion: number, data: OutboxData): Outcome;
}

export const failed = (kind: Failure["kind"], message: string, about: Partial<Failure> = {}): Outcome => ({
  syncState: "failed",
  failure: { kind, message, field: null, photoIds: [], ...about },
});

function postReport<Receipt extends { id: string }>(
  { http }: DriverContext,
  url: string,
  { report, uploadedIds }: ReportRecord,
  receipt: z.ZodType<Receipt>,
): Promise<Receipt> {
  // A corrected report also remembers the uploads of photos that it no longer has.
  const uploadedPhotoIds = report.photoIds?.filter((id) => uploadedIds.includes(id));
  return http.at("queue").post(
    url,
    uploadedPhotoIds?.length ? { ...report, uploadedPhotoIds } : report,
    receipt.refine(({ id }) => id === report.id),
  );
}

function refusedReport(
  { status, code, message, field }: Refusal,
  correctable: readonly string[],
  taskVersion: number,
): Outcome {
  if (status === 409) return failed("task_changed", text.sync.taskChanged, { taskVersion });
  if (code === "rerouted") return failed("rerouted", text.sync.taskChanged, { taskVersion });
  if (status === 404 || field === "vehicleId") return failed("task_missing", text.tasks.missingOnServer);
  const canBeCorrected = code === "invalid" && correctable.includes(field ?? "");
  return canBeCorrected ? failed("invalid", message, { field }) : failed("refused", message);
}

const QUEUED_KINDS: { [Kind in QueuedItem["kind"]]: QueuedKind<Extract<QueuedItem, { kind: Kind }>> } = {
  status: {
    storedIn: ({ reports }) => reports,
    async send(record, context, { tasks }) {
      const { report } = record;
      const takeReceipt = tasks.expectReceipt(report.taskId);
      const receipt = await postReport(context, "/status-events", record, statusReceiptSchema);
      takeReceipt(receipt);
      const isListed = tasks.find(report.taskId)?.events.some(({ id }) => id === report.id);
      const undone = receipt.undone ?? false;
      return { syncState: "sent", undone, isKept: undone || (isListed === true && (await tasks.save())) };
    },
    refused({ report, sentAt, outOfOrderAt }, refusal, taskVersion, { tasks, queue }) {
      if (refusal.code === "out_of_order") {
        // An outdated task, such as one given back since, does not hold the status, so the backoff must.
        if (outOfOrderAt === taskVersion) throw refusal;
        return { outOfOrderAt: taskVersion };
      }
      const earlier = tasks.find(report.taskId)?.events.find((event) => stepKey(event) === stepKey(report));
      const isUndoLost = earlier && queue.reports.find(earlier.id)?.undone;
      const isStopLost = refusal.code === "rerouted" && sentAt !== undefined;
      // Later statuses must wait behind it, since the dispatcher could not repeat the change after them.
      if (isStopLost || (refusal.code === "already_reported" && isUndoLost))
        return failed("change_lost", text.sync.changeLost);
      return refusedReport(refusal, fieldsFor(report.status), taskVersion);
    },
  },

  incident: {
    storedIn: ({ reports }) => reports,
    async send(record, context, { incidents }) {
      const { incident } = await postReport(context, "/incidents", record, incidentReceiptSchema);
      return { syncState: "sent", isKept: await incidents.add(incident) };
    },
    refused: (_record, refusal, taskVersion) => refusedReport(refusal, ["comment", "photoIds"], taskVersion),
  },

  pings: {
    storedIn: ({ pings }) => pings,
    async send(batch, { http, device }, { checkIn }) {
      const body = { ...toPacked(batch), clock: device.clock.now() };
      if (batch.pings.length > 0) await http.at("queue").post("/pings", body, pingReceiptSchema);
      checkIn.notePingsStored(batch);
      return { syncState: "sent" };
    },
    // With a 409 the server has kept the pings from before the change, and the rest are none of its business.
    refused: (_batch, { status, message }) => (status === 409 ? {} : failed("refused", message)),
  },
};

export const kindOf = (item: QueuedItem): QueuedKind<QueuedItem> => QUEUED_KINDS[item.kind];
