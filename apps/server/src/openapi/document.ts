// /openapi.json, made from the same schemas that check each request.
import swagger from "@fastify/swagger";
import { refusalSchema } from "@haulpost/core";
import type { FastifyInstance, FastifySchema, RouteOptions } from "fastify";
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from "fastify-type-provider-zod";
import type { z } from "zod";
import { version } from "../../../../package.json";
import type { Guards } from "../services/guards";
import { nameSchemas, schemasUsedBy } from "./schema-names";

const DESCRIPTION =
  "Routes under /dispatch are for the dispatch system, and the others for the driver's app. " +
  "Times are ISO 8601 with an offset. The sender chooses ids, so any request can be sent again safely.";

/** Answers may gain fields, which a client generated from a closed schema would refuse. */
function allowMoreFields({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }): void {
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
}

const CONVERSION = { zodToJsonConfig: { override: allowMoreFields } };
const describeRoute = createJsonSchemaTransform(CONVERSION);
const addComponents = createJsonSchemaTransformObject(CONVERSION);

/** Read off the route's guard, so that the page cannot disagree with the server. */
function securityOf({ onRequest }: RouteOptions, guards: Guards): FastifySchema["security"] {
  const hooks: unknown[] = [onRequest].flat();
  if (hooks.includes(guards.dispatch)) return [{ dispatchKey: [] }];
  return Object.values(guards).some((guard) => hooks.includes(guard)) ? [{ accessToken: [] }] : [];
}

/** Call it before any route is added. */
export async function addOpenApi(app: FastifyInstance): Promise<void> {
  nameSchemas();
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
      return describeRoute({
        ...described,
        schema: {
          ...schema,
          tags: [url.startsWith("/dispatch/") ? "Dispatch system" : "Driver's app"],
          security: securityOf(route, app.services.guards),
          response: { ...(schema.response as object), "4xx": refusalSchema, "5xx": refusalSchema },
        },
      });
    },
    transformObject: (described) => {
      const document = addComponents(described);
      if ("components" in document && document.components?.schemas)
        Object.assign(document.components, {
          schemas: schemasUsedBy<unknown>(document.paths, document.components.schemas),
        });
      return document;
    },
  });

  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());
}
