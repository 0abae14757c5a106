// A driver's own feed: it numbers the changes to their tasks, so that a check-in sends only the new ones.
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import type { Tx } from "../db/write";

interface Noted {
  /** By driver. */
  taskIds: Map<string, Set<string>>;
  vehicleIds: Set<string>;
}

const notedByTx = new WeakMap<Tx, Noted>();

async function driversOnVehicles(db: Db, vehicleIds: string[]): Promise<string[]> {
  if (vehicleIds.length === 0) return [];
  const tasks = await db
    .selectFrom("tasks")
    .select("driverId")
    .where("vehicleId", "in", vehicleIds)
    .where("endedAt", "is", null)
    .execute();
  return tasks.map(({ driverId }) => driverId);
}

async function numberChanges(db: Db, driverId: string, taskIds: string[], vehicles: number): Promise<void> {
  const { taskSeq } = await db
    .insertInto("driverChanges")
    .values({ driverId, taskSeq: taskIds.length, vehicleSeq: vehicles })
    .onConflict((conflict) =>
      conflict.column("driverId").doUpdateSet((sum) => ({
        taskSeq: sum("driverChanges.taskSeq", "+", taskIds.length),
        vehicleSeq: sum("driverChanges.vehicleSeq", "+", vehicles),
      })),
    )
    .returning("taskSeq")
    .executeTakeFirstOrThrow();
  if (taskIds.length === 0) return;
  await db
    .insertInto("taskChanges")
    .values(taskIds.map((taskId, index) => ({ driverId, taskId, seq: taskSeq - index })))
    .onConflict((conflict) =>
      conflict.columns(["driverId", "taskId"]).doUpdateSet(({ ref }) => ({ seq: ref("excluded.seq") })),
    )
    .execute();
}

/**
 * A driver's counter stays locked to the commit, so changes become visible in the order of their numbers.
 * The counters are locked last and in one order, so two transactions never wait for each other's.
 */
async function saveNoted(db: Db, { taskIds, vehicleIds }: Noted): Promise<void> {
  const onVehicles = await driversOnVehicles(db, [...vehicleIds]);
  for (const driverId of [...new Set([...taskIds.keys(), ...onVehicles])].sort())
    await numberChanges(
      db,
      driverId,
      [...(taskIds.get(driverId) ?? [])],
      Number(onVehicles.includes(driverId)),
    );
}

function notedIn(tx: Tx): Noted {
  const known = notedByTx.get(tx);
  if (known) return known;
  const noted: Noted = { taskIds: new Map(), vehicleIds: new Set() };
  notedByTx.set(tx, noted);
  tx.beforeCommit(() => saveNoted(tx.db, noted));
  return noted;
}

/** Call it for each new version of a task, and also for the driver that a task is taken from. */
export function noteTaskChange(tx: Tx, { id, driverId }: Pick<TaskRow, "id" | "driverId">): void {
  const { taskIds } = notedIn(tx);
  taskIds.set(driverId, (taskIds.get(driverId) ?? new Set<string>()).add(id));
}

/** Call it when a vehicle's last reading or its plate may have changed. Its tasks are not sent again. */
export function noteVehicleChange(tx: Tx, vehicleId: string | null): void {
  if (vehicleId !== null) notedIn(tx).vehicleIds.add(vehicleId);
}
