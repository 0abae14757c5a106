import { type Push, type PushGateway, text } from "@haulpost/core";
import type { TaskNews } from "../events/event-bus";
import type { Services } from "../services";

export type ServerPushGateway = PushGateway<{ userId: string; token: string }, Push & { userId: string }>;

const { notices } = text.sync;

const TASK_WORDING: Record<TaskNews, { title(taskNumber: string): string; body: string }> = {
  assigned: { title: notices.assigned, body: text.chatDelivery.taskAssigned },
  updated: { title: notices.changed, body: notices.changedBody },
  corrected: { title: notices.changed, body: notices.changedBody },
  odometer: { title: notices.changed, body: text.tasks.odometerChanged },
  cancelled: { title: notices.cancelled, body: notices.withdrawnBody },
  reassigned: { title: notices.reassigned, body: notices.withdrawnBody },
};

const APPROVAL_WORDING = {
  approved: { title: notices.approved, body: notices.approvedBody },
  rejected: { title: notices.rejected, body: notices.rejectedBody },
  pending: { title: text.account.approval.pending, body: text.account.approval.pendingHint },
};

/** Makes a push of each change to a driver's tasks or approval, on whichever node it was made. */
export function createPushGateway({ eventBus }: Services): ServerPushGateway {
  return {
    // A socket already says whose phone it is, so there is no token to keep.
    register: async ({ token }) => token,

    onMessage(listener) {
      const subscriptions = [
        eventBus.on("task-changed", ({ driverId, taskId, taskNumber, kind }) => {
          const { title, body } = TASK_WORDING[kind];
          listener({ userId: driverId, kind: `task_${kind}`, title: title(taskNumber), body, taskId });
        }),
        eventBus.on("approval-changed", ({ userId, approval }) =>
          listener({ userId, kind: "approval", ...APPROVAL_WORDING[approval] }),
        ),
        eventBus.on("account-changed", ({ userId }) =>
          listener({ userId, kind: "account", ...text.account.profile.changed }),
        ),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
