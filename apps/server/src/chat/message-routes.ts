import {
  messagePageQuerySchema,
  messageSchema,
  readMarkSchema,
  removalSchema,
  removalsQuerySchema,
  spanQuerySchema,
  spanSchema,
} from "@haulpost/core";
import { z } from "zod";
import { doneSchema, idParamsSchema } from "../http/schemas";
import type { Feature } from "../services";
import { requireMember } from "./access";
import { readMessages, readRemovals, readSpan } from "./history";
import { createReadMarking } from "./read-marks";
import { removeMessage } from "./removal";

export const messageRoutes: Feature = async (app, services) => {
  const { db, guards } = services;
  const markRead = createReadMarking(services);

  app.get(
    "/channels/:id/messages",
    {
      onRequest: guards.driver,
      schema: {
        operationId: "listOwnChannelMessages",
        summary: "Read a page of a channel, oldest first; the latest page by default",
        params: idParamsSchema,
        querystring: messagePageQuerySchema,
        response: { 200: z.array(messageSchema) },
      },
    },
    async ({ session, params, query }) => {
      await requireMember(db, session, params.id);
      return readMessages(db, params.id, query);
    },
  );

  app.get(
    "/channels/:id/span",
    {
      onRequest: guards.driver,
      schema: {
        operationId: "readMessageSpan",
        summary: "Read the messages on both sides of a place in a channel",
        params: idParamsSchema,
        querystring: spanQuerySchema,
        response: { 200: spanSchema },
      },
    },
    async ({ session, params, query }) => readSpan(db, await requireMember(db, session, params.id), query),
  );

  app.get(
    "/channels/:id/removals",
    {
      onRequest: guards.driver,
      schema: {
        operationId: "listRemovals",
        summary: "Read a page of a channel's removals, after a removalSeq",
        params: idParamsSchema,
        querystring: removalsQuerySchema,
        response: { 200: z.array(removalSchema) },
      },
    },
    async ({ session, params, query }) => {
      await requireMember(db, session, params.id);
      return readRemovals(db, params.id, query.after);
    },
  );

  app.post(
    "/channels/:id/read",
    {
      onRequest: guards.driver,
      schema: {
        operationId: "markChannelRead",
        summary: "Mark a channel as read up to a message",
        params: idParamsSchema,
        body: readMarkSchema,
        response: { 200: doneSchema },
      },
    },
    async ({ session: { userId, approval }, params, body }) => {
      await markRead({ userId, approval, channelId: params.id, ...body });
      return {};
    },
  );

  app.delete(
    "/messages/:id",
    {
      onRequest: guards.driver,
      schema: {
        operationId: "removeOwnMessage",
        summary: "Remove an own message, with its photo",
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    async ({ session, params }) => {
      await removeMessage(services, params.id, session);
      return {};
    },
  );
};
