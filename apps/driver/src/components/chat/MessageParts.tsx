// What a bubble can hold besides words: a quote, a photo and a place.
import { type Coordinates, type Excerpt, directionsLink, text } from "@haulpost/core";
import MapPin from "lucide-react-native/icons/map-pin";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Platform, Pressable, StyleSheet, View } from "react-native";
import { corner, gap, size, themedStyles, useColumnWidth } from "../../theme";
import { AppText, Glyph, RoundButton } from "../../ui";
import { useOwnId } from "../../use-client";
import { Photo } from "../Photo";
import { openLink } from "./LinkedText";
import type { ShownMessage } from "./message-rows";
import { SenderName } from "./SenderName";

/** `own` is for a part inside the driver's own red bubble. */
export function Quote({
  quote,
  own,
  onPress,
}: {
  quote: Excerpt;
  own?: boolean;
  onPress?: () => void;
}): ReactElement {
  const styles = useStyles();
  const isOfSelf = quote.senderId === useOwnId();
  const sender = isOfSelf ? { id: "", name: text.chat.you } : { id: quote.senderId, name: quote.senderName };
  const look = [styles.inset, styles.quote, own && styles.ownInset];
  const content = (
    <>
      <View style={[styles.bar, own && styles.ownBar]} />
      <SenderName sender={sender} ink={own ? "onBrand" : "text"} />
      <AppText variant="detail" ink={own ? "onBrand" : "quiet"} numberOfLines={onPress ? 2 : 1}>
        {text.chat.excerpt(quote)}
      </AppText>
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      testID="quote"
      style={({ pressed }) => [look, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

interface LocationProps {
  location: Coordinates;
  own: boolean;
  onLongPress: () => void;
}

export function SharedLocation({ location, own, onLongPress }: LocationProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="link"
      onPress={() => openLink(directionsLink(location, Platform.OS))}
      onLongPress={onLongPress}
      testID="message-location"
      style={({ pressed }) => [
        styles.inset,
        styles.location,
        own && styles.ownInset,
        pressed && styles.pressed,
      ]}
    >
      <Glyph icon={MapPin} ink={own ? "onBrand" : "brandText"} />
      <View style={styles.words}>
        <AppText variant="label" ink={own ? "onBrand" : "text"}>
          {text.chat.location.open}
        </AppText>
        <AppText variant="small" ink={own ? "onBrand" : "quiet"}>
          {text.chat.location.coordinates(location)}
        </AppText>
      </View>
    </Pressable>
  );
}

interface PhotoProps {
  photo: NonNullable<ShownMessage["photo"]>;
  uploadProgress: number | null;
  onCancel: () => void;
}

const SHARE_OF_WIDTH = 0.62;
const SHAPE = { tallest: 3 / 4, usual: 4 / 3, widest: 2 };

/** Its size comes from the message, so nothing moves when the picture arrives. */
export function MessagePhoto({ photo, uploadProgress, onCancel }: PhotoProps): ReactElement {
  const styles = useStyles();
  const width = Math.round(useColumnWidth() * SHARE_OF_WIDTH);
  const shape = photo.width && photo.height ? photo.width / photo.height : SHAPE.usual;
  const height = Math.round(width / Math.min(Math.max(shape, SHAPE.tallest), SHAPE.widest));
  return (
    <View style={[styles.photo, { minWidth: width, height }]} testID="message-photo">
      <Photo photoId={photo.id} label={text.chat.photo.label} style={StyleSheet.absoluteFill} />
      {uploadProgress !== null && (
        <View style={styles.progress} testID="upload-progress">
          <RoundButton
            icon={X}
            label={text.chat.delivery.cancelUpload}
            onPress={onCancel}
            testID="cancel-upload"
          />
          <AppText variant="heading" ink="onBrand">
            {text.chat.delivery.uploading(uploadProgress)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  inset: {
    minHeight: size.target,
    justifyContent: "center",
    paddingHorizontal: gap.sm,
    paddingVertical: gap.xs,
    borderRadius: corner.bubble - gap.xs,
    backgroundColor: palette.page,
  },
  ownInset: { backgroundColor: palette.brandPressed },
  quote: { paddingLeft: gap.lg + gap.hair, gap: gap.hair },
  bar: {
    position: "absolute",
    top: gap.sm,
    bottom: gap.sm,
    left: gap.sm,
    width: size.outline,
    backgroundColor: palette.brandText,
  },
  ownBar: { backgroundColor: palette.onBrand },
  location: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: gap.sm,
    paddingVertical: gap.sm,
    paddingRight: gap.md,
  },
  words: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
  photo: {
    overflow: "hidden",
    borderRadius: corner.bubble - gap.xs,
    backgroundColor: palette.tone.neutral.fill,
  },
  progress: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    gap: gap.sm,
    backgroundColor: palette.scrim,
  },
}));
