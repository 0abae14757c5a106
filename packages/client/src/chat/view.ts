// The screens' state, derived so that whatever did not change keeps its identity.
import { type Channel, byListOrder } from "@haulpost/core";
import type { DriverContext } from "../context";
import type { Socket } from "../socket/socket";
import type { ChatModel, ChatStore, OpenedChannel } from "./model";
import { type Timeline, oldestSeq } from "./timeline";
import type { ChatState, Conversation } from "./types";

/** Computes again only when an argument is another object than last time. */
function memoised<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!last || args.some((arg, index) => arg !== last?.args[index]))
      last = { args, result: compute(...args) };
    return last.result;
  };
}

type Blocked = ChatModel["blocked"];
const NOBODY: Blocked = [];

const isBlocked = (blocked: Blocked, senderId?: string): boolean => blocked.some(({ id }) => id === senderId);

function listOf(
  channels: ChatModel["channels"],
  blocked: Blocked,
  opened: ChatModel["opened"],
  drafts: ChatModel["drafts"],
): Channel[] {
  return (
    Object.values(channels ?? {})
      // A thread that the other driver opened and never wrote in is not worth a line.
      .filter(({ id, scope, lastSeq }) => scope !== null || lastSeq > 0 || id in opened || id in drafts)
      .sort(byListOrder)
      .map((channel) =>
        channel.kind === "group" && isBlocked(blocked, channel.lastMessage?.senderId)
          ? { ...channel, lastMessage: null }
          : channel,
      )
  );
}

function createConversationView(): (
  timeline: Timeline,
  hidden: Blocked,
  screen: OpenedChannel,
) => Conversation {
  const messagesOf = memoised(
    (run: Timeline["messages"], acknowledged: Timeline["acknowledged"], hidden: Blocked) => {
      const all = acknowledged.length === 0 ? run : run.concat(acknowledged);
      return hidden.length === 0 ? all : all.filter(({ senderId }) => !isBlocked(hidden, senderId));
    },
  );
  return memoised((timeline, hidden, screen) => ({
    ...screen,
    messages: messagesOf(timeline.messages, timeline.acknowledged, hidden),
    hasOlder: oldestSeq(timeline) > 1,
  }));
}

export function createView({ connection }: DriverContext, model: ChatStore, socket: Socket): () => ChatState {
  const memoisedList = memoised(listOf);
  const conversationViews = new Map<string, ReturnType<typeof createConversationView>>();

  function conversationOf(channelId: string, screen: OpenedChannel, blocked: Blocked): Conversation {
    const view = conversationViews.get(channelId) ?? createConversationView();
    conversationViews.set(channelId, view);
    const hidden = model.channelOf(channelId)?.kind === "group" ? blocked : NOBODY;
    return view(model.timelineOf(channelId), hidden, screen);
  }

  return () => {
    const { channels, blocked, opened, onScreenId, unsent, drafts } = model.getState();
    const list = memoisedList(channels, blocked, opened, drafts);
    return {
      connection: connection.store.getState().isOnline ? socket.state() : "offline",
      hasChannelList: channels !== null,
      channels: list,
      totalUnread: list.reduce((total, { muted, unread }) => total + (muted ? 0 : unread), 0),
      dispatcherThreadId: list.find((channel) => channel.scope === "support")?.id ?? null,
      onScreenId,
      conversations: Object.fromEntries(
        Object.entries(opened).map(([id, screen]) => [id, conversationOf(id, screen, blocked)]),
      ),
      unsent,
      drafts,
      blocked,
    };
  };
}
