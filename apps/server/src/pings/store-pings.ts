// The busiest write in the product: however many requests share the commit, it reads once and inserts in bulk.
import { type LocationPing, type PingReceipt, isPossibleFix, knownSpeed } from "@haulpost/core";
import type { PingRow } from "../db/schema/pings";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";
import { Refusal, refuse } from "../http/refusal";
import { requireTask, withdrawalFrom } from "../tasks/task-rows";

/** One request. */
export interface PingDelivery {
  taskId: string;
  driverId: string;
  pings: readonly LocationPing[];
  arrivedAt: number;
}

type TaskState = Pick<TaskRow, "id" | "driverId" | "cancelledAt" | "completedAt">;

interface CheckedRequest {
  rows: PingRow[];
  refusal: Refusal | null;
}

const CLOCK_TOLERANCE_MS = 5 * 60_000;
const ROWS_PER_INSERT = 200;

function toRows({ taskId, driverId, pings, arrivedAt }: PingDelivery, latestAllowed: number): PingRow[] {
  const rows: PingRow[] = [];
  for (const { lat, lng, accuracyM, speedKmh, at } of pings) {
    const datedAt = Date.parse(at);
    if (datedAt > latestAllowed || !isPossibleFix({ lat, lng, accuracyM, at: datedAt })) continue;
    // Dated back, a wrong clock's ping neither pins the marker nor is lost.
    const redatedAt = datedAt > arrivedAt + CLOCK_TOLERANCE_MS ? arrivedAt - CLOCK_TOLERANCE_MS : null;
    rows.push({ taskId, datedAt, redatedAt, driverId, lat, lng, accuracyM, speedKmh: knownSpeed(speedKmh) });
  }
  return rows;
}

async function checkRequest(
  db: Db,
  delivery: PingDelivery,
  found: TaskState | undefined,
): Promise<CheckedRequest> {
  try {
    const task = requireTask(found);
    const withdrawal = await withdrawalFrom(db, task, delivery.driverId);
    const rows = toRows(delivery, withdrawal?.at ?? task.completedAt ?? Infinity);
    return { rows, refusal: withdrawal && refuse.taskChanged() };
  } catch (error) {
    if (error instanceof Refusal) return { rows: [], refusal: error };
    throw error;
  }
}

/** Gives, by task, the times that were not there before. */
async function insertNew(db: Db, rows: readonly PingRow[]): Promise<Map<string, Set<number>>> {
  const inserted = new Map<string, Set<number>>();
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const keys = await db
      .insertInto("pings")
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflict((conflict) => conflict.doNothing())
      .returning(["taskId", "datedAt"])
      .execute();
    for (const { taskId, datedAt } of keys)
      inserted.set(taskId, (inserted.get(taskId) ?? new Set<number>()).add(datedAt));
  }
  return inserted;
}

export async function storePings({ db }: Tx, deliveries: PingDelivery[]): Promise<(PingReceipt | Refusal)[]> {
  const tasks = await db
    .selectFrom("tasks")
    .select(["id", "driverId", "cancelledAt", "completedAt"])
    .where(
      "id",
      "in",
      deliveries.map(({ taskId }) => taskId),
    )
    .execute();
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const checked: CheckedRequest[] = [];
  for (const delivery of deliveries)
    checked.push(await checkRequest(db, delivery, tasksById.get(delivery.taskId)));

  const inserted = await insertNew(
    db,
    checked.flatMap(({ rows }) => rows),
  );
  return checked.map(({ rows, refusal }, index) => {
    // Each new ping is credited once, to the first request that carried it.
    const stored = rows.filter(({ taskId, datedAt }) => inserted.get(taskId)?.delete(datedAt)).length;
    return refusal ?? { stored, skipped: (deliveries[index]?.pings.length ?? 0) - stored };
  });
}
