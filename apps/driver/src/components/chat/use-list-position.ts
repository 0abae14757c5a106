import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { useDriver } from "../../use-client";
import { size } from "../../theme";
import type { MessageRow } from "./message-rows";

interface ListPosition {
  list: RefObject<FlashListRef<MessageRow> | null>;
  isLaidOut: boolean;
  isAtTop: boolean;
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

/**
 * At the `end`, the list stays there whatever changes. `near` it, only a new message or the keyboard pulls
 * it down, so it never snaps back under a slow finger. `away`, it holds still.
 */
type Place = "end" | "near" | "away";

const AT_END = 4;
const NEAR = size.target;

function placeOf(hiddenBelow: number): Place {
  if (hiddenBelow <= AT_END) return "end";
  return hiddenBelow < NEAR ? "near" : "away";
}

/**
 * Opens the list at the first unread message, and keeps it at its end unless the driver scrolls up.
 * FlashList's own following gives up when messages arrive faster than it scrolls.
 */
export function useListPosition(rows: MessageRow[]): ListPosition {
  const driver = useDriver();
  const list = useRef<FlashListRef<MessageRow>>(null);
  const [unreadIndex] = useState(() => rows.findIndex((row) => row.unreadFromHere > 0));
  const [isLaidOut, setLaidOut] = useState(false);
  const [isAtTop, setAtTop] = useState(false);
  const [isReadingBack, setReadingBack] = useState(false);
  // Refs, because scroll and size events come faster than renders.
  const place = useRef<Place>("away");
  const lastScroll = useRef({ offset: 0, height: 0 });

  const setPlace = useCallback((next: Place) => {
    place.current = next;
    setReadingBack(next === "away");
  }, []);

  const stayAtEnd = useCallback(() => {
    if (place.current !== "end" || !list.current) return;
    // Past the end, where the scroll view stops by itself. FlashList's `scrollToEnd` takes several frames.
    const offset = list.current.getChildContainerDimensions().height + list.current.getWindowSize().height;
    list.current.scrollToOffset({ offset, animated: false });
  }, []);

  const pullToEnd = useCallback(() => {
    if (place.current === "near") place.current = "end";
    stayAtEnd();
  }, [stayAtEnd]);
  const lastId = rows.at(-1)?.message.id;
  useLayoutEffect(pullToEnd, [pullToEnd, lastId]);

  const toLatest = useCallback(() => {
    if (place.current !== "away" || !list.current) return;
    const index = (list.current.props.data?.length ?? 0) - 1;
    void list.current.scrollToIndex({ index, animated: false }).then(() => {
      setPlace("end");
      stayAtEnd();
    });
  }, [setPlace, stayAtEnd]);

  // Writing a message brings it into view, wherever the driver was reading.
  useEffect(
    () =>
      driver.chat.store.subscribe((chat, before) => chat.unsent.length > before.unsent.length && toLatest()),
    [driver, toLatest],
  );

  function onLoad(): void {
    if (!list.current) return;
    const unreadTop = unreadIndex === -1 ? Infinity : (list.current.getLayout(unreadIndex)?.y ?? 0);
    const unreadHeight = list.current.getChildContainerDimensions().height - unreadTop;
    setPlace(unreadHeight <= list.current.getWindowSize().height ? "end" : "away");
    setLaidOut(true);
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const now = { offset: contentOffset.y, height: contentSize.height };
    const before = lastScroll.current;
    lastScroll.current = now;
    setAtTop(now.offset < NEAR);
    if (!isLaidOut) return;

    // The list also moves itself when rows change size, and only the driver's own scroll may leave the end.
    const isScrollUp = now.offset < before.offset && now.height === before.height;
    if (place.current !== "end" || isScrollUp)
      setPlace(placeOf(now.height - now.offset - layoutMeasurement.height));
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
      onLayout: pullToEnd,
      onContentSizeChange: stayAtEnd,
    },
  };
}
