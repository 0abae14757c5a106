import { z } from "zod";
import { idSchema, isoTimeSchema } from "./values";

/** Ranges are left to `isPossiblePing`, so that one impossible ping is skipped without refusing the rest. */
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
