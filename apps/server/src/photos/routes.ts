import multipart from "@fastify/multipart";
import { DISPATCHER_ID, type UploadReceipt, text, uploadReceiptSchema } from "@haulpost/core";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import type { PhotoRow } from "../db/schema/photos";
import type { Db } from "../db/store";
import { refuse } from "../http/refusal";
import { idParamsSchema } from "../http/schemas";
import type { Feature } from "../services";
import type { PhotoSize } from "../services/photo-files";
import type { Uploader } from "./allowance";
import { photoFormSchema, readPhotoForm } from "./read-form";
import { scheduleSweeps } from "./sweep";
import { uploadPhoto } from "./upload";
import { UploadSlots } from "./upload-slots";

/** A photo is seen by whoever may read its message or report, so those features decide this. */
export interface PhotoVisibility {
  isVisibleToDriver(db: Db, photo: PhotoRow, userId: string): Promise<boolean>;
  isVisibleToDispatcher(db: Db, photo: PhotoRow): Promise<boolean>;
}

const imageRequest = {
  params: idParamsSchema,
  querystring: z.object({ size: z.enum(["full", "thumb"]).default("full") }),
  response: {
    200: {
      description: "The image, upright and without metadata",
      content: { "image/jpeg": { schema: z.custom<Buffer>().meta({ type: "string", format: "binary" }) } },
    },
  },
};

const uploadRequest = {
  consumes: ["multipart/form-data"],
  body: photoFormSchema.extend({ file: z.custom<Buffer>().meta({ type: "string", format: "binary" }) }),
  response: { 200: uploadReceiptSchema },
};

/** `readPhotoForm` checks the form as it streams the file to disk. */
const streamedForm = { validatorCompiler: () => () => true, decompress: false } as const;

const IMAGE_HEADERS = {
  "content-type": "image/jpeg",
  "x-content-type-options": "nosniff",
  // A photo never changes, but the next driver on the same phone must not get it from the cache.
  "cache-control": "private, max-age=86400",
  vary: "authorization",
};

export const photoRoutes: Feature<PhotoVisibility> = async (app, services) => {
  const { db, guards, photoFiles, isVisibleToDriver, isVisibleToDispatcher } = services;
  await app.register(multipart);
  scheduleSweeps(app, services);
  const uploadSlots = new UploadSlots(services.now);

  const receive = (request: FastifyRequest, uploader: Uploader): Promise<UploadReceipt> =>
    photoFiles.withTemporary(async (path) =>
      uploadPhoto(services, uploader, await readPhotoForm(request, path)),
    );

  async function serve(
    reply: FastifyReply,
    id: string,
    size: PhotoSize,
    isVisible: (photo: PhotoRow) => Promise<boolean>,
  ): Promise<Buffer> {
    const photo = await db.selectFrom("photos").selectAll().where("id", "=", id).executeTakeFirst();
    if (!photo || !(await isVisible(photo))) throw refuse.notFound();
    const image = await photoFiles.read(photo.fileKey, size);
    if (image === null) throw refuse.notFound(text.refusals.photoMissing);
    reply.headers(IMAGE_HEADERS);
    return image;
  }

  app.post(
    "/photos",
    {
      onRequest: guards.driver,
      ...streamedForm,
      schema: {
        operationId: "uploadOwnPhoto",
        summary: "Upload a JPEG, PNG or WebP photo, whole or in pieces, ahead of what uses it",
        ...uploadRequest,
      },
    },
    (request) =>
      uploadSlots.hold(request.session.userId, request.raw, () => receive(request, request.session)),
  );

  app.post(
    "/dispatch/photos",
    {
      onRequest: guards.dispatch,
      ...streamedForm,
      schema: { operationId: "uploadPhoto", summary: "Upload a photo for a message", ...uploadRequest },
    },
    (request) => receive(request, { userId: DISPATCHER_ID, approval: "approved" }),
  );

  app.get(
    "/photos/:id",
    {
      onRequest: guards.driver,
      schema: {
        operationId: "readOwnPhoto",
        summary: "A photo that the driver uploaded, or one of their tasks or chats",
        ...imageRequest,
      },
    },
    ({ session, params, query }, reply) =>
      serve(reply, params.id, query.size, (photo) => isVisibleToDriver(db, photo, session.userId)),
  );

  app.get(
    "/dispatch/photos/:id",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "readPhoto",
        summary: "A photo, unless it was posted only between drivers",
        ...imageRequest,
      },
    },
    ({ params, query }, reply) =>
      serve(reply, params.id, query.size, (photo) => isVisibleToDispatcher(db, photo)),
  );
};
