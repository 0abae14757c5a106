import { type Fix, isPossibleFix } from "@haulpost/core";
import { useEffect, useState } from "react";
import { watchFixes } from "./receiver";

/** The driver's own position, for a map. Enable it only with foreground permission and the screen in view. */
export function useOwnPosition(enabled: boolean): Fix | null {
  const [position, setPosition] = useState<Fix | null>(null);

  useEffect(() => {
    if (!enabled) return;
    return watchFixes((fix) => {
      if (isPossibleFix(fix)) setPosition(fix);
    });
  }, [enabled]);

  return position;
}
