import type { Conversation } from "@haulpost/client";
import { text, type Channel } from "@haulpost/core";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { ActivityIndicator, View, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { client } from "../../client";
import { corner, elevation, gap, size, themedStyles, usePalette } from "../../theme";
import { CountBadge, PillButton, RoundButton, useNow } from "../../ui";
import type { MessageRow, ShownMessage } from "./message-rows";
import { MessageItem } from "./MessageItem";
import { useReadMarks } from "./use-read-marks";

interface Props {
  channel: Channel;
  rows: MessageRow[];
  loading: Conversation["loading"];
  onOptions: (message: ShownMessage) => void;
  onPhoto: (photoId: string) => void;
}

/** Within this share of a screen from the end, the list follows new messages. Further up it holds still. */
const FOLLOWING_SHARE = 0.1;
const KEEPS_PLACE = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOWING_SHARE,
  animateAutoScrollToBottom: false,
};
const SCREENS_AHEAD = 2;

const keyOf = (row: MessageRow): string => row.message.id;
const typeOf = (row: MessageRow): string => (row.message.photo ? "photo" : "text");

export function MessageList({ channel, rows, loading, onOptions, onPhoto }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const now = useNow(60_000);
  const list = useRef<FlashListRef<MessageRow>>(null);
  const onViewable = useReadMarks(channel.id);
  const [firstUnreadIndex] = useState(() => rows.findIndex((row) => row.unreadFromHere > 0));
  const [isReadingBack, setReadingBack] = useState(false);

  const loadOlder = (): void => void client.chat.loadOlder(channel.id);
  const toLatest = (): void => void list.current?.scrollToEnd({ animated: false });
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const hiddenBelow = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setReadingBack(hiddenBelow > layoutMeasurement.height * FOLLOWING_SHARE);
  };

  // Writing a message brings it into view, wherever the driver was reading.
  useEffect(
    () =>
      client.chat.store.subscribe((chat, before) => {
        if (chat.unsent.length > before.unsent.length) requestAnimationFrame(toLatest);
      }),
    [],
  );

  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        testID="message-list"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item }) => (
          <MessageItem
            {...item}
            namesSenders={channel.kind === "group"}
            now={now}
            onOptions={onOptions}
            onPhoto={onPhoto}
          />
        )}
        initialScrollIndex={firstUnreadIndex === -1 ? undefined : firstUnreadIndex}
        maintainVisibleContentPosition={KEEPS_PLACE}
        onStartReached={loadOlder}
        onStartReachedThreshold={SCREENS_AHEAD}
        onScroll={onScroll}
        onViewableItemsChanged={onViewable}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.top}>
            {loading === "older" && (
              <ActivityIndicator aria-label={text.common.loading} color={palette.brand} />
            )}
            {loading === "failed" && (
              <PillButton look="plain" compact label={text.chat.conversation.loadOlder} onPress={loadOlder} />
            )}
          </View>
        }
      />
      {isReadingBack && (
        <View style={styles.toLatest}>
          <RoundButton
            icon={ChevronDown}
            label={text.chat.conversation.toLatest}
            onPress={toLatest}
            testID="to-latest"
          />
          {channel.unread > 0 && (
            <View style={styles.count}>
              <CountBadge
                count={channel.unread}
                label={text.chat.unread(channel.unread)}
                testID="unread-below"
              />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  content: { paddingBottom: gap.md },
  // Its height is fixed, so that the rows under it stay put whatever it shows.
  top: { height: size.target, alignItems: "center", justifyContent: "center" },
  toLatest: {
    position: "absolute",
    right: gap.gutter,
    bottom: gap.md,
    borderWidth: size.line,
    borderColor: palette.fieldLine,
    borderRadius: corner.pill,
    boxShadow: elevation.floating,
  },
  count: { position: "absolute", top: -gap.md, alignSelf: "center", pointerEvents: "none" },
}));
