import { acknowledgementSchema, incidentReportSchema, incidentSchema } from "@haulpost/core";
import { z } from "zod";
import { answerRepeats } from "../reports/accept-once";
import type { Feature } from "../services";
import { listIncidents, reportIncident } from "./incidents";

export const incidentRoutes: Feature = async (app, services) => {
  const { db, guards } = services;

  app.post(
    "/incidents",
    {
      onRequest: guards.driver,
      preValidation: answerRepeats(db, "incident"),
      schema: {
        summary: "Report a road incident",
        body: incidentReportSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    ({ session, body }) => reportIncident(services, session.userId, body),
  );

  app.get(
    "/incidents",
    {
      onRequest: guards.approved,
      schema: {
        summary: "The driver's latest 200 incidents, newest first",
        response: { 200: z.array(incidentSchema) },
      },
    },
    ({ session }) => listIncidents(db, session.userId),
  );
};
