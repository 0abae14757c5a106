import { type Channel, text } from "@haulpost/core";
import type { ChatScope } from "./model";

/** Raises a notification when a direct thread gains an unread message that the driver is not looking at. */
export function announceMessages(scope: ChatScope): void {
  const { model, connection, device } = scope;

  function announce({ id, title, lastMessage }: Channel): void {
    const isInView = model.getState().onScreenId === id && connection.store.getState().isForeground;
    if (isInView || !lastMessage || lastMessage.removed || !scope.isHeard(lastMessage.senderId)) return;
    device.notify({ title, body: lastMessage.text || text.chatDelivery.photo, target: { channelId: id } });
  }

  model.subscribe(({ channels }, { channels: before }) => {
    // The first list a phone sees is not news.
    if (channels === before || channels === null || before === null || !scope.isActive()) return;
    for (const channel of Object.values(channels)) {
      const hasGrown = channel.lastSeq > (before[channel.id]?.lastSeq ?? 0);
      if (hasGrown && channel.kind === "direct" && channel.unread > 0 && !channel.muted) announce(channel);
    }
  });
}
