// What the chat screens read and call.
import type { Channel, Coordinates, DriverName, Excerpt, Message } from "@haulpost/core";
import type { StoreApi } from "zustand/vanilla";
import type { LocalPhoto } from "../device";
import type { SocketState } from "../socket/socket";

export type ByChannel<Value> = Readonly<Record<string, Value>>;

/** From one message's `seq` to another's. */
export interface SeqRange {
  first: number;
  last: number;
}

export interface Conversation {
  /**
   * A bounded window around the driver's place, oldest first. A removed message stays, with `removed` set;
   * in a group, blocked drivers' are left out. A message keeps its identity until it changes.
   */
  messages: readonly Message[];
  /** Own messages that the server has, beyond the window's end. */
  acknowledged: readonly Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** The last page did not arrive. It is asked for again by itself, or at once by `refresh`. */
  hasFailed: boolean;
  /** Where the "new messages" line goes. It stays put while the driver reads. */
  firstUnread: { seq: number; count: number } | null;
  /** Unread messages lie above the driver's place, as after writing from the middle of them. */
  hasUnreadAbove: boolean;
  /** Grows whenever the list has to start again from `placeOf`. */
  jumps: number;
}

/** What goes with a draft's text. */
export interface Attachments {
  photos: readonly LocalPhoto[];
  replyTo: Excerpt | null;
}

/** An own message that the server has not acknowledged. It leaves `unsent` in the update that shows it as sent. */
export interface UnsentMessage {
  id: string;
  /** Null when its record could not be read. */
  channelId: string | null;
  text: string;
  /** The file stays on the phone until the message is acknowledged or discarded. */
  photo: LocalPhoto | null;
  replyTo: Excerpt | null;
  location: Coordinates | null;
  writtenAt: string;
  /** Orders them, which the phone's clock cannot be trusted to do. */
  place: number;
  deliveryState: "sending" | "failed";
  /** From 0 to 1 while the photo waits or uploads, which is as long as it can be cancelled. */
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
  onScreenId: string | null;
  /** A channel has an entry from `enter` until `leave`. */
  conversations: ByChannel<Conversation>;
  /** Of all channels, oldest first. */
  unsent: readonly UnsentMessage[];
  drafts: ByChannel<string>;
  attachments: ByChannel<Attachments>;
  blocked: readonly DriverName[];
}

/** The read mark moves only by `see` and `readToEnd`, and a driver's place only by the calls here. */
export interface ChatReading {
  /** A conversation gains focus. Unless it was only covered, it opens at its first unread message. */
  enter(channelId: string): void;
  /** Another screen lies over it. It keeps its place, and raises notifications again. */
  cover(channelId: string): void;
  leave(channelId: string): void;
  /** The `seq` that belongs at the top of the list. Past the last message, it means the end. */
  placeOf(channelId: string): number;
  /** These messages are on screen, or none. Loads more on either side as needed. Works offline. */
  see(channelId: string, onScreen: SeqRange | null): void;
  /** Marks nothing as read. Rejects like every request, and then moves nothing. */
  jumpTo(channelId: string, target: number | "first_unread" | "end"): Promise<void>;
  /** Jumps to the end, and marks all before it as read. */
  readToEnd(channelId: string): Promise<void>;
}

/** All of it works offline, and survives a restart. */
export interface ChatWriting {
  /** Call on every keystroke. */
  setDraft(channelId: string, text: string): void;
  attach(channelId: string, change: (attached: Attachments) => Partial<Attachments>): void;
  /**
   * Sends the draft: one message, or one for each photo with the text on the first. Resolves once they are
   * saved and listed in `unsent`. Rejects with the reason, and what was not saved stays in the draft.
   */
  send(channelId: string): Promise<void>;
  sendLocation(channelId: string, location: Coordinates): Promise<void>;
  /** Sends those of them again that have failed, in the order they were written. */
  retry(...messageIds: string[]): void;
  /** Drops a failed message, or cancels a photo that has yet to arrive and returns its caption to the draft. */
  discard(messageId: string): void;
}

/** Each needs the server, rejects like every request, and resolves once the phone shows the result. */
export interface ChatRequests {
  /** Removes an own sent message for everyone. */
  remove(messageId: string): Promise<void>;
  /** Regional channels only. */
  setJoined(channelId: string, joined: boolean): Promise<void>;
  setMuted(channelId: string, muted: boolean): Promise<void>;
  setBlocked(userId: string, blocked: boolean): Promise<void>;
  /** Other approved drivers, by the start of any word of their name. */
  searchDrivers(query: string): Promise<DriverName[]>;
  /** Resolves to the thread's channel id. Works offline for a thread that the phone has. */
  openThread(userId: string): Promise<string>;
}

export interface Chat extends ChatReading, ChatWriting, ChatRequests {
  store: StoreApi<ChatState>;
  /** Fetches the list and what was missed, and reconnects at once if offline. Never rejects. */
  refresh(): Promise<void>;
  /** Announces what a check-in's mark shows to be new, also with no screen and no socket. */
  noteMark(chatMark: number): void;
  /** Forgets what the server sent, as after its restore. Unsent messages and drafts stay. */
  eraseHistory(): void;
  close(): void;
}
