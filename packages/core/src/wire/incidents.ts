import { z } from "zod";
import { LIMITS } from "../limits";
import { rules } from "../text/rules";
import { photoIdsSchema, uploadedPhotoIdsSchema } from "./figures";
import { upTo } from "./paging";
import { freeText, hasWholePosition, idSchema, latSchema, lngSchema, timeSchema } from "./values";

export const incidentTypeSchema = z.enum(["breakdown", "accident", "road_hazard", "delay"]);
export type IncidentType = z.infer<typeof incidentTypeSchema>;

/** What the app sends to `POST /incidents`. */
export const incidentReportSchema = z
  .object({
    id: idSchema,
    taskId: idSchema.nullish(),
    vehicleId: idSchema
      .nullish()
      .describe("The vehicle that the driver had; by default the task's, or else the driver's own."),
    type: incidentTypeSchema,
    comment: freeText(LIMITS.messageChars).nullish(),
    lat: latSchema.nullish(),
    lng: lngSchema.nullish(),
    at: timeSchema,
    timeInDoubt: z.boolean().nullish(),
    photoIds: photoIdsSchema.nullish(),
    uploadedPhotoIds: uploadedPhotoIdsSchema,
  })
  .refine(hasWholePosition, { path: ["lat"], error: rules.point.halfPosition });
export type IncidentReport = z.infer<typeof incidentReportSchema>;

export const incidentSchema = z.object({
  id: z.string(),
  driverId: z.string(),
  vehicleId: z.string().nullable(),
  taskId: z.string().nullable(),
  taskNumber: z.string().nullable(),
  type: incidentTypeSchema,
  comment: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  at: z.string(),
  timeInDoubt: z.boolean(),
  photoIds: z.array(z.string()),
});
export type Incident = z.infer<typeof incidentSchema>;

export const incidentListQuerySchema = z.object({
  before: idSchema.optional().describe("The id of the last incident on the previous page."),
  limit: upTo(200, z.coerce.number().int().min(1)).default(200),
});
export type IncidentListQuery = z.infer<typeof incidentListQuerySchema>;
