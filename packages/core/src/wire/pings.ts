import { z } from "zod";
import { cursorSchema, upTo } from "./paging";
import { taskStatusSchema } from "./statuses";
import { idSchema, isoTimeSchema } from "./values";

/** Ranges are left to `isPossibleFix`, so that one impossible ping is skipped without refusing the rest. */
export const locationPingSchema = z.object({
  taskId: idSchema,
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  speedKmh: z.number().nullish(),
  at: isoTimeSchema,
});
export type LocationPing = z.infer<typeof locationPingSchema>;

export const pingReceiptSchema = z.object({ stored: z.number(), skipped: z.number() });
export type PingReceipt = z.infer<typeof pingReceiptSchema>;

export const positionSchema = locationPingSchema.extend({
  taskId: z.string(),
  driverId: z.string(),
  at: z.string(),
});
export type Position = z.infer<typeof positionSchema>;

export const currentPositionSchema = positionSchema.extend({
  vehicleId: z.string().nullable(),
  status: taskStatusSchema,
});
export type CurrentPosition = z.infer<typeof currentPositionSchema>;

export const pingPageQuerySchema = z.object({
  after: cursorSchema,
  limit: upTo(1000, z.coerce.number().int().min(1)).default(1000),
});

export const pingPageSchema = z.object({
  pings: z.array(positionSchema),
  next: z.int().meta({ format: "int64" }),
});
export type PingPage = z.infer<typeof pingPageSchema>;

const lngLatSchema = z.array(z.number());

/** A track as a GeoJSON Feature, with the time of each of its positions. */
export const trackLineSchema = z.object({
  type: z.literal("Feature"),
  geometry: z
    .union([
      z.object({ type: z.literal("LineString"), coordinates: z.array(lngLatSchema) }),
      z.object({ type: z.literal("Point"), coordinates: lngLatSchema }),
    ])
    .nullable(),
  properties: z.object({ taskId: z.string(), times: z.array(z.string()) }),
});
