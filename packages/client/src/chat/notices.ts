import { type Channel, text } from "@haulpost/core";
import type { DriverContext } from "../context";
import type { ChatStore } from "./model";

/** Raises a notification when a direct thread gains an unread message that the driver is not looking at. */
export function announceMessages({ connection, device }: DriverContext, model: ChatStore): () => void {
  function announce({ id, title, lastMessage }: Channel): void {
    const isInView = model.getState().onScreenId === id && connection.store.getState().isForeground;
    if (isInView || !lastMessage || lastMessage.removed || !model.countsAsUnread(lastMessage.senderId))
      return;
    device.notices.show({
      title,
      body: lastMessage.text || text.chatDelivery.photo,
      target: { channelId: id },
    });
  }

  return model.subscribe(({ channels }, { channels: before }) => {
    // The first list a phone sees is not news.
    if (channels === before || channels === null || before === null) return;
    for (const channel of Object.values(channels)) {
      const hasGrown = channel.lastSeq > (before[channel.id]?.lastSeq ?? 0);
      if (hasGrown && channel.kind === "direct" && channel.unread > 0 && !channel.muted) announce(channel);
    }
  });
}
