// Tells the dispatch system which version of a task its driver has had on screen.
import { snapshotColumn } from "../db/schema/task-json";
import type { Tx } from "../db/write";
import { appendToFeed } from "../feed/entries";
import { findSnapshot, lockTask } from "./task-rows";

/** Ignores a task that was never the driver's, and a version that is not new or that the task has not had. */
export async function markTaskSeen(
  tx: Tx,
  driverId: string,
  taskId: string,
  version: number,
  now: number,
): Promise<void> {
  const task = await lockTask(tx, taskId);
  const snapshot = await findSnapshot(tx.db, taskId, driverId);
  const theirs = task?.driverId === driverId ? task : snapshot;
  if (!theirs || version <= theirs.seenVersion || version > theirs.version) return;

  if (snapshot)
    await tx.db
      .updateTable("reassignments")
      .set({ task: snapshotColumn.write({ ...snapshot, seenVersion: version }) })
      .where((is) => is.and({ taskId, driverId }))
      .execute();
  else await tx.db.updateTable("tasks").set({ seenVersion: version }).where("id", "=", taskId).execute();
  await appendToFeed(tx, "task.seen", { taskId, taskNumber: theirs.number, driverId, version }, now);
}
