// One browser watch serves every listener: while it runs, Chromium leaves other requests waiting for a move.
import type { Fix } from "@haulpost/core";
import { toFix } from "./fix";

const REPEAT_MS = 3000;

const listeners = new Set<(fix: Fix) => void>();
let standing: GeolocationCoordinates | null = null;
let watchId: number | null = null;
let repeat: ReturnType<typeof setTimeout> | undefined;

/** A live watch reports every change, so its last position holds now, and a still browser keeps pinging. */
function report(coords: GeolocationCoordinates | null): void {
  standing = coords;
  clearTimeout(repeat);
  if (!coords) return;
  repeat = setTimeout(() => report(coords), REPEAT_MS);
  const fix = toFix({ coords, timestamp: Date.now() });
  listeners.forEach((listener) => listener(fix));
}

/** Browsers pause a hidden page's watch, so its last position would go stale unnoticed. */
function restartWatch(): void {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
  report(null);
  if (listeners.size === 0 || document.hidden) return;
  watchId = navigator.geolocation.watchPosition(
    ({ coords }) => report(coords),
    () => report(null),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
}

document.addEventListener("visibilitychange", restartWatch);

export async function watchFixes(onFix: (fix: Fix) => void): Promise<() => void> {
  listeners.add(onFix);
  // A restart would throw away the search for a slow first fix.
  if (watchId === null) restartWatch();
  else report(standing);
  return () => {
    listeners.delete(onFix);
    if (listeners.size === 0) restartWatch();
  };
}
