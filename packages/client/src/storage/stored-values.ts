// Stored shapes are not wire shapes: they check no rule, so a stricter rule never makes a record unreadable.
// A new field needs a default or a migration, which the released stores in the tests enforce.
import type { Figures } from "@haulpost/core";
import { z } from "zod";

/** A shape `satisfies` this, so that the compiler names a field that would be dropped on reading. */
export type EveryField<Value> = { [Field in keyof Required<Value>]: z.ZodType<Value[Field]> };

export const storedPhotoSchema = z.object({
  id: z.string(),
  takenAt: z.string(),
  width: z.number(),
  height: z.number(),
});

export const storedStopSchema = z.object({ address: z.string(), lat: z.number(), lng: z.number() });

export const storedFiguresSchema = z.object({
  odometerKm: z.number().nullable(),
  fuelLevelPct: z.number().nullable(),
  weightKg: z.number().nullable(),
  waybillNo: z.string().nullable(),
} satisfies EveryField<Figures>);
