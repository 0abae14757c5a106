import {
  cancellationSchema,
  dispatchTaskSchema,
  taskInputSchema,
  taskListQuerySchema,
  taskSchema,
} from "@haulpost/core";
import { z } from "zod";
import { idParamsSchema } from "../http/schemas";
import type { Feature } from "../services";
import { cancelTask, saveTask } from "./save-task";
import { findTaskRow, requireTask } from "./task-rows";
import { listDriverTasks, listTasks, toDispatchTask } from "./views";

export const taskRoutes: Feature = async (app, { db, write, guards, now }) => {
  app.get(
    "/tasks",
    {
      onRequest: guards.driver,
      schema: {
        operationId: "listOwnTasks",
        summary: "The driver's open tasks, and those that ended in the last 7 days",
        response: { 200: z.array(taskSchema) },
      },
    },
    async ({ session }) =>
      session.approval === "approved" ? listDriverTasks(db, session.userId, now()) : [],
  );

  app.put(
    "/dispatch/tasks/:id",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "saveTask",
        summary: "Create, edit or reassign a task",
        params: idParamsSchema,
        body: taskInputSchema,
        response: { 200: dispatchTaskSchema },
      },
    },
    ({ params, body }) =>
      write(async (tx) => toDispatchTask(tx.db, await saveTask(tx, params.id, body, now()))),
  );

  app.get(
    "/dispatch/tasks",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "listTasks",
        summary: "List tasks a page at a time, newest first",
        querystring: taskListQuerySchema,
        response: { 200: z.array(taskSchema) },
      },
    },
    ({ query }) => listTasks(db, query),
  );

  app.get(
    "/dispatch/tasks/:id",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "readTask",
        summary: "One task, with its reports and their corrections",
        params: idParamsSchema,
        response: { 200: dispatchTaskSchema },
      },
    },
    async ({ params }) => toDispatchTask(db, requireTask(await findTaskRow(db, params.id))),
  );

  app.post(
    "/dispatch/tasks/:id/cancel",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "cancelTask",
        summary: "Cancel a task",
        params: idParamsSchema,
        body: cancellationSchema.nullish(),
        response: { 200: dispatchTaskSchema },
      },
    },
    ({ params, body }) =>
      write(async (tx) => toDispatchTask(tx.db, await cancelTask(tx, params.id, body ?? {}, now()))),
  );
};
