// Each frame from a phone gets exactly one frame in answer.
import { LIMITS, type ServerFrame, appFrameSchema, text } from "@haulpost/core";
import { z } from "zod";
import type { Reader } from "../chat/access";
import type { PostMessage } from "../chat/posting";
import { Refusal, refuse } from "../http/refusal";

/** Enough of a refused frame to tell its sender which one it was. */
const labelledSchema = z.object({ id: z.string().max(100) });

function parseFrame(data: Buffer): unknown {
  if (data.length > LIMITS.socketFrameBytes) throw refuse.tooLarge(text.chatDelivery.frameTooLarge);
  try {
    return JSON.parse(data.toString());
  } catch {
    throw refuse.invalid(undefined, text.chatDelivery.frameUnreadable);
  }
}

export type AnswerFrame = (sender: Reader, data: Buffer) => Promise<ServerFrame>;

export const createAnswering =
  (post: PostMessage, onError: (error: unknown) => void): AnswerFrame =>
  async (sender, data) => {
    let json: unknown;
    try {
      json = parseFrame(data);
      const { data: frame, error } = appFrameSchema.safeParse(json);
      if (error) throw refuse.failedSchema(error);
      if (frame.type === "ping") return { type: "pong" };
      const { id, channelId, seq, sentAt } = await post(sender, frame);
      return { type: "message.ack", id, channelId, seq, sentAt };
    } catch (error) {
      if (!(error instanceof Refusal)) onError(error);
      const { code, message } =
        error instanceof Refusal ? error.body : { code: "server_error", message: text.refusals.serverError };
      return { type: "message.error", id: labelledSchema.safeParse(json).data?.id ?? null, code, message };
    }
  };
