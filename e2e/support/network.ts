import type { BrowserContext, WebSocketRoute } from "@playwright/test";

export interface Network {
  /** Airplane mode: requests fail and the socket drops. The app's own files still load, as if installed. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
}

const APP_FILES = "**/app/**";

/** Playwright's own offline switch leaves an open WebSocket open, so sockets pass through here. */
export async function controlNetwork(context: BrowserContext): Promise<Network> {
  let isOffline = false;
  const sockets: WebSocketRoute[] = [];

  await context.routeWebSocket(/\/ws\b/, (socket) => {
    if (isOffline) return socket.close();
    sockets.push(socket, socket.connectToServer());
  });

  return {
    async goOffline() {
      isOffline = true;
      await context.route(APP_FILES, async (route) => route.fulfill({ response: await route.fetch() }));
      await context.setOffline(true);
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    async goOnline() {
      isOffline = false;
      await context.setOffline(false);
      await context.unroute(APP_FILES);
    },
  };
}
