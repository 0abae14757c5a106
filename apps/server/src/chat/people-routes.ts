import { driverNameSchema, driverSearchSchema, idSchema } from "@haulpost/core";
import { z } from "zod";
import { doneSchema } from "../http/schemas";
import type { Feature } from "../services";
import { block, listBlocked, unblock } from "./blocks";
import { searchDrivers } from "./name-search";

const driversSchema = z.array(driverNameSchema);

const BLOCK_CHANGES = [
  { method: "PUT", operationId: "blockDriver", summary: "Block a driver", change: block },
  { method: "DELETE", operationId: "unblockDriver", summary: "Unblock a driver", change: unblock },
] as const;

export const peopleRoutes: Feature = async (app, { db, write, guards }) => {
  app.get(
    "/drivers",
    {
      onRequest: guards.approved,
      schema: {
        operationId: "searchDrivers",
        summary: "Find up to 50 approved drivers by the start of any word of their name",
        querystring: driverSearchSchema,
        response: { 200: driversSchema },
      },
    },
    ({ query }) => searchDrivers(db, query.q),
  );

  app.get(
    "/blocks",
    {
      onRequest: guards.approved,
      schema: {
        operationId: "listBlockedDrivers",
        summary: "List the drivers that this driver has blocked",
        response: { 200: driversSchema },
      },
    },
    ({ session }) => listBlocked(db, session.userId),
  );

  for (const { method, operationId, summary, change } of BLOCK_CHANGES) {
    app.route({
      method,
      url: "/blocks/:userId",
      onRequest: guards.approved,
      schema: { operationId, summary, params: z.object({ userId: idSchema }), response: { 200: doneSchema } },
      async handler({ session, params }) {
        await write((tx) => change(tx, session.userId, params.userId));
        return {};
      },
    });
  }
};
