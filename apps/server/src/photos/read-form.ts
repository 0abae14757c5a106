import { LIMITS, idSchema, text, timeSchema } from "@haulpost/core";
import type { FastifyError, FastifyRequest } from "fastify";
import { z } from "zod";
import { refuse } from "../http/refusal";

export const photoFormSchema = z.object({
  file: z
    .custom<Buffer>(Buffer.isBuffer, text.refusals.photoNotSent)
    .meta({ type: "string", format: "binary" }),
  id: idSchema.nullish().describe("Lets a retry be recognised."),
  takenAt: timeSchema.nullish(),
});
export type PhotoForm = z.infer<typeof photoFormSchema>;

const FORM_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 20, fieldSize: 4096 };

/** A `preValidation` hook that makes the form the request's body, whatever the order of its parts. */
export async function readPhotoForm(request: FastifyRequest): Promise<void> {
  const form = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      form.set(part.fieldname, part.type === "file" ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    throw (error as FastifyError).code === "FST_REQ_FILE_TOO_LARGE"
      ? refuse.tooLarge(text.refusals.photoTooLarge)
      : refuse.invalid("file", text.refusals.photoNotSent);
  }
  request.body = Object.fromEntries(form);
}
