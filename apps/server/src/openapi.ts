// /openapi.json, made from the same schemas that check each request.
import swagger from "@fastify/swagger";
import { refusalSchema } from "@haulpost/core";
import type { FastifyInstance, FastifySchema, RouteOptions } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { version } from "../../../package.json";
import type { Guards } from "./services/guards";

const DESCRIPTION =
  "Routes under /dispatch are for the dispatch system, and the others for the driver's app. " +
  "Times are ISO 8601 with an offset. The sender chooses ids, so any request can be sent again safely.";

/** Read off the route's guard, so that the page cannot disagree with the server. */
function securityOf({ onRequest }: RouteOptions, guards: Guards): FastifySchema["security"] {
  const hooks: unknown[] = [onRequest].flat();
  if (hooks.includes(guards.dispatch)) return [{ dispatchKey: [] }];
  return Object.values(guards).some((guard) => hooks.includes(guard)) ? [{ accessToken: [] }] : [];
}

/** Call it before any route is added. */
export async function addOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Haulpost", version, description: DESCRIPTION },
      components: {
        securitySchemes: {
          dispatchKey: { type: "http", scheme: "bearer" },
          accessToken: { type: "http", scheme: "bearer", description: "From POST /auth/login." },
        },
      },
    },
    transform: (described) => {
      const { route, url, schema = {} } = described;
      return jsonSchemaTransform({
        ...described,
        schema: {
          ...schema,
          tags: [url.startsWith("/dispatch/") ? "Dispatch system" : "Driver's app"],
          security: securityOf(route, app.services.guards),
          response: { ...(schema.response as object), "4xx": refusalSchema.describe("A refusal.") },
        },
      });
    },
  });

  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());
}
