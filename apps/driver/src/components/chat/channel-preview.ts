// The latest words of a channel, for its row in the chat list.
import type { Attachments, UnsentMessage } from "@haulpost/client";
import { type Channel, DISPATCHER_ID, excerptOf, shortText, text } from "@haulpost/core";

interface Held {
  ownId: string;
  draft: string;
  attached: Attachments | undefined;
  unsent: readonly UnsentMessage[];
}

interface Preview {
  words: string;
  /** The dispatcher wrote them in a group, which an icon beside them must show. */
  isDispatchers?: boolean;
}

const { list, you, removed, excerpt } = text.chat;

const said = (by: string | undefined, words: string): Preview => ({ words: by ? `${by}: ${words}` : words });

export const unsentPreview = ({ text: typed, photo }: Pick<UnsentMessage, "text" | "photo">): string =>
  excerpt({ text: shortText(typed.trim()), attachment: photo ? "photo" : "location" });

/** What still needs the driver comes before the last message. */
export function previewOf({ kind, lastMessage }: Channel, { ownId, draft, attached, unsent }: Held): Preview {
  const failed = unsent.find(({ deliveryState }) => deliveryState === "failed");
  const [photo = null] = attached?.photos ?? [];
  const sending = unsent.at(-1);
  if (failed) return said(list.notSent, unsentPreview(failed));
  if (draft.trim() !== "" || photo) return said(list.draft, unsentPreview({ text: draft, photo }));
  if (sending) return said(you, unsentPreview(sending));
  if (!lastMessage || lastMessage.removed) return { words: lastMessage ? removed : list.noMessages };

  const { senderId, senderName } = lastMessage;
  const words = excerpt(excerptOf(lastMessage));
  if (senderId === ownId) return said(you, words);
  if (kind === "direct") return { words };
  return { ...said(senderName.split(" ")[0], words), isDispatchers: senderId === DISPATCHER_ID };
}
