import { type PhoneTask, text } from "@haulpost/core";
import type { Notice } from "../device";

/** What to tell the driver about a task that was `before` and is now `after`. */
export function noticeOfChange(before: PhoneTask | undefined, after: PhoneTask, now: number): Notice | null {
  const { notices } = text.sync;
  const changes = after.changes.filter(({ version }) => version > (before?.version ?? 0));
  const summary = text.changes.summary(changes, now);
  const notice = (title: string, body: string): Notice => ({ title, body, target: { taskId: after.id } });
  const wasOwn = before !== undefined && before.withdrawn === null;

  if (after.withdrawn) {
    const body = changes.at(-1)?.driverNote ?? notices.withdrawnBody;
    return wasOwn ? notice(notices[after.withdrawn](after.number), body) : null;
  }
  if (wasOwn) return summary ? notice(notices.changed(after.number), summary) : null;
  return after.status === "completed"
    ? null
    : notice(notices.assigned(after.number), summary || after.cargoDescription);
}
