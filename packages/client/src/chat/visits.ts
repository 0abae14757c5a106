// Opening a conversation at its first unread message, and reading back from there.
import { type Channel, MESSAGE_PAGE } from "@haulpost/core";
import { succeeds } from "../errors";
import { type History, LONGEST_CATCH_UP } from "./history";
import type { ChatScope, Visit } from "./model";
import type { Sync } from "./sync";
import { oldestSeq } from "./timeline";
import type { Chat } from "./types";

export function createVisits(
  scope: ChatScope,
  history: History,
  sync: Sync,
  restored: Promise<void>,
): Pick<Chat, "enter" | "leave" | "loadOlder"> {
  const { model, channelOf, timelineOf } = scope;

  function update(channelId: string, change: Partial<Visit>): void {
    model.setState(({ visits }) => ({
      visits: {
        ...visits,
        [channelId]: { loading: "idle", firstUnread: null, ...visits[channelId], ...change },
      },
    }));
  }

  /** How many older messages it takes to reach the first unread one, within reason. */
  function missingUnread({ id, unread, readSeq, lastSeq }: Channel): number {
    return unread === 0 ? 0 : oldestSeq(timelineOf(id)) - Math.max(readSeq, lastSeq - LONGEST_CATCH_UP) - 1;
  }

  function firstUnreadOf(channel: Channel | undefined): Visit["firstUnread"] {
    if (!channel?.unread) return null;
    const first = timelineOf(channel.id).messages.find(
      ({ seq, senderId, removed }) => seq > channel.readSeq && !removed && scope.isHeard(senderId),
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
    const isLoaded = scope.socket.state() !== "offline" && (await succeeds(loadUnread(channelId)));
    update(channelId, {
      loading: isLoaded ? "idle" : "failed",
      firstUnread: firstUnreadOf(channelOf(channelId)),
    });
  }

  // A catch-up that works makes an earlier failure old news.
  model.subscribe(({ timelines, onScreenId, visits }, before) => {
    if (onScreenId === null || visits[onScreenId]?.loading !== "failed") return;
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
      const loading = model.getState().visits[channelId]?.loading;
      if (loading === "opening" || loading === "older") return;
      update(channelId, { loading: "older" });
      const loaded = history.catchUp(channelId).then(() => history.loadOlder(channelId, MESSAGE_PAGE.usual));
      update(channelId, { loading: (await succeeds(loaded)) ? "idle" : "failed" });
    },
  };
}
