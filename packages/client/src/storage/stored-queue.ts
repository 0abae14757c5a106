// What waits to be sent, and the forms it is written in. One value holds all that must change together.
import {
  type IncidentReport,
  type StatusReport,
  incidentTypeSchema,
  isStorableTime,
  reportStatusSchema,
} from "@haulpost/core";
import { z } from "zod";
import { type EveryField, storedFiguresSchema, storedPhotoSchema, storedStopSchema } from "./stored-values";

const failure = z.object({
  /**
   * - `task_changed`: the task was cancelled or reassigned.
   * - `rerouted`: its stop was moved or removed.
   * - `task_missing`: the server lacks its task or its truck, as after a restore.
   * - `change_lost`: a restored server lacks its stop, or still has the undone report that it replaces.
   * - `invalid`: the server refused the value in `field`.
   * - `photo`: the photos in `photoIds` are lost from the phone, or were refused.
   * - `refused`: anything else, such as a status already reported from another phone.
   */
  kind: z.enum(["task_changed", "rerouted", "task_missing", "change_lost", "invalid", "photo", "refused"]),
  /** Why, in the driver's words. */
  message: z.string(),
  field: z.string().nullable(),
  photoIds: z.array(z.string()),
  /** The task's version as the phone knew it, for a refusal that shows it to be outdated. */
  taskVersion: z.number().optional(),
  /** The server has been restored since, and may have lost the copy that it kept for the dispatcher. */
  isBeforeRestore: z.boolean().optional(),
});
export type Failure = z.infer<typeof failure>;

const progress = z.object({
  syncState: z.enum(["pending", "sent", "failed"]),
  failure: failure.nullable(),
  uploadedIds: z.array(z.string()),
  /** The task's version when the server said "out of order". Any other version is worth another try. */
  outOfOrderAt: z.number().nullable(),
  /** A check-in has told the dispatcher of this incident. */
  announced: z.boolean().default(false),
  /** It is sent, and the phone's copy of the server's list accounts for it. Until then it shows by itself. */
  isKept: z.boolean().default(false),
  /** The dispatcher took it back, so it is never sent again. */
  undone: z.boolean().default(false),
  /** When it was first acknowledged. */
  sentAt: z.number().optional(),
  /** The clock's difference that it was dated with. Null once a check-in has checked that. */
  datedWithMs: z.number().nullish(),
});
export type Progress = z.infer<typeof progress>;

const queued = progress.extend({ photos: z.array(storedPhotoSchema), taskNumber: z.string().nullable() });

const everyReport = {
  id: z.string(),
  vehicleId: z.string().nullish(),
  at: z.string(),
  lat: z.number().nullish(),
  lng: z.number().nullish(),
  comment: z.string().nullish(),
  timeInDoubt: z.boolean().nullish(),
  photoIds: z.array(z.string()).nullish(),
};

const status = z.object({
  ...everyReport,
  taskId: z.string(),
  pointId: z.string().nullish(),
  stop: storedStopSchema.nullish(),
  returnStops: z.array(storedStopSchema).nullish(),
  status: reportStatusSchema,
  ...storedFiguresSchema.partial().shape,
} satisfies EveryField<Omit<StatusReport, "uploadedPhotoIds">>);

const incident = z.object({
  ...everyReport,
  taskId: z.string().nullish(),
  type: incidentTypeSchema,
} satisfies EveryField<Omit<IncidentReport, "uploadedPhotoIds">>);

export const storedReportSchema = z.discriminatedUnion("kind", [
  queued.extend({ kind: z.literal("status"), report: status }),
  queued.extend({ kind: z.literal("incident"), report: incident }),
]);
export type StoredReport = z.infer<typeof storedReportSchema>;

/** A rounded tuple takes about 45 bytes, so that a full queue fits Android's store. */
export type StoredPing = [at: number, lat: number, lng: number, accuracyM: number, speedKmh: number | null];

export const storedPingsSchema: z.ZodType<StoredPing[]> = z.array(
  z.tuple([z.number().refine(isStorableTime), z.number(), z.number(), z.number(), z.number().nullable()]),
);

const correctsId = z.string().optional();

export const storedFormSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("status"),
    taskId: z.string(),
    stepKey: z.string(),
    /** The stop and the truck that the form shows, where what is entered depends on them. */
    stop: storedStopSchema.nullish(),
    vehicleId: z.string().nullish(),
    correctsId,
  }),
  z.object({ kind: z.literal("incident"), correctsId }),
]);
/** Names a form. With `correctsId` it is the form that corrects that failed report. */
export type FormRef = z.infer<typeof storedFormSchema>;

const draft = z.object({
  photos: z.array(storedPhotoSchema),
  /** A status's figures, by field. */
  typed: z.record(z.string(), z.string().optional()),
  incidentType: incidentTypeSchema.nullable(),
  comment: z.string(),
  /** An incident's task: null for none, and undefined until the driver chooses. */
  taskId: z.string().nullish(),
});
/** What a form holds. */
export type Draft = z.infer<typeof draft>;

export const storedDraftSchema = z.object({ form: storedFormSchema, draft });
export type StoredDraft = z.infer<typeof storedDraftSchema>;
