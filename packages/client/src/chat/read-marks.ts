// A read mark applies on the phone at once, and reaches the server when it can.
import { z } from "zod";
import type { DriverContext } from "../context";
import { withReadMark } from "./channel-changes";
import type { ChannelList } from "./channel-list";
import type { ChatStore } from "./model";
import { createThrottle } from "./throttle";
import { newestSeq } from "./timeline";

/** In a busy channel, a mark for every message would cost the server more than the messages do. */
const PAUSE_MS = 1000;

export interface ReadMarks {
  mark(channelId: string, seq: number): void;
  /** Sends these channels' marks again. */
  resend(channelIds: readonly string[]): void;
  flush(): void;
}

export function createReadMarks(
  context: DriverContext,
  model: ChatStore,
  list: ChannelList,
  { refresh, retryLater }: { refresh(): void; retryLater(): void },
): ReadMarks {
  const owed = new Set<string>();

  async function send(channelId: string): Promise<void> {
    const channel = model.channelOf(channelId);
    if (!channel?.joined) return;
    await context.http.post(`/channels/${channelId}/read`, { seq: channel.readSeq }, z.object({}));
    // Only the server knows how many of the messages after the mark count.
    if (channel.unread > 0) refresh();
  }

  const sending = createThrottle(context.device.clock, PAUSE_MS, () => {
    for (const channelId of owed)
      void context.log.attempt("send a read mark", send(channelId)).then((isSent) => isSent || retryLater());
    owed.clear();
  });

  function resend(channelIds: readonly string[]): void {
    for (const channelId of channelIds) owed.add(channelId);
    if (channelIds.length > 0) sending.request();
  }

  return {
    resend,
    flush: sending.flush,
    mark(channelId, seq) {
      const channel = model.channelOf(channelId);
      // An acknowledged message can show ahead of some that have yet to arrive, which stay unread.
      const seen = Math.min(seq, newestSeq(model.timelineOf(channelId)));
      if (!channel || seen <= channel.readSeq) return;
      list.put(withReadMark(channel, seen));
      resend([channelId]);
    },
  };
}
