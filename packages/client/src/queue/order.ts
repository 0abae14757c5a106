// Which reports may go now. Only statuses depend on each other: each waits for its task's earlier steps.
import { type SeenStep, type Step, type Task, matchStep, stepKey, stepsOf } from "@haulpost/core";
import { type ReportRecord, type StatusRecord, countsAsReported, isCorrectable, isStatus } from "./records";

export type FindTask = (taskId: string) => Task | undefined;

/** Sorts by step, since one that the dispatcher undid is reported again after later ones. A dropped step comes first. */
export function byStepOrder(steps: readonly Step[]): (a: Step, b: Step) => number {
  const ranks = new Map(steps.map((step, index) => [stepKey(step), index]));
  const rank = (step: Step): number => ranks.get(stepKey(step)) ?? -1;
  return (a, b) => rank(a) - rank(b);
}

/** Null once the dispatcher has moved or removed the report's stop, and the server will refuse it. */
export const stepInTask = (task: Task, report: SeenStep): Step | null =>
  matchStep(task.points, task.events, report);

export const versionOf = (task: Task | undefined): number => task?.version ?? -1;

/** `earlier_status` needs nothing from the driver. */
export type Hold = "correction" | "lost_change" | "missing_step" | "earlier_status";

function holdsInTask(unsent: StatusRecord[], task: Task | undefined): [string, Hold][] {
  // Every status of a withdrawn task gets its own refusal, and the dispatcher keeps it.
  if (task?.withdrawn) return [];
  const compare = byStepOrder(task ? stepsOf(task.points) : []);
  const holds: [string, Hold][] = [];
  let hold: Hold | null = null;
  // One whose stop is gone neither waits nor holds others back, unless it was once accepted and a restore took the stop.
  const placed = unsent.flatMap((record) => {
    const { report, sentAt } = record;
    const step = task ? (stepInTask(task, report) ?? (sentAt !== undefined && report)) : report;
    return step ? [{ record, step }] : [];
  });
  for (const { record } of placed.sort((a, b) => compare(a.step, b.step))) {
    if (record.syncState === "failed") hold = isCorrectable(record) ? "correction" : "lost_change";
    else if (record.outOfOrderAt === versionOf(task)) hold ??= "missing_step";
    if (hold) holds.push([record.report.id, hold]);
    hold ??= "earlier_status";
  }
  return holds;
}

/** Why each held status is held, by its id. */
export function holdsOf(records: readonly ReportRecord[], findTask: FindTask): Map<string, Hold> {
  const unsent = records
    .filter(isStatus)
    .filter((record) => record.syncState !== "sent" && countsAsReported(record));
  const taskIds = new Set(unsent.map(({ report }) => report.taskId));
  return new Map(
    [...taskIds].flatMap((taskId) =>
      holdsInTask(
        unsent.filter(({ report }) => report.taskId === taskId),
        findTask(taskId),
      ),
    ),
  );
}

export function sendableReports(records: readonly ReportRecord[], findTask: FindTask): ReportRecord[] {
  const holds = holdsOf(records, findTask);
  return records.filter(({ syncState, report }) => syncState === "pending" && !holds.has(report.id));
}
