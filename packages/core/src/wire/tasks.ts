import { z } from "zod";
import { statusEventSchema } from "./reports";
import { taskStatusSchema } from "./statuses";
import { taskChangeSchema } from "./task-changes";
import { coordinatesSchema } from "./values";

export const pointKindSchema = z.enum(["load", "unload", "return"]);
export type PointKind = z.infer<typeof pointKindSchema>;

export const taskPointSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  seq: z.number(),
  kind: pointKindSchema,
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  arriveFrom: z.string().nullable(),
  arriveTo: z.string().nullable(),
  timeZone: z.string().nullable().describe("The IANA zone that its window is shown in."),
  notes: z.string().nullable(),
  contactPhone: z.string().nullable(),
});
export type TaskPoint = z.infer<typeof taskPointSchema>;

export const taskSchema = z.object({
  id: z.string(),
  number: z.string(),
  driverId: z.string(),
  vehicleId: z.string().nullable(),
  vehiclePlate: z.string().nullable(),
  cargoDescription: z.string(),
  plannedMassKg: z.number(),
  windowStart: z.string(),
  windowEnd: z.string(),
  status: taskStatusSchema,
  updatedAt: z.string(),
  version: z.number().describe("Grows with every edit, report, correction and withdrawal."),
  seenVersion: z
    .number()
    .describe("The driver has seen every change up to this version; 0 before they open it."),
  withdrawn: z.enum(["cancelled", "reassigned"]).nullable(),
  lastOdometerKm: z.number().nullable(),
  lastOdometerAt: z
    .string()
    .nullable()
    .describe("When that reading was taken; null for the dispatcher's baseline."),
  route: z
    .array(coordinatesSchema)
    .nullable()
    .describe("The dispatcher's line; null means straight lines between the points."),
  distanceKm: z.number(),
  points: z.array(taskPointSchema),
  events: z.array(statusEventSchema),
  changes: z.array(taskChangeSchema).describe("The latest ones since the driver got the task, oldest first."),
});
export type Task = z.infer<typeof taskSchema>;
