import {
  type CheckInAnswer,
  LIMITS,
  type PingOutcome,
  checkInAnswerSchema,
  checkInSchema,
  phoneStateSchema,
  taskRouteSchema,
} from "@haulpost/core";
import { z } from "zod";
import { sharedCommit } from "../db/shared-commit";
import { sendList } from "../http/json-stream";
import { idParamsSchema } from "../http/schemas";
import { latestPartial } from "../photos/photos";
import type { Feature } from "../services";
import { markTaskSeen } from "../tasks/seen";
import { requireTask } from "../tasks/task-rows";
import { findDriverTask } from "../tasks/views";
import { announceIncident } from "./announce";
import { toDrawnRoute } from "./drawn-route";
import { newsReader } from "./news";
import { listPhones } from "./phones";
import { readCheckIn } from "./read-check-in";
import { type Arrival, storeCheckIns } from "./store-check-ins";

export const checkInRoutes: Feature = async (app, services) => {
  const { db, write, guards, pingLog, now } = services;
  const store = sharedCommit(write, (tx, arrivals: Arrival[]) => storeCheckIns(tx, pingLog, arrivals));
  const readNews = newsReader(services);

  /** A failed write is told part by part, so that a full disk does not keep a cancellation from the driver. */
  async function takeIn(arrival: Arrival): Promise<Pick<CheckInAnswer, "announced" | "pings">> {
    const { session, checkIn, arrivedAt } = arrival;
    const announced: string[] = [];
    let pings = checkIn.batches.map((): PingOutcome => "server_error");
    try {
      for (const incident of checkIn.incidents?.slice(0, LIMITS.checkInIncidents) ?? [])
        if (await write((tx) => announceIncident(tx, session.userId, incident, arrivedAt)))
          announced.push(incident.id);
      pings = await store(arrival);
    } catch (error) {
      app.log.error({ err: error }, "A check-in could not be stored");
    }
    return {
      announced: announced.length > 0 ? announced : undefined,
      pings: pings.length > 0 ? pings : undefined,
    };
  }

  app.post(
    "/check-in",
    {
      onRequest: guards.checkIn,
      // `readCheckIn` does the checking, since it skips what this would refuse whole.
      validatorCompiler: () => () => true,
      schema: {
        operationId: "checkIn",
        summary: "Send the phone's state, pings and waiting incidents, and get what has changed",
        body: checkInSchema,
        response: { 200: checkInAnswerSchema },
      },
    },
    async ({ session, body }) => {
      const sent = readCheckIn(body);
      // Anyone can register, so only an approved driver reaches the feed.
      const checkIn = session.approval === "approved" ? sent : { ...sent, incidents: [], seen: [] };
      const receipts = await takeIn({ session, checkIn, arrivedAt: now() });
      for (const { taskId, version } of checkIn.seen ?? [])
        await write((tx) => markTaskSeen(tx, session.userId, taskId, version, now()));
      // A short background run can end between a piece's arrival and its receipt, every time.
      const upload = checkIn.waiting?.photos ? await latestPartial(db, session.userId) : undefined;
      return { ...receipts, upload, ...(await readNews(session.userId, checkIn)), now: now() };
    },
  );

  app.get(
    "/tasks/:id/route",
    {
      onRequest: guards.approved,
      schema: {
        operationId: "readOwnTaskRoute",
        summary: "A task's route, simplified for drawing",
        params: idParamsSchema,
        response: { 200: taskRouteSchema },
      },
    },
    async ({ session, params }) =>
      toDrawnRoute(requireTask(await findDriverTask(db, session.userId, params.id)).route),
  );

  app.get(
    "/dispatch/phones",
    {
      onRequest: guards.dispatch,
      schema: {
        operationId: "listPhones",
        summary: "The last check-in of each driver with an open task",
        response: { 200: z.array(phoneStateSchema) },
      },
    },
    (_request, reply) => sendList(reply, phoneStateSchema, listPhones(db, now())),
  );
};
