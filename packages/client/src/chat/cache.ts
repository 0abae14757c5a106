// The recent history kept on the phone. It shares a 6 MB store with unsent reports, so it stays small.
import { type Channel, type Message, byListOrder } from "@haulpost/core";
import type { DriverContext } from "../context";
import { storedChatSchema } from "../storage/stored-chat";
import type { ChatModel, ChatStore } from "./model";
import { createThrottle } from "./throttle";
import type { Timeline } from "./timeline";

export const CACHED_TIMELINES = 20;
const CACHED_CHANNELS = 100;
const PREVIEW_CHARS = 100;
/** In characters of JSON. */
const ROOM = { oneTimeline: 25_000, allTimelines: 120_000 };
const SAVE_PAUSE_MS = 3000;
const CACHE = "chat/cache";

function withShortPreview(channel: Channel): Channel {
  const { lastMessage } = channel;
  if (!lastMessage || lastMessage.text.length <= PREVIEW_CHARS) return channel;
  return {
    ...channel,
    lastMessage: { ...lastMessage, text: [...lastMessage.text].slice(0, PREVIEW_CHARS).join("") },
  };
}

/** The latest messages that fit, and the room they take. */
function latestWithin(messages: readonly Message[], room: number): [Message[], number] {
  let used = 0;
  let start = messages.length;
  for (; start > 0; start--) {
    const size = JSON.stringify(messages[start - 1]).length;
    if (used + size > room) break;
    used += size;
  }
  return [messages.slice(start), used];
}

function toCache({
  channels,
  blocked,
  timelines,
}: ChatModel): Pick<ChatModel, "channels" | "blocked" | "timelines"> {
  const listed = Object.values(channels ?? {})
    .sort(byListOrder)
    .slice(0, CACHED_CHANNELS);
  const kept: Record<string, Timeline> = {};
  let room = ROOM.allTimelines;
  for (const { id } of listed.slice(0, CACHED_TIMELINES)) {
    const timeline = timelines[id];
    if (!timeline) continue;
    const all = timeline.messages.concat(timeline.acknowledged);
    const [latest, used] = latestWithin(all, Math.min(room, ROOM.oneTimeline));
    const isAcknowledged = (message: Message): boolean => timeline.acknowledged.includes(message);
    room -= used;
    kept[id] = {
      messages: latest.filter((message) => !isAcknowledged(message)),
      acknowledged: latest.filter(isAcknowledged),
      removalSeq: timeline.removalSeq,
    };
  }
  return {
    channels: Object.fromEntries(listed.map((channel) => [channel.id, withShortPreview(channel)])),
    blocked,
    timelines: kept,
  };
}

export interface Cache {
  restore(): Promise<void>;
  /** Saves what waits to be saved. */
  flush(): void;
  /** The same, and saves nothing after that. */
  close(): void;
  erase(): void;
}

export function createCache(context: DriverContext, model: ChatStore): Cache {
  const { records, log } = context;
  let isClosed = false;
  const save = (): void => void log.attempt("save the chat", records.write(CACHE, toCache(model.getState())));
  const saving = createThrottle(context.device.clock, SAVE_PAUSE_MS, save);

  return {
    async restore() {
      const cached = await records.readCached(CACHE, storedChatSchema);
      if (cached && !isClosed) model.setState(cached);
      model.subscribe((now, before) => {
        if (now.channels === null || isClosed) return;
        if (now.channels !== before.channels || now.timelines !== before.timelines) saving.request();
        // What the driver did must outlive a kill: a message that is no longer unsent, a thread they read and left.
        if (now.unsent.length < before.unsent.length || now.onScreenId !== before.onScreenId) saving.flush();
      });
    },
    flush: saving.flush,
    close() {
      isClosed = true;
      saving.flush();
    },
    erase: () => void log.attempt("erase the chat", records.remove(CACHE)),
  };
}
