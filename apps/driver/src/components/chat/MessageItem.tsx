import { formatDay, text } from "@haulpost/core";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { corner, gap, size, themedStyles } from "../../theme";
import { AppText, Bubble } from "../../ui";
import { DeliveryNote } from "./DeliveryNote";
import { LinkedText } from "./LinkedText";
import type { MessageRow } from "./message-rows";
import { MessagePhoto } from "./MessagePhoto";

interface Props extends MessageRow {
  /** In a thread of two, the title already says who writes. */
  namesSenders: boolean;
  now: number;
  onOptions: (messageId: string) => void;
  onPhoto: (photoId: string) => void;
}

/** One row of a conversation: a bubble, with the dividers and name above it and the time below. */
export const MessageItem = memo(function MessageItem(props: Props): ReactElement {
  const { message, startsDay, unreadFromHere, startsRun, endsRun, namesSenders, now, onOptions, onPhoto } =
    props;
  const { sender, photo, removed } = message;
  const styles = useStyles();
  const own = sender === null;
  const showOptions = (): void => onOptions(message.id);

  return (
    <View style={[styles.row, endsRun && styles.runEnd]} testID="message">
      {startsDay && (
        <AppText variant="small" ink="quiet" centered style={styles.day} testID="day-divider">
          {formatDay(message.at, now)}
        </AppText>
      )}
      {unreadFromHere > 0 && (
        <View style={styles.unread} testID="unread-divider">
          <View style={styles.rule} />
          <AppText variant="small" ink="brandText" centered style={styles.count}>
            {text.chat.conversation.newMessages(unreadFromHere)}
          </AppText>
          <View style={styles.rule} />
        </View>
      )}
      {namesSenders && startsRun && sender && (
        <Pressable
          role="button"
          onPress={showOptions}
          hitSlop={gap.md}
          testID="sender-name"
          style={({ pressed }) => [styles.sender, pressed && styles.pressed]}
        >
          <AppText variant="small" ink="quiet" numberOfLines={1}>
            {sender.name}
          </AppText>
        </Pressable>
      )}
      {removed ? (
        <View style={[styles.removed, own && styles.own]}>
          <AppText variant="detail" ink="quiet">
            {text.chat.removed}
          </AppText>
        </View>
      ) : (
        <Bubble
          own={own}
          onPress={photo ? () => onPhoto(photo.id) : showOptions}
          onLongPress={showOptions}
          media={photo && <MessagePhoto photo={photo} uploadProgress={message.uploadProgress} />}
          testID="message-bubble"
        >
          {message.text !== "" && <LinkedText>{message.text}</LinkedText>}
        </Bubble>
      )}
      {endsRun && <DeliveryNote message={message} />}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { paddingHorizontal: gap.gutter, paddingTop: gap.xs },
  runEnd: { paddingBottom: gap.sm },
  day: { paddingTop: gap.xs, paddingBottom: gap.md },
  unread: { flexDirection: "row", alignItems: "center", gap: gap.md, paddingBottom: gap.md },
  count: { flexShrink: 1 },
  rule: { flex: 1, height: size.line, backgroundColor: palette.brandText, opacity: 0.4 },
  sender: { alignSelf: "flex-start", maxWidth: "75%", paddingVertical: gap.xs },
  pressed: { opacity: 0.6 },
  removed: {
    alignSelf: "flex-start",
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
    borderWidth: size.line,
    borderColor: palette.line,
    borderRadius: corner.bubble,
  },
  own: { alignSelf: "flex-end" },
}));
