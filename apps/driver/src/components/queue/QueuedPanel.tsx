import type { OutboxItem } from "@haulpost/client";
import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { Panel } from "../../ui";
import { ReportSummary } from "../ReportSummary";
import { FailedItemActions } from "./FailedItemActions";
import { describeItem } from "./queued-item";
import { QueuedState } from "./QueuedState";

/** An unsent report with all of its data, so that a driver can always read it out or pass it on. */
export function QueuedPanel({ item, now }: { item: OutboxItem; now: number }): ReactElement {
  const { title, details } = describeItem(item, now);
  return (
    <Panel testID="queued-item">
      <ReportSummary
        title={title}
        syncState={item.syncState}
        details={details}
        photoIds={item.photos.map(({ id }) => id)}
      >
        <QueuedState item={item} />
        {item.failure && (
          <FailedItemActions
            itemId={item.id}
            message={text.queue.dispatcherMessage([title, ...details].join(" · "), item.failure.message)}
          />
        )}
      </ReportSummary>
    </Panel>
  );
}
