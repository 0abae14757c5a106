// The history kept on the phone. It shares a 6 MB store with unsent reports, so it stays small.
import { byListOrder, withShortLastMessage } from "@haulpost/core";
import type { DriverContext } from "../context";
import { type StoredChat, storedChatSchema } from "../storage/stored-chat";
import type { ChatStore } from "./model";
import { createThrottle } from "./throttle";
import { type Timeline, trimmed } from "./timeline";

export const CACHED_TIMELINES = 20;
const CACHED_CHANNELS = 100;
/** In characters of JSON. */
const ROOM = { oneTimeline: 25_000, allTimelines: 120_000 };
const MOST_CACHED_MESSAGES = 80;
const SAVE_PAUSE_MS = 3000;
const CACHE = "chat/cache";

/** As much around the place as fits, and the room it takes. */
function fitted(timeline: Timeline, place: number, room: number): [Timeline, number] | null {
  for (let count = MOST_CACHED_MESSAGES; count > 0; count = Math.floor(count * 0.75)) {
    const kept = {
      ...trimmed(timeline, place, count),
      acknowledged: timeline.acknowledged.slice(-count),
      early: [],
    };
    const size = JSON.stringify(kept).length;
    if (size <= room) return [kept, size];
  }
  return null;
}

function toCache(model: ChatStore): StoredChat {
  const { channels, timelines, blocked, unsentMarks, chatMark } = model.getState();
  const listed = Object.values(channels).sort(byListOrder).slice(0, CACHED_CHANNELS);
  const kept: Record<string, Timeline> = {};
  let room = ROOM.allTimelines;
  for (const { id } of listed.slice(0, CACHED_TIMELINES)) {
    const fit = timelines[id] && fitted(timelines[id], model.startOf(id), Math.min(room, ROOM.oneTimeline));
    if (!fit) continue;
    kept[id] = fit[0];
    room -= fit[1];
  }
  return {
    channels: Object.fromEntries(listed.map((channel) => [channel.id, withShortLastMessage(channel)])),
    timelines: kept,
    blocked,
    unsentMarks,
    chatMark,
  };
}

export interface Cache {
  /** Saves what waits to be saved. Never rejects. */
  flush(): Promise<unknown>;
  /** The same, and saves nothing after that. */
  close(): void;
  erase(): void;
}

export async function openCache({ records, log, device }: DriverContext, model: ChatStore): Promise<Cache> {
  const cached = await records.readCached(CACHE, storedChatSchema);
  if (cached) model.setState({ ...cached, isFirstList: false });

  let saved: Promise<unknown> = Promise.resolve();
  const saving = createThrottle(device.clock, SAVE_PAUSE_MS, () => {
    saved = log.attempt("save the chat", records.write(CACHE, toCache(model)));
  });
  const unsubscribe = model.subscribe((now, before) => {
    if (now.isFirstList) return;
    const parts = ["channels", "timelines", "unsentMarks", "chatMark"] as const;
    if (parts.some((part) => now[part] !== before[part])) saving.request();
    // What the driver did must outlive a kill: a message that is no longer unsent, a thread they read and left.
    if (now.unsent.length < before.unsent.length || now.onScreenId !== before.onScreenId) saving.flush();
  });

  return {
    flush() {
      saving.flush();
      return saved;
    },
    close() {
      unsubscribe();
      saving.flush();
    },
    erase: () => void log.attempt("erase the chat", records.remove(CACHE)),
  };
}
