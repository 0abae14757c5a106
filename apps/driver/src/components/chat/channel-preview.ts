// The two things that a row of the chat list says about its channel: the latest words, and when.
import type { UnsentMessage } from "@haulpost/client";
import { formatTime, text, type Channel } from "@haulpost/core";
import dayjs from "dayjs";

interface OwnMessages {
  ownId: string;
  draft: string;
  lastUnsent: UnsentMessage | undefined;
}

const { list, you, removed, photo } = text.chat;
const LONGEST = 120;

const oneLine = (words: string): string => words.trim().slice(0, LONGEST).replace(/\s+/g, " ");
const withAuthor = (by: string | null | undefined, words: string): string =>
  `${by ? `${by}: ` : ""}${oneLine(words) || photo.label}`;

/** What still needs the driver comes before the last message. */
export function previewOf({ kind, lastMessage }: Channel, { ownId, draft, lastUnsent }: OwnMessages): string {
  if (lastUnsent?.deliveryState === "failed") return withAuthor(list.notSent, lastUnsent.text);
  if (draft.trim() !== "") return withAuthor(list.draft, draft);
  if (lastUnsent) return withAuthor(you, lastUnsent.text);
  if (!lastMessage) return list.noMessages;
  if (lastMessage.removed) return removed;
  if (lastMessage.senderId === ownId) return withAuthor(you, lastMessage.text);
  return withAuthor(kind === "group" ? lastMessage.senderName.split(" ")[0] : null, lastMessage.text);
}

/** "11:58" today, "Mon" within the week, and the date before that. */
export function shortMoment(at: string, now: number): string {
  const moment = dayjs(at);
  if (moment.isSame(now, "day")) return formatTime(at);
  if (moment.isAfter(dayjs(now).subtract(7, "day"), "day")) return moment.format("ddd");
  return moment.format(moment.isSame(now, "year") ? "D MMM" : "MMM YYYY");
}
