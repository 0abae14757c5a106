import { userSchema } from "@haulpost/core";
import { readUser } from "../accounts/users";
import { idParamsSchema } from "../http/schemas";
import type { Feature } from "../services";
import { eraseDriver } from "./erase-driver";

export const erasureRoutes: Feature = async (app, services) => {
  app.post(
    "/dispatch/drivers/:id/erase",
    {
      onRequest: services.guards.dispatch,
      schema: {
        operationId: "eraseDriver",
        summary: "End a driver's account for good, and erase their personal data",
        params: idParamsSchema,
        response: { 200: userSchema },
      },
    },
    async ({ params }) => {
      await eraseDriver(services, params.id);
      return readUser(services.db, params.id);
    },
  );
};
