import type { Conversation } from "@haulpost/client";
import { text, type Channel } from "@haulpost/core";
import { FlashList } from "@shopify/flash-list";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useLayoutEffect, useRef } from "react";
import { ActivityIndicator, View, type ViewProps } from "react-native";
import { corner, elevation, gap, size, themedStyles, usePalette } from "../../theme";
import { CountBadge, PillButton, RoundButton, useNow } from "../../ui";
import { useChat, useDriver } from "../../use-client";
import type { MessageRow } from "./message-rows";
import { type MessageActions, MessageItem } from "./MessageItem";
import { useListPosition } from "./use-list-position";

interface Props {
  channel: Channel;
  conversation: Conversation;
  rows: MessageRow[];
  /** The message that a quote has just led to. */
  highlightedId: string | null;
  actions: MessageActions;
}

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };
const words = text.chat.conversation;

const keyOf = (row: MessageRow): string => row.message.id;
const typeOf = (row: MessageRow): string => (row.message.photo ? "photo" : "text");

/** A browser reports a row's layout late. If the window was cut meanwhile, FlashList throws on the row's old index. */
function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  const latest = useRef(onLayout);
  useLayoutEffect(() => void (latest.current = onLayout));
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}

export function MessageList({ channel, conversation, rows, highlightedId, actions }: Props): ReactElement {
  const { id, kind, unread } = channel;
  const { hasOlder, hasNewer, hasFailed, hasUnreadAbove } = conversation;
  const { chat } = useDriver();
  const styles = useStyles();
  const palette = usePalette();
  const now = useNow(60_000);
  const isOnline = useChat(({ connection }) => connection !== "offline");
  const { list, isAtTop, isAtBottom, listProps } = useListPosition(channel, rows, hasNewer, actions.run);

  // Laid over the list: as its header or footer, it would push the rows about as it comes and goes.
  const pageOnItsWay = hasFailed ? (
    <PillButton look="plain" compact label={words.loadMore} onPress={() => void chat.refresh()} />
  ) : (
    <ActivityIndicator aria-label={text.common.loading} color={palette.brand} style={styles.spinner} />
  );

  return (
    <View style={styles.fill}>
      <FlashList
        {...listProps}
        ref={list}
        testID="message-list"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        CellRendererComponent={Cell}
        renderItem={({ item }) => (
          <MessageItem
            {...item}
            namesSenders={kind === "group"}
            isHighlighted={item.message.id === highlightedId}
            now={now}
            actions={actions}
          />
        )}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        keyboardShouldPersistTaps="handled"
      />
      {hasUnreadAbove ? (
        <View style={[styles.floating, styles.above]}>
          <PillButton
            look="plain"
            compact
            icon={ChevronUp}
            label={text.chat.unread(unread)}
            onPress={() => actions.run(() => chat.jumpTo(id, "first_unread"))}
            testID="unread-above"
          />
        </View>
      ) : (
        isAtTop && hasOlder && isOnline && <View style={[styles.floating, styles.above]}>{pageOnItsWay}</View>
      )}
      {isAtBottom && hasNewer && isOnline && (
        <View style={[styles.floating, styles.below]}>{pageOnItsWay}</View>
      )}
      {(!isAtBottom || hasNewer) && (
        <View style={[styles.floating, styles.toLatest]}>
          <RoundButton
            icon={ChevronDown}
            label={words.toLatest}
            onPress={() => actions.run(() => chat.readToEnd(id))}
            testID="to-latest"
          />
          {unread > 0 && !hasUnreadAbove && (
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
  above: { top: gap.sm, alignSelf: "center" },
  below: { bottom: gap.md, alignSelf: "center" },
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
