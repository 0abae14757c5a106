// What the chat screens read and call.
import type { Channel, DriverName, Message } from "@haulpost/core";
import type { StoreApi } from "zustand/vanilla";
import type { LocalPhoto } from "../device";
import type { SocketState } from "../socket/socket";

export interface Conversation {
  /**
   * Oldest first. A removed message stays, with `removed` set; in a group, blocked drivers' are left out.
   * A message keeps its object identity until it changes, so rows can be memoised.
   */
  messages: readonly Message[];
  hasOlder: boolean;
  /**
   * `opening`: the messages back to the first unread one are being fetched, so wait before placing the list.
   * `failed`: the last fetch failed. What the phone holds is still shown, and `loadOlder` tries again.
   */
  loading: "idle" | "opening" | "older" | "failed";
  /** Where the "new messages" line goes. Fixed on opening, so it stays put while the driver reads. */
  firstUnread: { seq: number; count: number } | null;
}

/** An own message that the server has not acknowledged. It moves to `messages`, under the same id, in one update. */
export interface UnsentMessage {
  id: string;
  channelId: string;
  text: string;
  /** The file stays on the phone until the message is acknowledged or discarded. */
  photo: LocalPhoto | null;
  writtenAt: string;
  deliveryState: "sending" | "failed";
  /** From 0 to 1 while the photo uploads. */
  uploadProgress: number | null;
  /** Why it failed, in words for the driver. */
  problem: string | null;
}

export interface ChatState {
  connection: SocketState;
  /** False until a list has come from the server or from the phone's store. */
  hasChannelList: boolean;
  /**
   * The dispatcher thread, General, then the rest by latest message. Regional channels that the driver
   * could join are here too, with `joined` false. An own message is "read" when `seq <= peerReadSeq`.
   */
  channels: readonly Channel[];
  /** For the tab's badge. Muted channels do not count. */
  totalUnread: number;
  dispatcherThreadId: string | null;
  /** The channel given to `enter`, and what it shows. */
  onScreenId: string | null;
  /** By channel id. A channel has an entry from its first `enter` on. */
  conversations: Readonly<Record<string, Conversation>>;
  /** Of all channels, oldest first. */
  unsent: readonly UnsentMessage[];
  /** By channel id. */
  drafts: Readonly<Record<string, string>>;
  blocked: readonly DriverName[];
}

/** Actions that return a promise need the server, unless they say otherwise, and reject like every request. */
export interface Chat {
  store: StoreApi<ChatState>;
  /** Fetches the list and what was missed, and reconnects at once if offline. Never rejects. */
  refresh(): Promise<void>;

  /** Call when a conversation gains focus. It loads, and raises no notifications while the app is in front. */
  enter(channelId: string): void;
  /** Call when it loses focus. */
  leave(channelId: string): void;
  /** Never rejects: see `Conversation.loading`. Does nothing while a fetch is under way. */
  loadOlder(channelId: string): Promise<void>;
  /** Call with the newest message that the driver has seen. Cheap to repeat, and works offline. */
  markRead(channelId: string, seq: number): void;

  /** Call on every keystroke. */
  setDraft(channelId: string, text: string): void;
  /**
   * Works offline. Resolves once the message is saved on the phone and listed in `unsent`, and clears the
   * draft. Rejects, keeping the draft, with an Error whose message tells the driver why.
   */
  send(channelId: string, content: { text: string; photo?: LocalPhoto | null }): Promise<void>;
  retry(messageId: string): void;
  /** Drops a failed message and its photo. */
  discard(messageId: string): void;
  /** Removes an own sent message for everyone. */
  remove(messageId: string): Promise<void>;

  /** Regional channels only. */
  setJoined(channelId: string, joined: boolean): Promise<void>;
  setMuted(channelId: string, muted: boolean): Promise<void>;
  /** Other approved drivers, by the start of any word of their name. */
  searchDrivers(query: string): Promise<DriverName[]>;
  /** Resolves to the thread's channel id, once it is in `channels`. Works offline for a thread already there. */
  openThread(userId: string): Promise<string>;
  setBlocked(userId: string, blocked: boolean): Promise<void>;

  close(): void;
  /** Forgets the channels and their messages. Unsent messages and drafts stay. */
  eraseHistory(): void;
}
