import { allowsSharing } from "@haulpost/client";
import { fieldsFor, formatMoment, text } from "@haulpost/core";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useRef, useState } from "react";
import { Keyboard } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { useDriver } from "../../use-client";
import { haptics } from "../../platform/haptics";
import { AppText, Banner, ErrorNote, PageFrame, PillButton, useNow } from "../../ui";
import { LocationPermissionDialog } from "../LocationPermissionDialog";
import { PositionLine } from "../PositionLine";
import type { Attempt } from "../use-attempt";
import { CommentField } from "./CommentField";
import { FormStop } from "./FormStop";
import { ReportFields, type ReportFieldsHandle } from "./ReportFields";
import { ReuseOffer } from "./ReuseOffer";
import { StepSummary } from "./StepSummary";
import { UnlikelyFigureDialog } from "./UnlikelyFigureDialog";
import { type ReportForm, type ReportSubject, useReportForm } from "./use-report-form";

interface Props {
  subject: ReportSubject;
  /** How the last `onSend` went. */
  sending: Pick<Attempt, "busy" | "problem">;
  onSend: (form: ReportForm) => void;
  onBack: () => void;
}

export function StatusForm({ subject, sending, onSend, onBack }: Props): ReactElement {
  const driver = useDriver();
  const { task, step, corrects } = subject;
  const form = useReportForm(subject, sending.busy);
  const isDraftUnsaved = useStore(driver.drafts.store, (state) => state.isUnsaved);
  const mayCarryPosition = useStore(driver.tracker.store, ({ access }) => allowsSharing(access));
  const [isAskingLocation, setAskingLocation] = useState(step.status === "accepted");
  const [isConfirming, setConfirming] = useState(false);
  const [isPhotoBusy, setPhotoBusy] = useState(false);
  const inputs = useRef<ReportFieldsHandle>(null);
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const now = useNow();
  const fields = fieldsFor(step.status);
  const hasFields = fields.length > 0;
  const status = text.statuses[step.status];
  const refusal = corrects?.failure?.message;
  const words = text.report;

  function checkAndSend(): void {
    const firstWrong = fields.find((field) => form.problems[field]);
    if (firstWrong) {
      form.showAllProblems();
      haptics.error();
      if (firstWrong !== "photoIds") return inputs.current?.focus(firstWrong);
    }
    Keyboard.dismiss();
    if (firstWrong || form.commentProblem) page.current?.scrollToEnd();
    else if (form.needsConfirmation) setConfirming(true);
    else onSend(form);
  }

  const footer = (
    <>
      {sending.problem !== null && (
        <ErrorNote message={`${words.notSent} ${sending.problem}`} testID="send-error" />
      )}
      <PillButton
        label={corrects ? words.resend : words.send(status)}
        busy={sending.busy}
        disabled={isPhotoBusy}
        onPress={checkAndSend}
        testID="send-status"
      />
    </>
  );

  return (
    <PageFrame
      title={status}
      subtitle={task.number}
      onBack={onBack}
      footer={footer}
      scrollRef={page}
      testID="status-confirm"
    >
      {refusal !== undefined && !Object.values(form.problems).includes(refusal) && (
        <Banner tone="danger" icon={CircleAlert} title={words.correcting.title} message={refusal} />
      )}
      {step.stop && <FormStop stop={step.stop} isNow={!corrects && !task.isStepMissing} />}
      <ReuseOffer subject={subject} form={form} />
      {hasFields ? (
        <ReportFields ref={inputs} subject={subject} form={form} onPhotoBusyChange={setPhotoBusy} />
      ) : (
        <StepSummary {...subject} />
      )}
      <CommentField form={form} />
      {(hasFields || form.draft.comment !== "") && isDraftUnsaved && (
        <Banner tone="warning" icon={TriangleAlert} message={words.draftUnsaved} />
      )}
      {!corrects && <PositionLine isAllowed={mayCarryPosition} />}
      <AppText variant="detail" ink="quiet">
        {corrects ? words.correcting.keepsTime(formatMoment(corrects.report.at, now)) : words.final}
      </AppText>

      {isAskingLocation && <LocationPermissionDialog onDone={() => setAskingLocation(false)} />}
      {isConfirming && (
        <UnlikelyFigureDialog
          form={form}
          onConfirm={() => {
            setConfirming(false);
            onSend(form);
          }}
          onCancel={() => setConfirming(false)}
        />
      )}
    </PageFrame>
  );
}
