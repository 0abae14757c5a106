import type { Figures, IncidentReport, IncidentType, StatusReport, Step } from "@haulpost/core";
import type { StoreApi } from "zustand/vanilla";
import type { LocalPhoto } from "../device";

/**
 * - `task_changed`: the task was cancelled or reassigned.
 * - `invalid`: the server refused the value in `field`.
 * - `photo`: the photos in `photoIds` are lost from the phone, or were refused.
 * - `refused`: anything else, such as a status already reported from another phone.
 */
export type FailureKind = "task_changed" | "invalid" | "photo" | "refused";

export interface Failure {
  kind: FailureKind;
  /** Why, in the driver's words. */
  message: string;
  field: string | null;
  photoIds: string[];
}

/** `correct` and `retake_photo` both reopen the form with `correctsId`. Any failed item can also be dismissed. */
export type Remedy = "correct" | "retake_photo" | "send_without_task";

interface Queued {
  id: string;
  syncState: "pending" | "failed";
  photos: LocalPhoto[];
  /** Null when the task is unknown or none is linked. */
  taskNumber: string | null;
  /** Set exactly when failed. */
  failure: Failure | null;
  remedy: Remedy | null;
}

export interface QueuedStatus extends Queued {
  kind: "status";
  report: StatusReport;
  /** What a pending status needs from the driver before it can go. */
  waitsFor: "correction" | "missing_step" | null;
}

export interface QueuedIncident extends Queued {
  kind: "incident";
  report: IncidentReport;
}

export type OutboxItem = QueuedStatus | QueuedIncident;

/** A record that the phone cannot read back. It stays in storage until the driver dismisses it. */
export interface UnreadableItem {
  id: string;
  kind: "report" | "pings";
  /** Set for positions that can be read, but that the server refused for good. */
  refusal: string | null;
}

export interface UploadProgress {
  itemId: string;
  /** Counted from 1. */
  photoNumber: number;
  photoCount: number;
  /** Of this photo, from 0 to 1. */
  fraction: number;
}

export interface OutboxState {
  /** Unsent statuses and incidents, in creation order. */
  items: OutboxItem[];
  /** How many of `items` are pending, and how many failed. */
  pendingCount: number;
  failedCount: number;
  /** Positions waiting. They are counted just after opening, so this can start low. */
  pingCount: number;
  unreadable: UnreadableItem[];
  isSending: boolean;
  upload: UploadProgress | null;
  /** Epoch milliseconds. Null when nothing is waiting out a failed attempt. */
  nextRetryAt: number | null;
}

export interface StatusInput {
  taskId: string;
  step: Step;
  /** As read by core's `readReportForm`. */
  figures?: Figures;
  photos?: LocalPhoto[];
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

/** A rejected action has changed nothing, and `describeError` words it. */
export interface Outbox {
  store: StoreApi<OutboxState>;
  /**
   * Stamps the time and a fresh position, saves the report, clears its draft and resolves with its id.
   * It waits for neither GPS nor the network. A second call for the same step gives the first one's id.
   */
  reportStatus(input: StatusInput): Promise<string>;
  /** As `reportStatus`. The same incident again within seconds is a double tap. */
  reportIncident(input: IncidentInput): Promise<string>;
  /** The remedy `send_without_task`. */
  sendWithoutTask(id: string): Promise<void>;
  /** Deletes a failed or unreadable item with its photos. Nothing else ever does, so ask first. */
  dismiss(id: string): Promise<void>;
  /** Tries everything at once. Resolves when that attempt is over, and never rejects. */
  sendNow(): Promise<void>;
}
