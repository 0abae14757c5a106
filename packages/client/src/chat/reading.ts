// Read means seen: the mark moves only over messages that were on screen, or when the driver jumps to the end.
import { z } from "zod";
import type { DriverContext } from "../context";
import { withReadMark } from "./channel-list";
import type { History } from "./history";
import { type ChatStore, without } from "./model";
import type { Sync } from "./sync";
import { createThrottle } from "./throttle";
import type { ChatReading } from "./types";

/** In a busy channel, a mark for every message would cost the server more than the messages do. */
const MARK_PAUSE_MS = 1000;

export interface Reading extends ChatReading {
  sendMarks(): void;
}

export function createReading(
  context: DriverContext,
  model: ChatStore,
  history: History,
  sync: Sync,
): Reading {
  const marksJob = context.scheduler.addJob({
    action: "send the read marks",
    priority: "screen",
    async work() {
      for (const [channelId, mark] of Object.entries(model.getState().unsentMarks)) {
        if (model.channelOf(channelId)?.joined)
          await context.http.post(`/channels/${channelId}/read`, mark, z.object({}));
        const { unsentMarks } = model.getState();
        if (unsentMarks[channelId] === mark) model.setState({ unsentMarks: without(unsentMarks, channelId) });
        // Only the server knows for sure how many of the later messages count.
        if (mark.seq < (model.channelOf(channelId)?.lastSeq ?? 0)) void sync.refresh();
      }
    },
  });
  const sendingMarks = createThrottle(context.device.clock, MARK_PAUSE_MS, () => void marksJob.runIfDue());

  function markUpTo(channelId: string, seq: number): void {
    const channel = model.channelOf(channelId);
    const message = model.timelineOf(channelId).messages.findLast((held) => held.seq <= seq);
    if (!channel || !message || message.seq <= channel.readSeq) return;
    model.setState(({ channels, unsentMarks }) => ({
      channels: { ...channels, [channelId]: withReadMark(model, channel, message.seq) },
      unsentMarks: { ...unsentMarks, [channelId]: { seq: message.seq, messageId: message.id } },
    }));
    sendingMarks.request();
  }

  function seqOf(channelId: string, target: number | "first_unread" | "end"): number {
    if (target === "first_unread") return model.startOf(channelId);
    if (target !== "end") return target;
    // Offline, the end is that of what the phone holds.
    const { upTo } = model.timelineOf(channelId);
    return 1 + (sync.isOffline() ? upTo : Math.max(upTo, model.channelOf(channelId)?.lastSeq ?? 0));
  }

  function cover(channelId: string): void {
    if (model.getState().onScreenId === channelId) model.setState({ onScreenId: null });
    sendingMarks.flush();
  }

  return {
    enter(channelId) {
      const { readSeq = 0, unread = 0 } = model.channelOf(channelId) ?? {};
      const line = unread > 0 ? { afterSeq: readSeq, count: unread } : null;
      model.setState(({ open }) => ({
        onScreenId: channelId,
        open: { [channelId]: { place: null, seen: null, jumps: 0, line, hasFailed: false }, ...open },
      }));
      void sync.fillScreen();
    },

    cover,

    leave(channelId) {
      model.setState(({ open }) => ({ open: without(open, channelId) }));
      cover(channelId);
    },

    placeOf: (channelId) => model.placeOf(channelId).first,

    see(channelId, onScreen) {
      if (!model.isInView(channelId)) return;
      // While unsent messages fill the screen, new ones arrive above it and never pass over it.
      if (!onScreen) return model.updateOpen(channelId, () => ({ seen: null }));
      const readSeq = model.channelOf(channelId)?.readSeq ?? 0;
      const before = model.getState().open[channelId]?.seen ?? onScreen;
      const seen = {
        first: Math.min(before.first, onScreen.first),
        last: Math.max(before.last, onScreen.last),
      };
      model.updateOpen(channelId, () => ({ place: onScreen, seen }));
      if (seen.last > readSeq && seen.first <= model.startOf(channelId)) markUpTo(channelId, seen.last);
    },

    async jumpTo(channelId, target) {
      await history.moveTo(channelId, seqOf(channelId, target));
    },

    async readToEnd(channelId) {
      const end = seqOf(channelId, "end");
      if (await history.moveTo(channelId, end)) markUpTo(channelId, end - 1);
    },

    sendMarks() {
      sendingMarks.flush();
      void marksJob.runNow();
    },
  };
}
