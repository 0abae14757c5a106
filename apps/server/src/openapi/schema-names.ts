// The names that a generated client gives its types. They are part of the API, so none may change.
import * as core from "@haulpost/core";
import { z } from "zod";

const SCHEMAS = "#/components/schemas/";

const ANSWERS = {
  Approval: core.approvalSchema,
  Channel: core.channelSchema,
  Coordinates: core.coordinatesSchema,
  Correction: core.correctionSchema,
  CurrentPosition: core.currentPositionSchema,
  DispatchTask: core.dispatchTaskSchema,
  DispatchVehicle: core.dispatchVehicleSchema,
  Excerpt: core.excerptSchema,
  FeedPage: core.feedPageSchema,
  Group: core.groupSchema,
  Incident: core.incidentSchema,
  AnnouncedIncident: core.announcedIncidentSchema,
  Message: core.messageSchema,
  NearbyPlace: core.nearbyPlaceSchema,
  PhoneState: core.phoneStateSchema,
  PingPage: core.pingPageSchema,
  Position: core.positionSchema,
  Refusal: core.refusalSchema,
  SessionGrant: core.sessionGrantSchema,
  StatusEvent: core.statusEventSchema,
  Task: core.taskSchema,
  TaskChange: core.taskChangeSchema,
  TaskPoint: core.taskPointSchema,
  TaskStatus: core.taskStatusSchema,
  TrackLine: core.trackLineSchema,
  UploadReceipt: core.uploadReceiptSchema,
  User: core.userSchema,
  Vehicle: core.vehicleSchema,
};

/** In the document, each of these ends in `Input`. */
const BODIES = {
  ApprovalDecision: core.approvalDecisionSchema,
  Cancellation: core.cancellationSchema,
  CheckIn: core.checkInSchema,
  Credentials: core.credentialsSchema,
  DispatcherMessage: core.dispatcherMessageSchema,
  Driver: core.driverInputSchema,
  IncidentReport: core.incidentReportSchema,
  OdometerReading: core.odometerInputSchema,
  RegionalChannel: core.regionalChannelRequestSchema,
  Registration: core.registrationSchema,
  ReportCorrection: core.correctionInputSchema,
  StatusReport: core.statusReportSchema,
  TaskPlan: core.taskInputSchema,
  VehicleDetails: core.vehicleInputSchema,
};

/** `status.reported` gives `StatusReportedEntry`. */
const entryName = (type: string): string =>
  `${type.replace(/(?:^|\.)(\w)/g, (_all, letter: string) => letter.toUpperCase())}Entry`;

function annotate(schema: z.ZodType, meta: z.GlobalMeta): void {
  z.globalRegistry.add(schema, { ...z.globalRegistry.get(schema), ...meta });
}

export function nameSchemas(): void {
  for (const [id, schema] of Object.entries({ ...ANSWERS, ...BODIES })) annotate(schema, { id });

  const mapping: Record<string, string> = {};
  for (const entry of core.feedEntrySchema.options) {
    const type = entry.shape.type.value;
    annotate(entry, { id: entryName(type) });
    mapping[type] = SCHEMAS + entryName(type);
  }
  annotate(core.feedEntrySchema, { id: "FeedEntry", discriminator: { propertyName: "type", mapping } });
}

/** The library writes every name twice, as a body and as an answer. This keeps those that `user` refers to. */
export function schemasUsedBy<Schema>(
  user: unknown,
  schemas: Record<string, Schema>,
): Record<string, Schema> {
  const namesIn = (part: unknown): string[] =>
    JSON.stringify(part).match(new RegExp(`(?<=${SCHEMAS})\\w+`, "g")) ?? [];
  const used = new Set(namesIn(user));
  for (const name of used) for (const nested of namesIn(schemas[name])) used.add(nested);
  return Object.fromEntries(Object.entries(schemas).filter(([name]) => used.has(name)));
}
