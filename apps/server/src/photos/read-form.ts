import { writeFile } from "node:fs/promises";
import { LIMITS, idSchema, text, timeSchema } from "@haulpost/core";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { refuse } from "../http/refusal";

const byteCountSchema = z
  .string()
  .regex(/^\d{1,15}$/, "Expected a number of bytes.")
  .transform(Number);

/** The fields beside `file`. */
export const photoFormSchema = z.object({
  id: idSchema.nullish().describe("Lets a retry be recognised. A piece needs it."),
  takenAt: timeSchema.nullish(),
  offset: byteCountSchema.optional().describe("For a piece: where in the photo it starts."),
  size: byteCountSchema.optional().describe("For a piece: the length of the whole photo."),
});

/** A whole photo is a piece that starts at 0 and is as long as its size. */
export interface PhotoPiece extends Pick<z.infer<typeof photoFormSchema>, "id" | "takenAt"> {
  /** Of the file that holds the piece. */
  path: string;
  offset: number;
  /** Where in the photo the piece ends. */
  end: number;
  size: number;
}

const FORM_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 20, fieldSize: 4096 };

async function readParts(
  request: FastifyRequest,
  path: string,
): Promise<{ fields: object; length?: number }> {
  // The parser would wait for ever for a request that has already been cut.
  if (request.raw.destroyed) return { fields: {} };
  const fields = new Map<string, unknown>();
  let length: number | undefined;
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === "field") fields.set(part.fieldname, part.value);
      else await writeFile(path, part.file);
      if (part.type === "file" && part.fieldname === "file")
        length = part.file.truncated ? Infinity : part.file.bytesRead;
    }
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (code === "FST_REQ_FILE_TOO_LARGE") throw refuse.tooLarge(text.refusals.photoTooLarge);
    // A disk that fails is the server's fault, and the phone must try again.
    throw syscall === undefined ? refuse.invalid("file", text.refusals.photoNotSent) : error;
  }
  return { fields: Object.fromEntries(fields), length };
}

/** Streams the form's file to `path`, whatever the order of its parts. */
export async function readPhotoForm(request: FastifyRequest, path: string): Promise<PhotoPiece> {
  const { fields, length } = await readParts(request, path);
  if (length === undefined) throw refuse.invalid("file", text.refusals.photoNotSent);
  const { data: form, error } = photoFormSchema.safeParse(fields);
  if (error) throw refuse.failedSchema(error);

  const isPiece = form.offset !== undefined || form.size !== undefined;
  const missing = isPiece && (["id", "offset", "size"] as const).find((name) => form[name] == null);
  if (missing) throw refuse.invalid(missing, "A piece needs the photo's id, its size and an offset.");
  const { offset = 0, size = length } = form;
  if (size > LIMITS.photoBytes) throw refuse.tooLarge(text.refusals.photoTooLarge);
  return { ...form, path, offset, end: offset + length, size };
}
