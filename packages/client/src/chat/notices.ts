// What chat tells a driver who is not looking.
import { type Channel, type Excerpt, isSilenced, text } from "@haulpost/core";
import type { DriverContext } from "../context";
import type { ChatStore } from "./model";

/** The alert has just been written, or takes the place of one that was removed. */
const isNews = ({ alert, lastRemovalSeq }: Channel, was: Channel | undefined): boolean =>
  !was || (alert?.seq ?? 0) > was.lastSeq || lastRemovalSeq > was.lastRemovalSeq;

/** Keeps one notification for each channel's newest unread direct or dispatcher message. Returns its stop. */
export function announceMessages({ device: { notices } }: DriverContext, model: ChatStore): () => void {
  function announce({ id, kind, title }: Channel, alert: Excerpt): void {
    notices.show({
      title: kind === "group" ? text.chat.notices.inGroup(alert.senderName, title) : title,
      body: text.chat.excerpt(alert),
      target: { channelId: id },
    });
  }

  return model.subscribe(({ channels }, before) => {
    if (channels === before.channels || before.isFirstList) return;
    for (const id of Object.keys({ ...before.channels, ...channels })) {
      const [channel, was] = [channels[id], before.channels[id]];
      if (channel?.alert?.id === was?.alert?.id) continue;
      if (channel?.alert && isNews(channel, was) && !isSilenced(channel) && !model.isInView(id))
        announce(channel, channel.alert);
      else if (was?.alert) notices.clear({ channelId: id });
    }
  });
}

/** Call the result when the link returns. It reminds of each failure once. */
export function createReminder({ device: { notices } }: DriverContext, model: ChatStore): () => void {
  const reminded = new WeakSet<object>();
  return () => {
    const failed = model.getState().unsent.filter(({ deliveryState }) => deliveryState === "failed");
    const fresh = failed.filter((message) => !reminded.has(message));
    for (const message of fresh) reminded.add(message);
    for (const channelId of new Set(fresh.map((message) => message.channelId))) {
      const channel = channelId === null ? undefined : model.channelOf(channelId);
      if (!channel?.joined || model.isInView(channel.id)) continue;
      const count = failed.filter((message) => message.channelId === channelId).length;
      notices.show({
        title: text.chat.unsent.count(count),
        body: text.chat.notices.sendAgain(channel.title),
        target: { channelId: channel.id },
      });
    }
  };
}
