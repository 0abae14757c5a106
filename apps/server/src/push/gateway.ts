import { type Push, type PushGateway, text } from "@haulpost/core";
import { sharedCommit } from "../db/shared-commit";
import type { Services } from "../services";
import type { TaskChange } from "../signals/signals";
import type { PushTokenRow } from "./tables";

export type ServerPushGateway = PushGateway<PushTokenRow, Push & { userId: string }>;

const { notices } = text.sync;

const TASK_WORDING: Record<TaskChange, { title(taskNumber: string): string; body: string }> = {
  assigned: { title: notices.assigned, body: text.chatDelivery.taskAssigned },
  updated: { title: notices.changed, body: notices.changedBody },
  corrected: { title: notices.changed, body: notices.changedBody },
  cancelled: { title: notices.cancelled, body: notices.withdrawnBody },
  reassigned: { title: notices.reassigned, body: notices.withdrawnBody },
};

const APPROVAL_WORDING = {
  approved: { title: notices.approved, body: notices.approvedBody },
  rejected: { title: notices.rejected, body: notices.rejectedBody },
  pending: { title: text.account.approval.pending, body: text.account.approval.pendingHint },
};

/** Makes a push of each change to a driver's tasks or approval, on whichever node it was made. */
export function createPushGateway({ write, signals }: Services): ServerPushGateway {
  return {
    register: sharedCommit(write, async ({ db }, registrations: PushTokenRow[]) => {
      for (const { sessionId, token } of registrations) {
        // Read from the sessions, so that one which has just ended is skipped and fails nobody else.
        const row = db
          .selectFrom("sessions")
          .select((value) => ["id", value.val(token).as("token")])
          .where("id", "=", sessionId);
        await db
          .insertInto("pushTokens")
          .columns(["sessionId", "token"])
          .expression(row)
          .onConflict((conflict) => conflict.column("sessionId").doUpdateSet({ token }))
          .execute();
      }
      return registrations.map(({ token }) => token);
    }),

    onMessage(listener) {
      const subscriptions = [
        signals.on("task-changed", ({ driverId, taskId, taskNumber, kind }) => {
          const { title, body } = TASK_WORDING[kind];
          listener({ userId: driverId, kind: `task_${kind}`, title: title(taskNumber), body, taskId });
        }),
        signals.on("approval-changed", ({ userId, approval }) =>
          listener({ userId, kind: "approval", ...APPROVAL_WORDING[approval] }),
        ),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
