// What a dispatch system sends and reads.
import { z } from "zod";
import { LIMITS } from "../limits";
import { routeProblem } from "../rules/steps";
import { approvalSchema, ownershipSchema, phoneSchema, registrationSchema, vehicleSchema } from "./accounts";
import { figuresSchema, odometerKmSchema } from "./figures";
import { upTo } from "./paging";
import { statusEventSchema, stopSchema } from "./reports";
import { pointKindSchema, taskSchema } from "./tasks";
import { coordinatesSchema, filledText, freeText, idSchema, timeSchema } from "./values";

const MAX_MASS_KG = 1_000_000;
const answers = registrationSchema.shape;
const reasonSchema = freeText(1000);
const driverNoteSchema = freeText(LIMITS.driverNoteChars)
  .nullish()
  .describe("Shown to the driver with the change.");

export const vehicleInputSchema = z.object({
  plate: answers.plate,
  type: answers.vehicleType,
  ownership: ownershipSchema,
  capacityKg: z.int().min(0).max(MAX_MASS_KG).nullish(),
  odometerKm: odometerKmSchema.nullish().describe("The baseline until the vehicle's first report."),
});
export type VehicleInput = z.infer<typeof vehicleInputSchema>;

export const odometerInputSchema = z.object({
  odometerKm: odometerKmSchema,
  at: timeSchema.nullish().describe("When the odometer showed it; now by default."),
  reason: reasonSchema.min(1, "Give the reason for the reading."),
});
export type OdometerInput = z.infer<typeof odometerInputSchema>;

export const dispatchVehicleSchema = vehicleSchema.extend(
  taskSchema.pick({ lastOdometerKm: true, lastOdometerAt: true }).shape,
);
export type DispatchVehicle = z.infer<typeof dispatchVehicleSchema>;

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

/** Newer runtimes also take an offset such as +02:00, which knows nothing of summer time. */
function isTimeZone(timeZone: string): boolean {
  try {
    return /^[a-z]/i.test(new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone);
  } catch (error) {
    if (error instanceof Error && error.name !== "RangeError") throw error;
    return false;
  }
}

const pointInputSchema = z
  .object({
    id: idSchema
      .nullish()
      .describe("Left out, it is that of the stored point with this kind, address and place."),
    seq: z.int().min(0),
    kind: pointKindSchema,
    ...stopSchema.shape,
    arriveFrom: timeSchema.nullish(),
    arriveTo: timeSchema.nullish(),
    timeZone: z
      .string()
      .max(64)
      .refine(isTimeZone, "Expected an IANA time zone, like Europe/Vilnius.")
      .nullish()
      .describe("That of the coordinates by default."),
    notes: freeText(LIMITS.stopNotesChars).nullish(),
    contactPhone: phoneSchema.nullish(),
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
    vehicleId: idSchema
      .nullish()
      .describe("Left out, the task keeps the one it was given, or else follows its driver's."),
    cargoDescription: filledText(LIMITS.messageChars),
    plannedMassKg: z.number().min(0).max(MAX_MASS_KG),
    windowStart: timeSchema,
    windowEnd: timeSchema,
    route: routeInputSchema.nullish().describe("The line to draw; straight lines by default."),
    points: pointsInputSchema,
    driverNote: driverNoteSchema,
  })
  .refine((task) => isInOrder(task.windowStart, task.windowEnd), {
    path: ["windowEnd"],
    error: BACKWARD_WINDOW,
  });
export type TaskInput = z.infer<typeof taskInputSchema>;

export const cancellationSchema = z.object({ reason: reasonSchema.nullish(), driverNote: driverNoteSchema });
export type Cancellation = z.infer<typeof cancellationSchema>;

export const correctionInputSchema = z.object({
  eventId: idSchema,
  reason: reasonSchema.min(1, "Give the reason for the correction."),
  driverNote: driverNoteSchema,
  undo: z.boolean().nullish().describe("Takes back the task's latest status."),
  ...figuresSchema.shape,
});
export type CorrectionInput = z.infer<typeof correctionInputSchema>;

/** The report as it stands after a correction, beside what it was before. */
export const correctionSchema = statusEventSchema.extend({
  taskNumber: z.string(),
  eventId: z.string(),
  reason: z.string(),
  driverNote: z.string().nullable(),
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

export const taskListQuerySchema = z.object({
  before: idSchema.optional().describe("The id of the last task on the previous page."),
  limit: upTo(200, z.coerce.number().int().min(1)).default(50),
  number: filledText(50).optional(),
  driverId: idSchema.optional(),
  open: z
    .stringbool()
    .optional()
    .describe("`true` for open tasks, `false` for completed and cancelled ones."),
});
export type TaskListQuery = z.infer<typeof taskListQuerySchema>;
