// All that belongs to one driver. It opens and closes as a whole, for screens and background runs alike.
import { type Fix, type PushGateway, type User, userSchema } from "@haulpost/core";
import { createStore } from "zustand/vanilla";
import { createChat } from "./chat/chat";
import type { Chat } from "./chat/types";
import type { DriverContext } from "./context";
import { type Drafts, openDrafts } from "./drafts/drafts";
import { type Incidents, openIncidents } from "./incidents";
import { type AccessToken, type Server, createHttp } from "./link/http";
import { createLinkMeter } from "./link/meter";
import { NETWORK, openScheduler } from "./link/scheduler";
import { type Outbox, createOutbox } from "./outbox/outbox";
import { createSender, sendableKeys } from "./outbox/sender";
import { type Places, createPlaces } from "./places";
import { openQueue } from "./queue/queue";
import { isIncident } from "./queue/records";
import { createPushGateway } from "./socket/push";
import { createSocket } from "./socket/socket";
import { type TaskList, openTaskList } from "./tasks/task-list";
import { type Tasks, createTasks } from "./tasks/tasks";
import { type Tracker, openTracker } from "./tracker/tracker";
import { openTrueTime } from "./true-time";

export interface DriverSession extends Pick<DriverContext, "user"> {
  tasks: Tasks;
  outbox: Outbox;
  drafts: Drafts;
  tracker: Tracker;
  incidents: Incidents;
  chat: Chat;
  push: PushGateway;
  places: Places;
  /** Fetches the driver's record and tasks. Never rejects. */
  refresh(): Promise<void>;
  /** The app came to the front, found a network or was given time in the background. Never rejects. */
  wake(): Promise<void>;
  /** Stores the pings that are due, and gives sending a moment. Never rejects. */
  handleFixes(fixes: readonly Fix[]): Promise<void>;
  /** The server ended the sign-in. Nothing more is sent, and positions are still queued. */
  expire(at: number): void;
  /** Erases what the next user of the phone should not find. Unsent items and drafts stay. */
  eraseHistory(): void;
  close(): void;
}

/** What outlives a session. Its records belong to the phone and to no driver. */
export interface Phone extends Pick<DriverContext, "device" | "log" | "records"> {
  server: Server;
}

// A location handler that waits longer on the network uses up Android's job quota, and fixes are then dropped.
const SEND_WAIT_MS = 1500;

/** Reads the driver's data, and makes no request until it is woken. Rejects when the storage fails. */
export async function openDriverSession(
  phone: Phone,
  driver: User,
  token: AccessToken,
): Promise<DriverSession> {
  const { device, log, server } = phone;
  const { connection } = server;
  const user = createStore(() => driver);
  const records = phone.records.ofUser(driver.id);
  const scheduler = await openScheduler(device.clock, records, log);
  const meter = createLinkMeter(connection);
  const http = createHttp(server, token, { scheduler, meter });
  const time = await openTrueTime(device.clock, phone.records, log);
  const context: DriverContext = {
    userId: driver.id,
    user,
    device,
    log,
    connection,
    records,
    http,
    scheduler,
    meter,
    time,
  };

  const queue = await openQueue(context);
  // While the queue has retries of its own, those find out when the network is back.
  const shouldProbe = (): boolean =>
    !connection.store.getState().isOnline && sendableKeys({ queue, tasks: taskList }).length === 0;
  const taskList: TaskList = await openTaskList(context, queue.reports, shouldProbe);
  const tasks = createTasks(taskList, queue.reports);
  const incidents = await openIncidents(context, queue.reports);
  const drafts = await openDrafts(context, queue.reports, taskList);
  const tracker = await openTracker(context, tasks, queue.pings);
  const data = { queue, tasks: taskList, incidents };
  const sender = createSender(context, data);
  const socket = createSocket(context, server.url, token);
  const push = createPushGateway(context, phone.records, socket);
  const chat = createChat(context, socket);
  void queue.pings.reread();

  async function refresh(): Promise<void> {
    const [fetched] = await Promise.all([
      log.orNull("fetch the account", http.at("check_in").get("/me", userSchema)),
      tasks.refresh(),
    ]);
    if (fetched) user.setState(fetched);
  }

  // A push only says what to fetch, so a change is announced once, whatever finds it first.
  push.onMessage(({ taskId }) => void (taskId === undefined ? refresh() : tasks.handlePush(taskId)));
  socket.events.on("resumed", () => void refresh());
  const unsubscribe = connection.store.subscribe(
    ({ isOnline }) => isOnline || scheduler.noteReachable(false),
  );

  async function sendAndPoll(): Promise<void> {
    await sender.runIfDue();
    if (scheduler.isDue(NETWORK)) await taskList.poll();
  }

  function disconnect(): void {
    unsubscribe();
    chat.close();
    socket.close();
    scheduler.close();
  }

  return {
    user,
    tasks,
    outbox: createOutbox(context, data, { sender, drafts, tracker }),
    drafts,
    tracker,
    incidents,
    chat,
    push,
    places: createPlaces(context),
    refresh,

    async wake() {
      socket.wakeIfInUse();
      const hasSentIncident = queue.reports
        .all()
        .some((record) => isIncident(record) && record.syncState === "sent");
      await Promise.all([
        tracker.recheck(),
        refresh(),
        sender.sendAll(),
        hasSentIncident && incidents.refresh(),
      ]);
    },

    async handleFixes(fixes) {
      await tracker.record(fixes);
      await new Promise<void>((resolve) => {
        const cancel = device.clock.after(SEND_WAIT_MS, resolve);
        void sendAndPoll().then(cancel).then(resolve);
      });
    },

    expire(at) {
      tracker.noteExpiry(at);
      disconnect();
      chat.eraseHistory();
    },

    eraseHistory() {
      disconnect();
      chat.eraseHistory();
    },

    close() {
      disconnect();
      tracker.close();
      records.close();
    },
  };
}
