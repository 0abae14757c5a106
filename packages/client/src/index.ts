export type * from "./chat/types";
export { type Client, type ClientOptions, createClient } from "./client";
export * from "./device";
export type * from "./drafts/drafts";
export { draftOf, hasForm, statusForm } from "./drafts/form";
export type { DriverSession } from "./driver-session";
export { NotSaved, Refusal, Unreachable, describeError } from "./errors";
export type * from "./incidents";
export type { ConnectionState } from "./link/connection";
export { createLog } from "./log";
export type { IncidentInput, StatusInput } from "./outbox/compose";
export type { UploadProgress } from "./outbox/deliver";
export type * from "./outbox/outbox";
export type * from "./places";
export type * from "./queue/items";
export { REGISTRATION_FIELDS } from "./registration/registration";
export type * from "./registration/types";
export { coalesce, createSerial } from "./serial";
export type * from "./sign-in";
export type { Draft, Failure, FormRef } from "./storage/stored-queue";
export type * from "./tasks/task-view";
export type * from "./tasks/tasks";
export {
  type Sharing,
  type Tracker,
  type TrackerState,
  allowsPosition,
  allowsSharing,
} from "./tracker/tracker";
export { sendsInBackground } from "./unsent-notice";
