// Tells a report of work that the dispatcher has since taken out of a task from a report that is simply wrong.
import { type Step, stepKey } from "@haulpost/core";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import { stepsOfRow } from "./task-rows";

export async function noteDroppedSteps(db: Db, before: TaskRow, after: TaskRow): Promise<void> {
  const kept = new Set(stepsOfRow(after).map(stepKey));
  const dropped = stepsOfRow(before)
    .map(stepKey)
    .filter((key) => !kept.has(key));
  if (dropped.length === 0) return;
  await db
    .insertInto("droppedSteps")
    .values(dropped.map((key) => ({ taskId: after.id, stepKey: key })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function wasDropped(db: Db, taskId: string, step: Step): Promise<boolean> {
  const row = await db
    .selectFrom("droppedSteps")
    .select("stepKey")
    .where("taskId", "=", taskId)
    .where("stepKey", "=", stepKey(step))
    .executeTakeFirst();
  return row !== undefined;
}
