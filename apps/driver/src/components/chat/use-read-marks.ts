import { useIsFocused } from "@react-navigation/native";
import type { ViewToken } from "@shopify/flash-list";
import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDriver } from "../../use-client";
import type { MessageRow } from "./message-rows";

type OnViewable = (info: { viewableItems: ViewToken<MessageRow>[] }) => void;

/** Marks as read what has been on the screen, but not while the screen is covered or the app is behind. */
export function useReadMarks(channelId: string, isOpen: boolean): OnViewable {
  const driver = useDriver();
  const isFocused = useIsFocused();
  const [seenSeq, setSeenSeq] = useState(0);

  useEffect(() => {
    if (!isOpen || !isFocused || seenSeq === 0) return;
    const mark = (): void => {
      if (AppState.currentState !== "background") driver.chat.markRead(channelId, seenSeq);
    };
    mark();
    const appState = AppState.addEventListener("change", mark);
    return () => appState.remove();
  }, [driver, channelId, isOpen, isFocused, seenSeq]);

  return useCallback(({ viewableItems }) => {
    const seqs = viewableItems.map(({ item }) => item.message.seq ?? 0);
    setSeenSeq((seen) => Math.max(seen, ...seqs));
  }, []);
}
