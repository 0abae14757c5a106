import { text } from "@haulpost/core";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { corner, gap, size, themedStyles } from "../../theme";
import { Glyph, RoundButton } from "../../ui";
import { useChat, useDriver } from "../../use-client";
import { Photo } from "../Photo";
import { Quote } from "./MessageParts";

const { composer } = text.chat;

/** What will go with the next message, shown above the composer: the message it answers, and its photos. */
export function Attached({ channelId }: { channelId: string }): ReactElement | null {
  const { chat } = useDriver();
  const styles = useStyles();
  const attached = useChat(({ attachments }) => attachments[channelId]);
  if (!attached) return null;

  const detach = (photoId: string): void =>
    chat.attach(channelId, ({ photos }) => ({ photos: photos.filter(({ id }) => id !== photoId) }));
  return (
    <>
      {attached.replyTo && (
        <View style={styles.reply} testID="replying-to">
          <View style={styles.quote}>
            <Quote quote={attached.replyTo} />
          </View>
          <RoundButton
            icon={X}
            label={composer.cancelReply}
            onPress={() => chat.attach(channelId, () => ({ replyTo: null }))}
          />
        </View>
      )}
      {attached.photos.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.photos}
        >
          {attached.photos.map(({ id }, index) => (
            <View key={id} testID="attached-photo">
              <Photo photoId={id} label={text.chat.photo.label} style={styles.thumb} />
              <Pressable
                role="button"
                aria-label={composer.detach(index + 1)}
                onPress={() => detach(id)}
                testID="detach-photo"
                style={({ pressed }) => [styles.detach, pressed && styles.pressed]}
              >
                <View style={styles.disc}>
                  <Glyph icon={X} ink="onBrand" scale="smallIcon" />
                </View>
              </Pressable>
            </View>
          ))}
        </ScrollView>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  reply: { flexDirection: "row", alignItems: "center", gap: gap.sm },
  quote: { flex: 1 },
  strip: { flexGrow: 0 },
  photos: { gap: gap.sm },
  thumb: { width: size.ring, height: size.ring, borderRadius: corner.panel },
  detach: {
    position: "absolute",
    top: 0,
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: "flex-end",
    padding: gap.xs,
  },
  disc: { padding: gap.xs, borderRadius: corner.pill, backgroundColor: palette.scrim },
  pressed: { opacity: 0.6 },
}));
