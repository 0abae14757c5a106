import { type OutboxItem, type UploadProgress } from "@haulpost/client";
import { text } from "@haulpost/core";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useDriver } from "../../use-client";
import { corner, gap, themedStyles } from "../../theme";
import { AppText, Banner } from "../../ui";
import { FailureDetails } from "./FailureDetails";

/** What is happening to an unsent report: it has failed, was announced, is uploading, or waits for the driver. */
export function QueuedState({ item }: { item: OutboxItem }): ReactElement | null {
  const driver = useDriver();
  const upload = useStore(driver.outbox.store, (state) =>
    state.upload?.itemId === item.id ? state.upload : null,
  );
  if (item.failure) return <FailureDetails item={item} />;
  if (item.announced)
    return (
      <>
        <Banner tone="success" icon={Check} message={text.sync.announced(item.photos.length > 0)} />
        {upload && <UploadBar {...upload} />}
      </>
    );
  if (upload) return <UploadBar {...upload} />;
  if (item.kind !== "status" || item.waitsFor === null) return null;
  return (
    <AppText variant="detail" ink="warning">
      {text.queue.waitsFor[item.waitsFor]}
    </AppText>
  );
}

function UploadBar({ photoNumber, photoCount, fraction }: UploadProgress): ReactElement {
  const styles = useStyles();
  const label = text.queue.uploading(photoNumber, photoCount);
  const percent = Math.floor((100 * (photoNumber - 1 + fraction)) / photoCount);
  return (
    <View role="progressbar" accessible aria-label={label} aria-valuenow={percent} style={styles.upload}>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <AppText variant="detail" ink="quiet">
        {label} · {percent}%
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  upload: { gap: gap.xs },
  track: { overflow: "hidden", borderRadius: corner.pill, backgroundColor: palette.line },
  done: { height: gap.xs, backgroundColor: palette.brand },
}));
