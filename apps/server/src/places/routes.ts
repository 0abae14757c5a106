import {
  type NearbyPlace,
  type PlacesQuery,
  metresBetween,
  nearbyPlaceSchema,
  placesQuerySchema,
} from "@haulpost/core";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import type { Feature } from "../services";
import { type PlaceIndex, buildPlaceIndex, nearestIds } from "./place-index";

const NEAREST_COUNT = 50;

export const placeRoutes: Feature = async (app, { db, guards }) => {
  // Queries that arrive during a build share it, and a failed build is not kept.
  const indexByRevision = new LRUCache<number, PlaceIndex>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: () => buildPlaceIndex(db),
  });

  async function findNearest(query: PlacesQuery): Promise<NearbyPlace[]> {
    const { revision } = await db.selectFrom("placesRevision").select("revision").executeTakeFirstOrThrow();
    const placeIds = nearestIds(await indexByRevision.forceFetch(revision), query, NEAREST_COUNT);
    if (placeIds.length === 0) return [];
    const rows = await db.selectFrom("places").selectAll().where("placeId", "in", placeIds).execute();
    return rows
      .map((row) => ({ row, metres: metresBetween(query, row) }))
      .sort((a, b) => a.metres - b.metres)
      .map(({ row, metres }) => ({
        ...row,
        openNow: row.openNow === null ? undefined : row.openNow === 1,
        distanceM: Math.round(metres),
      }));
  }

  app.get(
    "/places",
    {
      onRequest: guards.approved,
      schema: {
        summary: `List the ${NEAREST_COUNT} nearest road services, nearest first`,
        querystring: placesQuerySchema,
        response: { 200: z.array(nearbyPlaceSchema) },
      },
    },
    ({ query }) => findNearest(query),
  );
};
