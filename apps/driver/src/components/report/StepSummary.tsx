import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { AppText, Panel, useNow } from "../../ui";
import { CargoPanel } from "../tasks/CargoPanel";
import { StopLine } from "../tasks/StopLine";
import { currentStop } from "../tasks/stops";
import type { ReportSubject } from "./use-report-form";

/** For a status with nothing to fill in: what sending it means, and where it leads. */
export function StepSummary({ task, step }: ReportSubject): ReactElement {
  const now = useNow();
  const stop = step.status === "completed" ? undefined : currentStop(task);
  return (
    <>
      <AppText>{text.report.meanings[step.status]}</AppText>
      {stop && (
        <Panel>
          <StopLine task={task} stop={stop} now={now} />
        </Panel>
      )}
      {(step.status === "accepted" || !stop) && <CargoPanel task={task} now={now} />}
    </>
  );
}
