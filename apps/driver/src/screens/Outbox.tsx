// Everything saved on this phone that the dispatcher does not have yet, and why.
import { text } from "@haulpost/core";
import CheckCheck from "lucide-react-native/icons/check-check";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { client } from "../client";
import { useDriver } from "../use-client";
import { FailedItemActions } from "../components/queue/FailedItemActions";
import { canGo } from "../components/queue/queued-item";
import { QueuedPanel } from "../components/queue/QueuedPanel";
import { SendNowFooter } from "../components/queue/SendNowFooter";
import { ReportSummary } from "../components/ReportSummary";
import { RefusedReports } from "../components/tasks/RefusedReports";
import type { StackProps } from "../navigation/routes";
import { EmptyHint, PageFrame, Panel, SectionLabel, useNow } from "../ui";

export function Outbox({ navigation }: StackProps<"Outbox">): ReactElement {
  const driver = useDriver();
  const items = useStore(driver.outbox.store, (state) => state.items);
  const unreadable = useStore(driver.outbox.store, (state) => state.unreadable);
  const pingCount = useStore(driver.outbox.store, (state) => state.pingCount);
  const isOnline = useStore(client.connection.store, (state) => state.isOnline);
  const now = useNow();
  const words = text.queue;

  const failed = items.filter((item) => item.syncState === "failed");
  const pending = items.filter((item) => item.syncState === "pending");
  const hasFailed = failed.length + unreadable.length > 0;
  const hasPending = pending.length + pingCount > 0;

  return (
    <PageFrame
      title={words.title}
      subtitle={isOnline ? undefined : text.common.offline}
      onBack={navigation.goBack}
      footer={(items.some(canGo) || pingCount > 0) && <SendNowFooter />}
      testID="outbox"
    >
      {!hasFailed && !hasPending && <EmptyHint icon={CheckCheck} {...words.empty} />}

      {hasFailed && <SectionLabel>{words.sections.failed}</SectionLabel>}
      {[...new Set(failed.flatMap(({ report }) => report.taskId ?? []))].map((taskId) => (
        <RefusedReports key={taskId} taskId={taskId} />
      ))}
      {failed.map((item) => (
        <QueuedPanel key={item.id} item={item} now={now} />
      ))}
      {unreadable.map(({ id, kind, refusal }) => (
        <Panel key={id} testID="unreadable-item">
          <ReportSummary
            title={words.unreadable[refusal === null ? kind : "refusedPings"]}
            syncState="failed"
            details={[refusal ?? words.unreadable.hint]}
          >
            <FailedItemActions itemId={id} message={words.unreadable.message} />
          </ReportSummary>
        </Panel>
      ))}

      {hasPending && <SectionLabel>{words.sections.pending}</SectionLabel>}
      {pending.map((item) => (
        <QueuedPanel key={item.id} item={item} now={now} />
      ))}
      {pingCount > 0 && (
        <Panel testID="queued-positions">
          <ReportSummary
            title={words.positions(pingCount)}
            syncState="pending"
            details={[words.positionsHint]}
          />
        </Panel>
      )}
    </PageFrame>
  );
}
