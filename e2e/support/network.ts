import { type BrowserContext, type WebSocketRoute, expect } from "@playwright/test";

export interface Network {
  /** Airplane mode, once the app is open: requests fail and the socket drops. A reload still starts the app. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
}

/** Runs in the page. Its service worker needs a moment after the first visit to copy the app's files. */
async function hasKeptItsFiles(): Promise<boolean> {
  await navigator.serviceWorker.ready;
  const loaded = performance.getEntriesByType("resource").map(({ name }) => name);
  const needed = ["/app/", ...loaded.filter((url) => /\/app\/(_expo|assets)\//.test(url))];
  return (await Promise.all(needed.map((url) => caches.match(url, { ignoreVary: true })))).every(Boolean);
}

/** Playwright's own offline switch leaves an open WebSocket open, so sockets pass through here. */
export async function controlNetwork(context: BrowserContext): Promise<Network> {
  let isOffline = false;
  const sockets: WebSocketRoute[] = [];

  await context.routeWebSocket(/\/ws\b/, (socket) => {
    if (isOffline) return socket.close();
    const server = socket.connectToServer();
    socket.onMessage((frame) => isOffline || server.send(frame));
    sockets.push(socket, server);
  });

  return {
    async goOffline() {
      for (const page of context.pages()) await expect.poll(() => page.evaluate(hasKeptItsFiles)).toBe(true);
      isOffline = true;
      await context.setOffline(true);
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    async goOnline() {
      isOffline = false;
      await context.setOffline(false);
    },
  };
}
