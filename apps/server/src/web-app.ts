// The driver's app, exported for a browser, at /app/.
import { relative } from "node:path";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { refuse } from "./http/refusal";

const PREFIX = "/app";
/** Expo's folders of scripts and assets. The name of each file in them holds a hash of its content. */
const HASHED_FILE = /^[/\\]?(_expo|assets)[/\\]/;

async function serveBuild(app: FastifyInstance, { webDir }: { webDir: string }): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Photos are held as blobs, and read back with fetch. 'self' also covers the chat's socket.
        imgSrc: ["'self'", "blob:", "data:"],
        connectSrc: ["'self'", "blob:", "data:"],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    // TLS is the reverse proxy's job. Over plain http on a LAN, these only log errors.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });

  await app.register(fastifyStatic, {
    root: webDir,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const isHashed = HASHED_FILE.test(relative(webDir, path));
      reply.header("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });

  // Any other address names a screen, such as /app/tasks/ID, which the page itself opens.
  app.setNotFoundHandler(({ method, url }, reply) => {
    if (method !== "GET" || HASHED_FILE.test(url.slice(PREFIX.length))) throw refuse.notFound();
    return reply.sendFile("index.html");
  });
}

export async function webApp(app: FastifyInstance, { webDir }: { webDir: string }): Promise<void> {
  await app.register(serveBuild, { webDir, prefix: PREFIX });
  for (const path of ["/", PREFIX])
    app.get(path, { schema: { hide: true } }, (_request, reply) => reply.redirect(`${PREFIX}/`));
}
