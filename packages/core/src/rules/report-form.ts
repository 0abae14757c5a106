// Turns what a driver typed into a report's figures, with a problem for each field that has one.
import { LIMITS } from "../limits";
import { rules } from "../text/rules";
import type { FigureField, Figures } from "../wire/figures";
import type { ReportStatus } from "../wire/statuses";
import { needsOdometerConfirmation, odometerProblem } from "./odometer";
import { type ReportField, fieldsFor, readFigure } from "./report-fields";
import { type WeightPlan, isWeightUnlikely } from "./weight";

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
    const parsed = readFigure(field, form.typed[field] ?? "");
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
