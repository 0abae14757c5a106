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

export const placesQuerySchema = z.object({
  lat: z.preprocess(Number, latSchema),
  lng: z.preprocess(Number, lngSchema),
  category: placeCategorySchema.optional(),
});
export type PlacesQuery = z.infer<typeof placesQuerySchema>;
