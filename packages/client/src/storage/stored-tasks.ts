// The server's tasks and incidents, as kept for reading offline.
import {
  type Incident,
  type StatusEvent,
  type PhoneTask,
  type TaskPoint,
  incidentTypeSchema,
  pointKindSchema,
  reportStatusSchema,
  taskChangeSchema,
  taskStatusSchema,
} from "@haulpost/core";
import { z } from "zod";
import { type EveryField, storedFiguresSchema, storedStopSchema } from "./stored-values";

const addedText = z.string().nullable().default(null);

const point = z.object({
  id: z.string(),
  taskId: z.string(),
  seq: z.number(),
  kind: pointKindSchema,
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  arriveFrom: z.string().nullable(),
  arriveTo: z.string().nullable(),
  timeZone: addedText,
  notes: addedText,
  contactPhone: addedText,
} satisfies EveryField<TaskPoint>);

const event = z.object({
  id: z.string(),
  taskId: z.string(),
  driverId: z.string(),
  pointId: z.string().nullable(),
  status: reportStatusSchema,
  at: z.string(),
  timeInDoubt: z.boolean().default(false),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  ...storedFiguresSchema.shape,
  photoIds: z.array(z.string()),
  vehicleId: addedText,
  stop: storedStopSchema.nullable().default(null),
  comment: addedText,
  corrected: z.boolean(),
} satisfies EveryField<StatusEvent>);

export const storedTaskSchema = z
  .object({
    id: z.string(),
    number: z.string(),
    driverId: z.string(),
    vehicleId: z.string().nullable(),
    cargoDescription: z.string(),
    plannedMassKg: z.number(),
    windowStart: z.string(),
    windowEnd: z.string(),
    status: taskStatusSchema,
    updatedAt: z.string(),
    version: z.number(),
    withdrawn: z.enum(["cancelled", "reassigned"]).nullable(),
    lastOdometerKm: z.number().nullable(),
    lastOdometerAt: z.string().nullable(),
    routeKey: addedText,
    endedAt: addedText,
    distanceKm: z.number(),
    vehiclePlate: addedText,
    seenVersion: z.number().default(0),
    // A change in a shape that this app no longer knows is only a mark lost.
    changes: z.array(taskChangeSchema).catch([]),
    points: z.array(point),
    events: z.array(event),
  } satisfies EveryField<PhoneTask>)
  .extend({
    /** As core packs a line. */
    route: z.string().nullable(),
    isSeenOwed: z.boolean().default(false),
  });

export const storedIncidentSchema = z.object({
  id: z.string(),
  driverId: z.string(),
  vehicleId: addedText,
  taskId: z.string().nullable(),
  taskNumber: z.string().nullable(),
  type: incidentTypeSchema,
  comment: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  at: z.string(),
  timeInDoubt: z.boolean().default(false),
  photoIds: z.array(z.string()),
} satisfies EveryField<Incident>);
