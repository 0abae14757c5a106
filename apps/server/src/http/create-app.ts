// Fastify as every route expects it: zod schemas, one error shape, safe logs and a prompt stop.
import { LIMITS } from "@haulpost/core";
import Fastify, {
  type FastifyInstance,
  type FastifySchemaCompiler,
  type FastifySerializerCompiler,
  LogController,
  errorCodes,
} from "fastify";
import { z } from "zod";
import { answerError } from "./errors";
import { type LogOptions, loggerSettings } from "./logging";
import { refuse } from "./refusal";
import { SocketAwareRequest } from "./upgrade-request";

export interface HttpOptions {
  /** Nothing is logged without it. */
  logger?: LogOptions;
  /** The proxies whose forwarded address is believed, separated by commas. By default, this computer. */
  trustProxy?: string;
}

/** Long enough for the largest photo on a weak signal. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;
const IDLE_CHECK_MS = 20;

/** Clients write an unset parameter as `before=`, which must not be read as 0. */
const withoutBlanks = (query: object): object =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => String(value).trim() !== ""));

const validateWithZod: FastifySchemaCompiler<z.ZodType> = ({ schema, httpPart, method }) => {
  // Only a PUT chooses the id in its path. Elsewhere, one that is no id names nothing.
  const isLookup = httpPart === "params" && method !== "PUT";
  const compiled = z.compile(schema);
  return (input) => {
    const result = compiled.safeParse(httpPart === "querystring" ? withoutBlanks(input) : input);
    if (result.success) return { value: result.data };
    return { error: isLookup ? refuse.notFound() : refuse.failedSchema(result.error) };
  };
};

/** An answer holds only the fields its schema names, so a stored column cannot leak. */
const serializeWithZod: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return (answer) => JSON.stringify(compiled.parse(answer));
};

/** Many HTTP clients declare a content type on every call, also one without a body. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, undefined) : parseJson(request, body, done),
  );
  app.addContentTypeParser<string>("*", { parseAs: "string" }, (_request, body, done) =>
    done(body === "" ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
  );
}

/** Node closes only the connections idle at the start of a stop; one that finishes later would hold it up. */
function closeConnectionsAsTheyFinish(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook("preClose", async () => {
    timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  });
  app.addHook("onClose", async () => clearInterval(timer));
}

/** A phone's HTTP stack would otherwise keep answers on disk past a sign-out, and may serve them stale. */
function forbidCachingByDefault(app: FastifyInstance): void {
  app.addHook("onRequest", (request, reply, done) => {
    if (request.method === "GET") reply.header("cache-control", "no-store");
    done();
  });
}

export function createApp({ logger, trustProxy }: HttpOptions): FastifyInstance {
  const app = Fastify({
    logger: loggerSettings(logger),
    logController: new LogController({ disableRequestLogging: true }),
    // Only failures are logged, so a logger per request would be made for nothing.
    childLoggerFactory: (parent) => parent,
    trustProxy: trustProxy ?? "loopback",
    bodyLimit: LIMITS.jsonBodyBytes,
    http: { IncomingMessage: SocketAwareRequest },
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
  });
  app.decorateRequest("session");
  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializeWithZod);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(refuse.notFound(), request, reply));
  acceptEmptyBodies(app);
  forbidCachingByDefault(app);
  closeConnectionsAsTheyFinish(app);
  return app;
}
