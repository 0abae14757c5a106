// Keeps the list and the timelines current: from frames while they follow on, and by fetching when they do not.
import { type ServerFrame, byListOrder, retryDelayMs } from "@haulpost/core";
import { succeeds } from "../errors";
import { coalesce } from "../turns";
import { CACHED_TIMELINES } from "./cache";
import type { ChannelFrame } from "./channel-changes";
import { type ChannelList, createChannelList } from "./channel-list";
import type { History } from "./history";
import type { ChatScope } from "./model";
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
  close(): void;
}

export function createSync(scope: ChatScope, history: History, restored: Promise<void>): Sync {
  const { model, socket } = scope;
  const list = createChannelList(scope);
  const marks = createReadMarks(scope, list, { now: () => void refresh(), later: retryLater });
  let failures = 0;
  let cancelRetry: (() => void) | null = null;

  /** With the socket down there is no need: its return brings a refresh. */
  function retryLater(): void {
    if (cancelRetry || !scope.isActive() || socket.state() !== "online") return;
    cancelRetry = scope.device.clock.after(retryDelayMs(++failures), () => {
      cancelRetry = null;
      void refresh();
    });
  }

  const fetchList = coalesce(async () => {
    await restored;
    marks.resend(await list.fetch());
  });

  /** The channels that are kept for reading offline, and any other that is already held. */
  function channelsBehind(): string[] {
    const { channels, timelines, visits } = model.getState();
    return Object.values(channels ?? {})
      .sort(byListOrder)
      .filter(({ id }, place) => place < CACHED_TIMELINES || id in timelines || id in visits)
      .filter((channel) => !history.isCurrent(channel))
      .map(({ id }) => id);
  }

  async function refresh(): Promise<void> {
    if (await succeeds(fetchList().then(() => Promise.all(channelsBehind().map(history.catchUp)))))
      failures = 0;
    else retryLater();
  }

  async function follow(frame: ChannelFrame): Promise<void> {
    if (!list.apply(frame)) return refresh();
    if (frame.type === "channel.read") return;
    if (frame.type === "message.new") history.receive(frame);
    else await history.receiveRemoval(frame);
    const channel = scope.channelOf(frame.channelId);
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
    close() {
      cancelRetry?.();
      marks.flush();
    },
  };
}
