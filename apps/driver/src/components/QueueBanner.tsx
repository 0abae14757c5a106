import { sendsInBackground } from "@haulpost/client";
import { text } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { client } from "../client";
import { useDriver } from "../use-client";
import type { StackNavigation } from "../navigation/routes";
import { Banner, useHasLasted } from "../ui";
import { canGo } from "./queue/queued-item";

// A report on a good connection is gone sooner, and so never makes the page jump.
const USUAL_SEND_MS = 3000;

/** Says when the phone is offline, and when reports wait or have failed. Draws nothing when all is well. */
export function QueueBanner(): ReactElement {
  const driver = useDriver();
  const navigation = useNavigation<StackNavigation>();
  const isOnline = useStore(client.connection.store, (state) => state.isOnline);
  const pendingCount = useStore(driver.outbox.store, (state) => state.pendingCount);
  const failedCount = useStore(driver.outbox.store, (state) => state.failedCount + state.unreadable.length);
  const hasPings = useStore(driver.outbox.store, (state) => state.pingCount > 0);
  const isTrying = useStore(driver.outbox.store, (state) => state.items.some(canGo));
  const needsAppOpen = useStore(driver.tracker.store, ({ sharing }) => !sendsInBackground(sharing));
  const isSlow = useHasLasted(isTrying, USUAL_SEND_MS);
  const words = text.queue.banner;
  const saved = needsAppOpen
    ? `${words.waiting(pendingCount)} ${words.sendLater}`
    : words.saved(pendingCount);
  const open = { label: words.open, onPress: () => navigation.navigate("Outbox") };

  return (
    <>
      {failedCount > 0 && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={words.failed(failedCount)}
          message={words.failedHint}
          action={{ ...open, label: words.openFailed }}
          testID="failed-banner"
        />
      )}
      {!isOnline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={words.offline}
          message={pendingCount > 0 ? saved : words.keepWorking}
          action={pendingCount > 0 || hasPings ? open : undefined}
          testID="queue-banner"
        />
      )}
      {isOnline && isSlow && failedCount === 0 && (
        <Banner
          tone="info"
          icon={CloudUpload}
          title={needsAppOpen ? words.keepOpen : undefined}
          message={words.waiting(pendingCount)}
          action={open}
          testID="queue-banner"
        />
      )}
    </>
  );
}
