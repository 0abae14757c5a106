// Works through the queue in creation order, one request at a time.
import { z } from "zod";
import type { DriverContext } from "../driver-data";
import { Refusal, SignedOut, succeeds } from "../errors";
import type { IncidentList } from "../incidents/incident-list";
import type { TaskList } from "../tasks/task-list";
import { coalesce } from "../turns";
import { deliverPings } from "./deliver-pings";
import { deliverReport } from "./deliver-report";
import { sendableReports, versionOf } from "./order";
import type { Chunk } from "./ping-queue";
import type { Queue } from "./queue";
import type { ReportRecord } from "./report-record";
import { NETWORK, openRetries } from "./retries";
import type { OutboxState, UploadProgress } from "./types";

/** Each call resolves when the round it caused is over, and never rejects. */
export interface Sender {
  /** Sends whatever is not waiting out a failed attempt. */
  sendDue(): Promise<void>;
  /** Also tries a network that was dead last time, as a new report deserves. */
  sendNew(): Promise<void>;
  sendNow(): Promise<void>;
  isWaitingForNetwork(): boolean;
  /** It sends only between these two, which follow the driver's session. */
  start(): void;
  stop(): void;
  state(): Pick<OutboxState, "isSending" | "upload" | "nextRetryAt">;
}

/** One report, or one request's pings. `keys` name its entries in the retries. */
interface Parcel {
  keys: string[];
  send(): Promise<void>;
}

const healthSchema = z.object({ status: z.literal("ok") });

export async function openSender(
  context: DriverContext,
  { reports, pings }: Queue,
  tasks: TaskList,
  incidents: IncidentList,
): Promise<Sender> {
  const { account, device, events } = context;
  const retries = await openRetries(context);
  const staleLists = new Set<TaskList | IncidentList>();
  let isStarted = false;
  let isSending = false;
  let upload: UploadProgress | null = null;
  let hurried: "network" | "all" | null = null;
  let cancelTimer = (): void => {};

  function onUpload(progress: UploadProgress | null): void {
    upload = progress;
    events.emit("sending");
  }

  const reportParcel = (record: ReportRecord): Parcel => ({
    keys: [record.report.id],
    async send() {
      const taskVersion = versionOf(tasks.find(record.report.taskId ?? ""));
      await deliverReport({ account, reports, record, taskVersion, onUpload });
      staleLists.add(record.kind === "status" ? tasks : incidents);
      if (reports.find(record.report.id)?.failure?.kind === "task_changed") staleLists.add(tasks);
    },
  });

  async function pingParcel(neighbours: Chunk[]): Promise<Parcel> {
    const batch = await pings.gather(neighbours);
    return {
      keys: batch.chunks.map(({ name }) => name),
      async send() {
        if ((await deliverPings(account.http, pings, batch)) === "refused") staleLists.add(tasks);
      },
    };
  }

  async function nextParcel(failedKeys: Set<string>): Promise<Parcel | null> {
    const isReady = (key: string): boolean => !failedKeys.has(key) && retries.isDue(key);
    const record = sendableReports(reports.all(), tasks.find).find(({ report }) => isReady(report.id));
    const earlier = pings
      .chunks()
      .filter(({ seq, name }) => seq < (record?.seq ?? Infinity) && isReady(name));
    const [first] = earlier;
    if (!first) return record ? reportParcel(record) : null;
    // A chunk that has failed goes alone, since a weak link may never carry a full request in time.
    return pingParcel(
      retries.has(first.name) ? [first] : earlier.filter(({ taskId }) => taskId === first.taskId),
    );
  }

  /** Resolves with whether the server could be reached. */
  async function sendParcels(): Promise<boolean> {
    const failedKeys = new Set<string>();
    while (isStarted) {
      const parcel = await nextParcel(failedKeys);
      if (!parcel) break;
      const { keys } = parcel;
      isSending = true;
      events.emit("sending");
      try {
        await parcel.send();
        await retries.clear((key) => key === NETWORK || keys.includes(key));
      } catch (error) {
        if (error instanceof SignedOut || (error instanceof Refusal && error.status === 401)) break;
        // One cheap question tells a dead network from an item that fails by itself, and must not hold up the rest.
        if (!(await succeeds(account.http.get("/health", healthSchema)))) return false;
        await retries.clear((key) => key === NETWORK);
        await retries.fail(keys);
        for (const key of keys) failedKeys.add(key);
      }
    }
    return true;
  }

  /** A wait for something that is gone or held would set the timer again and again. */
  function clearIdleWaits(): Promise<void> {
    const reportIds = sendableReports(reports.all(), tasks.find).map(({ report }) => report.id);
    const sendable = new Set([...reportIds, ...pings.chunks().map(({ name }) => name)]);
    return retries.clear((key) => !sendable.has(key));
  }

  async function sendRound(): Promise<void> {
    const wasNetworkDead = retries.has(NETWORK);
    if (await sendParcels()) {
      await clearIdleWaits();
      if (wasNetworkDead && tasks.refreshState().refreshProblem) staleLists.add(tasks);
      // Once per round rather than once per report, which would double the round trips of a backlog.
      for (const list of staleLists) void list.refresh();
      staleLists.clear();
    } else await retries.fail([NETWORK]);
    isSending = false;
  }

  const sendDue = coalesce(async () => {
    if (!isStarted) return;
    if (hurried) retries.hurry((key) => hurried === "all" || key === NETWORK);
    hurried = null;
    if (retries.isDue(NETWORK)) await sendRound();
    cancelTimer();
    const nextAt = retries.nextAt();
    if (isStarted && nextAt !== null)
      cancelTimer = device.clock.after(nextAt - device.clock.now(), () => void sendDue());
    events.emit("sending");
  });

  return {
    sendDue,
    sendNew() {
      hurried ??= "network";
      return sendDue();
    },
    async sendNow() {
      await Promise.all([reports.reread(), pings.reread()]);
      hurried = "all";
      await sendDue();
    },
    isWaitingForNetwork: () => retries.has(NETWORK),
    start() {
      isStarted = true;
    },
    stop() {
      isStarted = false;
      cancelTimer();
    },
    state: () => ({ isSending, upload, nextRetryAt: isStarted ? retries.nextAt() : null }),
  };
}
