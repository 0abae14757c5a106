// The driver's app, exported for a browser, at /app/.
import { sep } from "node:path";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** Expo puts a hash of the content in the name of every file under these. */
const HASHED_FOLDERS = [`${sep}_expo${sep}static${sep}`, `${sep}assets${sep}`];

export async function webApp(app: FastifyInstance, { webDir }: { webDir: string }): Promise<void> {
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
    // TLS is the reverse proxy's job. Over plain http on a LAN, these only break the page or log errors.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });

  await app.register(fastifyStatic, {
    root: webDir,
    prefix: "/app/",
    decorateReply: false,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const isHashed = HASHED_FOLDERS.some((folder) => path.startsWith(webDir + folder));
      reply.header("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });

  for (const path of ["/", "/app"])
    app.get(path, { schema: { hide: true } }, (_request, reply) => reply.redirect("/app/"));
}
