import {
  LIMITS,
  type PingReceipt,
  locationPingSchema,
  pingReceiptSchema,
  positionSchema,
  text,
  trackLineSchema,
} from "@haulpost/core";
import type { preValidationHookHandler } from "fastify";
import { z } from "zod";
import { sharedCommit } from "../db/shared-commit";
import { refuse } from "../http/refusal";
import { idParamsSchema } from "../http/schemas";
import type { Feature } from "../services";
import { findTaskRow, requireTask } from "../tasks/task-rows";
import { readPositions, readTrack, toTrackLine } from "./read-pings";
import { type PingDelivery, storePings } from "./store-pings";

const refuseTooMany: preValidationHookHandler = ({ body }, _reply, done) => {
  const isTooMany = Array.isArray(body) && body.length > LIMITS.pingsPerRequest;
  done(isTooMany ? refuse.tooLarge(text.refusals.tooManyPings) : undefined);
};

export const pingRoutes: Feature = async (app, { db, write, guards, now }) => {
  const deliver = sharedCommit<PingDelivery, PingReceipt>(write, storePings);

  app.post(
    "/pings",
    {
      onRequest: guards.approved,
      preValidation: refuseTooMany,
      schema: {
        summary: "Send one position, or up to 1,000 for one task",
        body: z.union([locationPingSchema, z.array(locationPingSchema)]),
        response: { 200: pingReceiptSchema },
      },
    },
    ({ session, body }) => {
      const pings = Array.isArray(body) ? body : [body];
      const taskId = pings[0]?.taskId;
      if (taskId === undefined) return { stored: 0, skipped: 0 };
      if (pings.some((ping) => ping.taskId !== taskId))
        throw refuse.invalid("taskId", text.refusals.mixedPings);
      return deliver({ taskId, driverId: session.userId, pings, arrivedAt: now() });
    },
  );

  app.get(
    "/dispatch/positions",
    {
      onRequest: guards.dispatch,
      schema: {
        summary: "The current position on each active task",
        response: { 200: z.array(positionSchema) },
      },
    },
    () => readPositions(db),
  );

  app.get(
    "/dispatch/tasks/:id/track",
    {
      onRequest: guards.dispatch,
      schema: {
        summary: "A task's positions in time order, as a list or as GeoJSON",
        params: idParamsSchema,
        querystring: z.object({ format: z.enum(["json", "geojson"]).default("json") }),
        response: { 200: z.union([z.array(positionSchema), trackLineSchema]) },
      },
    },
    async ({ params, query }, reply) => {
      const task = requireTask(await findTaskRow(db, params.id));
      const track = await readTrack(db, task.id);
      if (query.format === "json") return track;
      reply.type("application/geo+json");
      return toTrackLine(task.id, track);
    },
  );
};
