import { z } from "zod";
import type { Feature } from "./services";

export const healthRoutes: Feature = async (app, { db }) => {
  app.get(
    "/health",
    {
      schema: {
        operationId: "readHealth",
        summary: "Whether the server is up and reaches its database",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      await db.selectFrom("storeFormat").select("version").execute();
      return { status: "ok" as const };
    },
  );
};
