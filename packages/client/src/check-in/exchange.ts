// One check-in's request and answer: what goes up, and what the phone does with what comes down.
import { type CheckIn, type CheckInAnswer, checkInAnswerSchema, phoneTaskSchema } from "@haulpost/core";
import { z } from "zod";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { Chat } from "../chat/types";
import type { DriverContext } from "../context";
import { saveOffset } from "../photos/upload";
import { dropOldKept } from "../queue/kept-reports";
import { type PingBatch, toPacked } from "../queue/ping-queue";
import type { Queue } from "../queue/queue";
import type { TaskList } from "../tasks/task-list";
import type { TaskView } from "../tasks/task-view";
import type { Tasks } from "../tasks/tasks";
import type { Tracker } from "../tracker/tracker";
import { type News, openNews } from "./news";
import { describeReports, describeSharing, incidentsToAnnounce, pingsToCarry, unlessEmpty } from "./request";

const LAST = "last-check-in";
const lastSchema = z.object({
  /** When one was last answered, by the phone's own clock. */
  answeredAt: z.number().nullable(),
  /** The time of the newest position that the server has acknowledged. */
  positionAckedAt: z.number().nullable(),
});
export type CheckInState = z.infer<typeof lastSchema>;

export interface CheckInParts {
  queue: Queue;
  taskList: TaskList;
  tasks: Tasks;
  tracker: Tracker;
  chat: Chat;
}

/** The most pressing of what did not fit. `urgent` is an incident or an open task. */
export type Remainder = "urgent" | "large_task" | "past_tasks" | null;

export interface Exchange extends Pick<News, "restoreCount"> {
  store: StoreApi<CheckInState>;
  /** One at a time. Rejects like every request. */
  run(): Promise<Remainder>;
  /** Whether what the server was last told of the reports no longer holds. */
  isOutdated(): boolean;
  notePingsStored(batch: PingBatch): void;
}

export const DOUBTFUL_MOVE_MS = 2 * 60_000;
/** JSON shrinks to about a quarter on the way, and an answer should take half of a piece's time. */
const JSON_PER_PIECE_BYTE = 2;

export const underWay = (tasks: Tasks): TaskView[] =>
  tasks.store.getState().tasks.filter(({ stage }) => stage === "active");

export async function openExchange(context: DriverContext, parts: CheckInParts): Promise<Exchange> {
  const { device, http, log, meter, records, time } = context;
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
  const reportsNow = (): CheckIn => describeReports(reports.all(), tasks.store.getState().tasks);
  let reportsTold = JSON.stringify(reportsNow());
  /** The start of a task that comes in parts. */
  let largeTask: { key: string; json: string } | undefined;

  /** With its last part, a large task becomes one of the answer's tasks. */
  function joinParts({ part, ...answer }: CheckInAnswer): CheckInAnswer {
    const json = (part?.offset ? (largeTask?.json ?? "") : "") + (part?.text ?? "");
    largeTask = part && !part.isLast ? { key: part.key, json } : undefined;
    return part?.isLast ? { ...answer, tasks: [phoneTaskSchema.parse(JSON.parse(json))] } : answer;
  }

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

  async function takeReceipts(answer: CheckInAnswer, { seen }: CheckIn, batches: PingBatch[]): Promise<void> {
    for (const [index, batch] of batches.entries()) {
      // The queue offers a batch that was not stored again, and then learns why.
      if (answer.pings?.[index] !== "stored") continue;
      await pings.note(batch, {});
      notePingsStored(batch);
    }
    for (const id of answer.announced ?? []) await reports.note({ report: { id } }, { announced: true });
    for (const { taskId, version } of seen ?? [])
      if (taskList.find(taskId)?.seenVersion === version) taskList.update(taskId, { isSeenOwed: false });
    if (answer.upload) await saveOffset(context, answer.upload.id, answer.upload.received);
  }

  /** A new list runs from the open tasks to the past ones. */
  let isListNew = false;

  function remainderOf({ storeId, more, tasks: sent, announced }: CheckInAnswer): Remainder {
    isListNew = Boolean(more) && (isListNew || storeId !== undefined);
    if (announced && incidentsToAnnounce(reports.all()).length > 0) return "urgent";
    if (!more) return null;
    if (largeTask) return "large_task";
    return isListNew && sent?.at(-1)?.endedAt ? "past_tasks" : "urgent";
  }

  async function run(): Promise<Remainder> {
    const sharing = describeSharing(tracker.store.getState());
    const [batches, batteryPct] = await Promise.all([
      pingsToCarry(queue, underWay(tasks)),
      sharing && device.batteryPct(),
    ]);
    const told = reportsNow();
    const pingsLeft =
      pings.store.getState().count -
      batches.flatMap((batch) => (batch.chunks.length ? batch.pings : [])).length;
    const seen = taskList.all().filter(({ isSeenOwed }) => isSeenOwed);
    const { query, take } = news.ask();
    const sentAt = device.clock.now();
    const body: CheckIn = {
      ...query,
      ...told,
      maxBytes: meter.pieceBytes() * JSON_PER_PIECE_BYTE,
      part: largeTask && { key: largeTask.key, offset: largeTask.json.length },
      sharing,
      batteryPct: batteryPct ?? undefined,
      waiting: pingsLeft > 0 ? { ...told.waiting, pings: pingsLeft } : told.waiting,
      seen: unlessEmpty(seen.map(({ id, seenVersion }) => ({ taskId: id, version: seenVersion }))),
      incidents: unlessEmpty(incidentsToAnnounce(reports.all())),
      pings: unlessEmpty(batches.map(toPacked)),
      clock: batches.length > 0 ? sentAt : undefined,
    };
    const answer = joinParts(await http.at("check_in").post("/check-in", body, checkInAnswerSchema));

    await time.learn(answer.now, sentAt);
    reportsTold = JSON.stringify(told);
    await take(answer);
    chat.noteMark(answer.chatMark ?? 0);
    await checkReportTimes();
    await takeReceipts(answer, body, batches);
    store.setState({ answeredAt: device.clock.now() });
    await dropOldKept(context, reports);
    return remainderOf(answer);
  }

  return {
    store,
    run,
    notePingsStored,
    restoreCount: news.restoreCount,
    isOutdated: () =>
      reports.all().some(({ syncState }) => syncState === "sent") ||
      JSON.stringify(reportsNow()) !== reportsTold,
  };
}
