// The busiest write in the product: however many requests share the commit, it reads once and inserts in bulk.
import { type Fix, type PingReceipt, isPossibleFix } from "@haulpost/core";
import { sql } from "kysely";
import { prepared } from "../db/prepared";
import { type PingRow, RIGHT_CLOCK } from "../db/schema/pings";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { Refusal, refuse } from "../http/refusal";
import { type PingLog, UnindexedPings, appendPings, lockPings } from "../services/ping-log";
import { isErased } from "../services/sessions";
import { requireTask, withdrawalFrom } from "../tasks/task-rows";
import { type ClockEvidence, assignFastClocks, isFromFuture, servedAt } from "./fast-clocks";

/** One request's pings for one task. */
export interface PingDelivery extends ClockEvidence {
  pings: readonly Fix[];
}

interface TaskState extends Pick<TaskRow, "id" | "driverId" | "cancelledAt" | "completedAt" | "endedAt"> {
  lastIndexedAt: number | null;
}

const selectTasks = prepared<[ids: string[]], TaskState>((db, ids) =>
  db
    .selectFrom("tasks")
    .select(["id", "driverId", "cancelledAt", "completedAt", "endedAt"])
    .select(
      sql<number | null>`(select max("datedAt") from "pingsByTask" where "taskId" = tasks.id)`.as(
        "lastIndexedAt",
      ),
    )
    .where("id", "in", ids),
);

/** A wrong clock may have dated the pings, or Completed, or both. */
function pingsBeforeCompleted(
  { pings, arrivedAt, clock = arrivedAt }: PingDelivery,
  { completedAt, endedAt }: TaskState,
): readonly Fix[] {
  if (completedAt === null || endedAt === null) return pings;
  const isAhead = (at: number): boolean => isFromFuture(at, arrivedAt);
  const isClockFast = isAhead(clock) || pings.some(({ at }) => isAhead(at));
  // Against a right clock, a Completed from the future counts from its arrival.
  const latest = !isClockFast && isFromFuture(completedAt, endedAt) ? endedAt : completedAt;
  const statedErrorMs = Math.max(0, clock - arrivedAt);
  return pings.filter(({ at }) => (isAhead(at) ? at - statedErrorMs : at) <= latest);
}

function toRows(delivery: PingDelivery, task: TaskState, unindexed: UnindexedPings): PingRow[] {
  const { taskId, driverId } = delivery;
  const rows: PingRow[] = [];
  for (const ping of pingsBeforeCompleted(delivery, task)) {
    const { at: datedAt, lat, lng, accuracyM, speedKmh } = ping;
    if (!isPossibleFix(ping) || unindexed.has(taskId, datedAt)) continue;
    rows.push({ seq: 0, taskId, datedAt, clockId: RIGHT_CLOCK, driverId, lat, lng, accuracyM, speedKmh });
  }
  return rows;
}

async function withoutIndexed(db: Db, taskId: string, rows: PingRow[]): Promise<PingRow[]> {
  const dates = rows.map(({ datedAt }) => datedAt);
  const found = await db
    .selectFrom("pingsByTask")
    .select("datedAt")
    .where("taskId", "=", taskId)
    .where("datedAt", "in", dates)
    .execute();
  const indexed = new Set(found.map(({ datedAt }) => datedAt));
  return rows.filter(({ datedAt }) => !indexed.has(datedAt));
}

/** Gives a result for each delivery. Call it once in a transaction, after any lock on a task or an account. */
export async function storePings(
  tx: Tx,
  pingLog: PingLog,
  deliveries: readonly PingDelivery[],
): Promise<(PingReceipt | Refusal)[]> {
  if (deliveries.length === 0) return [];
  const { db } = tx;
  await lockPings(tx);
  const unindexed = await pingLog.unindexed(db);
  const taskIds = deliveries.map(({ taskId }) => taskId);
  const tasks = new Map<string, TaskState>();
  for (const task of await selectTasks(db, taskIds)) tasks.set(task.id, task);
  const accepted: PingRow[] = [];
  const acceptedByTask = new UnindexedPings(unindexed.lastSeq);

  async function accept(delivery: PingDelivery): Promise<PingReceipt | Refusal> {
    const task = requireTask(tasks.get(delivery.taskId));
    const withdrawal = await withdrawalFrom(db, task, delivery.driverId);
    const hasEnded = withdrawal !== null || task.completedAt !== null;
    // Nobody with an open task is erased, so the usual ping costs no query.
    if (hasEnded && (await isErased(db, delivery.driverId))) return refuse.notApproved();
    let rows = toRows(delivery, task, unindexed);
    if (rows.some(({ datedAt }) => datedAt <= (task.lastIndexedAt ?? -1)))
      rows = await withoutIndexed(db, task.id, rows);
    const isClockFast = rows.some(({ datedAt }) => isFromFuture(datedAt, delivery.arrivedAt));
    const clocks = isClockFast ? await assignFastClocks(db, rows, delivery) : [];

    const before = accepted.length;
    for (const row of rows) {
      if (acceptedByTask.has(row.taskId, row.datedAt)) continue;
      if (withdrawal && servedAt(row, clocks) > withdrawal.at) continue;
      row.seq = acceptedByTask.lastSeq + 1;
      acceptedByTask.add(row);
      accepted.push(row);
    }
    const stored = accepted.length - before;
    return withdrawal ? refuse.taskChanged() : { stored, skipped: delivery.pings.length - stored };
  }

  const results: (PingReceipt | Refusal)[] = [];
  for (const delivery of deliveries) {
    try {
      results.push(await accept(delivery));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      results.push(error);
    }
  }
  await appendPings(tx, unindexed, accepted);
  return results;
}
