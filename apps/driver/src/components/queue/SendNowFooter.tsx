import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { client } from "../../client";
import { useDriver } from "../../use-client";
import { AppText, PillButton, useNow } from "../../ui";

/** Counts down to the next attempt, over the button that makes one at once. */
export function SendNowFooter(): ReactElement {
  const driver = useDriver();
  const isSending = useStore(driver.outbox.store, (state) => state.isSending);
  const nextRetryAt = useStore(driver.outbox.store, (state) => state.nextRetryAt);
  const isOnline = useStore(client.connection.store, (state) => state.isOnline);
  const now = useNow(1000);
  const countdown = nextRetryAt && text.queue.nextRetry(Math.max(0, Math.floor((nextRetryAt - now) / 1000)));
  // Offline, a countdown of minutes would suggest a wait that does not happen.
  const waiting = isOnline ? countdown : text.queue.onceOnline;
  const progress = isSending ? text.queue.sending : waiting;
  return (
    <>
      {!!progress && (
        <AppText variant="detail" ink="quiet" centered testID="next-retry">
          {progress}
        </AppText>
      )}
      <PillButton label={text.queue.sendNow} onPress={() => void driver.outbox.sendNow()} testID="send-now" />
    </>
  );
}
