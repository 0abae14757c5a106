import { z } from "zod";
import { LIMITS } from "../limits";
import { fieldsFor, isReportedAtPoint, missingFieldProblem } from "../rules/report-fields";
import { rules } from "../text/rules";
import { figuresSchema, heldFiguresSchema, photoIdsSchema, uploadedPhotoIdsSchema } from "./figures";
import { reportStatusSchema } from "./statuses";
import {
  coordinatesSchema,
  filledText,
  freeText,
  hasWholePosition,
  idSchema,
  latSchema,
  lngSchema,
  timeSchema,
} from "./values";

export const stopSchema = z.object({ address: filledText(500), ...coordinatesSchema.shape });
export type Stop = z.infer<typeof stopSchema>;

/** What the app sends to `POST /status-events`. */
export const statusReportSchema = z
  .object({
    id: idSchema,
    taskId: idSchema,
    pointId: idSchema.nullish(),
    status: reportStatusSchema,
    at: timeSchema,
    lat: latSchema.nullish(),
    lng: lngSchema.nullish(),
    ...figuresSchema.shape,
    photoIds: photoIdsSchema.nullish(),
    uploadedPhotoIds: uploadedPhotoIdsSchema,
    comment: freeText(LIMITS.messageChars).nullish(),
    timeInDoubt: z.boolean().nullish().describe("The phone's clock moved around the time of this report."),
    vehicleId: idSchema
      .nullish()
      .describe("The vehicle that the driver saw on the task; the task's by default."),
    stop: stopSchema.nullish().describe("The point as the driver saw it; as the task has it by default."),
    returnStops: z
      .array(stopSchema)
      .max(LIMITS.pointsPerTask)
      .nullish()
      .describe("With `returning` and `completed`: the return points as the driver saw them."),
  })
  .superRefine((report, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: "custom", path: [field], message });
    if (isReportedAtPoint(report.status) && report.pointId == null) refuse("pointId", rules.point.missing);
    for (const field of fieldsFor(report.status)) {
      const isMissing = field === "photoIds" ? !report.photoIds?.length : report[field] == null;
      if (isMissing) refuse(field, missingFieldProblem(field));
    }
    if (!hasWholePosition(report)) refuse(report.lat == null ? "lat" : "lng", rules.point.halfPosition);
  });
export type StatusReport = z.infer<typeof statusReportSchema>;

/** A report as the server holds it, with the dispatcher's corrections applied. */
export const statusEventSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  driverId: z.string(),
  vehicleId: z.string().nullable(),
  pointId: z.string().nullable(),
  stop: z.object({ address: z.string(), lat: z.number(), lng: z.number() }).nullable(),
  status: reportStatusSchema,
  at: z.string(),
  timeInDoubt: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  ...heldFiguresSchema.shape,
  photoIds: z.array(z.string()),
  comment: z.string().nullable(),
  corrected: z.boolean(),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export type SyncState = "pending" | "sent" | "failed";
