// All that belongs to one driver. It opens and closes as a whole, for screens and background runs alike.
import type { Fix, PushGateway, User } from "@haulpost/core";
import { createStore } from "zustand/vanilla";
import { openChat } from "./chat/chat";
import type { Chat } from "./chat/types";
import { type CheckIn, openCheckIn } from "./check-in/check-in";
import type { DriverContext } from "./context";
import { type Drafts, openDrafts } from "./drafts/drafts";
import { type Incidents, openIncidents } from "./incidents";
import { type AccessToken, type Server, createHttp } from "./link/http";
import { openLinkMeter } from "./link/meter";
import { openScheduler } from "./link/scheduler";
import { type Outbox, createOutbox } from "./outbox/outbox";
import { createSender } from "./outbox/sender";
import { type Places, createPlaces } from "./places";
import { openQueue } from "./queue/queue";
import { createPushGateway } from "./socket/push";
import { createSocket } from "./socket/socket";
import { fetchRoutesAsNeeded } from "./tasks/routes";
import { openTaskList } from "./tasks/task-list";
import { type Tasks, createTasks } from "./tasks/tasks";
import { type Tracker, openTracker } from "./tracker/tracker";
import { openTrueTime } from "./true-time";

export interface DriverSession extends Pick<DriverContext, "user" | "time"> {
  tasks: Tasks;
  outbox: Outbox;
  drafts: Drafts;
  tracker: Tracker;
  incidents: Incidents;
  chat: Chat;
  push: PushGateway;
  places: Places;
  checkIn: Pick<CheckIn, "store">;
  /** Checks in, which brings what has changed among tasks, account and chat. Never rejects. */
  refresh(): Promise<void>;
  /** The app came to the front, found a network or was given time in the background. Never rejects. */
  wake(): Promise<void>;
  /** The phone is on another network, where requests already made would only time out. */
  abandonRequests(): void;
  /** Stores the pings that are due, and gives sending a moment. Never rejects. */
  handleFixes(fixes: readonly Fix[]): Promise<void>;
  /** The server ended the sign-in. Nothing more is sent, and positions are still queued. */
  expire(at: number): void;
  /** Erases what the next user of the phone should not find. Unsent items and drafts stay. */
  eraseHistory(): Promise<void>;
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
  const meter = await openLinkMeter(connection, device.clock, records, log);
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
  const taskList = await openTaskList(context);
  const tasks = createTasks(taskList, queue.reports);
  const incidents = await openIncidents(context, queue.reports);
  const drafts = await openDrafts(context, queue.reports, taskList);
  const tracker = await openTracker(context, tasks, queue.pings);
  const socket = createSocket(context, server.url, token);
  const push = createPushGateway(context, phone.records, socket);
  const chat = await openChat(context, socket);
  const checkIn = await openCheckIn(context, { queue, taskList, tasks, tracker, chat });
  const data = { queue, tasks: taskList, incidents, checkIn };
  const sender = createSender(context, data);
  fetchRoutesAsNeeded(context, taskList);
  void queue.pings.reread();

  // A push only says to check in, so a change is announced once, whatever finds it first.
  push.onMessage(({ taskId = "" }) => void checkIn.runNow().then(() => taskList.announceIfMissed(taskId)));
  socket.events.on("resumed", () => void checkIn.runNow());
  const unsubscribe = connection.store.subscribe(
    ({ isOnline }) => isOnline || scheduler.noteReachable(false),
  );

  function disconnect(): void {
    unsubscribe();
    chat.close();
    socket.close();
    scheduler.close();
  }

  return {
    user,
    time,
    tasks,
    outbox: createOutbox(context, data, { sender, drafts, tracker }),
    drafts,
    tracker,
    incidents,
    chat,
    push,
    places: createPlaces(context, tracker),
    checkIn,
    refresh: checkIn.runNow,
    abandonRequests: http.abandonRequests,

    async wake() {
      socket.wakeIfInUse();
      await Promise.all([tracker.recheck(), sender.sendAll()]);
      // A background run ends as soon as this resolves.
      await scheduler.idle();
    },

    async handleFixes(fixes) {
      await tracker.record(fixes);
      await new Promise<void>((resolve) => {
        const cancel = device.clock.after(SEND_WAIT_MS, resolve);
        void Promise.all([checkIn.runIfNews(), sender.runIfDue()])
          .then(scheduler.idle)
          .then(cancel)
          .then(resolve);
      });
    },

    expire(at) {
      tracker.noteExpiry(at);
      disconnect();
      chat.eraseHistory();
    },

    async eraseHistory() {
      disconnect();
      chat.eraseHistory();
      await log.attempt("erase the sent reports", queue.reports.removeKept());
    },

    close() {
      disconnect();
      tracker.close();
      records.close();
    },
  };
}
