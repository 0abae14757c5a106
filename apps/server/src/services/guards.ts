import { hash, timingSafeEqual } from "node:crypto";
import type { FastifyRequest } from "fastify";
import { refuse } from "../http/refusal";
import type { Session, Sessions } from "./sessions";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on routes behind the `driver` and `approved` guards. */
    session: Session;
  }
}

type Guard = (request: FastifyRequest) => Promise<void>;

/** Give one as a route's `onRequest`, so that it runs before the body is read. */
export interface Guards {
  /** Any signed-in driver, also a pending or rejected one. */
  driver: Guard;
  approved: Guard;
  dispatch: Guard;
}

const bearerToken = (request: FastifyRequest): string =>
  /^Bearer +(.+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";

export function requireApproval({ approval }: Pick<Session, "approval">): void {
  if (approval !== "approved") throw refuse.notApproved();
}

export function createGuards(sessions: Sessions, dispatchKey: string): Guards {
  const digest = (key: string): Buffer => hash("sha256", key, "buffer");
  const dispatchDigest = digest(dispatchKey);

  const driver: Guard = async (request) => {
    const session = await sessions.find(bearerToken(request));
    if (session === null) throw refuse.noSession();
    request.session = session;
  };

  return {
    driver,
    approved: async (request) => {
      await driver(request);
      requireApproval(request.session);
    },
    dispatch: async (request) => {
      const key = bearerToken(request);
      if (key === "" || !timingSafeEqual(digest(key), dispatchDigest))
        throw refuse.noSession("Send the dispatch key as a bearer token.");
    },
  };
}
