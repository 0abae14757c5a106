import {
  acknowledgementSchema,
  correctionInputSchema,
  dispatchTaskSchema,
  statusReportSchema,
} from "@haulpost/core";
import { idParamsSchema } from "../http/schemas";
import type { Feature } from "../services";
import { toDispatchTask } from "../tasks/views";
import { answerRepeats } from "./accept-once";
import { correctReport } from "./correct";
import { reportStatus } from "./report-status";

export const reportRoutes: Feature = async (app, services) => {
  const { db, write, guards, now } = services;

  app.post(
    "/status-events",
    {
      onRequest: guards.driver,
      preValidation: answerRepeats(db, "status"),
      schema: {
        summary: "Report a task's next status",
        body: statusReportSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    ({ session, body }) => reportStatus(services, session.userId, body),
  );

  app.post(
    "/dispatch/tasks/:id/corrections",
    {
      onRequest: guards.dispatch,
      schema: {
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
