// A valid request for every route, about things that belong to one driver: the owner.
import { randomUUID } from "node:crypto";
import type { ReportStatus } from "@haulpost/core";
import { batchOf } from "../check-in/phone";
import {
  type Caller,
  type Json,
  PASSWORD,
  type TestDispatcher,
  type TestDriver,
  TestSocket,
  driverDetails,
  iso,
  makeJpeg,
  photoForm,
  pingBody,
  pointsOf,
  registrationBody,
  taskBody,
  threadBetween,
} from "../support";

export interface Cast {
  dispatch: TestDispatcher;
  owner: TestDriver;
  /** The other end of the owner's direct thread. */
  peer: TestDriver;
  /** Made once, since a check-in is never refused and so is sampled anew for every bad value. */
  checkInTaskId?: string;
}

export interface SampleRequest {
  /** Fills the route's one path parameter. */
  id?: string;
  query?: Record<string, string>;
  body?: Json;
}

export function sendSample(caller: Caller, route: string, { id = "", query, body }: SampleRequest) {
  const [method, path] = route.split(" ");
  return caller.send(method, `${path.replace(/:\w+/, () => id)}?${new URLSearchParams(query)}`, body);
}

const POSITION = { lat: 52.2, lng: 21.01 };
const PAGE = { query: { after: "0", limit: "10" } };
const now = () => iso(Date.now());

async function task({ dispatch, owner }: Cast, reached?: ReportStatus): Promise<string> {
  const { id } = await dispatch.assignTask(owner.id);
  if (reached) await owner.reportUntil(id, reached);
  return id;
}

const thread = ({ owner, peer }: Cast) => threadBetween(owner, peer);
const general = async ({ dispatch }: Cast): Promise<string> =>
  (await dispatch.get("/dispatch/channels")).body.find(({ scope }: Json) => scope === "general").id;

async function message({ owner }: Cast, channelId: string): Promise<string> {
  const socket = await TestSocket.open(owner);
  const { id } = await socket.say(channelId, "Queue at the gate");
  socket.raw.close();
  return id;
}

async function loadedReport(cast: Cast) {
  const id = await task(cast, "arrived_at_loading");
  return { taskId: id, report: await cast.owner.reportNext(id) };
}

const reportPhoto = async (cast: Cast) => ({
  id: (await loadedReport(cast)).report.photoIds[0],
  query: { size: "thumb" },
});

const dispatcherMessage = () => ({ id: randomUUID(), text: "Call the depot" });

