import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { PillButton } from "./PillButton";
import { Sheet } from "./Sheet";

interface QuestionProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** The buttons get `<testID>-confirm` and `<testID>-cancel`. */
  testID?: string;
}

/** A dialog's body, for asking inside a sheet that is already open: iOS cannot swap one sheet for another. */
export function Question(props: QuestionProps): ReactElement {
  const {
    message,
    confirmLabel,
    cancelLabel = text.common.cancel,
    onConfirm,
    onCancel,
    testID = "question",
  } = props;
  return (
    <>
      <AppText>{message}</AppText>
      <PillButton label={confirmLabel} onPress={onConfirm} testID={`${testID}-confirm`} />
      <PillButton look="outlined" label={cancelLabel} onPress={onCancel} testID={`${testID}-cancel`} />
    </>
  );
}

/** A question before something that is hard to undo. It stands in for `Alert`, which a browser ignores. */
export function ConfirmDialog({
  visible,
  title,
  ...question
}: QuestionProps & { visible: boolean; title: string }): ReactElement {
  return (
    <Sheet visible={visible} title={title} onClose={question.onCancel} testID={question.testID ?? "question"}>
      <Question {...question} />
    </Sheet>
  );
}
