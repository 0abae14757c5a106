import type { Conversation } from "@haulpost/client";
import { text, type Channel } from "@haulpost/core";
import { FlashList } from "@shopify/flash-list";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useCallback, useEffect, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { corner, elevation, gap, size, themedStyles, usePalette } from "../../theme";
import { CountBadge, PillButton, RoundButton, useNow } from "../../ui";
import { useChat, useDriver } from "../../use-client";
import type { MessageRow } from "./message-rows";
import { MessageItem } from "./MessageItem";
import { useListPosition } from "./use-list-position";
import { useReadMarks } from "./use-read-marks";

interface Props {
  channel: Channel;
  conversation: Conversation;
  rows: MessageRow[];
  onOptions: (messageId: string) => void;
  onPhoto: (photoId: string) => void;
}

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };
const SCREENS_LOADED_AHEAD = 2;

const keyOf = (row: MessageRow): string => row.message.id;
const typeOf = (row: MessageRow): string => (row.message.photo ? "photo" : "text");

export function MessageList({ channel, conversation, rows, onOptions, onPhoto }: Props): ReactElement {
  const driver = useDriver();
  const { id, kind, unread } = channel;
  const { hasOlder, loading } = conversation;
  const styles = useStyles();
  const palette = usePalette();
  const now = useNow(60_000);
  const isOnline = useChat((chat) => chat.connection !== "offline");
  const { list, isLaidOut, isAtTop, isReadingBack, toLatest, listProps } = useListPosition(rows);
  const onViewable = useReadMarks(id, loading !== "opening");

  const loadAhead = useCallback(() => {
    if (!list.current || !isLaidOut || !isOnline || !hasOlder) return;
    const screensAbove = list.current.getAbsoluteLastScrollOffset() / list.current.getWindowSize().height;
    if (screensAbove < SCREENS_LOADED_AHEAD) void driver.chat.loadOlder(id);
  }, [driver, list, isLaidOut, isOnline, hasOlder, id]);
  // Also without a scroll: when the connection returns, or a page was too short to move the top away.
  useEffect(loadAhead, [loadAhead, rows.length]);

  return (
    <View style={styles.fill}>
      <FlashList
        {...listProps}
        ref={list}
        testID="message-list"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item }) => (
          <MessageItem
            {...item}
            namesSenders={kind === "group"}
            now={now}
            onOptions={onOptions}
            onPhoto={onPhoto}
          />
        )}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        onStartReached={loadAhead}
        onStartReachedThreshold={SCREENS_LOADED_AHEAD}
        onViewableItemsChanged={onViewable}
        keyboardShouldPersistTaps="handled"
      />
      {/* Laid over the list: as its header, it would push the rows about as it comes and goes. */}
      {isAtTop && hasOlder && isOnline && (
        <View style={[styles.floating, styles.older]}>
          {loading === "failed" ? (
            <PillButton look="plain" compact label={text.chat.conversation.loadOlder} onPress={loadAhead} />
          ) : (
            <ActivityIndicator
              aria-label={text.common.loading}
              color={palette.brand}
              style={styles.spinner}
            />
          )}
        </View>
      )}
      {isReadingBack && (
        <View style={[styles.floating, styles.toLatest]}>
          <RoundButton
            icon={ChevronDown}
            label={text.chat.conversation.toLatest}
            onPress={toLatest}
            testID="to-latest"
          />
          {unread > 0 && (
            <View style={styles.count}>
              <CountBadge count={unread} label={text.chat.unread(unread)} testID="unread-below" />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  floating: {
    position: "absolute",
    borderWidth: size.line,
    borderColor: palette.line,
    borderRadius: corner.pill,
    backgroundColor: palette.raised,
    boxShadow: elevation.floating,
  },
  older: { top: gap.sm, alignSelf: "center" },
  spinner: { padding: gap.sm },
  toLatest: { right: gap.gutter, bottom: gap.md },
  count: {
    position: "absolute",
    top: -gap.md,
    left: 0,
    right: 0,
    alignItems: "center",
    pointerEvents: "none",
  },
}));
