import { type FigureField, type ReportField, fieldsFor, formatDayAndTime, text } from "@haulpost/core";
import { Fragment, type ReactElement, type Ref, useImperativeHandle, useRef } from "react";
import { type InputHandle, PillButton, useNow } from "../../ui";
import { useWriteToDispatcher } from "../chat/use-write-to-dispatcher";
import { PhotoField } from "../PhotoField";
import { FigureInput } from "./FigureInput";
import type { ReportForm, ReportSubject } from "./use-report-form";

export interface ReportFieldsHandle {
  focus(field: FigureField): void;
}

interface Props {
  subject: ReportSubject;
  form: ReportForm;
  onPhotoBusyChange: (isBusy: boolean) => void;
  ref: Ref<ReportFieldsHandle>;
}

const isFigure = (field: ReportField): field is FigureField => field !== "photoIds";

/** The fields that this step needs, and no others. */
export function ReportFields({ subject, form, onPhotoBusyChange, ref }: Props): ReactElement {
  const { task, step, corrects } = subject;
  // A report made on a truck that the task has since left keeps that truck, whose plate the phone no longer has.
  const plate = (step.vehicleId ?? task.vehicleId) === task.vehicleId ? task.vehiclePlate : null;
  const now = useNow();
  const writeToDispatcher = useWriteToDispatcher();
  const inputs = useRef<Partial<Record<FigureField, InputHandle | null>>>({});
  const focus = (field: FigureField): void => inputs.current[field]?.focus();
  useImperativeHandle(ref, () => ({ focus }));

  const goOnTo = (field?: FigureField): void => (field ? focus(field) : form.moveTo());

  const { lastOdometerKm } = form;
  const { weightKg = null, odometerKm = null, fuelLevelPct = null } = form.figures;
  const { echo, odometerMessage } = text.report;
  const echoes: Partial<Record<FigureField, string | null>> = {
    weightKg: echo.weight(weightKg, task.plannedMassKg),
    odometerKm: echo.odometer(odometerKm, lastOdometerKm),
    fuelLevelPct: echo.fuel(fuelLevelPct),
  };
  // The last reading may be the wrong one, and only the dispatcher can change that.
  const odometerDispute =
    odometerKm !== null && lastOdometerKm !== null && form.shownProblem("odometerKm")
      ? odometerMessage(
          task.number,
          odometerKm,
          lastOdometerKm,
          corrects && formatDayAndTime(corrects.report.at, now),
        )
      : null;

  const fields = fieldsFor(step.status);
  const figures = fields.filter(isFigure);
  return (
    <>
      {figures.map((field, index) => (
        <Fragment key={field}>
          <FigureInput
            ref={(input) => void (inputs.current[field] = input)}
            field={field}
            labelNote={field === "odometerKm" ? plate : null}
            isLast={index === figures.length - 1}
            value={form.draft.typed[field] ?? ""}
            hint={echoes[field]}
            error={form.shownProblem(field)}
            onChangeText={(typed) => form.type(field, typed)}
            onFocus={() => form.moveTo(field)}
            onSubmitEditing={() => goOnTo(figures[index + 1])}
          />
          {field === "odometerKm" && odometerDispute !== null && (
            <PillButton
              look="outlined"
              compact
              label={text.report.writeToDispatcher}
              onPress={() => writeToDispatcher(odometerDispute)}
            />
          )}
        </Fragment>
      ))}
      {fields.includes("photoIds") && (
        <PhotoField
          form={form.formRef}
          problem={form.shownProblem("photoIds")}
          onBusyChange={onPhotoBusyChange}
        />
      )}
    </>
  );
}
