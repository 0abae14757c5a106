import {
  currentPositionSchema,
  pingPageQuerySchema,
  pingPageSchema,
  positionSchema,
  trackLineSchema,
} from "@haulpost/core";
import { z } from "zod";
import { sendInPieces, sendList } from "../http/json-stream";
import { idParamsSchema } from "../http/schemas";
import type { Feature } from "../services";
import { findTaskRow, requireTask } from "../tasks/task-rows";
import { readPositions } from "./positions";
import { readPingPage } from "./served-pings";
import { readTrack, trackAsGeoJson, trackAsJson } from "./track";

export const dispatchPingRoutes: Feature = async (app, services) => {
  const { db, guards } = services;

  app.get(
    "/dispatch/pings",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "readPings",
        summary: "Every position once, in order of arrival",
        querystring: pingPageQuerySchema,
        response: { 200: pingPageSchema },
      },
    },
    ({ query }) => readPingPage(db, query.after, query.limit),
  );

  app.get(
    "/dispatch/positions",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "listPositions",
        summary: "The current position on each active task",
        response: { 200: z.array(currentPositionSchema) },
      },
    },
    (_request, reply) => sendList(reply, currentPositionSchema, readPositions(services)),
  );

  app.get(
    "/dispatch/tasks/:id/track",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "readTrack",
        summary: "A task's positions in time order, as a list or as GeoJSON",
        params: idParamsSchema,
        querystring: z.object({ format: z.enum(["json", "geojson"]).default("json") }),
        response: { 200: z.union([z.array(positionSchema), trackLineSchema]) },
      },
    },
    async ({ params, query }, reply) => {
      const { id } = requireTask(await findTaskRow(db, params.id));
      const track = readTrack(services, id);
      return query.format === "json"
        ? sendInPieces(reply, trackAsJson(track))
        : sendInPieces(reply, trackAsGeoJson(id, track), "application/geo+json");
    },
  );
};
