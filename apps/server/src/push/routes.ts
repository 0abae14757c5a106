import { pushRegistrationSchema } from "@haulpost/core";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { doneSchema } from "../http/schemas";
import type { Guards } from "../services/guards";
import type { ServerPushGateway } from "./gateway";

export const pushRoutes: FastifyPluginAsyncZod<{ guards: Guards; push: ServerPushGateway }> = async (
  app,
  { guards, push },
) => {
  app.post(
    "/push/register",
    {
      onRequest: guards.approved,
      schema: {
        operationId: "registerPushToken",
        summary: "Register this phone's push token",
        body: pushRegistrationSchema,
        response: { 200: doneSchema },
      },
    },
    async ({ session, body }) => {
      await push.register({ userId: session.userId, token: body.token });
      return {};
    },
  );
};
