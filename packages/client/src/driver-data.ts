// All that one driver keeps on the phone. There is one instance per driver, for screens and background alike.
import type { Account } from "./context";
import type { Device } from "./device";
import { type DraftBox, openDraftBox } from "./drafts/draft-box";
import type { Events } from "./events";
import { type IncidentList, openIncidentList } from "./incidents/incident-list";
import { type Queue, openQueue } from "./outbox/queue";
import { type Sender, openSender } from "./outbox/sender";
import { type TaskList, openTaskList } from "./tasks/task-list";
import { type PingRecorder, openPingRecorder } from "./tracker/ping-recorder";

export interface DriverContext {
  account: Account;
  device: Device;
  events: Events;
}

export interface DriverData {
  userId: string;
  queue: Queue;
  sender: Sender;
  tasks: TaskList;
  incidents: IncidentList;
  drafts: DraftBox;
  recorder: PingRecorder;
}

/** The data of whoever is signed in or, after an expiry, was. */
export interface OpenDriver {
  events: Events;
  current(): DriverData | null;
}

export async function openDriverData(context: DriverContext): Promise<DriverData> {
  const queue = await openQueue(context);
  const [tasks, incidents, recorder] = await Promise.all([
    openTaskList(context, queue.reports),
    openIncidentList(context, queue.reports),
    openPingRecorder(context, queue.pings),
  ]);
  const [sender, drafts] = await Promise.all([
    openSender(context, queue, tasks, incidents),
    openDraftBox(context, queue.reports, tasks),
  ]);
  return { userId: context.account.userId, queue, sender, tasks, incidents, drafts, recorder };
}
