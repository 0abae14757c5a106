// Turns what a driver typed into a report's figures, with a problem for each field that has one.
import type { z } from "zod";
import { LIMITS } from "../limits";
import { rules } from "../text/rules";
import {
  type FigureField,
  type Figures,
  fuelLevelPctSchema,
  odometerKmSchema,
  waybillNoSchema,
  weightKgSchema,
} from "../wire/figures";
import type { ReportStatus } from "../wire/statuses";
import { needsOdometerConfirmation, odometerProblem } from "./odometer";
import { type Parsed, readWith } from "./parsed";
import { MISSING_FIELD_PROBLEMS, type ReportField, fieldsFor } from "./report-fields";
import { readTypedNumber } from "./typed-number";
import { type WeightPlan, isWeightUnlikely } from "./weight";

type NumberField = Exclude<FigureField, "waybillNo">;

const NUMBER_FIELDS: Record<NumberField, { unit: RegExp; schema: z.ZodType<number> }> = {
  weightKg: { unit: /(kgs?|кг)\.?$/i, schema: weightKgSchema },
  odometerKm: { unit: /(km|км)\.?$/i, schema: odometerKmSchema },
  fuelLevelPct: { unit: /^%|%$/, schema: fuelLevelPctSchema },
};

export function readNumberField(field: NumberField, typed: string): Parsed<number> {
  const { unit, schema } = NUMBER_FIELDS[field];
  const digits = typed.trim().replace(unit, "");
  if (digits === "") return { ok: false, problem: MISSING_FIELD_PROBLEMS[field] };
  const parsed = readTypedNumber(digits);
  return parsed.ok ? readWith(schema, parsed.value) : parsed;
}

/** Keyboards and pasted documents turn "-" into a dash that looks the same. */
export const readWaybill = (typed: string): Parsed<string> =>
  readWith(waybillNoSchema, typed.replace(/[\u2010-\u2015\u2212]/g, "-").replace(/\p{Cf}/gu, ""));

export type TypedFigures = Partial<Record<FigureField, string>>;

export interface ParsedReportForm {
  /** Every figure that could be read, so the form can echo it. */
  figures: Figures;
  /** Empty when the report may be sent. */
  problems: Partial<Record<ReportField, string>>;
  /** The odometer is a readable number, but below the last reading. */
  isOdometerBehind: boolean;
  needsConfirmation: boolean;
}

export function readReportForm(form: {
  status: ReportStatus;
  typed: TypedFigures;
  photoCount: number;
  lastOdometerKm: number | null;
  weightPlan?: WeightPlan;
}): ParsedReportForm {
  const figures: Figures = {};
  const problems: ParsedReportForm["problems"] = {};
  for (const field of fieldsFor(form.status)) {
    if (field === "photoIds") {
      if (form.photoCount === 0) problems.photoIds = rules.photos.missing;
      if (form.photoCount > LIMITS.photosPerReport) problems.photoIds = rules.photos.tooMany;
      continue;
    }
    const typed = form.typed[field] ?? "";
    const parsed = field === "waybillNo" ? readWaybill(typed) : readNumberField(field, typed);
    if (parsed.ok) Object.assign(figures, { [field]: parsed.value });
    else problems[field] = parsed.problem;
  }

  const { odometerKm: km, weightKg: kg } = figures;
  const isUnlikely = kg != null && form.weightPlan !== undefined && isWeightUnlikely(kg, form.weightPlan);
  const behind = km == null ? null : odometerProblem(km, form.lastOdometerKm);
  if (behind !== null) problems.odometerKm = behind;
  return {
    figures,
    problems,
    isOdometerBehind: behind !== null,
    needsConfirmation: isUnlikely || (km != null && needsOdometerConfirmation(km, form.lastOdometerKm)),
  };
}