export const SAMPLE_REQUESTS: Record<string, (cast: Cast) => Promise<SampleRequest>> = {
  "GET /health": async () => ({}),
  "GET /openapi.json": async () => ({}),
  "POST /auth/login": async ({ owner }) => ({ body: { login: owner.login, password: PASSWORD } }),
  "POST /auth/register": async () => ({ body: registrationBody() }),
  "GET /me": async () => ({}),
  "GET /tasks": async () => ({}),
  "GET /tasks/:id/route": async (cast) => ({ id: await task(cast) }),
  "POST /check-in": async (cast) => {
    const taskId = (cast.checkInTaskId ??= await task(cast, "accepted"));
    return {
      body: {
        ...{
          cursor: "",
          maxBytes: 0,
          clock: Date.now(),
          sharing: "on",
          batteryPct: 50,
          waiting: { pings: 1 },
        },
        statuses: [{ taskId, status: "loaded", at: now() }],
        seen: [{ taskId, version: 1 }],
        incidents: [{ id: randomUUID(), taskId, type: "delay", comment: "Fog", at: now(), ...POSITION }],
        pings: [batchOf(taskId, Date.now())],
      },
    };
  },
  "POST /photos": async () => ({ body: photoForm(await makeJpeg()) }),
  "GET /photos/:id": reportPhoto,
  "POST /status-events": async (cast) => ({
    body: await cast.owner.draftNext(await task(cast, "arrived_at_loading"), {
      ...POSITION,
      odometerKm: 150_000,
      fuelLevelPct: 50,
      comment: "One pallet is torn",
      timeInDoubt: false,
      vehicleId: cast.owner.user.vehicleId,
      stop: { address: "Gate 1", lat: 52, lng: 21 },
    }),
  }),
  "POST /pings": async (cast) => ({ body: [pingBody(await task(cast, "accepted"), Date.now())] }),
  "POST /incidents": async (cast) => ({
    body: {
      ...{ id: randomUUID(), taskId: await task(cast), type: "delay", comment: "Road closed", at: now() },
      ...{ ...POSITION, photoIds: [await cast.owner.uploadPhoto()] },
    },
  }),
  "GET /incidents": async () => ({ query: { limit: "5" } }),
  "GET /places": async () => ({ query: { lat: "52.2", lng: "21.01", category: "fuel" } }),
  "POST /push/register": async () => ({ body: { token: "a-push-token" } }),
  "GET /channels": async () => ({}),
  "POST /channels/changes": async () => ({ body: { known: ["AAAAAAAA"], maxBytes: 8000 } }),
  "POST /channels/direct": async ({ peer }) => ({ body: { userId: peer.id } }),
  "PUT /channels/:id/membership": async (cast) => ({
    id: await thread(cast),
    body: { joined: null, muted: true },
  }),
  "GET /channels/:id/messages": async (cast) => ({ id: await thread(cast), ...PAGE }),
  "GET /channels/:id/span": async (cast) => ({
    id: await thread(cast),
    query: { at: "0", older: "5", newer: "5", maxBytes: "8000" },
  }),
  "GET /channels/:id/removals": async (cast) => ({ id: await thread(cast), query: { after: "0" } }),
  "POST /channels/:id/read": async (cast) => ({ id: await thread(cast), body: { seq: 0 } }),
  "DELETE /messages/:id": async (cast) => ({ id: await message(cast, await general(cast)) }),
  "GET /drivers": async () => ({ query: { q: "mar" } }),
  "GET /blocks": async () => ({}),
  "PUT /blocks/:userId": async ({ dispatch }) => ({ id: (await dispatch.issueDriver()).id }),
  "DELETE /blocks/:userId": async ({ peer }) => ({ id: peer.id }),

  "PUT /dispatch/vehicles/:id": async () => ({
    id: randomUUID(),
    body: { plate: "WX 4821K", type: "Tanker", ownership: "rented", capacityKg: 24_000, odometerKm: 1000 },
  }),
  "GET /dispatch/vehicles": async () => ({}),
  "GET /dispatch/vehicles/:id": async ({ dispatch }) => ({ id: await dispatch.addVehicle() }),
  "POST /dispatch/vehicles/:id/odometer": async ({ dispatch }) => ({
    id: await dispatch.addVehicle(),
    body: { odometerKm: 12, at: now(), reason: "New instrument" },
  }),
  "GET /dispatch/drivers/:id": async ({ owner }) => ({ id: owner.id }),
  "PUT /dispatch/drivers/:id": async ({ owner }) => ({
    id: randomUUID(),
    body: { ...driverDetails(), vehicleId: owner.user.vehicleId },
  }),
  "GET /dispatch/drivers": async () => ({ query: { approval: "pending" } }),
  "POST /dispatch/drivers/:id/approval": async ({ dispatch }) => ({
    id: (await dispatch.issueDriver()).id,
    body: { approval: "rejected", reason: "Licence expired" },
  }),
  "POST /dispatch/drivers/:id/erase": async ({ dispatch }) => ({ id: (await dispatch.issueDriver()).id }),
  "PUT /dispatch/tasks/:id": async ({ owner }) => ({
    id: randomUUID(),
    body: taskBody(owner.id, {
      vehicleId: owner.user.vehicleId,
      route: [POSITION, POSITION],
      points: pointsOf("load", "unload").map((point) => ({
        ...point,
        id: randomUUID(),
        arriveTo: now(),
        timeZone: "Europe/Warsaw",
        notes: "Ring twice",
        contactPhone: "+48601234567",
      })),
    }),
  }),
  "GET /dispatch/tasks": async (cast) => ({
    query: { before: await task(cast), limit: "2", number: "T-1001", driverId: cast.owner.id, open: "true" },
  }),
  "GET /dispatch/tasks/:id": async (cast) => ({ id: await task(cast) }),
  "POST /dispatch/tasks/:id/cancel": async (cast) => ({
    id: await task(cast),
    body: { reason: "No cargo", driverNote: "Go home" },
  }),
  "POST /dispatch/tasks/:id/corrections": async (cast) => {
    const { taskId, report } = await loadedReport(cast);
    return {
      id: taskId,
      body: { eventId: report.id, reason: "Typo", undo: false, weightKg: 900, waybillNo: "A-1" },
    };
  },
  "GET /dispatch/positions": async () => ({}),
  "GET /dispatch/tasks/:id/track": async (cast) => ({ id: await task(cast), query: { format: "geojson" } }),
  "GET /dispatch/pings": async () => PAGE,
  "GET /dispatch/phones": async () => ({}),
  "POST /dispatch/photos": async () => ({ body: photoForm(await makeJpeg()) }),
  "GET /dispatch/photos/:id": reportPhoto,
  "GET /dispatch/feed": async () => ({ query: { ...PAGE.query, wait: "0" } }),
  "GET /dispatch/channels": async () => ({}),
  "PUT /dispatch/channels/:id": async () => ({ id: randomUUID(), body: { title: "North" } }),
  "GET /dispatch/channels/:id/messages": async (cast) => ({
    id: await general(cast),
    query: { before: "5" },
  }),
  "POST /dispatch/channels/:id/messages": async (cast) => ({
    id: await general(cast),
    body: dispatcherMessage(),
  }),
  "GET /dispatch/drivers/:id/messages": async ({ owner }) => ({ id: owner.id, ...PAGE }),
  "POST /dispatch/drivers/:id/messages": async ({ owner }) => ({ id: owner.id, body: dispatcherMessage() }),
  "DELETE /dispatch/messages/:id": async (cast) => ({ id: await message(cast, await general(cast)) }),
};
