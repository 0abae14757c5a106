// What a dispatch system sends and reads.
import { z } from "zod";
import { LIMITS } from "../limits";
import { routeProblem } from "../rules/steps";
import { approvalSchema, ownershipSchema, registrationSchema } from "./accounts";
import { figuresSchema, odometerKmSchema } from "./figures";
import { upTo } from "./paging";
import { locationPingSchema } from "./pings";
import { statusEventSchema } from "./reports";
import { pointKindSchema, taskSchema } from "./tasks";
import { coordinatesSchema, filledText, freeText, idSchema, timeSchema } from "./values";

const MAX_MASS_KG = 1_000_000;
const answers = registrationSchema.shape;
const reasonSchema = freeText(1000);

export const vehicleInputSchema = z.object({
  plate: answers.plate,
  type: answers.vehicleType,
  ownership: ownershipSchema,
  capacityKg: z.int().min(0).max(MAX_MASS_KG).nullish(),
  odometerKm: odometerKmSchema.nullish().describe("The baseline until the vehicle's first report."),
});
export type VehicleInput = z.infer<typeof vehicleInputSchema>;

export const driverInputSchema = z.object({
  login: answers.login,
  password: answers.password.nullish().describe("Needed for a new driver."),
  fullName: answers.fullName,
  phone: answers.phone,
  licenceNo: answers.licenceNo,
  licenceCategory: answers.licenceCategory,
  vehicleId: idSchema.nullish().describe("Left out, the driver keeps their vehicle; null takes it away."),
});
export type DriverInput = z.infer<typeof driverInputSchema>;

export const approvalDecisionSchema = z.object({ approval: approvalSchema, reason: reasonSchema.nullish() });
export type ApprovalDecision = z.infer<typeof approvalDecisionSchema>;

const isInOrder = (from?: string | null, to?: string | null): boolean =>
  from == null || to == null || Date.parse(from) <= Date.parse(to);
const BACKWARD_WINDOW = "A window cannot end before it starts.";

const pointInputSchema = z
  .object({
    id: idSchema.nullish().describe("Left out, the point keeps the id stored at its seq."),
    seq: z.int().min(0),
    kind: pointKindSchema,
    address: filledText(500),
    ...coordinatesSchema.shape,
    arriveFrom: timeSchema.nullish(),
    arriveTo: timeSchema.nullish(),
  })
  .refine((point) => isInOrder(point.arriveFrom, point.arriveTo), {
    path: ["arriveTo"],
    error: BACKWARD_WINDOW,
  });

const pointsInputSchema = z
  .array(pointInputSchema)
  .max(LIMITS.pointsPerTask, `A task has at most ${LIMITS.pointsPerTask} points.`)
  .superRefine((points, context) => {
    const ids = points.flatMap((point) => point.id ?? []);
    const problem = new Set(ids).size < ids.length ? "Each point needs its own id." : routeProblem(points);
    if (problem !== null) context.addIssue(problem);
  });

/** Only the body's size bounds a line, and describing every mistake in a megabyte of junk takes seconds. */
function upToFirstMistake(line: unknown): unknown {
  if (!Array.isArray(line)) return line;
  const mistake = line.findIndex((position) => !coordinatesSchema.safeParse(position).success);
  return mistake === -1 ? line : line.slice(0, mistake + 1);
}

const routeInputSchema = z.preprocess(upToFirstMistake, z.array(coordinatesSchema).min(2));

export const taskInputSchema = z
  .object({
    number: filledText(50),
    driverId: idSchema,
    vehicleId: idSchema.nullish().describe("The driver's vehicle by default."),
    cargoDescription: filledText(LIMITS.messageChars),
    plannedMassKg: z.number().min(0).max(MAX_MASS_KG),
    windowStart: timeSchema,
    windowEnd: timeSchema,
    route: routeInputSchema.nullish().describe("The line to draw; straight lines by default."),
    points: pointsInputSchema,
  })
  .refine((task) => isInOrder(task.windowStart, task.windowEnd), {
    path: ["windowEnd"],
    error: BACKWARD_WINDOW,
  });
export type TaskInput = z.infer<typeof taskInputSchema>;

export const cancellationSchema = z.object({ reason: reasonSchema.nullish() });

export const correctionInputSchema = z.object({
  eventId: idSchema,
  reason: reasonSchema.min(1, "Give the reason for the correction."),
  undo: z.boolean().nullish().describe("Takes back the task's latest status."),
  ...figuresSchema.shape,
});
export type CorrectionInput = z.infer<typeof correctionInputSchema>;

/** The report as it stands after a correction, beside what it was before. */
export const correctionSchema = statusEventSchema.extend({
  eventId: z.string(),
  reason: z.string(),
  undo: z.boolean(),
  correctedAt: z.string(),
  original: statusEventSchema,
});
export type Correction = z.infer<typeof correctionSchema>;

export const dispatchTaskSchema = taskSchema.extend({
  cancelReason: z.string().nullable(),
  corrections: z.array(correctionSchema),
});
export type DispatchTask = z.infer<typeof dispatchTaskSchema>;

export const positionSchema = locationPingSchema.extend({
  taskId: z.string(),
  driverId: z.string(),
  at: z.string(),
});
export type Position = z.infer<typeof positionSchema>;

const lngLatSchema = z.array(z.number());

/** A track as a GeoJSON Feature, with the time of each of its positions. */
export const trackLineSchema = z.object({
  type: z.literal("Feature"),
  geometry: z
    .union([
      z.object({ type: z.literal("LineString"), coordinates: z.array(lngLatSchema) }),
      z.object({ type: z.literal("Point"), coordinates: lngLatSchema }),
    ])
    .nullable(),
  properties: z.object({ taskId: z.string(), times: z.array(z.string()) }),
});
export type TrackLine = z.infer<typeof trackLineSchema>;

export const taskListQuerySchema = z.object({
  before: idSchema.optional().describe("The id of the last task on the previous page."),
  limit: upTo(200, z.coerce.number().int().min(1)).default(50),
});
