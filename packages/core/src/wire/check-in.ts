// `POST /check-in`: the one small exchange that keeps a phone and the server in step.
// It is made 120 times an hour, so both sides leave out whatever is empty, zero or unchanged.
import { z } from "zod";
import { LIMITS } from "../limits";
import { rules } from "../text/rules";
import { userSchema } from "./accounts";
import { incidentSchema, incidentTypeSchema } from "./incidents";
import { odometerUpdateSchema, phoneTaskSchema } from "./phone-tasks";
import { taskStatusSchema } from "./statuses";
import { freeText, hasWholePosition, idSchema, latSchema, lngSchema, timeSchema } from "./values";

export const phoneSharingSchema = z.enum(["on", "not_started", "no_permission", "switched_off", "no_fix"]);
export type PhoneSharing = z.infer<typeof phoneSharingSchema>;

export const pingBatchSchema = z.object({
  taskId: idSchema,
  packed: z.string().describe("The pings, in the app's compact form."),
});
export type PackedPingBatch = z.infer<typeof pingBatchSchema>;

export const incidentNoticeSchema = z
  .object({
    id: idSchema,
    taskId: idSchema.nullish(),
    vehicleId: idSchema.nullish(),
    type: incidentTypeSchema,
    comment: freeText(LIMITS.messageChars).nullish().describe("Only its start is announced."),
    lat: latSchema.nullish(),
    lng: lngSchema.nullish(),
    at: timeSchema,
  })
  .refine(hasWholePosition, { path: ["lat"], error: rules.point.halfPosition });
export type IncidentNotice = z.infer<typeof incidentNoticeSchema>;

/** What a check-in tells of an incident that is still in the queue. */
export function toIncidentNotice({
  id,
  taskId,
  vehicleId,
  type,
  comment,
  lat,
  lng,
  at,
}: IncidentNotice): IncidentNotice {
  const start = [...(comment ?? "")].slice(0, LIMITS.announcedCommentChars).join("");
  return { id, taskId, vehicleId, type, comment: start, lat, lng, at };
}

const countSchema = z.int32().min(0);
const taskVersionSchema = z.object({ taskId: idSchema, version: countSchema });
const phoneStatusSchema = z.object({ taskId: idSchema, status: taskStatusSchema, at: timeSchema });

const partPlaceSchema = z.object({
  key: z.string().max(100).describe("Changes with the task."),
  offset: countSchema.describe("In UTF-16 code units."),
});
const taskPartSchema = partPlaceSchema.extend({ text: z.string(), isLast: z.boolean() });
export type TaskPart = z.infer<typeof taskPartSchema>;

/** The server skips a field, or an item of a list, that does not fit, and reads the rest. */
export const checkInSchema = z
  .object({
    cursor: z.string().max(100).describe("The last one that the server gave."),
    maxBytes: countSchema.describe("How much JSON of tasks to answer with, before compression."),
    part: partPlaceSchema.describe("How much the phone has of a task that comes in parts."),
    clock: z.int().describe("The phone's own clock, uncorrected, in epoch milliseconds."),
    sharing: phoneSharingSchema.describe("`not_started` when left out."),
    batteryPct: z.int().min(0).max(100),
    waiting: z.object({ reports: countSchema, photos: countSchema, pings: countSchema }).partial(),
    failed: countSchema,
    statuses: z
      .array(phoneStatusSchema)
      .max(LIMITS.checkInListItems)
      .describe("Only of tasks with unsent reports. The rest stand as the server has them."),
    versions: z
      .array(taskVersionSchema)
      .max(LIMITS.checkInListItems)
      .describe("Tasks that acknowledgements have brought up to date since the cursor."),
    seen: z
      .array(taskVersionSchema)
      .max(LIMITS.checkInListItems)
      .describe("Tasks that the driver has looked at since the last check-in."),
    incidents: z.array(incidentNoticeSchema).max(LIMITS.checkInIncidents),
    pings: z.array(pingBatchSchema).max(LIMITS.checkInListItems),
  })
  .partial();
export type CheckIn = z.infer<typeof checkInSchema>;

/** `stored`, or the code that `POST /pings` would have refused the batch with. */
export const pingOutcomeSchema = z.enum([
  "stored",
  "task_changed",
  "not_found",
  "not_approved",
  "too_large",
  "invalid",
  "server_error",
]);
export type PingOutcome = z.infer<typeof pingOutcomeSchema>;

export const checkInAnswerSchema = z.object({
  now: z.number().describe("The server's time, in epoch milliseconds."),
  cursor: z.string().optional().describe("Left out while it is unchanged."),
  storeId: z
    .string()
    .optional()
    .describe("Given when the cursor was missing or not this store's. The list of tasks then starts again."),
  tasks: z.array(phoneTaskSchema).optional(),
  part: taskPartSchema
    .optional()
    .describe("A stretch of the JSON of one task that is too large for `maxBytes`."),
  more: z.literal(true).optional().describe("More tasks wait behind the new cursor."),
  odometers: z.array(odometerUpdateSchema).optional(),
  user: userSchema.optional(),
  chatMark: z
    .number()
    .optional()
    .describe("Changes with each direct or dispatcher message, and each removal."),
  pings: z.array(pingOutcomeSchema).optional().describe("One for each batch sent, in order."),
  upload: z
    .object({ id: z.string(), received: countSchema })
    .optional()
    .describe("While photos are waiting: where the latest unfinished one stands."),
  announced: z.array(z.string()).optional().describe("The incidents sent that the dispatcher now knows of."),
});
export type CheckInAnswer = z.infer<typeof checkInAnswerSchema>;

/** The data of `incident.announced`. */
export const announcedIncidentSchema = incidentSchema.omit({ timeInDoubt: true, photoIds: true });
export type AnnouncedIncident = z.infer<typeof announcedIncidentSchema>;

/** A row of `GET /dispatch/phones`. */
export const phoneStateSchema = z.object({
  driverId: z.string(),
  signedIn: z.boolean(),
  lastHeardAt: z.string().nullable().describe("Null until the phone's first check-in."),
  sharing: phoneSharingSchema,
  batteryPct: z.number().nullable(),
  waiting: z.object({ reports: z.number(), photos: z.number(), pings: z.number() }),
  failed: z.number(),
  statuses: z.array(z.object({ taskId: z.string(), status: taskStatusSchema, at: z.string().nullable() })),
});
export type PhoneState = z.infer<typeof phoneStateSchema>;
