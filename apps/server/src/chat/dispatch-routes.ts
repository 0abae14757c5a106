import {
  dispatcherMessageSchema,
  groupSchema,
  messagePageQuerySchema,
  messageSchema,
  regionalChannelRequestSchema,
} from "@haulpost/core";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { refuse } from "../http/refusal";
import { doneSchema, idParamsSchema } from "../http/schemas";
import type { Services } from "../services";
import { DISPATCHER, requireDispatcherChannel } from "./access";
import { listGroups, saveRegionalChannel } from "./groups";
import { readMessages, withQuotes } from "./history";
import type { PostMessage } from "./posting";
import { removeMessage } from "./removal";
import { findThread } from "./threads";

export const dispatchChatRoutes: FastifyPluginAsyncZod<Services & { post: PostMessage }> = async (
  app,
  services,
) => {
  const { db, write, guards, post } = services;

  /** A conversation is named by its channel's id, or by the id of the driver whose thread it is. */
  const conversations = [
    {
      url: "/dispatch/channels/:id/messages",
      name: "Channel",
      subject: "a channel or a dispatcher thread",
      async channelOf(id: string): Promise<string> {
        await requireDispatcherChannel(db, id);
        return id;
      },
    },
    {
      url: "/dispatch/drivers/:id/messages",
      name: "Driver",
      subject: "a driver's thread with the dispatcher",
      async channelOf(driverId: string): Promise<string> {
        const channelId = await findThread(db, driverId);
        if (channelId === undefined) throw refuse.notFound();
        return channelId;
      },
    },
  ];

  for (const { url, name, subject, channelOf } of conversations) {
    app.get(
      url,
      {
        onRequest: guards.dispatch,
        schema: {
          operationId: `list${name}Messages`,
          summary: `Read a page of ${subject}`,
          params: idParamsSchema,
          querystring: messagePageQuerySchema,
          response: { 200: z.array(messageSchema) },
        },
      },
      async ({ params, query }) => readMessages(db, await channelOf(params.id), query),
    );

    app.post(
      url,
      {
        onRequest: guards.dispatch,
        schema: {
          operationId: `post${name}Message`,
          summary: `Write in ${subject}`,
          params: idParamsSchema,
          body: dispatcherMessageSchema,
          response: { 200: messageSchema },
        },
      },
      async ({ params, body }) => {
        const message = await post(DISPATCHER, { ...body, channelId: await channelOf(params.id) });
        const [quoting = message] = await withQuotes(db, [message]);
        return quoting;
      },
    );
  }

  app.get(
    "/dispatch/channels",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "listChannels",
        summary: "List General and the regional channels",
        response: { 200: z.array(groupSchema) },
      },
    },
    () => listGroups(db),
  );

  app.put(
    "/dispatch/channels/:id",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "saveChannel",
        summary: "Add or rename a regional channel",
        params: idParamsSchema,
        body: regionalChannelRequestSchema,
        response: { 200: groupSchema },
      },
    },
    ({ params, body }) => write((tx) => saveRegionalChannel(tx, params.id, body.title)),
  );

  app.delete(
    "/dispatch/messages/:id",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "removeMessage",
        summary: "Remove any message in a channel or a dispatcher thread, with its photo",
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    async ({ params }) => {
      await removeMessage(services, params.id, DISPATCHER);
      return {};
    },
  );
};
