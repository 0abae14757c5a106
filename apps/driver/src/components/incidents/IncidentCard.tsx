import type { IncidentView } from "@haulpost/client";
import { formatDayAndTime, text } from "@haulpost/core";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { AppText, Banner, Panel } from "../../ui";
import { QueuedState } from "../queue/QueuedState";
import { ReportSummary } from "../ReportSummary";

const { types, task, history: words } = text.incidents;

export function IncidentCard({ incident, now }: { incident: IncidentView; now: number }): ReactElement {
  const { type, at, taskNumber, lat, lng, comment, photoIds, syncState, queued } = incident;
  const details = [
    [formatDayAndTime(at, now), taskNumber && task(taskNumber)].filter(Boolean).join(" · "),
    lat === null || lng === null ? words.noPosition : text.queue.madeAt({ lat, lng }),
  ];
  return (
    <Panel testID="incident">
      {syncState === "pending" && !queued?.announced && (
        <Banner
          tone="warning"
          icon={Clock}
          title={words.unsent}
          message={words.unsentHint}
          testID="incident-unsent"
        />
      )}
      <ReportSummary title={types[type]} syncState={syncState} details={details} photoIds={photoIds}>
        {!!comment && <AppText selectable>{comment}</AppText>}
        {queued && <QueuedState item={queued} />}
      </ReportSummary>
    </Panel>
  );
}
