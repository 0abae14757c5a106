// Puts failed reports back in the queue, under their own ids and times.
import type { Task } from "@haulpost/core";
import type { Log } from "../log";
import { type ReportRecord, UNTRIED, taskIdOf } from "../queue/records";
import type { OutboxData } from "./kinds";
import type { Sender } from "./sender";

export const asUntried = <Record extends ReportRecord>(record: Record): Record => ({
  ...record,
  ...UNTRIED,
  uploadedIds: record.uploadedIds,
  announced: record.announced,
});

/** One that was acknowledged once can only have been refused by a server that has gone back. */
const failedForRestore = ({ failure, sentAt }: ReportRecord, task: Task): boolean =>
  failure?.kind === "task_missing" ||
  failure?.kind === "change_lost" ||
  (failure !== null && sentAt !== undefined && !task.withdrawn);

/** What a restored server refused goes by itself, as the dispatch system repeats the changes that it needs. */
export function resendAsChangesReturn(log: Log, { queue, tasks }: OutboxData, sender: Sender): void {
  /** The state of its task that each report was last tried with, so that a lasting refusal cannot loop. */
  const triedWith = new Map<string, string>();

  async function resend(): Promise<void> {
    const due = queue.reports.all().filter((record) => {
      const { id, taskId } = record.report;
      const task = tasks.find(taskId ?? "");
      if (!task || !failedForRestore(record, task)) return false;
      const state = [task.version, task.updatedAt, task.lastOdometerKm, task.lastOdometerAt].join();
      if (triedWith.get(id) === state) return false;
      triedWith.set(id, state);
      return true;
    });
    if (due.length === 0) return;
    await Promise.all(due.map((record) => queue.reports.save(asUntried(record))));
    void sender.runIfDue();
  }

  const check = (): void => void log.attempt("queue refused reports again", resend());
  tasks.store.subscribe(check);
  check();

  tasks.store.subscribe(({ byId }, before) => {
    const hasReturned = (taskId: string): boolean =>
      byId.has(taskId) && byId.get(taskId) !== before.byId.get(taskId);
    if (queue.pings.store.getState().setAside.some(({ id }) => hasReturned(taskIdOf(id))))
      void queue.pings.reread().then(sender.runIfDue);
  });
}
