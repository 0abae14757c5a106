// The kinds of queued item: where each is stored, how it is sent, and what a refusal means for it.
import { acknowledgementSchema, fieldsFor, pingReceiptSchema, text } from "@haulpost/core";
import type { Refusal } from "../errors";
import type { Incidents } from "../incidents";
import type { Http } from "../link/http";
import type { PingBatch } from "../queue/ping-queue";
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
}

interface QueuedKind<Item> {
  storedIn(queue: Queue): { note(item: Item, outcome: Outcome): Promise<void> };
  /** Resolves once the server has acknowledged it. */
  send(item: Item, http: Http): Promise<Outcome>;
  /** For a refusal that no retry would change. `taskVersion` is as the phone knew it before the request. */
  refused(item: Item, refusal: Refusal, taskVersion: number): Outcome;
  /** The server's list that an acknowledgement outdates. */
  listedIn: "tasks" | "incidents" | null;
}

const SENT: Outcome = { syncState: "sent" };

export const failed = (kind: Failure["kind"], message: string, about: Partial<Failure> = {}): Outcome => ({
  syncState: "failed",
  failure: { kind, message, field: null, photoIds: [], ...about },
});

async function sendReport(url: string, { report }: ReportRecord, http: Http): Promise<Outcome> {
  await http.post(
    url,
    report,
    acknowledgementSchema.refine(({ id }) => id === report.id),
  );
  return SENT;
}

function refusedReport({ status, code, message, field }: Refusal, correctable: readonly string[]): Outcome {
  if (status === 409) return failed("task_changed", text.sync.taskChanged);
  const canBeCorrected = code === "invalid" && correctable.includes(field ?? "");
  return canBeCorrected ? failed("invalid", message, { field }) : failed("refused", message);
}

const QUEUED_KINDS: { [Kind in QueuedItem["kind"]]: QueuedKind<Extract<QueuedItem, { kind: Kind }>> } = {
  status: {
    storedIn: ({ reports }) => reports,
    send: (record, http) => sendReport("/status-events", record, http),
    refused: ({ report }, refusal, taskVersion) =>
      refusal.code === "out_of_order"
        ? { outOfOrderAt: taskVersion }
        : refusedReport(refusal, fieldsFor(report.status)),
    listedIn: "tasks",
  },

  incident: {
    storedIn: ({ reports }) => reports,
    send: (record, http) => sendReport("/incidents", record, http),
    refused: (_record, refusal) => refusedReport(refusal, ["comment", "photoIds"]),
    listedIn: "incidents",
  },

  pings: {
    storedIn: ({ pings }) => pings,
    async send({ taskId, pings }, http) {
      const body = pings.map(([at, lat, lng, accuracyM, speedKmh]) => {
        return { taskId, lat, lng, accuracyM, speedKmh, at: new Date(at).toISOString() };
      });
      if (body.length > 0) await http.post("/pings", body, pingReceiptSchema);
      return SENT;
    },
    // With a 409 the server has kept the pings from before the change, and the rest are none of its business.
    refused: (_batch, { status, message }) => (status === 409 ? {} : failed("refused", message)),
    listedIn: null,
  },
};

export const kindOf = (item: QueuedItem): QueuedKind<QueuedItem> => QUEUED_KINDS[item.kind];
