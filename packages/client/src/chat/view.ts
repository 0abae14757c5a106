// The screens' state, derived so that whatever did not change keeps its identity.
import { type Channel, byListOrder } from "@haulpost/core";
import type { ChatModel, ChatScope, Visit } from "./model";
import { type Timeline, oldestSeq } from "./timeline";
import type { ChatState, Conversation } from "./types";

export const EMPTY_STATE: ChatState = {
  connection: "connecting",
  hasChannelList: false,
  channels: [],
  totalUnread: 0,
  dispatcherThreadId: null,
  onScreenId: null,
  conversations: {},
  unsent: [],
  drafts: {},
  blocked: [],
};

const isOffline = ({ socket, connection }: ChatScope): boolean =>
  socket.state() === "offline" || !connection.store.getState().isOnline;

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

const isBlocked = (blocked: Blocked, senderId?: string): boolean => blocked.some(({ id }) => id === senderId);

function listOf(
  channels: ChatModel["channels"],
  blocked: Blocked,
  visits: ChatModel["visits"],
  drafts: ChatModel["drafts"],
): Channel[] {
  return (
    Object.values(channels ?? {})
      // A thread that the other driver opened and never wrote in is not worth a line.
      .filter(({ id, scope, lastSeq }) => scope !== null || lastSeq > 0 || id in visits || id in drafts)
      .sort(byListOrder)
      .map((channel) =>
        channel.kind === "group" && isBlocked(blocked, channel.lastMessage?.senderId)
          ? { ...channel, lastMessage: null }
          : channel,
      )
  );
}

function createConversationView(): (timeline: Timeline, hidden: Blocked, visit: Visit) => Conversation {
  const messagesOf = memoised(
    (run: Timeline["messages"], acknowledged: Timeline["acknowledged"], hidden: Blocked) => {
      const all = acknowledged.length === 0 ? run : run.concat(acknowledged);
      return hidden.length === 0 ? all : all.filter(({ senderId }) => !isBlocked(hidden, senderId));
    },
  );
  return memoised((timeline, hidden, visit) => ({
    ...visit,
    messages: messagesOf(timeline.messages, timeline.acknowledged, hidden),
    hasOlder: oldestSeq(timeline) > 1,
  }));
}

export function createView(scope: ChatScope): () => ChatState {
  const memoisedList = memoised(listOf);
  const conversationViews = new Map<string, ReturnType<typeof createConversationView>>();

  function conversationOf(channelId: string, visit: Visit, blocked: Blocked): Conversation {
    const view = conversationViews.get(channelId) ?? createConversationView();
    conversationViews.set(channelId, view);
    const hidden = scope.channelOf(channelId)?.kind === "group" ? blocked : EMPTY_STATE.blocked;
    return view(scope.timelineOf(channelId), hidden, visit);
  }

  return () => {
    const { channels, blocked, visits, onScreenId, unsent, drafts } = scope.model.getState();
    const list = memoisedList(channels, blocked, visits, drafts);
    return {
      connection: isOffline(scope) ? "offline" : scope.socket.state(),
      hasChannelList: channels !== null,
      channels: list,
      totalUnread: list.reduce((total, { muted, unread }) => total + (muted ? 0 : unread), 0),
      dispatcherThreadId: list.find((channel) => channel.scope === "support")?.id ?? null,
      onScreenId,
      conversations: Object.fromEntries(
        Object.entries(visits).map(([id, visit]) => [id, conversationOf(id, visit, blocked)]),
      ),
      unsent,
      drafts,
      blocked,
    };
  };
}
