import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, useState, type RefObject } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { client } from "../../client";
import { size } from "../../theme";
import type { MessageRow } from "./message-rows";

interface ListPosition {
  list: RefObject<FlashListRef<MessageRow> | null>;
  isLaidOut: boolean;
  isAtTop: boolean;
  /** True while the driver reads further up. The list then holds still, and otherwise follows its end. */
  isReadingBack: boolean;
  toLatest(): void;
  listProps: {
    initialScrollIndex: number | undefined;
    onLoad(): void;
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
    onLayout(): void;
    onContentSizeChange(): void;
  };
}

/** This close to an end of the list counts as being there. */
const SLACK = size.target;
/** Leaving the end takes less, or the list would snap back under a slow finger. */
const NUDGE = 4;

/**
 * Opens the list at the first unread message, and keeps it at its end unless the driver scrolls up.
 * FlashList's own following gives up when messages arrive faster than it scrolls.
 */
export function useListPosition(rows: MessageRow[]): ListPosition {
  const list = useRef<FlashListRef<MessageRow>>(null);
  const [unreadIndex] = useState(() => rows.findIndex((row) => row.unreadFromHere > 0));
  const [isLaidOut, setLaidOut] = useState(false);
  const [isAtTop, setAtTop] = useState(false);
  const [isReadingBack, setReadingBack] = useState(false);
  // Refs, because scroll and size events come faster than renders.
  const follows = useRef(false);
  const lastScroll = useRef({ offset: 0, height: 0 });

  const setFollowing = useCallback((isFollowing: boolean) => {
    follows.current = isFollowing;
    setReadingBack(!isFollowing);
  }, []);

  const stayAtEnd = useCallback(() => {
    // Past the end, where the scroll view stops by itself. FlashList's `scrollToEnd` takes several frames.
    if (follows.current)
      list.current?.scrollToOffset({
        offset: list.current.getChildContainerDimensions().height,
        animated: false,
      });
  }, []);

  const toLatest = useCallback(() => {
    if (follows.current || !list.current) return;
    const index = (list.current.props.data?.length ?? 0) - 1;
    void list.current.scrollToIndex({ index, animated: false }).then(() => {
      setFollowing(true);
      stayAtEnd();
    });
  }, [setFollowing, stayAtEnd]);

  // Writing a message brings it into view, wherever the driver was reading.
  useEffect(
    () =>
      client.chat.store.subscribe((chat, before) => chat.unsent.length > before.unsent.length && toLatest()),
    [toLatest],
  );

  function onLoad(): void {
    if (!list.current) return;
    const unreadTop = unreadIndex === -1 ? Infinity : (list.current.getLayout(unreadIndex)?.y ?? 0);
    const unreadHeight = list.current.getChildContainerDimensions().height - unreadTop;
    setFollowing(unreadHeight <= list.current.getWindowSize().height);
    setLaidOut(true);
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const now = { offset: contentOffset.y, height: contentSize.height };
    const before = lastScroll.current;
    lastScroll.current = now;
    setAtTop(now.offset < SLACK);
    if (!isLaidOut) return;

    const hiddenBelow = now.height - now.offset - layoutMeasurement.height;
    if (now.offset > before.offset && hiddenBelow < SLACK) setFollowing(true);
    // The list also moves itself when rows above change size, and that is not the driver scrolling.
    if (now.offset < before.offset && now.height === before.height) setFollowing(hiddenBelow <= NUDGE);
  }

  return {
    list,
    isLaidOut,
    isAtTop,
    isReadingBack,
    toLatest,
    listProps: {
      initialScrollIndex: unreadIndex === -1 ? undefined : unreadIndex,
      onLoad,
      onScroll,
      onLayout: stayAtEnd,
      onContentSizeChange: stayAtEnd,
    },
  };
}
