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

const timeline = z
  .object({
    after: z.number().optional(),
    upTo: z.number().optional(),
    removalSeq: z.number(),
    messages: z.array(message).readonly(),
    acknowledged: z.array(message).readonly(),
  })
  // Version 0.1 kept a run without holes, whose ends say what it covers.
  .transform(({ after, upTo, ...held }) => ({
    ...held,
    after: after ?? (held.messages[0]?.seq ?? 1) - 1,
    upTo: upTo ?? held.messages.at(-1)?.seq ?? 0,
    early: [] as readonly Message[],
  }));

/** One record, so that the list and the timelines are always of the same moment. */
export const storedChatSchema = z
  .object({
    channels: z.record(z.string(), channel.extend({ digest: z.string().nullable().default(null) })),
    blocked: z
      .array(z.object({ id: z.string(), fullName: z.string() } satisfies EveryField<DriverName>))
      .readonly(),
    timelines: z.record(z.string(), timeline),
    unsentMarks: z
      .record(z.string(), z.object({ seq: z.number(), messageId: z.string().optional() }))
      .optional(),
    chatMark: z.number().default(0),
  })
  // Version 0.1 did not note which read marks the server lacks, so all of them are sent.
  .transform(({ unsentMarks, ...chat }) => ({
    ...chat,
    unsentMarks:
      unsentMarks ??
      Object.fromEntries(
        Object.values(chat.channels).flatMap(({ id, readSeq: seq }) => (seq > 0 ? [[id, { seq }]] : [])),
      ),
  }));
export type StoredChat = z.infer<typeof storedChatSchema>;

export const storedAttachmentsSchema = z.record(
  z.string(),
  z.object({ photos: z.array(storedPhotoSchema), replyTo: excerpt.nullable() }),
);

export const storedUnsentSchema = z.object({
  id: z.string(),
  channelId: z.string(),
  text: z.string(),
  photo: storedPhotoSchema.nullable(),
  replyTo: excerpt.nullable().default(null),
  location: z.object({ lat: z.number(), lng: z.number() }).nullable().default(null),
  writtenAt: z.string(),
  /** Orders them, which the phone's clock cannot be trusted to do. */
  place: z.number(),
});
export type StoredUnsent = z.infer<typeof storedUnsentSchema>;
