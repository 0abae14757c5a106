import { log } from "./log";

const appRoot = new URL("/app/", window.location.origin).href;

/** One cache per build, named after its hashed bundle. The last build's goes only once this one can start. */
async function keepAppFiles(): Promise<void> {
  const bundles = Array.from(document.scripts, ({ src }) => src).filter((src) => src.startsWith(appRoot));
  const cacheName = bundles.join(" ");
  const cache = await caches.open(cacheName);
  const kept = new Set([appRoot, ...bundles]);
  await cache.addAll([...kept]);
  for (const name of await caches.keys()) if (name !== cacheName) await caches.delete(name);

  // Fonts and images are kept as the page loads them.
  new PerformanceObserver((loaded) => {
    for (const { name: url } of loaded.getEntries()) {
      if (!url.startsWith(appRoot) || kept.has(url)) continue;
      kept.add(url);
      void log.attempt("keep a file for offline use", cache.add(url));
    }
  }).observe({ type: "resource", buffered: true });
}

/** Lets the page open with no network, through public/service-worker.js. */
export function prepareOfflineStart(): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const keeping = navigator.serviceWorker.register(`${appRoot}service-worker.js`).then(keepAppFiles);
  // Offline this fails, and the copy from the last visit stays.
  void log.attempt("keep the app for offline use", keeping);
}
