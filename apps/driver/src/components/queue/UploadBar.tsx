import type { UploadProgress } from "@haulpost/client";
import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { corner, gap, themedStyles } from "../../theme";
import { AppText } from "../../ui";

export function UploadBar({ photoNumber, photoCount, fraction }: UploadProgress): ReactElement {
  const styles = useStyles();
  const label = text.queue.uploading(photoNumber, photoCount);
  const percent = Math.round((100 * (photoNumber - 1 + fraction)) / photoCount);
  return (
    <View role="progressbar" accessible aria-label={label} aria-valuenow={percent} style={styles.upload}>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <AppText variant="detail" ink="quiet">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  upload: { gap: gap.xs },
  track: { overflow: "hidden", borderRadius: corner.pill, backgroundColor: palette.line },
  done: { height: gap.xs, backgroundColor: palette.brand },
}));
