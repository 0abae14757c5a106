import {
  type Channel,
  type DriverName,
  type Excerpt,
  type Message,
  channelScopeSchema,
} from "@haulpost/core";
import { z } from "zod";
import { type EveryField, storedPhotoSchema } from "./stored-values";

const excerpt = z.object({
  id: z.string(),
  seq: z.number(),
  senderId: z.string(),
  senderName: z.string(),
  text: z.string(),
  attachment: z.enum(["photo", "location"]).nullable(),
} satisfies EveryField<Excerpt>);

const message = z.object({
  id: z.string(),
  channelId: z.string(),
  seq: z.number(),
  senderId: z.string(),
  senderName: z.string(),
  text: z.string(),
  photoId: z.string().nullable(),
  photoWidth: z.number().nullable(),
  photoHeight: z.number().nullable(),
  sentAt: z.string(),
  replyToId: z.string().nullish(),
  quote: excerpt.nullish(),
  lat: z.number().nullish(),
  lng: z.number().nullish(),
  removed: z.boolean(),
} satisfies EveryField<Message>);

const channel = z.object({
  id: z.string(),
  kind: z.enum(["group", "direct"]),
  scope: channelScopeSchema.nullable(),
  title: z.string(),
  memberIds: z.array(z.string()).optional(),
  memberCount: z.number().optional(),
  joined: z.boolean(),
  muted: z.boolean(),
  unread: z.number(),
  lastMessage: message.nullable(),
  alert: excerpt.nullish(),
  lastSeq: z.number(),
  lastRemovalSeq: z.number(),
  readSeq: z.number(),
  peerId: z.string().nullable(),
  peerReadSeq: z.number().nullable(),
} satisfies EveryField<Channel>);

/** One record, so that the list and the timelines are always of the same moment. */
export const storedChatSchema = z.object({
  channels: z.record(z.string(), channel),
  blocked: z.array(z.object({ id: z.string(), fullName: z.string() } satisfies EveryField<DriverName>)),
  timelines: z.record(
    z.string(),
    z.object({ messages: z.array(message), acknowledged: z.array(message), removalSeq: z.number() }),
  ),
});

export const storedUnsentSchema = z.object({
  id: z.string(),
  channelId: z.string(),
  text: z.string(),
  photo: storedPhotoSchema.nullable(),
  writtenAt: z.string(),
  /** Orders them, which the phone's clock cannot be trusted to do. */
  place: z.number(),
});
export type StoredUnsent = z.infer<typeof storedUnsentSchema>;
