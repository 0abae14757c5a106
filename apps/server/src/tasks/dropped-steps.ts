// Tells a report of work that the dispatcher has since taken out of a task from a report that is simply wrong.
import { type Step, type Stop, stepKey, stepsOf } from "@haulpost/core";
import { stopColumn } from "../db/schema/task-json";
import type { TaskRow } from "../db/schema/tasks";
import type { Db } from "../db/store";
import { pointsOfRow, stepsOfRow } from "./task-rows";

export async function noteDroppedSteps(db: Db, before: TaskRow, after: TaskRow): Promise<void> {
  const kept = new Set(stepsOfRow(after).map(stepKey));
  const points = pointsOfRow(before);
  const dropped = stepsOf(points).filter((step) => !kept.has(stepKey(step)));
  if (dropped.length === 0) return;
  await db
    .insertInto("droppedSteps")
    .values(
      dropped.map((step) => ({
        taskId: after.id,
        stepKey: stepKey(step),
        stop: stopColumn.write(points.find(({ id }) => id === step.pointId) ?? null),
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(["taskId", "stepKey"]).doUpdateSet(({ ref }) => ({ stop: ref("excluded.stop") })),
    )
    .execute();
}

export async function findDroppedStep(
  db: Db,
  taskId: string,
  step: Step,
): Promise<{ stop: Stop | null } | undefined> {
  const row = await db
    .selectFrom("droppedSteps")
    .select("stop")
    .where("taskId", "=", taskId)
    .where("stepKey", "=", stepKey(step))
    .executeTakeFirst();
  return row && { stop: stopColumn.read(row.stop) };
}
