// The figures a report can carry. The form, the server and the dispatcher's corrections all pass through these.
import { z } from "zod";
import { LIMITS } from "../limits";
import { rules } from "../text/rules";
import { idSchema } from "./values";

export const weightKgSchema = z
  .number()
  .gt(0, rules.weight.zero)
  .max(LIMITS.weightKg, rules.weight.tooHeavy)
  .refine((kg) => Math.round(kg * 10) / 10 === kg, rules.weight.tooPrecise);

export const odometerKmSchema = z
  .number()
  .min(0, rules.number.negative)
  .max(LIMITS.odometerKm, rules.odometer.tooHigh)
  .int(rules.odometer.notWhole);

export const fuelLevelPctSchema = z
  .number()
  .min(0, rules.fuel.outOfRange)
  .max(100, rules.fuel.outOfRange)
  .int(rules.fuel.notWhole);

// A mark belongs to the letter before it: Devanagari and Thai vowels have no composed form.
const OUTSIDE_WAYBILL = /[^\p{L}\p{M}\p{Nd}/-]|(?:^|[^\p{L}\p{M}])\p{M}/u;

export const waybillNoSchema = z
  .string()
  .trim()
  .normalize("NFC")
  .min(1, rules.waybill.blank)
  .superRefine((value, context) => {
    const stray = OUTSIDE_WAYBILL.exec(value)?.[0];
    if (stray !== undefined) context.addIssue(rules.waybill.strayCharacter(stray));
    else if ([...value].length > LIMITS.waybillChars) context.addIssue(rules.waybill.tooLong);
  });

export const figuresSchema = z.object({
  odometerKm: odometerKmSchema.nullish(),
  fuelLevelPct: fuelLevelPctSchema.nullish(),
  weightKg: weightKgSchema.nullish(),
  waybillNo: waybillNoSchema.nullish(),
});
export type Figures = z.infer<typeof figuresSchema>;
export type FigureField = keyof Figures;

/** As the server holds them: null where a report has none, and not checked against rules made since. */
export const heldFiguresSchema = z.object({
  odometerKm: z.number().nullable(),
  fuelLevelPct: z.number().nullable(),
  weightKg: z.number().nullable(),
  waybillNo: z.string().nullable(),
} satisfies Record<FigureField, z.ZodType>);
type HeldFigures = z.infer<typeof heldFiguresSchema>;

const FIGURE_FIELDS = figuresSchema.keyof().options;

export const heldFiguresOf = (report: Figures): HeldFigures =>
  Object.fromEntries(FIGURE_FIELDS.map((field) => [field, report[field] ?? null])) as HeldFigures;

export const photoIdsSchema = z
  .array(idSchema)
  .max(LIMITS.photosPerReport, rules.photos.tooMany)
  .refine((ids) => new Set(ids).size === ids.length, rules.photos.repeated);

export const uploadedPhotoIdsSchema = photoIdsSchema
  .nullish()
  .describe(
    "Those of `photoIds` whose upload was acknowledged. If one is gone, even a report that comes too late gets `photo_missing` first.",
  );
