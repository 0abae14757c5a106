import { type Excerpt, formatDay, text } from "@haulpost/core";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { corner, gap, size, themedStyles } from "../../theme";
import { AppText, Bubble } from "../../ui";
import { useDriver } from "../../use-client";
import type { Attempt } from "../use-attempt";
import { DeliveryNote } from "./DeliveryNote";
import { LinkedText } from "./LinkedText";
import type { MessageRow } from "./message-rows";
import { MessagePhoto, Quote, SharedLocation } from "./MessageParts";
import { SenderName } from "./SenderName";

export interface MessageActions extends Pick<Attempt, "run"> {
  showOptions(messageId: string): void;
  showPhoto(photoId: string): void;
  showQuoted(quote: Excerpt): void;
}

interface Props extends MessageRow {
  /** In a thread of two, the title already says who writes. */
  namesSenders: boolean;
  now: number;
  isHighlighted: boolean;
  actions: MessageActions;
}

/** One row of a conversation: a bubble, with the dividers and name above it and the time below. */
export const MessageItem = memo(function MessageItem(props: Props): ReactElement {
  const { message, startsDay, unreadFromHere, startsRun, endsRun, namesSenders, now, actions } = props;
  const { id, sender, photo, replyTo, location, removed } = message;
  const { chat } = useDriver();
  const styles = useStyles();
  const own = sender === null;
  const showOptions = (): void => actions.showOptions(id);
  const media = (replyTo ?? photo ?? location) && (
    <View style={styles.media}>
      {replyTo && <Quote quote={replyTo} own={own} onPress={() => actions.showQuoted(replyTo)} />}
      {photo && (
        <MessagePhoto
          photo={photo}
          uploadProgress={message.uploadProgress}
          onCancel={() => chat.discard(id)}
        />
      )}
      {location && <SharedLocation location={location} own={own} onLongPress={showOptions} />}
    </View>
  );

  return (
    <View
      style={[styles.row, endsRun && styles.runEnd, props.isHighlighted && styles.highlighted]}
      testID="message"
    >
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
      {namesSenders && startsRun && sender && !removed && (
        <Pressable
          role="button"
          onPress={showOptions}
          hitSlop={gap.md}
          testID="sender-name"
          style={({ pressed }) => [styles.sender, pressed && styles.pressed]}
        >
          <SenderName sender={sender} />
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
          onPress={photo ? () => actions.showPhoto(photo.id) : showOptions}
          onLongPress={showOptions}
          media={media}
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
  highlighted: { backgroundColor: palette.tone.warning.fill },
  media: { gap: gap.xs },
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
