import {
  incidentListQuerySchema,
  incidentReceiptSchema,
  incidentReportSchema,
  incidentSchema,
} from "@haulpost/core";
import { z } from "zod";
import { answerRepeats } from "../reports/accept-once";
import type { Feature } from "../services";
import { INCIDENT_REPORTS, listIncidents, reportIncident } from "./incidents";

export const incidentRoutes: Feature = async (app, services) => {
  const { db, guards } = services;

  app.post(
    "/incidents",
    {
      onRequest: guards.driver,
      preValidation: answerRepeats(services, INCIDENT_REPORTS),
      schema: {
        operationId: "reportIncident",
        summary: "Report a road incident",
        body: incidentReportSchema,
        response: { 200: incidentReceiptSchema },
      },
    },
    ({ session, body }) => reportIncident(services, session.userId, body),
  );

  app.get(
    "/incidents",
    {
      onRequest: guards.approved,
      schema: {
        operationId: "listOwnIncidents",
        summary: "The driver's incidents a page at a time, newest first",
        querystring: incidentListQuerySchema,
        response: { 200: z.array(incidentSchema) },
      },
    },
    ({ session, query }) => listIncidents(db, session.userId, query),
  );
};
