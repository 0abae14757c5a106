// What the server and the phone must agree on about channels and messages.
import type { Channel, Excerpt, Message } from "../wire/chat";

const rankOf = ({ scope }: Channel): number => (scope === "support" ? 0 : scope === "general" ? 1 : 2);
const lastWrittenAt = ({ lastMessage }: Channel): number =>
  lastMessage ? Date.parse(lastMessage.sentAt) : 0;

/** The dispatcher thread, General, then the rest by latest message. */
export const byListOrder = (a: Channel, b: Channel): number =>
  rankOf(a) - rankOf(b) || lastWrittenAt(b) - lastWrittenAt(a) || a.title.localeCompare(b.title);

/** The dispatcher's own thread cannot be silenced. */
export const isSilenced = ({ muted, scope }: Channel): boolean => muted && scope !== "support";

/** What is left of a removed message's content. */
export const REMOVED_CONTENT = {
  text: "",
  photoId: null,
  photoWidth: null,
  photoHeight: null,
  replyToId: null,
  lat: null,
  lng: null,
} as const;

const EXCERPT_CHARS = 120;

/** Cut between characters, never inside an emoji. */
export const shortText = (text: string): string =>
  text.length <= EXCERPT_CHARS
    ? text
    : `${text.slice(0, EXCERPT_CHARS - 1).replace(/[\ud800-\udbff]$/, "")}…`;

export function excerptOf(message: Omit<Message, "sentAt" | "removed">): Excerpt {
  const { id, seq, senderId, senderName, text, photoId, lat } = message;
  const attachment = photoId !== null ? "photo" : lat != null ? "location" : null;
  return { id, seq, senderId, senderName, text: shortText(text), attachment };
}

/** A channel as its line in the list needs it. */
export const withShortLastMessage = <Listed extends Channel>(channel: Listed): Listed =>
  channel.lastMessage
    ? {
        ...channel,
        lastMessage: { ...channel.lastMessage, text: shortText(channel.lastMessage.text), quote: undefined },
      }
    : channel;
