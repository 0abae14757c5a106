// Turns signals from any node into frames for this node's sockets.
import type { FastifyInstance } from "fastify";
import type { Delivery } from "../chat/delivery";
import type { ServerPushGateway } from "../push/gateway";
import type { Services } from "../services";
import { type Lines, broadcast } from "./lines";

const PULSE_MS = 30_000;
/** A failing disk signals a resync with every write, and each one makes all phones refresh. */
const RESYNC_GAP_MS = 5000;

interface RelayParts {
  lines: Lines;
  delivery: Delivery;
  push: ServerPushGateway;
  onError(error: unknown): void;
}

export function relaySignals(app: FastifyInstance, { signals }: Services, parts: RelayParts): void {
  const { lines, delivery, push, onError } = parts;
  const recheckUser = ({ userId }: { userId: string }): Promise<void> => lines.recheck(lines.of(userId));
  let isResyncOwed = false;
  let resyncPause: NodeJS.Timeout | undefined;

  async function resync(): Promise<void> {
    await lines.recheck(lines.all());
    await delivery.recover();
    broadcast(lines.all(), [{ type: "resync" }]);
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
    signals.on("session-ended", recheckUser),
    signals.on("approval-changed", recheckUser),
    signals.on("channel-advanced", (head) => delivery.advance(head)),
    signals.on("channels-changed", ({ userId }) =>
      broadcast(lines.of(userId), [{ type: "channels.changed" }]),
    ),
    // In a group, a mark goes only to the reader's own phones: to all, it would cost members × members.
    signals.on("channel-read", ({ peerId, ...mark }) => {
      const audience = [...lines.of(mark.userId), ...(peerId === null ? [] : lines.of(peerId))];
      broadcast(audience, [{ type: "channel.read", ...mark }]);
    }),
    signals.on("resync", () => {
      isResyncOwed = true;
      resyncIfOwed();
    }),
    push.onMessage(({ userId, ...message }) => broadcast(lines.of(userId), [{ type: "push", ...message }])),
  ];

  const pulse = setInterval(() => {
    for (const line of lines.all()) line.checkPulse();
    lines.recheck(lines.all()).catch(onError);
  }, PULSE_MS).unref();

  app.addHook("preClose", async () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearInterval(pulse);
    clearTimeout(resyncPause);
    delivery.stop();
  });
}
