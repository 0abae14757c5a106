import type { Draft } from "@haulpost/client";
import { countOf, text } from "@haulpost/core";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Banner } from "../../ui";
import { useDriver } from "../../use-client";
import { describeDraft } from "./UnsentForm";
import type { ReportForm, ReportSubject } from "./use-report-form";

const words = text.report.reuse;

const entriesOf = (draft: Draft): string[] =>
  describeDraft(draft).concat(draft.photos.length > 0 ? countOf(draft.photos.length, "photo") : []);

/** Offers what was entered for a stop that has changed. Only the driver knows whether it holds for this one. */
export function ReuseOffer({
  subject: { task, step },
  form,
}: {
  subject: ReportSubject;
  form: ReportForm;
}): ReactElement | null {
  const { drafts } = useDriver();
  const spare = useStore(drafts.store, ({ spares }) =>
    spares.find(({ taskId, status }) => taskId === task.id && status === step.status),
  );
  if (!spare || entriesOf(form.draft).length > 0) return null;
  const isForOtherTruck = !!spare.vehicleId && spare.vehicleId !== step.vehicleId;
  return (
    <Banner
      tone="info"
      icon={ClipboardPaste}
      title={isForOtherTruck ? words.otherTruck : words.otherStop(spare.stop?.address)}
      message={entriesOf(spare.draft).join(" · ")}
      action={{ label: words.action, onPress: () => void drafts.reuse(spare, form.formRef) }}
      testID="reuse"
    />
  );
}
