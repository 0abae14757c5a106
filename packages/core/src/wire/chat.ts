import { z } from "zod";
import { LIMITS } from "../limits";
import { chatDelivery } from "../text/chat-delivery";
import { filledText, freeText, idSchema } from "./values";

/** The `senderId` of what the dispatcher writes. */
export const DISPATCHER_ID = "00000000-0000-0000-0000-000000000000";

export const MESSAGE_PAGE = { usual: 50, largest: 200 } as const;

/** A message's place in its channel, or a removal's. Both count from 1 without holes. */
export const seqSchema = z.int32().min(0);
const seqInQuery = z.coerce.number().pipe(seqSchema);

/** Enough of a message for a quote or a notification. */
export const excerptSchema = z.object({
  id: z.string(),
  seq: z.number(),
  senderId: z.string(),
  senderName: z.string(),
  text: z.string().describe("The start of its text."),
  attachment: z.enum(["photo", "location"]).nullable(),
});
export type Excerpt = z.infer<typeof excerptSchema>;

export const messageSchema = z.object({
  id: z.string(),
  channelId: z.string(),
  seq: z.number(),
  senderId: z.string(),
  senderName: z.string(),
  text: z.string(),
  photoId: z.string().nullable(),
  photoWidth: z.number().nullable(),
  photoHeight: z.number().nullable(),
  replyToId: z.string().nullish(),
  quote: excerptSchema.nullish().describe("The message it replies to, until that is removed."),
  lat: z.number().nullish(),
  lng: z.number().nullish(),
  sentAt: z.string(),
  removed: z.boolean().describe("A removed message keeps its seq, and loses its content."),
});
export type Message = z.infer<typeof messageSchema>;

export const removalSchema = z.object({
  id: z.string().describe("The removed message."),
  channelId: z.string(),
  seq: z.number(),
  senderId: z.string(),
  removalSeq: z.number().describe("Numbers the channel's removals, so a phone can ask for those it missed."),
});
export type Removal = z.infer<typeof removalSchema>;

export const channelScopeSchema = z.enum(["general", "regional", "support"]);
export type ChannelScope = z.infer<typeof channelScopeSchema>;

export const channelSchema = z.object({
  id: z.string(),
  kind: z.enum(["group", "direct"]),
  scope: channelScopeSchema.nullable().describe("Null for a thread between two drivers."),
  title: z.string().describe("In a direct thread, the other side's name."),
  memberIds: z.array(z.string()).optional().describe("Direct threads only."),
  memberCount: z.number().optional().describe("Groups only."),
  joined: z.boolean(),
  muted: z.boolean(),
  unread: z.number().describe("Messages after readSeq, less own, removed and blocked drivers' ones."),
  lastMessage: messageSchema.nullable().describe("In a group, the last one that is not a blocked driver's."),
  alert: excerptSchema
    .nullish()
    .describe("The newest unread message of the dispatcher, or of a direct thread's other driver."),
  lastSeq: z.number(),
  lastRemovalSeq: z.number(),
  readSeq: z.number(),
  peerId: z.string().nullable().describe("The other driver of a thread between two."),
  peerReadSeq: z.number().nullable().describe("How far that driver has read."),
});
export type Channel = z.infer<typeof channelSchema>;

/** General or a regional channel, as the dispatcher sees it. */
export const groupSchema = channelSchema
  .pick({ id: true, scope: true, title: true, lastSeq: true })
  .extend({ memberCount: z.number() });
export type Group = z.infer<typeof groupSchema>;

/** All that one driver may learn of another. */
export const driverNameSchema = z.object({ id: z.string(), fullName: z.string() });
export type DriverName = z.infer<typeof driverNameSchema>;

export const messageTextSchema = freeText(LIMITS.messageChars);

export const messagePageQuerySchema = z
  .object({
    after: seqInQuery.optional(),
    before: seqInQuery.optional(),
    limit: z.coerce
      .number()
      .int()
      .min(1)
      .default(MESSAGE_PAGE.usual)
      .describe(`A page holds at most ${MESSAGE_PAGE.largest}.`),
  })
  .refine(({ after, before }) => after === undefined || before === undefined, {
    path: ["before"],
    error: "Give after or before, not both.",
  });
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>;

const sideOfSpanSchema = z.coerce.number().int().min(0).max(MESSAGE_PAGE.largest).default(0);
const MAX_BYTES = "Roughly how much JSON the answer may hold. It always holds something.";

export const spanQuerySchema = z.object({
  at: seqInQuery.optional().describe("The channel's end by default."),
  older: sideOfSpanSchema.describe("How many messages up to `at`."),
  newer: sideOfSpanSchema.describe("How many messages after `at`."),
  maxBytes: z.coerce.number().int().min(1).optional().describe(MAX_BYTES),
});
export type SpanQuery = z.infer<typeof spanQuerySchema>;

/** Every message with `after < seq <= upTo`, less blocked drivers' in a group. */
export const spanSchema = z.object({
  after: z.number(),
  upTo: z.number(),
  removalSeq: z.number().describe("Every removal up to this one is applied."),
  messages: z.array(messageSchema),
});
export type Span = z.infer<typeof spanSchema>;

export const channelChangesRequestSchema = z.object({
  known: z.array(z.string().max(20)).describe("The digests of the channels that the phone has."),
  maxBytes: z.int().min(1).nullish().describe(MAX_BYTES),
});
export type ChannelChangesRequest = z.infer<typeof channelChangesRequestSchema>;

export const channelChangesSchema = z.object({
  changed: z.array(channelSchema.extend({ digest: z.string() })),
  outdated: z
    .array(z.string())
    .nullable()
    .describe("The known digests that no channel has now. Null while more changes wait: ask again."),
  blocked: z.array(driverNameSchema),
});
export type ChannelChanges = z.infer<typeof channelChangesSchema>;

export const removalsQuerySchema = z.object({ after: seqInQuery.default(0) });
export const driverSearchSchema = z.object({ q: freeText(100).default("") });
export const directThreadRequestSchema = z.object({ userId: idSchema });
export const readMarkSchema = z.object({
  seq: z.int().min(0),
  messageId: idSchema
    .nullish()
    .describe("The mark is ignored unless this message is at `seq`, as it may not be after a restore."),
});
export const pushRegistrationSchema = z.object({ token: filledText(4096) });

export const membershipChangeSchema = z.object({
  joined: z.boolean().nullish(),
  muted: z.boolean().nullish(),
});
export type MembershipChange = z.infer<typeof membershipChangeSchema>;

export const regionalChannelRequestSchema = z.object({ title: filledText(100) });
export const dispatcherMessageSchema = z
  .object({
    id: idSchema.nullish(),
    text: messageTextSchema.nullish().describe("Needed unless there is a photo."),
    photoId: idSchema.nullish().describe("From POST /dispatch/photos."),
    replyToId: idSchema.nullish().describe("A message of the same channel."),
  })
  .refine(({ text, photoId }) => Boolean(text) || photoId != null, {
    path: ["text"],
    error: chatDelivery.emptyMessage,
  });
