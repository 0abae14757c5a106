import { hash, timingSafeEqual } from "node:crypto";
import { text } from "@haulpost/core";
import type { FastifyRequest } from "fastify";
import { refuse } from "../http/refusal";
import { RequestLimit } from "./request-limit";
import type { Session, Sessions } from "./sessions";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on routes behind any guard but `dispatch`. */
    session: Session;
  }
}

type Guard = (request: FastifyRequest) => Promise<void>;

/** Give one as a route's `onRequest`, so that it runs before the body is read. */
export interface Guards {
  /** Any signed-in driver, also a pending or rejected one. */
  driver: Guard;
  /** As `driver`, but counted apart, so that emptying a long queue never keeps a check-in out. */
  checkIn: Guard;
  approved: Guard;
  dispatch: Guard;
}

const bearerToken = (request: FastifyRequest): string =>
  /^Bearer +(.+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";

export function requireApproval({ approval }: Pick<Session, "approval">): void {
  if (approval !== "approved") throw refuse.notApproved();
}

/** Takes as long however much of a guess is right. */
export const isSameSecret = (sent: string, secret: string): boolean =>
  timingSafeEqual(hash("sha256", sent, "buffer"), hash("sha256", secret, "buffer"));

export function createGuards(sessions: Sessions, dispatchKey: string, now: () => number): Guards {
  const signedInWithin =
    (limit: RequestLimit): Guard =>
    async (request) => {
      const session = await sessions.find(bearerToken(request));
      if (session === null) throw refuse.noSession();
      const waitMs = limit.count(session.userId);
      if (waitMs > 0) throw refuse.tooOften(waitMs, text.refusals.tooManyRequests);
      request.session = session;
    };
  const driver = signedInWithin(new RequestLimit(now));

  return {
    driver,
    checkIn: signedInWithin(new RequestLimit(now)),
    approved: async (request) => {
      await driver(request);
      requireApproval(request.session);
    },
    dispatch: async (request) => {
      const key = bearerToken(request);
      if (key === "" || !isSameSecret(key, dispatchKey))
        throw refuse.noSession("Send the dispatch key as a bearer token.");
    },
  };
}
