import { text } from "@haulpost/core";
import { Image } from "expo-image";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { usePhotoSource } from "../../platform/remote-photo";
import { corner, gap, size, themedStyles } from "../../theme";
import { AppText, RoundButton } from "../../ui";

interface Props {
  photoId: string;
  onRemove: () => void;
}

/** The photo that will go with the next message, shown above the composer. */
export function AttachedPhoto({ photoId, onRemove }: Props): ReactElement {
  const styles = useStyles();
  const source = usePhotoSource(photoId, "thumb");
  return (
    <View style={styles.row} testID="attached-photo">
      <Image source={source} accessibilityLabel={text.chat.photo.label} style={styles.thumb} />
      <AppText variant="label" style={styles.words}>
        {text.chat.composer.attached}
      </AppText>
      <RoundButton icon={X} label={text.chat.composer.detach} onPress={onRemove} testID="detach-photo" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center", gap: gap.md },
  thumb: { width: size.ring, height: size.ring, borderRadius: corner.panel, backgroundColor: palette.soft },
  words: { flex: 1 },
}));
