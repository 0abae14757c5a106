import {
  type Fix,
  LIMITS,
  type LocationPing,
  type PingReceipt,
  checkInSchema,
  knownSpeed,
  locationPingSchema,
  pingBatchSchema,
  pingReceiptSchema,
  text,
  unpackPings,
} from "@haulpost/core";
import type { preValidationHookHandler } from "fastify";
import { z } from "zod";
import { sharedCommit } from "../db/shared-commit";
import { refuse } from "../http/refusal";
import type { Feature } from "../services";
import { dispatchPingRoutes } from "./dispatch-routes";
import { deleteOldPingsHourly } from "./retention";
import { type PingDelivery, storePings } from "./store-pings";

const bodySchema = z.union([
  locationPingSchema,
  z.array(locationPingSchema),
  pingBatchSchema.extend({ clock: checkInSchema.shape.clock }),
]);

/** Before validation, which would otherwise read them all. */
const refuseTooMany: preValidationHookHandler = ({ body }, _reply, done) => {
  const isTooMany = Array.isArray(body) && body.length > LIMITS.pingsPerRequest;
  done(isTooMany ? refuse.tooLarge(text.refusals.tooManyPings) : undefined);
};

function toFix({ lat, lng, accuracyM, speedKmh, at }: LocationPing): Fix {
  return { lat, lng, accuracyM, speedKmh: knownSpeed(speedKmh), at: Date.parse(at) };
}

/** Null for an empty list, which names no task. */
function toDelivery(
  body: z.infer<typeof bodySchema>,
  driverId: string,
  arrivedAt: number,
): PingDelivery | null {
  if ("packed" in body) {
    const pings = unpackPings(body.packed, LIMITS.pingsPerRequest);
    if (pings === null) throw refuse.invalid("packed", "These are not packed pings.");
    if (pings.length > LIMITS.pingsPerRequest) throw refuse.tooLarge(text.refusals.tooManyPings);
    return { taskId: body.taskId, driverId, arrivedAt, pings, clock: body.clock };
  }
  const pings = Array.isArray(body) ? body : [body];
  const taskId = pings[0]?.taskId;
  if (taskId === undefined) return null;
  if (pings.some((ping) => ping.taskId !== taskId)) throw refuse.invalid("taskId", text.refusals.mixedPings);
  return { taskId, driverId, arrivedAt, pings: pings.map(toFix) };
}

export const pingRoutes: Feature = async (app, services) => {
  const { write, pingLog, guards, now } = services;
  const deliver = sharedCommit<PingDelivery, PingReceipt>(write, (tx, all) => storePings(tx, pingLog, all));

  app.post(
    "/pings",
    {
      onRequest: guards.approved,
      preValidation: refuseTooMany,
      compress: false,
      schema: {
        operationId: "sendPings",
        summary: "Send one position, or up to 1,000 for one task",
        body: bodySchema,
        response: { 200: pingReceiptSchema },
      },
    },
    ({ session, body }) => {
      const delivery = toDelivery(body, session.userId, now());
      return delivery ? deliver(delivery) : { stored: 0, skipped: 0 };
    },
  );

  await app.register(dispatchPingRoutes, services);
  deleteOldPingsHourly(app, services);
};
