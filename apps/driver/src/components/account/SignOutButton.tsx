import { text } from "@haulpost/core";
import LogOut from "lucide-react-native/icons/log-out";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { client } from "../../client";
import { useDriver } from "../../use-client";
import { ConfirmDialog, ErrorNote, PillButton } from "../../ui";
import { useAttempt } from "../use-attempt";

const words = text.account.signOut;

/** One sentence for each kind of thing that signing out would leave unsent. */
function useUnsentWarnings(): string[] {
  const driver = useDriver();
  const reports = useStore(driver.outbox.store, (outbox) => outbox.items.length);
  const hasPings = useStore(driver.outbox.store, (outbox) => outbox.pingCount > 0);
  const messages = useStore(driver.chat.store, (chat) => chat.unsent.length);
  return [
    ...(reports > 0 ? [words.unsentReports(reports)] : []),
    ...(hasPings ? [words.unsentPositions] : []),
    ...(messages > 0 ? [words.unsentMessages(messages)] : []),
  ];
}

/** Always asks first, because signing in again needs a connection. */
export function SignOutButton(): ReactElement {
  const driver = useDriver();
  const [isAsking, setAsking] = useState(false);
  const attempt = useAttempt();
  const warnings = useUnsentWarnings();
  const isSharing = useStore(
    driver.tracker.store,
    ({ sharing }) => sharing === "on" || sharing === "searching",
  );
  const hasUnsent = warnings.length > 0;
  const message = [
    ...warnings,
    hasUnsent ? words.kept : words.plain,
    ...(isSharing ? [words.sharingStops] : []),
  ];

  return (
    <>
      <PillButton
        look="outlined"
        compact
        icon={LogOut}
        label={words.action}
        busy={attempt.busy}
        onPress={() => setAsking(true)}
        testID="sign-out"
      />
      {!!attempt.problem && <ErrorNote message={attempt.problem} />}
      <ConfirmDialog
        visible={isAsking}
        title={words.question}
        message={message.join(" ")}
        confirmLabel={hasUnsent ? words.anyway : words.action}
        onConfirm={() => {
          setAsking(false);
          attempt.run(client.session.signOut);
        }}
        onCancel={() => setAsking(false)}
        testID="sign-out-question"
      />
    </>
  );
}
