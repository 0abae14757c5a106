// The list moves by itself for one reason only: to show new messages to a driver who is at its end.
// Even then it never carries an unseen one off the screen.
import type { SeqRange } from "@haulpost/client";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { size } from "../../theme";
import { useChat, useDriver } from "../../use-client";
import type { Attempt } from "../use-attempt";
import type { MessageRow } from "./message-rows";

type List = FlashListRef<MessageRow>;

/** What the list shows. Heights are in points. */
interface Viewport {
  onScreen: SeqRange | null;
  hiddenAbove: number;
  hiddenBelow: number;
}

interface ListPosition {
  list: RefObject<List | null>;
  isAtTop: boolean;
  isAtBottom: boolean;
  listProps: Partial<FlashListProps<MessageRow>>;
}

const AT_END = 4;
/** The time under a bubble need not be on screen for its message to count as seen. */
const UNSEEN_FOOT = 32;
const REPORT_EVERY_MS = 120;
const PLACING_TRIES = 5;
/** Up to here, a shift that comes with newly measured rows is theirs and not the driver's. */
const MEASURING_DRIFT = 120;

const endOffsetOf = (list: List): number =>
  Math.max(0, list.getChildContainerDimensions().height - list.getWindowSize().height);

/** A message is on screen when its last line is. */
function viewportOf(list: List): Viewport {
  const top = Math.min(list.getAbsoluteLastScrollOffset(), endOffsetOf(list));
  const bottom = top + list.getWindowSize().height;
  const seqs = (list.props.data ?? []).flatMap(({ message, endsRun }, index) => {
    const { y = -1, height = 0 } = list.getLayout(index) ?? {};
    const isShown = y + height > top + AT_END && y + height - (endsRun ? UNSEEN_FOOT : AT_END) <= bottom;
    return isShown ? (message.seq ?? []) : [];
  });
  return {
    onScreen: seqs.length > 0 ? { first: Math.min(...seqs), last: Math.max(...seqs) } : null,
    hiddenAbove: top,
    hiddenBelow: endOffsetOf(list) - top,
  };
}

