import { nearbyPlaceSchema, placesQuerySchema } from "@haulpost/core";
import { z } from "zod";
import type { Feature } from "../services";
import { NEAREST_COUNT, findNearest } from "./nearest";

export const placeRoutes: Feature = async (app, { db, guards }) => {
  app.get(
    "/places",
    {
      onRequest: guards.approved,
      schema: {
        operationId: "listNearbyPlaces",
        summary: `List the ${NEAREST_COUNT} nearest road services, nearest first`,
        querystring: placesQuerySchema,
        response: { 200: z.array(nearbyPlaceSchema) },
      },
    },
    async ({ query }) =>
      (await findNearest(db, query)).map(({ row, metres }) => ({
        ...row,
        openNow: row.openNow === null ? undefined : row.openNow === 1,
        distanceM: Math.round(metres),
      })),
  );
};
