// Which fields each status needs. The form shows these, and the server demands the same.
import { rules } from "../text/rules";
import type { FigureField } from "../wire/figures";
import type { ReportStatus } from "../wire/statuses";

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

export const MISSING_FIELD_PROBLEMS: Record<ReportField, string> = {
  odometerKm: rules.odometer.blank,
  fuelLevelPct: rules.fuel.blank,
  weightKg: rules.weight.blank,
  waybillNo: rules.waybill.blank,
  photoIds: rules.photos.missing,
};
