// What travels over the socket: flat JSON with a `type`.
import { z } from "zod";
import { chatDelivery } from "../text/chat-delivery";
import { rules } from "../text/rules";
import { messageSchema, messageTextSchema, removalSchema } from "./chat";
import { hasWholePosition, idSchema, latSchema, lngSchema } from "./values";

/** The close code for a bad or ended token. */
export const SESSION_ENDED_CLOSE_CODE = 4401;

export const sendFrameSchema = z
  .object({
    type: z.literal("message.send"),
    id: idSchema.nullish(),
    channelId: idSchema,
    text: messageTextSchema.nullish(),
    photoId: idSchema.nullish(),
    replyToId: idSchema.nullish(),
    lat: latSchema.nullish(),
    lng: lngSchema.nullish(),
  })
  .refine(hasWholePosition, rules.point.halfPosition)
  .refine(
    ({ text, photoId, lat }) => Boolean(text) || photoId != null || lat != null,
    chatDelivery.emptyMessage,
  );
export type SendFrame = z.infer<typeof sendFrameSchema>;

export const appFrameSchema = z.discriminatedUnion("type", [
  sendFrameSchema,
  z.object({ type: z.literal("ping") }),
]);
export type AppFrame = z.infer<typeof appFrameSchema>;

export const pushSchema = z.object({
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  taskId: z.string().optional(),
});
export type Push = z.infer<typeof pushSchema>;

/**
 * How pushes travel. The ones here ride the socket; a vendor's service would sit behind the same two calls.
 * The server's side is told whose token it registers, and whom each push is for.
 */
export interface PushGateway<Registration = void, Addressed extends Push = Push> {
  /** Resolves with the token that reaches the phone. */
  register(registration: Registration): Promise<string>;
  /** Returns the function that stops listening. */
  onMessage(listener: (push: Addressed) => void): () => void;
}

export const serverFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("pong") }),
  z.object({
    type: z.literal("message.ack"),
    id: z.string(),
    channelId: z.string(),
    seq: z.number(),
    sentAt: z.string(),
  }),
  // The id is null when the refused frame had none that could be read.
  z.object({
    type: z.literal("message.error"),
    id: z.string().nullable(),
    code: z.string(),
    message: z.string(),
  }),
  messageSchema.extend({ type: z.literal("message.new") }),
  removalSchema.extend({ type: z.literal("message.removed") }),
  z.object({ type: z.literal("channel.read"), channelId: z.string(), userId: z.string(), seq: z.number() }),
  // A channel was renamed, or the driver joined, left, muted or blocked, perhaps on another device.
  z.object({ type: z.literal("channels.changed") }),
  // The server may have missed events, so the app refreshes as it does after a reconnect.
  z.object({ type: z.literal("resync") }),
  pushSchema.extend({ type: z.literal("push") }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
export type FrameOf<Type extends ServerFrame["type"]> = Extract<ServerFrame, { type: Type }>;
