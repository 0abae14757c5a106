import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { ConfirmDialog } from "../../ui";
import type { ReportForm } from "./use-report-form";

interface Props {
  form: ReportForm;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks whether an odometer reading far above the last one is meant. */
export function OdometerJumpDialog({ form, ...answers }: Props): ReactElement | null {
  const km = form.figures.odometerKm;
  const lastKm = form.lastOdometerKm;
  if (km == null || lastKm === null) return null;
  const words = text.report.odometerJump;
  return (
    <ConfirmDialog
      visible
      title={words.title(km - lastKm)}
      message={words.message(km, lastKm)}
      confirmLabel={words.confirm}
      cancelLabel={words.cancel}
      {...answers}
      testID="long-run"
    />
  );
}
