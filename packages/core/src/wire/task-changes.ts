// What the dispatcher did to a task, as its driver is told of it.
import { z } from "zod";
import { heldFiguresSchema } from "./figures";
import { reportStatusSchema } from "./statuses";

const addressSchema = z.string().nullable().describe("The stop concerned; null for the task as a whole.");
const valueSchema = z.union([z.string(), z.number()]).nullable();
const windowSchema = z.object({ from: z.string().nullable(), to: z.string().nullable() });

export const taskEditSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.enum(["handover", "given_back", "reassigned", "cancelled", "route", "more"]) }),
  z.object({
    kind: z.enum(["number", "cargo", "mass", "vehicle", "stop", "stop_order", "stop_notes", "stop_phone"]),
    address: addressSchema,
    was: valueSchema,
    now: valueSchema,
  }),
  z.object({
    kind: z.literal("window"),
    address: addressSchema,
    timeZone: z.string().nullable(),
    was: windowSchema,
    now: windowSchema,
  }),
  z.object({
    kind: z.enum(["corrected", "undone"]),
    eventId: z.string(),
    status: reportStatusSchema,
    pointId: z.string().nullable(),
    vehicleId: z.string().nullable(),
    address: addressSchema,
    was: heldFiguresSchema,
    now: heldFiguresSchema.nullable(),
  }),
]);
export type TaskEdit = z.infer<typeof taskEditSchema>;

/** One request of the dispatcher's. */
export const taskChangeSchema = z.object({
  version: z.number().describe("The version of the task that it made."),
  at: z.string(),
  driverNote: z.string().nullable(),
  edits: z.array(taskEditSchema),
});
export type TaskChange = z.infer<typeof taskChangeSchema>;
