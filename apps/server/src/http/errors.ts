// Every failure leaves as {code, message, field?}.
import { text } from "@haulpost/core";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { Refusal, refuse } from "./refusal";

function asRefusal(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 404) return refuse.notFound();
  if (statusCode === 413) return refuse.tooLarge();
  if (statusCode >= 400 && statusCode < 500)
    return new Refusal(statusCode, { code: "bad_request", message: error.message });
  return null;
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (refusal === null) request.log.error({ err: error, req: request }, "Request failed");
  if (refusal?.retryAfterMs !== undefined)
    reply.header("retry-after", Math.ceil(refusal.retryAfterMs / 1000));
  void reply
    // Left by a compressed stream that failed before its first byte.
    .removeHeader("content-encoding")
    .status(refusal?.status ?? 500)
    .type("application/json")
    .send(JSON.stringify(refusal?.body ?? { code: "server_error", message: text.refusals.serverError }));
}
