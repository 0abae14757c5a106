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
import { AppText, Banner, ErrorNote, PageFrame, PillButton, useHasLasted, useNow } from "../../ui";
import { LocationPermissionDialog } from "../LocationPermissionDialog";
import { PositionLine } from "../PositionLine";
import { addressOf } from "../tasks/stops";
import type { Attempt } from "../use-attempt";
import { OdometerJumpDialog } from "./OdometerJumpDialog";
import { ReportFields, type ReportFieldsHandle } from "./ReportFields";
import { StepSummary } from "./StepSummary";
import { type ReportForm, type ReportSubject, useReportForm } from "./use-report-form";

interface Props {
  subject: ReportSubject;
  /** How the last `onSend` went. */
  sending: Pick<Attempt, "busy" | "problem">;
  onSend: (form: ReportForm) => void;
  onBack: () => void;
}

// Send lies where the button that opened the form was, and no field stops a second tap from sending.
const DOUBLE_TAP_MS = 400;

export function StatusForm({ subject, sending, onSend, onBack }: Props): ReactElement {
  const driver = useDriver();
  const { task, step, corrects } = subject;
  const form = useReportForm(subject, sending.busy);
  const isDraftUnsaved = useStore(driver.drafts.store, (state) => state.isUnsaved);
  const mayCarryPosition = useStore(driver.tracker.store, ({ access }) => allowsSharing(access));
  const [isAskingLocation, setAskingLocation] = useState(step.status === "accepted");
  const [isConfirmingOdometer, setConfirmingOdometer] = useState(false);
  const [isPhotoBusy, setPhotoBusy] = useState(false);
  const inputs = useRef<ReportFieldsHandle>(null);
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const now = useNow();
  const fields = fieldsFor(step.status);
  const hasFields = fields.length > 0;
  const isSettled = useHasLasted(!hasFields, DOUBLE_TAP_MS);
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
    if (firstWrong) page.current?.scrollToEnd();
    else if (form.needsConfirmation) setConfirmingOdometer(true);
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
        disabled={hasFields ? isPhotoBusy : !isSettled}
        onPress={checkAndSend}
        testID="send-status"
      />
    </>
  );

  return (
    <PageFrame
      title={status}
      subtitle={[task.number, addressOf(task, step.pointId)].filter(Boolean).join(" · ")}
      onBack={onBack}
      footer={footer}
      scrollRef={page}
      testID="status-confirm"
    >
      {refusal !== undefined && !Object.values(form.problems).includes(refusal) && (
        <Banner tone="danger" icon={CircleAlert} title={words.correcting.title} message={refusal} />
      )}
      {hasFields ? (
        <ReportFields ref={inputs} subject={subject} form={form} onPhotoBusyChange={setPhotoBusy} />
      ) : (
        <StepSummary {...subject} />
      )}
      {hasFields && isDraftUnsaved && (
        <Banner tone="warning" icon={TriangleAlert} message={words.draftUnsaved} />
      )}
      {!corrects && <PositionLine isAllowed={mayCarryPosition} />}
      <AppText variant="detail" ink="quiet">
        {corrects ? words.correcting.keepsTime(formatMoment(corrects.report.at, now)) : words.final}
      </AppText>

      {isAskingLocation && <LocationPermissionDialog onDone={() => setAskingLocation(false)} />}
      {isConfirmingOdometer && (
        <OdometerJumpDialog
          form={form}
          onConfirm={() => {
            setConfirmingOdometer(false);
            onSend(form);
          }}
          onCancel={() => setConfirmingOdometer(false)}
        />
      )}
    </PageFrame>
  );
}
