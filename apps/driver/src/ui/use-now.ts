import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** The time, renewed at an interval and on return to the app, since timers pause in the background. */
export function useNow(everyMs = 15_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, everyMs);
    const appState = AppState.addEventListener("change", tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [everyMs]);
  return now;
}
