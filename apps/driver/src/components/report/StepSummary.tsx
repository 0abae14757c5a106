import { type ReportStatus, text } from "@haulpost/core";
import type { LucideIcon } from "lucide-react-native";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Flag from "lucide-react-native/icons/flag";
import Truck from "lucide-react-native/icons/truck";
import type { ReactElement } from "react";
import { EmptyHint, Panel } from "../../ui";
import { useTrueNow } from "../../use-client";
import { CargoPanel } from "../tasks/CargoPanel";
import { StopLine } from "../tasks/StopLine";
import { currentStops } from "../tasks/stops";
import type { ReportSubject } from "./use-report-form";

const ICONS: Partial<Record<ReportStatus, LucideIcon>> = { accepted: ClipboardCheck, completed: Flag };

/** For a status with nothing to fill in: what sending it means, and where it leads. */
export function StepSummary({ task, step }: ReportSubject): ReactElement {
  const now = useTrueNow();
  const stops = step.status === "completed" ? [] : currentStops(task);
  const question = text.report.questions[step.status];
  return (
    <>
      {question && <EmptyHint icon={ICONS[step.status] ?? Truck} {...question} />}
      {stops.length > 0 && (
        <Panel>
          {stops.map((stop) => (
            <StopLine key={stop.id} task={task} stop={stop} now={now} />
          ))}
        </Panel>
      )}
      {step.status === "accepted" && <CargoPanel task={task} now={now} />}
    </>
  );
}
