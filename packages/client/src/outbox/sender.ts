// Works through the queue in creation order, one item at a time.
import { LIMITS } from "@haulpost/core";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import { Refusal, SignedOut, Unreachable } from "../errors";
import { type ScheduledJob, NETWORK } from "../link/scheduler";
import { sendableReports } from "../queue/order";
import type { ReportRecord } from "../queue/records";
import { type UploadProgress, createDeliver } from "./deliver";
import type { OutboxData, QueuedItem } from "./kinds";

export interface SendingState {
  isSending: boolean;
  upload: UploadProgress | null;
  /** By the phone's own clock. Null when nothing is waiting out a failed attempt. */
  nextRetryAt: number | null;
}

/** `runNow` also tries a network that was dead last time, as a new report deserves. */
export interface Sender extends ScheduledJob {
  store: StoreApi<SendingState>;
  /** Checks in, and also tries the items that are waiting out a failure or could not be read. */
  sendAll(): Promise<void>;
}

const ACTION = "send the queue";
const PACKED_PING_BYTES = 15;
const GOOD_LINK_PIECE_BYTES = 100_000;

/** These name an item's wait in the scheduler. A task's pings share one. */
const pingsKey = ({ taskId }: { taskId: string }): string => `pings/${taskId}`;
const keyOf = (item: QueuedItem): string => ("report" in item ? item.report.id : pingsKey(item));

export function createSender(context: DriverContext, data: OutboxData): Sender {
  const { scheduler, meter, log, user } = context;
  const { checkIn, tasks } = data;
  const { reports, pings } = data.queue;
  const store = createStore<SendingState>(() => ({ isSending: false, upload: null, nextRetryAt: null }));
  let furthest = { itemId: "", photos: 0 };
  /** `moving` since something last got through in this attempt, and `dead` after an unanswered check-in. */
  let link: "moving" | "unknown" | "dead" = "unknown";

  /** Progress is not failure: an item's backoff starts again once more of it has arrived. */
  const deliver = createDeliver(context, data, (upload) => {
    store.setState({ upload });
    if (!upload) return;
    const photos = upload.photoNumber - 1 + upload.fraction;
    if (photos <= (upload.itemId === furthest.itemId ? furthest.photos : 0)) return;
    furthest = { itemId: upload.itemId, photos };
    scheduler.forget(upload.itemId);
    if (upload.fraction === 1) link = "moving";
  });

  /** A driver who has lost approval keeps the queue, and it goes if approval returns. */
  const isApproved = (): boolean => user.getState().approval === "approved";
  const sendable = (): ReportRecord[] => sendableReports(reports.all(), tasks.find);
  const sendableKeys = (): string[] =>
    isApproved() ? [...sendable().map(keyOf), ...new Set(pings.chunks().map(pingsKey))] : [];
  const hasWork = (): boolean => sendableKeys().some(scheduler.isDue);

  const nextReport = (): ReportRecord | undefined => sendable().find((one) => scheduler.isDue(keyOf(one)));

  /** Photos mean nothing until their report arrives, so on a good link they share the round trip of the pings before it. */
  function reportToStartWith(item: QueuedItem): ReportRecord | undefined {
    if ("report" in item || link !== "moving" || meter.pieceBytes() < GOOD_LINK_PIECE_BYTES) return undefined;
    const record = nextReport();
    const earlier = pings.chunks().filter(({ seq }) => seq < (record?.seq ?? 0));
    return earlier.length === item.chunks.length ? record : undefined;
  }

  async function nextItem(): Promise<QueuedItem | undefined> {
    if (!isApproved()) return undefined;
    const record = nextReport();
    const earlier = pings
      .chunks()
      .filter((chunk) => chunk.seq < (record?.seq ?? Infinity) && scheduler.isDue(pingsKey(chunk)));
    const [first] = earlier;
    if (!first) return record;
    const most = Math.min(Math.floor(meter.pieceBytes() / PACKED_PING_BYTES), LIMITS.pingsPerRequest);
    return pings.gather(
      first.taskId,
      earlier.filter(({ taskId }) => taskId === first.taskId),
      most,
    );
  }

  /** Rejects when the whole queue must wait. Otherwise the item alone does, or is tried again at once. */
  async function noteFailure(item: QueuedItem, error: unknown): Promise<void> {
    if (error instanceof SignedOut || (error instanceof Refusal && error.retryAfterMs !== null)) throw error;
    const cutWhile = error instanceof Unreachable ? link : null;
    // A check-in tells a dead network from an item that fails by itself, which must not hold up the rest.
    if (cutWhile === "dead" || (cutWhile === "unknown" && !(await checkIn.reachesServer()))) throw error;
    log.failure(`send ${item.kind}`, error);
    if (cutWhile !== "moving") scheduler.backOff(keyOf(item));
    link = "unknown";
  }

  /** Resolves with whether the server's answer shows that the task or the account is not as the phone has it. */
  async function sendItem(item: QueuedItem): Promise<boolean> {
    const wereWaitsEnded = scheduler.watchWaits();
    try {
      const { syncState } = await deliver(item, reportToStartWith(item));
      scheduler.forget(keyOf(item));
      link = "moving";
      return syncState !== "sent";
    } catch (error) {
      if (!(error instanceof Unreachable && wereWaitsEnded())) await noteFailure(item, error);
      return error instanceof Refusal && error.status === 403;
    }
  }

  async function sendItems(): Promise<void> {
    if (!hasWork()) return;
    store.setState({ isSending: true });
    // A check-in shows a moved clock or a restored server before any report goes. An item is tried either way.
    link = (await checkIn.reachedServerLately()) ? "unknown" : "dead";
    let isOutOfStep = false;
    for (let item = await nextItem(); item; item = await nextItem())
      if (await sendItem(item)) isOutOfStep = true;
    if (isOutOfStep) void checkIn.runIfDue();
    else checkIn.runIfOutdated();
  }

  function showNextRetry(): void {
    const heldUntil = scheduler.retryAt(NETWORK) ?? scheduler.retryAt(ACTION);
    const times = sendableKeys().flatMap((key) => heldUntil ?? scheduler.retryAt(key) ?? []);
    store.setState({ nextRetryAt: times.length > 0 ? Math.min(...times) : null });
  }
  scheduler.onWaitsChanged(showNextRetry);

  const job = scheduler.addJob({
    action: ACTION,
    priority: "queue",
    hasWork,
    work: () =>
      sendItems().finally(() => {
        store.setState({ isSending: false });
        showNextRetry();
      }),
  });

  return {
    ...job,
    store,
    async sendAll() {
      scheduler.endWaits();
      const reread = Promise.all([reports.reread(), pings.reread()]);
      await Promise.all([checkIn.runNow(), reread.then(job.runNow)]);
    },
  };
}
