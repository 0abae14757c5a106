// A task as a phone holds it, and the small messages that keep it current without sending it again.
import { z } from "zod";
import { incidentSchema } from "./incidents";
import { statusEventSchema } from "./reports";
import { taskSchema } from "./tasks";
import { acknowledgementSchema } from "./values";

export const phoneTaskSchema = taskSchema.omit({ route: true }).extend({
  routeKey: z.string().nullable().describe("Changes with the route; null means straight lines."),
  endedAt: z.string().nullable().describe("When it was completed or withdrawn, by the server's clock."),
});
export type PhoneTask = z.infer<typeof phoneTaskSchema>;

/** The answer of `GET /tasks/:id/route`. */
export const taskRouteSchema = z.object({
  routeKey: z.string().nullable(),
  packed: z.string().describe("The line, simplified for drawing, in the app's compact form."),
});
export type TaskRoute = z.infer<typeof taskRouteSchema>;

/** A vehicle's last reading, which holds for every open task on that vehicle. */
export const odometerUpdateSchema = taskSchema.pick({
  vehicleId: true,
  vehiclePlate: true,
  lastOdometerKm: true,
  lastOdometerAt: true,
});
export type OdometerUpdate = z.infer<typeof odometerUpdateSchema>;

export const statusReceiptSchema = acknowledgementSchema.extend({
  event: statusEventSchema,
  version: z.number().describe("The version of the task that this report made."),
  receivedAt: z.string(),
  undone: z.literal(true).optional().describe("The dispatcher has since taken the report back."),
  odometer: odometerUpdateSchema.optional().describe("The task's, as it is now. Left out once withdrawn."),
});
export type StatusReceipt = z.infer<typeof statusReceiptSchema>;

export const incidentReceiptSchema = acknowledgementSchema.extend({ incident: incidentSchema });
export type IncidentReceipt = z.infer<typeof incidentReceiptSchema>;
