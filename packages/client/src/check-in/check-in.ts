// The one small request that keeps the phone and the server in step. It goes outside the queue, and nothing else polls.
import { type CheckIn as CheckInBody, checkInAnswerSchema } from "@haulpost/core";
import { z } from "zod";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { Chat } from "../chat/types";
import type { DriverContext } from "../context";
import { Refusal } from "../errors";
import { type Job, NETWORK } from "../link/scheduler";
import { dropOldKept } from "../queue/kept-reports";
import { type PingBatch, toPacked } from "../queue/ping-queue";
import type { Queue } from "../queue/queue";
import { coalesce } from "../serial";
import { type TaskList, showRefresh } from "../tasks/task-list";
import type { TaskView } from "../tasks/task-view";
import type { Tasks } from "../tasks/tasks";
import type { Tracker } from "../tracker/tracker";
import { type News, openNews } from "./news";
import { describeReports, describeSharing, pingsToCarry, unannouncedIncidents, unlessEmpty } from "./request";

const LAST = "last-check-in";
const lastSchema = z.object({
  /** When one was last answered, by the phone's own clock. */
  answeredAt: z.number().nullable(),
  /** The time of the newest position that the server has acknowledged. */
  positionAckedAt: z.number().nullable(),
});
export type CheckInState = z.infer<typeof lastSchema>;

export interface CheckIn extends Job, Pick<News, "restoreCount"> {
  store: StoreApi<CheckInState>;
  /** Goes if there is a new position, or a minute has passed. */
  runIfNews(): Promise<void>;
  /** Goes if what the server was last told of the reports no longer holds. */
  runIfOutdated(): void;
  /** Checks in, and resolves with whether the server answered at all. */
  reachesServer(): Promise<boolean>;
  /** The same, going by a recent check-in if there was one. */
  reachedServerLately(): Promise<boolean>;
  notePingsStored(batch: PingBatch): void;
}

interface Parts {
  queue: Queue;
  taskList: TaskList;
  tasks: Tasks;
  tracker: Tracker;
  chat: Chat;
}

const ACTION = "check in";
const INTERVAL_MS = 60_000;
const DOUBTFUL_MOVE_MS = 2 * 60_000;
const JUST_NOW_MS = 1000;
/** JSON shrinks to about a quarter on the way, and an answer should take half of a piece's time. */
const JSON_PER_PIECE_BYTE = 2;

