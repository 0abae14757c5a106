// Which fields each status needs, and how each is typed. The form shows these, and the server demands the same.
import type { z } from "zod";
import { rules } from "../text/rules";
import { type FigureField, type Figures, figuresSchema } from "../wire/figures";
import type { ReportStatus } from "../wire/statuses";
import { type Parsed, readWith } from "./parsed";
import { readTypedNumber } from "./typed-number";

export type ReportField = FigureField | "photoIds";

const ON_ARRIVAL = ["odometerKm", "fuelLevelPct"] as const;
const CARGO_FIELDS = ["weightKg", "waybillNo", "photoIds"] as const;

const FIELDS_AT_POINT: Partial<Record<ReportStatus, readonly ReportField[]>> = {
  arrived_at_loading: ON_ARRIVAL,
  loaded: CARGO_FIELDS,
  arrived_at_unloading: ON_ARRIVAL,
  unloaded: CARGO_FIELDS,
};

export const fieldsFor = (status: ReportStatus): readonly ReportField[] => FIELDS_AT_POINT[status] ?? [];

export const isReportedAtPoint = (status: ReportStatus): boolean => status in FIELDS_AT_POINT;

interface FigureRule {
  typedAs: "decimal" | "numeric" | "code";
  /** What a driver may type beside the number. */
  unit?: RegExp;
  blank: string;
}

export const FIGURE_RULES: Record<FigureField, FigureRule> = {
  odometerKm: { typedAs: "numeric", unit: /(km|км)\.?$/i, blank: rules.odometer.blank },
  fuelLevelPct: { typedAs: "numeric", unit: /^%|%$/, blank: rules.fuel.blank },
  weightKg: { typedAs: "decimal", unit: /(kgs?|кг)\.?$/i, blank: rules.weight.blank },
  waybillNo: { typedAs: "code", blank: rules.waybill.blank },
};

export const missingFieldProblem = (field: ReportField): string =>
  field === "photoIds" ? rules.photos.missing : FIGURE_RULES[field].blank;

export function readFigure(field: FigureField, typed: string): Parsed<Figures[FigureField]> {
  const { typedAs, unit = "", blank } = FIGURE_RULES[field];
  const schema: z.ZodType<Figures[FigureField]> = figuresSchema.shape[field];
  const bare = typed.trim().replace(unit, "");
  if (bare === "") return { ok: false, problem: blank };
  // Keyboards and pasted documents turn "-" into a dash that looks the same.
  if (typedAs === "code")
    return readWith(schema, bare.replace(/[\u2010-\u2015\u2212]/g, "-").replace(/\p{Cf}/gu, ""));
  const parsed = readTypedNumber(bare);
  return parsed.ok ? readWith(schema, parsed.value) : parsed;
}
