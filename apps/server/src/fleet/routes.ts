import {
  approvalDecisionSchema,
  approvalSchema,
  driverInputSchema,
  userSchema,
  vehicleInputSchema,
  vehicleSchema,
} from "@haulpost/core";
import { z } from "zod";
import { listUsers } from "../accounts/users";
import { idParamsSchema } from "../http/schemas";
import type { Feature } from "../services";
import { decideApproval, saveDriver } from "./drivers";
import { saveVehicle } from "./vehicles";

export const fleetRoutes: Feature = async (app, services) => {
  const { db, write, guards } = services;

  app.put(
    "/dispatch/vehicles/:id",
    {
      onRequest: guards.dispatch,
      schema: {
        summary: "Add or edit a vehicle",
        params: idParamsSchema,
        body: vehicleInputSchema,
        response: { 200: vehicleSchema },
      },
    },
    ({ params, body }) => write((tx) => saveVehicle(tx, params.id, body)),
  );

  app.put(
    "/dispatch/drivers/:id",
    {
      onRequest: guards.dispatch,
      schema: {
        summary: "Issue or edit a driver's account; a new password ends their sessions",
        params: idParamsSchema,
        body: driverInputSchema,
        response: { 200: userSchema },
      },
    },
    ({ params, body }) => saveDriver(services, params.id, body),
  );

  app.get(
    "/dispatch/drivers",
    {
      onRequest: guards.dispatch,
      schema: {
        summary: "List drivers, oldest account first",
        querystring: z.object({ approval: approvalSchema.optional() }),
        response: { 200: z.array(userSchema) },
      },
    },
    ({ query }) => listUsers(db, query),
  );

  app.post(
    "/dispatch/drivers/:id/approval",
    {
      onRequest: guards.dispatch,
      schema: {
        summary: "Approve or reject a driver",
        params: idParamsSchema,
        body: approvalDecisionSchema,
        response: { 200: userSchema },
      },
    },
    ({ params, body }) => write((tx) => decideApproval(tx, params.id, body)),
  );
};
