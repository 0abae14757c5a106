import { type ReportStatus, text } from "@haulpost/core";
import type { LucideIcon } from "lucide-react-native";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Flag from "lucide-react-native/icons/flag";
import Truck from "lucide-react-native/icons/truck";
import type { ReactElement } from "react";
import { EmptyHint, Panel, useNow } from "../../ui";
import { CargoPanel } from "../tasks/CargoPanel";
import { StopLine } from "../tasks/StopLine";
import { currentStop } from "../tasks/stops";
import type { ReportSubject } from "./use-report-form";

const ICONS: Partial<Record<ReportStatus, LucideIcon>> = { accepted: ClipboardCheck, completed: Flag };

/** For a status with nothing to fill in: what sending it means, and where it leads. */
export function StepSummary({ task, step }: ReportSubject): ReactElement {
  const now = useNow();
  const stop = step.status === "completed" ? undefined : currentStop(task);
  const question = text.report.questions[step.status];
  return (
    <>
      {question && <EmptyHint icon={ICONS[step.status] ?? Truck} {...question} />}
      {stop && (
        <Panel>
          <StopLine task={task} stop={stop} now={now} />
        </Panel>
      )}
      {step.status === "accepted" && <CargoPanel task={task} now={now} />}
    </>
  );
}
