// Puts failed reports back in the queue, under their own ids and times.
import type { Log } from "../log";
import { type ReportRecord, UNTRIED } from "../queue/records";
import type { OutboxData } from "./kinds";
import type { Sender } from "./sender";

export const asUntried = <Record extends ReportRecord>(record: Record): Record => ({
  ...record,
  ...UNTRIED,
  uploadedIds: record.uploadedIds,
  announced: record.announced,
});

/** A restored server lacks a task until the dispatch system sends it again. What it refused then goes by itself. */
export function resendWhenTasksReturn(log: Log, { queue, tasks }: OutboxData, sender: Sender): void {
  /** The state of its task that each report was last tried with, so that a lasting refusal cannot loop. */
  const triedWith = new Map<string, string>();

  async function resend(): Promise<void> {
    const due = queue.reports.all().filter(({ failure, report }) => {
      const task = failure?.kind === "task_missing" && tasks.find(report.taskId ?? "");
      if (!task || triedWith.get(report.id) === task.updatedAt) return false;
      triedWith.set(report.id, task.updatedAt);
      return true;
    });
    if (due.length === 0) return;
    await Promise.all(due.map((record) => queue.reports.save(asUntried(record))));
    await queue.pings.reread();
    void sender.runIfDue();
  }

  const check = (): void => void log.attempt("queue a returned task's reports", resend());
  tasks.store.subscribe(check);
  check();
}
