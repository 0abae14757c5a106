import {
  channelChangesRequestSchema,
  channelChangesSchema,
  channelSchema,
  directThreadRequestSchema,
  membershipChangeSchema,
} from "@haulpost/core";
import { z } from "zod";
import { idParamsSchema } from "../http/schemas";
import type { Feature } from "../services";
import { listChannelChanges, listChannels, readChannel } from "./channel-list";
import { changeMembership } from "./membership";
import { openThread } from "./threads";

export const channelRoutes: Feature = async (app, { db, write, guards }) => {
  app.get(
    "/channels",
    {
      onRequest: guards.driver,
      schema: {
        operationId: "listOwnChannels",
        summary: "List the driver's channels, and the regional ones they could join",
        response: { 200: z.array(channelSchema) },
      },
    },
    ({ session }) => listChannels(db, session),
  );

  app.post(
    "/channels/changes",
    {
      onRequest: guards.driver,
      schema: {
        operationId: "listChannelChanges",
        summary: "List only the channels that differ from those a phone has",
        body: channelChangesRequestSchema,
        response: { 200: channelChangesSchema },
      },
    },
    ({ session, body }) => listChannelChanges(db, session, body),
  );

  app.post(
    "/channels/direct",
    {
      onRequest: guards.approved,
      schema: {
        operationId: "openDirectThread",
        summary: "Open the one thread with another driver",
        body: directThreadRequestSchema,
        response: { 200: channelSchema },
      },
    },
    async ({ session, body }) =>
      readChannel(db, session, await write((tx) => openThread(tx, session.userId, body.userId))),
  );

  app.put(
    "/channels/:id/membership",
    {
      onRequest: guards.driver,
      schema: {
        operationId: "changeMembership",
        summary: "Join or leave a regional channel, or mute any channel",
        params: idParamsSchema,
        body: membershipChangeSchema,
        response: { 200: channelSchema },
      },
    },
    async ({ session, params, body }) => {
      await write((tx) => changeMembership(tx, session, params.id, body));
      return readChannel(db, session, params.id);
    },
  );
};