export function useListPosition(
  { id: channelId, readSeq }: { id: string; readSeq: number },
  rows: readonly MessageRow[],
  hasNewer: boolean,
  run: Attempt["run"],
): ListPosition {
  const { chat } = useDriver();
  const isFocused = useChat(({ onScreenId }) => onScreenId === channelId);
  const list = useRef<List>(null);
  const [start] = useState(() => {
    const seq = chat.placeOf(channelId);
    const row = rows.find(({ message }) => (message.seq ?? 0) >= seq);
    return { seq, isEnd: !row, rowId: (row ?? rows.at(-1))?.message.id };
  });
  const [isAtTop, setAtTop] = useState(false);
  const [isAtBottom, setAtBottom] = useState(true);
  // Not state, because scroll and size events come faster than renders.
  const live = useRef({
    isFollowing: start.isEnd,
    shownSeq: start.seq - 1,
    offset: 0,
    height: 0,
    placingTries: PLACING_TRIES,
    /** Where the opening row lay when the list last rested on it. */
    placedOffset: null as number | null,
  });
  const reportTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const startIndexIn = (listed: readonly MessageRow[]): number =>
    Math.max(
      0,
      listed.findIndex(({ message }) => message.id === start.rowId),
    );

  /**
   * FlashList goes by estimated heights, and can end up off the opening row as it opens or as an older page arrives.
   * Nothing counts as seen until that is mended.
   */
  function finishPlacing(shown: List): boolean {
    const offset = Math.min(
      shown.getLayout(startIndexIn(shown.props.data ?? []))?.y ?? 0,
      endOffsetOf(shown),
    );
    const drift = Math.abs(viewportOf(shown).hiddenAbove - offset);
    if (
      offset !== (live.current.placedOffset ?? offset) &&
      drift <= MEASURING_DRIFT &&
      !live.current.isFollowing
    )
      live.current.placingTries = PLACING_TRIES;
    live.current.placedOffset = drift <= AT_END ? offset : null;
    if (live.current.placingTries === 0) return true;
    const isPlaced = (start.isEnd && live.current.isFollowing) || drift <= AT_END;
    live.current.placingTries = isPlaced ? 0 : live.current.placingTries - 1;
    if (!isPlaced) shown.scrollToOffset({ offset, animated: false });
    return isPlaced;
  }

  // A frame later, the list has heard of the scrolls by which it made up for newly measured rows.
  function reportSoon(): void {
    reportTimer.current ??= setTimeout(() => requestAnimationFrame(report), REPORT_EVERY_MS);
  }

  function report(): void {
    reportTimer.current = undefined;
    if (!list.current) return;
    if (!finishPlacing(list.current)) return reportSoon();
    const { onScreen, hiddenAbove, hiddenBelow } = viewportOf(list.current);
    setAtTop(hiddenAbove < size.target);
    setAtBottom(live.current.isFollowing || hiddenBelow < size.target);
    chat.see(channelId, onScreen);
  }

  function look(): void {
    // In a browser, a covered list measures nothing, and so would seem to be at its end.
    if (!list.current?.getWindowSize().height || !isFocused || AppState.currentState === "background") return;
    const { onScreen, hiddenBelow } = viewportOf(list.current);
    if (live.current.placingTries === 0)
      live.current.shownSeq = Math.max(live.current.shownSeq, onScreen?.last ?? 0);
    if (hiddenBelow <= AT_END && !hasNewer) live.current.isFollowing = true;
    reportSoon();
  }

  // FlashList's own following skips to the end, however much has arrived.
  function follow(): void {
    if (!list.current || !live.current.isFollowing) return;
    const seenSeq = Math.max(live.current.shownSeq, readSeq);
    const unseen = rows.findIndex(({ message }) => message.sender !== null && (message.seq ?? 0) > seenSeq);
    const unseenTop = unseen === -1 ? Infinity : (list.current.getLayout(unseen)?.y ?? 0);
    const end = endOffsetOf(list.current);
    live.current.isFollowing = unseen === -1 || (end <= unseenTop && !hasNewer);
    list.current.scrollToOffset({
      offset: Math.min(unseenTop, end + list.current.getWindowSize().height),
      animated: false,
    });
  }

  useEffect(() => {
    const appState = AppState.addEventListener("change", look);
    return () => appState.remove();
  });

  // Writing a message brings it into view. What lies between stays unread.
  useEffect(() => {
    const unsubscribe = chat.store.subscribe(({ unsent }, before) => {
      const hasWritten = unsent.length > before.unsent.length && unsent.at(-1)?.channelId === channelId;
      if (hasWritten && !live.current.isFollowing) run(() => chat.jumpTo(channelId, "end"));
    });
    return () => {
      unsubscribe();
      clearTimeout(reportTimer.current);
    };
  }, [chat, channelId, run]);

  return {
    list,
    isAtTop,
    isAtBottom,
    listProps: {
      // Looked up anew, because FlashList goes back to it for a moment after opening, when a page may have arrived.
      initialScrollIndex: startIndexIn(rows),
      onCommitLayoutEffect: look,
      onContentSizeChange: follow,
      onLayout: follow,
      onScrollBeginDrag: () => void Object.assign(live.current, { placingTries: 0, placedOffset: null }),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        // The list also shifts when it or its rows change size, and only the driver's own scroll may leave the end.
        const isOffEnd = contentSize.height - contentOffset.y - layoutMeasurement.height > AT_END;
        if (isOffEnd && contentOffset.y < live.current.offset && contentSize.height === live.current.height)
          live.current.isFollowing = false;
        Object.assign(live.current, { offset: contentOffset.y, height: contentSize.height });
        look();
      },
    },
  };
}
