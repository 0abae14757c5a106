// Keeps the list and the windows current: from frames while they follow on, and by fetching when they do not.
import { type ServerFrame, byListOrder } from "@haulpost/core";
import type { DriverContext } from "../context";
import type { Socket } from "../socket/socket";
import { CACHED_TIMELINES } from "./cache";
import { type ChannelFrame, LIST_PRIORITY, createChannelList } from "./channel-list";
import type { History } from "./history";
import type { ChatModel, ChatStore } from "./model";
import { withNew } from "./timeline";

export interface Sync {
  /** Rejects like every request. */
  fetchList(): Promise<void>;
  /** The list, then the conversation on screen, then the rest. Never rejects, like `fillScreen`. */
  refresh(): Promise<void>;
  fillScreen(): Promise<void>;
  onFrame(frame: ServerFrame): void;
  isOffline(): boolean;
}

export function createSync(context: DriverContext, model: ChatStore, history: History, socket: Socket): Sync {
  const { scheduler, connection } = context;
  const list = createChannelList(context, model);
  /** The message that is being taken from the socket at this moment. */
  let liveId: string | null = null;

  function unfilledOnScreen(): string | null {
    const { onScreenId } = model.getState();
    return onScreenId === null || history.isFilled(onScreenId) ? null : onScreenId;
  }

  /** One of the channels that are kept for reading offline. A run with no screen leaves them be. */
  function nextToCatchUp(): string | undefined {
    if (socket.state() !== "online") return undefined;
    const { channels, onScreenId } = model.getState();
    const kept = Object.values(channels).sort(byListOrder).slice(0, CACHED_TIMELINES);
    return kept.find(({ id }) => id !== onScreenId && !history.isFilled(id))?.id;
  }

  const catchUpJob = scheduler.addJob({
    action: "catch up on chat",
    priority: "catch_up",
    async work() {
      for (let id = nextToCatchUp(); id; id = nextToCatchUp()) await history.fetchNext(id, "catch_up");
    },
  });

  const screenJob = scheduler.addJob({
    action: "fetch a conversation",
    priority: "screen",
    async work() {
      for (let id = unfilledOnScreen(); id; id = unfilledOnScreen()) {
        try {
          await history.fetchNext(id, "screen");
          model.updateOpen(id, () => ({ hasFailed: false }));
        } catch (error) {
          model.updateOpen(id, () => ({ hasFailed: true }));
          throw error;
        }
      }
    },
  });

  const listJob = scheduler.addJob({
    action: "fetch the channels",
    priority: LIST_PRIORITY,
    async work() {
      await list.fetch();
      await screenJob.runNow();
      void catchUpJob.runNow();
    },
  });

  /** Messages that the driver did not watch arrive go under the line: a new one, if all before were read. */
  function drawLines({ open, channels }: ChatModel, before: ChatModel): void {
    for (const id of Object.keys(open)) {
      const [now, was] = [channels[id], before.channels[id]];
      if (!now || !was || now.lastSeq <= was.lastSeq || now.unread <= was.unread) continue;
      if (now.lastMessage?.id === liveId && model.isInView(id)) continue;
      model.updateOpen(id, ({ line }) => ({
        line:
          line && was.unread > 0
            ? { ...line, count: line.count + now.unread - was.unread }
            : { afterSeq: now.readSeq, count: now.unread },
      }));
    }
  }

  model.subscribe((now, before) => {
    if (now.channels !== before.channels) drawLines(now, before);
    if (unfilledOnScreen()) void screenJob.runIfDue();
    if (now.onScreenId !== before.onScreenId) void catchUpJob.runIfDue();
  });

  function follow(frame: ChannelFrame): void {
    const { channelId } = frame;
    liveId = frame.type === "message.new" ? frame.id : null;
    const followsOn = list.apply(frame);
    liveId = null;
    if (frame.type === "message.new") history.change(channelId, (timeline) => withNew(timeline, frame));
    if (frame.type === "message.removed") history.remove(channelId, [frame]);
    if (!followsOn) void listJob.runIfDue();
  }

  return {
    fetchList: list.fetch,
    refresh: listJob.runNow,
    fillScreen: screenJob.runNow,
    isOffline: () => socket.state() === "offline" || !connection.store.getState().isOnline,
    onFrame(frame) {
      if (frame.type === "channels.changed") void listJob.runNow();
      if (frame.type === "message.new" || frame.type === "message.removed" || frame.type === "channel.read")
        follow(frame);
    },
  };
}
