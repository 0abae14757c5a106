// Opening a conversation at its first unread message, and reading back from there.
import { type Channel, MESSAGE_PAGE } from "@haulpost/core";
import type { DriverContext } from "../context";
import type { Socket } from "../socket/socket";
import { type History, LONGEST_CATCH_UP } from "./history";
import type { ChatStore, OpenedChannel } from "./model";
import type { Sync } from "./sync";
import { oldestSeq } from "./timeline";
import type { Chat } from "./types";

export function createOpening(
  { log }: DriverContext,
  model: ChatStore,
  {
    socket,
    history,
    sync,
    restored,
  }: { socket: Socket; history: History; sync: Sync; restored: Promise<void> },
): Pick<Chat, "enter" | "leave" | "loadOlder"> {
  const { channelOf, timelineOf } = model;

  function update(channelId: string, change: Partial<OpenedChannel>): void {
    model.setState(({ opened }) => ({
      opened: {
        ...opened,
        [channelId]: { loading: "idle", firstUnread: null, ...opened[channelId], ...change },
      },
    }));
  }

  /** How many older messages it takes to reach the first unread one, within reason. */
  function missingUnread({ id, unread, readSeq, lastSeq }: Channel): number {
    return unread === 0 ? 0 : oldestSeq(timelineOf(id)) - Math.max(readSeq, lastSeq - LONGEST_CATCH_UP) - 1;
  }

  function firstUnreadOf(channel: Channel | undefined): OpenedChannel["firstUnread"] {
    if (!channel?.unread) return null;
    const first = timelineOf(channel.id).messages.find(
      ({ seq, senderId, removed }) => seq > channel.readSeq && !removed && model.countsAsUnread(senderId),
    );
    return first ? { seq: first.seq, count: channel.unread } : null;
  }

  async function loadUnread(channelId: string): Promise<void> {
    if (!channelOf(channelId)) await sync.fetchList();
    await history.catchUp(channelId);
    const channel = channelOf(channelId);
    const pages = channel ? Math.ceil(missingUnread(channel) / MESSAGE_PAGE.largest) : 0;
    for (let page = 0; page < pages; page++) await history.loadOlder(channelId, MESSAGE_PAGE.largest);
  }

  async function open(channelId: string): Promise<void> {
    update(channelId, { loading: "opening" });
    await restored;
    const isLoaded =
      socket.state() !== "offline" && (await log.attempt("open a conversation", loadUnread(channelId)));
    update(channelId, {
      loading: isLoaded ? "idle" : "failed",
      firstUnread: firstUnreadOf(channelOf(channelId)),
    });
  }

  // A catch-up that works makes an earlier failure old news.
  model.subscribe(({ timelines, onScreenId, opened }, before) => {
    if (onScreenId === null || opened[onScreenId]?.loading !== "failed") return;
    if (timelines[onScreenId] !== before.timelines[onScreenId]) update(onScreenId, { loading: "idle" });
  });

  return {
    enter(channelId) {
      const channel = channelOf(channelId);
      if (channel && history.isCurrent(channel) && missingUnread(channel) <= 0)
        update(channelId, { loading: "idle", firstUnread: firstUnreadOf(channel) });
      else void open(channelId);
      model.setState({ onScreenId: channelId });
    },

    leave(channelId) {
      if (model.getState().onScreenId === channelId) model.setState({ onScreenId: null });
      sync.marks.flush();
    },

    async loadOlder(channelId) {
      const loading = model.getState().opened[channelId]?.loading;
      if (loading === "opening" || loading === "older") return;
      update(channelId, { loading: "older" });
      const loaded = history.catchUp(channelId).then(() => history.loadOlder(channelId, MESSAGE_PAGE.usual));
      update(channelId, { loading: (await log.attempt("load older messages", loaded)) ? "idle" : "failed" });
    },
  };
}
