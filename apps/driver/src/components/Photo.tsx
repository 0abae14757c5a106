import { retryDelayMs } from "@haulpost/core";
import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { client } from "../client";
import { usePhotoSource } from "../platform/remote-photo";
import { themedStyles } from "../theme";
import { Glyph } from "../ui";

interface Props {
  photoId: string;
  /** For a screen reader. Leave it out inside a button that has its own. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** A picture that failed is loaded afresh after the usual backoff, or as soon as the connection returns. */
function RetryingImage({ photoId, label = "" }: Omit<Props, "style">): ReactElement {
  const [attempt, setAttempt] = useState(1);
  const [failures, setFailures] = useState(0);
  const source = usePhotoSource(photoId, "thumb", attempt);
  const onError = useCallback(() => setFailures(attempt), [attempt]);

  useEffect(() => {
    if (failures < attempt) return;
    const retry = (): void => setAttempt(attempt + 1);
    const timer = setTimeout(retry, retryDelayMs(failures));
    const unsubscribe = client.connection.store.subscribe(
      ({ isOnline }, before) => isOnline && !before.isOnline && retry(),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [attempt, failures]);

  return (
    <Image
      key={attempt}
      source={source}
      accessibilityLabel={label}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A thumbnail that fills the box it is given. An icon shows until the picture does. */
export function Photo({ style, ...image }: Props): ReactElement {
  return (
    <View style={[useStyles().box, style]}>
      <Glyph icon={ImageIcon} ink="quiet" />
      <RetryingImage key={image.photoId} {...image} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: palette.bubble,
  },
}));
