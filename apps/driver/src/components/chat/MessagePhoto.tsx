import { text } from "@haulpost/core";
import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import { useCallback, useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDriver } from "../../use-client";
import { usePhotoSource } from "../../platform/remote-photo";
import { corner, gap, themedStyles, useColumnWidth } from "../../theme";
import { AppText, Glyph } from "../../ui";
import type { ShownMessage } from "./message-rows";

interface Props {
  photo: NonNullable<ShownMessage["photo"]>;
  uploadProgress: number | null;
}

const SHARE_OF_WIDTH = 0.62;
const SHAPE = { tallest: 3 / 4, usual: 4 / 3, widest: 2 };

/** A photo in a bubble. Its size comes from the message, so nothing moves when the picture arrives. */
export function MessagePhoto({ photo, uploadProgress }: Props): ReactElement {
  const styles = useStyles();
  const source = usePhotoSource(photo.id, "thumb");
  const width = Math.round(useColumnWidth() * SHARE_OF_WIDTH);
  const shape = photo.width && photo.height ? photo.width / photo.height : SHAPE.usual;
  const height = Math.round(width / Math.min(Math.max(shape, SHAPE.tallest), SHAPE.widest));
  const { attempt, onError } = useRetryWhenOnline();

  return (
    <View style={[styles.frame, { minWidth: width, height }]} testID="message-photo">
      <Glyph icon={ImageIcon} ink="quiet" scale="largeIcon" />
      <Image
        key={`${photo.id}-${attempt}`}
        source={source}
        accessibilityLabel={text.chat.photo.label}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {uploadProgress !== null && (
        <View style={styles.progress} testID="upload-progress">
          <AppText variant="heading" ink="onBrand">
            {text.chat.delivery.uploading(uploadProgress)}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Gives a picture that failed to load a new key, and so a new try, each time the connection returns. */
function useRetryWhenOnline(): { attempt: number; onError: () => void } {
  const driver = useDriver();
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number | null>(null);
  useEffect(() => {
    if (failedAttempt !== attempt) return;
    return driver.chat.store.subscribe((chat, before) => {
      if (chat.connection === "online" && before.connection !== "online") setAttempt(attempt + 1);
    });
  }, [driver, attempt, failedAttempt]);
  return { attempt, onError: useCallback(() => setFailedAttempt(attempt), [attempt]) };
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: corner.bubble - gap.xs,
    backgroundColor: palette.tone.neutral.fill,
  },
  progress: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.scrim,
  },
}));
