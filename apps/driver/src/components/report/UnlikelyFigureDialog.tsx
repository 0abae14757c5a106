import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { ConfirmDialog } from "../../ui";
import type { ReportForm } from "./use-report-form";

interface Props {
  form: ReportForm;
  onConfirm: () => void;
  onCancel: () => void;
}

const { odometerJump, unlikelyWeight } = text.report;

/** Asks whether an unlikely weight, or an odometer reading far above the last one, is meant. */
export function UnlikelyFigureDialog({ form, ...answers }: Props): ReactElement | null {
  const { odometerKm: km, weightKg: kg } = form.figures;
  const lastKm = form.lastOdometerKm;
  const shared = { visible: true, confirmLabel: odometerJump.confirm, ...answers };
  if (kg != null)
    return (
      <ConfirmDialog
        title={unlikelyWeight.title(kg)}
        message={unlikelyWeight.message(form.weightPlan)}
        cancelLabel={unlikelyWeight.cancel}
        {...shared}
        testID="unlikely-weight"
      />
    );
  if (km == null || lastKm === null) return null;
  return (
    <ConfirmDialog
      title={odometerJump.title(km - lastKm)}
      message={odometerJump.message(km, lastKm)}
      cancelLabel={odometerJump.cancel}
      {...shared}
      testID="long-run"
    />
  );
}
