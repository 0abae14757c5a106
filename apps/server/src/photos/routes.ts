import multipart from "@fastify/multipart";
import { photoReceiptSchema } from "@haulpost/core";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import type { PhotoRow } from "../db/schema/photos";
import type { Db } from "../db/store";
import { refuse } from "../http/refusal";
import { idParamsSchema } from "../http/schemas";
import type { Feature } from "../services";
import type { PhotoSize } from "../services/photo-files";
import { photoFormSchema, readPhotoForm } from "./read-form";
import { scheduleSweeps } from "./sweep";
import { uploadPhoto } from "./upload";

/** Chat decides this, since a photo in a message is seen by whoever may read that message. */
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

  async function serve(
    reply: FastifyReply,
    id: string,
    size: PhotoSize,
    isVisible: (photo: PhotoRow) => Promise<boolean>,
  ): Promise<Buffer> {
    const photo = await db.selectFrom("photos").selectAll().where("id", "=", id).executeTakeFirst();
    if (!photo || !(await isVisible(photo))) throw refuse.notFound();
    const image = await photoFiles.read(photo.fileKey, size);
    reply.headers(IMAGE_HEADERS);
    return image;
  }

  app.post(
    "/photos",
    {
      onRequest: guards.driver,
      preValidation: readPhotoForm,
      schema: {
        summary: "Upload a JPEG, PNG or WebP photo, ahead of the report or message that uses it",
        consumes: ["multipart/form-data"],
        body: photoFormSchema,
        response: { 200: photoReceiptSchema },
      },
    },
    async ({ session, body }) => ({ remoteKey: await uploadPhoto(services, session, body) }),
  );

  app.get(
    "/photos/:id",
    {
      onRequest: guards.driver,
      schema: { summary: "A photo the driver uploaded, or one posted in their chats", ...imageRequest },
    },
    ({ session, params, query }, reply) =>
      serve(reply, params.id, query.size, (photo) => isVisibleToDriver(db, photo, session.userId)),
  );

  app.get(
    "/dispatch/photos/:id",
    {
      onRequest: guards.dispatch,
      schema: { summary: "A photo, unless it was posted only between drivers", ...imageRequest },
    },
    ({ params, query }, reply) =>
      serve(reply, params.id, query.size, (photo) => isVisibleToDispatcher(db, photo)),
  );
};
