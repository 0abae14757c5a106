import { z } from "zod";
import { latSchema, lngSchema } from "./values";

export const placeCategorySchema = z.enum(["fuel", "repair", "tyres", "parking"]);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

export const placeSchema = z.object({
  placeId: z.string(),
  name: z.string(),
  category: placeCategorySchema,
  lat: z.number(),
  lng: z.number(),
  openNow: z.boolean().optional().describe("Given only when it is known."),
  source: z.enum(["openstreetmap", "csv", "sample"]),
});
export type Place = z.infer<typeof placeSchema>;

export const nearbyPlaceSchema = placeSchema.extend({
  distanceM: z.number().describe("In a straight line."),
});
export type NearbyPlace = z.infer<typeof nearbyPlaceSchema>;

// Not `z.coerce`, which would read an empty parameter as the equator.
const fromQuery = (degrees: z.ZodNumber): z.ZodType<number> =>
  z.preprocess(
    (value) => (typeof value === "string" && value.trim() !== "" ? Number(value) : value),
    degrees,
  );

export const placesQuerySchema = z.object({
  lat: fromQuery(latSchema),
  lng: fromQuery(lngSchema),
  category: z.preprocess((value) => value || undefined, placeCategorySchema.optional()),
});
export type PlacesQuery = z.infer<typeof placesQuerySchema>;
