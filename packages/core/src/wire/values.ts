// The small values that every message is built from.
import { z } from "zod";
import { rules } from "../text/rules";

const YEAR_10000 = Date.UTC(10_000, 0);

export const isStorableTime = (ms: number): boolean => ms >= 0 && ms < YEAR_10000;

export const idSchema = z.guid("Expected a UUID.").toLowerCase();

/** ISO 8601 also allows 08:00+01:00, as Java writes it, and the offsets +0100 and +01. */
const spelledInFull = (at: string): string =>
  at
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00")
    .replace(/(:[\d.]+[+-]\d\d)(\d\d)?$/, (_all, upToHours, minutes = "00") => `${upToHours}:${minutes}`);

export const isoTimeSchema = z
  .string()
  .overwrite(spelledInFull)
  .check(
    z.iso.datetime({
      offset: true,
      error: "Expected an ISO 8601 time with an offset, like 2027-01-06T14:30:00Z.",
    }),
  );
export const timeSchema = isoTimeSchema.refine(
  (at) => isStorableTime(Date.parse(at)),
  "Expected a time from 1970 on.",
);

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({ lat: latSchema, lng: lngSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** PostgreSQL refuses NUL, and half a surrogate pair has no UTF-8 form. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text, which may be empty. Its length is counted in characters, so an emoji is one. */
export const freeText = (max: number): z.ZodString =>
  z
    .string()
    .trim()
    .refine(
      (value) => value.length <= max || (value.length <= 2 * max && [...value].length <= max),
      rules.text.tooLong(max),
    )
    .refine((value) => !UNSTORABLE.test(value), rules.text.unstorable)
    .meta({ maxLength: max });

export const filledText = (max: number): z.ZodString => freeText(max).min(1, rules.text.blank);

/** A position is optional, but never half given. */
export const hasWholePosition = ({ lat, lng }: { lat?: number | null; lng?: number | null }): boolean =>
  (lat == null) === (lng == null);

export const acknowledgementSchema = z.object({ id: idSchema });

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
