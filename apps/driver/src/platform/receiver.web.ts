// One browser watch serves every listener: while it runs, Chromium leaves other requests waiting for a move.
import type { Fix } from "@haulpost/core";
import { toFix } from "./fix";
import { waitAtMost } from "./wait-at-most";

const REPEAT_MS = 5000;

const listeners = new Set<(fix: Fix) => void>();
let latest: GeolocationCoordinates | null = null;
let endWatch: (() => void) | null = null;

/** A live watch reports every change, so its last position holds now, and a still browser keeps pinging. */
function tell(listener: (fix: Fix) => void): void {
  if (latest) listener(toFix({ coords: latest, timestamp: Date.now() }));
}

function beginWatch(): () => void {
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) => {
      latest = coords;
      listeners.forEach(tell);
    },
    () => (latest = null),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  const repeat = setInterval(() => listeners.forEach(tell), REPEAT_MS);
  return () => {
    navigator.geolocation.clearWatch(watchId);
    clearInterval(repeat);
    latest = null;
  };
}

/** Browsers pause a hidden page's watch, so its last position would go stale unnoticed. */
function restartWatch(): void {
  endWatch?.();
  endWatch = listeners.size > 0 && !document.hidden ? beginWatch() : null;
}

document.addEventListener("visibilitychange", restartWatch);

export function watchFixes(onFix: (fix: Fix) => void): () => void {
  listeners.add(onFix);
  if (latest) tell(onFix);
  else restartWatch();
  return () => {
    listeners.delete(onFix);
    if (listeners.size === 0) restartWatch();
  };
}

export function readFix(patienceMs: number): Promise<Fix | null> {
  let stop: () => void;
  const first = new Promise<Fix>((resolve) => (stop = watchFixes(resolve)));
  return waitAtMost(patienceMs, first).finally(() => stop());
}
