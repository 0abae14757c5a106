// Works through the queue in creation order, one request at a time.
import { z } from "zod";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import { type Job, NETWORK } from "../link/scheduler";
import { sendableReports } from "../queue/order";
import { type UploadProgress, createDeliver } from "./deliver";
import { type OutboxData, type QueuedItem, kindOf } from "./kinds";

export interface SendingState {
  isSending: boolean;
  upload: UploadProgress | null;
  /** Epoch milliseconds. Null when nothing is waiting out a failed attempt. */
  nextRetryAt: number | null;
}

/** `runNow` also tries a network that was dead last time, as a new report deserves. */
export interface Sender extends Job {
  store: StoreApi<SendingState>;
  /** Also tries the items that are waiting out a failure or could not be read. */
  sendAll(): Promise<void>;
}

const ACTION = "send the queue";
const healthSchema = z.object({ status: z.literal("ok") });

/** Names the item's wait in the scheduler. */
const keysOf = (item: QueuedItem): string[] =>
  "report" in item ? [item.report.id] : item.chunks.map(({ name }) => name);

/** The waits of all that could go now. */
export const sendableKeys = ({ queue, tasks }: Pick<OutboxData, "queue" | "tasks">): string[] => [
  ...sendableReports(queue.reports.all(), tasks.find).flatMap(keysOf),
  ...queue.pings.chunks().map(({ name }) => name),
];

export function createSender(context: DriverContext, data: OutboxData): Sender {
  const { scheduler, http, log } = context;
  const { reports, pings } = data.queue;
  const store = createStore<SendingState>(() => ({ isSending: false, upload: null, nextRetryAt: null }));
  const deliver = createDeliver(context, data, (upload) => store.setState({ upload }));
  const outdatedLists = new Set<"tasks" | "incidents" | null>();

  async function nextItem(): Promise<QueuedItem | undefined> {
    const record = sendableReports(reports.all(), data.tasks.find).find(({ report }) =>
      scheduler.isDue(report.id),
    );
    const earlier = pings
      .chunks()
      .filter(({ seq, name }) => seq < (record?.seq ?? Infinity) && scheduler.isDue(name));
    const [first] = earlier;
    if (!first) return record;
    // A chunk that has failed goes alone, since a weak link may never carry a full request in time.
    const hasFailed = scheduler.retryAt(first.name) !== null;
    return pings.gather(
      first.taskId,
      hasFailed ? [first] : earlier.filter(({ taskId }) => taskId === first.taskId),
    );
  }

  async function sendItems(): Promise<void> {
    for (let item = await nextItem(); item; item = await nextItem()) {
      store.setState({ isSending: true });
      try {
        const { syncState } = await deliver(item);
        outdatedLists.add(syncState === "sent" ? kindOf(item).listedIn : "tasks");
        keysOf(item).forEach(scheduler.forget);
      } catch (error) {
        log.failure(`send ${item.kind}`, error);
        // One cheap question tells a dead network from an item that fails by itself, and must not hold up the rest.
        await http.at("queue").get("/health", healthSchema);
        keysOf(item).forEach(scheduler.backOff);
      }
    }
    // Once per round rather than once per report, which would double the round trips of a backlog.
    for (const list of outdatedLists) if (list) void data[list].refresh();
    outdatedLists.clear();
  }

  function showNextRetry(): void {
    const heldUntil = scheduler.retryAt(NETWORK) ?? scheduler.retryAt(ACTION);
    const times = sendableKeys(data).flatMap((key) => heldUntil ?? scheduler.retryAt(key) ?? []);
    store.setState({ nextRetryAt: times.length > 0 ? Math.min(...times) : null });
  }
  scheduler.onWaitsChanged(showNextRetry);

  const job = scheduler.addJob({
    action: ACTION,
    priority: "queue",
    hasWork: () => sendableKeys(data).some(scheduler.isDue),
    work: () =>
      sendItems().finally(() => {
        store.setState({ isSending: false });
        showNextRetry();
      }),
  });

  // A changed task may release a status that was out of order.
  data.tasks.store.subscribe(({ byId }, before) => void (byId !== before.byId && job.runIfDue()));

  return {
    ...job,
    store,
    async sendAll() {
      await Promise.all([reports.reread(), pings.reread()]);
      scheduler.endWaits();
      await job.runNow();
    },
  };
}
