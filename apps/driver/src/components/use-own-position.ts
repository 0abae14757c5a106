import { type Fix, isFreshFix, metresBetween } from "@haulpost/core";
import { useEffect, useState } from "react";
import { useDriver } from "../use-client";

const REDRAW_M = 20;

/** The driver's own position, for a map. Enable it only with the screen in view. */
export function useOwnPosition(enabled: boolean): Fix | null {
  const { tracker } = useDriver();
  const [position, setPosition] = useState<Fix | null>(null);

  useEffect(() => {
    if (!enabled) return;
    const unsubscribe = tracker.store.subscribe(({ lastFix }) => {
      if (!lastFix || !isFreshFix(lastFix, Date.now())) return;
      setPosition((shown) => (shown && metresBetween(shown, lastFix) < REDRAW_M ? shown : lastFix));
    });
    const stopWatching = tracker.watch();
    return () => {
      unsubscribe();
      stopWatching();
    };
  }, [tracker, enabled]);

  return position;
}
