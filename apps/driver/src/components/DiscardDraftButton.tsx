import { text } from "@haulpost/core";
import { type ReactElement, useState } from "react";
import { ConfirmDialog, PillButton } from "../ui";

const words = text.report.discard;

export function DiscardDraftButton({
  hasDraft,
  onDiscard,
}: {
  hasDraft: boolean;
  onDiscard: () => void;
}): ReactElement {
  const [isAsking, setAsking] = useState(false);
  function discard(): void {
    setAsking(false);
    onDiscard();
  }
  return (
    <>
      {hasDraft && <PillButton look="plain" compact label={words.action} onPress={() => setAsking(true)} />}
      <ConfirmDialog
        visible={isAsking}
        title={words.question}
        message={words.message}
        confirmLabel={words.confirm}
        onConfirm={discard}
        onCancel={() => setAsking(false)}
        testID="discard-draft"
      />
    </>
  );
}
