// Keeps the list and the timelines current: from frames while they follow on, and by fetching when they do not.
import { type ServerFrame, byListOrder, retryDelayMs } from "@haulpost/core";
import type { DriverContext } from "../context";
import { coalesce } from "../serial";
import type { Socket } from "../socket/socket";
import { CACHED_TIMELINES } from "./cache";
import type { ChannelFrame } from "./channel-changes";
import { type ChannelList, createChannelList } from "./channel-list";
import type { History } from "./history";
import type { ChatStore } from "./model";
import { type ReadMarks, createReadMarks } from "./read-marks";

export interface Sync {
  list: ChannelList;
  marks: ReadMarks;
  /** Rejects like every request. */
  fetchList(): Promise<void>;
  /** The list, then what was missed. Never rejects: a failure is tried again while the socket is up. */
  refresh(): Promise<void>;
  retryLater(): void;
  onFrame(frame: ServerFrame): void;
}

const CHAT = "chat";

export function createSync(
  context: DriverContext,
  model: ChatStore,
  { socket, history, restored }: { socket: Socket; history: History; restored: Promise<void> },
): Sync {
  const { scheduler, log } = context;
  const list = createChannelList(context, model);
  const marks = createReadMarks(context, model, list, { refresh: () => void refresh(), retryLater });

  /** With the socket down there is no need: its return brings a refresh. */
  function retryLater(): void {
    if (scheduler.isDue(CHAT) && socket.state() === "online")
      scheduler.retryLater(CHAT, retryDelayMs, () => void refresh());
  }

  const fetchList = coalesce(async () => {
    await restored;
    marks.resend(await list.fetch());
  });

  /** The channels that are kept for reading offline, and any other that is already held. */
  function channelsBehind(): string[] {
    const { channels, timelines, opened } = model.getState();
    return Object.values(channels ?? {})
      .sort(byListOrder)
      .filter(({ id }, place) => place < CACHED_TIMELINES || id in timelines || id in opened)
      .filter((channel) => !history.isCurrent(channel))
      .map(({ id }) => id);
  }

  async function refresh(): Promise<void> {
    const caughtUp = fetchList().then(() => Promise.all(channelsBehind().map(history.catchUp)));
    if (await log.attempt("catch up on chat", caughtUp)) scheduler.forget(CHAT);
    else retryLater();
  }

  async function follow(frame: ChannelFrame): Promise<void> {
    if (!list.apply(frame)) return refresh();
    if (frame.type === "channel.read") return;
    if (frame.type === "message.new") history.receive(frame);
    else await history.receiveRemoval(frame);
    const channel = model.channelOf(frame.channelId);
    if (channel && !history.isCurrent(channel)) await history.catchUp(channel.id);
  }

  return {
    list,
    marks,
    fetchList,
    refresh,
    retryLater,
    onFrame(frame) {
      if (frame.type === "channels.changed") void refresh();
      if (frame.type === "message.new" || frame.type === "message.removed" || frame.type === "channel.read")
        follow(frame).catch(retryLater);
    },
  };
}
