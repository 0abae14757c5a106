import { text } from "@haulpost/core";
import { type ReactElement, useState } from "react";
import { useDriver } from "../../use-client";
import { ConfirmDialog, ErrorNote, PillButton } from "../../ui";
import { useWriteToDispatcher } from "../chat/use-write-to-dispatcher";
import { useAttempt } from "../use-attempt";

interface Props {
  itemId: string;
  /** Filled into the dispatcher's thread. */
  message: string;
}

/** For a record that will not go by itself: tell the dispatcher about it, or delete it. */
export function FailedItemActions({ itemId, message }: Props): ReactElement {
  const driver = useDriver();
  const writeToDispatcher = useWriteToDispatcher();
  const [isAsking, setAsking] = useState(false);
  const { run, problem } = useAttempt();
  const words = text.queue.dismiss;

  function dismiss(): void {
    setAsking(false);
    run(() => driver.outbox.dismiss(itemId));
  }

  return (
    <>
      <PillButton
        look="outlined"
        compact
        label={text.report.writeToDispatcher}
        onPress={() => writeToDispatcher(message)}
      />
      <PillButton look="plain" compact label={words.action} onPress={() => setAsking(true)} />
      {problem !== null && <ErrorNote message={problem} />}
      <ConfirmDialog
        visible={isAsking}
        title={words.title}
        message={words.message}
        confirmLabel={words.confirm}
        onConfirm={dismiss}
        onCancel={() => setAsking(false)}
        testID="dismiss"
      />
    </>
  );
}
