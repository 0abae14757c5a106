import { type StatusEvent, type Task, text } from "@haulpost/core";
import type { Notice } from "../device";

const planOf = (task: Task): string =>
  JSON.stringify([
    task.number,
    task.vehicleId,
    task.cargoDescription,
    task.plannedMassKg,
    task.windowStart,
    task.windowEnd,
    task.route,
    task.points,
  ]);

/** New events are the driver's own doing. A missing or altered one is the dispatcher's. */
function isHistoryRewritten(before: StatusEvent[], after: StatusEvent[]): boolean {
  const known = new Map(before.map((event) => [event.id, JSON.stringify(event)]));
  const kept = new Set(after.map(({ id }) => id));
  return (
    before.some(({ id }) => !kept.has(id)) ||
    after.some((event) => event.corrected && known.get(event.id) !== JSON.stringify(event))
  );
}

/** What to tell the driver about a task that was `before` and is now `after`. */
export function noticeOfChange(before: Task | undefined, after: Task): Notice | null {
  const { notices } = text.sync;
  const notice = (title: string, body: string): Notice => ({ title, body, target: { taskId: after.id } });
  const wasOwn = before !== undefined && before.withdrawn === null;

  if (after.withdrawn)
    return wasOwn ? notice(notices[after.withdrawn](after.number), notices.withdrawnBody) : null;
  if (!wasOwn)
    return after.status === "completed"
      ? null
      : notice(notices.assigned(after.number), after.cargoDescription);
  return planOf(before) !== planOf(after) || isHistoryRewritten(before.events, after.events)
    ? notice(notices.changed(after.number), notices.changedBody)
    : null;
}
