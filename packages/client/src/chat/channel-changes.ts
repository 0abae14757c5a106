// How a frame changes a channel's line in the list. Frames are numbered, so applying one twice changes nothing.
import type { Channel, FrameOf } from "@haulpost/core";
import { asRemoved } from "./timeline";

export type ChannelFrame = FrameOf<"message.new" | "message.removed" | "channel.read">;

export interface Reader {
  userId: string;
  countsAsUnread(senderId: string): boolean;
}

/** Short of the last message, the count is an upper bound until the server's replaces it. */
export const withReadMark = (channel: Channel, seq: number): Channel =>
  seq <= channel.readSeq
    ? channel
    : { ...channel, readSeq: seq, unread: Math.min(channel.unread, Math.max(0, channel.lastSeq - seq)) };

/** Null when the frame shows that something was missed, so that only the server can tell. */
export function withFrame(channel: Channel, frame: ChannelFrame, reader: Reader): Channel | null {
  if (frame.type === "channel.read") {
    if (frame.userId !== reader.userId)
      return { ...channel, peerReadSeq: Math.max(channel.peerReadSeq ?? 0, frame.seq) };
    const isPartial = frame.seq > channel.readSeq && frame.seq < channel.lastSeq;
    return isPartial ? null : withReadMark(channel, frame.seq);
  }

  const unreadChange = Number(frame.seq > channel.readSeq && reader.countsAsUnread(frame.senderId));
  if (frame.type === "message.new") {
    if (frame.seq <= channel.lastSeq) return channel;
    if (frame.seq > channel.lastSeq + 1) return null;
    // One that arrives already removed counts too, because the frame of its removal follows.
    return { ...channel, lastSeq: frame.seq, lastMessage: frame, unread: channel.unread + unreadChange };
  }

  if (frame.removalSeq <= channel.lastRemovalSeq) return channel;
  if (frame.removalSeq > channel.lastRemovalSeq + 1 || frame.seq > channel.lastSeq) return null;
  const { lastMessage } = channel;
  return {
    ...channel,
    lastRemovalSeq: frame.removalSeq,
    lastMessage: lastMessage?.id === frame.id ? asRemoved(lastMessage) : lastMessage,
    unread: Math.max(0, channel.unread - unreadChange),
  };
}
