import type { Channel } from "../wire/chat";

const rankOf = ({ scope }: Channel): number => (scope === "support" ? 0 : scope === "general" ? 1 : 2);
const lastWrittenAt = ({ lastMessage }: Channel): number =>
  lastMessage ? Date.parse(lastMessage.sentAt) : 0;

/** The dispatcher thread, General, then the rest by latest message. */
export const byListOrder = (a: Channel, b: Channel): number =>
  rankOf(a) - rankOf(b) || lastWrittenAt(b) - lastWrittenAt(a) || a.title.localeCompare(b.title);
