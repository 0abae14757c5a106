// Logs hold no token, password, message text or position, so only what is named here is written.
import type { FastifyError, FastifyRequest, FastifyServerOptions } from "fastify";

export interface LogOptions {
  /** Nothing finer is offered: at those levels, plugins log request headers. */
  level?: "error" | "warn" | "info";
  /** Standard output by default. */
  stream?: { write(line: string): void };
}

/** Databases and parsers quote the offending value in their messages, and attach whole rows as details. */
function describeError({ name, code, message, stack }: FastifyError) {
  return {
    type: name,
    code,
    message: String(message).replace(/["'].*/s, "…"),
    stack:
      stack
        ?.replace(message, "")
        .match(/^ +at .*/gm)
        ?.join("\n") ?? "",
  };
}

export function loggerSettings(options: LogOptions | undefined): FastifyServerOptions["logger"] {
  if (options === undefined) return false;
  return {
    level: options.level ?? "info",
    stream: options.stream,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions?.url }),
      err: describeError,
    },
    // Some of Fastify's own warnings quote the address, whose query can hold a token or a position.
    hooks: { streamWrite: (line: string) => line.replace(/\?[^\s"\\]+/g, "?…") },
  };
}
