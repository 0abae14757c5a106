import {
  credentialsSchema,
  registrationReceiptSchema,
  registrationSchema,
  sessionGrantSchema,
  userSchema,
} from "@haulpost/core";
import { doneSchema } from "../http/schemas";
import type { Feature } from "../services";
import { register } from "./register";
import { signIn } from "./sign-in";
import { readUser } from "./users";

export const accountRoutes: Feature = async (app, services) => {
  const { db, write, sessions, guards } = services;

  app.post(
    "/auth/login",
    {
      schema: {
        operationId: "signIn",
        summary: "Sign in",
        body: credentialsSchema,
        response: { 200: sessionGrantSchema },
      },
    },
    ({ body, ip }) => signIn(services, body, ip),
  );

  app.post(
    "/auth/register",
    {
      schema: {
        operationId: "register",
        summary: "Register as a driver, to be approved by the dispatcher",
        body: registrationSchema,
        response: { 200: registrationReceiptSchema },
      },
    },
    async ({ body, ip }) => {
      await register(services, body, ip);
      return { approval: "pending" as const };
    },
  );

  app.post(
    "/auth/logout",
    {
      onRequest: guards.driver,
      schema: { operationId: "signOut", summary: "End this session", response: { 200: doneSchema } },
    },
    async ({ session }) => {
      await write((tx) => sessions.end(tx, session.userId, session.id));
      return {};
    },
  );

  app.get(
    "/me",
    {
      onRequest: guards.driver,
      schema: {
        operationId: "readOwnAccount",
        summary: "The signed-in driver",
        response: { 200: userSchema },
      },
    },
    ({ session }) => readUser(db, session.userId),
  );
};
