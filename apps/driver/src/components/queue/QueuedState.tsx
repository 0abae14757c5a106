import type { OutboxItem } from "@haulpost/client";
import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { client } from "../../client";
import { AppText } from "../../ui";
import { FailureRemedy } from "./FailureRemedy";
import { UploadBar } from "./UploadBar";

/** What is happening to an unsent report: it has failed, is uploading, or waits for the driver. */
export function QueuedState({ item }: { item: OutboxItem }): ReactElement | null {
  const upload = useStore(client.outbox.store, (state) =>
    state.upload?.itemId === item.id ? state.upload : null,
  );
  if (item.failure) return <FailureRemedy item={item} />;
  if (upload) return <UploadBar {...upload} />;
  if (item.kind !== "status" || item.waitsFor === null) return null;
  return (
    <AppText variant="detail" ink="warning">
      {text.queue.waitsFor[item.waitsFor]}
    </AppText>
  );
}
