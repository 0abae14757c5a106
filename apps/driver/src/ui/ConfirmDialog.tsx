import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { PillButton } from "./PillButton";
import { Sheet } from "./Sheet";

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** The buttons get `<testID>-confirm` and `<testID>-cancel`. */
  testID?: string;
}

/** A question before something that is hard to undo. It stands in for `Alert`, which a browser ignores. */
export function ConfirmDialog(props: Props): ReactElement {
  const { visible, title, message, confirmLabel, onConfirm, onCancel } = props;
  const { cancelLabel = text.common.cancel, testID = "question" } = props;
  return (
    <Sheet visible={visible} title={title} onClose={onCancel} testID={testID}>
      <AppText>{message}</AppText>
      <PillButton label={confirmLabel} onPress={onConfirm} testID={`${testID}-confirm`} />
      <PillButton look="outlined" label={cancelLabel} onPress={onCancel} testID={`${testID}-cancel`} />
    </Sheet>
  );
}
