// The screens' state, derived so that whatever did not change keeps its identity.
import { byListOrder, isSilenced } from "@haulpost/core";
import { shallow } from "zustand/vanilla/shallow";
import type { SocketState } from "../socket/socket";
import type { ChatStore, OpenChannel } from "./model";
import { reaches } from "./timeline";
import type { ChatState, Conversation } from "./types";

const reused = <Value>(before: Value | undefined, now: Value): Value =>
  before !== undefined && shallow(before, now) ? before : now;

function conversationOf(
  model: ChatStore,
  channelId: string,
  open: OpenChannel,
  before?: Conversation,
): Conversation {
  const { line, seen, jumps, hasFailed } = open;
  const { lastSeq = 0, unread = 0 } = model.channelOf(channelId) ?? {};
  const timeline = model.timelineOf(channelId);
  // A window from elsewhere in the channel is shown only when the right one cannot be had.
  const isShown = hasFailed || reaches(timeline, model.placeOf(channelId).first);
  const underLine =
    line && timeline.after <= line.afterSeq ? model.unreadAfter(channelId, line.afterSeq)[0] : undefined;
  return reused(before, {
    messages: reused(before?.messages, isShown ? timeline.messages : []),
    acknowledged: reused(before?.acknowledged, timeline.acknowledged),
    hasOlder: timeline.after > 0,
    hasNewer: timeline.upTo < lastSeq,
    firstUnread: reused(
      before?.firstUnread,
      line && underLine ? { seq: underLine.seq, count: line.count } : null,
    ),
    hasUnreadAbove: unread > 0 && seen !== null && model.startOf(channelId) < seen.first,
    hasFailed,
    jumps,
  });
}

export function viewOf(model: ChatStore, connection: SocketState, before?: ChatState): ChatState {
  const { channels, open, onScreenId, newThreadId, unsent, drafts, attachments, blocked } = model.getState();
  const isInUse = (id: string): boolean =>
    id === newThreadId ||
    id in open ||
    id in drafts ||
    id in attachments ||
    unsent.some(({ channelId }) => channelId === id);
  const list = Object.values(channels)
    // A thread that the other driver opened and never wrote in is not worth a line.
    .filter(({ id, scope, lastSeq }) => scope !== null || lastSeq > 0 || isInUse(id))
    .sort(byListOrder);
  return {
    connection,
    hasChannelList: list.length > 0,
    channels: reused(before?.channels, list),
    totalUnread: list.reduce((total, channel) => total + (isSilenced(channel) ? 0 : channel.unread), 0),
    dispatcherThreadId: list.find(({ scope }) => scope === "support")?.id ?? null,
    onScreenId,
    conversations: Object.fromEntries(
      Object.entries(open).map(([id, opened]) => [
        id,
        conversationOf(model, id, opened, before?.conversations[id]),
      ]),
    ),
    unsent,
    drafts,
    attachments,
    blocked,
  };
}
