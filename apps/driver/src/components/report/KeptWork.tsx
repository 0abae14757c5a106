import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { AppText, Panel, SectionLabel, useNow } from "../../ui";
import { useDriver } from "../../use-client";
import { describeItem } from "../queue/queued-item";
import { ReportSummary } from "../ReportSummary";
import { UnsentForm } from "./UnsentForm";

/** All that a driver who has lost approval had not yet sent. It can be read here, and waits as it is. */
export function KeptWork(): ReactElement | null {
  const { outbox, drafts } = useDriver();
  const items = useStore(outbox.store, (state) => state.items);
  const forms = useStore(drafts.store, (state) => state.unsent);
  const now = useNow();
  if (items.length + forms.length === 0) return null;
  return (
    <>
      <SectionLabel>{text.queue.sections.pending}</SectionLabel>
      <AppText ink="quiet">{text.report.keptUntilApproved}</AppText>
      {items.map((item) => (
        <Panel key={item.id} testID="kept-item">
          <ReportSummary
            {...describeItem(item, now)}
            syncState={item.syncState}
            photoIds={item.photos.map(({ id }) => id)}
          />
        </Panel>
      ))}
      {forms.map((saved) => (
        <UnsentForm key={JSON.stringify(saved.form)} {...saved} />
      ))}
    </>
  );
}
