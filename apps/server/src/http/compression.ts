// Fewer bytes on a driver's link: gzip both ways, and no header that a phone has no use for.
import compress from "@fastify/compress";
import type { FastifyInstance } from "fastify";

/** Call it before any route is added. The body limit applies to a request as inflated. */
export async function addCompression(app: FastifyInstance): Promise<void> {
  await app.register(compress, {
    // Android reads no other encoding.
    encodings: ["gzip"],
    requestEncodings: ["gzip", "identity"],
    // About a millisecond's work. A stream holds 256 KB while it waits, and a fleet may ask for thousands.
    syncThreshold: 64 * 1024,
  });

  // These are half of an idle check-in's answer. No cache dates a POST, and HTTP/1.1 stays open unasked.
  app.addHook("onRequest", ({ method, url, raw }, reply, done) => {
    if (
      method === "POST" &&
      raw.httpVersion === "1.1" &&
      reply.raw.shouldKeepAlive &&
      !url.startsWith("/dispatch/")
    ) {
      reply.raw.sendDate = false;
      reply.raw.removeHeader("connection");
    }
    done();
  });
}
