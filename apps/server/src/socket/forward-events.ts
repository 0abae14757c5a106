// Turns events from any node into frames for this node's sockets.
import type { FastifyInstance } from "fastify";
import type { ServerPushGateway } from "../push/gateway";
import type { Services } from "../services";
import type { Connections } from "./connections";
import type { Delivery } from "./delivery";

/** A failing disk causes a resync with every write, and each one makes all phones refresh. */
const RESYNC_GAP_MS = 5000;

interface Parts {
  connections: Connections;
  delivery: Delivery;
  push: ServerPushGateway;
  onError(error: unknown): void;
}

export function forwardEvents(app: FastifyInstance, { eventBus }: Services, parts: Parts): void {
  const { connections, delivery, push, onError } = parts;
  const recheckUser = ({ userId }: { userId: string }): Promise<void> =>
    connections.recheck(connections.of(userId));
  let isResyncOwed = false;
  let resyncPause: NodeJS.Timeout | undefined;

  async function resync(): Promise<void> {
    await connections.recheck(connections.all());
    await delivery.recover();
    connections.broadcast(connections.all(), [{ type: "resync" }]);
  }

  function resyncIfOwed(): void {
    if (!isResyncOwed || resyncPause) return;
    isResyncOwed = false;
    resyncPause = setTimeout(() => {
      resyncPause = undefined;
      resyncIfOwed();
    }, RESYNC_GAP_MS);
    resync().catch((error: unknown) => {
      isResyncOwed = true;
      onError(error);
    });
  }

  const subscriptions = [
    eventBus.on("session-ended", recheckUser),
    eventBus.on("approval-changed", ({ userId, approval }) => {
      // At once, since the next message in General does not wait for the session to be read.
      for (const connection of connections.of(userId))
        connection.session = { ...connection.session, approval };
      return recheckUser({ userId });
    }),
    eventBus.on("channel-advanced", (head) => delivery.advance(head)),
    eventBus.on("channels-changed", ({ userId }) =>
      connections.broadcast(connections.of(userId), [{ type: "channels.changed" }]),
    ),
    eventBus.on("channel-renamed", async (channel) =>
      connections.broadcast(await delivery.audienceOf(channel), [{ type: "channels.changed" }]),
    ),
    // In a group, a mark goes only to the reader's own phones: to all, it would cost members × members.
    eventBus.on("channel-read", ({ peerId, ...mark }) => {
      const audience = [...connections.of(mark.userId), ...(peerId === null ? [] : connections.of(peerId))];
      connections.broadcast(audience, [{ type: "channel.read", ...mark }]);
    }),
    eventBus.on("resync", () => {
      isResyncOwed = true;
      resyncIfOwed();
    }),
    push.onMessage(({ userId, ...message }) =>
      connections.broadcast(connections.of(userId), [{ type: "push", ...message }]),
    ),
  ];

  app.addHook("preClose", async () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearTimeout(resyncPause);
    delivery.stop();
  });
}
