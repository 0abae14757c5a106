import {
  approvalDecisionSchema,
  approvalSchema,
  dispatchVehicleSchema,
  driverInputSchema,
  odometerInputSchema,
  userSchema,
  vehicleInputSchema,
} from "@haulpost/core";
import { z } from "zod";
import { listAllUsers, readUser } from "../accounts/users";
import { sendList } from "../http/json-stream";
import { idParamsSchema } from "../http/schemas";
import type { Feature } from "../services";
import { decideApproval, saveDriver } from "./drivers";
import { listVehicles, readVehicle, recordReading, saveVehicle } from "./vehicles";

export const fleetRoutes: Feature = async (app, services) => {
  const { db, write, guards, now } = services;

  app.put(
    "/dispatch/vehicles/:id",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "saveVehicle",
        summary: "Add or edit a vehicle",
        params: idParamsSchema,
        body: vehicleInputSchema,
        response: { 200: dispatchVehicleSchema },
      },
    },
    ({ params, body }) => write((tx) => saveVehicle(tx, params.id, body)),
  );

  app.get(
    "/dispatch/vehicles",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "listVehicles",
        summary: "List vehicles by plate",
        response: { 200: z.array(dispatchVehicleSchema) },
      },
    },
    (_request, reply) => sendList(reply, dispatchVehicleSchema, listVehicles(db)),
  );

  app.get(
    "/dispatch/vehicles/:id",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "readVehicle",
        summary: "One vehicle, with its last odometer reading",
        params: idParamsSchema,
        response: { 200: dispatchVehicleSchema },
      },
    },
    ({ params }) => readVehicle(db, params.id),
  );

  app.post(
    "/dispatch/vehicles/:id/odometer",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "recordOdometer",
        summary: "Record an odometer reading, which may be lower than the last",
        params: idParamsSchema,
        body: odometerInputSchema,
        response: { 200: dispatchVehicleSchema },
      },
    },
    ({ params, body }) => write((tx) => recordReading(tx, params.id, body, now())),
  );

  app.get(
    "/dispatch/drivers/:id",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "readDriver",
        summary: "One driver",
        params: idParamsSchema,
        response: { 200: userSchema },
      },
    },
    ({ params }) => readUser(db, params.id),
  );

  app.put(
    "/dispatch/drivers/:id",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "saveDriver",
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
        operationId: "listDrivers",
        summary: "List drivers, oldest account first",
        querystring: z.object({ approval: approvalSchema.optional() }),
        response: { 200: z.array(userSchema) },
      },
    },
    ({ query }, reply) => sendList(reply, userSchema, listAllUsers(db, query.approval)),
  );

  app.post(
    "/dispatch/drivers/:id/approval",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "decideApproval",
        summary: "Approve or reject a driver",
        params: idParamsSchema,
        body: approvalDecisionSchema,
        response: { 200: userSchema },
      },
    },
    ({ params, body }) => write((tx) => decideApproval(tx, params.id, body)),
  );
};
