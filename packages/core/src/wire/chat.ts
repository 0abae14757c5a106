import { z } from "zod";
import { LIMITS } from "../limits";
import { filledText, freeText, idSchema } from "./values";

/** The `senderId` of what the dispatcher writes. */
export const DISPATCHER_ID = "00000000-0000-0000-0000-000000000000";

export const MESSAGE_PAGE = { usual: 50, largest: 200 } as const;

/** A message's place in its channel, or a removal's. Both count from 1 without holes. */
export const seqSchema = z.int32().min(0);
const seqInQuery = z.coerce.number().pipe(seqSchema);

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
  sentAt: z.string(),
  removed: z.boolean().describe("A removed message keeps its seq, and loses its text and photo."),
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
  lastMessage: messageSchema.nullable(),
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

export const removalsQuerySchema = z.object({ after: seqInQuery.default(0) });
export const driverSearchSchema = z.object({ q: freeText(100).default("") });
export const directThreadRequestSchema = z.object({ userId: idSchema });
export const readMarkSchema = z.object({ seq: z.int().min(0) });
export const pushRegistrationSchema = z.object({ token: filledText(4096) });

export const membershipChangeSchema = z.object({
  joined: z.boolean().nullish(),
  muted: z.boolean().nullish(),
});
export type MembershipChange = z.infer<typeof membershipChangeSchema>;

export const regionalChannelRequestSchema = z.object({ title: filledText(100) });
export const dispatcherMessageSchema = z.object({
  id: idSchema.nullish(),
  text: filledText(LIMITS.messageChars),
});
