// What tasks and reports keep as JSON. These shapes belong to the store's format version and share nothing
// with the wire's: one changes only together with a migration of the values already stored.
import { z } from "zod";
import { jsonColumn } from "../columns";

const text = z.string().nullable();
const number = z.number().nullable();
const place = z.object({ lat: z.number(), lng: z.number() });
const stop = place.extend({ address: z.string() });
const figures = z.object({ odometerKm: number, fuelLevelPct: number, weightKg: number, waybillNo: text });
export type StoredFigures = z.infer<typeof figures>;
const status = z.enum([
  "accepted",
  "en_route_to_loading",
  "arrived_at_loading",
  "loaded",
  "en_route_to_unloading",
  "arrived_at_unloading",
  "unloaded",
  "returning",
  "completed",
]);

const point = z.object({
  id: z.string(),
  taskId: z.string(),
  seq: z.number(),
  kind: z.enum(["load", "unload", "return"]),
  ...stop.shape,
  arriveFrom: text,
  arriveTo: text,
  timeZone: z.string(),
  notes: text,
  contactPhone: text,
});
export type StoredPoint = z.infer<typeof point>;

const event = figures.extend({
  id: z.string(),
  taskId: z.string(),
  driverId: z.string(),
  vehicleId: text,
  pointId: text,
  stop: stop.nullable(),
  status,
  at: z.string(),
  timeInDoubt: z.boolean(),
  lat: number,
  lng: number,
  photoIds: z.array(z.string()),
  comment: text,
  corrected: z.boolean(),
});
/** Also what the feed keeps of a report, accepted or refused. */
export type StoredEvent = z.infer<typeof event>;

const correction = event.extend({
  taskNumber: z.string(),
  eventId: z.string(),
  reason: z.string(),
  driverNote: text,
  undo: z.boolean(),
  correctedAt: z.string(),
  original: event,
});
export type StoredCorrection = z.infer<typeof correction>;

const value = z.union([z.string(), z.number()]).nullable();
const window = z.object({ from: text, to: text });

/** A `vehicle` edit holds ids, so that a plate is stored in one place only. */
const edit = z.discriminatedUnion("kind", [
  z.object({ kind: z.enum(["handover", "given_back", "reassigned", "cancelled", "route", "more"]) }),
  z.object({
    kind: z.enum(["number", "cargo", "mass", "vehicle", "stop", "stop_order", "stop_notes", "stop_phone"]),
    address: text,
    was: value,
    now: value,
  }),
  z.object({ kind: z.literal("window"), address: text, timeZone: text, was: window, now: window }),
  z.object({
    kind: z.enum(["corrected", "undone"]),
    eventId: z.string(),
    status,
    pointId: text,
    vehicleId: text,
    address: text,
    was: figures,
    now: figures.nullable(),
  }),
]);
export type StoredEdit = z.infer<typeof edit>;

const change = z.object({ version: z.number(), at: z.string(), driverNote: text, edits: z.array(edit) });
export type StoredChange = z.infer<typeof change>;

const task = z.object({
  id: z.string(),
  number: z.string(),
  driverId: z.string(),
  vehicleId: text,
  cargoDescription: z.string(),
  plannedMassKg: z.number(),
  windowStart: z.string(),
  windowEnd: z.string(),
  status: z.enum(["assigned", ...status.options]),
  updatedAt: z.string(),
  version: z.number(),
  seenVersion: z.number(),
  withdrawn: z.enum(["cancelled", "reassigned"]).nullable(),
  lastOdometerKm: number,
  lastOdometerAt: text,
  route: z.array(place).nullable(),
  distanceKm: z.number(),
  points: z.array(point),
  events: z.array(event),
  changes: z.array(change),
});
/** A whole task at one version. */
export type TaskSnapshot = z.infer<typeof task>;

export const idsColumn = jsonColumn(z.array(z.string()));
export const stopColumn = jsonColumn(stop.nullable());
export const pointsColumn = jsonColumn(task.shape.points);
export const routeColumn = jsonColumn(task.shape.route);
export const changesColumn = jsonColumn(task.shape.changes);
export const correctionColumn = jsonColumn(correction);
export const snapshotColumn = jsonColumn(task);