export async function openCheckIn(context: DriverContext, parts: Parts): Promise<CheckIn> {
  const { device, http, log, meter, records, scheduler, time } = context;
  const { queue, taskList, tasks, tracker, chat } = parts;
  const { reports, pings } = queue;
  const last = await records.readCached(LAST, lastSchema);
  const store = createStore<CheckInState>(() => last ?? { answeredAt: null, positionAckedAt: null });
  store.subscribe((state) => void log.attempt("note the check-in", records.write(LAST, state)));

  function onRestore(): void {
    chat.eraseHistory();
    void chat.refresh();
  }
  const news = await openNews(context, { tasks: taskList, reports, onRestore });
  let unansweredAt: number | null = null;
  let lastTookMs = 0;
  let isPastMissing = false;
  let cancelTimer = (): void => {};

  const underWay = (): TaskView[] => tasks.store.getState().tasks.filter(({ stage }) => stage === "active");
  const reportsNow = (): CheckInBody => describeReports(reports.all(), tasks.store.getState().tasks);
  let reportsTold = JSON.stringify(reportsNow());
  /** A clock that was set, either way, counts as time gone by. */
  const isWithin = (ms: number, at: number | null): boolean =>
    at !== null && Math.abs(device.clock.now() - at) < ms;

  function notePingsStored({ pings: stored }: PingBatch): void {
    const [at] = stored.at(-1) ?? [];
    const known = store.getState().positionAckedAt ?? 0;
    if (at !== undefined && (at > known || known > time.now())) store.setState({ positionAckedAt: at });
  }

  /** A report dated by a difference that no longer holds was made while the clock moved. */
  async function checkReportTimes(): Promise<void> {
    for (const { report, syncState, datedWithMs = 0 } of reports.all()) {
      if (syncState === "sent" || datedWithMs === null) continue;
      const timeInDoubt = Math.abs(time.differenceMs() - datedWithMs) > DOUBTFUL_MOVE_MS;
      await reports.note({ report }, { datedWithMs: null }, timeInDoubt ? { timeInDoubt } : {});
    }
  }

  /** Resolves with whether open tasks may still be missing. */
  async function exchange(): Promise<boolean> {
    const sharing = describeSharing(tracker.store.getState());
    const [batches, batteryPct] = await Promise.all([
      pingsToCarry(queue, underWay()),
      sharing && device.batteryPct(),
    ]);
    const told = reportsNow();
    const pingsLeft =
      pings.store.getState().count -
      batches.flatMap((batch) => (batch.chunks.length ? batch.pings : [])).length;
    const seen = taskList.all().filter(({ isSeenOwed }) => isSeenOwed);
    const { query, take } = news.ask();
    const sentAt = device.clock.now();
    const body: CheckInBody = {
      ...query,
      ...told,
      maxBytes: meter.pieceBytes() * JSON_PER_PIECE_BYTE,
      sharing,
      batteryPct: batteryPct ?? undefined,
      waiting: pingsLeft > 0 ? { ...told.waiting, pings: pingsLeft } : told.waiting,
      seen: unlessEmpty(seen.map(({ id, seenVersion }) => ({ taskId: id, version: seenVersion }))),
      incidents: unannouncedIncidents(reports.all()),
      pings: unlessEmpty(batches.map(toPacked)),
      clock: batches.length > 0 ? sentAt : undefined,
    };
    const answer = await http.at("check_in").post("/check-in", body, checkInAnswerSchema);

    lastTookMs = device.clock.now() - sentAt;
    await time.learn(answer.now, sentAt);
    reportsTold = JSON.stringify(told);
    const wasListWhole = answer.storeId === undefined && !isPastMissing;
    await take(answer);
    chat.noteMark(answer.chatMark ?? 0);
    await checkReportTimes();
    for (const [index, batch] of batches.entries()) {
      // The queue offers a batch that was not stored again, and then learns why.
      if (answer.pings?.[index] !== "stored") continue;
      await pings.note(batch, {});
      notePingsStored(batch);
    }
    for (const id of answer.announced ?? []) await reports.note({ report: { id } }, { announced: true });
    for (const { id, seenVersion } of seen)
      if (taskList.find(id)?.seenVersion === seenVersion) taskList.update(id, { isSeenOwed: false });
    store.setState({ answeredAt: device.clock.now() });
    await dropOldKept(context, reports);

    // A new list runs from the open tasks to the past ones, which can wait.
    isPastMissing = Boolean(answer.more) && !wasListWhole && answer.tasks?.at(-1)?.endedAt != null;
    return Boolean(answer.more) && !isPastMissing;
  }

  const checkIn = coalesce(() =>
    showRefresh(taskList.store, async () => {
      try {
        while (await exchange());
        // An answer after a dead network is a regained connection.
        if (unansweredAt !== null) scheduler.endWaits();
        unansweredAt = null;
        scheduler.forget(ACTION);
        // The news may have released a status, or named a route.
        scheduler.resume();
      } catch (error) {
        unansweredAt = error instanceof Refusal ? null : device.clock.now();
        throw error;
      } finally {
        restartTimer();
      }
    }),
  );

  const job = scheduler.addJob({
    action: ACTION,
    priority: "check_in",
    work: checkIn,
    // This is how an idle app finds out that it is back online.
    hasWork: () => !context.connection.store.getState().isOnline,
  });

  scheduler.addJob({
    action: "fetch past tasks",
    priority: "catch_up",
    work: async () => (isPastMissing ? checkIn() : undefined),
    hasWork: () => isPastMissing && context.connection.store.getState().isForeground,
  });

  function restartTimer(): void {
    cancelTimer();
    cancelTimer = scheduler.after(INTERVAL_MS, () => {
      restartTimer();
      if (underWay().length > 0) void runDespiteBackoff();
    });
  }

  async function reachesServer(): Promise<boolean> {
    await log.attempt(ACTION, checkIn());
    return unansweredAt === null;
  }

  /** A link can return with no word from the OS. A failure leaves the queue's backoff as it is. */
  const runDespiteBackoff = (): Promise<boolean> => scheduler.run("check_in", reachesServer);

  return {
    ...job,
    store,
    notePingsStored,
    restoreCount: news.restoreCount,
    reachesServer,

    async reachedServerLately() {
      if (isWithin(JUST_NOW_MS, unansweredAt)) return false;
      return (
        (unansweredAt === null && isWithin(DOUBTFUL_MOVE_MS, store.getState().answeredAt)) || reachesServer()
      );
    },

    async runIfNews() {
      const { answeredAt, positionAckedAt } = store.getState();
      const [newestAt = positionAckedAt] = pings.chunks().at(-1)?.pings?.at(-1) ?? [];
      // On the slowest links, check-ins back to back would leave nothing for the queue.
      if (
        taskList.store.getState().isRefreshing ||
        isWithin(Math.min(3 * lastTookMs, INTERVAL_MS), answeredAt)
      )
        return;
      if (newestAt === positionAckedAt && isWithin(INTERVAL_MS, answeredAt)) return;
      await (scheduler.isDue(NETWORK) || isWithin(INTERVAL_MS, unansweredAt)
        ? job.runIfDue()
        : runDespiteBackoff());
    },

    runIfOutdated() {
      const isUnsettled = reports.all().some(({ syncState }) => syncState === "sent");
      if (isUnsettled || JSON.stringify(reportsNow()) !== reportsTold) void job.runIfDue();
    },
  };
}
