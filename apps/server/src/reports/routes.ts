import {
  correctionInputSchema,
  dispatchTaskSchema,
  statusReceiptSchema,
  statusReportSchema,
} from "@haulpost/core";
import { idParamsSchema } from "../http/schemas";
import type { Feature } from "../services";
import { toDispatchTask } from "../tasks/views";
import { answerRepeats } from "./accept-once";
import { correctReport } from "./correct";
import { STATUS_REPORTS, reportStatus } from "./report-status";

export const reportRoutes: Feature = async (app, services) => {
  const { write, guards, now } = services;

  app.post(
    "/status-events",
    {
      onRequest: guards.driver,
      preValidation: answerRepeats(services, STATUS_REPORTS),
      schema: {
        operationId: "reportStatus",
        summary: "Report a task's next status",
        body: statusReportSchema,
        response: { 200: statusReceiptSchema },
      },
    },
    ({ session, body }) => reportStatus(services, session.userId, body),
  );

  app.post(
    "/dispatch/tasks/:id/corrections",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "correctReport",
        summary: "Correct a report's figures, or undo the latest status",
        params: idParamsSchema,
        body: correctionInputSchema,
        response: { 200: dispatchTaskSchema },
      },
    },
    ({ params, body }) =>
      write(async (tx) => toDispatchTask(tx.db, await correctReport(tx, params.id, body, now()))),
  );
};
