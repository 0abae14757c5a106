// Keeps the list of channels equal to the server's, from its answers and the frames between them.
import { type Channel, type FrameOf, DISPATCHER_ID, channelChangesSchema, excerptOf } from "@haulpost/core";
import type { DriverContext } from "../context";
import { coalesce } from "../serial";
import { type ChatStore, type HeldChannel, pageBytes } from "./model";
import { asRemoved, withoutSenders } from "./timeline";

export type ChannelFrame = FrameOf<"message.new" | "message.removed" | "channel.read">;

export interface ChannelList {
  /** Rejects like every request. */
  fetch(): Promise<void>;
  /** False when the frame does not follow from what is known, and the list has to be fetched. */
  apply(frame: ChannelFrame): boolean;
}

/** Short of the last message, the count is the phone's best guess until the server's replaces it. */
export function withReadMark(model: ChatStore, channel: HeldChannel, seq: number): HeldChannel {
  if (seq <= channel.readSeq) return channel;
  const read = model.unreadAfter(channel.id, channel.readSeq).filter((message) => message.seq <= seq);
  const unread = Math.max(0, Math.min(channel.unread - read.length, channel.lastSeq - seq));
  const alert = channel.alert && channel.alert.seq > seq ? channel.alert : null;
  return { ...channel, readSeq: seq, unread, alert, digest: null };
}

/** Every reconnect fetches the list, so it goes beside the queue, where neither waits for the other. */
export const LIST_PRIORITY = "queue";

export function createChannelList(context: DriverContext, model: ChatStore): ChannelList {
  const { userId, http } = context;
  /** The frames since the running request began. Its answer may be older or newer than each of them. */
  let overtaking: ChannelFrame[] | null = null;

  /** Frames are numbered, so one applied twice changes nothing. Null when only the server can tell. */
  function changeBy(frame: ChannelFrame, channel: HeldChannel): Partial<Channel> | null {
    const { readSeq, lastSeq, lastRemovalSeq, lastMessage, unread, alert } = channel;
    if (frame.type === "channel.read") {
      if (frame.userId !== userId) return { peerReadSeq: Math.max(channel.peerReadSeq ?? 0, frame.seq) };
      return frame.seq > readSeq && frame.seq < lastSeq ? null : withReadMark(model, channel, frame.seq);
    }

    const isUnread = frame.seq > readSeq && model.countsAsUnread(frame.senderId);
    if (frame.type === "message.new") {
      if (frame.seq !== lastSeq + 1) return frame.seq <= lastSeq ? {} : null;
      const isShown = frame.senderId === userId || model.countsAsUnread(frame.senderId);
      const isAlert = isUnread && !frame.removed && frame.senderId === (channel.peerId ?? DISPATCHER_ID);
      return {
        lastSeq: frame.seq,
        lastMessage: isShown ? { ...frame, quote: undefined } : lastMessage,
        alert: isAlert ? excerptOf(frame) : alert,
        // One that arrives already removed counts too, because the frame of its removal follows.
        unread: unread + Number(isUnread),
      };
    }

    if (frame.removalSeq <= lastRemovalSeq) return {};
    if (frame.removalSeq > lastRemovalSeq + 1 || frame.seq > lastSeq) return null;
    // An earlier unread message may take over as the alert.
    if (alert?.id === frame.id && unread > 1) return null;
    return {
      lastRemovalSeq: frame.removalSeq,
      lastMessage: lastMessage?.id === frame.id ? asRemoved(lastMessage) : lastMessage,
      alert: alert?.id === frame.id ? null : alert,
      unread: Math.max(0, unread - Number(isUnread)),
    };
  }

  function withFrame(channel: HeldChannel, frame: ChannelFrame): HeldChannel | null {
    const change = channel.joined ? changeBy(frame, channel) : null;
    return change && { ...channel, ...change, digest: null };
  }

  /** Resolves with whether the list is now whole. */
  async function fetchPage(): Promise<boolean> {
    const before = model.getState();
    const known = Object.values(before.channels).flatMap(({ digest }) => digest ?? []);
    const frames: ChannelFrame[] = (overtaking = []);
    const { changed, outdated, blocked } = await http
      .at(LIST_PRIORITY)
      .post("/channels/changes", { known, maxBytes: pageBytes(context) }, channelChangesSchema)
      .finally(() => (overtaking = null));
    const now = model.getState();
    if (now.erasures !== before.erasures) return false;
    if (JSON.stringify(blocked) !== JSON.stringify(now.blocked)) model.setState({ blocked });

    const gone = new Set(outdated && [null, ...outdated]);
    const channels = Object.fromEntries(
      Object.entries(now.channels).filter(([id]) => !gone.has(before.channels[id]?.digest ?? null)),
    );
    let isWhole = outdated !== null;
    for (const channel of changed) {
      const ownMark = now.unsentMarks[channel.id] ?? before.unsentMarks[channel.id];
      let held = withReadMark(model, channel, ownMark?.seq ?? 0);
      for (const frame of frames.filter(({ channelId }) => channelId === channel.id)) {
        const next = withFrame(held, frame);
        isWhole &&= next !== null;
        held = next ?? held;
      }
      channels[channel.id] = held;
    }

    // A group's window lacks an unblocked driver's messages, so it is fetched again.
    const hasUnblocked = now.blocked.some(({ id }) => !blocked.some((driver) => driver.id === id));
    const timelines = Object.entries(now.timelines).flatMap(([id, timeline]) => {
      if (channels[id]?.kind === "direct") return [[id, timeline] as const];
      return channels[id]?.joined && !hasUnblocked ? [[id, withoutSenders(timeline, blocked)] as const] : [];
    });
    model.setState({
      channels,
      timelines: Object.fromEntries(timelines),
      isFirstList: now.isFirstList && !isWhole,
    });
    return isWhole;
  }

  return {
    fetch: coalesce(async () => {
      for (let isWhole = false; !isWhole;) isWhole = await fetchPage();
    }),

    apply(frame) {
      overtaking?.push(frame);
      const known = model.channelOf(frame.channelId);
      const channel = known && withFrame(known, frame);
      if (channel) model.setState(({ channels }) => ({ channels: { ...channels, [channel.id]: channel } }));
      return Boolean(channel);
    },
  };
}
